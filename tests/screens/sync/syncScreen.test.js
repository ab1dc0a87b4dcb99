import { screen } from "@testing-library/react-native";

import { DAY_MS } from "../../../src/domain/dates";
import { renderApp } from "../../support/renderApp";
import { enterPendingGrade, pressButton } from "../../support/screenActions";
import { setClock } from "../../support/setClock";
import { setWindowSize, TABLET_SIZE } from "../../support/setWindowSize";
import { writeColleagueGrade } from "../../support/syncScenarios";

const PENDING_GRADE = "Mia Keller, Maths 9b, Test 1: 2−";

function renderSyncTab(prepare) {
  return renderApp({ route: "/sync", prepare });
}

async function createConflict(device) {
  await enterPendingGrade(device);
  writeColleagueGrade(device, "3");
  await device.runSync();
}

async function createTermLockRejection({ actions, server, runSync }) {
  await actions.setReportGrades("maths-9b", [{ studentId: "mia", value: "2" }]);
  server.setTermLocked(true);
  await runSync();
}

async function createScopeRejection(device) {
  await enterPendingGrade(device);
  device.server.setCourseAccess({ courseId: "maths-9b", hasAccess: false });
  await device.runSync();
}

function renderLongQueue(prepare) {
  const students = Array.from({ length: 300 }, (_, index) => ({
    id: `student-${index + 1}`,
    firstName: "Student",
    lastName: String(index + 1),
  }));
  const grades = students.map(({ id }) => ({ studentId: id, value: "2" }));
  return renderApp({
    school: { students },
    route: "/sync",
    prepare: async (device) => {
      await device.actions.setReportGrades("maths-9b", grades);
      await prepare?.(device);
    },
  });
}

test("an empty queue shows the last sync time", async () => {
  await renderSyncTab();

  expect(await screen.findByText("All changes sent")).toBeVisible();
  expect(screen.getByText(/^Last sync today, \d+:\d\d$/)).toBeVisible();
});

test("without a connection the button says that changes are kept", async () => {
  const app = await renderSyncTab();

  await app.setOffline(true);

  expect(screen.getByRole("button", { name: "Offline – changes are kept" })).toBeVisible();
});

test("a tablet in landscape shows the status beside the queue", async () => {
  setWindowSize(TABLET_SIZE);

  await renderSyncTab(enterPendingGrade);

  expect(await screen.findByLabelText(PENDING_GRADE)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sync now" })).toBeVisible();
});

test("a discard can be undone", async () => {
  await renderSyncTab(enterPendingGrade);
  await pressButton(`Discard ${PENDING_GRADE}`);
  await screen.findByText("All changes sent");

  await pressButton("Undo");

  expect(await screen.findByLabelText(PENDING_GRADE)).toBeOnTheScreen();
});

test("a change with an unknown outcome cannot be discarded", async () => {
  await renderSyncTab(async (device) => {
    await enterPendingGrade(device);
    device.server.setFault("lostResponse", { path: "/sync/changes", count: 1 });
    await expect(device.runSync()).rejects.toThrow();
  });

  expect(await screen.findByText("Sent, not confirmed")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: `Discard ${PENDING_GRADE}` })).toBeDisabled();
});

test("a reminder appears when a change is more than a day old", async () => {
  await renderSyncTab(enterPendingGrade);
  expect(screen.queryByText(/more than a day old/)).toBeNull();

  setClock(Date.now() + DAY_MS);

  expect(await screen.findByText(/more than a day old/)).toBeVisible();
});

test("Reapply queues the own value over the colleague's", async () => {
  await renderSyncTab(createConflict);

  await pressButton("Reapply 2−");

  expect(await screen.findByLabelText("Mia Keller, Maths 9b, Test 1: 3 → 2−")).toBeOnTheScreen();
  expect(screen.queryByText("Conflict")).toBeNull();
});

test("Keep resolves a conflict without a new change", async () => {
  await renderSyncTab(createConflict);

  await pressButton("Keep 3");

  expect(await screen.findByText("All changes sent")).toBeVisible();
});

test("a late conflict names the school system", async () => {
  await renderSyncTab(async (device) => {
    await enterPendingGrade(device);
    await device.runSync();
    device.server.createLateConflict({ entity: "partialGrade", recordId: "test-1:mia", value: "4" });
    await device.runSync();
  });

  expect(await screen.findByText(/changed in the school system/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Kept, from the school: 4")).toBeOnTheScreen();
});

test("a rejection in a locked term shows the reason and the entered value", async () => {
  await renderSyncTab(createTermLockRejection);

  expect(await screen.findByText(/Grade entry for this term is locked/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Mia Keller, Maths 9b, Report grade: 2")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Reapply/ })).toBeNull();
});

test("the rejections of a locked term share one explanation", async () => {
  await renderLongQueue(async ({ server, runSync }) => {
    server.setTermLocked(true);
    await runSync();
  });

  expect(await screen.findByText(/Grade entry for this term is locked/)).toHaveTextContent(/300 changes were rejected/);
});

test("a rejection can be reapplied once the term is open again", async () => {
  await renderSyncTab(async (device) => {
    await createTermLockRejection(device);
    device.server.setTermLocked(false);
    await device.runSync();
  });

  await pressButton("Reapply");

  expect(await screen.findByText("1 change to send")).toBeVisible();
});

test("a queue of 300 changes renders only its newest rows", async () => {
  await renderLongQueue();

  expect(await screen.findByText("Student 300")).toBeOnTheScreen();
  expect(screen.getByText("300 changes to send")).toBeVisible();
  expect(screen.queryByText("Student 1")).toBeNull();
});

test("Reapply all queues the rejections of a reopened term, except one with a newer server value", async () => {
  await renderLongQueue(async ({ server, runSync }) => {
    server.setTermLocked(true);
    await runSync();
    server.setTermLocked(false);
    server.writeRecord({ entity: "reportGrade", recordId: "maths-9b:student-7", payload: { value: "4" } });
    await runSync();
  });

  await pressButton("Reapply all");

  expect(await screen.findByText("299 changes to send")).toBeVisible();
  expect(screen.getByLabelText("On the server: 4")).toBeOnTheScreen();
});

test("a rejection without a known server value shows only the own value", async () => {
  await renderSyncTab(createScopeRejection);

  expect(await screen.findByLabelText("Your value: 2−")).toBeOnTheScreen();
  expect(screen.queryByText("On the server")).toBeNull();
});

test("discarding the change of a flagged course asks first", async () => {
  await renderSyncTab(createScopeRejection);

  await pressButton("Discard mine");

  expect(await screen.findByText("Discard this change?")).toBeOnTheScreen();
  await pressButton("Discard");
  expect(await screen.findByText("All changes sent")).toBeVisible();
});
