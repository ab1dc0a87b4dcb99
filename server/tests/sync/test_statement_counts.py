from uuid import uuid4

import pytest

from tests.support import builders
from tests.support.changes import (
    build_change,
    build_grade_change,
    build_new_absence_change,
    build_new_plan_change,
    build_new_warning_change,
    build_report_grade_change,
)
from tests.support.database import record_statements


@pytest.fixture(params=[1, 4], ids=lambda size: f"{size} courses of {size} students")
def cells(request, session, term, teacher):
    """Return (course, column, student) for each student of each course."""
    students = [builders.create_student(session) for _ in range(request.param)]
    courses = [builders.create_course(session, term, [teacher], students) for _ in range(request.param)]
    column_by_course = {course: builders.create_column(session, course) for course in courses}
    return [(course, column, student) for course, column in column_by_course.items() for student in students]


@pytest.fixture
def count_upload_statements(app, device_client):
    def count_statements(changes):
        with record_statements(app.state.session_factory) as statements:
            results = device_client.upload_changes(*changes)
        assert {result["status"] for result in results} == {"applied"}
        return len(statements)

    return count_statements


def test_grade_upload_has_a_constant_statement_count(count_upload_statements, cells):
    changes = [build_grade_change(column, student, "2") for _, column, student in cells]

    assert count_upload_statements(changes) == 16


def test_replay_only_reads_the_stored_results(count_upload_statements, device_client, cells):
    changes = [build_grade_change(column, student, "2") for _, column, student in cells]
    device_client.upload_changes(*changes)

    assert count_upload_statements(changes) == 3


def test_upload_of_every_entity_has_a_constant_statement_count(
    count_upload_statements, colleague_client, session, term, teacher, colleague, cells
):
    shared_plan = builders.create_plan(session, builders.create_course(session, term, [colleague]), colleague)
    changes = []
    for course, column, student in cells:
        absence = builders.create_absence(session, course, student)
        share_id = uuid4()
        colleague_client.share_plan(shared_plan, teacher, share_id)
        changes += [
            build_grade_change(column, student, "2"),
            build_report_grade_change(course, student, "2"),
            build_new_absence_change(course, student),
            build_change("absence", absence.id, None, absence.version),
            build_new_warning_change(course, student),
            build_new_plan_change(course, [student]),
            build_change("planShare", share_id, {"status": "accepted"}),
            build_change("lateConflict", builders.create_late_conflict(session, column, student, teacher).id, None),
        ]

    assert count_upload_statements(changes) == 37


def test_download_has_a_constant_statement_count(app, device_client, session, teacher, cells):
    for course, column, student in cells:
        builders.create_student_records(session, course, column, student, teacher)

    with record_statements(app.state.session_factory) as statements:
        device_client.download_term()

    assert len(statements) == 13
