import { STATUS_BY_ERROR_CODE } from "../../dev/fake-server/apiErrors";
import { createFakeServer } from "../../dev/fake-server/createFakeServer";
import openApiDocument from "../../server/openapi.json";
import { createApiDevice, signInApiDevice } from "../support/createApiDevice";

// The contract suite covers the routes. These tests cover the switches that only the fake has.

const GRADE_CHANGE = { entity: "partialGrade", recordId: "test-1:mia", payload: { value: "2" } };

let server;
let device;

beforeEach(async () => {
  server = createFakeServer();
  device = await signInApiDevice(server);
});

test("every error code of the real server has a switch", () => {
  expect(Object.keys(STATUS_BY_ERROR_CODE).sort()).toEqual(
    openApiDocument.components.schemas.ErrorBody.properties.code.enum.toSorted(),
  );
});

test.each([
  ["offline", "server_unreachable"],
  ["timeout", "timeout"],
  ["certificate", "certificate_invalid"],
  ["foreignBody", "unexpected_response"],
  ["device_revoked", "device_revoked"],
])("the fault %s reaches the app as %s and applies nothing", async (fault, code) => {
  server.setFault(fault);

  await expect(device.uploadChange(GRADE_CHANGE)).rejects.toMatchObject({ code });
  expect(server.listRecords("partialGrade")).toEqual([]);
});

test("a request whose response is lost is applied", async () => {
  server.setFault("lostResponse");

  await expect(device.uploadChange(GRADE_CHANGE)).rejects.toMatchObject({ code: "server_unreachable" });
  expect(server.readPayload("partialGrade", "test-1:mia")).toEqual({ value: "2" });
});

test("a fault is limited to its path and count", async () => {
  server.setFault("server_error", { path: "/sync/changes", count: 1 });

  const outcomes = await Promise.allSettled([
    device.fetchDownload(),
    device.uploadChanges([]),
    device.uploadChanges([]),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
});

test("forceConflicts makes an uploaded grade conflict with a colleague's", async () => {
  server.setSwitches({ forceConflicts: true });

  expect(await device.uploadChange(GRADE_CHANGE)).toMatchObject({ status: "conflict", author: "David Okafor" });
});

test("approveAutomatically approves a device when it pairs", async () => {
  server.setSwitches({ approveAutomatically: true });

  expect(await createApiDevice(server).pairDevice(server.issuePairingCode())).toMatchObject({ status: "approved" });
});
