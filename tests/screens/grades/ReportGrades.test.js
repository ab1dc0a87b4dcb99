import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { runSync } from "../../support/runSync";
import { pressButton, pressControl } from "../../support/screenActions";
import { setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";
import {
  buildColumns,
  enterGrades,
  getButton,
  renderSegment,
  unassignCourseWithPendingGrade,
} from "../courses/courseSteps";

// Lena's average is 1.00, Emre's a borderline 2.50, and Mia's 3.00.
const COURSE = {
  columns: buildColumns({ lena: "1", emre: "2", mia: "3" }, { emre: "3" }),
  reportGrades: { mia: "3+" },
  absences: [{ studentId: "mia", date: "2027-01-08", hours: 4 }],
};

const renderReportGrades = () => renderSegment("reportGrades", { course: COURSE });

async function rejectLenasGrade(device) {
  await device.actions.setReportGrades("maths-9b", [{ studentId: "lena", value: "2+" }]);
  device.server.setTermLocked(true);
  await device.runSync();
  device.server.setTermLocked(false);
  await device.runSync();
}

test("a row shows the average, the absence hours, the suggestion and the final value", async () => {
  await renderReportGrades();

  expect(screen.getByText("Avg. 3.00 · 4 h absent")).toBeOnTheScreen();
  expect(screen.getByLabelText("Mia Keller, Average 3.00, suggestion 3")).toHaveTextContent("3");
  expect(getButton("Mia Keller, Report grade: 3+")).toBeOnTheScreen();
});

test("a wide table has columns for the absence hours and the average", async () => {
  setWindowSize({ width: TABLET_SIZE.height, height: TABLET_SIZE.width });
  await renderReportGrades();

  expect(screen.getByText("Hours absent")).toBeOnTheScreen();
  expect(getButton("Mia Keller, Avg. 3.00 · 4 h absent")).toHaveTextContent(/Mia Keller43\.00$/);
});

test("a wide table states no absence hours or average for a student who left the course", async () => {
  async function removeMiaWithPendingGrade(device) {
    await device.actions.setPartialGrade({ columnId: "test-2", studentId: "mia", value: "2" });
    device.server.setEnrollment({ courseId: "maths-9b", studentId: "mia", isEnrolled: false });
    await device.runSync();
  }
  setWindowSize({ width: TABLET_SIZE.height, height: TABLET_SIZE.width });

  await renderSegment("reportGrades", { course: COURSE, prepare: removeMiaWithPendingGrade });

  expect(getButton("Mia Keller, Left the course")).toHaveTextContent(/Left the course––$/);
});

test("a term lock during entry shows the legend of the rejected grades", async () => {
  const { server } = await renderReportGrades();
  await enterGrades("Lena Albrecht, Report grade", "2");
  server.setTermLocked(true);

  await runSync(server);

  expect(screen.getByText("Rejected")).toBeOnTheScreen();
});

test("the selected row scrolls into view when the missing filter is switched off", async () => {
  await renderSegment("reportGrades&filter=missing", { course: { reportGrades: { lena: "1", emre: "2" } } });
  await enterGrades("Mia Keller, Report grade");
  fireEvent(screen.getByTestId("report-grade-list"), "layout", { nativeEvent: { layout: { height: 116 } } });

  await pressControl("checkbox", /^Missing/);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 2 * 58 }));
});

test("a course that is no longer assigned states no absence hours", async () => {
  await renderSegment("reportGrades", { prepare: unassignCourseWithPendingGrade });

  expect(getButton(/^Mia Keller, Report grade/)).toBeDisabled();
  expect(screen.queryByText(/h absent/)).toBeNull();
});

test("a report grade from the keypad reaches the server", async () => {
  const { server } = await renderReportGrades();

  await enterGrades("Emre Demir, Report grade", "2−");
  await runSync(server);

  expect(server.readGrade("reportGrade", "maths-9b:emre").value).toBe("2-");
});

test("Use suggestions fills the empty cells, except a borderline one", async () => {
  await renderReportGrades();

  await pressButton("Use suggestions");

  expect(await screen.findByText("1 suggestion used. 1 grade needs your decision.")).toBeOnTheScreen();
  expect(getButton("Lena Albrecht, Report grade: 1, Not synced yet")).toBeOnTheScreen();
  expect(getButton("Emre Demir, Report grade: no grade")).toBeOnTheScreen();
  expect(getButton("Mia Keller, Report grade: 3+")).toBeOnTheScreen();
});

test("Use suggestions can be undone", async () => {
  await renderReportGrades();
  await pressButton("Use suggestions");

  await pressButton("Undo");

  expect(getButton("Lena Albrecht, Report grade: no grade")).toBeOnTheScreen();
});

test("suggestions that cannot be stored give an error", async () => {
  const { adapters } = await renderReportGrades();
  adapters.database.setStorageFull(true);

  await pressButton("Use suggestions");

  expect(await screen.findByText(/full/)).toBeOnTheScreen();
  expect(getButton("Lena Albrecht, Report grade: no grade")).toBeOnTheScreen();
});

test("Use suggestions is not offered when only borderline averages remain", async () => {
  await renderSegment("reportGrades", { course: { ...COURSE, reportGrades: { lena: "1", mia: "3" } } });

  expect(screen.getByRole("checkbox", { name: "Missing · 1" })).toBeOnTheScreen();
  expect(screen.queryByText("Use suggestions")).toBeNull();
});

test("Use suggestions keeps a grade that the term lock rejected", async () => {
  const course = { columns: buildColumns({ lena: "1", emre: "2" }) };
  await renderSegment("reportGrades", { course, prepare: rejectLenasGrade });

  await pressButton("Use suggestions");

  expect(getButton("Emre Demir, Report grade: 2, Not synced yet")).toBeOnTheScreen();
  expect(getButton("Lena Albrecht, Report grade: no grade, Rejected")).toBeOnTheScreen();
});

test("the legend explains the mark of a rejected grade", async () => {
  await renderSegment("reportGrades", { prepare: rejectLenasGrade });

  expect(screen.getByText("Rejected")).toBeOnTheScreen();
});

test("a confirmation replaces the actions after the last missing grade", async () => {
  await renderReportGrades();

  await enterGrades("Lena Albrecht, Report grade", "1", "2");

  expect(screen.getByText("All report grades entered")).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox")).toBeNull();
});

test("the missing filter hides graded students, and keeps a row that is filled in", async () => {
  await renderReportGrades();

  await pressControl("checkbox", "Missing · 2");
  await enterGrades("Lena Albrecht, Report grade", "1+");

  expect(screen.queryByText("Mia Keller")).toBeNull();
  expect(getButton(/^Lena Albrecht, Report grade: 1\+/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Missing · 1" })).toBeChecked();
});
