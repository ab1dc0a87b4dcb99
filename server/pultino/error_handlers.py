"""Gives every error of the device API the body {code, message}."""

from collections.abc import Mapping

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from pultino.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorBody, ErrorCode, describe_validation_errors
from pultino.schemas import MAX_BODY_BYTES


def create_error_response(
    code: ErrorCode, message: str, headers: Mapping[str, str] | None = None, status_code: int | None = None
) -> JSONResponse:
    body = ErrorBody(code=code, message=message).model_dump()
    return JSONResponse(body, status_code or STATUS_BY_ERROR_CODE[code], headers)


def create_body_limit_response() -> JSONResponse:
    return create_error_response("request_too_large", f"the device API accepts at most {MAX_BODY_BYTES} bytes per body")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return create_error_response("invalid_request", describe_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        match error.status_code:
            case status.HTTP_400_BAD_REQUEST:
                return create_error_response("invalid_request", error.detail)
            case status.HTTP_404_NOT_FOUND:
                return create_error_response("not_found", error.detail)
            case status.HTTP_413_CONTENT_TOO_LARGE:
                return create_body_limit_response()
            case _:
                return create_error_response("invalid_request", error.detail, error.headers, error.status_code)

    # Starlette calls this handler outside all middleware, and then raises the error again for the server's log.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return create_error_response("server_error", "see the server's log", {"Cache-Control": "no-store"})
