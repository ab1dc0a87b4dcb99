/** Opens a course from the list as a teacher does, so that a tablet shows it beside the rail. */
export async function openSegment({ page, t }, courseName, segment) {
  await page.getByRole("button", { name: new RegExp(`^${courseName}`) }).click();
  await page.getByRole("tab", { name: t(`courses.segments.${segment}`) }).click();
}
