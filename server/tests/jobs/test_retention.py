from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from pultino.jobs.retention import delete_expired_records
from pultino.sync.models import SyncEvent
from tests.support.builders import create_device, create_teacher, save_row


@pytest.mark.parametrize(("age_in_days", "expected_row_count"), [(720, 1), (740, 0)])
def test_sync_event_is_kept_for_the_retention_period(session, age_in_days, expected_row_count):
    device = create_device(session, create_teacher(session))
    event_time = datetime.now(UTC) - timedelta(days=age_in_days)
    save_row(session, SyncEvent(id=uuid4(), device_id=device.id, teacher_id=device.teacher_id, at=event_time))

    delete_expired_records(session, retention_months=24)

    assert session.scalar(select(func.count(SyncEvent.id))) == expected_row_count
