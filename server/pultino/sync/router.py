from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Header, Query, Response, status
from sqlalchemy import text

from pultino.auth.dependencies import CALLER_ERROR_CODES, AuthorizedCaller
from pultino.dependencies import AppIntegrations, DatabaseSession
from pultino.devices.service import record_last_sync
from pultino.errors import declare_errors
from pultino.schemas import Identifier
from pultino.sync.download import read_download
from pultino.sync.models import Entity
from pultino.sync.schemas import Download, UploadRequest, UploadResponse
from pultino.sync.upload.service import process_upload

EXCHANGED_ENTITIES: tuple[Entity, ...] = ("partialGrade", "reportGrade", "absence", "warning")
COMMIT_ASYNCHRONOUSLY = text("SET LOCAL synchronous_commit = off")

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post(
    "/changes",
    response_model=UploadResponse,
    responses={
        status.HTTP_423_LOCKED: {
            "model": UploadResponse,
            "description": "At least one change was rejected with term_locked. The others were processed.",
        },
        **declare_errors(*CALLER_ERROR_CODES),
    },
)
def upload_changes(
    request: UploadRequest,
    caller: AuthorizedCaller,
    session: DatabaseSession,
    integrations: AppIntegrations,
    background_tasks: BackgroundTasks,
) -> Response:
    """Returns one result per change, in order. A replayed change gets its first result."""
    results = process_upload(session, caller, request.changes)
    if any(
        result["status"] == "applied" and change.entity in EXCHANGED_ENTITIES
        for change, result in zip(request.changes, results, strict=True)
    ):
        background_tasks.add_task(integrations.job_queue.request_reconciliation)
    is_term_locked = any(result["code"] == "term_locked" for result in results)
    status_code = status.HTTP_423_LOCKED if is_term_locked else status.HTTP_200_OK
    return Response(UploadResponse(results=results).model_dump_json(), status_code, media_type="application/json")


@router.get(
    "/download",
    response_model=Download,
    responses={
        status.HTTP_200_OK: {"headers": {"ETag": {"required": True, "schema": {"type": "string"}}}},
        status.HTTP_304_NOT_MODIFIED: {"description": "The body would have the ETag in If-None-Match."},
        **declare_errors(*CALLER_ERROR_CODES, "not_found"),
    },
)
def download_term(
    caller: AuthorizedCaller,
    session: DatabaseSession,
    term_id: Annotated[Identifier | None, Query(alias="term", description="Defaults to the current term.")] = None,
    known_etags: Annotated[str, Header(alias="If-None-Match")] = "",
) -> Response:
    """Returns one consistent snapshot of the caller's scope in a term."""
    # A device downloads after its uploads, so this time tells the administrator that none was left unsent.
    record_last_sync(session, caller.device_id)
    # A crash of PostgreSQL can then lose only that time, and the download does not wait for the disk.
    session.execute(COMMIT_ASYNCHRONOUSLY)
    session.commit()
    etag, body = read_download(session, caller.teacher_id, term_id, known_etags)
    if body is None:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers={"ETag": etag})
    return Response(body, media_type="application/json", headers={"ETag": etag})
