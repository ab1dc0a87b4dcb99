// is_flagged marks a row that the last download lacked. It stays only while a change refers to it.
export const initialSchema = `
  CREATE TABLE metadata (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;

  CREATE TABLE terms (
    id TEXT PRIMARY KEY,
    school_year TEXT NOT NULL,
    half INTEGER NOT NULL,
    grade_entry_open INTEGER NOT NULL,
    is_current INTEGER NOT NULL,
    is_flagged INTEGER NOT NULL DEFAULT 0,
    etag TEXT,
    server_epoch TEXT,
    colleague_absences TEXT NOT NULL DEFAULT '[]',
    external_absence_totals TEXT NOT NULL DEFAULT '[]',
    untransferable_record_ids TEXT NOT NULL DEFAULT '[]'
  ) STRICT;

  CREATE TABLE courses (
    id TEXT PRIMARY KEY,
    term_id TEXT NOT NULL REFERENCES terms,
    name TEXT NOT NULL,
    subject TEXT,
    kind TEXT NOT NULL,
    grade_scale TEXT NOT NULL,
    server_version INTEGER NOT NULL,
    is_flagged INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE students (
    id TEXT PRIMARY KEY,
    first_name TEXT NOT NULL,
    last_name TEXT NOT NULL,
    class_label TEXT NOT NULL,
    date_of_birth TEXT,
    photo_version TEXT,
    contacts TEXT
  ) STRICT;

  CREATE TABLE enrollments (
    student_id TEXT NOT NULL REFERENCES students,
    course_id TEXT NOT NULL REFERENCES courses,
    is_flagged INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (student_id, course_id)
  ) STRICT;

  CREATE TABLE partial_columns (
    id TEXT PRIMARY KEY,
    course_id TEXT NOT NULL REFERENCES courses,
    title TEXT NOT NULL,
    weight_percent INTEGER NOT NULL,
    sort_order INTEGER NOT NULL,
    is_transferable INTEGER NOT NULL,
    is_flagged INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE records (
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    term_id TEXT NOT NULL REFERENCES terms ON DELETE CASCADE,
    payload TEXT NOT NULL,
    version INTEGER NOT NULL,
    author TEXT,
    details TEXT NOT NULL,
    PRIMARY KEY (record_id, entity)
  ) STRICT;

  -- The keys of the teacher's applied deletes, which a restored server could have lost.
  CREATE TABLE tombstones (
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    term_id TEXT NOT NULL REFERENCES terms ON DELETE CASCADE,
    PRIMARY KEY (record_id, entity)
  ) STRICT;

  CREATE TABLE changes (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    term_id TEXT NOT NULL REFERENCES terms,
    course_id TEXT REFERENCES courses,
    student_id TEXT REFERENCES students,
    column_id TEXT REFERENCES partial_columns,
    grade_scale TEXT,
    payload TEXT NOT NULL,
    base_version INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('pending', 'sent', 'conflict', 'rejected')),
    code TEXT
  ) STRICT;

  CREATE INDEX changes_by_record ON changes (record_id);

  -- A row exists before its file does and is deleted after it, so that no file is ever untracked.
  CREATE TABLE photos (
    student_id TEXT PRIMARY KEY,
    stored_version TEXT
  ) STRICT;
`;
