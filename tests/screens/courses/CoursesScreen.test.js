import { screen } from "@testing-library/react-native";

import { DEFAULT_COURSE } from "../../../dev/fake-server/buildSchool";
import { renderApp } from "../../support/renderApp";
import { enterPendingGrade, pressButton, pressControl } from "../../support/screenActions";
import { CLASS_COURSE, enterGrades, getButton, renderSegment, unassignCourseWithPendingGrade } from "./courseSteps";

async function rejectReportGrade({ actions, server, runSync }) {
  await actions.setReportGrades("maths-9b", [{ studentId: "mia", value: "2" }]);
  server.setTermLocked(true);
  await runSync();
}

test("without courses, the empty state leads to the sign-in", async () => {
  await renderApp({ school: { courses: [] } });

  await pressButton("Sync to download your courses");

  expect(await screen.findByRole("heading", { name: "Sign in to sync" })).toBeOnTheScreen();
});

test("a card shows the student count, the pending count and the report grade progress after an edit", async () => {
  await renderSegment("reportGrades");

  await enterGrades("Mia Keller, Report grade", "2");
  await pressButton("Back");

  expect(getButton("Maths 9b, 3 students, 1 pending, 1 of 3 report grades")).toBeOnTheScreen();
});

test("the term picker switches to another term's courses", async () => {
  const terms = [{ id: "current-term" }, { id: "previous-term", schoolYear: "2025/26", half: 2 }];
  const courses = [DEFAULT_COURSE, { id: "maths-8b", name: "Maths 8b", termId: "previous-term" }];
  await renderApp({ school: { terms, courses } });

  await pressButton("Term: 2026/27 · 1st half");
  await pressControl("radio", "2025/26 · 2nd half");

  expect(await screen.findByText("Maths 8b")).toBeOnTheScreen();
  expect(screen.queryByText("Maths 9b")).toBeNull();
});

test("a class teacher's course has only the segments Students and Absences", async () => {
  await renderApp({ school: { courses: [CLASS_COURSE] } });

  await pressButton("Class 9b, Your class, 3 students");

  expect(screen.getAllByRole("tab")).toHaveLength(2);
  expect(screen.getByRole("tab", { name: "Students" })).toBeSelected();
  expect(screen.getByRole("tab", { name: "Absences" })).toBeOnTheScreen();
});

test("a course that is no longer assigned is flagged and shows its grades read-only", async () => {
  await renderApp({ prepare: unassignCourseWithPendingGrade });

  await pressButton(/^Maths 9b, No longer assigned to you/);

  expect(screen.getByRole("alert")).toHaveTextContent(/no longer assigned to you/);
  expect(getButton(/^Mia Keller, Test 1/)).toBeDisabled();
});

test("a flagged course's banner leads to the Sync tab", async () => {
  await renderSegment("partialGrades", { prepare: unassignCourseWithPendingGrade });

  await pressButton("Review");

  expect(await screen.findByRole("heading", { name: "Sync" })).toBeOnTheScreen();
});

test("a course without students says so", async () => {
  await renderSegment("partialGrades", { course: { studentIds: [] } });

  expect(screen.getByText("No students")).toBeOnTheScreen();
});

test.each([
  "/courses/unknown",
  "/courses/maths-9b/students/unknown",
  "/courses/maths-9b/absence?absenceId=unknown",
  "/courses/maths-9b/warning?warningId=unknown",
])("the link %s says that its target is missing", async (route) => {
  await renderApp({ route });

  expect(screen.getByText("Not on this device")).toBeOnTheScreen();
});

test("the pending count in a course's header opens the sign-in", async () => {
  await renderSegment("partialGrades", { prepare: enterPendingGrade });

  await pressButton("1 pending, Sign in to sync");

  expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});

test("a card counts its rejected changes", async () => {
  await renderApp({ prepare: rejectReportGrade });

  expect(getButton("Maths 9b, 3 students, 1 to decide, 0 of 3 report grades")).toBeOnTheScreen();
});

test("the rejection count in a course's header opens the Sync tab", async () => {
  await renderSegment("reportGrades", { prepare: rejectReportGrade });

  await pressButton("1 to decide");

  expect(await screen.findByRole("heading", { name: "Sync" })).toBeOnTheScreen();
});
