"""The column that the list of courses is filtered by, edited in all of these courses."""

from collections.abc import Sequence

from fastapi import APIRouter, Response
from starlette.exceptions import HTTPException

from pultino.admin.context import AdminContext, RequestContext
from pultino.admin.errors import FormError
from pultino.admin.forms import parse_form
from pultino.admin.listing import fetch_page
from pultino.admin.pages.columns import Filters
from pultino.admin.queries.columns import ColumnFilters, select_filtered_columns, select_subject_courses
from pultino.admin.shared_columns import ColumnChange, change_columns
from pultino.grades.models import PartialColumn
from pultino.roster.models import Term

router = APIRouter(prefix="/columns/edit")


def require_columns(context: RequestContext, filters: ColumnFilters) -> Sequence[PartialColumn]:
    columns = context.session.scalars(select_filtered_columns(filters)).all()
    if not columns:
        raise HTTPException(404, f"no course that matches the filters has the column {filters.column!r}")
    return columns


@router.get("")
def show_shared_column(context: AdminContext, filters: Filters) -> Response:
    return context.render_page(
        "columns_edit",
        columns=require_columns(context, filters),
        page=fetch_page(context.session, select_subject_courses(filters), page_number=1),
        term=context.session.get_one(Term, filters.term),
    )


@router.post("")
def submit_shared_column(context: AdminContext, filters: Filters) -> Response:
    columns = require_columns(context, filters)
    try:
        change = parse_form(ColumnChange, context.form)
        change_columns(context.session, [column.course_id for column in columns], filters.column, change)
    except FormError as error:
        return show_shared_column(context.with_error(error), filters)
    # After a new title or a removal, the filter would match nothing.
    del context.next_query["column"]
    if change.state == "removed":
        own_count = sum(column.source == "administrator" for column in columns)
        return context.complete_action("shared_column_removed", "/columns", column=filters.column, count=own_count)
    return context.complete_action("shared_column_changed", "/columns", column=filters.column, count=len(columns))
