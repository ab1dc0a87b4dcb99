from datetime import date

from sqlalchemy import select

from pultino.grades.models import PartialGrade
from pultino.sync.models import ChangeResult, SyncEvent
from tests.support.builders import create_licence, create_partial_grade
from tests.support.changes import build_grade_change, build_new_absence_change, build_new_plan_change


def test_audit_record_has_both_values_the_teacher_and_the_device(
    device_client, session, column, student, device, colleague
):
    grade = create_partial_grade(session, column, student, "3", colleague)

    device_client.upload_change(build_grade_change(column, student, "2-", grade.version))

    record = session.scalars(select(ChangeResult)).one()
    assert (record.old_payload, record.old_author, record.new_payload) == ({"value": "3"}, "Jan Vogel", {"value": "2-"})
    assert (record.teacher_id, record.device_id) == (device.teacher_id, device.id)
    assert (record.course_id, record.student_id) == (column.course_id, student.id)


def test_audit_record_of_a_rejection_keeps_the_entered_value(device_client, session, column, student):
    device_client.upload_change(build_grade_change(column, student, "7"))

    assert session.execute(select(ChangeResult.code, ChangeResult.new_payload)).one() == (
        "invalid_grade",
        {"value": "7"},
    )


def test_sync_event_sums_the_results_of_its_uploads(device_client, session, course, column, student):
    create_partial_grade(session, column, student, "3")

    device_client.upload_changes(build_new_absence_change(course, student), build_grade_change(column, student, "2"))
    device_client.upload_changes(build_new_absence_change(course, student), build_grade_change(column, student, "7"))

    event = session.scalars(select(SyncEvent)).one()
    assert (event.applied_count, event.conflict_count, event.rejected_count) == (2, 1, 1)


def test_reconciliation_is_requested_after_the_commit(device_client, session, job_queue, column, student):
    committed_values = []
    job_queue.request_reconciliation = lambda: committed_values.extend(session.scalars(select(PartialGrade.value)))

    device_client.upload_change(build_grade_change(column, student, "2"))

    assert committed_values == ["2"]


def test_upload_without_a_value_for_the_school_system_requests_no_reconciliation(
    device_client, job_queue, course, column, student
):
    device_client.upload_changes(build_new_plan_change(course), build_grade_change(column, student, "7"))

    assert job_queue.reconciliation_request_count == 0


def test_expired_licence_does_not_block_an_upload(device_client, session, column, student):
    create_licence(session, valid_until=date(2020, 7, 31))

    assert device_client.upload_change(build_grade_change(column, student, "2"))["status"] == "applied"
