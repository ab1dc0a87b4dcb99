import { ApiError, THROTTLE_SECONDS } from "../apiErrors";
import { findById } from "../scope";
import { authenticateDevice } from "./devices";

const SESSION_SECONDS = 15 * 60;
const MAX_FAILED_SIGN_INS = 5;

function authorizeDevice(school, device) {
  if (device.status !== "approved") {
    throw new ApiError(`device_${device.status}`, `device ${device.id} has status ${device.status}`);
  }
  const teacher = findById(school.teachers, device.teacherId);
  if (!teacher.isActive) {
    throw new ApiError("teacher_inactive", `teacher ${teacher.id} is inactive`);
  }
  return teacher;
}

export function createSession(school, { body: { username, password, deviceId, deviceSecret } }) {
  const device = authenticateDevice(school, deviceId, deviceSecret);
  const teacher = authorizeDevice(school, device);
  const failureTimes = device.signInFailureTimes.filter((time) => time > Date.now() - THROTTLE_SECONDS * 1000);
  if (failureTimes.length >= MAX_FAILED_SIGN_INS) {
    throw new ApiError("too_many_attempts", `device ${deviceId} has ${failureTimes.length} failed sign-ins`);
  }
  if (username.trim().toLowerCase() !== teacher.username || password !== teacher.password) {
    device.signInFailureTimes = [...failureTimes, Date.now()];
    throw new ApiError("invalid_credentials", "username or password is not valid for this device");
  }
  device.signInFailureTimes = [];
  const token = crypto.randomUUID();
  school.sessions[token] = { deviceId, expiresAt: Date.now() + SESSION_SECONDS * 1000 };
  return { body: { token, expiresInSeconds: SESSION_SECONDS } };
}

/** Wraps a route handler, so that it receives the teacher and device of a valid bearer token. */
export function requireSession(handleRequest) {
  return (school, request) => {
    const session = school.sessions[request.headers.authorization?.replace("Bearer ", "")];
    if (!session || session.deviceId !== request.headers["x-device-id"] || session.expiresAt <= Date.now()) {
      throw new ApiError("session_expired", "the bearer token is missing, expired or belongs to another device");
    }
    const device = findById(school.devices, session.deviceId);
    return handleRequest(school, { ...request, device, teacher: authorizeDevice(school, device) });
  };
}
