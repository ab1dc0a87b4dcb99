import pytest

from pultino.school_system.unknown_outcomes import resolve_unknown_outcome, select_unknown_outcomes
from pultino.sync.restore import finish_restore
from pultino_dev.databases import restore_database_snapshot, save_database_snapshot
from pultino_dev.svws.school import set_office_value
from tests.support.builders import save_record


@pytest.fixture
def earlier_absence(enter_absence, office, run_exchange):
    """1 excused hour that was added to the office's 10 before the backup."""
    set_office_value(office.term_record, "fehlstundenGesamt", 10)
    absence = enter_absence(hours=1, excused=True)
    run_exchange()
    return absence


@pytest.fixture
def restore_backup(session, earlier_absence):
    save_database_snapshot(session)
    session.commit()

    def restore_database():
        restore_database_snapshot(session)
        finish_restore(session)
        session.commit()

    return restore_database


@pytest.fixture
def reapply_absence(restore_backup, enter_absence, run_exchange):
    """2 unexcused hours reached the school system after the backup, which was then restored."""
    enter_absence(hours=2, excused=False)
    run_exchange()
    restore_backup()

    def enter_and_exchange():
        enter_absence(hours=2, excused=False)
        run_exchange()

    return enter_and_exchange


@pytest.fixture
def resolve_outcomes(session, run_exchange):
    def resolve_one_by_one(is_included):
        for outcome in session.scalars(select_unknown_outcomes()).all()[::-1]:
            resolve_unknown_outcome(session, outcome.id, is_included)
            session.commit()
            run_exchange()

    return resolve_one_by_one


def list_outcomes(session):
    outcomes = session.scalars(select_unknown_outcomes())
    return [(outcome.measure, outcome.previous_hours, outcome.submitted_hours) for outcome in outcomes]


@pytest.mark.parametrize("earlier_exchange_count", [0, 2])
def test_reapplied_absence_is_listed_and_not_added_again(
    session, reapply_absence, office, run_exchange, earlier_exchange_count
):
    for _ in range(earlier_exchange_count):
        run_exchange()

    reapply_absence()

    assert office.get_term_totals() == (13, 2)
    assert list_outcomes(session) == [("hours", 11, 13), ("unexcused_hours", 0, 2)]


def test_later_absence_is_added_once_the_reapplied_one_is_confirmed(
    session, reapply_absence, resolve_outcomes, enter_absence, office, run_exchange
):
    reapply_absence()
    resolve_outcomes(is_included=True)
    enter_absence(hours=2, excused=False)

    run_exchange()

    assert (office.get_term_totals(), list_outcomes(session)) == ((15, 4), [])


def test_new_absence_is_added_when_sent_again_and_the_reapplied_one_is_still_withheld(
    session, reapply_absence, resolve_outcomes, enter_absence, office, run_exchange
):
    enter_absence(hours=5, excused=False)
    run_exchange()
    resolve_outcomes(is_included=False)

    reapply_absence()

    assert office.get_term_totals() == (18, 7)
    assert list_outcomes(session) == [("hours", 16, 18), ("unexcused_hours", 5, 7)]


def test_repeated_delete_is_listed_and_not_subtracted_again(
    session, earlier_absence, restore_backup, teacher, office, run_exchange
):
    save_record(session, "absence", earlier_absence.id, earlier_absence.course_id, None, teacher)
    run_exchange()
    restore_backup()
    save_record(session, "absence", earlier_absence.id, earlier_absence.course_id, None, teacher)

    run_exchange()

    assert (office.get_term_totals(), list_outcomes(session)) == ((10, 0), [("hours", 11, 10)])


def test_total_that_has_not_moved_since_the_backup_takes_new_hours(
    session, restore_backup, enter_absence, office, run_exchange
):
    restore_backup()
    enter_absence(hours=2, excused=False)

    run_exchange()

    assert (office.get_term_totals(), list_outcomes(session)) == ((13, 2), [])
