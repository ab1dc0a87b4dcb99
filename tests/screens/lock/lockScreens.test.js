import { screen } from "@testing-library/react-native";

import { TEST_PIN } from "../../../dev/testPin";
import { DAY_MS } from "../../../src/domain/dates";
import { enterPin, renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/screenActions";
import { setClock } from "../../support/setClock";

const WRONG_PIN = "000000";

function renderAfterFailedAttempts(attemptCount) {
  async function failAttempts({ stores }) {
    for (let attempt = 1; attempt <= attemptCount; attempt += 1) {
      await stores.lockStore.getState().verifyPin(WRONG_PIN);
      setClock(Date.now() + DAY_MS);
    }
  }
  return renderApp({ isLocked: true, prepare: failAttempts });
}

test("two different PINs start Set PIN again", async () => {
  await renderApp({ stage: "fresh" });

  await enterPin(TEST_PIN);
  await enterPin(WRONG_PIN);

  expect(await screen.findByText("The two PINs were different. Start again.")).toBeVisible();
  expect(screen.getByText("Set your PIN")).toBeVisible();
});

test("a PIN that cannot be stored names the cause", async () => {
  const { adapters } = await renderApp({ stage: "fresh" });
  adapters.secureStore.setStorageFull(true);

  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);

  expect(await screen.findByText(/storage is full/)).toBeVisible();
});

test("the delete key removes a mistyped digit", async () => {
  await renderApp({ isLocked: true });

  await enterPin("7");
  await pressButton("Delete last digit");
  await enterPin(TEST_PIN);

  expect(await screen.findByRole("tab", { name: "Courses", selected: true })).toBeVisible();
});

test("a wrong PIN shows the remaining attempts", async () => {
  await renderApp({ isLocked: true });

  await enterPin(WRONG_PIN);

  expect(await screen.findByText("Wrong PIN. 4 attempts left before a pause.")).toBeVisible();
});

test("from the fifth failure the screen says what the tenth does", async () => {
  await renderAfterFailedAttempts(5);

  expect(screen.getByText("5 more wrong PINs wipe all of Pultino’s data on this device.")).toBeVisible();
});

test("the tenth wrong PIN shows the wipe notice and then Set PIN", async () => {
  await renderAfterFailedAttempts(9);

  await enterPin(WRONG_PIN);

  expect(await screen.findByText(/A wrong PIN was entered ten times/)).toBeVisible();
  await pressButton("Continue");
  expect(await screen.findByText("Set your PIN")).toBeVisible();
});

test("Forgot PIN wipes after a confirmation, and a new PIN leads to Pair Device", async () => {
  await renderApp({ isLocked: true });

  await pressButton("Forgot PIN?");
  await pressButton("Wipe all data");
  await screen.findByText("Set your PIN");
  await enterPin("135790");
  await enterPin("135790");

  expect(await screen.findByText("Pair device")).toBeVisible();
});

test("a failed start names the cause and can be retried", async () => {
  const app = await renderApp({ isLocked: true });
  jest.spyOn(app.adapters.secureStore, "getItem").mockRejectedValueOnce(new Error("keychain is unavailable"));
  await app.relaunchApp({ isLocked: true });
  expect(screen.getByText(/storage could not be read/)).toBeVisible();

  await pressButton("Try again");

  expect(await screen.findByText("Enter your PIN")).toBeVisible();
});
