"""Every route of the admin application needs an administrator's session unless it is listed as public."""

import re
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from fastapi.routing import iter_route_contexts
from sqlalchemy import update

from pultino.admin.app import create_admin_app
from pultino.admin.models import AdminSession
from pultino.admin.sessions import IDLE_TIMEOUT, SESSION_COOKIE
from tests.support.admin_client import sign_in_new_administrator
from tests.support.builders import DEVICE_SECRET
from tests.support.device_client import create_session_headers

ROUTES = list(iter_route_contexts(create_admin_app().routes))
PUBLIC_PATHS = {"/login", "/static", "/static/inter.ttf"}
WEBSOCKET_PATHS = ["/live"]
PROTECTED_ROUTES = [route for route in ROUTES if route.path not in PUBLIC_PATHS]


@pytest.fixture
def administrator_client(client, session):
    return sign_in_new_administrator(client, session).client


@pytest.fixture(params=["anonymous", "teacher", "teacher's token as cookie", "expired session"])
def unauthorized_client(request, client, session, settings, device):
    teacher_headers = create_session_headers(session, settings, device)
    match request.param:
        case "teacher":
            client.headers.update(teacher_headers | {"X-Device-Secret": DEVICE_SECRET})
        case "teacher's token as cookie":
            client.cookies[SESSION_COOKIE] = teacher_headers["Authorization"].removeprefix("Bearer ")
        case "expired session":
            request.getfixturevalue("administrator_client")
            session.execute(update(AdminSession).values(last_used_at=datetime.now(UTC) - IDLE_TIMEOUT))
            session.commit()
    return client


def is_redirected_to_login(client, method, path_template):
    path = re.sub(r"\{.+?\}", str(uuid4()), path_template)
    response = client.request(method, f"/admin{path}", follow_redirects=False)
    return response.status_code == 303 and response.next_request.url.path == "/admin/login"


def connect_websocket(client, path):
    return client.websocket_connect(f"wss://testserver/admin{path}", headers={"Origin": "https://testserver"})


def test_every_protected_route_redirects_to_the_login(unauthorized_client):
    requests = [(method, route.path) for route in PROTECTED_ROUTES for method in route.methods or ()]

    assert ("GET", "/devices") in requests
    assert [request for request in requests if not is_redirected_to_login(unauthorized_client, *request)] == []


def test_administrator_is_not_redirected(administrator_client):
    assert not is_redirected_to_login(administrator_client, "GET", "/devices")


def test_every_protected_route_without_http_methods_is_a_listed_websocket():
    assert [route.path for route in PROTECTED_ROUTES if not route.methods] == WEBSOCKET_PATHS


@pytest.mark.parametrize("path", WEBSOCKET_PATHS)
def test_websocket_is_refused(unauthorized_client, path):
    with pytest.raises(WebSocketDisconnect), connect_websocket(unauthorized_client, path) as websocket:
        websocket.receive_text()


@pytest.mark.parametrize("path", WEBSOCKET_PATHS)
def test_websocket_accepts_an_administrator(administrator_client, path):
    with connect_websocket(administrator_client, path) as websocket:
        assert websocket.receive_text() == "subscribed"
