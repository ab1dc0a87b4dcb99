import pytest
from fastapi.testclient import TestClient

from pultino.admin import accounts
from pultino.admin.models import Administrator
from tests.support.admin_client import ADMIN_PASSWORD, ADMIN_USERNAME, AdminClient
from tests.support.builders import save_row

LOW_COST_PASSWORD_CONTEXT = accounts.password_context.copy(argon2__memory_cost=8, argon2__rounds=1)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"smtp_host": "localhost", "mail_sender": "pultino@school.example"})


@pytest.fixture
def password_hash(monkeypatch):
    """Use Argon2's lowest cost parameters in the test. With others, a sign-in would replace the hash."""
    monkeypatch.setattr(accounts, "password_context", LOW_COST_PASSWORD_CONTEXT)
    return accounts.hash_password(ADMIN_PASSWORD)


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
