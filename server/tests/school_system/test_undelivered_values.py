from pultino.school_system.status import get_exchange_status, select_untransferable_values, select_waiting_values
from tests.support.builders import (
    create_absence,
    create_column,
    create_partial_grade,
    create_report_grade,
    create_warning,
    update_row,
)


def list_untransferable_values(session):
    return [(row.entity, row.value, row.reason) for row in session.execute(select_untransferable_values())]


def test_new_values_wait_until_the_next_exchange(session, course, student, teacher, enter_grade, run_exchange):
    enter_grade("2")
    create_report_grade(session, course, student, "3", teacher)
    create_absence(session, course, student, teacher)
    create_warning(session, course, student, teacher)
    assert get_exchange_status(session).waiting_count == 4

    run_exchange()

    assert get_exchange_status(session).waiting_count == 0


def test_waiting_value_is_listed_with_names(session, enter_grade):
    enter_grade("2")

    row = session.execute(select_waiting_values()).one()

    assert (row.course_name, row.last_name, row.column_title) == ("Maths 9b", "Keller", "Test 1")
    assert (row.value, row.author_name) == ("2", "Anna Berg")


def test_cleared_cell_is_a_waiting_value(session, column, student, enter_grade, run_exchange):
    enter_grade("2")
    run_exchange()
    enter_grade(None)

    row = session.execute(select_waiting_values()).one()

    assert (row.record_id, row.value) == (f"{column.id}:{student.id}", None)


def test_grade_in_a_local_column_is_not_transferable(session, course, student, teacher, run_exchange):
    create_partial_grade(session, create_column(session, course, source="administrator"), student, "2", teacher)

    run_exchange()

    assert list_untransferable_values(session) == [("partialGrade", "2", "local_column")]
    assert get_exchange_status(session).untransferable_count == 1


def test_undelivered_values_of_a_student_who_left_are_not_transferable(
    session, course, student, teacher, enter_grade, office, run_exchange
):
    create_report_grade(session, course, student, "3", teacher)
    run_exchange()
    enter_grade("2")
    create_absence(session, course, student, teacher, hours=4)
    office.school.export["schueler"] = []

    run_exchange()

    expected_values = [("absence", "4", "missing_field"), ("partialGrade", "2", "missing_field")]
    assert list_untransferable_values(session) == expected_values


def test_download_marks_the_cell_that_the_school_system_lacks(column, student, office, run_exchange, device_client):
    office.add_classmate([office.column_type])
    office.enrollment["teilleistungen"] = []

    run_exchange()

    assert device_client.download_term()["untransferableRecordIds"] == [f"{column.id}:{student.id}"]


def test_download_of_a_past_term_marks_only_the_undelivered_records(
    session, course, student, teacher, enter_grade, office, run_exchange, device_client
):
    enter_grade("2")
    create_absence(session, course, student, teacher)
    run_exchange()
    create_report_grade(session, course, student, "3", teacher)
    office.school.start_next_term()
    run_exchange()
    late_absence = create_absence(session, course, student, teacher)

    record_ids = device_client.download_term(term=course.term_id)["untransferableRecordIds"]

    assert set(record_ids) == {f"{course.id}:{student.id}", str(late_absence.id)}


def test_download_marks_no_cell_of_a_hidden_column(
    session, course, column, enter_grade, office, run_exchange, device_client
):
    office.add_classmate(column_types=[])
    run_exchange()
    enter_grade("2")
    office.school.start_next_term()
    run_exchange()
    update_row(session, column, is_hidden=True)

    assert device_client.download_term(term=course.term_id)["untransferableRecordIds"] == []


def test_download_marks_no_record_of_a_former_student(course, enter_grade, office, run_exchange, device_client):
    enter_grade("2")
    office.move_student_to_other_class()
    run_exchange()
    office.school.start_next_term()
    run_exchange()

    assert device_client.download_term(term=course.term_id)["untransferableRecordIds"] == []


def test_counts_include_the_uploads_since_the_last_exchange(
    session, course, student, teacher, enter_grade, run_exchange
):
    create_partial_grade(session, create_column(session, course, source="administrator"), student, "2", teacher)
    run_exchange()
    create_partial_grade(session, create_column(session, course, source="administrator"), student, "3", teacher)
    enter_grade("4")

    status = get_exchange_status(session)

    assert (status.waiting_count, status.untransferable_count) == (1, 2)
