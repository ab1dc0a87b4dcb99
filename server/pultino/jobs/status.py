"""Tells the Overview page which background work is delayed."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pultino.jobs.models import JobRun, OutgoingMail
from pultino.jobs.queue import JobName

# The scheduler starts send_queued_mail every minute.
MAX_JOB_INTERVAL = timedelta(minutes=3)


@dataclass(frozen=True)
class JobStatus:
    last_job_started_at: datetime | None
    are_jobs_delayed: bool
    """No job started recently: Redis, the worker or the scheduler is down, so exchange and mail wait."""
    is_mail_delayed: bool
    """The SMTP server did not accept a message that is still waiting."""
    waiting_mail_count: int
    refused_recipients: list[str]


def record_job_start(session: Session, job_name: JobName) -> None:
    statement = insert(JobRun).values(job_name=job_name, started_at=func.now())
    session.execute(statement.on_conflict_do_update(index_elements=[JobRun.job_name], set_={"started_at": func.now()}))


def get_job_status(session: Session) -> JobStatus:
    last_job_started_at = session.scalar(select(func.max(JobRun.started_at)))
    messages = session.execute(select(OutgoingMail.status, OutgoingMail.recipient)).all()
    return JobStatus(
        last_job_started_at=last_job_started_at,
        are_jobs_delayed=last_job_started_at is None or datetime.now(UTC) - last_job_started_at > MAX_JOB_INTERVAL,
        is_mail_delayed=any(message.status == "delayed" for message in messages),
        waiting_mail_count=sum(message.status != "refused" for message in messages),
        refused_recipients=sorted({message.recipient for message in messages if message.status == "refused"}),
    )
