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

async function rejectReportGrades({ actions, server, runSync }) {
  const { id: courseId, studentIds } = server.school.courses.find(({ name }) => name === "Computing 7a");
  await actions.setReportGrades(
    courseId,
    studentIds.map((studentId) => ({ studentId, value: "2" })),
  );
  server.setTermLocked(true);
  await runSync();
  await actions.saveAbsences([
    { courseId, studentId: studentIds[0], date: "2027-01-08", hours: 2, excused: true, note: "" },
  ]);
}

async function enterAllReportGrades({ actions, server }) {
  const [currentTerm] = server.school.terms;
  const courses = server.school.courses.filter(
    ({ subject, termId, teacherIds }) => subject !== null && termId === currentTerm.id && teacherIds.includes("weber"),
  );
  for (const { id, studentIds } of courses) {
    await actions.setReportGrades(
      id,
      studentIds.map((studentId) => ({ studentId, value: "4" })),
    );
  }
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

scene("rejected grades", async ({ app, page }) => {
  await app.openApp({ prepare: rejectReportGrades });
  await app.captureScreen("rejected-list");
  await page.getByRole("button", { name: /^Computing 7a/ }).click();
  await page.getByRole("tab", { name: app.t("courses.segments.reportGrades") }).click();
  await app.captureScreen("rejected-detail");
});

scene("complete report grades", async ({ app }) => {
  await app.openApp({ prepare: enterAllReportGrades });
  await app.captureScreen("complete");
});

scene("no courses", async ({ app }) => {
  await app.openApp({ prepare: unassignAllCourses });
  await app.captureScreen("empty");
  await app.openRoute("/courses/maths-9b");
  await app.captureScreen("missing");
});
