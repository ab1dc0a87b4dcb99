"""Every route of openapi.json, called for one teacher's resources by every kind of caller."""

from dataclasses import dataclass, field, replace
from datetime import timedelta
from uuid import uuid4

import pytest

from pultino.auth.hashing import hash_text
from pultino.devices.service import issue_pairing_code
from tests.support import builders
from tests.support.changes import build_grade_change
from tests.support.device_client import build_pair_request, build_session_request, create_session_headers
from tests.support.openapi import read_openapi_document
from tests.support.school_system import create_fake_integrations

OTHER_SECRET = "f" * 64
CALLERS_WITH_SECRET = ["owner", "pending device", "revoked device", "inactive teacher"]
CALLERS = [*CALLERS_WITH_SECRET, "anonymous", "expired token", "another device's token", "another teacher"]


def build_expectations(default_outcome, exceptions):
    return dict.fromkeys(CALLERS, default_outcome) | {"owner": "allowed"} | exceptions


STATUS_REFUSALS = {
    "pending device": "device_pending",
    "revoked device": "device_revoked",
    "inactive teacher": "teacher_inactive",
}
NEEDS_SECRET = build_expectations("device_unknown", dict.fromkeys(CALLERS_WITH_SECRET, "allowed"))
NEEDS_TOKEN = build_expectations("session_expired", STATUS_REFUSALS)

MATRIX = {
    "GET /health": build_expectations("allowed", {}),
    "POST /devices/pair": build_expectations("pairing_code_invalid", {}),
    "GET /devices/{id}": NEEDS_SECRET,
    "DELETE /devices/{id}": NEEDS_SECRET,
    "POST /sync/session": build_expectations("device_unknown", STATUS_REFUSALS),
    "POST /sync/changes": NEEDS_TOKEN | {"another teacher": "out_of_scope"},
    "GET /sync/download": NEEDS_TOKEN | {"another teacher": "no students"},
    "GET /students/{id}/photo": NEEDS_TOKEN | {"another teacher": "not_found"},
    "GET /teachers": NEEDS_TOKEN | {"another teacher": "allowed"},
    "POST /plans/{id}/share": NEEDS_TOKEN | {"another teacher": "not_found"},
}


@dataclass(frozen=True)
class Credentials:
    """What a caller has besides the teacher's password, which is never enough."""

    headers: dict = field(default_factory=dict)
    device_secret: str | None = None
    pairing_code: str = ""


@pytest.fixture
def integrations(job_queue):
    return create_fake_integrations(job_queue)


@pytest.fixture
def credentials(caller, session, settings, teacher, colleague, device):
    own_credentials = Credentials(create_session_headers(session, settings, device), builders.DEVICE_SECRET)

    def create_other_headers(device_teacher):
        other_device = builders.create_device(session, device_teacher, secret_hash=hash_text(OTHER_SECRET))
        return create_session_headers(session, settings, other_device)

    match caller:
        case "anonymous":
            return Credentials()
        case "expired token":
            return Credentials(create_session_headers(session, settings, device, lifetime=timedelta(minutes=-1)))
        case "another device's token":
            return Credentials(create_other_headers(teacher) | {"X-Device-Id": str(device.id)}, OTHER_SECRET)
        case "another teacher":
            return Credentials(create_other_headers(colleague), OTHER_SECRET)
        case "pending device" | "revoked device":
            builders.update_row(session, device, status=caller.removesuffix(" device"))
            return own_credentials
        case "inactive teacher":
            builders.update_row(session, teacher, is_active=False)
            return own_credentials
        case "owner":
            pairing_code, _ = issue_pairing_code(session, teacher.id)
            builders.create_licence(session)
            return replace(own_credentials, pairing_code=pairing_code)


@pytest.fixture
def call_route(client, credentials, session, settings, teacher, device, course, column, student):
    builders.update_school(session, exposes_photos=True)
    builders.create_photo(session, settings, student)
    id_by_resource = {
        "devices": device.id,
        "students": student.id,
        "plans": builders.create_plan(session, course, teacher).id,
    }
    body_by_path = {
        "/devices/pair": build_pair_request(credentials.pairing_code),
        "/sync/session": build_session_request(device, deviceSecret=credentials.device_secret or OTHER_SECRET),
        "/sync/changes": {"changes": [build_grade_change(column, student, "2")]},
        "/plans/{id}/share": {"shareId": str(uuid4()), "toTeacherId": builders.create_teacher(session).id},
    }
    secret_headers = {"X-Device-Secret": credentials.device_secret} if credentials.device_secret else {}

    def send_request(route, origin=settings.public_url):
        method, path = route.split()
        url = origin + path.format(id=id_by_resource.get(path.split("/")[1]))
        return client.request(method, url, headers=credentials.headers | secret_headers, json=body_by_path.get(path))

    return send_request


def get_outcome(response):
    if response.is_error:
        return response.json()["code"]
    if response.url.path == "/sync/changes":
        return response.json()["results"][0]["code"] or "allowed"
    if response.url.path == "/sync/download" and not response.json()["students"]:
        return "no students"
    return "allowed"


def test_matrix_has_an_entry_for_every_route():
    paths = read_openapi_document()["paths"]

    assert set(MATRIX) == {f"{method.upper()} {path}" for path in paths for method in paths[path]}


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route", MATRIX)
def test_route_gives_the_caller_the_expected_outcome(call_route, route, caller):
    assert get_outcome(call_route(route)) == MATRIX[route][caller]


@pytest.mark.parametrize("caller", ["owner"])
@pytest.mark.parametrize("route", [route for route in MATRIX if route != "GET /health"])
def test_route_refuses_plain_http(call_route, route):
    assert get_outcome(call_route(route, origin="http://testserver")) == "https_required"


@pytest.mark.parametrize("caller", ["owner"])
@pytest.mark.parametrize("route", MATRIX)
def test_response_must_not_be_cached(call_route, route):
    assert call_route(route).headers["Cache-Control"] == "no-store"
