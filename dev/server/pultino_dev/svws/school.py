"""The state of the SVWS stand-in: one school, and what its office can do to it."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from pathlib import Path
from threading import RLock

from pultino.database import JsonObject
from pultino_dev.svws.records import (
    SVWS_TIME_ZONE,
    WRITABLE_FIELDS,
    format_timestamp,
    get_timestamp_field,
    iterate_records,
    parse_timestamp,
)

SCHEMA_NAME = "school"
TECHNICAL_USERNAME = "pultino"
TECHNICAL_PASSWORD = "technical-demo"
TEACHER_PASSWORD = "teacher-demo"
# SVWS gives classes, courses and their records new IDs in each term.
ID_OFFSET_PER_TERM = 10_000_000


@dataclass
class SvwsSchool:
    """Every teacher signs in with the short code and TEACHER_PASSWORD, and so does each of general_usernames."""

    export: JsonObject
    name: str = "Sample School"
    general_usernames: list[str] = field(default_factory=list)
    inactive_teacher_ids: list[int] = field(default_factory=list)
    additional_teachers: list[JsonObject] = field(default_factory=list)
    """Elements of {idKurs, idLehrer}."""
    student_details: list[JsonObject] = field(default_factory=list)
    """Elements of SchuelerStammdaten. A student without one has no photo and no contacts."""
    guardians: list[JsonObject] = field(default_factory=list)
    phones: list[JsonObject] = field(default_factory=list)

    @property
    def term_id(self) -> int:
        return get_term_id(self.export["schuljahr"], self.export["aktuellerAbschnitt"])

    def start_next_term(self) -> None:
        """Move to the next half year, with the same groups and empty records under new IDs."""
        self.export["schuljahr"] += self.export["aktuellerAbschnitt"] - 1
        self.export["aktuellerAbschnitt"] = 3 - self.export["aktuellerAbschnitt"]
        for records, id_field in (
            (self.export["klassen"], "id"),
            (self.export["lerngruppen"], "kID"),
            (self.export["schueler"], "klasseID"),
            (self.additional_teachers, "idKurs"),
        ):
            for record in records:
                record[id_field] += ID_OFFSET_PER_TERM
        for kind, record in iterate_records(self.export["schueler"]):
            record["id"] += ID_OFFSET_PER_TERM
            record.update(dict.fromkeys(set(WRITABLE_FIELDS[kind]) - {"artID"}))
            if kind == "leistung":
                record["mahndatum"] = None


def get_term_id(school_year: int, half: int) -> int:
    return school_year * 10 + half


def set_office_value(record: JsonObject, field_name: str, value: object) -> None:
    """Change a field of an export record as the office would: its timestamp moves only if the value changes."""
    if record[field_name] == value:
        return
    timestamp_field = get_timestamp_field(field_name)
    changed_at = datetime.now(SVWS_TIME_ZONE)
    if record[timestamp_field]:
        # A person cannot edit within the millisecond that a compare-and-set claims, but a test can.
        changed_at = max(changed_at, parse_timestamp(record[timestamp_field]) + timedelta(milliseconds=2))
    record.update({field_name: value, timestamp_field: format_timestamp(changed_at)})


def load_school(state_path: Path) -> SvwsSchool:
    return SvwsSchool(**json.loads(state_path.read_bytes()))


class SchoolStore:
    """Serializes access to the school, and saves it to state_path after each edit."""

    def __init__(self, school: SvwsSchool, state_path: Path | None = None) -> None:
        self.school = school
        self.state_path = state_path
        self.lock = RLock()
        self.save_school()

    def save_school(self) -> None:
        if self.state_path:
            temporary_path = self.state_path.with_suffix(".tmp")
            temporary_path.write_text(json.dumps(vars(self.school)))
            temporary_path.replace(self.state_path)

    @contextmanager
    def edit_school(self) -> Iterator[SvwsSchool]:
        with self.lock:
            yield self.school
            self.save_school()
