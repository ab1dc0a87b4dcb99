// Longer than the hold that lifts a tile in a room that scrolls.
export const HOLD_DURATION_MS = 400;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Holds source and moves the pointer over target. The drop is page.mouse.up(). */
export async function dragElement(source, target) {
  const page = source.page();
  await source.hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(...(await getCenter(target)), { steps: 8 });
}
