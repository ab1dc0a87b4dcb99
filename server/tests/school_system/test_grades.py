import copy

import pytest

from pultino.school_system.errors import SchoolSystemError
from pultino_dev.downloads import list_partial_grades
from pultino_dev.svws.school import set_office_value
from tests.support.builders import create_report_grade


def test_partial_grade_reaches_the_school_system(enter_grade, run_exchange, office):
    enter_grade("2-")

    run_exchange()

    assert office.cell["note"] == "2-"


def test_report_grade_reaches_the_school_system(session, course, student, teacher, run_exchange, office):
    create_report_grade(session, course, student, "3+", teacher)

    run_exchange()

    assert office.enrollment["note"] == "3+"


def test_transfer_keeps_the_version_and_author_of_a_grade(enter_grade, run_exchange, device_client):
    enter_grade("2")
    grades = list_partial_grades(device_client.download_term())

    run_exchange()

    assert list_partial_grades(device_client.download_term()) == grades


@pytest.mark.parametrize(("office_value", "expected_values"), [("4", ["4"]), (None, []), ("", [])])
def test_office_edit_replaces_a_transferred_grade_without_a_conflict(
    enter_grade, run_exchange, office, download_values, office_value, expected_values
):
    enter_grade("2")
    run_exchange()
    set_office_value(office.cell, "note", office_value)

    run_exchange()

    assert download_values("partialGrades") == expected_values
    assert download_values("lateConflicts") == []


@pytest.mark.parametrize("teacher_value", ["2", None])
def test_concurrent_office_edit_wins_and_the_author_gets_a_late_conflict(
    enter_grade, run_exchange, office, download_values, teacher_value
):
    set_office_value(office.cell, "note", "3")
    run_exchange()
    enter_grade(teacher_value)
    set_office_value(office.cell, "note", "4")

    run_exchange()

    assert download_values("partialGrades") == [office.cell["note"]] == ["4"]
    assert download_values("lateConflicts") == [teacher_value]


def test_office_edit_between_our_read_and_our_write_wins(
    enter_grade, run_exchange, office, interceptor, download_values
):
    enter_grade("2")
    interceptor.callbacks["enm/v2/import"] = lambda: set_office_value(office.cell, "note", "4")

    run_exchange()

    assert office.cell["note"] == "4"
    assert download_values("lateConflicts") == ["2"]


def test_upload_between_the_read_and_the_merge_is_written(enter_grade, run_exchange, office, interceptor):
    interceptor.callbacks["lehrer"] = lambda: enter_grade("2")

    run_exchange()

    assert office.cell["note"] == "2"


def test_upload_between_the_read_of_an_office_edit_and_the_merge_is_a_late_conflict(
    enter_grade, run_exchange, office, interceptor, download_values
):
    set_office_value(office.cell, "note", "4")
    interceptor.callbacks["lehrer"] = lambda: enter_grade("2")

    run_exchange()

    assert download_values("lateConflicts") == ["2"]


@pytest.mark.parametrize("exchange_count_before_arrival", [0, 1])
def test_cell_cleared_while_our_write_is_delayed_ends_empty_everywhere(
    enter_grade, run_exchange, office, backend, download_values, exchange_count_before_arrival
):
    enter_grade("2")
    backend.faults.delayed_import_count = 1
    with pytest.raises(SchoolSystemError, match="server_error"):
        run_exchange()
    enter_grade(None)
    for _ in range(exchange_count_before_arrival):
        run_exchange()

    backend.apply_delayed_imports()
    run_exchange()

    assert office.cell["note"] is None
    assert download_values("partialGrades") == download_values("lateConflicts") == []


def test_special_codes_are_downloaded_and_never_written(run_exchange, office, backend, download_values):
    for code in ("2", "NT", "at"):
        office.add_classmate([office.column_type])["teilleistungen"][0]["note"] = code

    run_exchange()
    run_exchange()

    assert download_values("partialGrades") == ["2", "NT", "AT"]
    assert backend.received_imports == []


def test_recreated_record_receives_the_teachers_grade_again(enter_grade, run_exchange, office):
    enter_grade("2")
    run_exchange()
    office.recreate_enrollment()

    run_exchange()

    assert office.cell["note"] == "2"


def test_recreated_record_drops_an_imported_grade(run_exchange, office, download_values):
    set_office_value(office.cell, "note", "3")
    run_exchange()
    office.recreate_enrollment()

    run_exchange()

    assert download_values("partialGrades") == []


def test_grade_lost_by_a_restore_of_the_school_system_is_a_late_conflict(
    enter_grade, run_exchange, office, download_values
):
    backup = copy.deepcopy(office.school.export)
    enter_grade("2")
    run_exchange()
    office.school.export = backup

    run_exchange()

    assert download_values("lateConflicts") == ["2"]


def test_record_deleted_during_the_write_blocks_no_other_grade(
    session, course, student, teacher, enter_grade, run_exchange, office, interceptor
):
    enter_grade("2")
    create_report_grade(session, course, student, "3", teacher)
    interceptor.callbacks["enm/v2/import"] = office.enrollment["teilleistungen"].clear

    run_exchange()

    assert office.enrollment["note"] == "3"
