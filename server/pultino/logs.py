"""One JSON object per log line, without student data or credentials."""

import json
import logging
import re
import traceback
from datetime import UTC, datetime

from pultino.database import JsonObject

STUDENT_ID_IN_PATH = re.compile(r"(?<=/students/)[^/]+")


def describe_error(error: BaseException) -> JsonObject:
    """Leave out the error's message: database and validation errors quote the values that caused them."""
    description: JsonObject = {
        "class": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.filename}:{frame.lineno} {frame.name}" for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if sqlstate := getattr(error, "sqlstate", None):
        description["sqlstate"] = sqlstate
    if error.__cause__:
        description["cause"] = describe_error(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: JsonObject = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
        }
        if record.name == "uvicorn.access" and isinstance(record.args, tuple):
            _client_address, method, target, _http_version, status = record.args
            # The query can hold a name that an administrator searched for.
            path = str(target).partition("?")[0]
            entry |= {"method": method, "path": STUDENT_ID_IN_PATH.sub("{id}", path), "status": status}
        else:
            entry["message"] = record.getMessage()
        if record.exc_info and record.exc_info[1]:
            entry["error"] = describe_error(record.exc_info[1])
        return json.dumps(entry)


LOG_CONFIG: JsonObject = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stdout": {"class": "logging.StreamHandler", "formatter": "json", "stream": "ext://sys.__stdout__"}},
    "root": {"level": "INFO", "handlers": ["stdout"]},
    # At INFO, the HTTP client logs each school system URL, and some of them contain a student ID.
    "loggers": {"httpx2": {"level": "WARNING"}, "alembic": {"level": "WARNING"}},
}
