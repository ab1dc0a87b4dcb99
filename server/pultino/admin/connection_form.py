"""The form of the school system's connection."""

from datetime import date
from typing import NamedTuple

from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from sqlalchemy.orm import Session
from starlette.datastructures import FormData

from pultino.admin.errors import FormError
from pultino.admin.forms import parse_form
from pultino.admin.i18n import translate_message as _
from pultino.admin.school_system_labels import ERRORS
from pultino.school_system.connection import find_connection, load_connection_settings
from pultino.school_system.connection_settings import ConnectionSettings
from pultino.school_system.errors import SchoolSystemError
from pultino.settings import Settings


class CertificateSummary(NamedTuple):
    subject: str
    valid_until: date
    fingerprint: str


def parse_connection_form(session: Session, settings: Settings, form: FormData) -> ConnectionSettings:
    """A blank password keeps the stored one, but only for the stored address: it is never sent to another server."""
    if form.get("password") or find_connection(session) is None:
        return parse_form(ConnectionSettings, form)
    try:
        stored_settings = load_connection_settings(session, settings)
    except SchoolSystemError as error:
        raise FormError({"password": _(ERRORS[error.code])}) from error
    new_settings = parse_form(ConnectionSettings, {**form, "password": stored_settings.password})
    if new_settings.base_url != stored_settings.base_url:
        raise FormError({"password": _("The address has changed, so enter the password again.")})
    return new_settings


def describe_certificates(certificate_pem: str | None) -> list[CertificateSummary]:
    certificates = x509.load_pem_x509_certificates(certificate_pem.encode()) if certificate_pem else []
    return [
        CertificateSummary(
            certificate.subject.rfc4514_string(),
            certificate.not_valid_after_utc.date(),
            certificate.fingerprint(SHA256()).hex(":").upper(),
        )
        for certificate in certificates
    ]
