import { scene } from "../scene";

scene("absences", async ({ app, page }) => {
  const recordButton = page.getByRole("button", { name: app.t("absences.record", { count: 2 }) });
  const saveButton = page.getByRole("button", { name: app.t("common.save") });
  await app.openApp({ route: "/courses/maths-9b?segment=absences" });
  await page.getByRole("checkbox", { name: "Lena Albrecht" }).click();
  await page.getByRole("checkbox", { name: "Tim Berger" }).click();
  await app.captureScreen("roll-call");
  await recordButton.click();
  await app.captureScreen("form");
  await saveButton.click();
  await page.getByRole("button", { name: app.t("absences.entriesOf", { name: "Tim Berger" }) }).click();
  await app.captureScreen("entries");
  await app.openRoute("/courses/maths-9b/absence?studentIds=tim");
  await page.getByRole("textbox", { name: app.t("absences.fields.hours") }).fill("13");
  await saveButton.click();
  await app.captureScreen("form-invalid");
});

scene("absences by date", async ({ app, page }) => {
  await app.openApp({ route: "/courses/class-7a?segment=absences" });
  await page.getByRole("radio", { name: app.t("absences.groupBy.date") }).click();
  await app.captureScreen("class-teacher");
  await app.openRoute("/courses/computing-7a?segment=absences");
  await app.captureScreen("empty");
});
