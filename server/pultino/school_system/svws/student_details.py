"""Reads photos, dates of birth and contacts. A route is called only if exposure allows its data."""

import logging
from base64 import b64decode
from collections import defaultdict
from collections.abc import Iterator, Sequence
from functools import cached_property

from pultino.roster.schemas import ContactSchema
from pultino.school.schemas import ExposureSchema
from pultino.school_system.batches import split_into_batches
from pultino.school_system.protocol import StudentDetails
from pultino.school_system.svws.client import ErrorCodes, SvwsClient
from pultino.school_system.svws.response_models import (
    SvwsCatalogEntry,
    SvwsGuardian,
    SvwsPhone,
    SvwsStudentProfile,
)

# Each profile carries a photo of up to several megabytes.
PROFILES_PER_REQUEST = 25
CONTACT_ERROR_CODES: ErrorCodes = {403: "contact_permission_missing"}

logger = logging.getLogger(__name__)


def fetch_guardians(client: SvwsClient) -> list[SvwsGuardian]:
    return client.fetch_json("erzieher", list[SvwsGuardian], error_codes=CONTACT_ERROR_CODES)


class StudentDetailsReader:
    def __init__(self, client: SvwsClient, exposure: ExposureSchema) -> None:
        self.client = client
        self.exposure = exposure

    def fetch_details(self, student_ids: Sequence[str]) -> Iterator[StudentDetails]:
        for id_batch in split_into_batches(map(int, student_ids), PROFILES_PER_REQUEST):
            for profile in self.client.fetch_json("schueler/stammdaten", list[SvwsStudentProfile], body=id_batch):
                yield StudentDetails(
                    student_id=str(profile.id),
                    date_of_birth=profile.date_of_birth if self.exposure.date_of_birth else None,
                    contacts=[] if profile.is_confidential else self.fetch_contacts(profile),
                    photo=decode_photo(profile) if self.exposure.photos else None,
                )

    def fetch_contacts(self, profile: SvwsStudentProfile) -> list[ContactSchema]:
        contacts = []
        if self.exposure.phone:
            numbers = (profile.phone, profile.mobile_phone)
            contacts += [ContactSchema(kind="phone", label="", value=number) for number in numbers]
            contacts += self.fetch_additional_phones(profile.id)
        if self.exposure.email:
            emails = (profile.school_email, profile.private_email)
            contacts += [ContactSchema(kind="email", label="", value=email) for email in emails]
        if self.exposure.guardian:
            contacts += self.guardian_contacts_by_student_id[profile.id]
        return [contact for index, contact in enumerate(contacts) if contact.value and contact not in contacts[:index]]

    def fetch_additional_phones(self, student_id: int) -> list[ContactSchema]:
        path = f"schueler/{student_id}/telefone"
        phones = self.client.fetch_json(path, list[SvwsPhone], error_codes=CONTACT_ERROR_CODES)
        return [
            ContactSchema(kind="phone", label=self.phone_labels.get(phone.type_id, ""), value=phone.number)
            for phone in sorted(phones, key=lambda phone: phone.order or 0)
            if not phone.is_blocked
        ]

    @cached_property
    def phone_labels(self) -> dict[int | None, str]:
        return self.fetch_labels("schule/telefonarten")

    @cached_property
    def guardian_contacts_by_student_id(self) -> dict[int, list[ContactSchema]]:
        labels = self.fetch_labels("schule/erzieherarten")
        contacts = defaultdict(list)
        for guardian in fetch_guardians(self.client):
            label = labels.get(guardian.type_id, "")
            name = f"{guardian.first_name} {guardian.last_name}".strip()
            contacts[guardian.student_id].append(ContactSchema(kind="guardian", label=label, value=name))
            if self.exposure.email:
                contacts[guardian.student_id].append(ContactSchema(kind="email", label=label, value=guardian.email))
        return contacts

    def fetch_labels(self, path: str) -> dict[int | None, str]:
        return {entry.id: entry.label for entry in self.client.fetch_json(path, list[SvwsCatalogEntry])}


def decode_photo(profile: SvwsStudentProfile) -> bytes | None:
    try:
        return b64decode(profile.photo_base64) or None
    except ValueError:
        logger.warning("Skipped a photo from the school system: not valid Base64")
        return None
