import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/screenActions";
import {
  buildCourseWithPlan,
  dragStudent,
  getSeatCenter,
  renderEditor,
  setViewportSize,
  VIEWPORT,
} from "./seatingSteps";

const STUDENTS = Array.from({ length: 9 }, (_, index) => ({
  id: `student-${index + 1}`,
  firstName: `Student${index + 1}`,
  lastName: "Test",
}));
const LAYOUT = [
  ["student-1", "student-2"],
  ["student-3", null],
];
const SCHOOL = { students: STUDENTS, courses: [buildCourseWithPlan(LAYOUT)] };

const listLabelledProps = () =>
  screen.getAllByLabelText(/./, { includeHiddenElements: true }).map((element) => element.props);

/** The labels of the elements that render during interact. An element that renders again gets a new props object. */
async function listRenderedLabels(interact) {
  const previousProps = listLabelledProps();
  await interact();
  return listLabelledProps()
    .filter((props) => !previousProps.includes(props))
    .map((props) => props.accessibilityLabel ?? props["aria-label"]);
}

const isSeatLabel = (label) => /, (row \d+, seat \d+|not seated)$/.test(label);

test("a lift renders the tile and no control", async () => {
  await renderEditor({ school: SCHOOL });
  const { onStart } = getByGestureTestId("drag-student-1").handlers;

  const labels = await listRenderedLabels(() =>
    act(async () => onStart({ state: State.ACTIVE, absoluteX: 1, absoluteY: 1 })),
  );

  expect(await screen.findAllByText("Student1", { includeHiddenElements: true })).toHaveLength(2);
  expect(labels).toEqual([]);
});

test("a swap renders only the two seats", async () => {
  await renderEditor({ school: SCHOOL });

  const labels = await listRenderedLabels(() => dragStudent("student-1", getSeatCenter(1)));

  expect(labels.filter(isSeatLabel)).toEqual(["Student2 Test, row 1, seat 1", "Student1 Test, row 1, seat 2"]);
});

test("seating a student renders that seat and no other unseated student", async () => {
  await renderEditor({ school: SCHOOL });

  const labels = await listRenderedLabels(() => dragStudent("student-4", getSeatCenter(3)));

  expect(labels.filter(isSeatLabel)).toEqual(["Student4 Test, row 2, seat 2"]);
});

test("a change of the panel's height renders no seat", async () => {
  await renderEditor({ school: SCHOOL });

  const labels = await listRenderedLabels(() => setViewportSize({ ...VIEWPORT, height: VIEWPORT.height + 52 }));

  expect(labels.filter(isSeatLabel)).toEqual([]);
});

test("a swap does not render the plan list behind the editor", async () => {
  await renderApp({ school: SCHOOL, route: "/seating" });
  await pressButton(/^Room 204,/);
  setViewportSize(VIEWPORT);

  const labels = await listRenderedLabels(() => dragStudent("student-1", getSeatCenter(1)));

  expect(labels).toContain("Student1 Test, row 1, seat 2");
  expect(labels.filter((label) => label.startsWith("Room 204,"))).toEqual([]);
});
