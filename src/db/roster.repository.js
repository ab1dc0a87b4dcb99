import { deleteUnexposedFields, listStudents, writeStudents } from "./student.repository";
import { listTerms } from "./term.repository";

function parseFlaggedRow(row) {
  return { ...row, isFlagged: Boolean(row.isFlagged) };
}

export async function readRosterRows(transaction) {
  const courses = await transaction.selectRows(
    `SELECT id, term_id AS termId, name, subject, kind, grade_scale AS gradeScale, server_version AS serverVersion,
       is_flagged AS isFlagged
     FROM courses`,
  );
  const enrollments = await transaction.selectRows(
    "SELECT course_id AS courseId, student_id AS studentId, is_flagged AS isFlagged FROM enrollments",
  );
  const columns = await transaction.selectRows(
    `SELECT id, course_id AS courseId, title, weight_percent AS weightPercent, sort_order AS "order",
       is_transferable AS isTransferable, is_flagged AS isFlagged
     FROM partial_columns ORDER BY id`,
  );
  return {
    terms: await listTerms(transaction),
    students: await listStudents(transaction),
    courses: courses.map(parseFlaggedRow),
    enrollments: enrollments.map(parseFlaggedRow),
    columns: columns.map((row) => ({ ...parseFlaggedRow(row), isTransferable: Boolean(row.isTransferable) })),
  };
}

/** Flags the rows of the download's term and of the terms no longer offered, then stores the download's unflagged. */
export async function replaceRoster(transaction, download) {
  await transaction.runStatement(
    "UPDATE courses SET is_flagged = 1 WHERE term_id IN (SELECT id FROM terms WHERE id = ? OR is_flagged)",
    [download.termId],
  );
  await transaction.runScript(`
    UPDATE enrollments SET is_flagged = 1 WHERE course_id IN (SELECT id FROM courses WHERE is_flagged);
    UPDATE partial_columns SET is_flagged = 1 WHERE course_id IN (SELECT id FROM courses WHERE is_flagged);
  `);
  await writeStudents(transaction, download.students);
  await deleteUnexposedFields(transaction, download.exposure);
  await transaction.runStatement(
    `INSERT OR REPLACE INTO courses (id, term_id, name, subject, kind, grade_scale, server_version)
     SELECT value ->> 'id', value ->> 'termId', value ->> 'name', value ->> 'subject', value ->> 'kind',
       value ->> 'gradeScale', value ->> 'serverVersion'
     FROM json_each(?)`,
    [JSON.stringify(download.courses)],
  );
  await transaction.runStatement(
    `INSERT OR REPLACE INTO enrollments (course_id, student_id)
     SELECT value ->> 'courseId', value ->> 'studentId' FROM json_each(?)`,
    [JSON.stringify(download.enrollments)],
  );
  await transaction.runStatement(
    `INSERT OR REPLACE INTO partial_columns (id, course_id, title, weight_percent, sort_order, is_transferable)
     SELECT value ->> 'id', value ->> 'courseId', value ->> 'title', value ->> 'weightPercent', value ->> 'order',
       value ->> 'isTransferable'
     FROM json_each(?)`,
    [JSON.stringify(download.columns)],
  );
}

/** The recordId of a target whose course, column or enrollment is flagged or not stored, or undefined. */
export async function findRemovedRecordId(transaction, targets) {
  const [row] = await transaction.selectRows(
    `SELECT value ->> 'recordId' AS recordId FROM json_each(?)
     WHERE value ->> 'courseId' IS NOT (SELECT id FROM courses WHERE id = value ->> 'courseId' AND NOT is_flagged)
       OR value ->> 'columnId' IS NOT (
         SELECT id FROM partial_columns WHERE id = value ->> 'columnId' AND NOT is_flagged
       )
       OR value ->> 'courseId' IS NOT NULL AND value ->> 'studentId' IS NOT (
         SELECT student_id FROM enrollments
         WHERE student_id = value ->> 'studentId' AND course_id = value ->> 'courseId' AND NOT is_flagged
       )`,
    [JSON.stringify(targets, ["recordId", "courseId", "studentId", "columnId"])],
  );
  return row?.recordId;
}

/** Deletes the flagged rows that no change refers to. A student who is kept only for a change keeps only the name. */
export async function pruneFlaggedRows(transaction) {
  await transaction.runScript(`
    DELETE FROM enrollments WHERE is_flagged AND NOT EXISTS (
      SELECT 1 FROM changes WHERE course_id = enrollments.course_id AND student_id = enrollments.student_id
    );
    DELETE FROM partial_columns
    WHERE is_flagged AND NOT EXISTS (SELECT 1 FROM changes WHERE column_id = partial_columns.id);
    DELETE FROM courses WHERE is_flagged AND NOT EXISTS (SELECT 1 FROM changes WHERE course_id = courses.id);
    DELETE FROM terms WHERE is_flagged AND NOT EXISTS (SELECT 1 FROM changes WHERE term_id = terms.id);
    DELETE FROM students WHERE id NOT IN (SELECT student_id FROM enrollments)
      AND NOT EXISTS (SELECT 1 FROM changes WHERE student_id = students.id);
    UPDATE students SET date_of_birth = NULL, photo_version = NULL, contacts = NULL
    WHERE id NOT IN (SELECT student_id FROM enrollments WHERE NOT is_flagged);
  `);
}
