import {
  invalidateUnexposedPhotos,
  registerOutdatedPhotos,
  setStoredPhotoVersion,
  unregisterPhotos,
} from "../db/photo.repository";
import { AppError, isConnectionError, runStorageOperation } from "../domain/errors";

const CONCURRENT_REQUEST_COUNT = 4;

// A refusal of the session or the device, or a certificate error, concerns the whole sync and not one photo.
function isPhotoFailure(error) {
  const isRefusal = [401, 403].includes(error.details?.status) && error.code !== "unexpected_response";
  return error instanceof AppError && !isRefusal && error.code !== "certificate_invalid";
}

/** A photo's file is named after its student. */
export function createPhotoService({ api, database, secureItems, photoFiles }) {
  async function downloadPhoto(session, { studentId, photoVersion }, photoKey) {
    const bytes = await api.fetchPhoto(session, studentId);
    // The file is written inside the transaction, so that a wipe either waits for it or prevents it.
    await database.runTransaction(async (transaction) => {
      await runStorageOperation(() => photoFiles.writePhoto(studentId, bytes, photoKey));
      await setStoredPhotoVersion(transaction, studentId, photoVersion);
    });
  }

  /** Fetches the new and changed photos. One that fails is counted, and the next sync fetches it again. */
  async function downloadPhotos(session, observer) {
    const remainingPhotos = await database.runTransaction(registerOutdatedPhotos);
    const { photoKey } = await secureItems.encryptionKeys.readValue();
    const totalCount = remainingPhotos.length;
    let photoCount = 0;

    async function runWorker() {
      while (remainingPhotos.length > 0) {
        try {
          await downloadPhoto(session, remainingPhotos.shift(), photoKey);
          photoCount += 1;
          observer.reportProgress("photos", photoCount, totalCount);
        } catch (error) {
          if (!isPhotoFailure(error)) throw error;
          // Each remaining photo would wait for its own timeout.
          if (isConnectionError(error)) return;
        }
      }
    }

    observer.reportProgress("photos", 0, totalCount);
    const outcomes = await Promise.allSettled(Array.from({ length: CONCURRENT_REQUEST_COUNT }, runWorker));
    if (photoCount > 0) await observer.reloadSnapshot();
    const failure = outcomes.find((outcome) => outcome.status === "rejected");
    if (failure) throw failure.reason;
    return { photoCount, failedPhotoCount: totalCount - photoCount };
  }

  async function deleteUnexposedPhotos() {
    const studentIds = await database.runTransaction(invalidateUnexposedPhotos);
    if (studentIds.length === 0) return;
    for (const studentId of studentIds) await runStorageOperation(() => photoFiles.deletePhoto(studentId));
    await database.runTransaction((transaction) => unregisterPhotos(transaction, studentIds));
  }

  /** The decrypted photo as a data URI. An unreadable file is marked, so that the next sync fetches it again. */
  async function readPhotoUri(studentId) {
    const { photoKey } = await secureItems.encryptionKeys.readValue();
    try {
      return `data:image/jpeg;base64,${await runStorageOperation(() => photoFiles.readPhoto(studentId, photoKey))}`;
    } catch (error) {
      await database.runTransaction((transaction) => setStoredPhotoVersion(transaction, studentId, null));
      throw error;
    }
  }

  return { downloadPhotos, deleteUnexposedPhotos, readPhotoUri };
}
