"""Plans and offered shares as devices receive them."""

from collections.abc import Container, Iterable, Mapping

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from pultino.bulk import match_any
from pultino.queries import fetch_rows, select_columns
from pultino.roster.models import Course, Teacher
from pultino.roster.scope import select_visible_student_ids
from pultino.seating.models import PlanShare, SeatingPlan
from pultino.seating.rooms import unseat_other_students
from pultino.seating.schemas import OfferedShareSchema, PlanSchema
from pultino.sync.queries import select_versioned_records


def match_own_plans(teacher_id: str, course_ids: Iterable[str]) -> ColumnElement[bool]:
    return (SeatingPlan.owner_id == teacher_id) & match_any(SeatingPlan.course_id, course_ids)


def count_plans(session: Session, teacher_id: str, course_ids: Iterable[str]) -> int:
    return session.execute(select(func.count()).where(match_own_plans(teacher_id, course_ids))).scalar_one()


def list_plans(
    session: Session, teacher_id: str, student_ids_by_course: Mapping[str, Container[str]]
) -> list[PlanSchema]:
    statement = (
        select_versioned_records(SeatingPlan, PlanSchema.model_fields)
        .where(match_own_plans(teacher_id, student_ids_by_course))
        .order_by(SeatingPlan.id)
    )
    return [
        PlanSchema.model_validate(unseat_other_students(plan, student_ids_by_course[plan["course_id"]]))
        for plan in fetch_rows(session, statement)
    ]


def list_offered_shares(session: Session, teacher_id: str) -> list[OfferedShareSchema]:
    """List the teacher's unanswered shares of all terms, since the receiver chooses the target course."""
    statement = (
        select_columns(PlanShare, OfferedShareSchema.model_fields)
        .add_columns(Teacher.display_name.label("from_teacher_name"), Course.name.label("course_name"))
        .join(Teacher, Teacher.id == PlanShare.from_teacher_id)
        .join(Course, Course.id == PlanShare.course_id)
        .where(PlanShare.to_teacher_id == teacher_id, PlanShare.status == "offered")
        .order_by(PlanShare.offered_at, PlanShare.id)
    )
    shares = fetch_rows(session, statement)
    if not shares:
        return []
    student_ids = set(session.scalars(select_visible_student_ids(teacher_id)))
    return [OfferedShareSchema.model_validate(unseat_other_students(share, student_ids)) for share in shares]
