export async function listTerms(transaction) {
  const rows = await transaction.selectRows(
    `SELECT id, school_year AS schoolYear, half, grade_entry_open AS gradeEntryOpen, is_current AS isCurrent,
       is_flagged AS isFlagged, etag, server_epoch AS serverEpoch, colleague_absences AS colleagueAbsences,
       external_absence_totals AS externalAbsenceTotals, untransferable_record_ids AS untransferableRecordIds
     FROM terms`,
  );
  return rows.map((row) => ({
    ...row,
    gradeEntryOpen: Boolean(row.gradeEntryOpen),
    isCurrent: Boolean(row.isCurrent),
    isFlagged: Boolean(row.isFlagged),
    colleagueAbsences: JSON.parse(row.colleagueAbsences),
    externalAbsenceTotals: JSON.parse(row.externalAbsenceTotals),
    untransferableRecordIds: JSON.parse(row.untransferableRecordIds),
  }));
}

/** Stores the offered terms, flags and empties all others, and stores the read-only lists of the downloaded one. */
export async function replaceTerms(transaction, download, etag) {
  const offeredTerms = JSON.stringify(download.terms);
  await transaction.runStatement(
    `UPDATE terms SET is_flagged = 1, is_current = 0, etag = NULL, colleague_absences = '[]',
       external_absence_totals = '[]', untransferable_record_ids = '[]'
     WHERE id NOT IN (SELECT value ->> 'id' FROM json_each(?))`,
    [offeredTerms],
  );
  await transaction.runStatement(
    `INSERT INTO terms (id, school_year, half, grade_entry_open, is_current)
     SELECT value ->> 'id', value ->> 'schoolYear', value ->> 'half', value ->> 'gradeEntryOpen', value ->> 'isCurrent'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET school_year = excluded.school_year, half = excluded.half, is_flagged = 0,
       grade_entry_open = excluded.grade_entry_open, is_current = excluded.is_current`,
    [offeredTerms],
  );
  const lists = [download.colleagueAbsences, download.externalAbsenceTotals, download.untransferableRecordIds];
  await transaction.runStatement(
    `UPDATE terms SET colleague_absences = ?, external_absence_totals = ?, untransferable_record_ids = ?, etag = ?,
       server_epoch = ?
     WHERE id = ?`,
    [...lists.map((list) => JSON.stringify(list)), etag, download.serverEpoch, download.termId],
  );
}

export async function clearEtags(transaction) {
  await transaction.runStatement("UPDATE terms SET etag = NULL");
}
