import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { State } from "react-native-gesture-handler";

import { Stepper } from "../../../src/components";
import { createRoom } from "../../../src/domain/seating";
import { mockAndroidBackButton } from "../../support/mockAndroidBackButton";
import { renderApp } from "../../support/renderApp";
import { PHONE_SIZE, setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";
import { pressButton, pressControl } from "../../support/screenActions";
import {
  buildCourseWithPlan,
  dragStudent,
  getSeatCenter,
  listSeatLabels,
  PLAN_ID,
  pressSeat,
  renderEditor,
  VIEWPORT,
} from "./seatingSteps";

const INITIAL_LABELS = [
  "Lena Albrecht, row 1, seat 1",
  "Emre Demir, row 1, seat 2",
  "Free seat, row 2, seat 1",
  "Mia Keller, not seated",
];

afterEach(() => jest.restoreAllMocks());

describe("dragging", () => {
  test("a seated student onto an occupied seat swaps the two", async () => {
    await renderEditor();

    await dragStudent("lena", getSeatCenter(1));

    expect(listSeatLabels().slice(0, 2)).toEqual(["Emre Demir, row 1, seat 1", "Lena Albrecht, row 1, seat 2"]);
  });

  test("an unseated student onto an occupied seat unseats the occupant", async () => {
    await renderEditor();

    await dragStudent("mia", getSeatCenter(0));

    expect(listSeatLabels()).toEqual(
      expect.arrayContaining(["Mia Keller, row 1, seat 1", "Lena Albrecht, not seated"]),
    );
  });

  test("a student onto the panel frees the seat", async () => {
    await renderEditor();

    await dragStudent("emre", { x: 100, y: VIEWPORT.height + 60 });

    expect(listSeatLabels()).toContain("Emre Demir, not seated");
  });

  test.each([
    ["onto a seat that is off", 3, State.END],
    ["that the system cancels", 2, State.CANCELLED],
  ])("%s changes nothing", async (_, seatIndex, endState) => {
    await renderEditor();

    await dragStudent("lena", getSeatCenter(seatIndex), endState);

    expect(listSeatLabels()).toEqual(INITIAL_LABELS);
  });
});

describe("tapping", () => {
  test.each([
    ["a student and then a free seat", /Mia Keller/, /Free seat/],
    ["a free seat and then a student", /Free seat/, /Mia Keller/],
  ])("%s seats the student", async (_, firstName, secondName) => {
    await renderEditor();

    await pressSeat(firstName);
    await pressSeat(secondName);

    expect(listSeatLabels()).toContain("Mia Keller, row 2, seat 1");
  });

  test("a student twice clears the selection", async () => {
    await renderEditor();

    await pressSeat(/Lena Albrecht/);
    await pressSeat(/Lena Albrecht/);

    expect(screen.queryByRole("checkbox", { checked: true })).toBeNull();
  });

  test("a student and then Unseat frees the seat", async () => {
    await renderEditor();

    await pressSeat(/Lena Albrecht/);
    await pressButton("Unseat");

    expect(listSeatLabels()).toContain("Lena Albrecht, not seated");
  });
});

test.each([
  ["switching a seat off", "switch", /Emre Demir/],
  ["removing a column", "button", "Decrease: Columns"],
])("%s moves the occupant to the unseated list", async (_, role, name) => {
  await renderEditor();

  await pressControl("radio", "Seats");
  await pressControl(role, name);
  await pressControl("radio", "Students");

  expect(listSeatLabels()).toContain("Emre Demir, not seated");
});

test("a stepper's second tap counts before the first one is rendered", async () => {
  await renderEditor();
  await pressControl("radio", "Seats");
  const { value, onChange } = screen.UNSAFE_getAllByType(Stepper)[0].props;

  await act(async () => onChange(value + 1));
  await act(async () => onChange(value + 1));

  expect(screen.getByRole("switch", { name: "Free seat, row 4, seat 1" })).toBeOnTheScreen();
});

test.each([/Alphabetically/, /At random/])("the fill %s adds the unseated student and moves nobody", async (name) => {
  await renderEditor();

  await pressButton("Fill seats");
  await pressButton(name);

  expect(listSeatLabels()).toEqual([...INITIAL_LABELS.slice(0, 2), "Mia Keller, row 2, seat 1"]);
});

test.each(["Students", "Roll call"])("Android's back button clears the selection in the mode %s", async (mode) => {
  await renderEditor();
  await pressControl("radio", mode);
  const pressBackButton = mockAndroidBackButton();
  await pressSeat(/Lena Albrecht/);

  await pressBackButton();

  expect(screen.getByRole("checkbox", { name: /Lena Albrecht/ })).not.toBeChecked();
});

test("a screen reader announces that a student is unseated", async () => {
  await renderEditor();
  await pressSeat(/Lena Albrecht/);

  await pressButton("Unseat");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Lena Albrecht, not seated");
});

test("undo reverts each step", async () => {
  await renderEditor();
  await dragStudent("lena", getSeatCenter(2));
  await dragStudent("mia", getSeatCenter(1));

  await pressButton("Undo");
  await pressButton("Undo");

  expect(listSeatLabels()).toEqual(INITIAL_LABELS);
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

test("a second tap on Undo before the next render changes nothing", async () => {
  await renderEditor();
  await dragStudent("lena", getSeatCenter(2));
  const undoButton = screen.getByRole("button", { name: "Undo" });

  await act(async () => [undoButton, undoButton].forEach((button) => fireEvent.press(button)));

  expect(listSeatLabels()).toEqual(INITIAL_LABELS);
});

test("a move that cannot be stored is reverted and reported", async () => {
  const { adapters } = await renderEditor();
  adapters.database.setStorageFull(true);

  await dragStudent("lena", getSeatCenter(2));

  expect(await screen.findByText(/storage/i)).toBeOnTheScreen();
  expect(listSeatLabels()).toEqual(INITIAL_LABELS);
});

test("the teacher's view survives a relaunch", async () => {
  const { relaunchApp } = await renderEditor();
  await pressButton("Flip to the teacher’s view");

  await relaunchApp({ route: `/plans/${PLAN_ID}` });

  expect(screen.getByRole("button", { name: "Flip to the students’ view" })).toBeOnTheScreen();
});

test("after an offline launch a plan opens and is editable", async () => {
  const { relaunchApp, setOffline } = await renderEditor();
  await setOffline(true);
  await relaunchApp({ route: `/plans/${PLAN_ID}` });

  await pressSeat(/Mia Keller/);
  await pressSeat(/Free seat/);

  expect(screen.getByText("3 of 3 seated · Maths 9b")).toBeOnTheScreen();
});

test("the seat of a student with a pending grade who moved to another class is free", async () => {
  await renderEditor({
    prepare: async (device) => {
      await device.actions.setPartialGrade({ columnId: "test-1", studentId: "lena", value: "2" });
      device.server.setEnrollment({ courseId: "maths-9b", studentId: "lena", isEnrolled: false });
      await device.runSync();
    },
  });

  expect(listSeatLabels()).toEqual(["Free seat, row 1, seat 1", ...INITIAL_LABELS.slice(1)]);
});

test("a tablet shows the same seats and unseated students", async () => {
  setWindowSize(TABLET_SIZE);

  await renderEditor();

  expect(listSeatLabels()).toEqual(INITIAL_LABELS);
});

test.each([
  ["a phone", PHONE_SIZE, true],
  ["a tablet in portrait", { width: 820, height: 1180 }, true],
  ["a tablet in landscape", TABLET_SIZE, false],
])("on %s the unseated list does not scroll towards the room", async (_, windowSize, expectedHorizontal) => {
  setWindowSize(windowSize);

  await renderEditor();

  expect(screen.getByTestId("unseated-students")).toHaveProp("horizontal", expectedHorizontal);
});

test("a plan that is saved while a download removes its course is read-only", async () => {
  await renderApp({
    school: { courses: [buildCourseWithPlan()] },
    route: `/plans/${PLAN_ID}`,
    prepare: async ({ actions, server, runSync }) => {
      server.setCourseAccess({ courseId: "maths-9b", hasAccess: false });
      const pausedDownload = server.pauseNextResponse("/sync/download");
      const sync = runSync();
      const resumeDownload = await pausedDownload;
      await actions.savePlan({ ...createRoom(1, 1), id: PLAN_ID, courseId: "maths-9b", name: "Lab", sharedFrom: null });
      resumeDownload();
      await sync;
    },
  });

  expect(screen.getByText(/its plan is read-only/)).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox")).toBeNull();
});
