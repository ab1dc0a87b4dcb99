import { failNextEdits } from "../failNextEdits";
import { openSegment } from "../openSegment";
import { scene } from "../scene";

scene("absences", async ({ app, page }) => {
  await app.openApp();
  await openSegment(app, "Maths 9b", "absences");
  await page.getByRole("checkbox", { name: "Lena Albrecht" }).click();
  await page.getByRole("checkbox", { name: "Tim Berger" }).click();
  await app.captureScreen("roll-call");
  await page.getByRole("button", { name: app.t("absences.record", { count: 2 }) }).click();
  await app.captureScreen("form");
  await page.getByRole("button", { name: app.t("common.save") }).click();
  await page.getByRole("button", { name: app.t("absences.entriesOf", { name: "Tim Berger" }) }).click();
  await app.captureScreen("entries");
  await page
    .getByRole("button", { name: app.t("courses.status.pending") })
    .first()
    .click();
  await app.captureScreen("form-edit");
});

scene("absence errors and long names", async ({ app, page }) => {
  const saveButton = page.getByRole("button", { name: app.t("common.save") });
  await app.openApp({ route: "/courses/maths-q1?segment=absences" });
  await page.getByRole("checkbox", { name: "Oluwaseun" }).click();
  await app.captureScreen("long-names");
  await app.openRoute("/courses/maths-q1/absence?studentIds=oluwaseun,maximiliane");
  await page.getByRole("radio", { name: app.t("absences.fields.otherHours") }).click();
  await page.getByRole("textbox", { name: app.t("absences.fields.hourCount") }).fill("13");
  await saveButton.click();
  await app.captureScreen("form-invalid");
  await page.getByRole("radio", { name: "2" }).click();
  await app.evaluateInPreview(failNextEdits);
  await saveButton.click();
  await app.captureScreen("save-failed");
});

scene("absences by date", async ({ app, page }) => {
  const byDateOption = page.getByRole("radio", { name: app.t("absences.groupBy.date") });
  // A tablet shows both groupings side by side.
  const groupByDate = async () => (await byDateOption.isVisible()) && byDateOption.click();
  await app.openApp({ route: "/courses/class-7a?segment=absences" });
  await page.getByRole("checkbox").first().waitFor();
  await groupByDate();
  await app.captureScreen("class-teacher");
  await app.openRoute("/courses/computing-7a?segment=absences");
  await app.captureScreen("empty");
  await groupByDate();
  await app.captureScreen("empty-by-date");
});
