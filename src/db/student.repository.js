/** As in a download, a field without a value is absent. storedPhotoVersion is the version of the photo file. */
export async function listStudents(transaction) {
  const rows = await transaction.selectRows(
    `SELECT id, first_name AS firstName, last_name AS lastName, class_label AS classLabel,
       date_of_birth AS dateOfBirth, photo_version AS photoVersion, stored_version AS storedPhotoVersion, contacts
     FROM students LEFT JOIN photos ON student_id = id AND photo_version IS NOT NULL`,
  );
  return rows.map((row) => {
    const student = { ...row, contacts: row.contacts && JSON.parse(row.contacts) };
    return Object.fromEntries(Object.entries(student).filter(([, value]) => value !== null));
  });
}

export async function writeStudents(transaction, students) {
  await transaction.runStatement(
    `INSERT OR REPLACE INTO students (id, first_name, last_name, class_label, date_of_birth, photo_version, contacts)
     SELECT value ->> 'id', value ->> 'firstName', value ->> 'lastName', value ->> 'classLabel',
       value ->> 'dateOfBirth', value ->> 'photoVersion', value ->> 'contacts'
     FROM json_each(?)`,
    [JSON.stringify(students)],
  );
}

/** Deletes the switched-off fields of all students, so that those of other terms do not wait for their download. */
export async function deleteUnexposedFields(transaction, exposure) {
  await transaction.runStatement(
    `UPDATE students SET
       photo_version = iif(exposure ->> 'photos', photo_version, NULL),
       date_of_birth = iif(exposure ->> 'dateOfBirth', date_of_birth, NULL),
       contacts = (
         SELECT nullif(json_group_array(json(value)), '[]') FROM json_each(contacts)
         WHERE exposure ->> (value ->> 'kind')
       )
     FROM (SELECT ? AS exposure)`,
    [JSON.stringify(exposure)],
  );
}
