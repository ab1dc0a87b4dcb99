"""The Celery application of the worker and the scheduler."""

from __future__ import annotations

from datetime import timedelta
from logging.config import dictConfig

from celery import Celery, Task
from celery.beat import Service
from celery.schedules import crontab
from celery.signals import beat_init, setup_logging

from pultino.database import create_session_factory
from pultino.jobs.mailer import SmtpMailer
from pultino.jobs.queue import JobName
from pultino.jobs.runner import JobRunner
from pultino.logs import LOG_CONFIG
from pultino.settings import Settings

SCHEDULE_BY_JOB_NAME: dict[JobName, timedelta | crontab] = {
    "reconcile_school_system": timedelta(minutes=10),
    "send_queued_mail": timedelta(minutes=1),
    "delete_expired_records": crontab(hour=3, minute=0),
}
# Scheduled messages expire, so that a worker does not run the whole backlog after an outage.
SCHEDULED_MESSAGE_LIFETIME_SECONDS = 600
CONCURRENT_RUN_RETRY_SECONDS = 20
# Python keeps the memory of a large exchange, and the next one would add to it. Celery replaces such a process.
MAX_RETAINED_KIBIBYTES = 170 * 1024


@setup_logging.connect
def configure_logging(**_signal_arguments: object) -> None:
    dictConfig(LOG_CONFIG)


@beat_init.connect
def request_first_reconciliation(sender: Service, **_signal_arguments: object) -> None:
    """Celery beat waits one interval before its first job, during which the Overview would report a delay."""
    sender.app.send_task("reconcile_school_system")


def register_task(celery_app: Celery, runner: JobRunner, job_name: JobName) -> None:
    @celery_app.task(name=job_name, bind=True, shared=False)
    def run_task(task: Task[[], None]) -> None:
        if not runner.run_job(job_name):
            raise task.retry(countdown=CONCURRENT_RUN_RETRY_SECONDS)


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("pultino", broker=settings.redis_url)
    celery_app.conf.update(
        timezone=settings.time_zone.key,
        task_ignore_result=True,
        worker_max_memory_per_child=MAX_RETAINED_KIBIBYTES,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # The default scheduler keeps a state file, which these short intervals do not need.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            job_name: {
                "task": job_name,
                "schedule": schedule,
                "options": {"expires": SCHEDULED_MESSAGE_LIFETIME_SECONDS},
            }
            for job_name, schedule in SCHEDULE_BY_JOB_NAME.items()
        },
    )
    runner = JobRunner(create_session_factory(settings.database_url), settings, SmtpMailer(settings))
    for job_name in SCHEDULE_BY_JOB_NAME:
        register_task(celery_app, runner, job_name)
    return celery_app
