import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { enterPendingGrade, pressButton, submitCredentials } from "../support/screenActions";

test("acceptance check 11: revoked device", async () => {
  const { adapters, server } = await renderApp({ route: "/sync", prepare: enterPendingGrade });
  await pressButton("Sync now");
  server.revokeDevice();

  await submitCredentials(server.getCredentials());

  expect(await screen.findByText("This device was revoked")).toBeVisible();
  expect(screen.getByText("1 change had not been sent and is lost.")).toBeVisible();
  expect(screen.queryByText(/Mia Keller|Maths 9b/, { includeHiddenElements: true })).toBeNull();
  await pressButton("Continue");
  expect(await screen.findByRole("heading", { name: "Pair device" })).toBeVisible();
  expect(await adapters.database.checkExists()).toBe(false);
  expect([...adapters.secureStore.entries.keys()]).toEqual([]);
});
