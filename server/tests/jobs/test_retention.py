from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from pultino.admin.models import AdminAction
from pultino.jobs.models import OutgoingMail
from pultino.jobs.retention import delete_expired_records
from pultino.sync.models import ChangeResult, SyncEvent
from tests.support.builders import create_device, create_teacher, save_row, update_row
from tests.support.changes import build_grade_change


def get_past_time(age_in_days):
    return datetime.now(UTC) - timedelta(days=age_in_days)


@pytest.mark.parametrize(("age_in_days", "expected_row_count"), [(720, 1), (740, 0)])
def test_sync_event_is_kept_for_the_retention_period(session, age_in_days, expected_row_count):
    device = create_device(session, create_teacher(session))
    event_time = get_past_time(age_in_days)
    save_row(session, SyncEvent(id=uuid4(), device_id=device.id, teacher_id=device.teacher_id, at=event_time))

    delete_expired_records(session, retention_months=24)

    assert session.scalar(select(func.count(SyncEvent.id))) == expected_row_count


@pytest.mark.parametrize(("age_in_days", "expected_row_count"), [(720, 1), (740, 0)])
def test_admin_action_is_kept_for_the_retention_period(session, age_in_days, expected_row_count):
    author = {"author_name": "Karin Sommer", "author_username": "sommer"}
    save_row(session, AdminAction(kind="signed_in", parameters={}, at=get_past_time(age_in_days), **author))

    delete_expired_records(session, retention_months=24)

    assert session.scalar(select(func.count(AdminAction.id))) == expected_row_count


@pytest.mark.parametrize(("age_in_days", "expected_row_count"), [(6, 1), (8, 0)])
def test_undelivered_mail_is_kept_for_7_days(session, age_in_days, expected_row_count):
    content = {"recipient": "roth@school.example", "subject": "", "encrypted_body": ""}
    save_row(session, OutgoingMail(created_at=get_past_time(age_in_days), **content))

    delete_expired_records(session, retention_months=24)

    assert session.scalar(select(func.count(OutgoingMail.id))) == expected_row_count


def test_grade_history_is_kept_after_the_retention_period(session, device_client, column, student):
    device_client.upload_change(build_grade_change(column, student, "2"))
    update_row(session, session.scalars(select(ChangeResult)).one(), created_at=get_past_time(740))

    delete_expired_records(session, retention_months=24)

    assert session.scalars(select(ChangeResult.new_payload)).all() == [{"value": "2"}]
