import pytest
from fastapi.testclient import TestClient

from pultino.app import create_app
from pultino.garbage_collection import tune_garbage_collector
from pultino.integrations import Integrations
from tests.support.database import create_temporary_database, open_session_factory, reset_database
from tests.support.job_queue import RecordingJobQueue
from tests.support.processes import find_free_port, run_redis
from tests.support.settings import create_settings

pytest_plugins = ["tests.support.classroom"]


def pytest_collection_finish():
    tune_garbage_collector()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def shared_session_factory(database_url):
    with open_session_factory(database_url) as factory:
        yield factory


@pytest.fixture(scope="session")
def app_session_factory(database_url):
    """All tests' apps share one engine, so that each statement is compiled once per run."""
    with open_session_factory(database_url) as factory:
        yield factory


@pytest.fixture
def session_factory(shared_session_factory):
    """The session factory of a database without rows of earlier tests."""
    reset_database(shared_session_factory)
    return shared_session_factory


@pytest.fixture
def session(session_factory):
    with session_factory() as test_session:
        yield test_session


@pytest.fixture
def settings(database_url, session_factory, tmp_path):
    return create_settings(database_url, tmp_path / "photos")


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def redis_process(redis_port):
    with run_redis(redis_port) as process:
        yield process


@pytest.fixture
def job_queue():
    return RecordingJobQueue()


@pytest.fixture
def integrations(job_queue):
    return Integrations(job_queue=job_queue)


@pytest.fixture
def app(settings, integrations, app_session_factory):
    application = create_app(settings, integrations)
    application.state.session_factory = app_session_factory
    return application


@pytest.fixture
def client(app, settings):
    with TestClient(app, base_url=settings.public_url) as test_client:
        yield test_client
