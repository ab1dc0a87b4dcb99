"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "absence_mode_settings",
        sa.Column("stage", sa.Text(), nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("stage", name=op.f("pk_absence_mode_settings")),
    )
    op.create_table(
        "admin_actions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("author_username", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_actions")),
    )
    op.create_index(op.f("ix_admin_actions_at"), "admin_actions", ["at"], unique=False)
    op.create_table(
        "administrators",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("last_sign_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_administrators")),
        sa.UniqueConstraint("username", name=op.f("uq_administrators_username")),
    )
    op.create_table(
        "job_runs",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "last_exchange",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("school_number", sa.Text(), nullable=True),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("succeeded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("server_epoch", sa.Uuid(), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("ck_last_exchange_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_last_exchange")),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("encrypted_body", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), server_default="queued", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_table(
        "school",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("server_epoch", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("licence_number", sa.Text(), nullable=True),
        sa.Column("licence_valid_until", sa.Date(), nullable=True),
        sa.Column("exposes_photos", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("exposes_date_of_birth", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("exposes_phone", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("exposes_email", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("exposes_guardian", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_school_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_school")),
    )
    op.create_table(
        "school_system_connection",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("base_url", sa.Text(), nullable=False),
        sa.Column("schema_name", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("encrypted_password", sa.Text(), nullable=False),
        sa.Column("certificate_trust", sa.Text(), nullable=False),
        sa.Column("certificate_pem", sa.Text(), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("ck_school_system_connection_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_school_system_connection")),
    )
    op.create_table(
        "students",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("last_name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("class_label", sa.Text(), nullable=False),
        sa.Column("date_of_birth", sa.Date(), nullable=True),
        sa.Column(
            "contacts", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("photo_version", sa.Text(), nullable=True),
        sa.Column("photo_source", sa.Text(), nullable=True),
        sa.Column("is_photo_withheld", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_students")),
    )
    op.create_index(op.f("ix_students_last_name"), "students", ["last_name"], unique=False)
    op.create_table(
        "teachers",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("short_code", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("display_name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("last_name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("is_active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teachers")),
    )
    op.create_table(
        "terms",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("school_year", sa.Text(), nullable=False),
        sa.Column("half", sa.Integer(), nullable=False),
        sa.Column("grade_entry_open", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_current", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_offered", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_terms")),
    )
    op.create_table(
        "throttle_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_throttle_counters")),
    )
    op.create_table(
        "absence_total_states",
        sa.Column("scope_id", sa.Text(), nullable=False),
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("measure", sa.Text(), nullable=False),
        sa.Column("term_id", sa.Text(), nullable=False),
        sa.Column("field_id", sa.Text(), nullable=False),
        sa.Column("total_hours", sa.Integer(), nullable=False),
        sa.Column("transferred_hours", sa.Integer(), nullable=False),
        sa.Column("pending_total_hours", sa.Integer(), nullable=True),
        sa.Column("pending_transferred_hours", sa.Integer(), nullable=True),
        sa.Column("pending_revision", sa.BigInteger(), nullable=True),
        sa.Column("unattributed_hours", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_absence_total_states_student_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["term_id"], ["terms.id"], name=op.f("fk_absence_total_states_term_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("scope_id", "student_id", "measure", name=op.f("pk_absence_total_states")),
    )
    op.create_index(op.f("ix_absence_total_states_term_id"), "absence_total_states", ["term_id"], unique=False)
    op.create_table(
        "account_mappings",
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("teacher_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["teacher_id"], ["teachers.id"], name=op.f("fk_account_mappings_teacher_id")),
        sa.PrimaryKeyConstraint("username", name=op.f("pk_account_mappings")),
    )
    op.create_table(
        "admin_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("administrator_id", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("flash_message", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["administrator_id"],
            ["administrators.id"],
            name=op.f("fk_admin_sessions_administrator_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_admin_sessions")),
    )
    op.create_index(op.f("ix_admin_sessions_administrator_id"), "admin_sessions", ["administrator_id"], unique=False)
    op.create_table(
        "courses",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("term_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("subject", sa.Text(collation="und-x-icu"), nullable=True),
        sa.Column("year_group", sa.Text(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("grade_scale", sa.Text(), nullable=False),
        sa.Column("server_version", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("is_active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.ForeignKeyConstraint(["term_id"], ["terms.id"], name=op.f("fk_courses_term_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
    )
    op.create_index(op.f("ix_courses_term_id"), "courses", ["term_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("platform_identifier", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("paired_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["teacher_id"], ["teachers.id"], name=op.f("fk_devices_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_teacher_id"), "devices", ["teacher_id"], unique=False)
    op.create_table(
        "student_details_states",
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("exposure", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_student_details_states_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("student_id", name=op.f("pk_student_details_states")),
    )
    op.create_table(
        "transferred_absences",
        sa.Column("absence_id", sa.Uuid(), nullable=False),
        sa.Column("term_id", sa.Text(), nullable=False),
        sa.Column("hours", sa.Integer(), nullable=False),
        sa.Column("excused", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["term_id"], ["terms.id"], name=op.f("fk_transferred_absences_term_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("absence_id", name=op.f("pk_transferred_absences")),
    )
    op.create_index(op.f("ix_transferred_absences_term_id"), "transferred_absences", ["term_id"], unique=False)
    op.create_table(
        "absences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("hours", sa.Integer(), nullable=False),
        sa.Column("excused", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.CheckConstraint("hours BETWEEN 1 AND 12", name=op.f("ck_absences_hours_range")),
        sa.ForeignKeyConstraint(["author_id"], ["teachers.id"], name=op.f("fk_absences_author_id")),
        sa.ForeignKeyConstraint(["course_id"], ["courses.id"], name=op.f("fk_absences_course_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["student_id"], ["students.id"], name=op.f("fk_absences_student_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_absences")),
    )
    op.create_index(op.f("ix_absences_course_id"), "absences", ["course_id"], unique=False)
    op.create_index(op.f("ix_absences_student_id"), "absences", ["student_id"], unique=False)
    op.create_table(
        "change_results",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column("sync_event_id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Text(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Text(), nullable=False),
        sa.Column("course_id", sa.Text(), nullable=True),
        sa.Column("student_id", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=True),
        sa.Column("old_payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("old_author", sa.Text(), nullable=True),
        sa.Column("new_payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_change_results_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", "change_id", name=op.f("pk_change_results")),
    )
    op.create_index(op.f("ix_change_results_course_id"), "change_results", ["course_id"], unique=False)
    op.create_index(op.f("ix_change_results_student_id"), "change_results", ["student_id"], unique=False)
    op.create_index(op.f("ix_change_results_sync_event_id"), "change_results", ["sync_event_id"], unique=False)
    op.create_table(
        "course_assignments",
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("teacher_id", sa.Text(), nullable=False),
        sa.Column("is_imported", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("access_override", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_course_assignments_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["teacher_id"], ["teachers.id"], name=op.f("fk_course_assignments_teacher_id")),
        sa.PrimaryKeyConstraint("course_id", "teacher_id", name=op.f("pk_course_assignments")),
    )
    op.create_index(op.f("ix_course_assignments_teacher_id"), "course_assignments", ["teacher_id"], unique=False)
    op.create_table(
        "course_exchange_states",
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("results_digest", sa.Text(), nullable=False),
        sa.Column("settled_version", sa.BigInteger(), nullable=True),
        sa.Column("has_missing_cells", sa.Boolean(), nullable=False),
        sa.Column("untransferable_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_course_exchange_states_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("course_id", name=op.f("pk_course_exchange_states")),
    )
    op.create_table(
        "enrollments",
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_enrollments_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["student_id"], ["students.id"], name=op.f("fk_enrollments_student_id")),
        sa.PrimaryKeyConstraint("course_id", "student_id", name=op.f("pk_enrollments")),
    )
    op.create_index(op.f("ix_enrollments_student_id"), "enrollments", ["student_id"], unique=False)
    op.create_table(
        "field_exchange_states",
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("field_name", sa.Text(), nullable=False),
        sa.Column("field_id", sa.Text(), nullable=False),
        sa.Column("is_present", sa.Boolean(), nullable=False),
        sa.Column("base_value", sa.Text(), nullable=True),
        sa.Column("base_revision", sa.BigInteger(), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.Column("pending_value", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_field_exchange_states_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("course_id", "student_id", "field_name", name=op.f("pk_field_exchange_states")),
    )
    op.create_table(
        "late_conflicts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Text(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Text(), nullable=False),
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("value", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_late_conflicts_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["student_id"], ["students.id"], name=op.f("fk_late_conflicts_student_id")),
        sa.ForeignKeyConstraint(["teacher_id"], ["teachers.id"], name=op.f("fk_late_conflicts_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_late_conflicts")),
    )
    op.create_index(op.f("ix_late_conflicts_course_id"), "late_conflicts", ["course_id"], unique=False)
    op.create_index(op.f("ix_late_conflicts_teacher_id"), "late_conflicts", ["teacher_id"], unique=False)
    op.create_table(
        "pairing_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("teacher_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by_device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["teacher_id"], ["teachers.id"], name=op.f("fk_pairing_codes_teacher_id")),
        sa.ForeignKeyConstraint(["used_by_device_id"], ["devices.id"], name=op.f("fk_pairing_codes_used_by_device_id")),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_pairing_codes")),
    )
    op.create_index(op.f("ix_pairing_codes_teacher_id"), "pairing_codes", ["teacher_id"], unique=False)
    op.create_table(
        "partial_columns",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("weight_percent", sa.Integer(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_archived", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint("weight_percent BETWEEN 0 AND 100", name=op.f("ck_partial_columns_weight_percent_range")),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_partial_columns_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partial_columns")),
    )
    op.create_index(op.f("ix_partial_columns_course_id"), "partial_columns", ["course_id"], unique=False)
    op.create_table(
        "plan_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("from_teacher_id", sa.Text(), nullable=False),
        sa.Column("to_teacher_id", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("offered_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rows", sa.Integer(), nullable=False),
        sa.Column("cols", sa.Integer(), nullable=False),
        sa.Column("seats", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_plan_shares_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["from_teacher_id"], ["teachers.id"], name=op.f("fk_plan_shares_from_teacher_id")),
        sa.ForeignKeyConstraint(["to_teacher_id"], ["teachers.id"], name=op.f("fk_plan_shares_to_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_shares")),
    )
    op.create_index(op.f("ix_plan_shares_course_id"), "plan_shares", ["course_id"], unique=False)
    op.create_index(op.f("ix_plan_shares_to_teacher_id"), "plan_shares", ["to_teacher_id"], unique=False)
    op.create_table(
        "report_grades",
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("numeric_value", sa.Numeric(precision=4, scale=2), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["teachers.id"], name=op.f("fk_report_grades_author_id")),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_report_grades_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["student_id"], ["students.id"], name=op.f("fk_report_grades_student_id")),
        sa.PrimaryKeyConstraint("course_id", "student_id", name=op.f("pk_report_grades")),
    )
    op.create_table(
        "seating_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("shared_from", sa.Text(), nullable=True),
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rows", sa.Integer(), nullable=False),
        sa.Column("cols", sa.Integer(), nullable=False),
        sa.Column("seats", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["teachers.id"], name=op.f("fk_seating_plans_author_id")),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_seating_plans_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["teachers.id"], name=op.f("fk_seating_plans_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_seating_plans")),
    )
    op.create_index(op.f("ix_seating_plans_course_id"), "seating_plans", ["course_id"], unique=False)
    op.create_index(op.f("ix_seating_plans_owner_id"), "seating_plans", ["owner_id"], unique=False)
    op.create_table(
        "sync_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("applied_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("conflict_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rejected_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_sync_events_device_id")),
        sa.ForeignKeyConstraint(["teacher_id"], ["teachers.id"], name=op.f("fk_sync_events_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sync_events")),
    )
    op.create_index(op.f("ix_sync_events_at"), "sync_events", ["at"], unique=False)
    op.create_index(op.f("ix_sync_events_device_id"), "sync_events", ["device_id"], unique=False)
    op.create_index(op.f("ix_sync_events_teacher_id"), "sync_events", ["teacher_id"], unique=False)
    op.create_table(
        "tombstones",
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Text(), nullable=False),
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["teachers.id"], name=op.f("fk_tombstones_author_id")),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_tombstones_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("entity", "record_id", name=op.f("pk_tombstones")),
    )
    op.create_index(op.f("ix_tombstones_course_id"), "tombstones", ["course_id"], unique=False)
    op.create_table(
        "unknown_outcomes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("term_id", sa.Text(), nullable=False),
        sa.Column("course_id", sa.Text(), nullable=True),
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("measure", sa.Text(), nullable=False),
        sa.Column("field_id", sa.Text(), nullable=False),
        sa.Column("previous_hours", sa.Integer(), nullable=False),
        sa.Column("submitted_hours", sa.Integer(), nullable=False),
        sa.Column("found_hours", sa.Integer(), nullable=False),
        sa.Column("is_withheld", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_resend_requested", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_unknown_outcomes_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_unknown_outcomes_student_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["term_id"], ["terms.id"], name=op.f("fk_unknown_outcomes_term_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unknown_outcomes")),
    )
    op.create_table(
        "warning_notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("grade", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("issued_on", sa.Date(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["teachers.id"], name=op.f("fk_warning_notices_author_id")),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_warning_notices_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["student_id"], ["students.id"], name=op.f("fk_warning_notices_student_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warning_notices")),
    )
    op.create_index(op.f("ix_warning_notices_course_id"), "warning_notices", ["course_id"], unique=False)
    op.create_table(
        "partial_grades",
        sa.Column("column_id", sa.Text(), nullable=False),
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("numeric_value", sa.Numeric(precision=4, scale=2), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["teachers.id"], name=op.f("fk_partial_grades_author_id")),
        sa.ForeignKeyConstraint(
            ["column_id"], ["partial_columns.id"], name=op.f("fk_partial_grades_column_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_partial_grades_course_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["student_id"], ["students.id"], name=op.f("fk_partial_grades_student_id")),
        sa.PrimaryKeyConstraint("column_id", "student_id", name=op.f("pk_partial_grades")),
    )
    op.create_index(op.f("ix_partial_grades_course_id"), "partial_grades", ["course_id"], unique=False)
    op.create_table(
        "withdrawn_notices",
        sa.Column("notice_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notice_id"], ["warning_notices.id"], name=op.f("fk_withdrawn_notices_notice_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("notice_id", name=op.f("pk_withdrawn_notices")),
    )
    op.execute("INSERT INTO school (id) VALUES (1)")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
