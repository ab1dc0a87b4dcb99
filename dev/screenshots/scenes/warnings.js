import { openSegment } from "../openSegment";
import { scene } from "../scene";

scene("warnings", async ({ app, page }) => {
  await app.openApp();
  await openSegment(app, "Maths 9b", "warnings");
  await page.getByRole("button", { name: app.t("warnings.createFor", { name: "Tim Berger" }) }).click();
  await page.getByRole("textbox", { name: app.t("warnings.fields.reason") }).fill("The project was not handed in.");
  await app.captureScreen("form");
  await page.getByRole("button", { name: app.t("common.save") }).click();
  await app.captureScreen("second-notice");
  await page.getByRole("button", { name: app.t("warnings.second.confirm") }).click();
  await page.getByText(app.t("warnings.saved")).waitFor();
  await app.captureScreen("list");
  await page.getByRole("button", { name: app.t("courses.status.pending") }).click();
  await app.captureScreen("form-edit");
});

scene("no warnings", async ({ app }) => {
  await app.openApp({ route: "/courses/maths-q1?segment=warnings" });
  await app.captureScreen("empty");
  await app.openRoute("/courses/maths-9b-previous?segment=warnings");
  await app.captureScreen("locked");
});

scene("an invalid warning for a long name", async ({ app, page }) => {
  await app.openApp({ route: "/courses/project-q1/warning?studentId=maximiliane" });
  await app.captureScreen("form-long-names");
  await page.getByRole("textbox", { name: app.t("warnings.fields.reason") }).fill("Homework is missing. ".repeat(25));
  await page.getByRole("button", { name: app.t("common.save") }).click();
  await page.getByRole("alert").first().scrollIntoViewIfNeeded();
  await app.captureScreen("form-invalid");
});
