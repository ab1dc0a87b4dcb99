import { openSegment } from "../openSegment";
import { scene } from "../scene";

async function hideStudentDetails({ server, runSync }) {
  server.setExposure({ photos: false, dateOfBirth: false, phone: false, email: false, guardian: false });
  await runSync();
}

async function removeStudentWithPendingGrade({ actions, server, runSync }) {
  await actions.setPartialGrade({ columnId: "maths-9b-2", studentId: "lena", value: "1+" });
  server.setEnrollment({ courseId: "maths-9b", studentId: "lena", isEnrolled: false });
  await runSync();
}

async function lowerAbsenceTotal({ server, runSync }) {
  server.school.externalAbsenceTotals = [{ courseId: "maths-9b", studentId: "tim", hours: -1, unexcusedHours: -1 }];
  await runSync();
}

scene("students", async ({ app, page }) => {
  await app.openApp();
  await openSegment(app, "Maths Q1", "students");
  await app.captureScreen("list");
  await page.getByRole("searchbox").fill("Quentin");
  await app.captureScreen("no-matches");
  await app.openRoute("/courses/maths-9b/students/mia");
  await app.captureScreen("detail");
  await app.openRoute("/courses/maths-9b/students/tim");
  await page.getByRole("button", { name: app.t("warnings.create") }).scrollIntoViewIfNeeded();
  await app.captureScreen("detail-records");
});

scene("student opened from the list", async ({ app, page }) => {
  await app.openApp({ route: "/courses/maths-9b?segment=students" });
  await page.getByRole("button", { name: /^Tim Berger/ }).click();
  await app.captureScreen("opened");
});

scene("student details not shared", async ({ app }) => {
  await app.openApp({ route: "/courses/maths-q1/students/oluwaseun", prepare: hideStudentDetails });
  await app.captureScreen("not-shared");
});

scene("a student who left the course", async ({ app }) => {
  await app.openApp({ route: "/courses/maths-9b?segment=students", prepare: removeStudentWithPendingGrade });
  await app.captureScreen("left-course-list");
  await app.openRoute("/courses/maths-9b/students/lena");
  await app.captureScreen("left-course");
  await app.relaunchApp({ route: "/courses/maths-9b?segment=reportGrades" });
  await app.captureScreen("left-course-report-grades");
});

scene("an absence total that the office lowered", async ({ app, page }) => {
  await app.openApp({ route: "/courses/maths-9b/students/tim", prepare: lowerAbsenceTotal });
  await page.getByRole("button", { name: app.t("warnings.create") }).scrollIntoViewIfNeeded();
  await app.captureScreen("corrected-total");
});
