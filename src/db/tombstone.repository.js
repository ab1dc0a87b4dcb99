/** The tombstones as records without a payload. A stored record with the same key is newer. */
export async function listTombstones(transaction) {
  return transaction.selectRows(
    "SELECT entity, record_id AS recordId, term_id AS termId, NULL AS payload, 0 AS version FROM tombstones",
  );
}

/** Adds a tombstone for each deleted record, and removes those of the others. Call it before replacing records. */
export async function updateTombstones(transaction) {
  await transaction.runScript(`
    DELETE FROM tombstones
    WHERE EXISTS (SELECT 1 FROM records WHERE record_id = tombstones.record_id AND entity = tombstones.entity);
    INSERT INTO tombstones (entity, record_id, term_id)
    SELECT entity, record_id, term_id FROM records WHERE payload = 'null';
  `);
}
