from contextlib import ExitStack

import httpx2
import pytest
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect
from websockets.sync.client import connect

from pultino.admin.sessions import SESSION_COOKIE
from pultino.devices.service import issue_pairing_code
from pultino.live_updates import notify_admin_pages
from tests.support.builders import create_licence
from tests.support.device_client import build_pair_request
from tests.support.processes import (
    PULTINO_COMMAND,
    WAIT_TIMEOUT_SECONDS,
    create_environment,
    find_free_port,
    run_process,
    wait_until,
)

SOCKET_URL = "wss://testserver/admin/live"
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


@pytest.fixture
def start_server(settings):
    with ExitStack() as processes:

        def start_process():
            port = find_free_port()
            arguments = [PULTINO_COMMAND, "serve", "--port", str(port)]
            processes.enter_context(run_process(arguments, port, env=create_environment(settings)))
            return f"127.0.0.1:{port}"

        yield start_process


def open_socket(address, admin_client):
    headers = PROXY_HEADERS | {"Cookie": f"{SESSION_COOKIE}={admin_client.client.cookies[SESSION_COOKIE]}"}
    return connect(f"ws://{address}/admin/live", origin=f"https://{address}", additional_headers=headers, proxy=None)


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


def test_pairing_in_one_process_reaches_the_socket_of_another(session, admin_client, start_server, teacher):
    pairing_code = issue_pairing_code(session, teacher.id).code
    create_licence(session)
    socket_address, api_address = start_server(), start_server()

    with open_socket(socket_address, admin_client) as socket:
        assert socket.recv(WAIT_TIMEOUT_SECONDS) == "subscribed"
        httpx2.post(
            f"http://{api_address}/devices/pair",
            json=build_pair_request(pairing_code),
            headers=PROXY_HEADERS,
            timeout=WAIT_TIMEOUT_SECONDS,
        ).raise_for_status()

        assert socket.recv(WAIT_TIMEOUT_SECONDS) == "devices"


def test_closing_the_page_closes_its_database_connection(session_factory, admin_client, start_server):
    with open_socket(start_server(), admin_client) as socket:
        socket.recv(WAIT_TIMEOUT_SECONDS)
        assert count_listeners(session_factory) == 1

    wait_until(lambda: count_listeners(session_factory) == 0, "the server closed the listening connection")
