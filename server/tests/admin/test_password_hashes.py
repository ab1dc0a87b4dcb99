import pytest
from passlib.hash import argon2

from pultino.admin.accounts import create_administrator
from tests.support.admin_client import ADMIN_PASSWORD, ADMIN_USERNAME


@pytest.fixture
def password_hash():
    return argon2.using(rounds=3, memory_cost=64 * 1024, parallelism=4).hash(ADMIN_PASSWORD)


def test_password_is_stored_as_an_argon2_hash(session):
    administrator = create_administrator(session, ADMIN_USERNAME, ADMIN_PASSWORD, "Karin Sommer")

    assert administrator.password_hash.startswith("$argon2id$")


def test_sign_in_replaces_a_hash_with_other_parameters(session, anonymous_client, administrator):
    anonymous_client.sign_in()

    session.refresh(administrator)
    assert administrator.password_hash.startswith("$argon2id$v=19$m=12288,t=6,p=1$")
    assert argon2.verify(ADMIN_PASSWORD, administrator.password_hash)


def test_wrong_password_keeps_the_hash(session, anonymous_client, administrator, password_hash):
    anonymous_client.sign_in(password="wrong")

    session.refresh(administrator)
    assert administrator.password_hash == password_hash
