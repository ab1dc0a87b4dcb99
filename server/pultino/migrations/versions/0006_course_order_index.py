"""Index a term's courses in the order of the administration pages' lists."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        "ix_courses_order",
        "courses",
        ["term_id", sa.text("lpad(year_group, 8, '0')"), sa.text("subject NULLS FIRST"), "name", "id"],
    )
