import pytest

from pultino.admin.queries.report_grades import get_term_totals
from pultino.school_system.course_counts import count_undelivered_values
from pultino.school_system.errors import SchoolSystemError
from tests.support.builders import create_report_grade
from tests.support.database import record_statements


@pytest.fixture
def fail_exchange(run_exchange, backend):
    def run_during_outage():
        backend.faults.error_status = 503
        with pytest.raises(SchoolSystemError, match="unavailable"):
            run_exchange()
        backend.faults.error_status = None

    return run_during_outage


def test_values_are_not_compared_again_after_a_failed_exchange(session, session_factory, enter_grade, fail_exchange):
    enter_grade("2")
    fail_exchange()

    with record_statements(session_factory) as statements:
        counts = count_undelivered_values(session)

    assert (counts.waiting_count, len(statements)) == (1, 1)


def test_value_entered_after_a_failed_exchange_is_counted(session, enter_grade, enter_absence, fail_exchange):
    enter_grade("2")
    fail_exchange()

    enter_absence()

    assert count_undelivered_values(session).waiting_count == 2


def test_delivered_absence_is_no_longer_counted(session, enter_absence, fail_exchange, run_exchange):
    enter_absence()
    fail_exchange()

    run_exchange()

    assert count_undelivered_values(session) == (0, 0)


def test_waiting_value_becomes_untransferable_with_the_next_term(
    session, enter_grade, fail_exchange, office, run_exchange
):
    enter_grade("2")
    fail_exchange()
    office.school.start_next_term()

    run_exchange()

    assert count_undelivered_values(session) == (0, 1)


def test_imported_student_lacks_a_report_grade(session, course, office, run_exchange):
    office.add_classmate(column_types=[])

    run_exchange()

    assert get_term_totals(session, course.term_id) == (2, 2)


def test_report_grade_counts_before_the_next_exchange(session, course, student, teacher):
    create_report_grade(session, course, student, "2", teacher)

    assert get_term_totals(session, course.term_id) == (1, 0)
