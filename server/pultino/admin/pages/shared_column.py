"""The column that the list of courses is filtered by, edited in all of these courses."""

from fastapi import APIRouter, Response
from starlette.exceptions import HTTPException

from pultino.admin.context import AdminContext, RequestContext
from pultino.admin.errors import FormError
from pultino.admin.forms import parse_form
from pultino.admin.listing import fetch_page
from pultino.admin.pages.columns import Filters
from pultino.admin.queries.columns import (
    ColumnFilters,
    ColumnSummary,
    select_subject_courses,
    summarize_filtered_columns,
)
from pultino.admin.shared_columns import ColumnChange, change_columns
from pultino.roster.models import Course, Term

router = APIRouter(prefix="/columns/edit")


def require_columns(context: RequestContext, filters: ColumnFilters) -> ColumnSummary:
    summary = summarize_filtered_columns(context.session, filters)
    if not summary.column_count:
        raise HTTPException(404, f"no course that matches the filters has the column {filters.column!r}")
    return summary


@router.get("")
def show_shared_column(context: AdminContext, filters: Filters) -> Response:
    summary = require_columns(context, filters)
    return context.render_page(
        "columns_edit",
        column_title=filters.column,
        summary=summary,
        page=fetch_page(context.session, select_subject_courses(filters), 1, summary.course_count),
        term=context.session.get_one(Term, filters.term),
    )


@router.post("")
def submit_shared_column(context: AdminContext, filters: Filters) -> Response:
    summary = require_columns(context, filters)
    course_ids = context.session.scalars(select_subject_courses(filters).with_only_columns(Course.id)).all()
    try:
        change = parse_form(ColumnChange, context.form)
        change_columns(context.session, course_ids, filters.column, change)
    except FormError as error:
        return show_shared_column(context.with_error(error), filters)
    # After a new title or a removal, the filter would match nothing.
    del context.next_query["column"]
    if change.state == "removed":
        return context.complete_action(
            "shared_column_removed", "/columns", column=filters.column, count=summary.own_count
        )
    return context.complete_action(
        "shared_column_changed", "/columns", column=filters.column, count=summary.course_count
    )
