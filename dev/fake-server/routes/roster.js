import { ApiError } from "../apiErrors";
import { collectStudentIds, findById, listAssignedCourses } from "../scope";

export function serializeTeacher({ id, shortCode, displayName }) {
  return { id, shortCode, displayName };
}

/** A field that is not exposed is undefined, and therefore absent from the JSON body. */
export function serializeStudent({ dateOfBirth, photoVersion, contacts = [], ...masterData }, exposure) {
  const exposedContacts = contacts.filter((contact) => exposure[contact.kind]);
  return {
    ...masterData,
    dateOfBirth: exposure.dateOfBirth ? dateOfBirth : undefined,
    photoVersion: exposure.photos ? photoVersion : undefined,
    contacts: exposedContacts.length > 0 ? exposedContacts : undefined,
  };
}

export function listColleagues(school, { teacher }) {
  return { body: school.teachers.filter(({ id, isActive }) => isActive && id !== teacher.id).map(serializeTeacher) };
}

export async function getPhoto(school, { teacher, pathId, drawPhoto }) {
  const student = findById(school.students, pathId);
  const isInScope = collectStudentIds(listAssignedCourses(school, teacher.id)).has(pathId);
  if (!isInScope || !school.exposure.photos || !student.photoVersion) {
    throw new ApiError("not_found", `student ${pathId} has no photo in the teacher's scope`);
  }
  return { headers: { "content-type": "image/jpeg" }, content: await drawPhoto(student) };
}
