import { screen } from "@testing-library/react-native";

import { readStoredText } from "../support/createTestAdapters";
import { renderApp } from "../support/renderApp";
import { enterPendingGrade, pressButton, submitCredentials } from "../support/screenActions";

test("acceptance check 9: bad credentials", async () => {
  const { adapters, server } = await renderApp({ route: "/sync", prepare: enterPendingGrade });
  const { username, password } = server.getCredentials();

  await pressButton("Sync now");
  await submitCredentials({ username, password: "mistyped-password" });

  expect(await screen.findByText(/^Wrong username or password/)).toBeVisible();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("");
  await pressButton("Back");
  expect(await screen.findByText("1 change to send")).toBeVisible();
  expect(server.readGrade("partialGrade", "test-1:mia")).toBeNull();
  const storedText = await readStoredText(adapters);
  expect(storedText).not.toContain("mistyped-password");
  expect(storedText).not.toContain(password);
});
