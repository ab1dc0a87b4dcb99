import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../../src/domain/dates";
import { openRoute, renderApp, setAppState, unlockApp } from "../../support/renderApp";
import { enterPendingGrade, fillField, pressButton } from "../../support/screenActions";
import { setClock } from "../../support/setClock";

async function triggerAutoLock() {
  await setAppState("background");
  setClock(Date.now() + 5 * MINUTE_MS);
  await setAppState("active");
  await screen.findByText("Enter your PIN");
}

test.each(["/", "/sync", "/courses/maths-9b", "/pair", "/unknown"])(
  "a link to %s shows only the lock screen",
  async (route) => {
    await renderApp({ isLocked: true, route, prepare: enterPendingGrade });

    expect(screen.getByRole("heading")).toHaveTextContent("Enter your PIN");
    expect(screen.queryByText(/Keller|Maths/, { includeHiddenElements: true })).toBeNull();
  },
);

test("a link that arrived while locked opens after the unlock", async () => {
  await renderApp({ isLocked: true, route: "/sync" });

  await unlockApp();

  expect(await screen.findByRole("tab", { name: "Sync", selected: true })).toBeVisible();
});

test("a device that is not approved cannot leave Pair Device", async () => {
  await renderApp({ stage: "pending" });

  await openRoute("/settings");

  expect(screen.getByRole("heading")).toHaveTextContent("Pair device");
});

test("an auto-lock hides the open screen", async () => {
  await renderApp({ route: "/sync", prepare: enterPendingGrade });
  await screen.findByText("Mia Keller");

  await triggerAutoLock();

  expect(screen.queryByText("Mia Keller")).toBeNull();
});

test("an auto-lock hides an open dialog", async () => {
  await renderApp({ route: "/settings" });
  await pressButton("Unpair and wipe");
  await screen.findByText("Unpair this device?");

  await triggerAutoLock();

  expect(screen.queryByText("Unpair this device?")).toBeNull();
});

test("an auto-lock closes the native modal of a dropdown", async () => {
  await renderApp({ route: "/statistics" });
  await pressButton(/^Course:/);
  await screen.findByRole("radio", { name: "Maths 9b" });

  await triggerAutoLock();

  expect(screen.queryByRole("radio", { name: /Maths 9b/, includeHiddenElements: true })).toBeNull();
});

test("typed text survives an auto-lock, except a password", async () => {
  await renderApp({ route: "/sign-in" });
  await fillField("Username", "weber");
  await fillField("Password", "half-typed");

  await triggerAutoLock();
  await unlockApp();

  expect(screen.getByLabelText("Username")).toHaveDisplayValue("weber");
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("");
});

test("a restored backup without its keys shows the wipe notice and then Set PIN", async () => {
  await renderApp({ isLocked: true, prepare: ({ adapters }) => adapters.secureStore.entries.clear() });

  expect(screen.getByText(/as happens after restoring a backup/)).toBeVisible();
  await pressButton("Continue");
  expect(await screen.findByText("Set your PIN")).toBeVisible();
});

test("an unknown link leads back to Courses", async () => {
  await renderApp({ route: "/unknown" });

  await pressButton("Go to the start");

  expect(await screen.findByRole("tab", { name: "Courses", selected: true })).toBeVisible();
});
