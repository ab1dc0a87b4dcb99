"""Maps the writable fields of an export to Field values, and FieldWrite values back to import bodies."""

from collections import defaultdict
from collections.abc import Sequence

from pultino.database import JsonObject
from pultino.school_system.protocol import FieldWrite
from pultino.school_system.snapshot import AbsenceFields, Field, StudentResults
from pultino.school_system.svws.export_models import (
    Export,
    ExportCell,
    ExportEnrollment,
    ExportStudent,
    ExportTermRecord,
)
from pultino.school_system.svws.revisions import format_revision

# The OpenAPI schema of the import requires these lists. An element in "lehrer" could overwrite that teacher's
# password for the vendor's grade tool.
EMPTY_ROOT_LISTS = (
    "abteilungen",
    "faecher",
    "floskelgruppen",
    "foerderschwerpunkte",
    "jahrgaenge",
    "klassen",
    "lehrer",
    "lerngruppen",
    "noten",
    "teilleistungsarten",
)
EMPTY_STUDENT_LISTS = ("ankreuzkompetenzen", "sprachenfolge", "zp10")

# A field ID is "<record kind>:<record ID>:<JSON property>". These are the properties to send, by kind and ID.
ChangedRecords = dict[tuple[str, int], JsonObject]


def build_term_absences(record: ExportTermRecord) -> AbsenceFields:
    prefix = f"term:{record.id}"
    return build_absences(record, f"{prefix}:fehlstundenGesamt", f"{prefix}:fehlstundenGesamtUnentschuldigt")


def build_subject_absences(enrollment: ExportEnrollment) -> AbsenceFields:
    prefix = f"enrollment:{enrollment.id}"
    return build_absences(enrollment, f"{prefix}:fehlstundenFach", f"{prefix}:fehlstundenUnentschuldigtFach")


def build_results(enrollment: ExportEnrollment, cells_by_column_id: dict[str, ExportCell]) -> StudentResults:
    prefix = f"enrollment:{enrollment.id}"
    is_warned = bool(enrollment.is_warned or enrollment.warning_issued_on)
    return StudentResults(
        partial_grades_by_column_id={
            column_id: Field(f"cell:{cell.id}:note", cell.grade, cell.grade_revision)
            for column_id, cell in cells_by_column_id.items()
        },
        report_grade=Field(f"{prefix}:note", enrollment.grade, enrollment.grade_revision),
        warning=Field(f"{prefix}:istGemahnt", is_warned, enrollment.warning_revision),
        warning_issued_on=enrollment.warning_issued_on,
    )


def build_absences(record: ExportEnrollment | ExportTermRecord, hours_id: str, unexcused_id: str) -> AbsenceFields:
    return AbsenceFields(
        hours=Field(hours_id, record.hours or 0, record.hours_revision),
        unexcused_hours=Field(unexcused_id, record.unexcused_hours or 0, record.unexcused_hours_revision),
    )


def build_import_body(import_students: list[JsonObject]) -> JsonObject:
    return {
        "enmRevision": 2,
        **{name: [] for name in EMPTY_ROOT_LISTS},
        "ankreuzkompetenzen": {"textStufen": [], "kompetenzen": []},
        "schueler": import_students,
    }


def build_import_students(export: Export, writes: Sequence[FieldWrite]) -> list[JsonObject]:
    """Nest the writes under their students. SVWS refuses an import that names a record twice."""
    changed_records: ChangedRecords = defaultdict(dict)
    for write in writes:
        record_kind, record_id, name = write.field_id.split(":")
        # SVWS stores a field only with a later timestamp than its own, so an edit since our read wins.
        timestamp = format_revision(write.expected_revision + 1)
        changed_records[record_kind, int(record_id)] |= {name: write.value, f"ts{name[0].upper()}{name[1:]}": timestamp}
    return [changes for student in export.students if (changes := build_import_student(student, changed_records))]


def build_import_student(student: ExportStudent, changed_records: ChangedRecords) -> JsonObject | None:
    term_changes = changed_records.get(("term", student.term_record.id), {})
    enrollments = [
        changes
        for enrollment in student.enrollments
        if (changes := build_import_enrollment(enrollment, changed_records))
    ]
    if not term_changes and not enrollments:
        return None
    return {
        "id": student.id,
        "lernabschnitt": {"id": student.term_record.id, **term_changes},
        **{name: [] for name in EMPTY_STUDENT_LISTS},
        "bemerkungen": student.remarks,
        "leistungsdaten": enrollments,
    }


def build_import_enrollment(enrollment: ExportEnrollment, changed_records: ChangedRecords) -> JsonObject | None:
    changes = changed_records.get(("enrollment", enrollment.id), {})
    cells = [
        {"id": cell.id, **cell_changes}
        for cell in enrollment.cells
        if (cell_changes := changed_records.get(("cell", cell.id)))
    ]
    return {"id": enrollment.id, **changes, "teilleistungen": cells} if changes or cells else None
