import { expect, test } from "./support/fixtures";

test("acceptance check 3, scoped download: exactly the 2 assigned courses are listed", async ({
  server,
  openDevice,
}) => {
  const teacherWithTwoCourses = server.teachers.find(({ displayName }) => displayName === "Omar Haddad");
  const device = await openDevice({ stage: "approved", teacherId: teacherWithTwoCourses.id });

  await device.runSync();
  await device.openTab("Courses");

  await expect(device.page.getByRole("button", { name: /\d+ students/ })).toHaveText([/Maths 5a/, /Maths 6b/]);
});
