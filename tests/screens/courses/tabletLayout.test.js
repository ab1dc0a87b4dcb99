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
