from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.admin.listing import AnyRow, TermFilters, match_search
from pultino.queries import AnySelect
from pultino.roster.models import Course, Student, Teacher
from pultino.school_system.server_values import IS_WITHDRAWN_NOTICE
from pultino.warning_notices.models import WarningNotice


class NoticeFilters(TermFilters):
    state: Literal["", "not_issued"] = ""


def select_notices() -> AnySelect:
    """Select each notice, its student, its course, its author or None, and whether the school office withdrew it."""
    return (
        select(WarningNotice, Student, Course, Teacher, IS_WITHDRAWN_NOTICE.label("is_withdrawn"))
        .join_from(WarningNotice, Student, Student.id == WarningNotice.student_id)
        .join(Course, Course.id == WarningNotice.course_id)
        .outerjoin(Teacher, Teacher.id == WarningNotice.author_id)
        .order_by(Student.last_name, Student.first_name, WarningNotice.date.desc(), WarningNotice.id)
    )


def select_filtered_notices(filters: NoticeFilters) -> AnySelect:
    searched_columns = (Student.first_name, Student.last_name, Student.class_label, Course.name, Teacher.display_name)
    statement = select_notices().where(Course.term_id == filters.term, match_search(filters.search, *searched_columns))
    return statement.where(WarningNotice.issued_on.is_(None), ~IS_WITHDRAWN_NOTICE) if filters.state else statement


def get_notice_row(session: Session, notice_id: UUID) -> AnyRow:
    statement = select_notices().where(WarningNotice.id == notice_id).execution_options(populate_existing=True)
    return session.execute(statement).one()
