import pytest

from tests.support.admin_client import ADMIN_PASSWORD, get_field_errors, get_field_value, get_rows, select_elements

NEW_PASSWORD = "another long password"
NEW_PASSWORD_FIELDS = {"new_password": NEW_PASSWORD, "repeated_password": NEW_PASSWORD}
NEW_ACCOUNT = {"username": "Winter", "display_name": "Tom Winter", "email": ""} | NEW_PASSWORD_FIELDS


@pytest.fixture
def second_admin_client(admin_client, anonymous_client):
    admin_client.submit_form("/administrators/new", **NEW_ACCOUNT)
    anonymous_client.sign_in("winter", NEW_PASSWORD)
    return anonymous_client


def remove_other_administrator(admin_client):
    (link,) = select_elements(admin_client.open_page("/administrators"), "a[href$='/remove']")
    admin_client.submit_form(link["href"].removeprefix("/admin"))


def search_actions(admin_client, search):
    return [(cells[0], cells[2]) for cells in get_rows(admin_client.open_page("/administrators", search=search))]


def test_added_administrator_can_sign_in(second_admin_client):
    assert second_admin_client.is_signed_in()


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("username", " Sommer ", "This username is taken."),
        ("email", "winter@", "Enter a valid email address."),
        ("new_password", "short", "Use at least 12 characters."),
        ("repeated_password", "a different password", "The two passwords differ."),
    ],
)
def test_invalid_account_is_refused_at_its_field(admin_client, field_name, value, expected_message):
    response = admin_client.submit_form("/administrators/new", **NEW_ACCOUNT | {field_name: value})

    assert get_field_errors(response) == {field_name: expected_message}
    assert get_field_value(response, "display_name") == "Tom Winter"


def test_removed_administrator_is_signed_out(admin_client, second_admin_client):
    remove_other_administrator(admin_client)

    assert not second_admin_client.is_signed_in()


def test_actions_keep_their_author_after_the_removal(admin_client, second_admin_client):
    second_admin_client.submit_form("/exposure/phone", is_on="true")

    remove_other_administrator(admin_client)

    assert search_actions(admin_client, "phone") == [("Tom Winter winter", "“Phone” shared with teachers.")]


def test_action_log_is_searched_by_author_wording_and_subject(admin_client, device):
    admin_client.submit_form(f"/devices/{device.id}/revoke")

    assert search_actions(admin_client, "karin revoked pixel") == [
        ("Karin Sommer sommer", "Device “Pixel 9” of Anna Berg revoked.")
    ]


def test_own_account_cannot_be_removed(admin_client, administrator):
    assert admin_client.submit_form(f"/administrators/{administrator.id}/remove").status_code == 409
    assert admin_client.is_signed_in()


def test_profile_is_saved(session, admin_client, administrator):
    admin_client.submit_form("/account", display_name="Karin Herbst", email=" karin@School.example ")

    session.refresh(administrator)
    assert (administrator.display_name, administrator.email) == ("Karin Herbst", "karin@school.example")


def test_password_change_ends_every_earlier_session(admin_client, anonymous_client):
    anonymous_client.client.cookies.update(admin_client.client.cookies)

    admin_client.submit_form("/account/password", password=ADMIN_PASSWORD, **NEW_PASSWORD_FIELDS)

    assert (admin_client.is_signed_in(), anonymous_client.is_signed_in()) == (True, False)


@pytest.mark.parametrize(("password", "is_accepted"), [(ADMIN_PASSWORD, False), (NEW_PASSWORD, True)])
def test_only_the_new_password_is_accepted_after_a_change(admin_client, anonymous_client, password, is_accepted):
    admin_client.submit_form("/account/password", password=ADMIN_PASSWORD, **NEW_PASSWORD_FIELDS)

    anonymous_client.sign_in(password=password)

    assert anonymous_client.is_signed_in() is is_accepted


def test_password_change_needs_the_current_password(admin_client):
    response = admin_client.submit_form("/account/password", password="wrong", **NEW_PASSWORD_FIELDS)

    assert get_field_errors(response) == {"password": "This is not your current password."}
