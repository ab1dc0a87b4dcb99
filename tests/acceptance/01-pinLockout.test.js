import { screen } from "@testing-library/react-native";

import { TEST_PIN } from "../../dev/testPin";
import { MINUTE_MS } from "../../src/domain/dates";
import { enterPin, renderApp } from "../support/renderApp";
import { setClock } from "../support/setClock";

test("acceptance check 1: PIN lockout", async () => {
  const startTime = Date.now();
  setClock(startTime);
  const app = await renderApp({ stage: "fresh" });
  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);
  await screen.findByText("Pair device");
  await app.relaunchApp({ isLocked: true });

  for (let attempt = 1; attempt <= 5; attempt += 1) await enterPin("000000");

  expect(await screen.findByText("Try again in 5:00 min")).toBeVisible();
  setClock(startTime + 5 * MINUTE_MS - 1000);
  await screen.findByText("Try again in 0:01 min");
  expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  setClock(startTime + 5 * MINUTE_MS);
  await screen.findByText("Enter your PIN");
  expect(screen.getByRole("button", { name: "1" })).toBeEnabled();
});
