import { act, fireEvent, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";
import { buildSchool } from "../../dev/fake-server/buildSchool";
import { createFakeServer } from "../../dev/fake-server/createFakeServer";
import { openHeadlessDevice } from "../../dev/openHeadlessDevice";
import { TEST_PIN } from "../../dev/testPin";
import { Root } from "../../src/Root";
import { createTestAdapters } from "./createTestAdapters";

jest.mock("../../src/routeContext", () => require("./testRouteContext"));

const UNLOCK_TITLE = "Enter your PIN";

export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) {
    const key = screen.getByText(digit);
    await act(async () => fireEvent.press(key));
  }
}

/** Submits the whole PIN in one event, because each key press renders the lock screen again. */
export async function unlockApp() {
  const title = await screen.findByText(UNLOCK_TITLE);
  await act(async () => fireEvent(title, "submit", TEST_PIN));
  await waitFor(() => expect(screen.queryByText(UNLOCK_TITLE)).toBeNull());
}

export function openRoute(route) {
  return act(async () => router.navigate(route));
}

/** Sends the app to the "background", or makes it "active" again. */
export function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([type], index) => type === "change" && results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
}

async function launchApp(adapters, { route, isLocked }) {
  await renderAsync(<Root adapters={adapters} />);
  await screen.findAllByRole("heading");
  if (!isLocked) {
    await unlockApp();
  }
  if (route) {
    await openRoute(route);
  }
}

/**
 * Renders the whole app against the fake server, unlocked unless isLocked is set or stage is "fresh".
 *
 * @param options.school The argument of buildSchool.
 * @param options.stage See openHeadlessDevice.
 * @param options.prepare Receives the headless device before the app launches, to make edits or sync again.
 */
export async function renderApp({
  school,
  server = createFakeServer(buildSchool(school)),
  stage = "synced",
  teacherId,
  prepare,
  route,
  isLocked = stage === "fresh",
} = {}) {
  const adapters = createTestAdapters({ httpAdapter: server.httpAdapter });
  const headlessDevice = await openHeadlessDevice({ adapters, server, stage, teacherId });
  await prepare?.(headlessDevice);
  await headlessDevice.close();
  await launchApp(adapters, { route, isLocked });

  return {
    adapters,
    server,
    setOffline: (isOffline) => act(async () => adapters.network.setConnected(!isOffline)),

    /** Terminates whichever app is on screen, and launches this device's. */
    async relaunchApp(launchOptions = {}) {
      await screen.unmountAsync();
      adapters.database.closeAllConnections();
      await launchApp(adapters, launchOptions);
    },
  };
}
