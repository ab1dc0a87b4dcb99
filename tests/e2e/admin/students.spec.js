import { Buffer } from "node:buffer";
import fs from "node:fs/promises";
import { expect, test } from "./fixtures";

// A JPEG APP1 segment whose only Exif tag is Orientation = 6: rotate clockwise for display.
const EXIF_SEGMENT = Buffer.from("ffe100224578696600004d4d002a00000008000101120003000000010006000000000000", "hex");

/** Returns a photo as a phone stores a portrait: in landscape, with the black top of the scene at the left. */
async function createSidewaysPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 1600, height: 1200 });
    const context = canvas.getContext("2d", { alpha: false });
    context.fillStyle = "white";
    context.fillRect(800, 0, 800, 1200);
    return canvas.toDataURL("image/jpeg");
  });
  const jpeg = Buffer.from(dataUrl.split(",")[1], "base64");
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

async function describeImage(image) {
  await image.decode();
  const context = new OffscreenCanvas(10, 10).getContext("2d");
  context.drawImage(image, 0, 0, 10, 10);
  const isBlack = (x, y) => context.getImageData(x, y, 1, 1).data[0] < 128;
  return {
    isPortrait: image.naturalHeight > image.naturalWidth,
    isTopBlack: isBlack(8, 1),
    isBottomBlack: isBlack(1, 8),
  };
}

function choosePhoto(page, buffer) {
  return page.getByLabel("New photo").setInputFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

test.beforeEach(async ({ admin, page }) => {
  await admin.openPage("/students");
  await page.getByRole("searchbox").fill("jager");
  await admin.followLink("Jäger");
  await page.waitForURL(/students\/.+/);
});

test("a photo taken sideways on a phone shows upright", async ({ admin, page }) => {
  await choosePhoto(page, await createSidewaysPhoto(page));

  await admin.pressButton("Upload photo");

  await expect(admin.confirmation).toContainText("uploaded");
  const description = await page.getByRole("img", { name: /^Photo of/ }).evaluate(describeImage);
  expect(description).toEqual({ isPortrait: true, isTopBlack: true, isBottomBlack: false });
});

test("a file that is not an image is refused at the field", async ({ admin, page }) => {
  await choosePhoto(page, Buffer.from("Dear parents"));

  await admin.pressButton("Upload photo");

  await expect(page.getByLabel("New photo")).toHaveAccessibleDescription(/not an image/);
});

test("a file past the limit is refused before its upload", async ({ page }) => {
  await choosePhoto(page, Buffer.alloc(10 * 1024 * 1024 + 1));

  await expect(page.getByLabel("New photo")).toHaveJSProperty("validationMessage", "The file is larger than 10 MB.");
});

test("a photo is withheld", async ({ admin, page }) => {
  await page.getByRole("switch", { name: "Withhold from teachers" }).click();

  await expect(admin.confirmation).toContainText("withheld from teachers");
  await expect(page.getByRole("switch")).toBeChecked();
});

test("the export is downloaded as a file", async ({ admin, page }) => {
  const [download] = await Promise.all([page.waitForEvent("download"), admin.pressButton("Export all data")]);

  const studentExport = JSON.parse(await fs.readFile(await download.path(), "utf8"));
  expect(studentExport.student.last_name).toBe("Jäger");
});
