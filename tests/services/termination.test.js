import { createDeviceWithGrade, readServerGrade } from "../support/syncScenarios";

/** Terminates the app in place of the SQL statement at statementIndex. Resolves to whether the sync got that far. */
async function syncUntilTerminated(device, statementIndex) {
  const { executedStatements } = device.adapters.database;
  let statementCount = 0;
  const statementSpy = jest.spyOn(executedStatements, "push").mockImplementation(() => {
    if (statementCount === statementIndex) device.terminateApp();
    statementCount += 1;
  });
  await device.runSync();
  statementSpy.mockRestore();
  return statementCount > statementIndex;
}

test("an edit is applied exactly once, at whichever SQL statement of a sync the app is terminated", async () => {
  const device = await createDeviceWithGrade("3");
  const [course] = device.server.school.courses;
  let statementIndex = 0;

  for (let isTerminated = true; isTerminated; statementIndex += 1) {
    const value = statementIndex % 2 === 0 ? "1" : "2";
    const expectedVersion = course.serverVersion + 1;
    await device.setPartialGrade(value);

    isTerminated = await syncUntilTerminated(device, statementIndex);
    await device.relaunchAndUnlock();
    await device.runSync();

    expect([readServerGrade(device), course.serverVersion]).toEqual([value, expectedVersion]);
    expect(device.getCell()).toMatchObject({ value, dirty: false, hasConflict: false });
  }

  expect(statementIndex).toBeGreaterThan(50);
});
