import { act, screen } from "@testing-library/react-native";

import { DEFAULT_COURSE } from "../../../dev/fake-server/buildSchool";
import { mockAndroidBackButton } from "../../support/mockAndroidBackButton";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/screenActions";
import { setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";
import { CLASS_COURSE, getButton } from "./courseSteps";

const PORTRAIT_SIZE = { width: TABLET_SIZE.height, height: TABLET_SIZE.width };

function renderTablet(windowSize) {
  setWindowSize(windowSize);
  return renderApp({ school: { courses: [DEFAULT_COURSE, CLASS_COURSE] } });
}

afterEach(() => jest.restoreAllMocks());

test("landscape shows the list beside the selected course", async () => {
  await renderTablet(TABLET_SIZE);

  await pressButton(/^Maths 9b/);

  expect(screen.getByRole("heading", { name: "Maths 9b" })).toBeOnTheScreen();
  expect(getButton(/^Class 9b/)).toBeOnTheScreen();
});

test.each([
  ["portrait", TABLET_SIZE, PORTRAIT_SIZE],
  ["landscape", PORTRAIT_SIZE, TABLET_SIZE],
])("a rotation to %s keeps the course and its segment", async (_orientation, initialSize, rotatedSize) => {
  await renderTablet(initialSize);
  await pressButton(/^Maths 9b/);
  await pressControl("tab", "Report grades");

  await act(async () => setWindowSize(rotatedSize));

  expect(screen.getByRole("heading", { name: "Maths 9b" })).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Report grades" })).toBeSelected();
});

test("in portrait, Back returns from the course to the list", async () => {
  await renderTablet(PORTRAIT_SIZE);
  await pressButton(/^Maths 9b/);

  await pressButton("Back");

  expect(screen.getByRole("heading", { name: "Courses" })).toBeOnTheScreen();
});

test("in portrait, Android's back button returns from the course to the list", async () => {
  await renderTablet(PORTRAIT_SIZE);
  const pressBackButton = mockAndroidBackButton();
  await pressButton(/^Maths 9b/);

  await pressBackButton();

  expect(screen.getByRole("heading", { name: "Courses" })).toBeOnTheScreen();
});

test("after a rotation to portrait, Android's back button clears a roll call before it closes the course", async () => {
  // A change of Platform.OS after the first render would remount the navigators on the rotation.
  const pressBackButton = mockAndroidBackButton();
  await renderTablet(TABLET_SIZE);
  await pressControl("tab", "Absences");
  await pressControl("checkbox", /Mia Keller/);
  await act(async () => setWindowSize(PORTRAIT_SIZE));

  await pressBackButton();

  expect(screen.getByRole("checkbox", { name: /Mia Keller/ })).not.toBeChecked();
});

test("opening another course hides the Undo of the previous one", async () => {
  await renderTablet(TABLET_SIZE);
  await pressControl("tab", "Absences");
  await pressControl("checkbox", /Mia Keller/);
  await pressButton("Record absence");
  await pressButton("Save");
  await screen.findByText("Absence recorded");

  await pressButton(/^Maths 9b/);

  expect(screen.queryByText("Absence recorded")).toBeNull();
});
