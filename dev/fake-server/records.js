import { findById } from "./scope";

export function cloneJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/** Returns the record, its tombstone (payload null), or undefined if it never existed. */
export function findRecord(school, entity, recordId) {
  return school.records[`${entity}/${recordId}`];
}

export function listRecords(school, entity) {
  return Object.values(school.records).filter((record) => record.entity === entity && record.payload !== null);
}

/** Returns the course and student of a record: from its ID, from the stored record, or else from the payload. */
export function locateRecord(school, { entity, recordId, payload }) {
  const [parentId, studentId] = recordId.split(":");
  if (entity === "partialGrade") {
    return { courseId: findById(school.columns, parentId)?.courseId, columnId: parentId, studentId };
  }
  if (entity === "reportGrade") {
    return { courseId: parentId, studentId };
  }
  const source = findRecord(school, entity, recordId) ?? payload;
  return { courseId: source?.courseId, studentId: source?.studentId };
}

/** Stores payload under the course's next version. A null payload leaves a tombstone; a null authorId is the school. */
export function writeRecord(school, { entity, recordId, payload, authorId = null }) {
  const location = locateRecord(school, { entity, recordId, payload });
  const course = findById(school.courses, location.courseId);
  course.serverVersion += 1;
  const updatedAt = new Date().toISOString();
  const record = { entity, recordId, ...location, payload, authorId, version: course.serverVersion, updatedAt };
  school.records[`${entity}/${recordId}`] = record;
  return record;
}
