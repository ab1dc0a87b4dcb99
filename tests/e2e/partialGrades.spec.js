import { formatGrade, listGradeValues } from "../../src/domain/grades";
import { formatFullName } from "../../src/domain/names";
import { describeCourse, getCell, openCourse } from "./support/courses";
import { expect, test } from "./support/fixtures";

test("acceptance check 4, offline edit then sync: the server holds 2.33", async ({ server, openDevice }) => {
  const { studentId, studentName, getColumnId } = await describeCourse(server, "Maths 9b");
  const device = await openDevice();
  await device.setOffline(true);
  await openCourse(device, "Maths 9b");

  await getCell(device, studentName, "Test 2").click();
  await device.pressButton("2−");
  await device.pressButton("Back");
  await expect(device.page.getByRole("tab", { name: "Sync" })).toHaveAccessibleName("Sync, 1 pending");
  await device.setOffline(false);
  await device.runSync();

  const grade = await server.readGrade("partialGrade", `${getColumnId("Test 2")}:${studentId}`);
  expect(grade).toEqual({ value: "2-", numericValue: 2.33 });
  await expect(device.page.getByRole("tab", { name: "Sync" })).toHaveAccessibleName("Sync");
});

test("acceptance check 5, clearing a grade: it stays empty after a fresh download", async ({ server, openDevice }) => {
  const { studentId, studentName, getColumnId } = await describeCourse(server, "Maths 9b");
  const recordId = `${getColumnId("Test 1")}:${studentId}`;
  expect(await server.readGrade("partialGrade", recordId)).not.toBeNull();
  const device = await openDevice();
  await openCourse(device, "Maths 9b");

  await getCell(device, studentName, "Test 1").click();
  await device.pressButton("Clear");
  await device.runSync();

  expect(await server.readGrade("partialGrade", recordId)).toBeNull();
  const freshDevice = await openDevice();
  await openCourse(freshDevice, "Maths 9b");
  await expect(getCell(freshDevice, studentName, "Test 1")).toHaveAccessibleName(/no grade$/);
});

test("acceptance check 6, weighted average: 2 and 3 at 50/50 give 2.50 and 3", async ({ server, openDevice }) => {
  const { studentName } = await describeCourse(server, "Physics 8c");
  const device = await openDevice();
  await openCourse(device, "Physics 8c");

  await getCell(device, studentName, "Test 1").click();
  await device.pressButton("2");
  await getCell(device, studentName, "Test 2").click();
  await device.pressButton("3");

  const averageCell = device.page.getByLabel(`${studentName}, Average`);
  await expect(device.page.getByText("50%")).toHaveCount(2);
  await expect(averageCell.getByText("2.50")).toBeVisible();
  await expect(averageCell.getByText("3", { exact: true })).toBeVisible();
});

test("a column of 30 grades takes one tap each, with the selected cell always in view", async ({
  server,
  openDevice,
}) => {
  const { students, getColumnId } = await describeCourse(server, "Maths 10a");
  const values = students.map((_, index) => listGradeValues("grades1to6")[index % 16]);
  const device = await openDevice();
  await openCourse(device, "Maths 10a");

  await getCell(device, formatFullName(students[0]), "Project").click();
  for (const value of values) {
    await expect(device.page.getByRole("button", { expanded: true })).toBeInViewport({ ratio: 1 });
    await device.pressButton(formatGrade(value));
  }
  await device.runSync();

  const rows = await server.listRows("partial_grades", { column_id: getColumnId("Project") });
  expect(rows).toHaveLength(30);
  expect(students.map(({ id }) => rows.find((row) => row.student_id === id).value)).toEqual(values);
});
