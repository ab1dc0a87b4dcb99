"""Builds ENM v2 exports, for the demo school, tests and benchmarks."""

from collections.abc import Sequence
from itertools import count

from pultino.database import JsonObject
from pultino_dev.svws.records import REMARK_FIELDS, WRITABLE_FIELDS, get_timestamp_field

INITIAL_TIMESTAMP = "2020-08-20 09:00:00.0"
# The index of a code is its number of points.
GRADE_CODES = ("6", "5-", "5", "5+", "4-", "4", "4+", "3-", "3", "3+", "2-", "2", "2+", "1-", "1", "1+")
SPECIAL_CODES = ("AT", "E1", "E2", "E3", "NT", "NB", "NE", "LM", "AM")


def create_empty_fields(fields: Sequence[str]) -> JsonObject:
    return dict.fromkeys(fields) | dict.fromkeys(map(get_timestamp_field, fields), INITIAL_TIMESTAMP)


class ExportBuilder:
    """Each add_ method returns the record that it appended to export, which the caller may change."""

    def __init__(self, school_year: int = 2026, half: int = 1) -> None:
        self.record_ids = count(1)
        self.export: JsonObject = {
            "enmRevision": 2,
            "schulnummer": 100001,
            "schulform": "GY",
            "schuljahr": school_year,
            "anzahlAbschnitte": 2,
            "aktuellerAbschnitt": half,
            "noten": [
                {"id": index, "kuerzel": code, "notenpunkte": index if code in GRADE_CODES else None, "text": code}
                for index, code in enumerate(GRADE_CODES + SPECIAL_CODES)
            ],
            "ankreuzkompetenzen": {"textStufen": [], "kompetenzen": []},
            "foerderschwerpunkte": [],
            "abteilungen": [],
            "floskelgruppen": [],
            "jahrgaenge": [],
            "klassen": [],
            "lehrer": [],
            "faecher": [],
            "teilleistungsarten": [],
            "lerngruppen": [],
            "schueler": [],
        }

    def append_record(self, list_name: str, **fields: object) -> JsonObject:
        record: JsonObject = {"id": len(self.export[list_name]) + 1, **fields}
        self.export[list_name].append(record)
        return record

    def add_teacher(self, short_code: str, first_name: str, last_name: str, email: str | None = None) -> JsonObject:
        return self.append_record(
            "lehrer",
            kuerzel=short_code,
            vorname=first_name,
            nachname=last_name,
            eMailDienstlich=email,
            passwordHash="wenom-password-hash",
            totpSecret="wenom-totp-secret",
        )

    def add_year_group(self, label: str, stage: str = "SI") -> JsonObject:
        return self.append_record("jahrgaenge", kuerzel=label, kuerzelAnzeige=label, stufe=stage, sortierung=1)

    def add_class(self, label: str, year_group: JsonObject, class_teachers: Sequence[JsonObject] = ()) -> JsonObject:
        return self.append_record(
            "klassen",
            kuerzel=label,
            kuerzelAnzeige=label,
            idJahrgang=year_group["id"],
            sortierung=1,
            klassenlehrer=[teacher["id"] for teacher in class_teachers],
        )

    def add_subject(self, code: str, name: str) -> JsonObject:
        return self.append_record(
            "faecher", kuerzel=code, kuerzelAnzeige=code, bezeichnung=name, sortierung=1, istFremdsprache=False
        )

    def add_column_type(self, title: str, weight: float = 1.0) -> JsonObject:
        order = len(self.export["teilleistungsarten"])
        return self.append_record("teilleistungsarten", bezeichnung=title, sortierung=order, gewichtung=weight)

    def add_class_group(self, school_class: JsonObject, subject: JsonObject, teacher: JsonObject) -> JsonObject:
        return self.append_group(
            subject,
            teacher,
            kID=school_class["id"],
            bezeichnung=subject["kuerzel"],
            kursartID=None,
            kursartKuerzel=None,
        )

    def add_course_group(self, name: str, subject: JsonObject, teacher: JsonObject) -> JsonObject:
        course_id = len(self.export["lerngruppen"]) + 1
        return self.append_group(subject, teacher, kID=course_id, bezeichnung=name, kursartID=1, kursartKuerzel="GK")

    def append_group(self, subject: JsonObject, teacher: JsonObject, **fields: object) -> JsonObject:
        return self.append_record(
            "lerngruppen", fachID=subject["id"], idsLehrer=[teacher["id"]], wochenstunden=3, **fields
        )

    def add_student(self, first_name: str, last_name: str, school_class: JsonObject) -> JsonObject:
        return self.append_record(
            "schueler",
            vorname=first_name,
            nachname=last_name,
            klasseID=school_class["id"],
            jahrgangID=school_class["idJahrgang"],
            lernabschnitt={"id": next(self.record_ids)} | create_empty_fields(WRITABLE_FIELDS["lernabschnitt"]),
            leistungsdaten=[],
            bemerkungen=create_empty_fields(REMARK_FIELDS),
            ankreuzkompetenzen=[],
            sprachenfolge=[],
            zp10=[],
        )

    def add_enrollment(
        self, student: JsonObject, group: JsonObject, column_types: Sequence[JsonObject] = ()
    ) -> JsonObject:
        """Add a Leistung, with one empty Teilleistung for each of column_types."""
        empty_cell = create_empty_fields(WRITABLE_FIELDS["teilleistung"])
        enrollment = create_empty_fields(WRITABLE_FIELDS["leistung"]) | {
            "id": next(self.record_ids),
            "lerngruppenID": group["id"],
            "mahndatum": None,
            "teilleistungen": [
                empty_cell | {"id": next(self.record_ids), "artID": column_type["id"]} for column_type in column_types
            ],
        }
        student["leistungsdaten"].append(enrollment)
        return enrollment
