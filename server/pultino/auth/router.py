from typing import Annotated

from fastapi import APIRouter, Depends
from sqlalchemy.orm import Session

from pultino.auth.access import ACCESS_ERROR_CODES
from pultino.auth.schemas import SessionRequest, SessionResponse
from pultino.auth.service import authenticate_teacher
from pultino.auth.tokens import TOKEN_LIFETIME, create_token
from pultino.database import POOL_OVERFLOW
from pultino.dependencies import AppIntegrations, AppSettings, get_session
from pultino.errors import declare_errors

router = APIRouter(tags=["sync"])

# Sign-ins have their own concurrency limit, so that a slow school system delays no other route.
SignInSession = Annotated[Session, Depends(get_session, scope="function", max_concurrency=POOL_OVERFLOW)]


@router.post(
    "/sync/session",
    responses=declare_errors(
        "device_unknown",
        *ACCESS_ERROR_CODES,
        "too_many_attempts",
        "invalid_credentials",
        "account_not_mapped",
        "school_system_unavailable",
    ),
)
def create_session(
    request: SessionRequest, session: SignInSession, settings: AppSettings, integrations: AppIntegrations
) -> SessionResponse:
    """Checks the device, then has the school system verify that the credentials are its teacher's."""
    caller = authenticate_teacher(session, settings, integrations.open_school_system, request)
    return SessionResponse(token=create_token(settings, caller), expires_in_seconds=int(TOKEN_LIFETIME.total_seconds()))
