"""Row builders. Each commits its row and returns the model; keyword arguments override any column."""

import asyncio
from datetime import date
from itertools import count
from uuid import uuid4

from pultino.absences.models import Absence
from pultino.auth.hashing import hash_text
from pultino.devices.models import Device
from pultino.grades.models import PartialColumn, PartialGrade, ReportGrade
from pultino.photos.storage import store_photo
from pultino.roster.models import Course, CourseAssignment, Enrollment, Student, Teacher, Term
from pultino.school.service import get_school
from pultino.seating.models import SeatingPlan
from pultino.sync.models import LateConflict
from pultino.sync.records import RecordWrite, write_records
from pultino.warning_notices.models import WarningNotice
from tests.support.images import JPEG_PHOTO
from tests.support.payloads import build_absence_payload, build_plan_payload, build_warning_payload

DEVICE_SECRET = "0123456789abcdef" * 4

sequence_numbers = count(1)


def generate_id(prefix):
    """Return an ID that sorts after all earlier ones with this prefix."""
    return f"{prefix}-{next(sequence_numbers):06}"


def save_row(session, row):
    session.add(row)
    session.commit()
    return row


def update_row(session, row, **columns):
    for name, value in columns.items():
        setattr(row, name, value)
    return save_row(session, row)


def update_school(session, **columns):
    return update_row(session, get_school(session), **columns)


def create_licence(session, valid_until=date.max):
    return update_school(session, name="Goethe-Gymnasium", licence_number="L-1", licence_valid_until=valid_until)


def create_teacher(session, **columns):
    defaults = {"id": generate_id("teacher"), "short_code": "BER", "display_name": "Anna Berg", "last_name": "Berg"}
    return save_row(session, Teacher(**defaults | columns))


def create_term(session, **columns):
    defaults = {"school_year": "2026/27", "half": 1, "grade_entry_open": True, "is_current": True}
    return save_row(session, Term(**{"id": generate_id("term")} | defaults | columns))


def create_student(session, **columns):
    defaults = {"id": generate_id("student"), "first_name": "Mia", "last_name": "Keller", "class_label": "9b"}
    return save_row(session, Student(**defaults | columns))


def create_course(session, term, teachers=(), students=(), **columns):
    defaults = {"name": "Maths 9b", "subject": "Maths", "kind": "course", "grade_scale": "grades1to6"}
    course = save_row(session, Course(term_id=term.id, **{"id": generate_id("course")} | defaults | columns))
    session.add_all(
        CourseAssignment(course_id=course.id, teacher_id=teacher.id, is_imported=True) for teacher in teachers
    )
    session.add_all(Enrollment(course_id=course.id, student_id=student.id) for student in students)
    session.commit()
    return course


def create_class_teacher_course(session, term, teachers=(), students=()):
    return create_course(session, term, teachers, students, name="9b", subject=None, kind="class")


def create_column(session, course, **columns):
    defaults = {"title": "Test 1", "weight_percent": 50, "order": 0, "source": "school_system"}
    return save_row(session, PartialColumn(course_id=course.id, **{"id": generate_id("column")} | defaults | columns))


def create_device(session, teacher, **columns):
    """Create an approved device whose secret is DEVICE_SECRET."""
    defaults = {
        "id": uuid4(),
        "secret_hash": hash_text(DEVICE_SECRET),
        "name": "Pixel 9",
        "app_version": "1.0.0",
        "platform_identifier": generate_id("platform"),
        "status": "approved",
    }
    return save_row(session, Device(teacher_id=teacher.id, **defaults | columns))


def save_record(session, entity, record_id, course_id, payload, author=None):
    """Write a record as a new version, or delete it if payload is None. Without author it is the school's."""
    write_records(session, [RecordWrite(entity, str(record_id), course_id, payload, author and author.id)])
    session.commit()


def create_partial_grade(session, column, student, value, author=None):
    save_record(session, "partialGrade", f"{column.id}:{student.id}", column.course_id, {"value": value}, author)
    return session.get(PartialGrade, (column.id, student.id), populate_existing=True)


def create_report_grade(session, course, student, value, author=None):
    save_record(session, "reportGrade", f"{course.id}:{student.id}", course.id, {"value": value}, author)
    return session.get(ReportGrade, (course.id, student.id), populate_existing=True)


def create_absence(session, course, student, author=None, **fields):
    absence_id = uuid4()
    save_record(session, "absence", absence_id, course.id, build_absence_payload(course, student, **fields), author)
    return session.get(Absence, absence_id)


def create_warning(session, course, student, author=None, **fields):
    warning_id = uuid4()
    save_record(session, "warning", warning_id, course.id, build_warning_payload(course, student, **fields), author)
    return session.get(WarningNotice, warning_id)


def create_plan(session, course, owner, students=(), **fields):
    plan_id = uuid4()
    save_record(session, "seatingPlan", plan_id, course.id, build_plan_payload(course, students, **fields), owner)
    return session.get(SeatingPlan, plan_id)


def create_late_conflict(session, column, student, teacher, value="2"):
    references = {"teacher_id": teacher.id, "course_id": column.course_id, "student_id": student.id}
    record_id = f"{column.id}:{student.id}"
    return save_row(
        session, LateConflict(id=uuid4(), entity="partialGrade", record_id=record_id, value=value, **references)
    )


def create_photo(session, settings, student):
    photo_version = asyncio.run(store_photo(settings.photo_directory, student.id, JPEG_PHOTO))
    return update_row(session, student, photo_version=photo_version, photo_source="school_system")


def deactivate_enrollment(session, course, student):
    return update_row(session, session.get_one(Enrollment, (course.id, student.id)), is_active=False)


def override_access(session, course, teacher, has_access):
    session.merge(CourseAssignment(course_id=course.id, teacher_id=teacher.id, access_override=has_access))
    session.commit()


def create_student_records(session, course, column, student, teacher):
    """Create one record of each kind that refers to a student."""
    create_partial_grade(session, column, student, "5", teacher)
    create_report_grade(session, course, student, "5", teacher)
    create_absence(session, course, student, teacher)
    create_warning(session, course, student, teacher)
    create_plan(session, course, teacher, [student])
    create_late_conflict(session, column, student, teacher)
