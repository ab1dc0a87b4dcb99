"""Signed session tokens, bound to one teacher and one device."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from jose import JWTError, jwt

from pultino.encryption import derive_key
from pultino.errors import ApiError
from pultino.settings import Settings

TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
AUDIENCE = "pultino-sync"
KEY_PURPOSE = "session tokens"


class Caller(NamedTuple):
    teacher_id: str
    device_id: UUID
    sync_event_id: UUID


def create_token(settings: Settings, caller: Caller, lifetime: timedelta = TOKEN_LIFETIME) -> str:
    claims = {
        "sub": caller.teacher_id,
        "device": str(caller.device_id),
        "jti": str(caller.sync_event_id),
        "aud": AUDIENCE,
        "exp": datetime.now(UTC) + lifetime,
    }
    return jwt.encode(claims, derive_key(settings, KEY_PURPOSE), ALGORITHM)


def verify_token(settings: Settings, token: str) -> Caller:
    options = {"require_exp": True, "require_aud": True}
    try:
        claims = jwt.decode(token, derive_key(settings, KEY_PURPOSE), [ALGORITHM], options, AUDIENCE)
    # python-jose does not catch the RecursionError of a deeply nested token header.
    except (JWTError, RecursionError) as error:
        raise ApiError("session_expired", "the bearer token is invalid or expired") from error
    return Caller(claims["sub"], UUID(claims["device"]), UUID(claims["jti"]))
