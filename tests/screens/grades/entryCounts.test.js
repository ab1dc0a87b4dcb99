import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { formatGrade, listGradeValues } from "../../../src/domain/grades";
import { runSync } from "../../support/runSync";
import { pressButton } from "../../support/screenActions";
import { buildColumns, enterGrades, renderSegment } from "../courses/courseSteps";

const STUDENTS = Array.from({ length: 30 }, (_, index) => ({
  id: `student-${index + 1}`,
  firstName: "Student",
  lastName: `${index + 1}`,
}));
const VALUES = STUDENTS.map((_, index) => listGradeValues("grades1to6")[index % 16]);

const LARGE_GRID = { school: { students: STUDENTS }, course: { columns: buildColumns(...Array(20).fill({})) } };

function getKey(value) {
  return within(screen.getByLabelText("Keypad")).getByText(formatGrade(value));
}

function readServerValues(server) {
  return STUDENTS.map(({ id }) => server.readGrade("partialGrade", `test-1:${id}`)?.value);
}

/** The props of every cell that names a student. An element that renders again gets a new props object. */
function listCellProps() {
  return screen.getAllByLabelText(/^Student \d+/).map((element) => element.props);
}

test("30 grades take 32 taps from the unlocked app, offline", async () => {
  const app = await renderSegment("partialGrades", { school: { students: STUDENTS }, route: "/" });
  await app.setOffline(true);
  const pressSpy = jest.spyOn(fireEvent, "press");

  await pressButton(/^Maths 9b/);
  await enterGrades("Student 1, Test 1");
  for (const value of VALUES) await act(async () => fireEvent.press(getKey(value)));

  expect(pressSpy).toHaveBeenCalledTimes(32);
  await app.setOffline(false);
  await runSync(app.server);
  expect(readServerValues(app.server)).toEqual(VALUES);
});

test("taps that arrive before the next render each reach the next student", async () => {
  const { server } = await renderSegment("partialGrades", { school: { students: STUDENTS } });
  await enterGrades("Student 1, Test 1");
  const keys = VALUES.map(getKey);

  await act(async () => keys.forEach((key) => fireEvent.press(key)));
  await runSync(server);

  expect(readServerValues(server)).toEqual(VALUES);
});

test.each([
  ["partialGrades", "Test 1"],
  ["reportGrades", "Report grade"],
])("one tap in %s renders only the edited row and the next one", async (segment, columnTitle) => {
  await renderSegment(segment, { school: { students: STUDENTS } });
  await enterGrades(`Student 5, ${columnTitle}`);
  const previousProps = listCellProps();

  await act(async () => fireEvent.press(getKey("2-")));

  const renderedLabels = listCellProps()
    .filter((props) => !previousProps.includes(props))
    .map((props) => props.accessibilityLabel ?? props["aria-label"]);
  expect(new Set(renderedLabels.map((label) => label.split(",")[0]))).toEqual(new Set(["Student 5", "Student 6"]));
});

test("a tap does not render the grid's scroll views", async () => {
  await renderSegment("partialGrades", { school: { students: STUDENTS } });
  await enterGrades("Student 5, Test 1");
  const previousProps = screen.getByTestId("grid-rows").props;

  await act(async () => fireEvent.press(getKey("2-")));

  expect(screen.getByTestId("grid-rows").props).toBe(previousProps);
});

test("a tap does not render the covered course list or tab bar", async () => {
  await renderSegment("partialGrades", { route: "/" });
  await pressButton(/^Maths 9b/);
  await enterGrades("Lena Albrecht, Test 1");
  const listCoveredProps = () =>
    screen.getAllByLabelText(/^(Maths 9b, |Sync)/, { includeHiddenElements: true }).map((element) => element.props);
  const [cardProps, tabProps] = listCoveredProps();

  await act(async () => fireEvent.press(getKey("2-")));

  expect(listCoveredProps()[0]).toBe(cardProps);
  expect(listCoveredProps()[1]).toBe(tabProps);
});

test("a grid of 600 cells renders the 100 in and near the viewport", async () => {
  await renderSegment("partialGrades", LARGE_GRID);

  expect(screen.getAllByLabelText(/, Test \d+:/)).toHaveLength(100);
});

test("after the first selection, the last row is rendered before entry reaches it", async () => {
  await renderSegment("partialGrades", LARGE_GRID);

  await enterGrades("Student 1, Test 1");

  expect(screen.getByLabelText("Student 30, Test 1: no grade")).toBeOnTheScreen();
});

test("scrolling renders the last cell of a large grid and removes the first", async () => {
  await renderSegment("partialGrades", LARGE_GRID);

  await act(async () => {
    fireEvent.scroll(screen.getByTestId("grid-rows"), { nativeEvent: { contentOffset: { y: 800 } } });
    fireEvent.scroll(screen.getByTestId("grid-columns"), { nativeEvent: { contentOffset: { x: 1100 } } });
  });

  expect(await screen.findByLabelText("Student 30, Test 20: no grade")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Student 1, Test 1: no grade")).toBeNull();
});
