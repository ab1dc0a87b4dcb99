import { failNextEdits } from "../failNextEdits";
import { scene } from "../scene";

async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole("button", { name, exact: true }).click();
}

async function createConflict({ actions, server, runSync }) {
  await actions.setPartialGrade({ columnId: "maths-9b-1", studentId: "tim", value: "1+" });
  server.writeRecord({ entity: "partialGrade", recordId: "maths-9b-1:tim", payload: { value: "4+" } });
  await runSync();
}

/** A pending grade keeps a student who left the course, and a column that was hidden, on the device. */
async function removeStudentAndColumn({ actions, server, runSync }) {
  await actions.setPartialGrade({ columnId: "maths-9b-2", studentId: "tim", value: "3" });
  server.setEnrollment({ courseId: "maths-9b", studentId: "tim", isEnrolled: false });
  server.setColumnHidden("maths-9b-2", true);
  await runSync();
}

async function renameColumns({ server, runSync }) {
  const titles = ["Klassenarbeit 1", "Sonstige Mitarbeit 1", "Klassenarbeit 2", "Lernerfolgskontrolle"];
  const columns = server.school.columns.filter(({ courseId }) => courseId === "physics-10a");
  titles.forEach((title, index) => (columns[index].title = title));
  await runSync();
}

async function fillReportGrades({ actions, server }, missingCount) {
  const { studentIds } = server.school.courses.find(({ id }) => id === "computing-7a");
  await actions.setReportGrades(
    "computing-7a",
    studentIds.slice(missingCount).map((studentId, index) => ({ studentId, value: `${(index % 4) + 1}` })),
  );
}

async function removeAllStudents({ server, runSync }) {
  const { studentIds } = server.school.courses.find(({ id }) => id === "maths-9b");
  for (const studentId of [...studentIds]) server.setEnrollment({ courseId: "maths-9b", studentId, isEnrolled: false });
  await runSync();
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
  await page.getByTestId("grid-rows").evaluate((element) => element.scrollBy(0, 700));
  // The browser does not snap, so the distance is 7 of the 20 columns.
  await page.getByTestId("grid-columns").evaluate((element) => element.scrollBy((element.scrollWidth * 7) / 20, 0));
  await pressButtons(page, /^Moritz Müller, Week 9:/);
  await app.captureScreen("scrolled");
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await app.captureScreen("rotated");
});

scene("long column titles", async ({ app }) => {
  await app.openApp({ prepare: renameColumns, route: "/courses/physics-10a" });
  await app.captureScreen("long-titles");
});

scene("removed student and column", async ({ app }) => {
  await app.openApp({ prepare: removeStudentAndColumn, route: "/courses/maths-9b" });
  await app.captureScreen("removed");
});

scene("no students", async ({ app }) => {
  await app.openApp({ prepare: removeAllStudents, route: "/courses/maths-9b" });
  await app.captureScreen("no-students");
});

scene("last report grade, offline", async ({ app, page }) => {
  await app.openApp({ prepare: fillReportGrades, argument: 1, route: "/courses/computing-7a?segment=reportGrades" });
  await app.setOffline(true);
  await app.captureScreen("report-offline");
  await page.getByRole("checkbox").click();
  await page.getByRole("button", { name: `${app.t("grades.report.title")}:` }).click();
  await pressButtons(page, "2");
  await app.captureScreen("report-end-of-list");
});

scene("complete report grades", async ({ app }) => {
  await app.openApp({ prepare: fillReportGrades, argument: 0, route: "/courses/computing-7a?segment=reportGrades" });
  await app.captureScreen("report-complete");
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
  await app.evaluateInPreview(failNextEdits);
  await pressButtons(page, "2");
  await app.captureScreen("report-save-failed");
});

scene("locked report grades", async ({ app }) => {
  await app.openApp({ route: "/courses/maths-9b-previous?segment=reportGrades" });
  await app.captureScreen("report-locked");
});
