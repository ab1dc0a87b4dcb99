import { FAKE_SERVER_URL } from "../../dev/fake-server/createFakeServer";
import { createTestDevice } from "../support/createTestDevice";

test("pairing succeeds when it is repeated after a lost response and a relaunch", async () => {
  const device = await createTestDevice();
  const input = { serverAddress: FAKE_SERVER_URL, pairingCode: device.server.issuePairingCode() };
  device.server.setFault("lostResponse", { count: 1 });
  await expect(device.getDeviceState().pairDevice(input)).rejects.toThrow();
  await device.launchApp();

  await device.getDeviceState().pairDevice(input);

  expect(device.getDeviceState().device).toMatchObject({ status: "pending", teacherName: "Anna Weber" });
  expect(device.server.school.devices).toHaveLength(1);
});

test("a device secret that went to a mistyped address is not used again", async () => {
  const device = await createTestDevice();
  const pairingCode = device.server.issuePairingCode();
  device.server.setFault("foreignBody", { count: 1 });
  await expect(device.getDeviceState().pairDevice({ serverAddress: "other.example", pairingCode })).rejects.toThrow();

  await device.getDeviceState().pairDevice({ serverAddress: FAKE_SERVER_URL, pairingCode });

  const [firstRequest, secondRequest] = device.server.requests;
  expect(secondRequest.body.deviceSecret).not.toBe(firstRequest.body.deviceSecret);
});

test("an http address is refused before any request", async () => {
  const device = await createTestDevice();

  const pairing = device.getDeviceState().pairDevice({ serverAddress: "http://school.example", pairingCode: "AB12" });

  await expect(pairing).rejects.toThrow("address_not_https");
  expect(device.server.requests).toEqual([]);
});

test("cancelling a pairing revokes the waiting device", async () => {
  const device = await createTestDevice();
  await device.pairDevice();

  await device.getDeviceState().cancelPairing();

  expect(device.getDeviceState().device.status).toBe("unpaired");
  expect(device.server.school.devices[0].status).toBe("revoked");
});

test("a status that arrives after the pairing was cancelled is ignored", async () => {
  const device = await createTestDevice();
  await device.pairDevice();
  const pausedResponse = device.server.pauseNextResponse("/devices/");
  const runningRefresh = device.getDeviceState().refreshDeviceStatus();
  const resumeResponse = await pausedResponse;

  await device.getDeviceState().cancelPairing();
  resumeResponse();
  await runningRefresh;

  expect(device.getDeviceState().device.status).toBe("unpaired");
});
