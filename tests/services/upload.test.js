import * as fc from "fast-check";

import { createRoom } from "../../src/domain/seating";
import { createSyncedDevice } from "../support/createTestDevice";
import {
  ABSENCE,
  buildStudents,
  createDeviceWithGrade,
  readServerGrade,
  syncWithFault,
  syncWithPause,
} from "../support/syncScenarios";

test.each([
  ["offline", "server_unreachable", "sent"],
  ["timeout", "timeout", "sent"],
  ["certificate", "certificate_invalid", "sent"],
  ["foreignBody", "unexpected_response", "sent"],
  ["redirect", "unexpected_response", "sent"],
  ["badGateway", "server_error", "sent"],
  ["foreignForbidden", "unexpected_response", "pending"],
  ["teacher_inactive", "teacher_inactive", "pending"],
  ["session_expired", "session_expired", "pending"],
  ["too_many_attempts", "too_many_attempts", "pending"],
])("the fault %s ends the sync with %s and leaves the change %s", async (fault, code, state) => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");

  const { error } = await syncWithFault(device, fault);

  expect(error.code).toBe(code);
  expect(device.getQueue().openChanges).toMatchObject([{ state, payload: { value: "2" } }]);
});

test("a refused repetition leaves a change sent, because its first request may have been applied", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  await syncWithFault(device, "lostResponse");

  await syncWithFault(device, "session_expired");

  expect(device.getQueue().openChanges).toMatchObject([{ state: "sent", canDiscard: false }]);
});

test("a sent change cannot be discarded", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  await syncWithFault(device, "lostResponse");

  await expect(device.actions.discardChange(device.getQueue().openChanges[0].id)).rejects.toThrow("change_in_flight");
});

test("a sent change and its successor count as one pending record", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  await syncWithFault(device, "lostResponse");

  await device.setPartialGrade("3");

  expect(device.getView().changes).toMatchObject([{ state: "sent" }, { state: "pending" }]);
  expect(device.getPendingCount()).toBe(1);
  expect(device.getGradebook().course.pendingCount).toBe(1);
});

test("an edit back to the sent value leaves no successor", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  await syncWithFault(device, "lostResponse");
  await device.setPartialGrade("3");

  await device.setPartialGrade("2");

  expect(device.getView().changes).toMatchObject([{ state: "sent" }]);
});

test("a refused request keeps only the successor that was made while it was in flight", async () => {
  const device = await createSyncedDevice();
  await device.setPartialGrade("2");
  device.server.setFault("session_expired", { path: "/sync/changes" });

  await syncWithPause(device, "/sync/changes", () => device.setPartialGrade("3"));

  expect(device.getView().changes).toMatchObject([{ state: "pending", payload: { value: "3" } }]);
});

test("a cell cleared in a sync whose download failed can be filled again without a conflict", async () => {
  const device = await createDeviceWithGrade("3");
  await device.setPartialGrade(null);
  await syncWithFault(device, "timeout", "/sync/download");
  await device.setPartialGrade("1");

  await device.runSync();

  expect(readServerGrade(device)).toBe("1");
});

test("more than 500 changes are split into several requests", async () => {
  const students = buildStudents(501);
  const device = await createSyncedDevice({ school: { students } });
  await device.actions.saveAbsences(students.map(({ id }) => ({ ...ABSENCE, studentId: id })));

  const { summary } = await device.runSync();

  expect(device.listUploads().map((changes) => changes.length)).toEqual([500, 1]);
  expect(summary.appliedCount).toBe(501);
});

test("large changes are split so that no request exceeds 1 MiB", async () => {
  const device = await createSyncedDevice();
  const plan = { courseId: "maths-9b", name: "Hall", ...createRoom(12, 12) };
  for (let index = 0; index < 150; index += 1) await device.actions.savePlan(plan);

  const { summary } = await device.runSync();

  const byteCounts = device.listUploads().map((changes) => Buffer.byteLength(JSON.stringify({ changes })));
  expect(byteCounts).toHaveLength(2);
  expect(Math.max(...byteCounts)).toBeLessThan(2 ** 20);
  expect(summary.appliedCount).toBe(150);
});

test("after any sequence of edits, faults and relaunches the server holds the last edit", async () => {
  const valueArbitrary = fc.constantFrom("1", "2", "3", null);
  const stepArbitrary = fc.record({
    value: valueArbitrary,
    fault: fc.constantFrom("lostResponse", "timeout", "session_expired", "server_error"),
    path: fc.constantFrom("/sync/session", "/sync/changes", "/sync/download"),
    isRelaunched: fc.boolean(),
  });

  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1, maxLength: 8 }), async (steps) => {
    const device = await createDeviceWithGrade("3");
    for (const { value, fault, path, isRelaunched } of steps) {
      await device.setPartialGrade(value);
      await syncWithFault(device, fault, path);
      device.server.clearFaults();
      if (isRelaunched) await device.relaunchAndUnlock();
    }

    await device.runSync();

    expect(readServerGrade(device)).toBe(steps.at(-1).value);
    expect(device.getView().changes).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});
