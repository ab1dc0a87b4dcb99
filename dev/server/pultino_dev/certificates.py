"""The development CA and the server certificate that it signs."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

import trustme

# iOS refuses a server certificate that is valid for more than 825 days.
SERVER_CERTIFICATE_LIFETIME = timedelta(days=365)


@dataclass(frozen=True)
class Certificates:
    ca_certificate_path: Path
    server_key_and_chain_path: Path


def issue_certificates(directory: Path, extra_host_names: Sequence[str] = ()) -> Certificates:
    """Issue a server certificate. The CA in directory is reused, so that a phone has to trust it only once."""
    directory.mkdir(parents=True, exist_ok=True)
    certificates = Certificates(directory / "ca.pem", directory / "server.pem")
    ca_key_path = directory / "ca-key.pem"
    if not ca_key_path.exists():
        new_authority = trustme.CA(organization_name="Pultino development")
        new_authority.cert_pem.write_to_path(certificates.ca_certificate_path)
        ca_key_path.touch(mode=0o600)
        new_authority.private_key_pem.write_to_path(ca_key_path)
    authority = trustme.CA.from_pem(certificates.ca_certificate_path.read_bytes(), ca_key_path.read_bytes())
    now = datetime.now(UTC)
    server_certificate = authority.issue_cert(
        "localhost",
        "127.0.0.1",
        *extra_host_names,
        not_before=now - timedelta(days=1),
        not_after=now + SERVER_CERTIFICATE_LIFETIME,
    )
    server_certificate.private_key_and_cert_chain_pem.write_to_path(certificates.server_key_and_chain_path)
    return certificates
