"""The course filters that Access and Columns share."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import Select, SQLColumnExpression, select
from sqlalchemy.orm import Session

from pultino.admin.listing import FilterValue, TermFilters, match_search, sort_naturally
from pultino.admin.queries.terms import list_terms
from pultino.roster.models import COURSE_ORDER, Course, Term


class CourseFilters(TermFilters):
    year_group: FilterValue = ""
    subject: FilterValue = ""


@dataclass(frozen=True)
class CourseFilterChoices:
    terms: Sequence[Term]
    year_groups: list[str]
    subjects: list[str]


def get_course_filter_choices(session: Session) -> CourseFilterChoices:
    year_groups = session.scalars(select(Course.year_group).where(Course.is_active).distinct())
    subjects = session.scalars(select(Course.subject).where(Course.is_active).distinct().order_by(Course.subject))
    return CourseFilterChoices(list_terms(session), sort_naturally(year_groups), list(filter(None, subjects)))


def select_courses(filters: CourseFilters, *searched_texts: SQLColumnExpression[str]) -> Select[Course]:
    """The search covers the name, the subject and searched_texts."""
    statement = (
        select(Course)
        .where(Course.term_id == filters.term, Course.is_active)
        .where(match_search(filters.search, Course.name, Course.subject, *searched_texts))
        .order_by(*COURSE_ORDER)
    )
    if filters.year_group:
        statement = statement.where(Course.year_group == filters.year_group)
    if filters.subject:
        statement = statement.where(Course.subject == filters.subject)
    return statement
