import { execFileSync } from "node:child_process";
import fs from "node:fs";
import http from "node:http";
import https from "node:https";
import os from "node:os";
import path from "node:path";
import { create as createAxios, getAdapter } from "axios";
import { loadEnvironment } from "../../dev/scripts/environment";
import { findServerPython } from "../../dev/scripts/python";
import { startRealServer } from "../support/realServer/startRealServer";
import {
  formatAbsenceKey,
  formatCellKey,
  formatKey,
  formatTotalKey,
  formatValue,
  indexValues,
  sumTotals,
} from "./values";

// The agent closes an idle connection well before uvicorn does, after 5 s, so that no request races with that.
const AGENT_OPTIONS = { keepAlive: true, timeout: 1000 };

async function startServerWithSimulationSchool() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "pultino-simulation-"));
  const exportPath = path.join(directory, "school.json.gz");
  try {
    const pythonArguments = ["-m", "pultino_dev.controls.simulation_school"];
    fs.writeFileSync(exportPath, execFileSync(findServerPython(), pythonArguments, { env: loadEnvironment() }));
    return await startRealServer({ serveArguments: ["--school-export", exportPath] });
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

async function readSchool({ listRows }) {
  const [{ id: columnId, course_id: courseId }] = await listRows("partial_columns");
  const studentIds = (await listRows("students")).map((student) => student.id).sort();
  const cells = studentIds.flatMap((studentId) => [
    { courseId, studentId },
    { courseId, studentId, columnId },
  ]);
  return { courseId, studentIds, cells };
}

function parseState({ tables, officeRecords }, school) {
  const serverRows = [
    ...[...tables.partial_grades, ...tables.report_grades].map((row) => [
      formatCellKey({ courseId: row.course_id, columnId: row.column_id, studentId: row.student_id }),
      row,
    ]),
    ...tables.absences.map((row) => [formatAbsenceKey(row.id), row]),
  ];
  const officeGrades = school.cells.map((cell) => {
    const { partialGrades, reportGrade } = officeRecords[cell.studentId];
    return [formatCellKey(cell), { value: cell.columnId ? partialGrades[cell.columnId] : reportGrade }];
  });
  return {
    serverValues: indexValues(serverRows),
    serverVersions: Object.fromEntries(serverRows.map(([key, row]) => [key, row.version])),
    absences: tables.absences,
    lateConflicts: tables.late_conflicts.map((row) => ({
      id: row.id,
      teacherId: row.teacher_id,
      key: formatKey({ entity: row.entity, recordId: row.record_id }),
      value: formatValue(row),
    })),
    unknownOutcomes: tables.unknown_outcomes
      .filter((row) => !row.is_resend_requested)
      .map((row) => ({ id: row.id, key: formatTotalKey(row.student_id, row.measure) })),
    schoolSystemGrades: indexValues(officeGrades),
    schoolSystemTotals: sumTotals(
      Object.entries(officeRecords).map(([studentId, record]) => ({
        studentId,
        hours: record.termHours,
        unexcusedHours: record.termUnexcusedHours,
      })),
    ),
  };
}

/** The real server with the school of simulation_school.py. teachers[0] is the class teacher. */
export async function startSimulationServer() {
  const server = await startServerWithSimulationSchool();
  const school = await readSchool(server);
  const httpAgent = new http.Agent(AGENT_OPTIONS);
  const httpsAgent = new https.Agent({ ...AGENT_OPTIONS, ca: fs.readFileSync(server.caCertificatePath) });
  const controls = createAxios({ baseURL: `${server.proxyUrl}/dev`, proxy: false, maxRedirects: 0, httpAgent });

  return {
    apiUrl: server.apiUrl,
    teachers: server.teachers,
    school,
    // Only the seed decides which requests time out.
    sendRequest: (config) => getAdapter("http")({ ...config, httpsAgent, proxy: false, timeout: 0 }),
    postControl: async (url, body) => (await controls.post(url, body)).data,

    async readState() {
      return parseState(
        (await controls.get("/simulation/state", { params: { courseId: school.courseId } })).data,
        school,
      );
    },

    async stopServer() {
      httpAgent.destroy();
      httpsAgent.destroy();
      await server.stop();
    },
  };
}
