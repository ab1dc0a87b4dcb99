import os
import signal
from contextlib import closing, contextmanager

import psycopg
import pytest
from sqlalchemy import select

from pultino.absences.models import Absence
from pultino.grades.models import PartialGrade
from pultino.jobs.celery_queue import CeleryJobQueue
from pultino.roster.models import Course
from pultino.school_system.reconciliation import reconcile_school_system
from pultino.school_system.status import get_exchange_status
from tests.process_faults.uploaders import run_concurrent_uploads, wait_for_failures
from tests.support.processes import wait_until

# The trigger blocks an upload after its writes. A deferred one does so within COMMIT, which then succeeds even if
# the client has died.
CREATE_BLOCKING_TRIGGER = """
    CREATE OR REPLACE FUNCTION wait_for_test_lock() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1, 1); RETURN NULL; END';
    DROP TRIGGER IF EXISTS block_upload ON change_results;
    CREATE CONSTRAINT TRIGGER block_upload AFTER INSERT ON change_results
    INITIALLY {timing} FOR EACH ROW EXECUTE FUNCTION wait_for_test_lock()
"""
SELECT_BLOCKED_LOCKS = "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"


def kill_process_group(process):
    os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@pytest.fixture(params=["IMMEDIATE", "DEFERRED"], ids=["before the commit", "during the commit"])
def block_upload(request, database_url, session_factory):
    """A context manager that holds one upload's transaction open, while the others wait for its locks."""
    with psycopg.connect(database_url) as connection:
        connection.execute(CREATE_BLOCKING_TRIGGER.format(timing=request.param))

    @contextmanager
    def hold_lock():
        with closing(psycopg.connect(database_url, autocommit=True)) as connection:
            connection.execute("SELECT pg_advisory_lock(1, 1)")
            wait_until(lambda: connection.execute(SELECT_BLOCKED_LOCKS).rowcount, "an upload reached the trigger")
            yield

    return hold_lock


def assert_applied_once(session, uploaders):
    uploads = [upload for uploader in uploaders for upload in uploader.acknowledged_uploads]
    grades = session.execute(select(PartialGrade.student_id, PartialGrade.value, PartialGrade.version))
    absence_versions = {str(row.id): row.version for row in session.execute(select(Absence.id, Absence.version))}
    course_version = session.scalar(select(Course.server_version).where(Course.id == uploaders[0].course.id))

    assert set(grades) == {(uploader.student.id, uploader.grade, uploader.grade_version) for uploader in uploaders}
    assert absence_versions == {changes[1]["recordId"]: results[1]["version"] for changes, results in uploads}
    assert course_version == uploaders[0].initial_course_version + len(uploads)


def read_school_system_values(stand_in):
    return {
        str(student["id"]): (
            student["leistungsdaten"][0]["teilleistungen"][0]["note"],
            student["lernabschnitt"]["fehlstundenGesamt"],
        )
        for student in stand_in.backend.store.school.export["schueler"]
    }


def list_uploaded_values(uploaders):
    return {uploader.student.id: (uploader.grade, len(uploader.acknowledged_uploads)) for uploader in uploaders}


def test_uploads_are_applied_once_when_the_server_is_killed(session, start_server, uploaders, block_upload):
    server_process = start_server()

    with run_concurrent_uploads(uploaders):
        with block_upload():
            kill_process_group(server_process)
        wait_for_failures(uploaders)
        start_server()

    assert_applied_once(session, uploaders)


def test_uploads_are_applied_once_when_postgresql_is_killed(session, start_server, uploaders, block_upload, cluster):
    start_server()

    with run_concurrent_uploads(uploaders):
        with block_upload():
            cluster.kill_server()
        wait_for_failures(uploaders)
        cluster.start_server()

    assert_applied_once(session, uploaders)


def test_values_reach_the_school_system_once_when_the_worker_is_killed_during_its_write(
    session, settings, start_server, start_command, uploaders, stand_in, monkeypatch
):
    job_queue = CeleryJobQueue(settings.redis_url)
    worker_process = start_command("worker")
    store_import = stand_in.backend.store_import
    start_server()

    def kill_worker_and_store_import(body):
        monkeypatch.undo()
        kill_process_group(worker_process)
        store_import(body)

    monkeypatch.setattr(stand_in.backend, "store_import", kill_worker_and_store_import)
    with run_concurrent_uploads(uploaders):
        job_queue.enqueue_job("reconcile_school_system")
        wait_until(lambda: stand_in.backend.stored_fields, "the school system stored the killed worker's write")
    start_command("worker")
    job_queue.enqueue_job("reconcile_school_system")
    wait_until(lambda: get_exchange_status(session).waiting_count == 0, "the new worker transferred every value")

    assert_applied_once(session, uploaders)
    assert read_school_system_values(stand_in) == list_uploaded_values(uploaders)
    assert get_exchange_status(session).unknown_outcome_count == 0


def test_uploads_succeed_while_redis_is_down_and_reach_the_school_system_with_the_next_exchange(
    session_factory, settings, start_server, uploaders, stand_in, redis_process
):
    start_server()
    kill_process_group(redis_process)

    for uploader in uploaders:
        uploader.upload_next_changes()
    reconcile_school_system(session_factory, settings)

    assert [uploader.failure_count for uploader in uploaders] == [0] * len(uploaders)
    assert read_school_system_values(stand_in) == list_uploaded_values(uploaders)
