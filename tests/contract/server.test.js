// One file runs all suites, so that they share one real server.
import { getAdapter } from "axios";
import { createFakeServer } from "../../dev/fake-server/createFakeServer";
import { buildDemoSchool } from "../../dev/fake-server/demo/buildDemoSchool";
import { createApiDevice } from "../support/createApiDevice";
import { startRealServer } from "../support/realServer/startRealServer";
import { defineAbsenceTests } from "./suites/absences";
import { defineDownloadTests } from "./suites/download";
import { defineGradeTests } from "./suites/grades";
import { definePairingTests } from "./suites/pairing";
import { defineSeatingTests } from "./suites/seating";
import { defineSessionTests } from "./suites/sessions";
import { defineVersionTests } from "./suites/versions";

const SERVER_START_TIMEOUT_MS = 300_000;

/**
 * In both demo schools the first teacher has "Maths 9b" and is the class teacher of "7a", and the teacher
 * context.colleagueId has "English 7a".
 */
function defineContract(context) {
  describe("pairing", () => definePairingTests(context));
  describe("sessions", () => defineSessionTests(context));
  describe("download", () => defineDownloadTests(context));
  describe("versions", () => defineVersionTests(context));
  describe("grades and warnings", () => defineGradeTests(context));
  describe("absences", () => defineAbsenceTests(context));
  describe("seating plans", () => defineSeatingTests(context));
}

describe("fake server", () => {
  const context = {
    colleagueId: "okafor",
    finishRestore: () => context.server.restoreBackup(context.server.createBackup()),
    overrideReportGrade: ({ courseId, studentId, value }) =>
      context.server.createLateConflict({ entity: "reportGrade", recordId: `${courseId}:${studentId}`, value }),
  };

  beforeEach(() => {
    context.server = createFakeServer(buildDemoSchool());
  });

  defineContract(context);
});

describe("real server over TLS", () => {
  const context = {
    finishRestore: () => context.server.finishRestore(),
    async overrideReportGrade(grade) {
      await context.server.setOfficeGrade(grade);
      await context.server.reconcile();
    },
  };

  beforeAll(async () => {
    context.server = await startRealServer();
    context.colleagueId = context.server.getTeacherId("ayd");
  }, SERVER_START_TIMEOUT_MS);
  beforeEach(() => context.server.reset());
  afterAll(() => context.server?.stop());

  defineContract(context);

  test("a certificate from an unknown CA aborts the request", async () => {
    const httpAdapter = (config) => getAdapter("http")({ ...config, proxy: false });
    const device = createApiDevice({ apiUrl: context.server.apiUrl, httpAdapter });

    await expect(device.fetchState()).rejects.toMatchObject({ code: "certificate_invalid" });
  });
});
