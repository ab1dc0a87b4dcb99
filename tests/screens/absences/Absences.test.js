import { screen } from "@testing-library/react-native";

import { getTodayDate } from "../../../src/domain/dates";
import { mockAndroidBackButton } from "../../support/mockAndroidBackButton";
import { runSync } from "../../support/runSync";
import { pressButton, pressControl } from "../../support/screenActions";
import { setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";
import { CLASS_COURSE, getButton, listServerPayloads, renderSegment } from "../courses/courseSteps";

const ABSENCES = [
  { studentId: "mia", date: "2027-01-07", hours: 2 },
  { studentId: "mia", date: "2027-01-08", hours: 4, excused: true },
];

async function openFormForLenaAndMia(options) {
  const app = await renderSegment("absences", options);
  await pressControl("checkbox", /Lena Albrecht/);
  await pressControl("checkbox", /Mia Keller/);
  await pressButton("Record 2 absences");
  return app;
}

afterEach(() => jest.restoreAllMocks());

test("a course without absences says how to record one", async () => {
  await renderSegment("absences");

  expect(screen.getByText(/^No absences recorded\. Select the students/)).toBeOnTheScreen();
});

test("a student's totals include the hours entered in the school system", async () => {
  const externalAbsenceTotals = [{ courseId: "maths-9b", studentId: "mia", hours: 3, unexcusedHours: 1 }];
  await renderSegment("absences", { course: { absences: ABSENCES }, school: { externalAbsenceTotals } });

  await pressButton("Entries of Mia Keller");

  expect(screen.getByText("9 h absent · 3 h unexcused")).toBeOnTheScreen();
  expect(screen.getByText("Entered in the school system")).toBeOnTheScreen();
});

test("a total that the office lowered is listed as a correction", async () => {
  const externalAbsenceTotals = [{ courseId: "maths-9b", studentId: "mia", hours: -1, unexcusedHours: -2 }];
  await renderSegment("absences", { course: { absences: ABSENCES }, school: { externalAbsenceTotals } });

  await pressButton("Entries of Mia Keller");

  expect(screen.getByText("Corrected in the school system")).toBeOnTheScreen();
  expect(screen.getByText("−2 h unexcused")).toBeOnTheScreen();
});

test("several students are recorded in one step, also in a locked term", async () => {
  const { server } = await openFormForLenaAndMia({
    school: { terms: [{ id: "current-term", gradeEntryOpen: false }] },
  });

  await pressControl("radio", "2");
  await pressButton("Save");
  await screen.findByText("2 absences recorded");
  await runSync(server);

  expect(listServerPayloads(server, "absence")).toMatchObject([
    { studentId: "lena", date: getTodayDate(), hours: 2, excused: false },
    { studentId: "mia", date: getTodayDate(), hours: 2, excused: false },
  ]);
});

test("after saving, the list shows the new totals and no selection", async () => {
  await openFormForLenaAndMia();

  await pressButton("Save");

  expect(await screen.findAllByText("1 h absent · 1 h unexcused")).toHaveLength(2);
  expect(screen.queryByRole("checkbox", { checked: true })).toBeNull();
});

test("Undo removes all entries of a roll call", async () => {
  await openFormForLenaAndMia();
  await pressButton("Save");

  await pressButton("Undo");

  expect(screen.getAllByText("No absences")).toHaveLength(3);
});

test("leaving the form without saving keeps the selection", async () => {
  await openFormForLenaAndMia();

  await pressButton("Back");

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
});

test("a failed save keeps the selection", async () => {
  const { adapters } = await openFormForLenaAndMia();
  adapters.database.setStorageFull(true);

  await pressButton("Save");
  await screen.findByRole("alert");
  await pressButton("Back");

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
});

test("adding an entry for another student keeps the selection", async () => {
  await renderSegment("absences", { course: { absences: ABSENCES } });
  await pressControl("checkbox", /Lena Albrecht/);

  await pressButton("Entries of Mia Keller");
  await pressButton("Add absence");
  await pressButton("Save");
  await screen.findByText("Absence recorded");

  expect(screen.getByRole("checkbox", { name: /Lena Albrecht/ })).toBeChecked();
});

test("a student whom a sync removes from the course is deselected", async () => {
  const { server } = await renderSegment("absences");
  await pressControl("checkbox", /Lena Albrecht/);
  await pressControl("checkbox", /Mia Keller/);

  server.setEnrollment({ courseId: "maths-9b", studentId: "mia", isEnrolled: false });
  await runSync(server);

  expect(getButton("Record absence")).toBeOnTheScreen();
});

test("switching the grouping keeps the selection", async () => {
  await renderSegment("absences");
  await pressControl("checkbox", /Lena Albrecht/);

  await pressControl("radio", "By date");
  await pressControl("radio", "By student");

  expect(screen.getByRole("checkbox", { name: /Lena Albrecht/ })).toBeChecked();
});

test("Android's back button clears the selection and stays in the course", async () => {
  await renderSegment("absences");
  const pressBackButton = mockAndroidBackButton();
  await pressControl("checkbox", /Lena Albrecht/);

  await pressBackButton();

  expect(screen.getByRole("checkbox", { name: /Lena Albrecht/ })).not.toBeChecked();
});

test("the class teacher edits an entry from a colleague's course", async () => {
  const { server } = await renderSegment("absences", {
    course: { teacherIds: ["okafor"], absences: [ABSENCES[0]] },
    otherCourses: [CLASS_COURSE],
    route: "/courses/class-9b?segment=absences",
  });

  await pressControl("radio", "By date");
  await pressButton(/Unexcused · Maths 9b/);
  await pressControl("radio", "6");
  await pressButton("Save");
  await screen.findByText("Absence saved");
  await runSync(server);

  expect(listServerPayloads(server, "absence")).toMatchObject([{ courseId: "maths-9b", studentId: "mia", hours: 6 }]);
});

test("a tablet shows the totals beside the entries by date", async () => {
  setWindowSize(TABLET_SIZE);

  await renderSegment("absences", { course: { absences: ABSENCES } });

  expect(screen.getByText("6 h absent · 2 h unexcused")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: /7 Jan/ })).toBeOnTheScreen();
});

test("a tablet shows no notes beside the roll call", async () => {
  setWindowSize(TABLET_SIZE);

  await renderSegment("absences", { course: { absences: [{ ...ABSENCES[0], note: "Migraine" }] } });

  expect(screen.getByRole("heading", { name: /7 Jan/ })).toBeOnTheScreen();
  expect(screen.queryByText("Migraine")).toBeNull();
});
