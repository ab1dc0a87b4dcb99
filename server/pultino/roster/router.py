from fastapi import APIRouter

from pultino.auth.dependencies import CALLER_ERROR_CODES, AuthorizedCaller
from pultino.dependencies import DatabaseSession
from pultino.errors import declare_errors
from pultino.roster.queries import list_colleagues
from pultino.roster.schemas import TeacherSchema

router = APIRouter(tags=["roster"])


@router.get("/teachers", responses=declare_errors(*CALLER_ERROR_CODES))
def list_teachers(caller: AuthorizedCaller, session: DatabaseSession) -> list[TeacherSchema]:
    """Lists the active teachers other than the caller, sorted by display name."""
    return list_colleagues(session, caller.teacher_id)
