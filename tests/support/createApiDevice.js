import { randomBytes, randomUUID } from "node:crypto";
import { FAKE_SERVER_URL } from "../../dev/fake-server/createFakeServer";
import { createServerApi } from "../../src/api/serverApi";
import { compareStudents } from "../../src/domain/names";

const CONNECTED_NETWORK = { checkConnection: async () => true };

/** A change as POST /sync/changes takes it. A null payload makes it a delete. */
export function buildChange({ entity, recordId = randomUUID(), payload, baseVersion = 0 }) {
  return { id: randomUUID(), entity, recordId, op: payload ? "upsert" : "delete", payload, baseVersion };
}

/** An unpaired device that consists of the app's API module alone. server is the fake or the real one. */
export function createApiDevice(server) {
  const api = createServerApi({ httpAdapter: server.httpAdapter, network: CONNECTED_NETWORK });
  const identity = {
    serverUrl: server.apiUrl ?? FAKE_SERVER_URL,
    id: randomUUID(),
    secret: randomBytes(32).toString("hex"),
  };
  const description = { deviceName: "Test phone", appVersion: "1.0.0", platformIdentifier: identity.id };
  return {
    api,
    identity,
    pairDevice: (pairingCode, teacherId) =>
      api.pairDevice(identity.serverUrl, {
        pairingCode,
        teacherId,
        deviceId: identity.id,
        deviceSecret: identity.secret,
        ...description,
      }),
    fetchState: () => api.fetchDeviceState(identity),
    createSession: (credentials) => api.createSession(identity, credentials),
  };
}

/** A paired, approved and signed-in device. `download` is the current term as it was at sign-in. */
export async function signInApiDevice(server, teacherId) {
  const device = createApiDevice(server);
  const { api } = device;
  await device.pairDevice(await server.issuePairingCode(teacherId));
  await server.approveDevice(device.identity.id);
  const session = await device.createSession(server.getCredentials(teacherId));
  const fetchDownload = async (termId) => (await api.downloadTerm(session, { termId })).download;
  return {
    ...device,
    session,
    download: await fetchDownload(),
    fetchDownload,
    uploadChanges: (changes) => api.uploadChanges(session, changes),
    /** Takes the argument of buildChange, and resolves to the change's result. */
    uploadChange: async (fields) => (await api.uploadChanges(session, [buildChange(fields)]))[0],
  };
}

/** Returns a course of the download with its columns and students, for tests that do not know their IDs. */
export function selectCourse(download, courseName) {
  const course = download.courses.find(({ name }) => name === courseName);
  const isEnrolled = (student) =>
    download.enrollments.some(({ courseId, studentId }) => courseId === course.id && studentId === student.id);
  return {
    course,
    columns: download.columns
      .filter(({ courseId }) => courseId === course.id)
      .sort((first, second) => first.order - second.order),
    students: download.students.filter(isEnrolled).sort(compareStudents),
  };
}
