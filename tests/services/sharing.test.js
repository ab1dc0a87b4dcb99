import { buildPlanPayload, DEFAULT_COURSE } from "../../dev/fake-server/buildSchool";
import { createSyncedDevice } from "../support/createTestDevice";
import { syncWithFault, TWO_TERMS } from "../support/syncScenarios";

const PLAN = buildPlanPayload({ courseId: "maths-9b", name: "Room 12", layout: [["mia", "lena", "emre"]] });
const school = {
  terms: TWO_TERMS,
  courses: [DEFAULT_COURSE, { id: "art-9b", name: "Art 9b", teacherIds: ["okafor"] }],
};

async function createSenderWithOffer() {
  const sender = await createSyncedDevice({ school });
  const planId = await sender.actions.savePlan(PLAN);
  await sender.actions.sharePlan({ planId, toTeacherId: "okafor" });
  return { sender, planId };
}

async function createReceiverWithShare() {
  const { sender, planId } = await createSenderWithOffer();
  await sender.runSync();
  const receiver = await createSyncedDevice({ server: sender.server, teacherId: "okafor" });
  return { receiver, planId, shareId: receiver.getView().incomingShares[0].id };
}

test("a plan that is created and shared offline reaches the colleague once, after one sync", async () => {
  const { receiver } = await createReceiverWithShare();

  expect(receiver.getView().incomingShares).toMatchObject([{ fromTeacherName: "Anna Weber", seats: PLAN.seats }]);
});

test("an accepted share becomes the receiver's own plan and leaves the original alone", async () => {
  const { receiver, planId, shareId } = await createReceiverWithShare();

  const copyId = await receiver.actions.acceptShare(shareId, { ...PLAN, courseId: "art-9b", name: "Studio" });
  await receiver.runSync();

  expect(receiver.getView()).toMatchObject({
    incomingShares: [],
    plans: [{ id: copyId, name: "Studio", dirty: false }],
  });
  expect(receiver.server.readPayload("seatingPlan", planId)).toEqual(PLAN);
});

test("a declined share does not return", async () => {
  const { receiver, shareId } = await createReceiverWithShare();

  await receiver.actions.declineShare(shareId);
  await receiver.runSync();

  expect(receiver.getView()).toMatchObject({ incomingShares: [], plans: [], changes: [] });
});

test("an offer whose response is lost is delivered once", async () => {
  const { sender } = await createSenderWithOffer();
  await syncWithFault(sender, "lostResponse", "/share");

  await sender.runSync();

  expect(sender.server.school.shares).toHaveLength(1);
  expect(sender.getPendingCount()).toBe(0);
});

test("an offer to a colleague who has left is rejected without failing the sync", async () => {
  const { sender } = await createSenderWithOffer();
  sender.server.school.teachers[1].isActive = false;

  const { error } = await sender.runSync();

  expect(error).toBeNull();
  expect(sender.getQueue().refusedChanges).toMatchObject([
    { code: "colleague_unavailable", plan: { name: "Room 12" } },
  ]);
});

test("an offer waits while its plan has a conflict", async () => {
  const { sender, planId } = await createSenderWithOffer();
  const payload = { ...PLAN, name: "Renamed on the tablet" };
  sender.server.writeRecord({ entity: "seatingPlan", recordId: planId, payload, authorId: "weber" });

  await sender.runSync();

  expect(sender.getQueue().openChanges).toMatchObject([{ entity: "planOffer", state: "pending" }]);
});

test("deleting a plan withdraws its unsent offer", async () => {
  const { sender, planId } = await createSenderWithOffer();

  await sender.actions.deletePlan(planId);

  expect(sender.getView().changes).toEqual([]);
});
