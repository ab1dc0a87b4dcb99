"""Authentication of the routes that need a session token."""

from typing import Annotated

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pultino.auth.access import ACCESS_ERROR_CODES, check_access
from pultino.auth.tokens import Caller, verify_token
from pultino.dependencies import AppSettings, DatabaseSession
from pultino.errors import ApiError, ErrorCode

CALLER_ERROR_CODES: tuple[ErrorCode, ...] = ("session_expired", *ACCESS_ERROR_CODES)

bearer_header = HTTPBearer(scheme_name="SessionToken", auto_error=False)


async def verify_headers(
    settings: AppSettings,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_header)],
    device_id: Annotated[str, Header(alias="X-Device-Id", description="Must be the token's device ID.")] = "",
) -> Caller:
    if authorization is None:
        raise ApiError("session_expired", "the Authorization header has no bearer token")
    caller = verify_token(settings, authorization.credentials)
    if device_id.lower() != str(caller.device_id):
        raise ApiError("session_expired", "the bearer token was not issued to X-Device-Id")
    return caller


def get_caller(caller: Annotated[Caller, Depends(verify_headers)], session: DatabaseSession) -> Caller:
    check_access(session, caller)
    return caller


AuthorizedCaller = Annotated[Caller, Depends(get_caller)]
