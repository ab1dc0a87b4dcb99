/**
 * @typedef {object} SyncObserver
 * @property {(step: string, completedCount: number, totalCount: number) => void} reportProgress
 * @property {(changeCount: number) => void} reportApplied Called with the number of applied changes of each batch.
 * @property {() => Promise<void>} reloadChanges Called after a commit that only changed the queue.
 * @property {() => Promise<void>} reloadSnapshot Called after any other commit.
 */

export function createSyncService({
  api,
  deviceService,
  snapshotService,
  wipeService,
  uploadService,
  downloadService,
  photoService,
}) {
  async function runSteps({ username, password }, observer) {
    const device = await deviceService.readPairedDevice();
    // The session holds the token, and exists only during this call.
    const session = await api.createSession(device, { username: username.trim(), password });
    await uploadService.uploadChanges(session, observer);
    await downloadService.downloadTerms(session, observer);
    const colleagues = await api.fetchTeachers(session);
    await snapshotService.saveMetadata({ colleagues, lastSyncAt: new Date().toISOString() });
    await observer.reloadSnapshot();
    return photoService.downloadPhotos(session, observer);
  }

  /**
   * Signs in, uploads, downloads and fetches photos. Resolves to { photoCount, failedPhotoCount }.
   * @param {SyncObserver} observer
   */
  async function runSync(credentials, observer) {
    try {
      return await runSteps(credentials, observer);
    } catch (error) {
      if (error.code === "device_revoked") await wipeService.wipeDevice("revoked");
      throw error;
    }
  }

  return { runSync };
}
