const SELECT_CHANGES = `
  SELECT id, entity, record_id AS recordId, term_id AS termId, course_id AS courseId, student_id AS studentId,
    column_id AS columnId, grade_scale AS gradeScale, payload, base_version AS baseVersion, created_at AS createdAt,
    state, code
  FROM changes`;

function parseChange(row) {
  return { ...row, payload: JSON.parse(row.payload) };
}

export async function listChanges(transaction) {
  return (await transaction.selectRows(`${SELECT_CHANGES} ORDER BY sequence_number`)).map(parseChange);
}

export async function listChangesOfRecords(transaction, recordIds) {
  const rows = await transaction.selectRows(
    `${SELECT_CHANGES} WHERE record_id IN (SELECT value FROM json_each(?)) ORDER BY sequence_number`,
    [JSON.stringify(recordIds)],
  );
  return rows.map(parseChange);
}

/** Stores the difference between two lists of changes. An unchanged item is the same object in both. */
export async function updateChanges(transaction, previousChanges, nextChanges) {
  const nextIds = new Set(nextChanges.map((change) => change.id));
  const removedIds = previousChanges.map((change) => change.id).filter((id) => !nextIds.has(id));
  if (removedIds.length > 0) await deleteChanges(transaction, removedIds);

  const storedChanges = new Set(previousChanges);
  const writtenChanges = nextChanges.filter((change) => !storedChanges.has(change));
  if (writtenChanges.length > 0) await writeChanges(transaction, writtenChanges);
}

export async function writeChanges(transaction, changes) {
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await transaction.runStatement(
    `INSERT INTO changes (id, entity, record_id, term_id, course_id, student_id, column_id, grade_scale, payload,
       base_version, created_at, state, code)
     SELECT value ->> 'id', value ->> 'entity', value ->> 'recordId', value ->> 'termId', value ->> 'courseId',
       value ->> 'studentId', value ->> 'columnId', value ->> 'gradeScale', value -> 'payload',
       value ->> 'baseVersion', value ->> 'createdAt', value ->> 'state', value ->> 'code'
     FROM json_each(?) WHERE true ORDER BY key
     ON CONFLICT (id) DO UPDATE SET base_version = excluded.base_version, state = excluded.state, code = excluded.code`,
    [JSON.stringify(changes)],
  );
}

export async function deleteChanges(transaction, changeIds) {
  await transaction.runStatement("DELETE FROM changes WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(changeIds),
  ]);
}
