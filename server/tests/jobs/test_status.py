from datetime import UTC, datetime, timedelta

import pytest

from pultino.jobs.models import JobRun
from pultino.jobs.status import get_job_status
from tests.support.builders import save_row


def test_jobs_are_delayed_before_the_first_one_started(session):
    assert get_job_status(session).are_jobs_delayed


@pytest.mark.parametrize(("age_in_minutes", "is_delay_expected"), [(1, False), (5, True)])
def test_jobs_are_delayed_when_none_started_recently(session, age_in_minutes, is_delay_expected):
    started_at = datetime.now(UTC) - timedelta(minutes=age_in_minutes)
    save_row(session, JobRun(job_name="send_queued_mail", started_at=started_at))

    assert get_job_status(session).are_jobs_delayed is is_delay_expected
