import fs from "node:fs";
import https from "node:https";
import { create as createAxios, getAdapter } from "axios";

const GRADE_TABLES = {
  partialGrade: { tableName: "partial_grades", parentColumn: "column_id" },
  reportGrade: { tableName: "report_grades", parentColumn: "course_id" },
};

/** Acts as administrator and school office. A function that the fake server has too takes the same arguments. */
export function createRealServerControls({ proxyUrl, caCertificatePath, teachers }) {
  // A pooled connection can be closed by the server just as a test reuses it.
  const client = createAxios({ baseURL: `${proxyUrl}/dev`, proxy: false, headers: { Connection: "close" } });
  const httpsAgent = new https.Agent({ ca: fs.readFileSync(caCertificatePath) });
  const getJson = async (url, params) => (await client.get(url, { params })).data;
  const postJson = async (url, body) => (await client.post(url, body)).data;
  const listRows = (tableName, filters) => getJson(`/tables/${tableName}`, filters);

  async function changeDevice(action, deviceId) {
    const devices = await listRows("devices");
    const newestDevice = devices
      .sort((first, second) => Date.parse(first.paired_at) - Date.parse(second.paired_at))
      .at(-1);
    await postJson(`/devices/${deviceId ?? newestDevice.id}/${action}`);
  }

  return {
    /** An axios adapter for Node that trusts the server's CA. */
    httpAdapter: (config) => getAdapter("http")({ ...config, httpsAgent, proxy: false }),
    listRows,
    postJson,
    reset: () => postJson("/reset"),

    getTeacherId: (username) => teachers.find((teacher) => teacher.username === username).id,
    getCredentials(teacherId = teachers[0].id) {
      const { username, password } = teachers.find(({ id }) => id === teacherId);
      return { username, password };
    },
    async issuePairingCode(teacherId = teachers[0].id) {
      return (await postJson(`/teachers/${teacherId}/pairing-code`)).pairingCode;
    },
    approveDevice: (deviceId) => changeDevice("approve", deviceId),
    revokeDevice: (deviceId) => changeDevice("revoke", deviceId),
    setTermLocked: (isLocked) => postJson("/grade-entry", { isOpen: !isLocked }),
    setExposure: (exposure) => postJson("/exposure", exposure),
    setCourseAccess: (access) => postJson("/access", { teacherId: teachers[0].id, ...access }),
    finishRestore: () => postJson("/finish-restore"),

    async readGrade(entity, recordId) {
      const { tableName, parentColumn } = GRADE_TABLES[entity];
      const [parentId, studentId] = recordId.split(":");
      const [row] = await listRows(tableName, { [parentColumn]: parentId, student_id: studentId });
      return row ? { value: row.value, numericValue: row.numeric_value && Number(row.numeric_value) } : null;
    },

    /** Runs one exchange with the school system, and resolves to {errorCode}. */
    reconcile: () => postJson("/reconcile"),
    readOfficeRecord: ({ courseId, studentId }) => getJson(`/office/courses/${courseId}/students/${studentId}`),
    setOfficeGrade: ({ courseId, studentId, columnId, value }) =>
      postJson(`/office/courses/${courseId}/students/${studentId}/grade`, { columnId, value }),
  };
}
