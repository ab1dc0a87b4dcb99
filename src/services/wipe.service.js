import { listChanges } from "../db/change.repository";
import { AppError, runStorageOperation } from "../domain/errors";
import { indexRecords } from "../domain/sync/records";
import { createTaskQueue } from "../domain/taskQueue";

export function createWipeService({ database, secureItems, photoFiles }) {
  const enqueueTask = createTaskQueue();
  const listeners = [];
  let abortController = new AbortController();

  // Conflicts and rejections count too. Null means unknown: an unreadable database must not prevent its own wipe.
  async function countUnsentChanges() {
    try {
      return indexRecords(await database.runTransaction(listChanges)).size;
    } catch (error) {
      if (error instanceof AppError) return null;
      throw error;
    }
  }

  function announceWipe(notice) {
    abortController.abort();
    listeners.forEach((listener) => listener(notice));
  }

  // The keys go first, so that whatever an interruption leaves behind is unreadable.
  async function eraseStorage(notice) {
    await secureItems.encryptionKeys.deleteValue();
    await database.deleteDatabase();
    await runStorageOperation(() => photoFiles.deleteAllPhotos());
    await secureItems.device.deleteValue();
    await secureItems.appLock.deleteValue();
    if (notice) await secureItems.wipeMarker.writeValue({ notice, isComplete: true });
    else await secureItems.wipeMarker.deleteValue();
  }

  /** Erases the device. reason is shown in a notice; it is null when the teacher needs no explanation. */
  function wipeDevice(reason) {
    return enqueueTask(async () => {
      const earlierNotice = (await secureItems.wipeMarker.readValue())?.notice;
      const notice = earlierNotice ?? (reason && { reason, unsentChangeCount: await countUnsentChanges() });
      announceWipe(notice);
      try {
        await secureItems.wipeMarker.writeValue({ notice, isComplete: false });
      } finally {
        // A full disk refuses the marker, but it still allows deleting.
        await eraseStorage(notice).finally(() => {
          abortController = new AbortController();
        });
      }
    });
  }

  /** Completes an interrupted wipe. Resolves to the notice that is not yet dismissed, or null. */
  function resumeWipe() {
    return enqueueTask(async () => {
      const marker = await secureItems.wipeMarker.readValue();
      if (marker && !marker.isComplete) await eraseStorage(marker.notice);
      return marker?.notice ?? null;
    });
  }

  async function finishWipe() {
    await resumeWipe();
    await secureItems.wipeMarker.deleteValue();
  }

  return {
    wipeDevice,
    resumeWipe,
    finishWipe,
    /** listener(notice) is called when a wipe starts. */
    addWipeListener: (listener) => listeners.push(listener),
    /** Aborts when a wipe starts, so that work which began before its end stores and shows nothing after it. */
    getAbortSignal: () => abortController.signal,
  };
}
