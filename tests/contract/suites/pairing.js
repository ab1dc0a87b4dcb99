import { createApiDevice, signInApiDevice } from "../../support/createApiDevice";

export function definePairingTests(context) {
  let device;
  let pairingCode;

  beforeEach(async () => {
    device = createApiDevice(context.server);
    pairingCode = await context.server.issuePairingCode();
  });

  test("a paired device is pending and names its teacher", async () => {
    expect(await device.pairDevice(pairingCode)).toEqual({
      status: "pending",
      teacherName: expect.stringContaining("Weber"),
    });
  });

  test("a code is accepted in lower case and with spaces", async () => {
    const typedCode = pairingCode.toLowerCase().replaceAll("-", " ");

    expect(await device.pairDevice(typedCode)).toMatchObject({ status: "pending" });
  });

  test("repeating the request after a lost response succeeds", async () => {
    const firstState = await device.pairDevice(pairingCode);

    expect(await device.pairDevice(pairingCode)).toEqual(firstState);
  });

  test("an unknown code is refused", async () => {
    await expect(device.pairDevice("ZZZZ-ZZZZ-ZZZZ")).rejects.toMatchObject({ code: "pairing_code_invalid" });
  });

  test("a used code is refused for another device", async () => {
    await device.pairDevice(pairingCode);

    await expect(createApiDevice(context.server).pairDevice(pairingCode)).rejects.toMatchObject({
      code: "pairing_code_used",
    });
  });

  test("a device that holds a teacher's data pairs only with that teacher's code", async () => {
    const ownCode = await context.server.issuePairingCode(context.colleagueId);

    await expect(device.pairDevice(pairingCode, context.colleagueId)).rejects.toThrow("pairing_code_other_teacher");
    expect(await device.pairDevice(ownCode, context.colleagueId)).toMatchObject({ status: "pending" });
  });

  test.each([
    ["approved", "approveDevice"],
    ["revoked", "revokeDevice"],
  ])("the status is %s after the administrator's %s", async (status, controlName) => {
    await device.pairDevice(pairingCode);

    await context.server[controlName]();

    expect(await device.fetchState()).toMatchObject({ status });
  });

  test("the status needs the device's secret", async () => {
    await device.pairDevice(pairingCode);

    const request = device.api.fetchDeviceState({ ...device.identity, secret: "0".repeat(64) });

    await expect(request).rejects.toMatchObject({ code: "device_unknown", details: { status: 404 } });
  });

  test("unpairing revokes the device", async () => {
    const approvedDevice = await signInApiDevice(context.server);

    await approvedDevice.api.unpairDevice(approvedDevice.identity);

    expect(await approvedDevice.fetchState()).toMatchObject({ status: "revoked" });
  });
}
