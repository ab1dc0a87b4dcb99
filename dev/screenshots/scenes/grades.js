import { scene } from "../scene";

async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole("button", { name, exact: true }).click();
}

async function createConflict({ actions, server, runSync }) {
  await actions.setPartialGrade({ columnId: "maths-9b-1", studentId: "tim", value: "1+" });
  server.writeRecord({ entity: "partialGrade", recordId: "maths-9b-1:tim", payload: { value: "4+" } });
  await runSync();
}

/** Every edit draws an ID before it is stored, which makes that adapter the simplest point to inject a failure. */
function failNextEdits({ adapters }) {
  adapters.random.createUuid = () => {
    throw Object.assign(new Error("injected storage failure"), { code: "storage_full" });
  };
}

scene("partial grades", async ({ app, page }) => {
  await app.openApp({ prepare: createConflict });
  await pressButtons(page, /^Maths 9b/);
  await app.captureScreen("grid");
  await pressButtons(page, /^Lena Albrecht, Test 2/, "2+", "3", "5+");
  await app.captureScreen("keypad");
  await app.evaluateInPreview(failNextEdits);
  await pressButtons(page, "1+");
  await app.captureScreen("save-failed");
});

scene("points and long names", async ({ app, page }) => {
  await app.openApp();
  await pressButtons(page, /^Maths Q1/, /^Maximiliane.*, Exam 2/);
  await app.captureScreen("points");
  await app.openRoute("/courses/project-q1");
  await app.captureScreen("unweighted");
  await app.openRoute("/courses/computing-7a");
  await app.captureScreen("no-columns");
});

scene("large grid", async ({ app, page, viewport }) => {
  await app.openApp({ route: "/courses/physics-10a" });
  await page.getByRole("button", { name: ", Week 9:" }).nth(20).click();
  await app.captureScreen("scrolled");
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await app.captureScreen("rotated");
});

scene("report grades", async ({ app, page }) => {
  await app.openApp();
  await pressButtons(page, /^Maths 9b/);
  await page.getByRole("tab", { name: app.t("courses.segments.reportGrades") }).click();
  await app.captureScreen("report");
  await pressButtons(page, app.t("grades.report.useSuggestions"));
  await page.getByRole("checkbox").click();
  await app.captureScreen("report-suggestions");
  await page
    .getByRole("button", { name: `${app.t("grades.report.title")}:` })
    .first()
    .click();
  await app.captureScreen("report-keypad");
});

scene("locked report grades", async ({ app }) => {
  await app.openApp({ route: "/courses/maths-9b-previous?segment=reportGrades" });
  await app.captureScreen("report-locked");
});
