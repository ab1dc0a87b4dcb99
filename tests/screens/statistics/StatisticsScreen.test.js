import { fireEvent, screen, within } from "@testing-library/react-native";

import { DEFAULT_COURSE } from "../../../dev/fake-server/buildSchool";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/screenActions";

const GRADED_COURSE = {
  ...DEFAULT_COURSE,
  columns: [
    { id: "test-1", title: "Test 1", grades: { lena: "1", emre: "2", mia: "3" } },
    { id: "oral", title: "Oral" },
    { id: "test-2", title: "Test 2", grades: { lena: "2", emre: "5" } },
  ],
};

function renderStatistics(course, options) {
  return renderApp({ school: { courses: [course] }, route: "/statistics", ...options });
}

test("the tab opens on the last column with grades", async () => {
  await renderStatistics(GRADED_COURSE);

  for (const label of ["Column: Test 2", "Mean: 3.50", "Missing: 1", "Failing: 1", "Grade 5: 1 student, 50%"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("choosing Average charts the students' averages", async () => {
  await renderStatistics(GRADED_COURSE);

  await pressButton(/^Column/);
  await pressControl("radio", "Average");

  expect(
    screen.getByLabelText("Grade distribution. Grade 2: 1 student; Grade 3: 1 student; Grade 4: 1 student"),
  ).toBeOnTheScreen();
});

test("the line chart draws each mean and leaves a gap for an empty column", async () => {
  await renderStatistics(GRADED_COURSE);
  const chart = screen.getByLabelText("Average over time. Test 1: 2.00; Oral: no grade; Test 2: 3.50");

  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320, height: 180 } } });

  expect(
    within(chart)
      .getAllByText(/^\d\.\d\d$/)
      .map((label) => label.props.children),
  ).toEqual(["2.00", "3.50"]);
});

test("Terms charts the same students' course of the previous term", async () => {
  const terms = [{ id: "current-term" }, { id: "previous-term", schoolYear: "2025/26", half: 2 }];
  const previousCourse = { id: "maths-8b", name: "Maths 8b", termId: "previous-term", reportGrades: { mia: "4" } };
  await renderApp({ school: { terms, courses: [GRADED_COURSE, previousCourse] }, route: "/statistics" });

  await pressControl("radio", "Terms");

  expect(
    screen.getByLabelText("Average over time. 2025/26 · 2nd half: 4.00; 2026/27 · 1st half: 2.67"),
  ).toBeOnTheScreen();
});

test("points are shown in bands, and a special code in a note", async () => {
  await renderStatistics({
    ...DEFAULT_COURSE,
    gradeScale: "points0to15",
    reportGrades: { lena: "14", emre: "0", mia: "NB" },
  });

  expect(screen.getByLabelText("Grade distribution. 15–13 pts: 1 student; 0 pts: 1 student")).toBeOnTheScreen();
  expect(screen.getByText(/^1 student has a special code/)).toBeOnTheScreen();
});

test("Names lists who has which grade and who has none", async () => {
  await renderStatistics(GRADED_COURSE);

  await pressButton("Names");

  expect(screen.getByLabelText("Test 2")).toHaveTextContent(
    /Grade 5 · 1 student.*Emre Demir.*Missing · 1 student.*Mia Keller/,
  );
});

test.each([
  ["no columns", [], "Administrator has not set up columns"],
  ["only blank cells", DEFAULT_COURSE.columns, "The line starts with the first grade."],
])("a course with %s shows readable empty states", async (_, columns, expectedNote) => {
  await renderStatistics({ ...DEFAULT_COURSE, columns });

  await pressControl("radio", "Columns");

  expect(screen.getByLabelText("Mean: –")).toBeOnTheScreen();
  expect(screen.getByText(/^No grades here yet/)).toBeOnTheScreen();
  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  expect(screen.queryByText(/NaN/)).toBeNull();
});

test("a class teacher's course has no statistics", async () => {
  await renderStatistics({ id: "class-9b", name: "9b", subject: null });

  expect(screen.getByText("No statistics yet")).toBeOnTheScreen();
});

test("a student with a pending grade who moved to another class is left out", async () => {
  await renderStatistics(GRADED_COURSE, {
    prepare: async (device) => {
      await device.actions.setPartialGrade({ columnId: "test-2", studentId: "mia", value: "6" });
      device.server.setEnrollment({ courseId: "maths-9b", studentId: "mia", isEnrolled: false });
      await device.runSync();
    },
  });

  expect(screen.getByLabelText("Mean: 3.50")).toBeOnTheScreen();
  expect(screen.getByLabelText("Missing: 0")).toBeOnTheScreen();
});

test("after an offline launch the charts open", async () => {
  const { relaunchApp, setOffline } = await renderStatistics(GRADED_COURSE);
  await setOffline(true);

  await relaunchApp({ route: "/statistics" });

  expect(screen.getByLabelText(/^Grade distribution\./)).toBeOnTheScreen();
});
