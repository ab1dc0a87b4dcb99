import { scene } from "../scene";

async function hideStudentDetails({ server, runSync }) {
  server.setExposure({ photos: false, dateOfBirth: false, phone: false, email: false, guardian: false });
  await runSync();
}

scene("students", async ({ app, page }) => {
  await app.openApp({ route: "/courses/maths-q1?segment=students" });
  await app.captureScreen("list");
  await page.getByRole("searchbox").fill("Quentin");
  await app.captureScreen("no-matches");
  await app.openRoute("/courses/maths-9b/students/mia");
  await app.captureScreen("detail");
  await app.openRoute("/courses/maths-9b/students/tim");
  await page.getByRole("button", { name: app.t("warnings.create") }).scrollIntoViewIfNeeded();
  await app.captureScreen("detail-records");
});

scene("student details not shared", async ({ app }) => {
  await app.openApp({ route: "/courses/maths-q1/students/oluwaseun", prepare: hideStudentDetails });
  await app.captureScreen("not-shared");
});
