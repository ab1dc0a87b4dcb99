"""The route that monitoring and load balancers call."""

from typing import Literal

from fastapi import APIRouter

from pultino.dependencies import DatabaseSession
from pultino.errors import declare_errors
from pultino.schemas import ApiModel
from pultino.school.service import get_school

HEALTH_PATH = "/health"

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get(HEALTH_PATH, responses=declare_errors())
def check_health(session: DatabaseSession) -> Health:
    """Succeeds when the database is reachable and has its schema. Also available over plain HTTP."""
    get_school(session)
    return Health(status="ok")
