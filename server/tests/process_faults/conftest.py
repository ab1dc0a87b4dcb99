"""The production processes on their own PostgreSQL and Redis, with a school that was imported from the stand-in."""

from contextlib import ExitStack

import httpx2
import pytest
from sqlalchemy import select

from pultino.grades.models import PartialColumn
from pultino.migrations import migrate_database
from pultino.roster.models import Course, Student, Teacher
from pultino.school_system.reconciliation import reconcile_school_system
from pultino_dev.seed import connect_stand_in
from pultino_dev.svws.server import run_svws_stand_in
from tests.process_faults.postgresql_cluster import run_postgresql_cluster
from tests.process_faults.uploaders import Uploader
from tests.support.builders import create_device
from tests.support.database import open_session_factory
from tests.support.device_client import create_session_headers
from tests.support.processes import (
    PULTINO_COMMAND,
    WAIT_TIMEOUT_SECONDS,
    create_environment,
    find_free_port,
    run_process,
)
from tests.support.server_process import PROXY_HEADERS
from tests.support.svws_school import SchoolOffice

UPLOADER_COUNT = 4


@pytest.fixture(scope="module")
def cluster():
    with run_postgresql_cluster() as running_cluster:
        migrate_database(running_cluster.url)
        yield running_cluster


@pytest.fixture(scope="module")
def database_url(cluster):
    return cluster.url


@pytest.fixture(scope="module")
def shared_session_factory(database_url):
    with open_session_factory(database_url) as factory:
        yield factory


@pytest.fixture
def settings(settings, redis_port, redis_process):
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_port}"})


@pytest.fixture
def start_command(settings):
    with ExitStack() as stack:

        def start_process(*arguments, port=None):
            command = [PULTINO_COMMAND, *arguments]
            return stack.enter_context(run_process(command, port, env=create_environment(settings)))

        yield start_process


@pytest.fixture
def server_port():
    return find_free_port()


@pytest.fixture
def start_server(start_command, server_port):
    return lambda: start_command("serve", f"--port={server_port}", port=server_port)


@pytest.fixture
def stand_in(session_factory, settings):
    office = SchoolOffice()
    office.group["idsLehrer"].append(office.colleague["id"])
    for _ in range(UPLOADER_COUNT - 1):
        office.add_classmate([office.column_type])
    with run_svws_stand_in(office.school) as running_stand_in:
        with session_factory.begin() as session:
            connect_stand_in(session, settings, running_stand_in)
        reconcile_school_system(session_factory, settings)
        yield running_stand_in


@pytest.fixture
def uploaders(session, settings, stand_in, server_port):
    """Two devices of each of two co-teachers, each with one student of the shared course."""
    column = session.scalars(select(PartialColumn)).one()
    course = session.get_one(Course, column.course_id)
    students = session.scalars(select(Student)).all()
    devices = [create_device(session, teacher) for teacher in session.scalars(select(Teacher)).all() * 2]
    base_url = f"http://127.0.0.1:{server_port}"
    with httpx2.Client(
        base_url=base_url, headers=PROXY_HEADERS, trust_env=False, timeout=WAIT_TIMEOUT_SECONDS
    ) as client:
        yield [
            Uploader(client, create_session_headers(session, settings, device), course, column, student)
            for device, student in zip(devices, students, strict=True)
        ]
