import json
import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from pultino.logs import JsonFormatter
from tests.support.processes import wait_until
from tests.support.server_process import run_serve_command


@pytest.fixture
def database_error_entry(session):
    with pytest.raises(IntegrityError, match="Keller") as error_info:
        session.execute(text("INSERT INTO students (id, last_name) VALUES ('1', :name)"), {"name": "Keller"})
    exception_info = (error_info.type, error_info.value, error_info.tb)
    return JsonFormatter().format(logging.makeLogRecord({"msg": "request failed", "exc_info": exception_info}))


def test_database_error_is_logged_without_row_values(database_error_entry):
    assert "Keller" not in database_error_entry


def test_database_error_is_logged_with_its_sqlstate(database_error_entry):
    assert json.loads(database_error_entry)["error"]["cause"]["sqlstate"] == "23502"


def test_served_request_is_logged_as_json_without_student_id_or_query(settings, tmp_path):
    log_path = tmp_path / "server.log"
    with log_path.open("w") as log_file, run_serve_command(settings, stdout=log_file) as client:
        client.get("/admin/students/4711?search=Keller", follow_redirects=False)
        wait_until(lambda: "uvicorn.access" in log_path.read_text(), "the server logged the request")

    entries = [json.loads(line) for line in log_path.read_text().splitlines()]
    assert [entry["path"] for entry in entries if "path" in entry] == ["/admin/students/{id}"]
    assert "Keller" not in log_path.read_text()
