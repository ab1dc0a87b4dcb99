import { buildChange, signInApiDevice } from "../../support/createApiDevice";
import { describeRecord } from "./records";

export function defineGradeTests(context) {
  let device;
  const buildUpsert = (entity, fields) => buildChange(describeRecord(device, entity).buildUpsert(fields));

  beforeEach(async () => {
    device = await signInApiDevice(context.server);
  });

  test("the server stores 2- with the number 2.33", async () => {
    const grade = describeRecord(device, "partialGrade");

    await device.uploadChange(grade.buildUpsert({ value: "2-" }));

    expect(await context.server.readGrade("partialGrade", grade.recordId)).toEqual({ value: "2-", numericValue: 2.33 });
  });

  test("a partial grade is downloaded with the time of its write", async () => {
    const grade = describeRecord(device, "partialGrade");
    const earliestTime = Date.now() - 1000;

    await device.uploadChange(grade.buildUpsert());

    const time = Date.parse((await grade.fetchRecord()).updatedAt);
    expect(time).toBeGreaterThan(earliestTime);
    expect(time).toBeLessThan(Date.now() + 1000);
  });

  test("a points course takes 0 and refuses a tendency", async () => {
    const course = device.download.courses.find(({ gradeScale }) => gradeScale === "points0to15");
    const grade = describeRecord(device, "partialGrade", course.name);

    const results = await device.uploadChanges(["2-", "0"].map((value) => buildChange(grade.buildUpsert({ value }))));

    expect(results).toMatchObject([{ code: "invalid_grade" }, { status: "applied" }]);
  });

  test("a grade that was entered on another scale is refused", async () => {
    const results = await device.uploadChanges(
      ["points0to15", "grades1to6"].map((gradeScale) => ({ ...buildUpsert("partialGrade"), gradeScale })),
    );

    expect(results).toMatchObject([{ code: "invalid_grade" }, { status: "applied" }]);
  });

  test("invalid grades block no other change", async () => {
    const results = await device.uploadChanges(
      ["6+", "NB", "3"].map((value) => buildUpsert("partialGrade", { value })),
    );

    expect(results).toMatchObject([{ code: "invalid_grade" }, { code: "invalid_grade" }, { status: "applied" }]);
  });

  test("a locked term rejects report grades and warnings, and nothing else", async () => {
    await context.server.setTermLocked(true);
    const entities = ["reportGrade", "warning", "partialGrade", "absence", "seatingPlan"];

    const results = await device.uploadChanges(entities.map((entity) => buildUpsert(entity)));

    expect(results.map(({ code, status }) => code ?? status)).toEqual([
      "term_locked",
      "term_locked",
      "applied",
      "applied",
      "applied",
    ]);
  });

  test("an upload of 501 changes is refused", async () => {
    const changes = Array(501).fill(buildUpsert("partialGrade"));

    await expect(device.uploadChanges(changes)).rejects.toMatchObject({ code: "invalid_request" });
  });

  test("a warning on the server can be neither edited nor deleted", async () => {
    const warning = describeRecord(device, "warning");
    const { version } = await device.uploadChange(warning.buildUpsert());

    const results = await device.uploadChanges(
      [warning.buildUpsert({ grade: "6" }, version), warning.buildDelete(version)].map(buildChange),
    );

    expect(results).toMatchObject([{ code: "warning_read_only" }, { code: "warning_read_only" }]);
    expect(await warning.fetchRecord()).toMatchObject(warning.payload);
  });

  describe("a grade that the school system overrode", () => {
    let grade;
    const fetchLateConflicts = async () => (await device.fetchDownload()).lateConflicts;

    beforeEach(async () => {
      grade = describeRecord(device, "reportGrade");
      await device.uploadChange(grade.buildUpsert({ value: "6" }));
      await context.overrideReportGrade({ ...grade.key, value: "5-" });
    });

    test("is downloaded as a late conflict beside the school's value", async () => {
      expect(await fetchLateConflicts()).toMatchObject([
        { entity: "reportGrade", recordId: grade.recordId, ...grade.key, value: "6" },
      ]);
      expect(await grade.fetchRecord()).toMatchObject({ value: "5-", author: null });
    });

    test("is no longer downloaded once the teacher has resolved it", async () => {
      const [lateConflict] = await fetchLateConflicts();

      await device.uploadChange({ entity: "lateConflict", recordId: lateConflict.id, payload: null });

      expect(await fetchLateConflicts()).toEqual([]);
    });
  });
}
