from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from typing import Literal, NamedTuple

from sqlalchemy import Select, exists, func, select
from sqlalchemy.orm import Session

from pultino.admin.listing import FilterValue, sort_naturally
from pultino.admin.queries.courses import CourseFilters, select_courses
from pultino.bulk import match_any
from pultino.grades.models import PartialColumn, PartialGrade
from pultino.roster.models import Course, Term
from pultino.roster.scope import IS_CLASS_TEACHER_COURSE

HAS_COLUMNS = exists().where(PartialColumn.course_id == Course.id, ~PartialColumn.is_archived)


class ColumnFilters(CourseFilters):
    state: Literal["", "without_columns"] = ""
    column: FilterValue = ""


class ColumnSummary(NamedTuple):
    column_count: int
    own_count: int
    course_count: int
    min_weight_percent: int | None
    max_weight_percent: int | None


def select_subject_courses(filters: ColumnFilters) -> Select[Course]:
    statement = select_courses(filters).where(~IS_CLASS_TEACHER_COURSE)
    if filters.column:
        statement = statement.where(HAS_COLUMNS.where(PartialColumn.title == filters.column))
    return statement.where(~HAS_COLUMNS) if filters.state else statement


def select_filtered_columns(filters: ColumnFilters) -> Select[PartialColumn]:
    """Select the column with the title filters.column of each course that matches filters."""
    # The join applies the title, so a filter on it would read the same columns twice.
    courses = select_subject_courses(filters.model_copy(update={"column": ""})).order_by(None).subquery()
    statement = select(PartialColumn).filter_by(title=filters.column, is_archived=False)
    return statement.join(courses, courses.c.id == PartialColumn.course_id)


def summarize_filtered_columns(session: Session, filters: ColumnFilters) -> ColumnSummary:
    statement = select_filtered_columns(filters).with_only_columns(
        func.count(),
        func.count().filter(PartialColumn.source == "administrator"),
        func.count(PartialColumn.course_id.distinct()),
        func.min(PartialColumn.weight_percent),
        func.max(PartialColumn.weight_percent),
    )
    return ColumnSummary(*session.execute(statement).one())


def list_column_titles(session: Session, term_id: str) -> list[str]:
    """Step through the index from title to title. DISTINCT would read every column of the term."""
    first_title = (
        select(PartialColumn.title)
        .join(Course)
        .where(Course.term_id == term_id, ~PartialColumn.is_archived)
        .order_by(PartialColumn.title)
        .limit(1)
    )
    titles = select(first_title.scalar_subquery().label("title")).cte(recursive=True)
    next_title = first_title.where(PartialColumn.title > titles.c.title).scalar_subquery()
    all_titles = titles.union_all(select(next_title).where(titles.c.title.is_not(None)))
    return sort_naturally(session.scalars(select(all_titles.c.title)))


def get_columns_by_course_id(
    session: Session, course_ids: Iterable[str], is_archived: bool = False
) -> defaultdict[str, list[PartialColumn]]:
    columns = session.scalars(
        select(PartialColumn)
        .where(match_any(PartialColumn.course_id, course_ids), PartialColumn.is_archived == is_archived)
        .order_by(PartialColumn.order, PartialColumn.id)
    )
    columns_by_course_id = defaultdict(list)
    for column in columns:
        columns_by_course_id[column.course_id].append(column)
    return columns_by_course_id


def count_grades_by_column_id(session: Session, course_id: str) -> Counter[str]:
    rows = session.execute(
        select(PartialGrade.column_id, func.count())
        .where(PartialGrade.course_id == course_id)
        .group_by(PartialGrade.column_id)
    )
    return Counter(dict(rows.all()))


def find_source_courses(session: Session, courses: Sequence[Course], previous_term: Term) -> dict[str, Course]:
    """Return, by course ID, the course of previous_term whose columns the course inherits.

    It has the same subject and year group. Among those, the one with the same name is preferred.
    """
    candidates_by_group = defaultdict(list)
    for candidate in session.scalars(select_courses(CourseFilters(term=previous_term.id)).where(HAS_COLUMNS)):
        candidates_by_group[candidate.subject, candidate.year_group].append(candidate)
    return {
        course.id: next((candidate for candidate in candidates if candidate.name == course.name), candidates[0])
        for course in courses
        if (candidates := candidates_by_group[course.subject, course.year_group])
    }
