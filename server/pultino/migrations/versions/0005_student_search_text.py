"""Store each student's name and class without case and diacritics, so that a search does not convert every row."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
        RETURN lower(unaccent('unaccent', value) COLLATE "und-x-icu")
        """
    )
    # A generated column needs an immutable function. fold_text is stable like unaccent, so that queries inline it.
    op.execute("CREATE FUNCTION fold_stored_text(value text) RETURNS text IMMUTABLE RETURN fold_text(value)")
    expression = sa.Computed("fold_stored_text(first_name || ' ' || last_name || ' ' || class_label)", persisted=True)
    op.add_column("students", sa.Column("search_text", sa.Text(), expression, nullable=False))
