import pytest

from tests.support.device_client import build_session_request
from tests.support.school_system import create_fake_integrations


@pytest.fixture
def integrations(job_queue):
    return create_fake_integrations(job_queue)


@pytest.fixture
def request_session(client):
    return lambda device, **fields: client.post("/sync/session", json=build_session_request(device, **fields))
