import { expect, scene } from "../scene";

async function chooseCourse({ page, t }, name) {
  await page.getByRole("button", { name: `${t("statistics.course")}:` }).click();
  await page.getByRole("radio", { name }).click();
}

scene("charts", async ({ app, page }) => {
  await app.openApp({ route: "/statistics" });
  await chooseCourse(app, "Computing 7a");
  await app.captureScreen("no-grades");
  await chooseCourse(app, "Interdisciplinary");
  await app.captureScreen("single-column");
  await chooseCourse(app, "Physics 10a");
  await page.getByRole("figure").last().scrollIntoViewIfNeeded();
  await app.captureScreen("many-columns");
  await chooseCourse(app, "Maths Q1");
  await app.captureScreen("points");
  await chooseCourse(app, "Maths 9b");
  await app.captureScreen("grades");
  await page.getByRole("radio", { name: app.t("statistics.trend.terms") }).click();
  await page.getByRole("figure").last().scrollIntoViewIfNeeded();
  await app.captureScreen("terms");
  await page.getByRole("button", { name: app.t("statistics.distribution.showStudents") }).click();
  await app.captureScreen("names");
});

scene("gaps, a single value and a special code", async ({ app, page }) => {
  await app.openApp({
    route: "/statistics",
    prepare: ({ server, runSync }) => {
      const values = ["3", null, "2-", null, "2", "1+"];
      values.forEach((value, order) => {
        const id = `quiz-${order}`;
        server.school.columns.push({
          ...server.school.columns[0],
          id,
          courseId: "computing-7a",
          title: `Quiz ${order + 1}`,
          order,
        });
        if (value) server.writeRecord({ entity: "partialGrade", recordId: `${id}:student-7a-5`, payload: { value } });
      });
      server.writeRecord({ entity: "partialGrade", recordId: "quiz-5:student-7a-6", payload: { value: "NB" } });
      return runSync();
    },
  });
  await expect(page.getByRole("figure")).toHaveCount(2);
  await app.captureScreen("gaps");
});

scene("no courses", async ({ app }) => {
  await app.openApp({ route: "/statistics", teacherId: "moreau" });
  await app.captureScreen("empty");
});
