import { scene } from "../scene";

async function enterGrades({ actions }) {
  await actions.setPartialGrade({ columnId: "maths-9b-2", studentId: "mia", value: "1+" });
  await actions.setPartialGrade({ columnId: "maths-q1-1", studentId: "maximiliane", value: "0" });
}

async function unassignCourse({ actions, server, runSync }) {
  await actions.setPartialGrade({ columnId: "maths-9b-2", studentId: "mia", value: "1+" });
  server.setCourseAccess({ courseId: "maths-9b", hasAccess: false });
  await runSync();
}

async function unassignAllCourses({ server, runSync }) {
  server.school.courses.forEach(({ id }) => server.setCourseAccess({ courseId: id, hasAccess: false }));
  await runSync();
}

scene("course list", async ({ app, page }) => {
  await app.openApp({ prepare: enterGrades });
  await app.captureScreen("list");
  await page.getByRole("button", { name: `${app.t("courses.term")}:` }).click();
  await app.captureScreen("term-picker");
});

scene("flagged course", async ({ app, page }) => {
  await app.openApp({ prepare: unassignCourse });
  await app.captureScreen("flagged-list");
  await page.getByRole("button", { name: /^Maths 9b/ }).click();
  await app.captureScreen("flagged-detail");
});

scene("no courses", async ({ app }) => {
  await app.openApp({ prepare: unassignAllCourses });
  await app.captureScreen("empty");
  await app.openRoute("/courses/maths-9b");
  await app.captureScreen("missing");
});
