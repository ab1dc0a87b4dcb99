import { screen } from "@testing-library/react-native";

import { renderApp } from "../../support/renderApp";
import { enterPendingGrade, pressControl } from "../../support/screenActions";
import { PHONE_SIZE, setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";

test.each([
  ["phone", PHONE_SIZE],
  ["tablet", TABLET_SIZE],
])("each of the five tabs opens its screen on a %s", async (_deviceKind, windowSize) => {
  setWindowSize(windowSize);
  await renderApp();

  for (const name of ["Statistics", "Seating", "Sync", "Settings", "Courses"]) {
    await pressControl("tab", name);

    expect(await screen.findByRole("heading", { name })).toBeVisible();
  }
});

test("the Sync tab carries the pending count", async () => {
  await renderApp({ prepare: enterPendingGrade });

  expect(screen.getByRole("tab", { name: "Sync, 1 pending" })).toBeVisible();
});
