"""Store each course's counts in their own table. The next exchange fills it."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.drop_column("course_exchange_states", "untransferable_count")
    op.create_table(
        "course_counts",
        sa.Column("course_id", sa.Text(), nullable=False),
        sa.Column("counted_version", sa.BigInteger(), nullable=False),
        sa.Column("waiting_count", sa.Integer(), nullable=False),
        sa.Column("untransferable_count", sa.Integer(), nullable=False),
        sa.Column("student_count", sa.Integer(), nullable=False),
        sa.Column("missing_report_grade_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_course_counts_course_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("course_id", name=op.f("pk_course_counts")),
    )
