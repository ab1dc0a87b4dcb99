import { ApiError } from "../apiErrors";
import { findById, getTeacherName } from "../scope";

export function normalizePairingCode(pairingCode) {
  return pairingCode.toUpperCase().replace(/[\s-]/g, "").replace(/O/g, "0").replace(/[IL]/g, "1");
}

export function authenticateDevice(school, deviceId, deviceSecret) {
  const device = findById(school.devices, deviceId);
  if (!device || device.secret !== deviceSecret) {
    throw new ApiError("device_unknown", `deviceId ${deviceId} is unknown or has another secret`);
  }
  return device;
}

function createStateResponse(school, device) {
  return { body: { status: device.status, teacherName: getTeacherName(school, device.teacherId) } };
}

export function pairDevice(school, { body: { pairingCode, deviceId, deviceSecret, teacherId } }) {
  if (!/^[0-9a-f]{64}$/.test(deviceSecret)) {
    throw new ApiError("invalid_request", "deviceSecret must be 64 hexadecimal digits");
  }
  const issuedCode = school.pairingCodes[normalizePairingCode(pairingCode)];
  if (!issuedCode) {
    throw new ApiError("pairing_code_invalid", "pairingCode is unknown");
  }
  if (teacherId && teacherId !== issuedCode.teacherId) {
    throw new ApiError("pairing_code_other_teacher", `pairingCode was not issued to teacherId ${teacherId}`);
  }
  if (issuedCode.deviceId === null) {
    issuedCode.deviceId = deviceId;
    const status = school.switches.approveAutomatically ? "approved" : "pending";
    school.devices.push({
      id: deviceId,
      secret: deviceSecret,
      teacherId: issuedCode.teacherId,
      status,
      signInFailureTimes: [],
    });
  }
  const device = findById(school.devices, issuedCode.deviceId);
  if (device.id !== deviceId || device.secret !== deviceSecret) {
    throw new ApiError("pairing_code_used", "pairingCode was used by another device");
  }
  return createStateResponse(school, device);
}

export function getDeviceState(school, { pathId, headers }) {
  return createStateResponse(school, authenticateDevice(school, pathId, headers["x-device-secret"]));
}

export function unpairDevice(school, { pathId, headers }) {
  authenticateDevice(school, pathId, headers["x-device-secret"]).status = "revoked";
  return { status: 204 };
}
