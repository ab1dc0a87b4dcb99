"""Absences, warning notices and seating plans, as the demo school's teachers would have uploaded them."""

from collections.abc import Iterator
from datetime import date, timedelta
from random import Random
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pultino.database import JsonObject
from pultino.grades.models import PartialGrade
from pultino.roster.models import Course, CourseAssignment, Enrollment, Term
from pultino.sync.models import Entity
from pultino.sync.records import RecordWrite, write_records

ABSENCES_PER_COURSE = 7
ABSENCE_NOTES = ("", "", "Doctor's note", "Parents called", "Dentist", "Sports competition")
ROOM_COLUMN_COUNT = 7
AISLE_COLUMN_INDEX = 3
FAILING_AVERAGE = 4.5


def add_teacher_records(session: Session, random: Random, today: date) -> None:
    writes = []
    for course in session.scalars(select(Course).join(Term).where(Term.is_current).order_by(Course.id)).all():
        teacher_id = session.scalar(select(func.min(CourseAssignment.teacher_id)).filter_by(course_id=course.id))
        for entity, payload in create_course_records(session, course, random, today):
            record_id = str(UUID(int=random.getrandbits(128), version=4))
            writes.append(RecordWrite(entity, record_id, course.id, payload | {"courseId": course.id}, teacher_id))
    write_records(session, writes)


def create_course_records(
    session: Session, course: Course, random: Random, today: date
) -> Iterator[tuple[Entity, JsonObject]]:
    student_ids = sorted(session.scalars(select(Enrollment.student_id).filter_by(course_id=course.id)))
    for student_id in random.sample(student_ids, min(ABSENCES_PER_COURSE, len(student_ids))):
        yield "absence", create_absence(student_id, random, today)
    if course.subject in (None, "Maths"):
        yield "seatingPlan", create_plan(student_ids, random)
    if course.grade_scale == "grades1to6":
        failing_student_id = session.scalar(
            select(PartialGrade.student_id)
            .filter_by(course_id=course.id)
            .group_by(PartialGrade.student_id)
            .having(func.avg(PartialGrade.numeric_value) >= FAILING_AVERAGE)
            .order_by(PartialGrade.student_id)
        )
        if failing_student_id:
            yield "warning", create_warning(failing_student_id, random, today)


def draw_school_day(random: Random, today: date) -> str:
    monday = today - timedelta(days=today.weekday(), weeks=random.randint(1, 8))
    return (monday + timedelta(days=random.randrange(5))).isoformat()


def create_absence(student_id: str, random: Random, today: date) -> JsonObject:
    note = random.choice(ABSENCE_NOTES)
    return {
        "studentId": student_id,
        "date": draw_school_day(random, today),
        "hours": random.randint(1, 2),
        "excused": bool(note),
        "note": note,
    }


def create_warning(student_id: str, random: Random, today: date) -> JsonObject:
    reason = "Weak written work, and homework is often missing."
    return {"studentId": student_id, "grade": "5", "date": draw_school_day(random, today), "reason": reason}


def create_plan(student_ids: list[str], random: Random) -> JsonObject:
    unseated_ids = random.sample(student_ids, len(student_ids))
    seats: list[JsonObject] = []
    while unseated_ids or len(seats) % ROOM_COLUMN_COUNT:
        row, col = divmod(len(seats), ROOM_COLUMN_COUNT)
        is_active = col != AISLE_COLUMN_INDEX
        student_id = unseated_ids.pop() if is_active and unseated_ids else None
        seats.append({"row": row, "col": col, "active": is_active, "studentId": student_id})
    return {
        "name": f"Room {random.randint(101, 320)}",
        "rows": len(seats) // ROOM_COLUMN_COUNT,
        "cols": ROOM_COLUMN_COUNT,
        "seats": seats,
        "sharedFrom": None,
    }
