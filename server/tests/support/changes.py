"""Changes in the JSON form of an upload. A value or payload of None makes a delete."""

from uuid import uuid4

from pultino_dev.changes import build_change
from tests.support.payloads import build_absence_payload, build_plan_payload, build_warning_payload


def build_grade_change(column, student, value, base_version=0, entity="partialGrade"):
    return build_change(entity, f"{column.id}:{student.id}", None if value is None else {"value": value}, base_version)


def build_report_grade_change(course, student, value, base_version=0):
    return build_grade_change(course, student, value, base_version, "reportGrade")


def build_new_absence_change(course, student, **fields):
    return build_change("absence", uuid4(), build_absence_payload(course, student, **fields))


def build_new_warning_change(course, student, **fields):
    return build_change("warning", uuid4(), build_warning_payload(course, student, **fields))


def build_new_plan_change(course, students=(), **fields):
    return build_change("seatingPlan", uuid4(), build_plan_payload(course, students, **fields))
