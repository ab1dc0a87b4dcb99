"""Plans and offered shares as devices receive them."""

from collections.abc import Collection

from sqlalchemy import any_, func, select
from sqlalchemy.orm import Session

from pultino.queries import COURSE_IDS, TEACHER_ID, fetch_rows, select_columns
from pultino.roster.models import Course, Teacher
from pultino.roster.queries import get_student_ids_by_course
from pultino.roster.scope import SELECT_VISIBLE_STUDENT_IDS
from pultino.seating.models import PlanShare, SeatingPlan
from pultino.seating.rooms import unseat_other_students
from pultino.seating.schemas import OfferedShareSchema, PlanSchema
from pultino.sync.queries import select_versioned_records

IS_OWN_PLAN = (SeatingPlan.owner_id == TEACHER_ID) & (SeatingPlan.course_id == any_(COURSE_IDS))
COUNT_PLANS = select(func.count()).where(IS_OWN_PLAN)
SELECT_PLANS = (
    select_versioned_records(SeatingPlan, PlanSchema.model_fields).where(IS_OWN_PLAN).order_by(SeatingPlan.id)
)
SELECT_OFFERED_SHARES = (
    select_columns(PlanShare, OfferedShareSchema.model_fields)
    .add_columns(Teacher.display_name.label("from_teacher_name"), Course.name.label("course_name"))
    .join(Teacher, Teacher.id == PlanShare.from_teacher_id)
    .join(Course, Course.id == PlanShare.course_id)
    .where(PlanShare.to_teacher_id == TEACHER_ID, PlanShare.status == "offered")
    .order_by(PlanShare.offered_at, PlanShare.id)
)


def count_plans(session: Session, teacher_id: str, course_ids: Collection[str]) -> int:
    return session.execute(COUNT_PLANS, {"teacher_id": teacher_id, "course_ids": course_ids}).scalar_one()


def list_plans(session: Session, teacher_id: str, course_ids: Collection[str]) -> list[PlanSchema]:
    plans = fetch_rows(session, SELECT_PLANS, teacher_id=teacher_id, course_ids=course_ids)
    if not plans:
        return []
    student_ids = get_student_ids_by_course(session, course_ids)
    return [PlanSchema.model_validate(unseat_other_students(plan, student_ids[plan["course_id"]])) for plan in plans]


def list_offered_shares(session: Session, teacher_id: str) -> list[OfferedShareSchema]:
    """List the teacher's unanswered shares of all terms, since the receiver chooses the target course."""
    shares = fetch_rows(session, SELECT_OFFERED_SHARES, teacher_id=teacher_id)
    if not shares:
        return []
    student_ids = set(session.scalars(SELECT_VISIBLE_STUDENT_IDS, {"teacher_id": teacher_id}))
    return [OfferedShareSchema.model_validate(unseat_other_students(share, student_ids)) for share in shares]
