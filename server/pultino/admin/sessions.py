"""Sessions of signed-in administrators. The database holds only a hash of the cookie's token."""

import hashlib
import hmac
import secrets
from datetime import UTC, datetime, timedelta

from fastapi import Request, Response
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from pultino.admin.models import Administrator, AdminSession

SESSION_COOKIE = "pultino_admin_session"
IDLE_TIMEOUT = timedelta(hours=1)
ABSOLUTE_TIMEOUT = timedelta(hours=12)
# An update locks the row until the commit, so updating in every request would serialize a browser's requests.
LAST_USE_RESOLUTION = timedelta(minutes=1)

IS_UNEXPIRED = (AdminSession.last_used_at > func.now() - IDLE_TIMEOUT) & (
    AdminSession.created_at > func.now() - ABSOLUTE_TIMEOUT
)


def derive_token(session_token: str, purpose: str) -> str:
    return hmac.new(session_token.encode(), purpose.encode(), hashlib.sha256).hexdigest()


def start_admin_session(
    session: Session, administrator: Administrator, request: Request, response: Response
) -> AdminSession:
    """Store a new session and set its cookie on the response."""
    session.execute(delete(AdminSession).where(~IS_UNEXPIRED))
    session_token = secrets.token_urlsafe(32)
    admin_session = AdminSession(token_hash=derive_token(session_token, "storage"), administrator=administrator)
    session.add(admin_session)
    response.set_cookie(
        SESSION_COOKIE, session_token, path=request.scope["root_path"], secure=True, httponly=True, samesite="lax"
    )
    return admin_session


def find_admin_session(session: Session, cookies: dict[str, str]) -> AdminSession | None:
    token_hash = derive_token(cookies.get(SESSION_COOKIE, ""), "storage")
    return session.scalar(select(AdminSession).where(AdminSession.token_hash == token_hash, IS_UNEXPIRED))


def extend_admin_session(admin_session: AdminSession) -> None:
    now = datetime.now(UTC)
    if now - admin_session.last_used_at > LAST_USE_RESOLUTION:
        admin_session.last_used_at = now


def get_csrf_token(request: Request) -> str:
    return derive_token(request.cookies[SESSION_COOKIE], "csrf")
