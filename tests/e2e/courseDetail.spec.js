import { getInitials } from "../../src/domain/names";
import { describeCourse, getCell, openCourse } from "./support/courses";
import { expect, test } from "./support/fixtures";

test("acceptance check 7, locked term: report grades are read-only with a banner", async ({ server, openDevice }) => {
  const { studentName } = await describeCourse(server, "Maths 9b");
  await server.setTermLocked(true);
  const device = await openDevice();
  await openCourse(device, "Maths 9b");

  await device.openTab("Report grades");

  await expect(device.page.getByText("Grade entry is locked for this term")).toBeVisible();
  await expect(getCell(device, studentName, "Report grade")).toBeDisabled();
});

test("acceptance check 8, photos disabled: initials and a note replace the photo", async ({ server, openDevice }) => {
  const { courseId, student, studentName } = await describeCourse(server, "Maths 9b");
  const device = await openDevice({ route: `/courses/${courseId}/students/${student.id}`, exposesPhotos: true });
  const profile = device.page.getByTestId("student-profile");
  await expect(profile.getByTestId("student-photo")).toBeVisible();
  await server.setExposure({ photos: false });

  await device.runSync();
  await openCourse(device, "Maths 9b");
  await device.openTab("Students");
  await device.page.getByRole("button", { name: studentName }).click();

  await expect(profile.getByText(getInitials(student), { exact: true })).toBeVisible();
  await expect(profile.getByText("Not shared by school")).toBeVisible();
  await expect(device.page.getByTestId("student-photo")).toHaveCount(0);
});

test("a report grade, an absence and a warning reach the school system once, also when its response is lost", async ({
  server,
  openDevice,
}) => {
  const enrollment = await describeCourse(server, "Maths 9b");
  const { studentName } = enrollment;
  await server.reconcile();
  const { termHours, termUnexcusedHours } = await server.readOfficeRecord(enrollment);
  const device = await openDevice();
  await openCourse(device, "Maths 9b");

  await device.openTab("Report grades");
  await getCell(device, studentName, "Report grade").click();
  await device.pressButton("5+");
  await device.openTab("Absences");
  await device.page.getByRole("checkbox", { name: studentName }).click();
  await device.pressButton("Record absence");
  await device.page.getByRole("radio", { name: "Other" }).click();
  await device.page.getByLabel("Number of hours").fill("3");
  await device.pressButton("Save");
  await device.openTab("Warnings");
  await device.page.getByRole("button", { name: `New warning for ${studentName}` }).click();
  await device.pressButton("Save");
  await expect(device.page.getByText("Warning saved")).toBeVisible();
  await server.postJson("/office/faults", { lostResponseCount: 1 });
  await device.runSync();
  await server.reconcile();
  await server.reconcile();

  expect(await server.readOfficeRecord(enrollment)).toMatchObject({
    reportGrade: "5+",
    isWarned: true,
    termHours: termHours + 3,
    termUnexcusedHours: termUnexcusedHours + 3,
  });
});
