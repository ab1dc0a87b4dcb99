import pytest

from pultino_dev.svws.school import set_office_value
from tests.support.builders import create_warning, save_record


@pytest.fixture
def notice(session, course, student, teacher, run_exchange):
    """A teacher's notice whose flag was transferred."""
    teacher_notice = create_warning(session, course, student, teacher, date="2026-11-03")
    run_exchange()
    return teacher_notice


def test_notice_sets_the_flag_and_stays_the_only_notice(notice, office, download_values):
    assert office.enrollment["istGemahnt"] is True
    assert download_values("warnings", "id") == [str(notice.id)]


@pytest.mark.parametrize("issued_on", [None, "2026-11-20"])
def test_office_flag_becomes_a_notice_of_the_school(office, run_exchange, device_client, issued_on):
    set_office_value(office.enrollment, "istGemahnt", True)
    office.enrollment["mahndatum"] = issued_on

    run_exchange()

    [warning] = device_client.download_term()["warnings"]
    assert (warning["author"], warning["grade"], warning["issuedOn"]) == (None, None, issued_on)


def test_issue_date_is_added_to_the_teachers_notice(notice, office, run_exchange, device_client):
    [warning] = device_client.download_term()["warnings"]
    office.enrollment["mahndatum"] = "2026-11-20"

    run_exchange()

    expected_warning = warning | {"issuedOn": "2026-11-20", "version": warning["version"] + 1}
    assert device_client.download_term()["warnings"] == [expected_warning]


def test_notice_dated_after_the_letter_is_not_marked_as_issued(notice, office, run_exchange, download_values):
    office.enrollment["mahndatum"] = "2026-10-01"

    run_exchange()

    assert download_values("warnings", "issuedOn") == [None]


def test_withdrawing_the_last_notice_clears_the_flag(session, notice, office, run_exchange):
    save_record(session, "warning", notice.id, notice.course_id, None)

    run_exchange()

    assert office.enrollment["istGemahnt"] is False


def test_withdrawing_one_of_two_notices_keeps_the_flag(session, notice, course, student, teacher, office, run_exchange):
    create_warning(session, course, student, teacher)
    save_record(session, "warning", notice.id, notice.course_id, None)

    run_exchange()

    assert office.enrollment["istGemahnt"] is True


def test_flag_of_an_issued_warning_is_never_cleared(session, notice, office, run_exchange, download_values):
    office.enrollment["mahndatum"] = "2026-11-20"
    save_record(session, "warning", notice.id, notice.course_id, None)

    run_exchange()

    assert office.enrollment["istGemahnt"] is True
    assert download_values("warnings", "issuedOn") == ["2026-11-20"]


def test_cleared_flag_removes_the_schools_notice(office, run_exchange, download_values):
    set_office_value(office.enrollment, "istGemahnt", True)
    run_exchange()
    set_office_value(office.enrollment, "istGemahnt", False)

    run_exchange()

    assert download_values("warnings") == []


def test_cleared_flag_keeps_the_teachers_notice_as_not_transferable(notice, office, run_exchange, device_client):
    set_office_value(office.enrollment, "istGemahnt", False)

    run_exchange()

    download = device_client.download_term()
    assert [warning["id"] for warning in download["warnings"]] == [str(notice.id)]
    assert download["untransferableRecordIds"] == [str(notice.id)]


def test_withdrawn_notice_does_not_set_the_flag_again(notice, enter_grade, office, run_exchange):
    set_office_value(office.enrollment, "istGemahnt", False)
    run_exchange()
    enter_grade("4")

    run_exchange()

    assert office.enrollment["istGemahnt"] is False


def test_new_notice_sets_a_cleared_flag(session, notice, course, student, teacher, office, run_exchange):
    set_office_value(office.enrollment, "istGemahnt", False)
    run_exchange()
    create_warning(session, course, student, teacher)

    run_exchange()

    assert office.enrollment["istGemahnt"] is True
