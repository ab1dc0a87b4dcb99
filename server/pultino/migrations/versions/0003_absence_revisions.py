"""Store the revisions of the absence totals. The next exchange fills the table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "absence_total_states",
        sa.Column("has_lost_office_edit", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.create_table(
        "absence_revisions",
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("revisions", postgresql.JSONB(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_absence_revisions_student_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("student_id", name=op.f("pk_absence_revisions")),
    )
