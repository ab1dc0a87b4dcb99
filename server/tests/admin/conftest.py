import pytest
from fastapi.testclient import TestClient
from passlib.hash import argon2

from pultino.admin.models import Administrator
from tests.support.admin_client import ADMIN_PASSWORD, ADMIN_USERNAME, AdminClient
from tests.support.builders import save_row


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"smtp_host": "localhost", "mail_sender": "pultino@school.example"})


@pytest.fixture(scope="session")
def password_hash():
    """A hash carries its cost parameters, so the lowest ones make each test's sign-in cheap."""
    return argon2.using(rounds=1, memory_cost=8, parallelism=1).hash(ADMIN_PASSWORD)


@pytest.fixture
def administrator(session, password_hash):
    return save_row(
        session, Administrator(username=ADMIN_USERNAME, display_name="Karin Sommer", password_hash=password_hash)
    )


@pytest.fixture
def admin_client(client, administrator):
    signed_in_client = AdminClient(client)
    signed_in_client.sign_in(follow_redirects=False)
    return signed_in_client


@pytest.fixture
def anonymous_client(app, settings, administrator):
    with TestClient(app, base_url=settings.public_url) as test_client:
        yield AdminClient(test_client)
