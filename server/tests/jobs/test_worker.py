import pytest
from celery.beat import Scheduler
from sqlalchemy import select

from pultino.jobs.celery_app import create_celery_app
from pultino.jobs.celery_queue import CeleryJobQueue
from pultino.jobs.mail import queue_pairing_code_mail
from pultino.jobs.models import JobRun
from pultino.jobs.status import get_job_status
from pultino.roster.models import Teacher
from pultino_dev.seed import connect_stand_in
from pultino_dev.svws.export_builder import ExportBuilder
from pultino_dev.svws.school import SvwsSchool
from pultino_dev.svws.server import run_svws_stand_in
from tests.support.builders import create_teacher
from tests.support.processes import PULTINO_COMMAND, create_environment, run_process, wait_until


@pytest.fixture(autouse=True)
def worker_process(settings, redis_process):
    with run_process([PULTINO_COMMAND, "worker"], env=create_environment(settings)) as process:
        yield process


def test_worker_delivers_queued_mail(session, settings, smtp_server):
    queue_pairing_code_mail(session, settings, create_teacher(session, email="roth@school.example"), "7K2M-9QXD-4TRB")
    session.commit()

    CeleryJobQueue(settings.redis_url).enqueue_job("send_queued_mail")
    wait_until(lambda: smtp_server.messages, "the SMTP server received a message")

    assert smtp_server.messages[0]["Subject"] == "Your pairing code for Pultino"


def test_worker_runs_a_requested_reconciliation(session, settings):
    builder = ExportBuilder()
    builder.add_teacher("ROT", "Stefan", "Roth")
    with run_svws_stand_in(SvwsSchool(builder.export)) as stand_in:
        connect_stand_in(session, settings, stand_in)
        session.commit()

        CeleryJobQueue(settings.redis_url, coalescing_seconds=1).request_reconciliation()
        wait_until(lambda: session.scalar(select(Teacher.id)), "the worker imported a teacher")

    assert session.scalars(select(Teacher.short_code)).all() == ["ROT"]


def test_worker_runs_every_entry_of_the_beat_schedule(session, settings):
    scheduler = Scheduler(create_celery_app(settings))

    for entry in scheduler.schedule.values():
        scheduler.apply_async(entry)
    wait_until(lambda: len(session.scalars(select(JobRun.job_name)).all()) == 3, "the worker started three jobs")

    assert not get_job_status(session).are_jobs_delayed


def test_scheduler_requests_a_reconciliation_when_it_starts(session, settings):
    with run_process([PULTINO_COMMAND, "scheduler"], env=create_environment(settings)):
        wait_until(lambda: session.scalar(select(JobRun.job_name)), "the worker started a job")

    assert session.scalars(select(JobRun.job_name)).all() == ["reconcile_school_system"]
