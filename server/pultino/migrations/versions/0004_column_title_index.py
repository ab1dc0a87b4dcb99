"""Index the titles of columns."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(op.f("ix_partial_columns_title"), "partial_columns", ["title"])
