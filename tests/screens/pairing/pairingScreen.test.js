import { screen } from "@testing-library/react-native";

import { TEST_PIN } from "../../../dev/testPin";
import { enterPin, renderApp } from "../../support/renderApp";
import { pressButton, submitCredentials, submitPairing } from "../../support/screenActions";

const PAIRING_LINK = "/pair?server=https%3A%2F%2Fschool.example%3A8443&code=AB12-CD34-EF56";

test("pairing shows the device ID and waits for approval", async () => {
  const { server } = await renderApp({ stage: "unpaired" });

  await submitPairing(" School.Example/ ", server.issuePairingCode().toLowerCase());

  expect(await screen.findByText(/waiting for approval/)).toBeVisible();
  expect(screen.getByText(server.school.devices[0].id)).toBeVisible();
});

test.each([
  ["", "AB12-CD34-EF56", /Enter your school’s server address/],
  ["http://school.example", "AB12-CD34-EF56", /http:\/\/ address is not encrypted/],
  ["school.example", "", /Enter the pairing code/],
  ["school.example", "AB12-CD34-EF56", /does not know this code/],
])("address %j with code %j is refused and keeps the input", async (serverAddress, pairingCode, expectedMessage) => {
  await renderApp({ stage: "unpaired" });

  await submitPairing(serverAddress, pairingCode);

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText("Server address")).toHaveDisplayValue(serverAddress);
  expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue(pairingCode);
});

test("a certificate error has its own message", async () => {
  const { server } = await renderApp({ stage: "unpaired" });
  server.setFault("certificate");

  await submitPairing("school.example", server.issuePairingCode());

  expect(await screen.findByText(/certificate is not trusted/)).toBeVisible();
});

test("the values of a QR link survive Set PIN and wait for confirmation", async () => {
  const { server } = await renderApp({ stage: "fresh", route: PAIRING_LINK });

  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);

  expect(await screen.findByLabelText("Server address")).toHaveDisplayValue("https://school.example:8443");
  expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue("AB12-CD34-EF56");
  expect(server.requests).toEqual([]);
});

test("a QR link cannot pair a paired device again", async () => {
  await renderApp({ route: PAIRING_LINK });

  expect(await screen.findByText("This device is already paired")).toBeVisible();
});

test("Check again says that the approval is still missing", async () => {
  await renderApp({ stage: "pending" });

  await pressButton("Check again");

  expect(await screen.findByText(/^Not approved yet/)).toBeVisible();
});

test("approval, the first sync and Done lead to the courses", async () => {
  const { server } = await renderApp({ stage: "pending" });
  server.approveDevice();

  await pressButton("Check again");
  await submitCredentials(server.getCredentials());
  await pressButton("Done");

  expect(await screen.findByText("Maths 9b")).toBeVisible();
});

test("withdrawing the request returns to the form", async () => {
  await renderApp({ stage: "pending" });

  await pressButton("Use another code");
  await pressButton("Withdraw request");

  expect(await screen.findByLabelText("Pairing code")).toBeVisible();
});

test("pairing after a revocation asks for a new PIN before it stores anything", async () => {
  const { adapters, server } = await renderApp({ prepare: (device) => device.server.revokeDevice() });
  await pressButton("Continue");

  await submitPairing("school.example", server.issuePairingCode());

  await screen.findByText("Set your PIN");
  expect(adapters.secureStore.entries.size).toBe(0);
  await enterPin(TEST_PIN);
  await enterPin(TEST_PIN);
  expect(await screen.findByText(/waiting for approval/)).toBeVisible();
});
