import {
  createDeviceWithGrade,
  readServerGrade,
  syncWithFault,
  syncWithPause,
  writeColleagueGrade,
} from "../support/syncScenarios";

/** Sets the grade while the sync's first transaction that writes records is running. Settles as that edit does. */
async function setGradeWhileRecordsAreStored(device, value) {
  let editResults;
  const statementSpy = jest.spyOn(device.adapters.database.executedStatements, "push").mockImplementation((sql) => {
    if (sql.includes("INTO records")) editResults ??= Promise.allSettled([device.setPartialGrade(value)]);
  });
  await device.runSync();
  statementSpy.mockRestore();
  const [{ reason }] = await editResults;
  if (reason) throw reason;
}

test("an edit made while a conflict is stored does not overwrite the value that the earlier edit was hiding", async () => {
  const device = await createDeviceWithGrade("3");
  writeColleagueGrade(device, "5");
  await syncWithPause(device, "/sync/download", () => device.setPartialGrade("2"));

  await setGradeWhileRecordsAreStored(device, "1");

  expect(readServerGrade(device)).toBe("5");
  expect(device.getQueue().refusedChanges).toMatchObject([{ payload: { value: "1" }, serverPayload: { value: "5" } }]);
});

test.each(["1", null])("an edit to %p made while a download removes its course is refused", async (value) => {
  const device = await createDeviceWithGrade("3");
  device.server.setCourseAccess({ courseId: "maths-9b", hasAccess: false });

  await expect(setGradeWhileRecordsAreStored(device, value)).rejects.toMatchObject({ code: "out_of_scope" });
});

test("a clear made while a download flags its course keeps the cell's rejection", async () => {
  const device = await createDeviceWithGrade("3");
  await device.setPartialGrade("2");
  device.server.setCourseAccess({ courseId: "maths-9b", hasAccess: false });
  await syncWithFault(device, "timeout", "/sync/download");

  await expect(setGradeWhileRecordsAreStored(device, null)).rejects.toMatchObject({ code: "out_of_scope" });

  expect(device.getQueue().refusedChanges).toMatchObject([{ payload: { value: "2" } }]);
});
