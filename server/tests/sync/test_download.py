import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import text

from pultino.school_system.models import AbsenceTotalState
from pultino.sync.schemas import Download, DownloadHead
from pultino_dev.downloads import list_partial_grades
from tests.support import builders
from tests.support.changes import build_grade_change
from tests.support.database import listen_to_engine
from tests.support.device_client import get_error


def list_course_ids(download):
    return [course["id"] for course in download["courses"]]


def list_field_names(records):
    return [set(record) for record in records]


def test_lists_that_postgresql_encodes_have_exactly_the_declared_fields(
    device_client, session, term, course, column, student, teacher, colleague
):
    builders.create_student_records(session, course, column, student, teacher)
    builders.create_absence(session, builders.create_course(session, term, [colleague], [student]), student, colleague)
    total_key = {"term_id": term.id, "scope_id": course.id, "student_id": student.id, "measure": "hours"}
    builders.save_row(session, AbsenceTotalState(**total_key, field_id="1", total_hours=4, transferred_hours=0))

    download = device_client.download_term()

    expected_download = Download.model_validate(download).model_dump()
    record_list_names = Download.model_fields.keys() - {*DownloadHead.model_fields, "untransferable_record_ids"}
    assert download.keys() == expected_download.keys()
    for name in map(to_camel, record_list_names):
        assert list_field_names(download[name]) == list_field_names(expected_download[name]) != []


def test_download_has_only_the_assigned_courses(device_client, session, term, teacher, colleague):
    own_courses = [builders.create_course(session, term, [teacher]) for _ in range(2)]
    for _ in range(8):
        builders.create_course(session, term, [colleague])

    assert list_course_ids(device_client.download_term()) == [course.id for course in own_courses]


def test_access_override_replaces_the_imported_assignment(device_client, session, term, course, teacher):
    added_course = builders.create_course(session, term)
    builders.override_access(session, added_course, teacher, has_access=True)
    builders.override_access(session, course, teacher, has_access=False)

    assert list_course_ids(device_client.download_term()) == [added_course.id]


def test_inactive_course_is_left_out(device_client, session, course):
    builders.update_row(session, course, is_active=False)

    assert list_course_ids(device_client.download_term()) == []


def test_download_is_empty_before_the_first_import(device_client):
    download = device_client.download_term()

    assert (download["termId"], download["terms"], download["courses"]) == (None, [], [])


def test_download_defaults_to_the_current_term(device_client, session, term):
    builders.create_term(session, half=2, is_current=False)

    assert device_client.download_term()["termId"] == term.id


def test_term_parameter_selects_an_offered_term(device_client, session, course, teacher):
    past_term = builders.create_term(session, school_year="2025/26", is_current=False)
    past_course = builders.create_course(session, past_term, [teacher])

    assert list_course_ids(device_client.download_term(term=past_term.id)) == [past_course.id]


def test_term_that_is_not_offered_is_refused(device_client, session, term):
    builders.update_row(session, term, is_offered=False)

    assert get_error(device_client.request_download(term=term.id)) == (404, "not_found")


def test_write_during_a_download_is_not_in_its_snapshot(app, device_client, session, column, student):
    builders.create_partial_grade(session, column, student, "3")

    def write_before_grades_are_read(statement, **_):
        if "FROM partial_grades" in statement:
            builders.create_partial_grade(session, column, student, "5")

    with listen_to_engine(app.state.session_factory, "before_cursor_execute", write_before_grades_are_read):
        download = device_client.download_term()

    assert list_partial_grades(download)[0]["value"] == "3"
    assert session.scalar(text("SELECT value FROM partial_grades")) == "5"


def test_unchanged_term_is_a_304_without_a_body(device_client, course):
    etag = device_client.request_download().headers["ETag"]

    response = device_client.request_download(etag)

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE teachers SET display_name = 'Jan Roth' WHERE last_name = 'Vogel'",
        "UPDATE enrollments SET is_active = false",
        "UPDATE partial_columns SET weight_percent = 10",
        "UPDATE students SET last_name = 'Roth'",
        "UPDATE terms SET grade_entry_open = false",
        "UPDATE school SET exposes_photos = true",
    ],
)
def test_etag_changes_with_the_body(device_client, session, column, student, colleague, statement):
    builders.create_partial_grade(session, column, student, "3", colleague)
    etag = device_client.request_download().headers["ETag"]
    session.execute(text(statement))
    session.commit()

    assert device_client.request_download(etag).status_code == 200


@pytest.mark.parametrize("value", ["1", None])
def test_etag_changes_with_a_partial_grade(device_client, session, column, student, value):
    grade = builders.create_partial_grade(session, column, student, "3")
    etag = device_client.request_download().headers["ETag"]
    device_client.upload_change(build_grade_change(column, student, value, grade.version))

    assert device_client.request_download(etag).status_code == 200


def test_etag_does_not_depend_on_the_physical_row_order(device_client, session, term, teacher):
    students = [builders.create_student(session) for _ in range(3)]
    course = builders.create_course(session, term, [teacher], students)
    column = builders.create_column(session, course)
    for student in students:
        builders.create_student_records(session, course, column, student, teacher)
    etag = device_client.request_download().headers["ETag"]
    # PostgreSQL stores an updated row after the others.
    for table in ("enrollments", "partial_grades", "report_grades", "absences", "warning_notices"):
        session.execute(text(f"UPDATE {table} SET course_id = course_id WHERE student_id = '{students[0].id}'"))
    session.commit()

    assert device_client.request_download(etag).status_code == 304


def test_download_is_compressed(device_client, column):
    assert device_client.request_download().headers["Content-Encoding"] == "gzip"


def test_download_records_the_devices_last_sync(device_client, session, device):
    device_client.download_term()

    session.refresh(device)
    assert device.last_sync_at > device.paired_at
