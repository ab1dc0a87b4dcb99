import json
import logging

import httpx2
import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from pultino.logs import JsonFormatter
from tests.support.processes import PULTINO_COMMAND, create_environment, find_free_port, run_process, wait_until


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
    port = find_free_port()
    log_path = tmp_path / "server.log"
    arguments = [PULTINO_COMMAND, "serve", "--port", str(port)]
    with (
        log_path.open("w") as log_file,
        run_process(arguments, port, env=create_environment(settings), stdout=log_file),
    ):
        httpx2.get(f"http://127.0.0.1:{port}/admin/students/4711?search=Keller", timeout=30)
        wait_until(lambda: "uvicorn.access" in log_path.read_text(), "the server logged the request")

    entries = [json.loads(line) for line in log_path.read_text().splitlines()]
    assert [entry["path"] for entry in entries if "path" in entry] == ["/admin/students/{id}"]
    assert "Keller" not in log_path.read_text()
