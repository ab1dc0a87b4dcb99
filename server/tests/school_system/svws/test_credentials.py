import pytest
from fastapi.responses import JSONResponse

from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.protocol import Account
from pultino_dev.svws.school import TEACHER_PASSWORD


def test_teacher_account_names_its_teacher(connector, office):
    assert connector.verify_credentials(" vog ", TEACHER_PASSWORD) == Account("VOG", str(office.colleague["id"]))


def test_general_account_names_no_teacher(connector, office):
    office.school.general_usernames.append("jürgen")

    assert connector.verify_credentials("jürgen", TEACHER_PASSWORD) == Account("jürgen", teacher_id=None)


def test_wrong_password_is_refused(connector):
    assert connector.verify_credentials("BER", "wrong") is None


def test_student_account_is_refused(connector, interceptor):
    interceptor.responses["benutzer/angemeldet/daten"] = JSONResponse({"name": "mia", "typ": 2, "typID": 1})

    assert connector.verify_credentials("mia", "password") is None


@pytest.mark.parametrize(("username", "password"), [("BER", ""), (" ", "password"), ("BER:pass", "word")])
def test_unsafe_credentials_are_refused_without_a_request(connector, interceptor, username, password):
    assert connector.verify_credentials(username, password) is None
    assert interceptor.requested_routes == []


@pytest.mark.parametrize(("status_code", "error_code"), [(403, "schema_unknown"), (503, "unavailable")])
def test_failure_is_not_reported_as_wrong_credentials(connector, backend, status_code, error_code):
    backend.faults.error_status = status_code

    with pytest.raises(SchoolSystemError, match=error_code):
        connector.verify_credentials("BER", TEACHER_PASSWORD)
