import pytest

from pultino.school_system.unknown_outcomes import resolve_unknown_outcome, select_unknown_outcomes
from pultino.sync.restore import finish_restore
from pultino_dev.databases import restore_database_snapshot, save_database_snapshot
from pultino_dev.svws.school import set_office_value
from tests.support.builders import save_record


@pytest.fixture
def earlier_absence(enter_absence, office, run_exchange):
    """1 excused hour that was added to the office's 10 before the backup."""
    office.term_record.update(fehlstundenGesamt=10, tsFehlstundenGesamt="2020-09-01 09:00:00.0")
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


@pytest.mark.parametrize("office_totals", [(12, 1), (11, 0), (1, 0)])
def test_reapplied_absence_is_listed_although_the_office_lowered_the_totals(
    session, reapply_absence, office, office_totals
):
    set_office_value(office.term_record, "fehlstundenGesamt", office_totals[0])
    set_office_value(office.term_record, "fehlstundenGesamtUnentschuldigt", office_totals[1])

    reapply_absence()

    assert office.get_term_totals() == office_totals
    assert [(measure, after - before) for measure, before, after in list_outcomes(session)] == [
        ("hours", 2),
        ("unexcused_hours", 2),
    ]


def test_new_absence_is_added_to_a_lowered_total_when_sent_again(
    session, restore_backup, resolve_outcomes, enter_absence, office, run_exchange
):
    set_office_value(office.term_record, "fehlstundenGesamt", 1)
    restore_backup()
    enter_absence(hours=2, excused=True)
    run_exchange()

    resolve_outcomes(is_included=False)

    assert (office.get_term_totals(), list_outcomes(session)) == ((3, 0), [])


def test_office_edit_after_the_first_exchange_withholds_nothing(
    session, restore_backup, enter_absence, office, run_exchange
):
    restore_backup()
    run_exchange()
    set_office_value(office.term_record, "fehlstundenGesamt", 5)
    enter_absence(hours=2, excused=True)

    run_exchange()

    assert (office.get_term_totals(), list_outcomes(session)) == ((7, 0), [])


@pytest.fixture
def restore_school_system(earlier_absence, office, run_exchange):
    backup_record = dict(office.term_record)

    def restore_and_exchange():
        office.term_record.update(backup_record)
        run_exchange()

    return restore_and_exchange


def test_hours_that_a_restored_school_system_lost_are_listed_once(
    session, restore_school_system, enter_absence, office, run_exchange
):
    enter_absence(hours=2, excused=False)
    run_exchange()

    restore_school_system()
    run_exchange()

    assert office.get_term_totals() == (11, 0)
    assert list_outcomes(session) == [("hours", 11, 13), ("unexcused_hours", 0, 2)]


def test_lost_hours_are_added_when_sent_again(
    session, restore_school_system, resolve_outcomes, enter_absence, office, run_exchange
):
    enter_absence(hours=2, excused=False)
    run_exchange()
    restore_school_system()
    enter_absence(hours=4, excused=True)
    run_exchange()

    resolve_outcomes(is_included=False)

    assert (office.get_term_totals(), list_outcomes(session)) == ((17, 2), [])


def test_delete_that_a_restored_school_system_lost_is_listed(
    session, earlier_absence, restore_school_system, teacher, run_exchange
):
    save_record(session, "absence", earlier_absence.id, earlier_absence.course_id, None, teacher)
    run_exchange()

    restore_school_system()

    assert list_outcomes(session) == [("hours", 11, 10)]


def test_total_without_hours_of_this_server_is_not_listed(session, restore_school_system, office, run_exchange):
    set_office_value(office.term_record, "fehlstundenGesamtUnentschuldigt", 4)
    run_exchange()

    restore_school_system()

    assert list_outcomes(session) == []
