import pytest
from fastapi import Response
from sqlalchemy import select, text

from pultino.database import Base
from pultino.roster.models import Course, Term
from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.reconciliation import reconcile_school_system
from pultino.school_system.status import get_exchange_status
from pultino_dev.svws.school import set_office_value
from tests.support.builders import update_row
from tests.support.changes import build_new_absence_change, build_new_warning_change, build_report_grade_change
from tests.support.database import record_statements

EXPECTED_STORED_FIELDS = [("fehlstundenGesamt", 2), ("istGemahnt", True), ("note", "5")]


@pytest.fixture
def uploaded_results(session, course, student, device_client):
    update_row(session, session.get(Term, course.term_id), grade_entry_open=True)
    return device_client.upload_changes(
        build_report_grade_change(course, student, "5"),
        build_new_absence_change(course, student, hours=2, excused=True),
        build_new_warning_change(course, student),
    )


def list_stored_fields(backend):
    return sorted((field, value) for _, _, field, value in backend.stored_fields)


def list_row_versions(session):
    """xmin changes when a row is written, and xmax when it is locked."""
    names = Base.metadata.tables.keys() - {"last_exchange"}
    return {name: session.execute(text(f'SELECT ctid, xmin, xmax FROM "{name}"')).all() for name in names}


def test_report_grade_absence_and_warning_arrive_exactly_once(uploaded_results, backend, run_exchange):
    run_exchange()
    run_exchange()

    assert list_stored_fields(backend) == EXPECTED_STORED_FIELDS


@pytest.mark.parametrize("fault", ["lost_response_count", "delayed_import_count"])
def test_report_grade_absence_and_warning_arrive_exactly_once_without_a_response(
    session, uploaded_results, backend, run_exchange, fault
):
    setattr(backend.faults, fault, 1)
    with pytest.raises(SchoolSystemError, match="server_error"):
        run_exchange()

    run_exchange()
    backend.apply_delayed_imports()
    run_exchange()

    status = get_exchange_status(session)
    assert list_stored_fields(backend) == EXPECTED_STORED_FIELDS
    assert (status.waiting_count, status.unknown_outcome_count) == (0, 0)


def test_run_without_changes_writes_no_row(session, uploaded_results, run_exchange):
    run_exchange()
    row_versions = list_row_versions(session)

    run_exchange()

    assert list_row_versions(session) == row_versions


def test_run_that_only_transfers_values_keeps_the_etag(uploaded_results, run_exchange, device_client):
    etag = device_client.request_download().headers["ETag"]

    run_exchange()

    assert device_client.request_download(etag).status_code == 304


def test_statement_count_does_not_depend_on_the_number_of_unchanged_courses(session_factory, office, run_exchange):
    statement_counts = []
    for new_course_count, grade in ((0, "2"), (30, "3")):
        for index in range(new_course_count):
            office.add_course(f"M-GK{index}", office.teacher)
        run_exchange()
        set_office_value(office.cell, "note", grade)
        with record_statements(session_factory) as statements:
            run_exchange()
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


def test_second_run_returns_at_once_while_the_first_is_active(run_exchange, interceptor):
    results = []
    interceptor.callbacks["enm/v2/alle"] = lambda: results.append(run_exchange())

    results.append(run_exchange())

    assert results == [False, True]


@pytest.mark.parametrize("route", ["enm/v2/alle", "enm/v2/import"])
def test_no_course_is_locked_during_a_request(session_factory, enter_grade, run_exchange, interceptor, route):
    unlocked_names = set()

    def find_unlocked_courses():
        with session_factory() as session:
            unlocked_names.update(session.scalars(select(Course.name).with_for_update(skip_locked=True)))

    enter_grade("2")
    interceptor.callbacks[route] = find_unlocked_courses

    run_exchange()

    assert unlocked_names == {"9b", "Maths 9b"}


def test_outage_is_recorded_and_keeps_the_grade_waiting(session, enter_grade, backend, run_exchange):
    enter_grade("2")
    backend.faults.error_status = 503

    with pytest.raises(SchoolSystemError, match="unavailable"):
        run_exchange()

    status = get_exchange_status(session)
    assert (status.error_code, status.waiting_count) == ("unavailable", 1)
    assert status.succeeded_at < status.attempted_at


def test_successful_run_clears_the_error(session, backend, run_exchange):
    backend.faults.error_status = 503
    with pytest.raises(SchoolSystemError, match="unavailable"):
        run_exchange()
    backend.faults.error_status = None

    run_exchange()

    assert get_exchange_status(session).error_code is None


@pytest.mark.parametrize(("status_code", "error_code"), [(204, "write_not_confirmed"), (404, "record_missing")])
def test_import_that_stores_nothing_is_a_failure(enter_grade, interceptor, run_exchange, status_code, error_code):
    enter_grade("2")
    interceptor.responses["enm/v2/import"] = Response(status_code=status_code)

    with pytest.raises(SchoolSystemError, match=error_code):
        run_exchange()


def test_other_school_receives_no_grade(enter_grade, office, backend, run_exchange):
    enter_grade("2")
    office.school.export["schulnummer"] += 1

    with pytest.raises(SchoolSystemError, match="different_school"):
        run_exchange()

    assert backend.received_imports == []


def test_missing_connection_is_not_recorded_as_an_attempt(session, session_factory, settings):
    with pytest.raises(SchoolSystemError, match="not_configured"):
        reconcile_school_system(session_factory, settings)

    assert get_exchange_status(session).attempted_at is None
