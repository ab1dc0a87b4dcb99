"""The stored connection to the school system."""

from collections.abc import Callable

from cryptography.fernet import InvalidToken
from sqlalchemy.orm import Session

from pultino.encryption import decrypt_text, encrypt_text
from pultino.school.models import SCHOOL_ID
from pultino.school_system.connection_settings import ConnectionSettings
from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.models import SchoolSystemConnection
from pultino.school_system.protocol import SchoolSystem
from pultino.school_system.svws.connector import SvwsConnector
from pultino.settings import Settings

SchoolSystemFactory = Callable[[Session, Settings], SchoolSystem]


def find_connection(session: Session) -> SchoolSystemConnection | None:
    return session.get(SchoolSystemConnection, SCHOOL_ID)


def save_connection(session: Session, settings: Settings, connection_settings: ConnectionSettings) -> None:
    session.merge(
        SchoolSystemConnection(
            id=SCHOOL_ID,
            encrypted_password=encrypt_text(settings, connection_settings.password.get_secret_value()),
            **connection_settings.model_dump(exclude={"password"}),
        )
    )


def load_connection_settings(session: Session, settings: Settings) -> ConnectionSettings:
    connection = find_connection(session)
    if connection is None:
        raise SchoolSystemError("not_configured", "no connection to the school system is stored")
    try:
        password = decrypt_text(settings, connection.encrypted_password)
    except InvalidToken as error:
        raise SchoolSystemError("password_unreadable", "SECRET_KEY does not decrypt the stored password") from error
    return ConnectionSettings(
        base_url=connection.base_url,
        schema_name=connection.schema_name,
        username=connection.username,
        password=password,
        certificate_trust=connection.certificate_trust,
        certificate_pem=connection.certificate_pem,
    )


def open_school_system(session: Session, settings: Settings) -> SchoolSystem:
    """Create a connector for the stored connection. It keeps neither the session nor a socket open."""
    return SvwsConnector(load_connection_settings(session, settings))
