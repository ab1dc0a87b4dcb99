import { randomUUID } from "node:crypto";
import { buildPlanPayload } from "../../../dev/fake-server/buildSchool";
import { listPartialGrades } from "../../../src/domain/sync/records";
import { selectCourse } from "../../support/createApiDevice";

export const RECORD_DATE = "2020-03-02";

function describeRecordTypes({ course: { id: courseId }, columns, students: [{ id: studentId }] }) {
  const id = randomUUID();
  const columnId = columns[0]?.id;
  const entry = { courseId, studentId, date: RECORD_DATE };
  return {
    partialGrade: { key: { columnId, studentId }, payload: { value: "6" } },
    reportGrade: { listName: "reportGrades", key: { courseId, studentId }, payload: { value: "6" } },
    absence: { listName: "absences", key: { id }, payload: { ...entry, hours: 2, excused: false, note: "Migräne 🤕" } },
    warning: { listName: "warnings", key: { id }, payload: { ...entry, grade: "5", reason: "<b>No</b> homework" } },
    seatingPlan: {
      listName: "plans",
      key: { id },
      payload: buildPlanPayload({ courseId, name: "Lab", layout: [[studentId, null, false]] }),
    },
  };
}

/** Describes a record of the course's first student. A grade's cell exists in the demo school; other records are new. */
export function describeRecord(device, entity, courseName = "Maths 9b") {
  const gradebook = selectCourse(device.download, courseName);
  const { listName, key, payload } = describeRecordTypes(gradebook)[entity];
  const recordId = Object.values(key).join(":");
  const buildFields = (changePayload, baseVersion = gradebook.course.serverVersion) => ({
    entity,
    recordId,
    payload: changePayload,
    baseVersion,
  });
  return {
    key,
    recordId,
    payload,
    buildUpsert: (changedFields, baseVersion) => buildFields({ ...payload, ...changedFields }, baseVersion),
    buildDelete: (baseVersion) => buildFields(null, baseVersion),

    /** Resolves to the record in a fresh download of reader, or to undefined. */
    async fetchRecord(reader = device) {
      const download = await reader.fetchDownload();
      const rows = entity === "partialGrade" ? listPartialGrades(download) : download[listName];
      return rows.find((row) => Object.entries(key).every(([name, value]) => row[name] === value));
    },
  };
}
