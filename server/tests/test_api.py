"""The framework defaults that would lose or leak data, and the rules that hold for every route."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url
from starlette.testclient import WebSocketDenialResponse

from pultino.database import create_session_factory
from pultino.schemas import MAX_BODY_BYTES
from tests.support.changes import build_grade_change
from tests.support.database import listen_to_engine
from tests.support.device_client import JSON_HEADERS, build_session_request, get_error


@pytest.fixture
def client(app, settings):
    with TestClient(app, base_url=settings.public_url, raise_server_exceptions=False) as test_client:
        yield test_client


def assert_uncached_error(response, expected_status, expected_code):
    assert get_error(response) == (expected_status, expected_code)
    assert set(response.json()) == {"code", "message"}
    assert response.headers["Cache-Control"] == "no-store"


def test_failed_commit_is_a_500_and_not_an_applied_result(app, device_client, column, student):
    def violate_deferred_constraint(conn):
        conn.exec_driver_sql("CREATE TEMPORARY TABLE names (name text UNIQUE DEFERRABLE INITIALLY DEFERRED)")
        conn.exec_driver_sql("INSERT INTO names VALUES ('Mia Keller'), ('Mia Keller')")

    with listen_to_engine(app.state.session_factory, "commit", violate_deferred_constraint):
        response = device_client.post_changes(build_grade_change(column, student, "2"))

    assert_uncached_error(response, 500, "server_error")
    assert "Mia Keller" not in response.text


def test_validation_error_names_the_field_and_not_the_password(client):
    response = client.post("/sync/session", json={"username": "berg", "password": "hunter2"})

    assert_uncached_error(response, 422, "invalid_request")
    assert response.json()["message"] == "body.deviceId: Field required"


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=["syntax", "encoding", "depth"])
def test_malformed_json_is_an_invalid_request(client, content):
    assert_uncached_error(client.post("/devices/pair", content=content, headers=JSON_HEADERS), 422, "invalid_request")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_2_megabytes_is_refused_with_the_limit(device_client, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = device_client.send_request(
        "POST", "/sync/changes", JSON_HEADERS, content=iter([body]) if is_chunked else body
    )

    assert_uncached_error(response, 413, "request_too_large")
    assert str(MAX_BODY_BYTES) in response.json()["message"]


def test_body_of_exactly_2_megabytes_is_accepted(device_client):
    body = b'{"changes": []}'.ljust(MAX_BODY_BYTES)

    assert device_client.send_request("POST", "/sync/changes", JSON_HEADERS, content=body).status_code == 200


@pytest.mark.parametrize("path", ["/unknown", "/docs", "/redoc", "/openapi.json", "/teachers/"])
def test_path_outside_the_api_is_not_found(client, path):
    assert_uncached_error(client.get(path, follow_redirects=False), 404, "not_found")


def test_unsupported_method_has_an_error_body(client):
    assert_uncached_error(client.put("/teachers"), 405, "invalid_request")


@pytest.mark.parametrize("path", ["/sync/session", "/admin/login"])
def test_credentials_over_plain_http_are_refused(client, device, path):
    response = client.post(f"http://testserver{path}", json=build_session_request(device))

    assert_uncached_error(response, 400, "https_required")


def test_client_cannot_claim_https_with_a_header(client):
    response = client.get("http://testserver/teachers", headers={"X-Forwarded-Proto": "https"})

    assert get_error(response) == (400, "https_required")


def test_health_is_available_over_plain_http(client):
    assert client.get("http://testserver/health").json() == {"status": "ok"}


def test_health_fails_without_the_database(app, client, database_url):
    url = make_url(database_url)
    app.state.session_factory = create_session_factory(url.set(database=f"{url.database}_missing"))

    assert get_error(client.get("/health")) == (500, "server_error")


def test_websocket_without_tls_is_refused(client):
    with pytest.raises(WebSocketDenialResponse) as denial, client.websocket_connect("ws://testserver/admin/live"):
        pass

    assert get_error(denial.value) == (400, "https_required")
