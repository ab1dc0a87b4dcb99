"""Changes the column of one title in many courses at once."""

from collections.abc import Sequence
from typing import Literal

from pydantic import BaseModel
from sqlalchemy.orm import Session

from pultino.admin.column_forms import WeightPercent
from pultino.admin.course_columns import remove_columns
from pultino.admin.errors import FormError
from pultino.admin.forms import ShortText
from pultino.admin.i18n import translate_message as _
from pultino.admin.queries.columns import get_columns_by_course_id
from pultino.grades.models import PartialColumn
from pultino.sync.records import lock_courses


class ColumnChange(BaseModel):
    """None leaves that field of each column as it is."""

    title: ShortText | None = None
    weight_percent: WeightPercent | None = None
    state: Literal["shown", "hidden", "removed"] | None = None


def rename_columns(columns: Sequence[PartialColumn], other_columns: Sequence[PartialColumn], title: str) -> None:
    course_ids = {column.course_id for column in columns}
    if any(other.course_id in course_ids and other.title.casefold() == title.casefold() for other in other_columns):
        raise FormError({"title": _("Another column has this title.")})
    for column in columns:
        column.title = title


def change_columns(session: Session, course_ids: Sequence[str], title: str, change: ColumnChange) -> None:
    """The school system owns the title and the existence of its columns. Raises FormError before any write."""
    lock_courses(session, course_ids)
    all_columns = [column for columns in get_columns_by_course_id(session, course_ids).values() for column in columns]
    columns = [column for column in all_columns if column.title == title]
    own_columns = [column for column in columns if column.source == "administrator"]
    if change.state == "removed":
        remove_columns(session, own_columns)
        return
    if change.title:
        rename_columns(own_columns, [column for column in all_columns if column.title != title], change.title)
    for column in columns:
        if change.weight_percent is not None:
            column.weight_percent = change.weight_percent
        if change.state:
            column.is_hidden = change.state == "hidden"
