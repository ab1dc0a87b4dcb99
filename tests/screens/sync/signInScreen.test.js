import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { renderApp } from "../../support/renderApp";
import { enterPendingGrade, pressButton, submitCredentials } from "../../support/screenActions";
import { writeColleagueGrade } from "../../support/syncScenarios";

async function openSignIn() {
  const app = await renderApp({ route: "/sync", prepare: enterPendingGrade });
  await pressButton("Sync now");
  return { ...app, submitSignIn: () => submitCredentials(app.server.getCredentials()) };
}

test("empty fields are explained beside them", async () => {
  await openSignIn();

  await submitCredentials({ username: " ", password: "" });

  expect(screen.getByText("Enter your username.")).toBeVisible();
  expect(screen.getByText("Enter your password.")).toBeVisible();
});

test("the progress shows which step runs", async () => {
  const { server, submitSignIn } = await openSignIn();
  const pausedResponse = server.pauseNextResponse("/sync/changes");

  await submitSignIn();

  expect(await screen.findByRole("progressbar", { name: "Sign in", value: { now: 100 } })).toBeVisible();
  expect(await screen.findByText("0 of 1")).toBeVisible();
  expect(screen.getAllByText("Waiting")).toHaveLength(2);
  await act(() => pausedResponse.then((resumeResponse) => resumeResponse()));
  expect(await screen.findByLabelText("Sent: 1")).toBeVisible();
});

test("the summary lists a conflict with both values", async () => {
  const app = await openSignIn();
  writeColleagueGrade(app, "3+");

  await app.submitSignIn();

  expect(await screen.findByLabelText("Conflict: 1")).toBeVisible();
  expect(await screen.findByLabelText("Kept, from David Okafor: 3+")).toBeVisible();
  expect(screen.getByLabelText("Your value: 2−")).toBeVisible();
});

test("the summary confirms that all changes have arrived", async () => {
  const { submitSignIn } = await openSignIn();

  await submitSignIn();

  expect(await screen.findByText("All your changes are on the school’s server.")).toBeVisible();
});

test("the summary reports no success while a reapplied change is unsent", async () => {
  const app = await openSignIn();
  writeColleagueGrade(app, "3+");
  await app.submitSignIn();

  await pressButton("Reapply 2−");

  expect(screen.getByRole("heading", { name: "Not everything arrived" })).toBeOnTheScreen();
});

test("Sync again keeps the username and focuses the password", async () => {
  const app = await openSignIn();
  writeColleagueGrade(app, "3+");
  await app.submitSignIn();
  await pressButton("Reapply 2−");

  await pressButton("Sync again");

  expect(screen.getByLabelText("Username")).toHaveDisplayValue(app.server.getCredentials().username);
  expect(screen.getByLabelText("Password")).toHaveProp("autoFocus", true);
});

test("the sign-in says that the device is offline before anything is typed", async () => {
  const app = await openSignIn();

  await app.setOffline(true);

  expect(screen.getByText(/^This device is offline/)).toBeVisible();
});

test.each([
  ["certificate", /certificate is not trusted/],
  ["foreignBody", /did not come from a Pultino server/],
  ["foreignForbidden", /did not come from a Pultino server/],
  ["too_many_attempts", /Try again in \d+ minute/],
  ["school_system_unavailable", /school system is not responding/],
  ["session_expired", /sign-in has expired/],
])("the fault %s names its cause and keeps the change", async (fault, expectedMessage) => {
  const { server, submitSignIn } = await openSignIn();
  server.setFault(fault);

  await submitSignIn();

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByText("1 pending")).toBeVisible();
});

test("after a timeout the button says that changes are kept", async () => {
  const { server, submitSignIn } = await openSignIn();
  server.setFault("timeout");

  await submitSignIn();

  expect(await screen.findByRole("button", { name: "Offline – changes are kept" })).toBeEnabled();
});

test("the retry after a server error needs no password", async () => {
  const { server, submitSignIn } = await openSignIn();
  server.setFault("server_error", { path: "/sync/changes", count: 1 });
  await submitSignIn();

  await pressButton("Try again");

  expect(await screen.findByLabelText("Sent: 1")).toBeVisible();
});

test("a second server error offers no further retry", async () => {
  const { server, submitSignIn } = await openSignIn();
  server.setFault("server_error", { count: 2 });
  await submitSignIn();

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Sign in and sync" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});

test("every sync asks for the credentials again", async () => {
  const { submitSignIn } = await openSignIn();
  await submitSignIn();
  await pressButton("Done");

  await pressButton("Sync now");

  expect(await screen.findByLabelText("Username")).toHaveDisplayValue("");
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("");
});

test("the next sign-in does not announce the previous sync's result", async () => {
  const { submitSignIn } = await openSignIn();
  await submitSignIn();
  await pressButton("Done");
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressButton("Sync now");

  await screen.findByLabelText("Username");
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test("a screen reader announces a sync's error once", async () => {
  const { server } = await openSignIn();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await submitCredentials({ ...server.getCredentials(), password: "mistyped-password" });

  await screen.findByRole("alert");
  const messages = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(messages.filter((message) => message.includes("Wrong username or password"))).toHaveLength(1);
});
