from datetime import UTC, datetime
from random import Random

import pytest

from pultino.devices.service import issue_pairing_code
from pultino.school.models import SCHOOL_ID
from pultino.school_system.connection import find_connection
from pultino.school_system.models import LastExchange
from pultino_dev.demo.roster import create_roster
from pultino_dev.svws.school import SCHEMA_NAME, TECHNICAL_PASSWORD, TECHNICAL_USERNAME
from pultino_dev.svws.server import run_svws_stand_in
from tests.support.admin_client import get_field_errors, get_field_value, get_text
from tests.support.builders import save_row, update_row


@pytest.fixture(scope="module")
def stand_in():
    with run_svws_stand_in(create_roster(Random(1), 2026, 1)) as running_stand_in:
        yield running_stand_in


@pytest.fixture
def submit_connection(admin_client, stand_in):
    valid_fields = {
        "base_url": stand_in.url,
        "schema_name": SCHEMA_NAME,
        "username": TECHNICAL_USERNAME,
        "password": TECHNICAL_PASSWORD,
        "certificate_trust": "ca",
        "certificate_pem": stand_in.ca_certificate,
    }
    return lambda **fields: admin_client.submit_form("/school-system", **valid_fields | fields)


def test_working_connection_names_the_school_and_starts_an_exchange(submit_connection, job_queue):
    assert "Connected to Lindenberg School, 2026/27 · 1st half" in get_text(submit_connection())
    assert job_queue.job_names == ["reconcile_school_system"]


def test_password_is_in_neither_the_page_nor_the_row(session, submit_connection):
    response = submit_connection()

    assert TECHNICAL_PASSWORD not in response.text + find_connection(session).encrypted_password


@pytest.mark.parametrize(
    ("field_name", "value", "expected_text"),
    [
        ("password", "wrong", "refused the technical user's name or password"),
        ("password", f"{TECHNICAL_PASSWORD} ", "starts or ends with a space"),
        ("schema_name", "other", "has no schema of this name"),
        ("certificate_trust", "system", "certificate is not trusted"),
    ],
)
def test_failed_test_names_the_cause_at_its_field(submit_connection, job_queue, field_name, value, expected_text):
    assert expected_text in get_field_errors(submit_connection(**{field_name: value}))[field_name]
    assert job_queue.job_names == []


@pytest.mark.parametrize(
    ("field_name", "value", "expected_text"),
    [
        ("base_url", "http://localhost", "Use https://"),
        ("base_url", "not an address", "Enter an address such as"),
        ("password", "", "Fill in this field"),
        ("certificate_pem", "", "Paste the certificate"),
        ("certificate_pem", "hello", "not a certificate in PEM format"),
    ],
)
def test_invalid_connection_is_not_saved(session, submit_connection, field_name, value, expected_text):
    response = submit_connection(**{field_name: value})

    assert expected_text in get_field_errors(response)[field_name]
    assert get_field_value(response, "username") == TECHNICAL_USERNAME
    assert find_connection(session) is None


def test_failed_test_keeps_the_connection(session, submit_connection):
    submit_connection(schema_name="other")

    assert find_connection(session).schema_name == "other"


def test_address_may_be_copied_from_the_web_client(submit_connection, stand_in):
    assert "Connected to" in get_text(submit_connection(base_url=f" {stand_in.url}/#/school/schueler "))


@pytest.mark.usefixtures("student")
def test_first_import_is_summarized_until_a_pairing_code_exists(session, admin_client, submit_connection, teacher):
    submit_connection()
    save_row(session, LastExchange(id=SCHOOL_ID, succeeded_at=datetime.now(UTC)))
    assert "Import finished. Teachers: 1, students: 1." in get_text(admin_client.open_page("/school-system"))

    issue_pairing_code(session, teacher.id)
    session.commit()

    assert "Import finished" not in get_text(admin_client.open_page("/school-system"))


def test_blank_password_keeps_the_stored_one(submit_connection):
    submit_connection()

    assert "Connected to" in get_text(submit_connection(password=""))


def test_stored_password_is_not_sent_to_another_address(submit_connection, stand_in):
    submit_connection()

    response = submit_connection(password="", base_url=f"{stand_in.url}/other")

    assert get_field_errors(response) == {"password": "The address has changed, so enter the password again."}


def test_undecryptable_password_is_requested_again(session, submit_connection):
    submit_connection()
    update_row(session, find_connection(session), encrypted_password="from another secret key")

    assert "Enter the password again." in get_field_errors(submit_connection(password=""))["password"]
