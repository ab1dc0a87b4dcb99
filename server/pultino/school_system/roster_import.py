"""Imports the term, teachers, students, courses, teaching assignments and enrollments."""

from dataclasses import asdict

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from pultino.bulk import upsert_rows
from pultino.roster.models import Course, CourseAssignment, Enrollment, Student, Teacher, Term
from pultino.school_system.column_import import import_columns
from pultino.school_system.row_changes import ImportedTable, find_row_changes, import_rows, store_row_changes
from pultino.school_system.snapshot import Snapshot, SnapshotStudent, SnapshotTerm
from pultino.sync.records import lock_courses

OFFERED_TERM_COUNT = 2

TEACHERS = ImportedTable(Teacher, "is_active", ("short_code", "display_name", "last_name", "email"))
STUDENTS = ImportedTable(Student, "is_active", ("first_name", "last_name", "class_label"))
# grade_scale is set on insert only, so that an administrator's choice survives.
COURSES = ImportedTable(Course, "is_active", ("name", "subject", "year_group"))
ASSIGNMENTS = ImportedTable(CourseAssignment, "is_imported")
ENROLLMENTS = ImportedTable(Enrollment, "is_active")


def import_roster(session: Session, snapshot: Snapshot) -> None:
    import_term(session, snapshot.term)
    import_rows(session, TEACHERS, [asdict(teacher) for teacher in snapshot.teachers])
    import_students(session, snapshot.students)
    import_courses(session, snapshot)
    import_course_members(session, snapshot)
    import_columns(session, snapshot)


def import_term(session: Session, term: SnapshotTerm) -> None:
    """When the current term changes, lock the others and offer the latest ones. A new term starts locked."""
    if session.scalar(select(Term.is_current).where(Term.id == term.id)):
        return
    session.execute(update(Term).where(Term.is_current).values(is_current=False, grade_entry_open=False))
    upsert_rows(session, Term, [asdict(term) | {"is_current": True}])
    latest_term_ids = select(Term.id).order_by(Term.school_year.desc(), Term.half.desc()).limit(OFFERED_TERM_COUNT)
    session.execute(update(Term).values(is_offered=Term.is_current | Term.id.in_(latest_term_ids)))


def import_students(session: Session, students: list[SnapshotStudent]) -> None:
    rows = [
        {
            "id": student.id,
            "first_name": student.first_name,
            "last_name": student.last_name,
            "class_label": student.class_label,
            "is_active": True,
        }
        for student in students
    ]
    import_rows(session, STUDENTS, rows)


def import_courses(session: Session, snapshot: Snapshot) -> None:
    rows = [
        {
            "id": course.id,
            "term_id": snapshot.term.id,
            "name": course.name,
            "subject": course.subject,
            "year_group": course.year_group,
            "kind": course.kind,
            "grade_scale": course.default_grade_scale,
            "is_active": True,
        }
        for course in snapshot.courses
    ]
    changes = find_row_changes(session, COURSES, rows, Course.term_id == snapshot.term.id)
    # Updating the courses in any other order than an upload locks them could deadlock.
    lock_courses(session, [row["id"] for row in (*changes.changed_rows, *changes.missing_keys)])
    store_row_changes(session, COURSES, changes)


def import_course_members(session: Session, snapshot: Snapshot) -> None:
    assignments = [
        {"course_id": course.id, "teacher_id": teacher_id, "is_imported": True}
        for course in snapshot.courses
        for teacher_id in course.teacher_ids
    ]
    enrollments = [
        {"course_id": course.id, "student_id": student_id, "is_active": True}
        for course in snapshot.courses
        for student_id in course.student_ids
    ]
    term_course_ids = select(Course.id).where(Course.term_id == snapshot.term.id)
    import_rows(session, ASSIGNMENTS, assignments, CourseAssignment.course_id.in_(term_course_ids))
    import_rows(session, ENROLLMENTS, enrollments, Enrollment.course_id.in_(term_course_ids))
