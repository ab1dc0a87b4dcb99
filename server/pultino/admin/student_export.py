"""Everything that the server stores about one student, without any other student's data."""

from base64 import b64encode
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.admin.models import AdminAction
from pultino.bulk import get_table
from pultino.database import Base
from pultino.grades.models import PartialColumn
from pultino.queries import fetch_rows
from pultino.roster.models import Course, Enrollment, Student, Term
from pultino.seating.models import PlanShare, SeatingPlan
from pultino.sync.models import Tombstone
from pultino.sync.record_types import KEY_SEPARATOR


def list_seats(session: Session, model: type[SeatingPlan | PlanShare], student_id: str) -> list[dict[str, Any]]:
    plans = session.execute(
        select(model.course_id, model.name, model.seats).where(model.seats.contains([{"studentId": student_id}]))
    )
    return [
        {"course_id": plan.course_id, "name": plan.name, "row": seat["row"], "col": seat["col"]}
        for plan in plans
        for seat in plan.seats
        if seat["studentId"] == student_id
    ]


def build_student_export(session: Session, student_id: str, photo: bytes | None) -> dict[str, object]:
    course_ids = select(Enrollment.course_id).where(Enrollment.student_id == student_id)
    is_cleared_grade = Tombstone.record_id.endswith(KEY_SEPARATOR + student_id, autoescape=True)
    statement_by_name = {
        "courses": select(Course.id, Course.name, Course.grade_scale, Term.school_year, Term.half)
        .join_from(Course, Term)
        .where(Course.id.in_(course_ids)),
        "columns": select(PartialColumn.id, PartialColumn.title, PartialColumn.weight_percent).where(
            PartialColumn.course_id.in_(course_ids)
        ),
        "cleared_grades": select(get_table(Tombstone)).where(Tombstone.course_id.in_(course_ids), is_cleared_grade),
        "admin_actions": select(get_table(AdminAction)).where(
            AdminAction.parameters.contains({"student_id": student_id})
        ),
        # Reading the metadata includes a table that a later version adds.
        **{
            table.name: select(table).where(table.c.student_id == student_id)
            for table in Base.metadata.sorted_tables
            if "student_id" in table.c
        },
    }
    return {
        "student": fetch_rows(session, select(get_table(Student)).where(Student.id == student_id))[0],
        **{name: fetch_rows(session, statement) for name, statement in statement_by_name.items()},
        "seats": list_seats(session, SeatingPlan, student_id) + list_seats(session, PlanShare, student_id),
        "photo_jpeg_base64": b64encode(photo).decode() if photo else None,
    }
