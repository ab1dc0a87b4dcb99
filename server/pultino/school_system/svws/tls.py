"""The three ways to verify the certificate of an SVWS-Server."""

import ssl

from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding

from pultino.school_system.connection_settings import ConnectionSettings


def create_ssl_context(connection_settings: ConnectionSettings) -> ssl.SSLContext:
    certificate_pem = connection_settings.certificate_pem
    if connection_settings.certificate_trust == "pinned" and certificate_pem is not None:
        return create_pinned_context(certificate_pem)
    # Without cadata, the context trusts the operating system's CAs.
    return ssl.create_default_context(cadata=certificate_pem)


def create_pinned_context(certificate_pem: str) -> ssl.SSLContext:
    """Accept one certificate under any host name, since SVWS installers create certificates without that name."""
    pinned_der = x509.load_pem_x509_certificate(certificate_pem.encode()).public_bytes(Encoding.DER)

    class PinnedSocket(ssl.SSLSocket):
        def do_handshake(self, block: bool = False) -> None:
            super().do_handshake(block)
            # Chain verification alone would also accept every certificate that the pinned one has signed.
            if self.getpeercert(binary_form=True) != pinned_der:
                raise CertificateNotPinnedError("the server's certificate differs from certificate_pem")

    context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
    context.check_hostname = False
    context.verify_flags |= ssl.VERIFY_X509_PARTIAL_CHAIN
    context.load_verify_locations(cadata=pinned_der)
    context.sslsocket_class = PinnedSocket
    return context


class CertificateNotPinnedError(ssl.SSLError):
    pass
