// A record is the server's state of anything that the teacher can change:
// { entity, recordId, termId, payload, version, author, details }. Its payload is null after a delete, and details
// holds the read-only fields.

export function getRecordKey({ entity, recordId }) {
  return `${entity}/${recordId}`;
}

export function indexRecords(records) {
  return new Map(records.map((record) => [getRecordKey(record), record]));
}

/** parentId is the column of a partial grade, or the course of a report grade. */
export function formatGradeRecordId(parentId, studentId) {
  return `${parentId}:${studentId}`;
}

export function parseGradeRecordId(recordId) {
  const [parentId, studentId] = recordId.split(":");
  return { parentId, studentId };
}

export function createGradePayload(value) {
  return value === null ? null : { value };
}

const PAYLOAD_FIELDS = {
  partialGrade: ["value"],
  reportGrade: ["value"],
  absence: ["courseId", "studentId", "date", "hours", "excused", "note"],
  warning: ["courseId", "studentId", "grade", "date", "reason"],
  seatingPlan: ["courseId", "name", "rows", "cols", "seats", "sharedFrom"],
  planShare: ["status"],
  lateConflict: ["entity", "recordId", "courseId", "studentId", "value", "createdAt"],
};

export function pickPayload(entity, source) {
  return Object.fromEntries(PAYLOAD_FIELDS[entity].map((field) => [field, source[field] ?? null]));
}

/** Expands the parallel arrays of a download's partialGradeGroups into one object per grade. */
export function listPartialGrades(download) {
  return download.partialGradeGroups.flatMap((group) =>
    group.studentIds.map((studentId, index) => ({
      columnId: group.columnId,
      studentId,
      value: group.values[index],
      version: group.versions[index],
      author: group.author,
      updatedAt: new Date(group.updatedAtSeconds[index] * 1000).toISOString(),
    })),
  );
}

export function extractRecords(download) {
  function createRecord(entity, { id, version = 0, author = null, ...fields }) {
    const payload = pickPayload(entity, fields);
    const details = Object.fromEntries(Object.entries(fields).filter(([field]) => !(field in payload)));
    return { entity, recordId: id, termId: download.termId, payload, version, author, details };
  }

  return [
    ...listPartialGrades(download).map(({ columnId, studentId, ...grade }) =>
      createRecord("partialGrade", { ...grade, id: formatGradeRecordId(columnId, studentId) }),
    ),
    ...download.reportGrades.map(({ courseId, studentId, ...grade }) =>
      createRecord("reportGrade", { ...grade, id: formatGradeRecordId(courseId, studentId) }),
    ),
    ...download.absences.map((absence) => createRecord("absence", absence)),
    ...download.warnings.map((warning) => createRecord("warning", warning)),
    ...download.plans.map((plan) => createRecord("seatingPlan", plan)),
    ...download.offeredShares.map((share) => createRecord("planShare", { ...share, status: "offered" })),
    ...download.lateConflicts.map((lateConflict) => createRecord("lateConflict", lateConflict)),
  ];
}
