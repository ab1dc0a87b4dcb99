import pytest
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect
from websockets.sync.client import connect

from pultino.admin.sessions import SESSION_COOKIE
from pultino.devices.service import issue_pairing_code
from pultino.live_updates import notify_admin_pages
from tests.support.builders import create_licence
from tests.support.device_client import build_pair_request
from tests.support.processes import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.server_process import PROXY_HEADERS, run_serve_command

SOCKET_URL = "wss://testserver/admin/live"


@pytest.fixture
def open_socket(settings, admin_client):
    """Return a function that connects to a `pultino serve` process with the administrator's session."""
    headers = PROXY_HEADERS | {"Cookie": f"{SESSION_COOKIE}={admin_client.client.cookies[SESSION_COOKIE]}"}
    with run_serve_command(settings) as process_client:
        address = process_client.base_url.netloc.decode()
        options = {"origin": f"https://{address}", "additional_headers": headers, "proxy": None}
        yield lambda: connect(f"ws://{address}/admin/live", **options)


def count_listeners(session_factory):
    statement = text("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND query ^@ 'LISTEN'")
    with session_factory() as session:
        return session.scalar(statement)


@pytest.mark.usefixtures("admin_client")
@pytest.mark.parametrize("headers", [{}, {"Origin": "https://other.example"}])
def test_socket_refuses_a_missing_or_foreign_origin(client, headers):
    with pytest.raises(WebSocketDisconnect), client.websocket_connect(SOCKET_URL, headers=headers):
        pass


def test_socket_sends_nothing_after_logout(session, settings, client, admin_client):
    with client.websocket_connect(SOCKET_URL, headers={"Origin": settings.public_url}) as socket:
        assert socket.receive_text() == "subscribed"
        admin_client.submit_form("/logout")

        notify_admin_pages(session, "devices")
        session.commit()

        with pytest.raises(WebSocketDisconnect):
            socket.receive_text()


def test_pairing_in_one_process_reaches_the_socket_of_another(session, settings, open_socket, teacher):
    pairing_code = issue_pairing_code(session, teacher.id).code
    create_licence(session)

    with run_serve_command(settings) as api_client, open_socket() as socket:
        assert socket.recv(WAIT_TIMEOUT_SECONDS) == "subscribed"
        api_client.post("/devices/pair", json=build_pair_request(pairing_code)).raise_for_status()

        assert socket.recv(WAIT_TIMEOUT_SECONDS) == "devices"


def test_closing_the_page_closes_its_database_connection(session_factory, open_socket):
    with open_socket() as socket:
        socket.recv(WAIT_TIMEOUT_SECONDS)
        assert count_listeners(session_factory) == 1

    wait_until(lambda: count_listeners(session_factory) == 0, "the server closed the listening connection")
