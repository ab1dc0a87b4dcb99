from decimal import Decimal

import pytest
from sqlalchemy import select

from pultino.grades.models import PartialGrade, ReportGrade
from pultino_dev.downloads import list_partial_grades
from tests.support.builders import create_class_teacher_course, create_column, create_partial_grade, update_row
from tests.support.changes import build_grade_change, build_report_grade_change


def test_partial_grade_is_stored_in_canonical_form_with_its_number(device_client, session, column, student):
    device_client.upload_change(build_grade_change(column, student, "2−"))

    assert session.execute(select(PartialGrade.value, PartialGrade.numeric_value)).all() == [("2-", Decimal("2.33"))]


def test_zero_points_is_stored_as_a_value(device_client, session, course, student):
    update_row(session, course, grade_scale="points0to15")

    device_client.upload_change(build_report_grade_change(course, student, "0"))

    assert session.execute(select(ReportGrade.value, ReportGrade.numeric_value)).all() == [("0", 0)]


def test_clearing_a_grade_deletes_its_row(device_client, session, column, student):
    grade = create_partial_grade(session, column, student, "3")

    device_client.upload_change(build_grade_change(column, student, None, grade.version))

    assert session.scalars(select(PartialGrade)).all() == []


@pytest.mark.parametrize("value", ["6+", "12", "NB", ""])
def test_value_outside_the_courses_scale_is_rejected(device_client, column, student, value):
    assert device_client.upload_change(build_grade_change(column, student, value))["code"] == "invalid_grade"


@pytest.mark.parametrize("flag", ["is_hidden", "is_archived"])
def test_grade_in_an_unavailable_column_is_rejected(device_client, session, column, student, flag):
    update_row(session, column, **{flag: True})

    assert device_client.upload_change(build_grade_change(column, student, "2"))["code"] == "out_of_scope"


def test_class_teachers_course_takes_no_report_grade(device_client, session, term, teacher, student):
    course = create_class_teacher_course(session, term, [teacher], [student])

    assert device_client.upload_change(build_report_grade_change(course, student, "2"))["code"] == "out_of_scope"


def test_special_codes_are_unchanged_after_a_sync(device_client, session, course, column, student):
    for code in ("NT", "AT"):
        create_partial_grade(session, create_column(session, course), student, code)

    device_client.upload_change(build_grade_change(column, student, "2"))

    assert [grade["value"] for grade in list_partial_grades(device_client.download_term())] == ["2", "NT", "AT"]


def test_grade_entered_on_the_courses_former_scale_is_rejected(device_client, column, student):
    change = build_grade_change(column, student, "2") | {"gradeScale": "points0to15"}

    assert device_client.upload_change(change)["code"] == "invalid_grade"
