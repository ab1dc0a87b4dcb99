"""Test controls for the SVWS stand-in. They take Pultino's IDs and return SVWS's values."""

from collections import Counter
from operator import itemgetter

from fastapi import APIRouter, HTTPException

from pultino.database import JsonObject
from pultino.schemas import ApiModel
from pultino_dev.controls.dependencies import Environment
from pultino_dev.svws.app import SvwsFaults
from pultino_dev.svws.school import SvwsSchool, set_office_value

router = APIRouter(prefix="/office")


class OfficeGradeChange(ApiModel):
    column_id: str | None = None
    """None changes the report grade."""
    value: str | None


class OfficeAbsence(ApiModel):
    hours: int
    unexcused_hours: int


class FaultChange(ApiModel):
    error_status: int | None = None
    lost_response_count: int = 0
    delayed_import_count: int = 0


def get_course_id(school: SvwsSchool, group: JsonObject) -> str:
    if group["kursartID"] is None:
        return f"{school.term_id}-class-{group['kID']}-{group['fachID']}"
    return f"{school.term_id}-course-{group['kID']}"


def find_enrollment(school: SvwsSchool, course_id: str, student_id: int) -> tuple[JsonObject, JsonObject]:
    """Return the student and the student's Leistung in the course."""
    group_ids = {group["id"] for group in school.export["lerngruppen"] if get_course_id(school, group) == course_id}
    for student in school.export["schueler"]:
        for enrollment in student["leistungsdaten"]:
            if student["id"] == student_id and enrollment["lerngruppenID"] in group_ids:
                return student, enrollment
    raise HTTPException(404, f"student_id {student_id} is not enrolled in course_id {course_id!r}")


def get_cells_by_column_id(enrollment: JsonObject, course_id: str) -> dict[str, JsonObject]:
    cells = {}
    occurrence_counts: Counter[int] = Counter()
    for cell in sorted(enrollment["teilleistungen"], key=itemgetter("id")):
        occurrence_counts[cell["artID"]] += 1
        cells[f"{course_id}_{cell['artID']}_{occurrence_counts[cell['artID']]}"] = cell
    return cells


@router.get("/courses/{course_id}/students/{student_id}")
def read_student_record(course_id: str, student_id: int, environment: Environment) -> JsonObject:
    student, enrollment = find_enrollment(environment.stand_in.backend.store.school, course_id, student_id)
    cells = get_cells_by_column_id(enrollment, course_id)
    return {
        "partialGrades": {column_id: cell["note"] for column_id, cell in cells.items()},
        "reportGrade": enrollment["note"],
        "isWarned": bool(enrollment["istGemahnt"]),
        "subjectHours": enrollment["fehlstundenFach"] or 0,
        "subjectUnexcusedHours": enrollment["fehlstundenUnentschuldigtFach"] or 0,
        "termHours": student["lernabschnitt"]["fehlstundenGesamt"] or 0,
        "termUnexcusedHours": student["lernabschnitt"]["fehlstundenGesamtUnentschuldigt"] or 0,
    }


@router.post("/courses/{course_id}/students/{student_id}/grade")
def change_grade(course_id: str, student_id: int, change: OfficeGradeChange, environment: Environment) -> None:
    with environment.stand_in.backend.store.edit_school() as school:
        _, enrollment = find_enrollment(school, course_id, student_id)
        record = get_cells_by_column_id(enrollment, course_id)[change.column_id] if change.column_id else enrollment
        set_office_value(record, "note", change.value)


@router.post("/courses/{course_id}/students/{student_id}/term-hours")
def add_term_hours(course_id: str, student_id: int, absence: OfficeAbsence, environment: Environment) -> None:
    added_hours = {"fehlstundenGesamt": absence.hours, "fehlstundenGesamtUnentschuldigt": absence.unexcused_hours}
    with environment.stand_in.backend.store.edit_school() as school:
        student, _ = find_enrollment(school, course_id, student_id)
        term_record = student["lernabschnitt"]
        for field_name, hours in added_hours.items():
            set_office_value(term_record, field_name, (term_record[field_name] or 0) + hours)


@router.post("/faults")
def set_faults(change: FaultChange, environment: Environment) -> None:
    environment.stand_in.backend.faults = SvwsFaults(**change.model_dump(by_alias=False))


@router.post("/apply-delayed-imports")
def apply_delayed_imports(environment: Environment) -> None:
    environment.stand_in.backend.apply_delayed_imports()
