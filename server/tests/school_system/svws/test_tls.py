from datetime import UTC, datetime

import pytest
import trustme

from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.svws.connector import SvwsConnector
from pultino_dev.certificates import Certificates
from pultino_dev.server_thread import open_listener, run_server_thread

AUTHORITY = trustme.CA()
OTHER_AUTHORITY = trustme.CA()
VALID_CERTIFICATE = AUTHORITY.issue_cert("127.0.0.1")
OTHER_NAME_CERTIFICATE = AUTHORITY.issue_cert("svws.example")
EXPIRED_CERTIFICATE = AUTHORITY.issue_cert("127.0.0.1", not_after=datetime(2020, 1, 1, tzinfo=UTC))


@pytest.fixture
def check_server(connection_settings, interceptor, tmp_path):
    """Serve the stand-in with server_certificate, or without TLS for None, and run the connection test."""

    def check_connection(server_certificate, certificate_trust, trusted_certificate):
        certificates = None
        if server_certificate:
            path = tmp_path / "server.pem"
            path.write_bytes(server_certificate.private_key_pem.bytes() + get_pem(server_certificate).encode())
            certificates = Certificates(path, path)
        with open_listener(port=0) as listener, run_server_thread(interceptor, listener, certificates):
            changes = {
                "base_url": f"https://127.0.0.1:{listener.getsockname()[1]}",
                "certificate_trust": certificate_trust,
                "certificate_pem": trusted_certificate and get_pem(trusted_certificate),
            }
            return SvwsConnector(connection_settings.model_copy(update=changes)).check_connection()

    return check_connection


def get_pem(certificate):
    blob = certificate.cert_pem if isinstance(certificate, trustme.CA) else certificate.cert_chain_pems[0]
    return blob.bytes().decode()


@pytest.mark.parametrize("certificate", [AUTHORITY, OTHER_NAME_CERTIFICATE], ids=["self-signed", "issued"])
def test_pinned_certificate_is_accepted_under_any_host_name(check_server, certificate):
    assert check_server(certificate, "pinned", certificate).school_name == "Sample School"


@pytest.mark.parametrize(
    ("server_certificate", "certificate_trust", "trusted_certificate", "error_code"),
    [
        (VALID_CERTIFICATE, "system", None, "certificate_untrusted"),
        (VALID_CERTIFICATE, "ca", OTHER_AUTHORITY, "certificate_untrusted"),
        (VALID_CERTIFICATE, "pinned", OTHER_NAME_CERTIFICATE, "certificate_untrusted"),
        (OTHER_NAME_CERTIFICATE, "pinned", AUTHORITY, "certificate_untrusted"),
        (OTHER_NAME_CERTIFICATE, "ca", AUTHORITY, "certificate_name_mismatch"),
        (EXPIRED_CERTIFICATE, "ca", AUTHORITY, "certificate_expired"),
        (EXPIRED_CERTIFICATE, "pinned", EXPIRED_CERTIFICATE, "certificate_expired"),
        (None, "ca", AUTHORITY, "tls_failed"),
    ],
)
def test_unverified_server_receives_no_request(
    check_server, interceptor, server_certificate, certificate_trust, trusted_certificate, error_code
):
    with pytest.raises(SchoolSystemError, match=error_code):
        check_server(server_certificate, certificate_trust, trusted_certificate)

    assert interceptor.requested_routes == []
