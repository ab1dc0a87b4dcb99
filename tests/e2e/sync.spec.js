import { describeCourse } from "./support/courses";
import { expect, test } from "./support/fixtures";

async function openDeviceWithPendingGrade(server, openDevice) {
  const { courseId, studentId, getColumnId } = await describeCourse(server, "Physics 8c");
  const cell = { courseId, studentId, columnId: getColumnId("Test 2") };
  const device = await openDevice({
    prepare: ({ actions }, grade) => actions.setPartialGrade(grade),
    argument: { ...cell, value: "1+" },
  });
  return { device, cell, readServerGrade: () => server.readGrade("partialGrade", `${cell.columnId}:${studentId}`) };
}

test("acceptance check 9, bad credentials: the change stays pending and no password is stored", async ({
  server,
  openDevice,
}) => {
  const { device, readServerGrade } = await openDeviceWithPendingGrade(server, openDevice);
  const { username, password } = server.getCredentials();

  await device.startSync({ username, password: "mistyped-password" });

  await expect(device.page.getByRole("alert")).toContainText("Wrong username or password");
  expect((await readServerGrade())?.value).not.toBe("1+");
  await device.relaunchApp({ route: "/sync" });
  await expect(device.page.getByText("1 change to send")).toBeVisible();
  const storedText = await device.page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain("mistyped-password");
  expect(storedText).not.toContain(password);
});

test("the school's value wins a conflict until the teacher reapplies and syncs", async ({ server, openDevice }) => {
  const { device, cell, readServerGrade } = await openDeviceWithPendingGrade(server, openDevice);
  await server.setOfficeGrade({ ...cell, value: "5-" });
  await server.reconcile();

  await device.startSync();
  await expect(device.page.getByRole("group", { name: "Kept, from the school: 5−" })).toBeVisible();
  expect(await readServerGrade()).toMatchObject({ value: "5-" });
  await device.pressButton("Reapply 1+");
  await device.pressButton("Sync again");
  await device.submitCredentials();

  await expect(device.page.getByRole("group", { name: "Sent: 1" })).toBeVisible();
  expect(await readServerGrade()).toMatchObject({ value: "1+" });
});
