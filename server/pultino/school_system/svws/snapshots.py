"""Reads the export and the lists that complete it, and maps them to a Snapshot."""

from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.snapshot import Snapshot, SnapshotStudent, SnapshotTeacher, SnapshotTerm, Stage
from pultino.school_system.svws.client import SvwsClient
from pultino.school_system.svws.course_names import distinguish_course_names, get_label
from pultino.school_system.svws.courses import CourseBuilder
from pultino.school_system.svws.export_models import Export
from pultino.school_system.svws.fields import build_term_absences
from pultino.school_system.svws.response_models import SvwsCourse, SvwsSchoolProfile, SvwsTeacher


def fetch_school_profile(client: SvwsClient) -> SvwsSchoolProfile:
    return client.fetch_json("schule/stammdaten", SvwsSchoolProfile)


def complete_snapshot(client: SvwsClient, profile: SvwsSchoolProfile, export: Export) -> Snapshot:
    """Add what the export lacks: which teachers are active, and the additional teachers of each Kurs."""
    term = find_exported_term(profile, export)
    svws_teachers = client.fetch_json("lehrer", list[SvwsTeacher])
    svws_courses = client.fetch_json(f"kurse/abschnitt/{term.id}", list[SvwsCourse])
    teachers = build_teachers(svws_teachers, export)
    courses = CourseBuilder(export, term.id, svws_courses, [teacher.id for teacher in svws_teachers]).build_courses()
    return Snapshot(
        school_number=str(profile.number),
        term=term,
        teachers=teachers,
        students=build_students(export),
        courses=distinguish_course_names(courses, {teacher.id: teacher.short_code for teacher in teachers}),
    )


def find_exported_term(profile: SvwsSchoolProfile, export: Export) -> SnapshotTerm:
    school_year = f"{export.school_year}/{(export.school_year + 1) % 100:02}"
    for term in profile.terms:
        if (term.school_year, term.half) == (export.school_year, export.half):
            return SnapshotTerm(id=str(term.id), school_year=school_year, half=term.half)
    raise SchoolSystemError("unexpected_response", f"the school has no term {school_year}, half {export.half}")


def build_teachers(svws_teachers: list[SvwsTeacher], export: Export) -> list[SnapshotTeacher]:
    emails = {teacher.id: teacher.email for teacher in export.teachers}
    return [
        SnapshotTeacher(
            id=str(teacher.id),
            short_code=teacher.short_code,
            display_name=f"{teacher.first_name} {teacher.last_name}".strip() or teacher.short_code,
            last_name=teacher.last_name,
            email=emails.get(teacher.id) or None,
            is_active=teacher.is_active,
        )
        for teacher in svws_teachers
    ]


def build_students(export: Export) -> list[SnapshotStudent]:
    class_labels = {school_class.id: get_label(school_class) for school_class in export.classes}
    stages = {year_group.id: parse_stage(year_group.stage) for year_group in export.year_groups}
    return [
        SnapshotStudent(
            id=str(student.id),
            first_name=student.first_name,
            last_name=student.last_name,
            class_label=class_labels[student.class_id],
            stage=stages[student.year_group_id],
            term_absences=build_term_absences(student.term_record),
        )
        for student in export.students
    ]


def parse_stage(svws_stage: str) -> Stage:
    if svws_stage.startswith("SII"):
        return "upper_secondary"
    return "primary" if svws_stage == "PR" else "lower_secondary"
