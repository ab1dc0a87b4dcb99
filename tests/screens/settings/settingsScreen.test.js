import { screen, waitFor } from "@testing-library/react-native";

import { TEST_PIN } from "../../../dev/testPin";
import { darkTheme } from "../../../src/theme";
import { enterPin, renderApp, setAppState } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/screenActions";
import { TWO_TERMS } from "../../support/syncScenarios";

function renderSettings(options) {
  return renderApp({ route: "/settings", ...options });
}

async function selectSetting(title, optionName) {
  await pressButton(title);
  await pressControl("radio", optionName);
}

function enterThreeGrades({ actions }) {
  return actions.setReportGrades(
    "maths-9b",
    ["lena", "emre", "mia"].map((studentId) => ({ studentId, value: "2" })),
  );
}

test("after Change PIN the new PIN unlocks", async () => {
  await renderSettings();
  await pressButton("Change PIN");
  await enterPin(TEST_PIN);
  await screen.findByText("Set your new PIN");
  await enterPin("135790");
  await enterPin("135790");

  await pressButton("Lock now");
  await enterPin("135790");

  expect(await screen.findByRole("heading", { name: "Settings" })).toBeVisible();
});

test("the attempt counter also guards Change PIN", async () => {
  await renderSettings();
  await pressButton("Change PIN");

  await enterPin("000000");

  expect(await screen.findByText("Wrong PIN. 4 attempts left before a pause.")).toBeVisible();
});

test("the chosen auto-lock time applies", async () => {
  await renderSettings();
  await selectSetting(/Auto-lock/, "Immediately");

  await setAppState("background");
  await setAppState("active");

  expect(await screen.findByText("Enter your PIN")).toBeVisible();
});

test("another term can be selected offline", async () => {
  const app = await renderSettings({ school: { terms: TWO_TERMS } });
  await app.setOffline(true);

  await selectSetting(/Term/, /1st half/);

  expect(await screen.findByRole("button", { name: /1st half/ })).toBeVisible();
});

test("the chosen language also applies to the lock screen after a relaunch", async () => {
  const app = await renderSettings();
  await selectSetting(/Language/, "Deutsch");

  await app.relaunchApp({ isLocked: true });

  expect(screen.getByText("PIN eingeben")).toBeVisible();
});

test("the dark appearance changes the colors", async () => {
  await renderSettings();

  await selectSetting(/Appearance/, "Dark");

  expect(await screen.findByText("Lock now")).toHaveStyle({ color: darkTheme.colors.text });
});

test("Unpair and wipe states the unsent changes", async () => {
  await renderSettings({ prepare: enterThreeGrades });

  await pressButton("Unpair and wipe");

  expect(await screen.findByText("3 unsent changes will be lost.")).toBeOnTheScreen();
});

test("cancelling Unpair and wipe keeps the unsent changes", async () => {
  await renderSettings({ prepare: enterThreeGrades });
  await pressButton("Unpair and wipe");

  await pressButton("Cancel");

  expect(await screen.findByRole("tab", { name: "Sync, 3 pending" })).toBeVisible();
});

test("Unpair and wipe offers a sync first", async () => {
  await renderSettings({ prepare: enterThreeGrades });
  await pressButton("Unpair and wipe");

  await pressButton("Sync first");

  expect(await screen.findByText("Sign in to sync")).toBeVisible();
});

test("a confirmed unpair wipes the device and revokes it on the server", async () => {
  const { adapters, server } = await renderSettings();
  await pressButton("Unpair and wipe");

  await pressButton("Wipe all data");

  expect(await screen.findByText("Set your PIN")).toBeVisible();
  await waitFor(() => expect(server.school.devices[0].status).toBe("revoked"));
  expect(await adapters.database.checkExists()).toBe(false);
});
