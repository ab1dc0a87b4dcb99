import { ONE_PIXEL_JPEG_BASE64 } from "../../dev/fake-server/createFakeServer";
import { createApprovedDevice, createSyncedDevice } from "../support/createTestDevice";
import { buildStudents, syncWithFault } from "../support/syncScenarios";

const school = { students: buildStudents(10, { photoVersion: "1" }) };

const countPhotoRequests = ({ server }) => server.requests.filter(({ path }) => path.endsWith("/photo")).length;

async function loadFirstPhoto({ stores: { photoStore } }) {
  await photoStore.getState().loadPhoto("student-0", "student-0/1");
  return photoStore.getState().photos["student-0/1"];
}

test("a stored photo reads as a data URI", async () => {
  const device = await createSyncedDevice({ school });

  expect(await loadFirstPhoto(device)).toEqual({ uri: `data:image/jpeg;base64,${ONE_PIXEL_JPEG_BASE64}` });
});

test("only a changed photo is fetched again", async () => {
  const device = await createSyncedDevice({ school });
  device.server.school.students[3].photoVersion = "2";

  await device.runSync();

  expect(countPhotoRequests(device)).toBe(11);
});

test("a failed photo does not fail the sync and is fetched by the next one", async () => {
  const device = await createApprovedDevice({ school });

  const firstSync = await syncWithFault(device, "server_error", "/photo");
  const secondSync = await device.runSync();

  expect(firstSync.summary).toMatchObject({ photoCount: 9, failedPhotoCount: 1 });
  expect(secondSync.summary).toMatchObject({ photoCount: 1, failedPhotoCount: 0 });
});

test("after the four concurrent requests time out the other photos are not tried", async () => {
  const device = await createApprovedDevice({ school });
  device.server.setFault("timeout", { path: "/photo" });

  const { summary } = await device.runSync();

  expect(countPhotoRequests(device)).toBe(4);
  expect(summary.failedPhotoCount).toBe(10);
});

test("a captive portal's page is not stored as a photo", async () => {
  const device = await createApprovedDevice({ school });
  device.server.setFault("foreignBody", { path: "/photo" });

  await device.runSync();

  expect(device.adapters.photoFiles.entries.size).toBe(0);
});

test("photos that are no longer exposed are deleted from files and memory", async () => {
  const device = await createSyncedDevice({ school });
  await loadFirstPhoto(device);
  device.server.setExposure({ photos: false });

  await device.runSync();

  expect(device.adapters.photoFiles.entries.size).toBe(0);
  expect(device.stores.photoStore.getState().photos).toEqual({});
});

test("an unreadable photo is fetched again by the next sync", async () => {
  const device = await createSyncedDevice({ school });
  device.adapters.photoFiles.entries.delete("student-0");
  await loadFirstPhoto(device);

  await device.runSync();

  expect(await loadFirstPhoto(device)).toHaveProperty("uri");
});
