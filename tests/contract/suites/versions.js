import { buildChange, signInApiDevice } from "../../support/createApiDevice";
import { describeRecord } from "./records";

const EDITS = [
  ["partialGrade", { value: "1+" }],
  ["reportGrade", { value: "1+" }],
  ["absence", { excused: true }],
  ["seatingPlan", { name: "Renamed" }],
];

export function defineVersionTests(context) {
  describe.each(EDITS)("%s", (entity, edit) => {
    let device;
    let record;
    let firstChange;
    let firstResult;

    beforeEach(async () => {
      device = await signInApiDevice(context.server);
      record = describeRecord(device, entity);
      firstChange = buildChange(record.buildUpsert());
      [firstResult] = await device.uploadChanges([firstChange]);
    });

    test("an edit of the current version is downloaded with its version and author", async () => {
      const { status, version } = await device.uploadChange(record.buildUpsert(edit, firstResult.version));

      expect(status).toBe("applied");
      expect(await record.fetchRecord()).toMatchObject({
        ...record.payload,
        ...edit,
        version,
        author: device.download.teacher.displayName,
      });
    });

    test("an edit of an older version conflicts and returns the server's value", async () => {
      expect(await device.uploadChange(record.buildUpsert(edit))).toMatchObject({
        status: "conflict",
        version: firstResult.version,
        serverPayload: record.payload,
        author: device.download.teacher.displayName,
      });
    });

    test("the server's own value is applied at any version", async () => {
      expect(await device.uploadChange(record.buildUpsert())).toMatchObject({
        status: "applied",
        version: firstResult.version,
      });
    });

    test("a replay returns the first result and writes nothing", async () => {
      await device.uploadChange(record.buildUpsert(edit, firstResult.version));

      expect(await device.uploadChanges([firstChange])).toEqual([firstResult]);
      expect(await record.fetchRecord()).toMatchObject(edit);
    });

    test("a delete holds against an edit of an older version", async () => {
      const { version } = await device.uploadChange(record.buildDelete(firstResult.version));

      const result = await device.uploadChange(record.buildUpsert(edit, firstResult.version));

      expect(result).toMatchObject({ status: "conflict", version, serverPayload: null });
      expect(await record.fetchRecord()).toBeUndefined();
    });

    test("a colleague's edit is rejected and reveals nothing", async () => {
      const colleague = await signInApiDevice(context.server, context.colleagueId);

      const result = await colleague.uploadChange(record.buildUpsert(edit));

      expect(result).toMatchObject({
        status: "rejected",
        code: "out_of_scope",
        version: null,
        serverPayload: null,
        author: null,
      });
    });
  });
}
