import { createHttpClient } from "./httpClient";
import {
  isDeviceState,
  isDownload,
  isPhoto,
  isSession,
  isShare,
  isTeacherList,
  isUploadResponse,
} from "./responseChecks";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {{ serverUrl: string, id: string, secret: string }} Device */
/** @typedef {{ serverUrl: string, deviceId: string, token: string }} Session */

const SYNC_TIMEOUT_MS = 60_000;

function buildDeviceRequest(method, { serverUrl, id, secret }) {
  return { method, baseURL: serverUrl, url: `/devices/${id}`, headers: { "X-Device-Secret": secret } };
}

function buildSessionRequest({ serverUrl, deviceId, token }, config) {
  const headers = { ...config.headers, Authorization: `Bearer ${token}`, "X-Device-Id": deviceId };
  return { ...config, baseURL: serverUrl, headers };
}

// The error body of a binary request arrives as bytes too. Only its code is read, which is ASCII.
function parseBinaryResponse(data, headers) {
  if (!/^application\/json/.test(headers.get("content-type"))) return data;
  return JSON.parse(Array.from(new Uint8Array(data), (byte) => String.fromCharCode(byte)).join(""));
}

/** The server's routes. Each function rejects with an AppError. */
export function createServerApi({ httpAdapter, network, getAbortSignal }) {
  const sendRequest = createHttpClient({ httpAdapter, network, getAbortSignal });

  return {
    /** @type {(serverUrl: string, request: Schemas["PairRequest"]) => Promise<Schemas["DeviceState"]>} */
    async pairDevice(serverUrl, request) {
      const config = { method: "post", baseURL: serverUrl, url: "/devices/pair", data: request };
      return (await sendRequest(config, isDeviceState)).data;
    },

    /** @type {(device: Device) => Promise<Schemas["DeviceState"]>} */
    async fetchDeviceState(device) {
      return (await sendRequest(buildDeviceRequest("get", device), isDeviceState)).data;
    },

    /** @type {(device: Device) => Promise<void>} */
    async unpairDevice(device) {
      await sendRequest(buildDeviceRequest("delete", device), ({ status }) => status === 204);
    },

    /** @type {(device: Device, credentials: Pick<Schemas["SessionRequest"], "username" | "password">) => Promise<Session>} */
    async createSession({ serverUrl, id, secret }, { username, password }) {
      const data = { username, password, deviceId: id, deviceSecret: secret };
      const response = await sendRequest(
        { method: "post", baseURL: serverUrl, url: "/sync/session", data, timeout: SYNC_TIMEOUT_MS },
        isSession,
      );
      return { serverUrl, deviceId: id, token: response.data.token };
    },

    /**
     * Resolves for a 423 too, whose results name the rejected changes.
     * @type {(session: Session, changes: Schemas["ChangeSchema"][]) => Promise<Schemas["ChangeResultSchema"][]>}
     */
    async uploadChanges(session, changes) {
      const config = { method: "post", url: "/sync/changes", data: { changes }, timeout: SYNC_TIMEOUT_MS };
      const isExpected = (response) => isUploadResponse(response, changes);
      return (await sendRequest(buildSessionRequest(session, config), isExpected)).data.results;
    },

    /**
     * Downloads termId, or the current term without one. Resolves to null if etag is still current.
     * @type {(session: Session, options?: { termId?: string, etag?: string | null }) =>
     *   Promise<{ download: Schemas["Download"], etag: string | null } | null>}
     */
    async downloadTerm(session, { termId, etag } = {}) {
      const headers = etag ? { "If-None-Match": etag } : {};
      const config = { url: "/sync/download", params: { term: termId }, headers, timeout: SYNC_TIMEOUT_MS };
      const isExpected = (response) => (Boolean(etag) && response.status === 304) || isDownload(response);
      const response = await sendRequest(buildSessionRequest(session, config), isExpected);
      return response.status === 304 ? null : { download: response.data, etag: response.headers.get("etag") ?? null };
    },

    /** @type {(session: Session, studentId: string) => Promise<Uint8Array>} */
    async fetchPhoto(session, studentId) {
      const config = {
        url: `/students/${encodeURIComponent(studentId)}/photo`,
        responseType: "arraybuffer",
        transformResponse: parseBinaryResponse,
      };
      return new Uint8Array((await sendRequest(buildSessionRequest(session, config), isPhoto)).data);
    },

    /** @type {(session: Session) => Promise<Schemas["TeacherSchema"][]>} */
    async fetchTeachers(session) {
      return (await sendRequest(buildSessionRequest(session, { url: "/teachers" }), isTeacherList)).data;
    },

    /** @type {(session: Session, planId: string, request: Schemas["ShareRequest"]) => Promise<Schemas["ShareResponse"]>} */
    async sharePlan(session, planId, request) {
      const config = { method: "post", url: `/plans/${planId}/share`, data: request };
      const isExpected = (response) => isShare(response, request.shareId);
      return (await sendRequest(buildSessionRequest(session, config), isExpected)).data;
    },
  };
}
