"""The ENM import of SVWS-Server: its validation and its merge rule."""

from pultino.database import JsonObject
from pultino_dev.svws.records import (
    REMARK_FIELDS,
    WRITABLE_FIELDS,
    get_timestamp_field,
    iterate_records,
    parse_timestamp,
)


class ImportRefusedError(Exception):
    def __init__(self, status_code: int, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code


def apply_import(export: JsonObject, body: JsonObject) -> list[tuple[str, int, str, object]]:
    """Merge body into export, wholly or not at all. Return (record kind, record ID, field, value) per stored field."""
    try:
        validate_students(export, body)
        stored_records = {(kind, record["id"]): record for kind, record in iterate_records(export["schueler"])}
        updates = []
        for kind, submitted in iterate_records(body["schueler"]):
            stored = stored_records.pop((kind, submitted["id"]), None)
            if stored is None:
                status_code = 400 if kind == "lernabschnitt" else 404
                raise ImportRefusedError(status_code, f"{kind} id {submitted['id']} is unknown or appears twice")
            refuse_unknown_properties(submitted, stored)
            updates += [
                (kind, stored, submitted, field)
                for field in WRITABLE_FIELDS[kind]
                if is_newer(submitted, stored, get_timestamp_field(field))
            ]
    except (KeyError, TypeError, ValueError) as error:
        raise ImportRefusedError(400, f"body is malformed: {error!r}") from error
    for _, stored, submitted, field in updates:
        stored[field] = submitted.get(field)
        stored[get_timestamp_field(field)] = submitted[get_timestamp_field(field)]
    return [(kind, stored["id"], field, stored[field]) for kind, stored, _, field in updates]


def validate_students(export: JsonObject, body: JsonObject) -> None:
    refuse_unknown_properties(body, export)
    if body["lehrer"] != []:
        raise ImportRefusedError(400, "lehrer must be empty, because an element can overwrite a teacher's password")
    stored_students = {student["id"]: student for student in export["schueler"]}
    for student in body["schueler"]:
        stored_student = stored_students.pop(student["id"], None)
        if stored_student is None:
            raise ImportRefusedError(404, f"schueler id {student['id']} is unknown or appears twice")
        refuse_unknown_properties(student, stored_student)
        for timestamp_field in map(get_timestamp_field, REMARK_FIELDS):
            if student["bemerkungen"].get(timestamp_field) != stored_student["bemerkungen"].get(timestamp_field):
                raise ImportRefusedError(400, f"bemerkungen.{timestamp_field} differs from the exported value")


def refuse_unknown_properties(submitted: JsonObject, stored: JsonObject) -> None:
    if unknown_properties := submitted.keys() - stored.keys():
        raise ImportRefusedError(400, f"properties {sorted(unknown_properties)} are unknown")


def is_newer(submitted: JsonObject, stored: JsonObject, timestamp_field: str) -> bool:
    if submitted.get(timestamp_field) is None:
        return False
    submitted_at = parse_timestamp(submitted[timestamp_field])
    return stored.get(timestamp_field) is None or submitted_at > parse_timestamp(stored[timestamp_field])
