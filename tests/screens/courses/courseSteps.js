import { screen } from "@testing-library/react-native";

import { DEFAULT_COURSE } from "../../../dev/fake-server/buildSchool";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/screenActions";

export const CLASS_COURSE = { id: "class-9b", name: "9b", subject: null };

/** The columns Test 1, Test 2, ..., each with its grades by student ID. */
export function buildColumns(...gradesByColumn) {
  return gradesByColumn.map((grades, index) => ({ id: `test-${index + 1}`, title: `Test ${index + 1}`, grades }));
}

/** Opens a segment of Maths 9b. `course` overrides fields of that course, and `otherCourses` are added to the school. */
export function renderSegment(segment, { course, otherCourses = [], school, ...options } = {}) {
  return renderApp({
    school: { courses: [{ ...DEFAULT_COURSE, ...course }, ...otherCourses], ...school },
    route: `/courses/maths-9b?segment=${segment}`,
    ...options,
  });
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

/** `cellName` is the student and the column: "Mia Keller, Test 1". */
export async function enterGrades(cellName, ...keys) {
  await pressButton(new RegExp(`^${cellName}:`));
  for (const key of keys) await pressButton(key);
}

export function listServerPayloads(server, entity) {
  return server.listRecords(entity).map((record) => record.payload);
}

export async function unassignCourseWithPendingGrade({ actions, server, runSync }) {
  await actions.setPartialGrade({ columnId: "test-1", studentId: "mia", value: "2" });
  server.setCourseAccess({ courseId: "maths-9b", hasAccess: false });
  await runSync();
}
