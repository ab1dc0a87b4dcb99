import { writeChanges } from "../db/change.repository";
import { readMetadata, writeMetadata } from "../db/metadata.repository";
import { listRecords, replaceRecords } from "../db/record.repository";
import { pruneFlaggedRows, readRosterRows, replaceRoster } from "../db/roster.repository";
import { clearEtags, listTerms, replaceTerms } from "../db/term.repository";
import { listTombstones, updateTombstones } from "../db/tombstone.repository";
import { isDeepEqual } from "../domain/collections";
import { extractRecords } from "../domain/sync/records";
import { selectLostRecords, selectRestoredTerms } from "../domain/sync/restore";
import { locateRecord } from "../domain/sync/targets";
import { buildRoster } from "../domain/view/roster";

export function createDownloadService({ api, database, random, photoService }) {
  /** After the server was restored from a backup, keeps each stored value that it lacks as a conflict. */
  async function offerLostRecords(transaction, download, downloadedRecords) {
    const termIds = selectRestoredTerms(await listTerms(transaction), download).map((term) => term.id);
    if (termIds.length === 0) return;
    const roster = buildRoster(await readRosterRows(transaction));
    const storedRecords = [...(await listTombstones(transaction)), ...(await listRecords(transaction))];
    const termRecords = storedRecords.filter((record) => termIds.includes(record.termId));
    const conflicts = selectLostRecords(termRecords, downloadedRecords).map((record) => ({
      ...locateRecord(roster, { ...record, payload: record.payload ?? record.serverPayload }),
      id: random.createUuid(),
      payload: record.payload,
      baseVersion: record.version,
      createdAt: new Date().toISOString(),
      state: "conflict",
    }));
    await writeChanges(transaction, conflicts);
  }

  function storeDownload({ download, etag }) {
    const { teacher, exposure } = download;
    const records = extractRecords(download);
    return database.runTransaction(async (transaction) => {
      await offerLostRecords(transaction, download, records);
      // New exposure settings also change the students of other terms, which then no longer match their ETags.
      if (!isDeepEqual((await readMetadata(transaction)).exposure, exposure)) await clearEtags(transaction);
      await writeMetadata(transaction, { teacher, exposure });
      await replaceTerms(transaction, download, etag);
      await replaceRoster(transaction, download);
      await updateTombstones(transaction);
      await replaceRecords(transaction, download.termId, records);
      await pruneFlaggedRows(transaction);
    });
  }

  async function listOfferedTerms() {
    return (await database.runTransaction(listTerms)).filter((term) => !term.isFlagged);
  }

  /** Resolves to the ID of the stored term, or to undefined after a 304. */
  async function downloadTerm(session, request, observer) {
    const response = await api.downloadTerm(session, request);
    if (response) {
      await storeDownload(response);
      await observer.reloadSnapshot();
    }
    // This also runs after a 304, to complete a deletion that a termination of the app interrupted.
    await photoService.deleteUnexposedPhotos();
    return response?.download.termId;
  }

  /** The first request names no term, because the stored ones may no longer be offered. */
  async function downloadTerms(session, observer) {
    const storedTerms = await listOfferedTerms();
    const currentTerm = storedTerms.find((term) => term.isCurrent);
    observer.reportProgress("download", 0, Math.max(storedTerms.length, 1));
    const firstTermId = (await downloadTerm(session, { etag: currentTerm?.etag }, observer)) ?? currentTerm?.id;

    const otherTerms = (await listOfferedTerms()).filter((term) => term.id !== firstTermId);
    for (const [index, term] of otherTerms.entries()) {
      observer.reportProgress("download", index + 1, otherTerms.length + 1);
      await downloadTerm(session, { termId: term.id, etag: term.etag }, observer);
    }
  }

  return { downloadTerms };
}
