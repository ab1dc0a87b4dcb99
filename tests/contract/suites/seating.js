import { randomUUID } from "node:crypto";
import { signInApiDevice } from "../../support/createApiDevice";
import { describeRecord } from "./records";
import { removeAllCourses } from "./removeAllCourses";

export function defineSeatingTests(context) {
  let device;
  let plan;
  let shareId;
  const sharePlan = (toTeacherId = context.colleagueId) =>
    device.api.sharePlan(device.session, plan.recordId, { shareId, toTeacherId });
  const listSeatedIds = ({ seats }) => seats.map((seat) => seat.studentId).filter(Boolean);

  beforeEach(async () => {
    device = await signInApiDevice(context.server);
    plan = describeRecord(device, "seatingPlan", "7a");
    shareId = randomUUID();
  });

  test("a plan with a student on two seats is rejected", async () => {
    const [firstSeat, secondSeat, thirdSeat] = plan.payload.seats;
    const seats = [firstSeat, { ...secondSeat, studentId: firstSeat.studentId }, thirdSeat];

    expect(await device.uploadChange(plan.buildUpsert({ seats }))).toMatchObject({ code: "invalid_value" });
  });

  test("a student who is not in the plan's course is unseated", async () => {
    const { seats } = describeRecord(device, "seatingPlan", "Maths 9b").payload;

    await device.uploadChange(plan.buildUpsert({ seats }));

    expect(listSeatedIds(await plan.fetchRecord())).toEqual([]);
  });

  test("a plan that was never uploaded cannot be shared", async () => {
    await expect(sharePlan()).rejects.toMatchObject({ code: "not_found" });
  });

  test("a plan cannot be shared with an unknown teacher", async () => {
    await device.uploadChange(plan.buildUpsert());

    await expect(sharePlan("unknown-teacher")).rejects.toMatchObject({ code: "colleague_unavailable" });
  });

  describe("an offered plan", () => {
    let colleague;
    let planVersion;
    const fetchOffers = async () => (await colleague.fetchDownload()).offeredShares.filter(({ id }) => id === shareId);
    const buildAnswer = (status) => ({ entity: "planShare", recordId: shareId, payload: { status } });

    beforeEach(async () => {
      planVersion = (await device.uploadChange(plan.buildUpsert())).version;
      await sharePlan();
      colleague = await signInApiDevice(context.server, context.colleagueId);
    });

    test("is a snapshot", async () => {
      await device.uploadChange(plan.buildUpsert({ name: "Renamed" }, planVersion));

      expect(await fetchOffers()).toMatchObject([
        { name: "Lab", seats: plan.payload.seats, fromTeacherName: device.download.teacher.displayName },
      ]);
    });

    test("is offered once when the request is repeated", async () => {
      expect(await sharePlan()).toEqual({ id: shareId, status: "offered" });
      expect(await fetchOffers()).toHaveLength(1);
    });

    test("leaves out students outside the receiver's scope", async () => {
      await removeAllCourses(context.server, colleague);

      expect((await fetchOffers()).map(listSeatedIds)).toEqual([[]]);
    });

    test.each(["accepted", "declined"])("is no longer offered once it is %s", async (status) => {
      expect(await colleague.uploadChange(buildAnswer(status))).toMatchObject({ status: "applied" });
      expect(await fetchOffers()).toEqual([]);
    });

    test("can be answered only by its receiver", async () => {
      expect(await device.uploadChange(buildAnswer("accepted"))).toMatchObject({ code: "out_of_scope" });
    });
  });
}
