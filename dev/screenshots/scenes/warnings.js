import { scene } from "../scene";

scene("warnings", async ({ app, page }) => {
  await app.openApp({ route: "/courses/maths-9b?segment=warnings" });
  await page.getByRole("button", { name: app.t("warnings.createFor", { name: "Tim Berger" }) }).click();
  await page.getByRole("textbox", { name: app.t("warnings.fields.reason") }).fill("The project was not handed in.");
  await app.captureScreen("form");
  await page.getByRole("button", { name: app.t("common.save") }).click();
  await app.captureScreen("second-notice");
  await page.getByRole("button", { name: app.t("warnings.second.confirm") }).click();
  await app.captureScreen("list");
});

scene("no warnings", async ({ app }) => {
  await app.openApp({ route: "/courses/maths-q1?segment=warnings" });
  await app.captureScreen("empty");
  await app.openRoute("/courses/maths-9b-previous?segment=warnings");
  await app.captureScreen("locked");
});
