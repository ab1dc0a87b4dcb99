import { selectCourse, signInApiDevice } from "../support/createApiDevice";
import { expect, test } from "./support/fixtures";

test("acceptance check 12, statistics chart: 1, 1, 2 and a blank give 2:1 and one missing", async ({
  server,
  openDevice,
}) => {
  const teacherId = server.getTeacherId("kra");
  const { download, uploadChange } = await signInApiDevice(server, teacherId);
  const { course, columns, students } = selectCourse(download, "Latin 10b");
  const columnId = columns.find(({ title }) => title === "Test 2").id;
  for (const [index, value] of ["1", "1", "2"].entries()) {
    const recordId = `${columnId}:${students[index].id}`;
    await uploadChange({ entity: "partialGrade", recordId, payload: { value }, baseVersion: course.serverVersion });
  }
  const { page, openTab, pressButton } = await openDevice({ teacherId });

  await openTab("Statistics");
  await pressButton(/^Course:/);
  await page.getByRole("radio", { name: "Latin 10b" }).click();

  const pie = page.getByRole("figure", { name: "Grade distribution" });
  await expect(pie).toHaveAccessibleName("Grade distribution. Grade 1: 2 students; Grade 2: 1 student");
  await expect(pie.locator("path")).toHaveCount(2);
  await expect(page.getByLabel("Missing: 1", { exact: true })).toBeVisible();
});
