"""Hands one message to the school's SMTP server."""

import asyncio
from typing import Protocol

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import ValidationError

from pultino.settings import Settings

SMTP_TIMEOUT_SECONDS = 20
FIRST_PERMANENT_SMTP_ERROR = 500


class RecipientRefusedError(Exception):
    """The recipient address is invalid or unknown, so a retry cannot succeed."""


class MailServerUnavailableError(Exception):
    """The SMTP server did not accept the message, and may do so later."""


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        try:
            message = MessageSchema(recipients=[recipient], subject=subject, body=body, subtype=MessageType.plain)
        except ValidationError as error:
            raise RecipientRefusedError from error
        try:
            asyncio.run(FastMail(self.create_connection_config()).send_message(message))
        except SMTPRecipientsRefused as error:
            if error.recipients[0].code >= FIRST_PERMANENT_SMTP_ERROR:
                raise RecipientRefusedError from error
            raise MailServerUnavailableError from error
        except (ConnectionErrors, SMTPException) as error:
            raise MailServerUnavailableError from error

    def create_connection_config(self) -> ConnectionConfig:
        return ConnectionConfig(
            MAIL_SERVER=self.settings.smtp_host,
            MAIL_PORT=self.settings.smtp_port,
            MAIL_STARTTLS=self.settings.smtp_security == "starttls",
            MAIL_SSL_TLS=self.settings.smtp_security == "tls",
            MAIL_USERNAME=self.settings.smtp_username,
            MAIL_PASSWORD=self.settings.smtp_password,
            USE_CREDENTIALS=bool(self.settings.smtp_username),
            MAIL_FROM=self.settings.mail_sender,
            MAIL_FROM_NAME="Pultino",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
