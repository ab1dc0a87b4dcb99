import { createRoom, fillSeats } from "../../../src/domain/seating";
import { DEMO_PLAN_IDS } from "../../fake-server/demo/buildDemoSchool";
import { dragElement } from "../../playwright/dragElement";
import { failNextEdits } from "../failNextEdits";
import { scene } from "../scene";

function clickControl({ page, t }, role, textKey, values) {
  return page.getByRole(role, { name: t(textKey, values) }).click();
}

const LONG_PLAN = {
  ...fillSeats(createRoom(3, 4), ["oluwaseun"]),
  id: "00000000-0000-4000-8000-0000000000aa",
  courseId: "project-q1",
  name: "Science laboratory 3 in the new building, set up for group experiments",
  sharedFrom: null,
};

/** A plan that is saved after the upload and before the end of the download stays pending in the flagged course. */
async function savePlanWhileCourseIsRemoved({ actions, server, runSync }, plan) {
  server.setCourseAccess({ courseId: plan.courseId, hasAccess: false });
  const pausedDownload = server.pauseNextResponse("/sync/download");
  const sync = runSync();
  const resumeDownload = await pausedDownload;
  await actions.savePlan(plan);
  resumeDownload();
  await sync;
}

scene("plan list", async ({ app, page }) => {
  await app.openApp({ route: "/seating" });
  await app.captureScreen("list");
  await clickControl(app, "button", "seating.incoming.decline");
  await app.captureScreen("decline");
  await clickControl(app, "button", "common.cancel");
  await clickControl(app, "button", "seating.incoming.accept");
  await app.captureScreen("incoming-share");
  await clickControl(app, "button", "seating.incoming.acceptConfirm");
  await app.captureScreen("list-after-accept");
  await clickControl(app, "button", "seating.menu.open", { name: "Exam hall" });
  await app.captureScreen("menu");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: app.t("common.close") })
    .click();
  await clickControl(app, "button", "seating.newPlan");
  await clickControl(app, "button", "seating.form.create");
  await app.captureScreen("new-plan-invalid");
});

scene("no plans", async ({ app }) => {
  await app.openApp({ route: "/seating", teacherId: "okafor" });
  await app.captureScreen("empty");
  await app.openRoute("/plans/deleted");
  await app.captureScreen("missing");
});

scene("plan editor", async ({ app, page }) => {
  await app.openApp({ route: `/plans/${DEMO_PLAN_IDS.classroom}` });
  const getSeat = (name) => page.getByRole("checkbox", { name }).first();
  await dragElement(getSeat(app.t("seating.seat.unseatedLabel", { name: "" })), getSeat(app.t("seating.seat.free")));
  await app.captureScreen("editor-drag");
  await page.mouse.up();
  await app.captureScreen("editor");
  await getSeat("Mia Keller").click();
  await app.captureScreen("editor-selection");
  await clickControl(app, "radio", "seating.mode.seats");
  await page.getByRole("switch").last().click();
  await app.captureScreen("editor-seats");
  await clickControl(app, "radio", "seating.mode.rollCall");
  await getSeat("Mia Keller").click();
  await getSeat("Tim Berger").click();
  await app.captureScreen("editor-roll-call");
  await clickControl(app, "radio", "seating.mode.students");
  await clickControl(app, "button", "seating.fill.title");
  await app.captureScreen("editor-fill");
});

scene("largest room", async ({ app, page }) => {
  await app.openApp({ route: `/plans/${DEMO_PLAN_IDS.examHall}` });
  await app.captureScreen("large-room");
  await clickControl(app, "button", "seating.room.teacherView");
  await app.captureScreen("large-room-flipped");
  // An upright tablet shows the whole room without zooming.
  const zoomButton = page.getByRole("button", { name: app.t("seating.room.zoomOut") });
  if (await zoomButton.isVisible()) await zoomButton.click();
  await app.captureScreen("large-room-overview");
  await clickControl(app, "button", "seating.menu.open", { name: "Exam hall" });
  await clickControl(app, "button", "seating.share.title");
  await app.captureScreen("share");
  await clickControl(app, "button", "seating.share.colleague");
  await app.captureScreen("share-picker");
  await app.setOffline(true);
  await page.getByRole("radio", { name: "Hohenberg" }).click();
  await clickControl(app, "button", "seating.share.submit");
  await app.openRoute(`/shares/new?planId=${DEMO_PLAN_IDS.examHall}`);
  await app.captureScreen("share-offline");
});

scene("long names", async ({ app, page }) => {
  await app.openApp({ route: "/seating", prepare: ({ actions }, plan) => actions.savePlan(plan), argument: LONG_PLAN });
  const card = page.getByRole("button", { name: new RegExp(`^${LONG_PLAN.name}`) });
  await card.scrollIntoViewIfNeeded();
  await app.captureScreen("long-names-list");
  await card.click();
  await app.captureScreen("long-names");
  await page.getByRole("checkbox", { name: "Oluwaseun" }).click();
  await app.captureScreen("long-names-selection");
  await app.evaluateInPreview(failNextEdits);
  await clickControl(app, "button", "seating.students.unseat");
  await app.captureScreen("save-failed");
});

scene("plan of a flagged course", async ({ app }) => {
  await app.openApp({ route: `/plans/${LONG_PLAN.id}`, prepare: savePlanWhileCourseIsRemoved, argument: LONG_PLAN });
  await app.captureScreen("read-only");
});
