import { screen } from "@testing-library/react-native";

import { openRoute, renderApp, unlockApp } from "../../support/renderApp";
import { enterPendingGrade, fillField, pressButton, submitCredentials } from "../../support/screenActions";

const PAIRING_LINK = "/pair?server=school.example&code=AB12-CD34-EF56";

function renderUnknownDevice(route, { isLocked } = {}) {
  return renderApp({
    route,
    isLocked,
    prepare: async (device) => {
      await enterPendingGrade(device);
      device.server.school.devices = [];
    },
  });
}

async function submitCode(pairingCode) {
  await pressButton("Pair again");
  await fillField("Pairing code", pairingCode);
  await pressButton("Request approval");
}

test("a refused sync leads through a new code and its approval to the upload of the pending grade", async () => {
  const { server } = await renderApp({ route: "/sign-in", prepare: enterPendingGrade });
  server.school.devices = [];
  await submitCredentials(server.getCredentials());

  await submitCode(server.issuePairingCode());
  await screen.findByText(/waiting for approval/);
  server.approveDevice();
  await pressButton("Check again");
  await submitCredentials(server.getCredentials());

  expect(await screen.findByRole("button", { name: "Done" })).toBeVisible();
  expect(server.readGrade("partialGrade", "test-1:mia")).toMatchObject({ value: "2-" });
});

test("a colleague's code is refused with the reason", async () => {
  const { server } = await renderUnknownDevice("/sync");

  await submitCode(server.issuePairingCode("okafor"));

  expect(await screen.findByText(/issued for another teacher/)).toBeVisible();
});

test("the courses stay available while the approval is pending", async () => {
  const { server } = await renderUnknownDevice("/sync");
  await submitCode(server.issuePairingCode());

  await pressButton("Keep working meanwhile");

  expect(await screen.findByRole("button", { name: /^Maths 9b/ })).toBeVisible();
});

test("a scanned QR code fills in the form", async () => {
  await renderUnknownDevice("/sync");
  await screen.findByRole("button", { name: "Pair again" });

  await openRoute(PAIRING_LINK);

  expect(await screen.findByLabelText("Pairing code")).toHaveDisplayValue("AB12-CD34-EF56");
  expect(screen.getByText(/unsent changes stay on this device/)).toBeVisible();
});

test("a QR code that launches the app fills in the form after the unlock", async () => {
  await renderUnknownDevice(PAIRING_LINK, { isLocked: true });

  await unlockApp();

  expect(await screen.findByLabelText("Pairing code")).toHaveDisplayValue("AB12-CD34-EF56");
});
