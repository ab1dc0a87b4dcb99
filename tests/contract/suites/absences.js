import { buildChange, selectCourse, signInApiDevice } from "../../support/createApiDevice";
import { describeRecord, RECORD_DATE } from "./records";

export function defineAbsenceTests(context) {
  let device;
  let absence;

  beforeEach(async () => {
    device = await signInApiDevice(context.server);
    absence = describeRecord(device, "absence", "7a");
  });

  test("values past the limits are rejected", async () => {
    const invalidFields = [{ hours: 0 }, { hours: 13 }, { date: "2027-02-30" }, { note: "x".repeat(201) }];

    const results = await device.uploadChanges(invalidFields.map((fields) => buildChange(absence.buildUpsert(fields))));

    expect(results.map(({ code }) => code)).toEqual(invalidFields.map(() => "invalid_value"));
  });

  test("a note's length counts code points", async () => {
    expect(await device.uploadChange(absence.buildUpsert({ note: "🤒".repeat(200) }))).toMatchObject({
      status: "applied",
    });
  });

  test("an absence cannot move to another student", async () => {
    const { version } = await device.uploadChange(absence.buildUpsert());
    const studentId = selectCourse(device.download, "7a").students[1].id;

    expect(await device.uploadChange(absence.buildUpsert({ studentId }, version))).toMatchObject({
      code: "invalid_value",
    });
  });

  test("deleting an absence that never arrived is applied", async () => {
    expect(await device.uploadChange(absence.buildDelete())).toMatchObject({ status: "applied" });
  });

  test("a subject teacher receives only date and hours of a colleague's entry", async () => {
    await device.uploadChange(absence.buildUpsert());

    const colleague = await signInApiDevice(context.server, context.colleagueId);

    expect(colleague.download.colleagueAbsences).toContainEqual({
      studentId: absence.payload.studentId,
      date: RECORD_DATE,
      hours: 2,
    });
    expect(await absence.fetchRecord(colleague)).toBeUndefined();
  });

  test("the class teacher receives and edits a subject teacher's entry", async () => {
    const colleague = await signInApiDevice(context.server, context.colleagueId);
    const colleagueAbsence = describeRecord(colleague, "absence", "English 7a");
    const { version } = await colleague.uploadChange(colleagueAbsence.buildUpsert());

    await device.uploadChange(colleagueAbsence.buildUpsert({ excused: true }, version));

    expect(await colleagueAbsence.fetchRecord(device)).toMatchObject({ excused: true, courseName: "English 7a" });
  });
}
