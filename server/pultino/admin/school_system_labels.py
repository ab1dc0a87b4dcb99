"""The text of the school system's codes. Templates translate it with _()."""

from pultino.admin.i18n import mark_message
from pultino.school_system.errors import SchoolSystemErrorCode
from pultino.school_system.models import AbsenceMode, CertificateTrust
from pultino.school_system.snapshot import Stage

ERRORS: dict[SchoolSystemErrorCode, str] = {
    "not_configured": mark_message("The connection has not been set up yet."),
    "password_unreadable": mark_message("The server's secret key has changed. Enter the password again."),
    "host_not_found": mark_message("No server has this name. Check the address."),
    "unreachable": mark_message("The school system cannot be reached. Check the address, the port and the firewall."),
    "timeout": mark_message("The school system did not answer in time."),
    "certificate_untrusted": mark_message(
        "The school system's certificate is not trusted. Add its CA certificate, or pin its current certificate."
    ),
    "certificate_expired": mark_message("The school system's certificate has expired."),
    "certificate_name_mismatch": mark_message(
        "The certificate is for another name. Use that name in the address, or pin the certificate."
    ),
    "tls_failed": mark_message("No encrypted connection could be made. Check the port."),
    "unexpected_response": mark_message("The answer did not come from an SVWS-Server. Check the address."),
    "unsupported_version": mark_message("This SVWS-Server is too old. Version 1.4.1 or later is needed."),
    "unsupported_term_count": mark_message("The school year does not have two terms, which Pultino expects."),
    "technical_user_refused": mark_message("The school system refused the technical user's name or password."),
    "schema_unknown": mark_message("The school system has no schema of this name."),
    "read_permission_missing": mark_message("The technical user may not read grades (permission 134)."),
    "write_permission_missing": mark_message("The technical user may not change grades (permission 132)."),
    "contact_permission_missing": mark_message("The technical user may not read photos and contacts (permission 11)."),
    "unavailable": mark_message("The schema is locked, or its database is down."),
    "server_error": mark_message("The school system reported an internal error."),
    "response_too_large": mark_message("The school system's export is larger than 1 GB."),
    "record_missing": mark_message("A record was deleted during the exchange. The next exchange tries again."),
    "write_not_confirmed": mark_message("The school system did not store some values. They are sent again."),
    "different_school": mark_message("This schema belongs to another school than the data on this server."),
    "internal_error": mark_message("The exchange failed on this server. The server's log has the details."),
}

CERTIFICATE_TRUSTS: dict[CertificateTrust, str] = {
    "system": mark_message("Public certificate authority"),
    "ca": mark_message("Our own CA certificate"),
    "pinned": mark_message("Pinned server certificate"),
}

STAGES: dict[Stage, str] = {
    "primary": mark_message("Primary"),
    "lower_secondary": mark_message("Lower secondary"),
    "upper_secondary": mark_message("Upper secondary"),
}

ABSENCE_MODES: dict[AbsenceMode, str] = {
    "per_term": mark_message("One total per term"),
    "per_subject": mark_message("One total per subject"),
}

TRANSFER_REASONS = {
    "local_column": mark_message("Column only on this server"),
    "missing_field": mark_message("No field in the school system"),
    "past_term": mark_message("Term has ended"),
    "withdrawn": mark_message("Withdrawn by the school office"),
}
