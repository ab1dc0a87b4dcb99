import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { runSync } from "../../support/runSync";
import { pressButton } from "../../support/screenActions";
import { buildColumns, enterGrades, getButton, renderSegment } from "../courses/courseSteps";

const renderGrid = (course, options) => renderSegment("partialGrades", { course, ...options });

test("a course without columns has an empty state", async () => {
  await renderGrid({ columns: [] });

  expect(screen.getByText("Administrator has not set up columns")).toBeOnTheScreen();
});

test("blank cells give no average and no NaN", async () => {
  await renderGrid();

  expect(screen.getAllByLabelText(/No average yet$/)).toHaveLength(3);
  expect(screen.queryByText(/NaN/)).toBeNull();
});

test("zero points count in the average, and a blank does not", async () => {
  await renderGrid({ gradeScale: "points0to15", columns: buildColumns({ mia: "12" }, {}, {}) });
  expect(screen.getByText("12.00")).toBeOnTheScreen();

  await enterGrades("Mia Keller, Test 2", "0");

  expect(screen.getByText("6.00")).toBeOnTheScreen();
});

test("special codes are shown, left out of the average and unchanged by a sync", async () => {
  const { server } = await renderGrid({ columns: buildColumns({ mia: "2" }, { mia: "NT" }, { mia: "AT" }) });

  await runSync(server);

  expect(await screen.findByLabelText("Mia Keller, Average 2.00, suggestion 2")).toBeOnTheScreen();
  expect(getButton("Mia Keller, Test 2: NT")).toHaveTextContent("NT");
  expect(getButton("Mia Keller, Test 3: AT")).toHaveTextContent("AT");
});

test("an average of cells without weight is labelled unweighted", async () => {
  await renderGrid({ columns: [{ id: "oral", title: "Oral", weightPercent: 0, grades: { mia: "2" } }] });

  expect(screen.getByLabelText("Mia Keller, Average 2.00, suggestion 2, unweighted")).toHaveTextContent(/unweighted/);
});

test("a value that cannot reach the school system is marked", async () => {
  await renderGrid({ columns: buildColumns({ mia: "2" }) }, { school: { untransferableRecordIds: ["test-1:mia"] } });

  expect(getButton("Mia Keller, Test 1: 2, Not in the school system")).toBeOnTheScreen();
  expect(screen.getByText("Not in the school system")).toBeOnTheScreen();
});

test("the legend names a column that cannot reach the school system", async () => {
  await renderGrid({ columns: [{ id: "quiz", title: "Quiz", isTransferable: false }] });

  expect(screen.getByText("Quiz: not in the school system")).toBeOnTheScreen();
});

test("a conflicting cell shows the server's value with a mark", async () => {
  const { server } = await renderGrid();
  server.writeRecord({ entity: "partialGrade", recordId: "test-1:mia", payload: { value: "4" } });

  await enterGrades("Mia Keller, Test 1", "2");
  await runSync(server);

  expect(await screen.findByRole("button", { name: "Mia Keller, Test 1: 4, Conflict" })).toBeOnTheScreen();
});

test("a student who left the course is flagged, and entry skips that row", async () => {
  async function removeEmreWithPendingGrade(device) {
    await device.actions.setPartialGrade({ columnId: "test-2", studentId: "emre", value: "3" });
    device.server.setEnrollment({ courseId: "maths-9b", studentId: "emre", isEnrolled: false });
    await device.runSync();
  }
  await renderGrid({}, { prepare: removeEmreWithPendingGrade });

  await enterGrades("Lena Albrecht, Test 1", "1", "2");

  expect(getButton("Emre Demir, Left the course")).toBeOnTheScreen();
  expect(getButton("Emre Demir, Test 1: no grade")).toBeDisabled();
  expect(getButton(/^Mia Keller, Test 1: 2/)).toBeOnTheScreen();
});

test("the selected row scrolls into view when the keypad shortens the grid", async () => {
  await renderGrid();
  await pressButton(/^Mia Keller, Test 1/);

  fireEvent(screen.getByTestId("grid-rows"), "layout", { nativeEvent: { layout: { height: 100 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 4 * 48 - 100, animated: false });
});

test("the grid returns to its offset when it is laid out again after being hidden", async () => {
  await renderGrid();
  const rowScrollView = screen.getByTestId("grid-rows");
  await act(async () => fireEvent.scroll(rowScrollView, { nativeEvent: { contentOffset: { y: 70 } } }));

  fireEvent(rowScrollView, "layout", { nativeEvent: { layout: { height: 100 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 70, animated: false });
});
