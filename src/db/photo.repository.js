/** Registers a file for each exposed photo, and lists those [{ studentId, photoVersion }] that are new or changed. */
export async function registerOutdatedPhotos(transaction) {
  await transaction.runStatement(
    "INSERT OR IGNORE INTO photos (student_id) SELECT id FROM students WHERE photo_version IS NOT NULL",
  );
  return transaction.selectRows(
    `SELECT id AS studentId, photo_version AS photoVersion FROM students JOIN photos ON student_id = id
     WHERE photo_version IS NOT NULL AND photo_version IS NOT stored_version`,
  );
}

export async function setStoredPhotoVersion(transaction, studentId, photoVersion) {
  await transaction.runStatement("UPDATE photos SET stored_version = ? WHERE student_id = ?", [
    photoVersion,
    studentId,
  ]);
}

/** Marks the photos that are no longer exposed as not stored, and returns their student IDs. */
export async function invalidateUnexposedPhotos(transaction) {
  const rows = await transaction.selectRows(
    `UPDATE photos SET stored_version = NULL
     WHERE student_id NOT IN (SELECT id FROM students WHERE photo_version IS NOT NULL)
     RETURNING student_id AS studentId`,
  );
  return rows.map((row) => row.studentId);
}

export async function unregisterPhotos(transaction, studentIds) {
  await transaction.runStatement("DELETE FROM photos WHERE student_id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(studentIds),
  ]);
}
