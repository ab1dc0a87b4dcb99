import pytest
from fastapi.testclient import TestClient

from pultino.school.service import get_school
from tests.support.admin_client import ADMIN_PASSWORD, ADMIN_USERNAME, get_text, select_elements
from tests.support.builders import create_device

MARKUP = '"><script>alert(1)</script> %(device)s {{ 7 * 7 }}'


@pytest.mark.parametrize("path", ["/login", "/devices", "/unknown"])
def test_content_security_policy_allows_no_foreign_or_inline_source(admin_client, path):
    policy = admin_client.open_page(path).headers["content-security-policy"]

    source_by_directive = dict(directive.split(" ", 1) for directive in policy.split("; "))
    assert source_by_directive["default-src"] == source_by_directive["frame-ancestors"] == "'none'"
    assert set(source_by_directive.values()) == {"'none'", "'self'"}


def test_pages_are_not_cached(admin_client):
    assert admin_client.open_page("/students").headers["cache-control"] == "no-store"


@pytest.mark.parametrize("csrf_token", ["", "wrong", "ä"])
def test_form_with_a_wrong_csrf_token_changes_nothing(session, admin_client, csrf_token):
    response = admin_client.submit_form("/exposure/photos", is_on="true", csrf_token=csrf_token)

    assert response.status_code == 403
    assert not get_school(session).exposes_photos


def test_csrf_token_of_another_session_is_refused(admin_client, anonymous_client):
    anonymous_client.sign_in()

    response = admin_client.submit_form("/logout", csrf_token=anonymous_client.get_csrf_token())

    assert response.status_code == 403


@pytest.mark.parametrize("origin", ["https://other.example", "http://testserver", "null"])
def test_login_from_another_origin_is_refused(anonymous_client, origin):
    assert anonymous_client.sign_in(headers={"Origin": origin}).status_code == 403
    assert not anonymous_client.is_signed_in()


def test_device_name_stays_text_in_list_confirmation_and_action_log(session, admin_client, teacher):
    device = create_device(session, teacher, name=MARKUP, status="pending")

    responses = [admin_client.submit_form(f"/devices/{device.id}/approve"), admin_client.open_page("/administrators")]

    for response in responses:
        assert f"Device “{MARKUP}” of Anna Berg approved." in get_text(response)
        assert select_elements(response, "main script") == []


def test_search_stays_text_in_its_field(admin_client):
    response = admin_client.open_page("/devices", search=MARKUP)

    assert select_elements(response, "[name=search]")[0]["value"] == MARKUP


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/students?search=%00", 400),
        ("/students/%00", 400),
        ("/students?page=0", 400),
        ("/students?page=" + "9" * 30, 200),
        ("/sync-log?first_day=yesterday", 400),
        ("/sync-log?first_day=0001-01-01&last_day=9999-12-31", 200),
        ("/columns?term=unknown&year_group=&subject=", 200),
        ("/administrators/99999999999/remove", 400),
        ("/students/unknown", 404),
    ],
)
def test_unusual_address_gets_a_page(admin_client, path, expected_status):
    response = admin_client.open_page(path)

    assert response.status_code == expected_status
    assert get_text(response, "h1")


def test_unhandled_error_gets_a_page_without_details(app, settings, admin_client, monkeypatch):
    def raise_error(session):
        raise RuntimeError("Mia Keller")

    monkeypatch.setattr("pultino.admin.pages.overview.get_job_status", raise_error)
    client = TestClient(app, settings.public_url, raise_server_exceptions=False, cookies=admin_client.client.cookies)

    response = client.get("/admin/")

    assert (response.status_code, get_text(response, "h1")) == (500, "Something went wrong on the server")
    assert "Keller" not in response.text


def test_address_without_trailing_slash_leads_to_the_overview(admin_client):
    assert get_text(admin_client.open_page(""), "h1") == "Overview"


@pytest.mark.usefixtures("administrator")
def test_links_keep_the_path_prefix_of_a_proxy(app, settings):
    client = TestClient(app, settings.public_url, root_path="/pultino")

    response = client.post("/pultino/admin/login", data={"username": ADMIN_USERNAME, "password": ADMIN_PASSWORD})

    assert response.url.path == "/pultino/admin/"
    assert all(link["href"].startswith("/pultino/admin/") for link in select_elements(response, "link, nav a"))
