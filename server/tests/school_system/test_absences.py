import pytest

from pultino.school_system.absence_modes import save_absence_mode
from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.unknown_outcomes import resolve_unknown_outcome, select_unknown_outcomes
from pultino_dev.svws.school import set_office_value
from tests.support.builders import create_absence, save_record
from tests.support.payloads import build_absence_payload


@pytest.fixture
def subject_absence(enter_absence, office, run_exchange):
    """2 unexcused hours that were transferred to the subject's total."""
    office.year_group["stufe"] = "SII-1"
    absence = enter_absence(hours=2, excused=False)
    run_exchange()
    return absence


@pytest.fixture
def skipped_write_outcome(session, enter_absence, office, interceptor, run_exchange):
    """The office set the total to 2 just before our write of 1 hour, which the school system therefore skipped."""
    enter_absence(hours=1, excused=True)
    interceptor.callbacks["enm/v2/import"] = lambda: set_office_value(office.term_record, "fehlstundenGesamt", 2)
    run_exchange()
    return session.scalars(select_unknown_outcomes()).one()


def test_hours_are_added_to_those_of_the_office(enter_absence, office, run_exchange):
    set_office_value(office.term_record, "fehlstundenGesamt", 10)
    enter_absence(hours=2, excused=False)
    enter_absence(hours=3, excused=True)

    run_exchange()

    assert (office.get_term_totals(), office.get_subject_totals()) == ((15, 2), (0, 0))


def test_upper_stage_counts_per_subject(subject_absence, office):
    assert (office.get_term_totals(), office.get_subject_totals()) == ((0, 0), (2, 2))


def test_class_teachers_entry_counts_per_term_in_either_mode(
    session, subject_absence, class_course, student, teacher, office, run_exchange
):
    create_absence(session, class_course, student, teacher, hours=6, excused=True)

    run_exchange()

    assert (office.get_term_totals(), office.get_subject_totals()) == ((6, 0), (2, 2))


def test_switching_the_mode_moves_the_hours(session, subject_absence, office, run_exchange):
    save_absence_mode(session, "upper_secondary", "per_term")
    session.commit()

    run_exchange()

    assert (office.get_term_totals(), office.get_subject_totals()) == ((2, 2), (0, 0))


@pytest.mark.parametrize("office_unexcused_hours", [2, 4, 5])
def test_deleting_hours_that_the_office_lowered_leaves_no_invalid_total(
    session, enter_absence, teacher, office, run_exchange, office_unexcused_hours
):
    absence = enter_absence(hours=4, excused=False)
    run_exchange()
    set_office_value(office.term_record, "fehlstundenGesamt", 2)
    set_office_value(office.term_record, "fehlstundenGesamtUnentschuldigt", office_unexcused_hours)
    save_record(session, "absence", absence.id, absence.course_id, None, teacher)

    run_exchange()

    assert office.get_term_totals() == (0, 0)


def test_total_stops_at_999(enter_absence, office, run_exchange):
    set_office_value(office.term_record, "fehlstundenGesamt", 998)
    enter_absence(hours=4, excused=True)

    run_exchange()

    assert office.get_term_totals() == (999, 0)


def test_hour_is_not_added_again_when_the_office_adds_2_before_our_next_read(
    enter_absence, office, backend, run_exchange
):
    enter_absence(hours=1, excused=True)
    backend.faults.lost_response_count = 1
    with pytest.raises(SchoolSystemError, match="server_error"):
        run_exchange()
    set_office_value(office.term_record, "fehlstundenGesamt", office.term_record["fehlstundenGesamt"] + 2)

    run_exchange()

    assert office.get_term_totals() == (3, 0)


def test_unknown_outcome_is_listed_with_the_three_totals(skipped_write_outcome):
    outcome = skipped_write_outcome

    assert (outcome.previous_hours, outcome.submitted_hours, outcome.found_hours) == (0, 1, 2)


@pytest.mark.parametrize(("is_included", "expected_hours"), [(True, 2), (False, 3)])
def test_unknown_outcome_is_repeated_only_when_resolved_as_missing(
    session, skipped_write_outcome, office, run_exchange, is_included, expected_hours
):
    resolve_unknown_outcome(session, skipped_write_outcome.id, is_included)
    session.commit()

    run_exchange()
    run_exchange()

    assert office.get_term_totals() == (expected_hours, 0)
    assert session.scalars(select_unknown_outcomes()).all() == []


def test_absence_deleted_during_an_unknown_outcome_leaves_only_the_hours_of_the_office(
    session, enter_absence, teacher, office, interceptor, run_exchange
):
    absence = enter_absence(hours=4, excused=True)
    interceptor.callbacks["enm/v2/import"] = lambda: set_office_value(office.term_record, "fehlstundenGesamt", 1)
    run_exchange()
    save_record(session, "absence", absence.id, absence.course_id, None, teacher)
    run_exchange()
    resolve_unknown_outcome(session, session.scalars(select_unknown_outcomes()).one().id, is_included=False)
    session.commit()

    run_exchange()

    assert office.get_term_totals() == (1, 0)


def test_hours_that_moved_with_the_student_are_not_added_again(subject_absence, office, run_exchange):
    office.move_student_to_other_class()

    run_exchange()

    assert (office.get_term_totals(), office.get_subject_totals()) == ((0, 0), (2, 2))


def test_absence_excused_after_a_change_of_class_updates_the_moved_total(
    session, subject_absence, course, student, teacher, office, run_exchange
):
    office.move_student_to_other_class()
    run_exchange()
    payload = build_absence_payload(course, student, hours=2, excused=True)
    save_record(session, "absence", subject_absence.id, course.id, payload, teacher)

    run_exchange()

    assert office.get_subject_totals() == (2, 0)


def test_hours_of_a_dropped_subject_do_not_move_to_the_term(subject_absence, office, run_exchange):
    office.student["leistungsdaten"] = []

    run_exchange()

    assert office.get_term_totals() == (0, 0)


def test_recreated_empty_record_receives_the_hours_again(subject_absence, office, run_exchange):
    office.recreate_enrollment()

    run_exchange()

    assert office.get_subject_totals() == (2, 2)


def test_recreated_record_with_hours_is_an_unknown_outcome(session, subject_absence, office, run_exchange):
    office.recreate_enrollment()
    office.enrollment["fehlstundenFach"] = 2

    run_exchange()

    assert office.get_subject_totals() == (2, 2)
    assert [row.course_name for row in session.execute(select_unknown_outcomes())] == ["Maths 9b"]


def test_download_has_only_the_hours_that_the_office_entered(
    subject_absence, course, class_course, student, office, run_exchange, device_client
):
    set_office_value(office.enrollment, "fehlstundenFach", 5)
    set_office_value(office.term_record, "fehlstundenGesamt", 10)
    set_office_value(office.term_record, "fehlstundenGesamtUnentschuldigt", 4)

    run_exchange()

    assert device_client.download_term()["externalAbsenceTotals"] == [
        {"courseId": class_course.id, "studentId": student.id, "hours": 10, "unexcusedHours": 4},
        {"courseId": course.id, "studentId": student.id, "hours": 3, "unexcusedHours": 0},
    ]
