"""Queries on versions and late conflicts."""

from collections.abc import Iterable

from pultino.bulk import get_table
from pultino.database import Base
from pultino.queries import TEACHER_ID, AnySelect, select_columns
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


SELECT_LATE_CONFLICTS = (
    select_columns(LateConflict, LateConflictSchema.model_fields)
    .where(LateConflict.teacher_id == TEACHER_ID, match_enrollments(LateConflict))
    .order_by(LateConflict.created_at, LateConflict.id)
)
