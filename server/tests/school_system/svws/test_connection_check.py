import gzip
import socket

import pytest
from fastapi import Response
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import SecretStr

from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.svws import client
from pultino.school_system.svws.connector import SvwsConnector


def check_changed_connection(connector, **changes):
    return SvwsConnector(connector.connection_settings.model_copy(update=changes)).check_connection()


def test_report_names_the_version_school_and_term(connector):
    report = connector.check_connection()

    assert (report.version, report.school_name, report.warning_codes) == ("1.5.2", "Sample School", [])
    assert (report.term.school_year, report.term.half) == ("2026/27", 1)


def test_check_sends_only_an_empty_import(connector, backend):
    connector.check_connection()

    assert [(body["lehrer"], body["schueler"]) for body in backend.received_imports] == [([], [])]


@pytest.mark.parametrize(
    ("changes", "error_code"),
    [({"password": SecretStr("wrong")}, "technical_user_refused"), ({"schema_name": "other"}, "schema_unknown")],
)
def test_wrong_setting_is_named(connector, changes, error_code):
    with pytest.raises(SchoolSystemError, match=error_code):
        check_changed_connection(connector, **changes)


@pytest.mark.parametrize(
    ("route", "response", "error_code"),
    [
        ("/status/version", Response('"1.4.0"'), "unsupported_version"),
        ("/status/version", HTMLResponse("<h1>Portal</h1>"), "unexpected_response"),
        ("/status/version", RedirectResponse("/login"), "unexpected_response"),
        ("/status/version", Response(status_code=403), "unexpected_response"),
        ("schule/stammdaten", Response(status_code=503), "unavailable"),
        ("enm/v2/alle", Response(status_code=500), "server_error"),
        ("enm/v2/alle", Response(status_code=403), "read_permission_missing"),
        ("enm/v2/import", Response(status_code=403), "write_permission_missing"),
        ("enm/v2/import", HTMLResponse("<h1>Portal</h1>"), "unexpected_response"),
    ],
)
def test_failed_call_is_named(connector, interceptor, route, response, error_code):
    interceptor.responses[route] = response

    with pytest.raises(SchoolSystemError, match=error_code):
        connector.check_connection()


def test_missing_contact_permission_is_a_warning(connector, interceptor):
    interceptor.responses["erzieher"] = Response(status_code=403)

    assert connector.check_connection().warning_codes == ["contact_permission_missing"]


def test_four_terms_a_year_are_a_warning(connector, office):
    office.school.export["anzahlAbschnitte"] = 4

    assert connector.check_connection().warning_codes == ["unsupported_term_count"]


def test_size_limit_applies_after_decompression(connector, interceptor, monkeypatch):
    monkeypatch.setattr(client, "MAX_RESPONSE_BYTES", 100_000)
    interceptor.responses["schule/stammdaten"] = Response(
        gzip.compress(b" " * 100_001), headers={"Content-Encoding": "gzip"}
    )

    with pytest.raises(SchoolSystemError, match="response_too_large"):
        connector.check_connection()


def test_refused_connection_is_named(connector):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))

        with pytest.raises(SchoolSystemError, match="unreachable"):
            check_changed_connection(connector, base_url=f"https://127.0.0.1:{bound_socket.getsockname()[1]}")


def test_server_that_never_responds_is_a_timeout(connector, monkeypatch):
    monkeypatch.setattr(client, "CONNECT_TIMEOUT_SECONDS", 0.05)

    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(SchoolSystemError, match="timeout"):
        check_changed_connection(connector, base_url=f"https://127.0.0.1:{listener.getsockname()[1]}")


def test_unknown_host_name_is_named(connector, monkeypatch):
    def raise_lookup_error(*_arguments, **_options):
        raise socket.gaierror(socket.EAI_NONAME, "Name or service not known")

    monkeypatch.setattr(socket, "getaddrinfo", raise_lookup_error)

    with pytest.raises(SchoolSystemError, match="host_not_found"):
        connector.check_connection()
