"""The list of courses with their columns, and the two actions on all courses that match its filters."""

from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from pultino.admin.column_forms import parse_column_rows
from pultino.admin.column_sets import ColumnDefinition, apply_column_sets, copy_previous_columns
from pultino.admin.context import AdminContext, RequestContext
from pultino.admin.course_columns import check_unique_titles
from pultino.admin.errors import FormError, RefusalError
from pultino.admin.i18n import translate_message as _
from pultino.admin.listing import fetch_page
from pultino.admin.models import ActionKind
from pultino.admin.queries.columns import (
    ColumnFilters,
    find_source_courses,
    get_columns_by_course_id,
    list_column_titles,
    select_subject_courses,
)
from pultino.admin.queries.courses import get_course_filter_choices
from pultino.admin.queries.terms import find_previous_term, resolve_term_id
from pultino.roster.models import Term

router = APIRouter(prefix="/columns")


def resolve_filters(context: AdminContext, filters: Annotated[ColumnFilters, Query()]) -> ColumnFilters:
    filters.term = resolve_term_id(context.session, filters.term)
    return filters


Filters = Annotated[ColumnFilters, Depends(resolve_filters)]


def require_previous_term(context: RequestContext, filters: ColumnFilters) -> Term:
    previous_term = find_previous_term(context.session, filters.term)
    if previous_term is None:
        raise RefusalError(_("There is no earlier term to copy from."))
    return previous_term


def complete_bulk_action(context: RequestContext, kind: ActionKind, course_count: int) -> Response:
    # The filter for courses without columns would now hide the result.
    context.next_query.pop("state", None)
    return context.complete_action(kind, "/columns", count=course_count)


def parse_definitions(context: RequestContext) -> list[ColumnDefinition]:
    rows_by_key = parse_column_rows(context.form)
    if not rows_by_key:
        raise FormError({"form": _("Enter at least one column.")})
    title_by_key = {key: row.title for key, row in rows_by_key.items()}
    check_unique_titles(title_by_key, list(title_by_key.values()))
    return [
        ColumnDefinition(row.title, row.weight_percent, row.state != "shown", "administrator")
        for row in rows_by_key.values()
    ]


@router.get("")
def show_columns(context: AdminContext, filters: Filters) -> Response:
    page = fetch_page(context.session, select_subject_courses(filters), filters.page)
    return context.render_page(
        "columns",
        page=page,
        filters=filters,
        choices=get_course_filter_choices(context.session),
        column_titles=list_column_titles(context.session, filters.term),
        columns_by_course_id=get_columns_by_course_id(context.session, [course.id for (course,) in page.rows]),
        previous_term=find_previous_term(context.session, filters.term),
    )


@router.get("/apply")
def show_column_set(context: AdminContext, filters: Filters) -> Response:
    return context.render_page(
        "columns_apply",
        page=fetch_page(context.session, select_subject_courses(filters), page_number=1),
        term=context.session.get_one(Term, filters.term),
    )


@router.post("/apply")
def submit_column_set(context: AdminContext, filters: Filters) -> Response:
    courses = context.session.scalars(select_subject_courses(filters)).all()
    try:
        apply_column_sets(context.session, dict.fromkeys(courses, parse_definitions(context)))
    except FormError as error:
        return show_column_set(context.with_error(error), filters)
    return complete_bulk_action(context, "columns_applied", len(courses))


@router.get("/copy")
def preview_copy(context: AdminContext, filters: Filters) -> Response:
    previous_term = require_previous_term(context, filters)
    page = fetch_page(context.session, select_subject_courses(filters), filters.page)
    sources = find_source_courses(context.session, [course for (course,) in page.rows], previous_term)
    return context.render_page(
        "columns_copy",
        page=page,
        filters=filters,
        previous_term=previous_term,
        source_by_course_id=sources,
        columns_by_course_id=get_columns_by_course_id(context.session, [source.id for source in sources.values()]),
    )


@router.post("/copy")
def submit_copy(context: AdminContext, filters: Filters) -> Response:
    courses = context.session.scalars(select_subject_courses(filters)).all()
    try:
        course_count = copy_previous_columns(context.session, courses, require_previous_term(context, filters))
    except FormError as error:
        return preview_copy(context.with_error(error), filters)
    return complete_bulk_action(context, "columns_copied", course_count)
