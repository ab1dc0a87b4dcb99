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
from pultino.school_system.errors import SchoolSystemError, SchoolSystemErrorCode
from pultino.settings import Settings

FIELD_BY_ERROR_CODE: dict[SchoolSystemErrorCode, str] = {
    "host_not_found": "base_url",
    "unreachable": "base_url",
    "tls_failed": "base_url",
    "unexpected_response": "base_url",
    "certificate_name_mismatch": "base_url",
    "certificate_untrusted": "certificate_trust",
    "schema_unknown": "schema_name",
    "different_school": "schema_name",
    "technical_user_refused": "password",
    "read_permission_missing": "username",
    "write_permission_missing": "username",
}


class CertificateSummary(NamedTuple):
    subject: str
    valid_until: date
    fingerprint: str


def parse_connection_form(session: Session, settings: Settings, form: FormData) -> ConnectionSettings:
    """A blank password keeps the stored one, but only for the stored address: it is never sent to another server."""
    # An address copied from the SVWS web client ends with that client's route, such as "#/school/schueler".
    values = {**form, "base_url": str(form.get("base_url", "")).partition("#")[0]}
    if form.get("password") or find_connection(session) is None:
        return parse_form(ConnectionSettings, values)
    try:
        stored_settings = load_connection_settings(session, settings)
    except SchoolSystemError as error:
        raise FormError({"password": _(ERRORS[error.code])}) from error
    new_settings = parse_form(ConnectionSettings, {**values, "password": stored_settings.password})
    if new_settings.base_url != stored_settings.base_url:
        raise FormError({"password": _("The address has changed, so enter the password again.")})
    return new_settings


def describe_test_failure(error_code: SchoolSystemErrorCode, password: str) -> FormError:
    """Put the cause at the field that can fix it, and otherwise above the form."""
    reason = _(ERRORS[error_code])
    if error_code == "technical_user_refused" and password != password.strip():
        reason = _("The school system refused the password. It starts or ends with a space: was that pasted with it?")
    summary = _("Saved, but the test failed. %(reason)s")
    if field_name := FIELD_BY_ERROR_CODE.get(error_code):
        return FormError({"form": summary % {"reason": _("Check the marked field.")}, field_name: reason})
    return FormError({"form": summary % {"reason": reason}})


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
