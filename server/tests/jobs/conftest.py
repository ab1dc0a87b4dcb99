from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd's hook name)
        if address.startswith("unknown@"):
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def settings(settings, redis_port):
    """Settings with a Redis and an SMTP address on which nothing listens until a fixture starts the server."""
    mail_settings = {"smtp_host": "127.0.0.1", "smtp_port": find_free_port(), "smtp_security": "none"}
    sender_settings = {"mail_sender": "pultino@school.example", "mail_language": "en"}
    return settings.model_copy(
        update=mail_settings | sender_settings | {"redis_url": f"redis://127.0.0.1:{redis_port}"}
    )


@pytest.fixture
def smtp_server(settings):
    controller = Controller(RecordingSmtpHandler(), hostname=settings.smtp_host, port=settings.smtp_port)
    controller.start()
    yield controller.handler
    controller.stop()
