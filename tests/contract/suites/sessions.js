import { createApiDevice, signInApiDevice } from "../../support/createApiDevice";

export function defineSessionTests(context) {
  let device;
  let credentials;
  const signInWithWrongPassword = () => device.createSession({ ...credentials, password: "wrong" });

  beforeEach(async () => {
    device = await signInApiDevice(context.server);
    credentials = context.server.getCredentials();
  });

  test("a username is accepted in any case and with surrounding spaces", async () => {
    const session = await device.createSession({ ...credentials, username: ` ${credentials.username.toUpperCase()} ` });

    expect(session.token).toEqual(expect.any(String));
  });

  test("a wrong password gets 401", async () => {
    await expect(signInWithWrongPassword()).rejects.toMatchObject({
      code: "invalid_credentials",
      details: { status: 401 },
    });
  });

  test("a colleague's credentials are refused like wrong ones", async () => {
    const request = device.createSession(context.server.getCredentials(context.colleagueId));

    await expect(request).rejects.toMatchObject({ code: "invalid_credentials" });
  });

  test("after five wrong passwords the right one gets 429 too", async () => {
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await expect(signInWithWrongPassword()).rejects.toMatchObject({ code: "invalid_credentials" });
    }

    await expect(device.createSession(credentials)).rejects.toMatchObject({
      code: "too_many_attempts",
      details: { status: 429 },
    });
  });

  test("a pending device cannot sign in", async () => {
    const pendingDevice = createApiDevice(context.server);
    await pendingDevice.pairDevice(await context.server.issuePairingCode());

    await expect(pendingDevice.createSession(credentials)).rejects.toMatchObject({ code: "device_pending" });
  });

  test("a revoked device learns its status even with a wrong password", async () => {
    await context.server.revokeDevice();

    await expect(signInWithWrongPassword()).rejects.toMatchObject({ code: "device_revoked", details: { status: 403 } });
  });

  test("a revocation ends a running session", async () => {
    await context.server.revokeDevice();

    await expect(device.fetchDownload()).rejects.toMatchObject({ code: "device_revoked" });
  });

  test("a token works only with its own device ID", async () => {
    const otherDevice = await signInApiDevice(context.server);

    const request = device.api.fetchTeachers({ ...device.session, deviceId: otherDevice.identity.id });

    await expect(request).rejects.toMatchObject({ code: "session_expired", details: { status: 401 } });
  });
}
