import pytest
from sqlalchemy import select

from pultino.admin.accounts import reset_password
from pultino.admin.models import AdminAction, AdminSession
from pultino.admin.sessions import ABSOLUTE_TIMEOUT, IDLE_TIMEOUT, SESSION_COOKIE
from pultino.auth.throttle import MAX_ATTEMPT_COUNT
from tests.support.admin_client import ADMIN_PASSWORD, ADMIN_USERNAME, get_field_errors, get_field_value
from tests.support.builders import update_row


@pytest.fixture
def admin_session(session, admin_client):
    return session.scalars(select(AdminSession)).one()


@pytest.fixture
def throttled_client(anonymous_client):
    for _ in range(MAX_ATTEMPT_COUNT):
        anonymous_client.sign_in(password="wrong")
    return anonymous_client


def test_username_ignores_case_and_surrounding_spaces(anonymous_client):
    anonymous_client.sign_in(username=" SOMMER ")

    assert anonymous_client.is_signed_in()


@pytest.mark.parametrize(
    ("username", "password"),
    [("sommer", "wrong"), ("nobody", ADMIN_PASSWORD), ("sommer", ADMIN_PASSWORD.strip()), ("sommer", "x" * 5000)],
    ids=["wrong password", "unknown username", "trimmed password", "very long password"],
)
def test_all_wrong_credentials_get_the_same_message(anonymous_client, username, password):
    response = anonymous_client.sign_in(username, password)

    assert get_field_errors(response) == {"password": "The username or the password is wrong."}
    assert not anonymous_client.is_signed_in()


def test_refused_login_keeps_the_username_but_not_the_password(anonymous_client):
    response = anonymous_client.sign_in("somer", "mistyped password")

    assert get_field_value(response, "username") == "somer"
    assert "mistyped password" not in response.text


@pytest.mark.parametrize(("username", "expected_kinds"), [("sommer", ["password_refused"]), ("nobody", [])])
def test_wrong_password_is_logged_only_for_an_existing_account(session, anonymous_client, username, expected_kinds):
    anonymous_client.sign_in(username, "wrong")

    assert session.scalars(select(AdminAction.kind)).all() == expected_kinds


def test_username_with_a_null_character_is_refused_at_its_field(anonymous_client):
    assert list(get_field_errors(anonymous_client.sign_in(username="som\0mer"))) == ["username"]


def test_throttle_refuses_even_the_right_password(throttled_client):
    response = throttled_client.sign_in()

    assert get_field_errors(response) == {"password": "Too many failed attempts. Try again in 15 minutes."}


def test_password_reset_ends_the_throttle(session, throttled_client):
    reset_password(session, ADMIN_USERNAME, "a new long password")
    session.commit()

    throttled_client.sign_in(password="a new long password")

    assert throttled_client.is_signed_in()


def test_login_leads_to_the_requested_page(anonymous_client):
    login_url = anonymous_client.open_page("/devices").url

    assert anonymous_client.sign_in(params=login_url.params).url.path == "/admin/devices"


@pytest.mark.parametrize("next_path", ["//other.example", "https://other.example", "/../health", "/\\other.example"])
def test_login_leads_nowhere_outside_the_pages(anonymous_client, next_path):
    response = anonymous_client.sign_in(params={"next": next_path}, follow_redirects=False)

    assert response.headers["location"] == "/admin/"


def test_session_cookie_is_restricted(anonymous_client):
    attributes = anonymous_client.sign_in(follow_redirects=False).headers["set-cookie"].split("; ")[1:]

    assert set(attributes) == {"HttpOnly", "Secure", "SameSite=lax", "Path=/admin"}


def test_stored_token_hash_is_not_a_valid_cookie(anonymous_client, admin_session):
    anonymous_client.client.cookies[SESSION_COOKIE] = admin_session.token_hash

    assert not anonymous_client.is_signed_in()


def test_logout_invalidates_a_copy_of_the_cookie(admin_client, anonymous_client):
    anonymous_client.client.cookies.update(admin_client.client.cookies)
    assert anonymous_client.is_signed_in()

    admin_client.submit_form("/logout")

    assert not anonymous_client.is_signed_in()


@pytest.mark.parametrize(("column_name", "timeout"), [("last_used_at", IDLE_TIMEOUT), ("created_at", ABSOLUTE_TIMEOUT)])
def test_session_expires(session, admin_client, admin_session, column_name, timeout):
    update_row(session, admin_session, **{column_name: admin_session.created_at - timeout})

    assert not admin_client.is_signed_in()


@pytest.mark.parametrize(("headers", "is_extended"), [({}, True), ({"X-Live-Update": "1"}, False)])
def test_page_view_extends_the_session_and_live_update_does_not(session, client, admin_session, headers, is_extended):
    last_used_at = admin_session.last_used_at - IDLE_TIMEOUT / 2
    update_row(session, admin_session, last_used_at=last_used_at)

    client.get("/admin/devices", headers=headers)

    session.refresh(admin_session)
    assert (admin_session.last_used_at > last_used_at) is is_extended
