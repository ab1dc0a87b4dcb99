"""Searches everything that a real `pultino serve` process writes for credentials and student data."""

import subprocess
from base64 import b64encode

import pytest
from sqlalchemy import select

from pultino.admin.accounts import create_administrator
from pultino.admin.sessions import SESSION_COOKIE
from pultino.devices.models import Device
from pultino.devices.service import issue_pairing_code
from pultino.grades.models import PartialColumn
from pultino.roster.models import Course, Student
from pultino.school_system.reconciliation import reconcile_school_system
from pultino_dev.seed import connect_stand_in
from pultino_dev.svws.school import TEACHER_PASSWORD, TECHNICAL_PASSWORD
from pultino_dev.svws.server import run_svws_stand_in
from tests.support.admin_client import ADMIN_PASSWORD, ADMIN_USERNAME, AdminClient
from tests.support.builders import DEVICE_SECRET, create_licence, create_photo, update_row, update_school
from tests.support.changes import build_grade_change, build_new_absence_change
from tests.support.device_client import DeviceClient, build_pair_request, build_session_request, build_token_headers
from tests.support.processes import wait_until
from tests.support.server_process import run_serve_command
from tests.support.svws_school import SchoolOffice

TEACHER_USERNAME = "BER"
WRONG_PASSWORD = "mistyped-password"
ABSENCE_NOTE = "Migraine"


@pytest.fixture
def office():
    return SchoolOffice()


@pytest.fixture
def stand_in(session, session_factory, settings, office):
    with run_svws_stand_in(office.school) as running_stand_in:
        connect_stand_in(session, settings, running_stand_in)
        session.commit()
        reconcile_school_system(session_factory, settings)
        yield running_stand_in


def pair_device(client, session, office):
    """Return the approved device and its pairing code."""
    pairing_code, _ = issue_pairing_code(session, str(office.teacher["id"]))
    create_licence(session)
    client.post("/devices/pair", json=build_pair_request(pairing_code)).raise_for_status()
    device = session.scalars(select(Device)).one()
    update_row(session, device, status="approved")
    client.get(f"/devices/{device.id}", headers={"X-Device-Secret": DEVICE_SECRET}).raise_for_status()
    return device, pairing_code


def request_session(client, device, **fields):
    credentials = {"username": TEACHER_USERNAME, "password": TEACHER_PASSWORD}
    return client.post("/sync/session", json=build_session_request(device, **credentials | fields))


def run_sync(client, session, settings, device):
    """Return the sync's token."""
    student = create_photo(session, settings, session.scalars(select(Student)).one())
    update_school(session, exposes_photos=True)
    column = session.scalars(select(PartialColumn)).one()
    absence_change = build_new_absence_change(session.get_one(Course, column.course_id), student, note=ABSENCE_NOTE)
    token = request_session(client, device).json()["token"]
    device_client = DeviceClient(client, build_token_headers(device, token))
    device_client.post_changes(build_grade_change(column, student, "2"), absence_change).raise_for_status()
    assert device_client.download_term()["absences"][0]["note"] == ABSENCE_NOTE
    device_client.send_request("GET", "/teachers").raise_for_status()
    device_client.request_photo(student).raise_for_status()
    return token


def send_failing_sign_ins(client, device, stand_in):
    assert request_session(client, device, password=WRONG_PASSWORD).status_code == 401
    assert request_session(client, device, username=TEACHER_PASSWORD).status_code == 401
    assert request_session(client, device, deviceId="malformed").status_code == 422
    stand_in.backend.faults.error_status = 500
    assert request_session(client, device).status_code == 503


def search_student_as_administrator(client, session):
    """Return the session cookie's value."""
    create_administrator(session, ADMIN_USERNAME, ADMIN_PASSWORD, "Karin Sommer")
    session.commit()
    admin_client = AdminClient(client)
    admin_client.sign_in(password=WRONG_PASSWORD)
    admin_client.sign_in()
    assert "Keller" in admin_client.open_page("/students", search="Keller").text
    return client.cookies[SESSION_COOKIE]


def test_server_output_holds_no_credential_and_no_student_data(session, settings, office, stand_in, tmp_path):
    log_path = tmp_path / "server.log"
    with (
        log_path.open("w") as log_file,
        run_serve_command(settings, stdout=log_file, stderr=subprocess.STDOUT) as client,
    ):
        device, pairing_code = pair_device(client, session, office)
        token = run_sync(client, session, settings, device)
        send_failing_sign_ins(client, device, stand_in)
        session_cookie = search_student_as_administrator(client, session)
        wait_until(lambda: '"/admin/students"' in log_path.read_text(), "the server logged the last request")

    passwords = [TEACHER_PASSWORD, WRONG_PASSWORD, TECHNICAL_PASSWORD, ADMIN_PASSWORD.strip()]
    basic_credentials = b64encode(f"{TEACHER_USERNAME}:{TEACHER_PASSWORD}".encode()).decode()
    secrets = [token, DEVICE_SECRET, pairing_code, session_cookie, settings.secret_key.get_secret_value()]
    private_values = [*passwords, basic_credentials, *secrets, "Keller", ABSENCE_NOTE]
    assert [value for value in private_values if value in log_path.read_text()] == []
