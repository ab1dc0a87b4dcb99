import { scene } from "../scene";

scene("settings", async ({ app, page }) => {
  const pressButton = (key) => page.getByRole("button", { name: app.t(key) }).click();
  await app.openApp({
    route: "/settings",
    prepare: ({ actions }) => actions.setPartialGrade({ columnId: "maths-9b-5", studentId: "mia", value: "2-" }),
  });
  await app.captureScreen("overview");
  await pressButton("settings.term.title");
  await app.captureScreen("term");
  await pressButton("common.close");
  await pressButton("settings.autoLock.title");
  await app.captureScreen("auto-lock");
  await pressButton("common.close");
  await pressButton("settings.unpair.title");
  await app.captureScreen("unpair");
  await pressButton("common.cancel");
  await pressButton("settings.changePin");
  await app.captureScreen("change-pin");
});
