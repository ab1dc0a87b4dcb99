from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from pultino.auth.dependencies import CALLER_ERROR_CODES, AuthorizedCaller
from pultino.dependencies import DatabaseSession
from pultino.errors import declare_errors
from pultino.seating.schemas import ShareRequest, ShareResponse
from pultino.seating.shares import offer_plan

router = APIRouter(tags=["seating"])


@router.post("/plans/{id}/share", responses=declare_errors(*CALLER_ERROR_CODES, "not_found", "colleague_unavailable"))
def share_plan(
    plan_id: Annotated[UUID, Path(alias="id")],
    request: ShareRequest,
    caller: AuthorizedCaller,
    session: DatabaseSession,
) -> ShareResponse:
    """Offers a snapshot of the caller's plan to a colleague. Idempotent for one shareId."""
    share = offer_plan(session, caller.teacher_id, plan_id, request)
    return ShareResponse(id=share.id, status=share.status)
