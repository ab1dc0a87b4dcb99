"""Queries on versions and late conflicts."""

from collections.abc import Collection, Iterable

from sqlalchemy.orm import Session

from pultino.bulk import get_table
from pultino.database import Base
from pultino.queries import AnySelect, fetch_schemas, select_columns
from pultino.roster.models import Teacher
from pultino.roster.scope import match_enrollments
from pultino.sync.models import LateConflict
from pultino.sync.schemas import LateConflictSchema


def select_versioned_records(model: type[Base], column_names: Iterable[str]) -> AnySelect:
    """Select column_names, the version, and the last writer's name as author."""
    table = get_table(model)
    return (
        select_columns(model, {*column_names, "version"})
        .add_columns(Teacher.display_name.label("author"))
        .outerjoin_from(table, Teacher, Teacher.id == table.c.author_id)
    )


def list_late_conflicts(session: Session, teacher_id: str, course_ids: Collection[str]) -> list[LateConflictSchema]:
    statement = (
        select_columns(LateConflict, LateConflictSchema.model_fields)
        .where(LateConflict.teacher_id == teacher_id, match_enrollments(LateConflict, course_ids))
        .order_by(LateConflict.created_at, LateConflict.id)
    )
    return fetch_schemas(session, LateConflictSchema, statement)
