import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { DEFAULT_COURSE } from "../../../dev/fake-server/buildSchool";
import { getSeatOrigin } from "../../../src/screens/seating/roomCoordinates";
import { calculateRoomLayout } from "../../../src/screens/seating/roomLayout";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/screenActions";

export const PLAN_ID = "6f1d2c3b-4a59-4e68-8f70-91a2b3c4d5e6";
export const VIEWPORT = { width: 390, height: 500 };

const DEFAULT_LAYOUT = [
  ["lena", "emre"],
  [null, false],
];

/** A course with the plan "Room 204". By default Mia Keller is not seated. */
export function buildCourseWithPlan(layout = DEFAULT_LAYOUT) {
  return { ...DEFAULT_COURSE, plans: [{ id: PLAN_ID, name: "Room 204", layout }] };
}

export function setViewportSize(layout) {
  fireEvent(screen.getByTestId("room-viewport"), "layout", { nativeEvent: { layout } });
}

export async function renderEditor(options) {
  const app = await renderApp({ school: { courses: [buildCourseWithPlan()] }, route: `/plans/${PLAN_ID}`, ...options });
  setViewportSize(VIEWPORT);
  return app;
}

export const pressSeat = (name) => pressControl("checkbox", name);

/** The labels of all seats and unseated students. */
export function listSeatLabels() {
  return screen.getAllByRole("checkbox").map((seat) => seat.props.accessibilityLabel);
}

/** The center of a seat of the default room, with the viewport at the window's origin. */
export function getSeatCenter(seatIndex) {
  const layout = calculateRoomLayout({ rows: 2, cols: 2 }, { viewport: VIEWPORT });
  const { x, y } = getSeatOrigin(layout, seatIndex);
  return { x: x + layout.seatWidth / 2, y: y + layout.seatHeight / 2 };
}

export async function dragStudent(studentId, { x, y }, endState = State.END) {
  const start = { absoluteX: 1, absoluteY: 1 };
  const end = { absoluteX: x, absoluteY: y };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${studentId}`), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: endState, ...end },
    ]),
  );
  await waitFor(() => expect(screen.getByTestId("lifted-tile", { includeHiddenElements: true })).toBeEmptyElement());
}

export async function shareWithDavid() {
  await pressButton("Share");
  await pressButton(/^Colleague/);
  await pressControl("radio", /David Okafor/);
  await pressButton("Share plan");
}
