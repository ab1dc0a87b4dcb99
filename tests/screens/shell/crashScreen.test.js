import { screen } from "@testing-library/react-native";

import { GeneralSettings } from "../../../src/screens/settings/GeneralSettings";
import { renderApp } from "../../support/renderApp";
import { enterPendingGrade, pressButton } from "../../support/screenActions";

jest.mock("../../../src/screens/settings/GeneralSettings", () => ({ GeneralSettings: jest.fn() }));

async function renderCrashedApp() {
  // React logs every error that an error boundary catches.
  const errorLogSpy = jest.spyOn(console, "error").mockImplementation(() => {});
  GeneralSettings.mockImplementation(() => {
    throw new Error("cannot render Mia Keller");
  });
  await renderApp({ route: "/settings", prepare: enterPendingGrade });
  errorLogSpy.mockRestore();
}

test("a render error shows the crash screen without the error's message", async () => {
  await renderCrashedApp();

  expect(screen.getByRole("heading")).toHaveTextContent("Something went wrong");
  expect(screen.queryByText(/Keller/, { includeHiddenElements: true })).toBeNull();
});

test("Try again leaves the crashing screen and keeps the pending changes", async () => {
  await renderCrashedApp();

  await pressButton("Try again");

  expect(await screen.findByRole("tab", { name: "Sync, 1 pending" })).toBeVisible();
});
