import { DAY_MS } from "../../../src/domain/dates";
import { scene } from "../scene";

// The first sync draws and stores every portrait of the demo school.
const FIRST_SYNC_TIMEOUT_MS = 90_000;

async function submitPassword({ page, t }, password) {
  await page.getByLabel(t("sync.signIn.username")).fill("weber");
  await page.getByLabel(t("sync.signIn.password"), { exact: true }).fill(password);
  await page.getByRole("button", { name: t("sync.signIn.submit") }).click();
}

scene("sign-in", async ({ app, page }) => {
  await app.openApp({ stage: "approved", route: "/sync" });
  await app.captureScreen("never-synced");
  await page.getByRole("button", { name: app.t("sync.syncNow") }).click();
  await app.captureScreen("sign-in");
  await submitPassword(app, "mistyped");
  await app.captureScreen("wrong-password");
  await app.evaluateInPreview((preview) => {
    preview.pausedResponse = preview.server.pauseNextResponse("/teachers");
  });
  await submitPassword(app, "weber-password");
  await app.evaluateInPreview((preview) => preview.pausedResponse);
  await app.captureScreen("progress");
  await app.evaluateInPreview((preview) => preview.pausedResponse.then((resumeResponse) => resumeResponse()));
  await page.getByText(app.t("sync.summary.title")).waitFor({ timeout: FIRST_SYNC_TIMEOUT_MS });
  await app.captureScreen("summary");
});

scene("sign-in with changes", async ({ app, page }) => {
  await app.openApp({
    route: "/sign-in",
    prepare: async ({ actions, server }) => {
      await actions.setPartialGrade({ columnId: "maths-9b-5", studentId: "tim", value: "2-" });
      server.setFault("server_error", { path: "/sync/changes", count: 1 });
    },
  });
  await app.setOffline(true);
  await app.captureScreen("sign-in-offline");
  await app.setOffline(false);
  await submitPassword(app, "weber-password");
  const retryButton = page.getByRole("button", { name: app.t("common.retry") });
  await retryButton.waitFor();
  await app.captureScreen("server-error");
  await retryButton.click();
  await page.getByText(app.t("sync.summary.title")).waitFor();
  await app.captureScreen("summary-sent");
  await page.getByRole("button", { name: app.t("common.done") }).click();
  await app.openRoute("/sync");
  await app.captureScreen("all-sent");
});

scene("queue", async ({ app, page }) => {
  await app.openApp({
    route: "/sync",
    prepare: async ({ actions, server, runSync }) => {
      await actions.setPartialGrade({ columnId: "maths-9b-5", studentId: "tim", value: "2-" });
      server.writeRecord({
        entity: "partialGrade",
        recordId: "maths-9b-5:tim",
        payload: { value: "3+" },
        authorId: "okafor",
      });
      await runSync();
      await actions.setPartialGrade({ columnId: "maths-9b-1", studentId: "mia", value: "1+" });
      await actions.saveAbsences([
        { courseId: "maths-9b", studentId: "lena", date: "2027-01-08", hours: 2, excused: false, note: "" },
      ]);
      await actions.setPartialGrade({ columnId: "project-q1-1", studentId: "maximiliane", value: "0" });
      await actions.setPartialGrade({ columnId: "maths-9b-5", studentId: "emre", value: "3+" });
    },
  });
  await app.captureScreen("queue");
  await page.getByRole("button", { name: app.t("sync.refused.keepValue", { value: "3+" }) }).click();
  await page.getByText(app.t("sync.discard.done")).waitFor();
  await app.captureScreen("undo");
  await app.setOffline(true);
  await page.clock.setFixedTime(Date.now() + 3 * DAY_MS);
  await page.getByText(app.t("sync.reminder", { count: 3 })).waitFor();
  await app.captureScreen("offline-reminder");
});

scene("refusals", async ({ app, page }) => {
  await app.openApp({
    route: "/sign-in",
    prepare: async ({ actions, server }) => {
      await actions.setReportGrades("maths-9b", [{ studentId: "mia", value: "1+" }]);
      const note = "Left after the second lesson for a doctor's appointment";
      await actions.saveAbsences([
        { courseId: "project-q1", studentId: "oluwaseun", date: "2027-01-08", hours: 4, excused: true, note },
      ]);
      server.setTermLocked(true);
      server.setCourseAccess({ courseId: "project-q1", hasAccess: false });
    },
  });
  await submitPassword(app, "weber-password");
  await page.getByText(app.t("sync.summary.incompleteTitle")).waitFor();
  await app.captureScreen("summary-rejections");
  await page.getByRole("button", { name: app.t("common.done") }).click();
  await app.openRoute("/sync");
  await app.captureScreen("rejections");
});

scene("long queue", async ({ app, page }) => {
  await app.openApp({
    route: "/sync",
    prepare: async ({ actions, server, runSync }) => {
      const { id: courseId, studentIds } = server.school.courses.find(({ id }) => id === "physics-10a");
      await actions.setReportGrades(
        courseId,
        studentIds.map((studentId) => ({ studentId, value: "2+" })),
      );
      server.setTermLocked(true);
      await runSync();
      server.setTermLocked(false);
      await runSync();
      const dates = Array.from({ length: 12 }, (_, index) => `2026-12-${10 + index}`);
      await actions.saveAbsences(
        dates.flatMap((date) =>
          studentIds.map((studentId) => ({ courseId, studentId, date, hours: 2, excused: true, note: "" })),
        ),
      );
    },
  });
  await app.captureScreen("term-reopened");
  await page.getByRole("button", { name: app.t("sync.reapplyAll.action", { count: 2 }) }).click();
  await page.getByText(app.t("sync.refused.reapplied")).waitFor();
  await page.mouse.wheel(0, 10_000);
  await app.captureScreen("long-queue");
});
