import { mergeTests } from "@playwright/test";
import { listSubpages, MENU_PAGES } from "../../../tests/e2e/admin/adminPages";
import { simulateSchoolDay } from "../../../tests/e2e/admin/deviceActivity";
import { test } from "../../../tests/e2e/admin/fixtures";
import { scene } from "../scene";

const PAGES_WITHOUT_ACTIVITY = [
  { name: "login", path: "/login" },
  { name: "devices-empty", path: "/devices" },
  { name: "sync-log-empty", path: "/sync-log" },
];

const adminScene = mergeTests(test, scene);

adminScene("administration pages", async ({ admin, server, captureScreen }) => {
  async function capturePages(adminPages) {
    for (const { name, path, trigger } of adminPages) {
      await admin.openPage(path, trigger);
      await captureScreen(name);
    }
  }

  adminScene.slow();
  await capturePages(PAGES_WITHOUT_ACTIVITY);
  await capturePages([...MENU_PAGES, ...listSubpages(await simulateSchoolDay(server))]);
});
