"""Offering a plan to a colleague, and the colleague's answer."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pultino.bulk import match_any
from pultino.errors import ApiError
from pultino.roster.models import Teacher
from pultino.roster.scope import SELECT_ASSIGNED_COURSE_IDS
from pultino.seating.models import PlanShare, SeatingPlan, ShareStatus
from pultino.seating.schemas import ShareRequest


def offer_plan(session: Session, teacher_id: str, plan_id: UUID, request: ShareRequest) -> PlanShare:
    """Store a snapshot of the plan. A repeated request returns the first share, even if the plan was deleted."""
    share = session.get(PlanShare, request.share_id) or insert_share(session, teacher_id, plan_id, request)
    if (share.from_teacher_id, share.plan_id, share.to_teacher_id) != (teacher_id, plan_id, request.to_teacher_id):
        raise ApiError("invalid_request", f"shareId {request.share_id} belongs to another share")
    return share


def insert_share(session: Session, teacher_id: str, plan_id: UUID, request: ShareRequest) -> PlanShare:
    plan = get_own_plan(session, teacher_id, plan_id)
    receiver = session.get(Teacher, request.to_teacher_id)
    if receiver is None or not receiver.is_active or receiver.id == teacher_id:
        raise ApiError("colleague_unavailable", f"toTeacherId {request.to_teacher_id} is not an active colleague")
    session.execute(
        insert(PlanShare)
        .values(id=request.share_id, from_teacher_id=teacher_id, to_teacher_id=receiver.id, status="offered")
        .values(plan_id=plan.id, course_id=plan.course_id)
        .values(name=plan.name, rows=plan.rows, cols=plan.cols, seats=plan.seats)
        .on_conflict_do_nothing()
    )
    return session.get_one(PlanShare, request.share_id)


def get_own_plan(session: Session, teacher_id: str, plan_id: UUID) -> SeatingPlan:
    statement = select(SeatingPlan).where(
        SeatingPlan.id == plan_id,
        SeatingPlan.owner_id == teacher_id,
        SeatingPlan.course_id.in_(SELECT_ASSIGNED_COURSE_IDS),
    )
    plan = session.scalar(statement, {"teacher_id": teacher_id})
    if plan is None:
        raise ApiError("not_found", f"the teacher has no plan {plan_id}")
    return plan


def answer_shares(session: Session, status_by_share_id: Mapping[str, ShareStatus]) -> None:
    for status in set(status_by_share_id.values()):
        share_ids = [share_id for share_id, answer in status_by_share_id.items() if answer == status]
        session.execute(update(PlanShare).where(match_any(PlanShare.id, share_ids)).values(status=status))
