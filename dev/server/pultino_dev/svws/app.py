"""The routes of SVWS-Server that the connector calls."""

from dataclasses import dataclass, field
from typing import Annotated

from fastapi import APIRouter, Body, Depends, FastAPI, Header, HTTPException, Request, Response
from fastapi.responses import PlainTextResponse, StreamingResponse
from pydantic_core import to_json

from pultino.database import JsonObject
from pultino_dev.svws import responses
from pultino_dev.svws.accounts import find_account
from pultino_dev.svws.enm_import import ImportRefusedError, apply_import
from pultino_dev.svws.records import RecordKind, iterate_records
from pultino_dev.svws.school import SCHEMA_NAME, SchoolStore, SvwsSchool, set_office_value

EXPORT_CHUNK_BYTES = 1024 * 1024


@dataclass
class SvwsFaults:
    error_status: int | None = None
    """Answer every route of the schema with this status."""
    lost_response_count: int = 0
    """Apply this many imports and answer each with 504, as a gateway does that lost the response."""
    delayed_import_count: int = 0
    """Answer this many imports with 504, and apply them only at apply_delayed_imports."""


@dataclass
class SvwsBackend:
    store: SchoolStore
    version: str = "1.5.2"
    faults: SvwsFaults = field(default_factory=SvwsFaults)
    received_imports: list[JsonObject] = field(default_factory=list)
    delayed_imports: list[JsonObject] = field(default_factory=list)
    stored_fields: list[tuple[str, int, str, object]] = field(default_factory=list)
    """(record kind, record ID, field, value) of every field that an import has stored."""

    def store_import(self, body: JsonObject) -> None:
        with self.store.edit_school() as school:
            self.stored_fields += apply_import(school.export, body)

    def apply_delayed_imports(self) -> None:
        while self.delayed_imports:
            self.store_import(self.delayed_imports.pop(0))


async def get_backend(request: Request) -> SvwsBackend:
    backend: SvwsBackend = request.app.state.backend
    return backend


Backend = Annotated[SvwsBackend, Depends(get_backend)]


async def get_school(backend: Backend) -> SvwsSchool:
    return backend.store.school


async def authenticate_account(
    schema: str, backend: Backend, authorization: Annotated[str, Header()] = ""
) -> JsonObject:
    if backend.faults.error_status:
        raise HTTPException(backend.faults.error_status, "Die Datenbank ist nicht erreichbar.")
    if schema != SCHEMA_NAME:
        raise HTTPException(403, "Unbekanntes Schema.")
    account = find_account(backend.store.school, authorization)
    if account is None:
        raise HTTPException(401, "")
    return account


School = Annotated[SvwsSchool, Depends(get_school)]
Account = Annotated[JsonObject, Depends(authenticate_account)]


async def require_permissions(account: Account) -> None:
    if not account["kompetenzen"]:
        raise HTTPException(403, "Der Benutzer hat keine Rechte.")


account_router = APIRouter(prefix="/db/{schema}", dependencies=[Depends(authenticate_account)])
permission_router = APIRouter(prefix="/db/{schema}", dependencies=[Depends(require_permissions)])


@account_router.get("/benutzer/angemeldet/daten")
def get_account(account: Account) -> JsonObject:
    return account


@account_router.get("/schule/stammdaten")
def describe_school(school: School) -> JsonObject:
    return responses.describe_school(school)


@account_router.get("/schule/telefonarten")
def list_phone_types() -> list[JsonObject]:
    return responses.PHONE_TYPES


@account_router.get("/schule/erzieherarten")
def list_guardian_types() -> list[JsonObject]:
    return responses.GUARDIAN_TYPES


@account_router.get("/lehrer")
def list_teachers(school: School) -> list[JsonObject]:
    return responses.list_teachers(school)


@account_router.get("/kurse/abschnitt/{term_id}")
def list_courses(term_id: int, school: School) -> list[JsonObject]:
    return responses.list_courses(school) if term_id == school.term_id else []


@account_router.post("/schueler/stammdaten")
def list_student_details(student_ids: Annotated[set[int], Body()], school: School) -> list[JsonObject]:
    return responses.list_student_details(school, student_ids)


@permission_router.get("/erzieher")
def list_guardians(school: School) -> list[JsonObject]:
    return school.guardians


@permission_router.get("/schueler/{student_id}/telefone")
def list_phones(student_id: int, school: School) -> list[JsonObject]:
    return [phone for phone in school.phones if phone["idSchueler"] == student_id]


@permission_router.get("/enm/v2/alle")
def export_school(backend: Backend) -> Response:
    with backend.store.lock:
        content = memoryview(to_json(backend.store.school.export))
    # After one large write, uvicorn would close the connection as idle while the client is still reading.
    chunks = (content[start : start + EXPORT_CHUNK_BYTES] for start in range(0, len(content), EXPORT_CHUNK_BYTES))
    return StreamingResponse(chunks, media_type="application/json")


@permission_router.post("/enm/v2/import", status_code=204)
def import_results(body: JsonObject, backend: Backend) -> None:
    backend.received_imports.append(body)
    if backend.faults.delayed_import_count:
        backend.faults.delayed_import_count -= 1
        backend.delayed_imports.append(body)
        raise HTTPException(504, "")
    try:
        backend.store_import(body)
    except ImportRefusedError as error:
        raise HTTPException(error.status_code, str(error)) from error
    if backend.faults.lost_response_count:
        backend.faults.lost_response_count -= 1
        raise HTTPException(504, "")


@permission_router.post("/office/{kind}/{record_id}/{field_name}", status_code=204)
def change_value_as_office(
    kind: RecordKind, record_id: int, field_name: str, body: JsonObject, backend: Backend
) -> None:
    """Not a route of SVWS-Server: it stands in for the office's desktop program."""
    with backend.store.edit_school() as school:
        for record_kind, record in iterate_records(school.export["schueler"]):
            if (record_kind, record["id"]) == (kind, record_id):
                set_office_value(record, field_name, body["value"])
                return
    raise HTTPException(404, f"{kind} id {record_id} is unknown")


def create_svws_app(backend: SvwsBackend) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.backend = backend
    app.include_router(account_router)
    app.include_router(permission_router)

    @app.get("/status/version")
    def get_version() -> str:
        return backend.version

    @app.exception_handler(HTTPException)
    def render_error(_request: Request, error: HTTPException) -> Response:
        # SVWS-Server labels its plain-text errors as JSON.
        return PlainTextResponse(error.detail, error.status_code, media_type="application/json")

    return app
