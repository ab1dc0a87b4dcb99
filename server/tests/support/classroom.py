"""Fixtures for a teacher with one course, one student, one column and one approved device, and for a colleague."""

import pytest

from tests.support import builders
from tests.support.device_client import DeviceClient, create_session_headers


@pytest.fixture
def teacher(session):
    return builders.create_teacher(session)


@pytest.fixture
def colleague(session):
    return builders.create_teacher(session, short_code="VOG", display_name="Jan Vogel", last_name="Vogel")


@pytest.fixture
def term(session):
    return builders.create_term(session)


@pytest.fixture
def student(session):
    return builders.create_student(session)


@pytest.fixture
def course(session, term, teacher, student):
    return builders.create_course(session, term, [teacher], [student])


@pytest.fixture
def column(session, course):
    return builders.create_column(session, course)


@pytest.fixture
def device(session, teacher):
    return builders.create_device(session, teacher)


@pytest.fixture
def device_client(client, session, settings, device):
    return DeviceClient(client, create_session_headers(session, settings, device))


@pytest.fixture
def colleague_client(client, session, settings, colleague):
    return DeviceClient(client, create_session_headers(session, settings, builders.create_device(session, colleague)))
