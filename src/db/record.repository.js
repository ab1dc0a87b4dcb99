const SELECT_RECORDS =
  "SELECT entity, record_id AS recordId, term_id AS termId, payload, version, author, details FROM records";

function parseRecord(row) {
  return { ...row, payload: JSON.parse(row.payload), details: JSON.parse(row.details) };
}

export async function listRecords(transaction) {
  return (await transaction.selectRows(SELECT_RECORDS)).map(parseRecord);
}

export async function listRecordsByIds(transaction, recordIds) {
  const sql = `${SELECT_RECORDS} WHERE record_id IN (SELECT value FROM json_each(?))`;
  return (await transaction.selectRows(sql, [JSON.stringify(recordIds)])).map(parseRecord);
}

export async function writeRecords(transaction, records) {
  await transaction.runStatement(
    `INSERT OR REPLACE INTO records (entity, record_id, term_id, payload, version, author, details)
     SELECT value ->> 'entity', value ->> 'recordId', value ->> 'termId', value -> 'payload', value ->> 'version',
       value ->> 'author', value -> 'details'
     FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}

/** Replaces the records of termId, and deletes those of the terms that are no longer offered. */
export async function replaceRecords(transaction, termId, records) {
  await transaction.runStatement(
    "DELETE FROM records WHERE term_id IN (SELECT id FROM terms WHERE id = ? OR is_flagged)",
    [termId],
  );
  await writeRecords(transaction, records);
}
