"""HTTP Basic authentication of the SVWS stand-in."""

from base64 import b64decode

from pultino.database import JsonObject
from pultino_dev.svws.school import TEACHER_PASSWORD, TECHNICAL_PASSWORD, TECHNICAL_USERNAME, SvwsSchool

GENERAL_ACCOUNT_TYPE = 0
TEACHER_ACCOUNT_TYPE = 1
TECHNICAL_PERMISSIONS = [11, 21, 132, 134]
# Account IDs differ from teacher IDs, so that a connector that confuses them fails.
FIRST_ACCOUNT_ID = 9000


def find_account(school: SvwsSchool, authorization_header: str) -> JsonObject | None:
    """Return the BenutzerDaten of the credentials in authorization_header, or None if they are wrong."""
    username, _, password = b64decode(authorization_header.removeprefix("Basic ")).decode().partition(":")
    is_technical_user = username.lower() == TECHNICAL_USERNAME
    if password != (TECHNICAL_PASSWORD if is_technical_user else TEACHER_PASSWORD):
        return None
    general_names = [TECHNICAL_USERNAME, *school.general_usernames]
    accounts = [(name, GENERAL_ACCOUNT_TYPE, type_id) for type_id, name in enumerate(general_names, start=1)]
    accounts += [(teacher["kuerzel"], TEACHER_ACCOUNT_TYPE, teacher["id"]) for teacher in school.export["lehrer"]]
    for account_id, (name, account_type, type_id) in enumerate(accounts, start=FIRST_ACCOUNT_ID):
        if name.lower() == username.lower():
            return {
                "id": account_id,
                "typ": account_type,
                "typID": type_id,
                "name": name,
                "anzeigename": name,
                "istAdmin": False,
                "idCredentials": account_id,
                "gruppen": [],
                "kompetenzen": TECHNICAL_PERMISSIONS if is_technical_user else [],
                "kompetenzenKlassen": [],
                "kompetenzenAbiturjahrgaenge": [],
                "leitungsfunktionen": [],
            }
    return None
