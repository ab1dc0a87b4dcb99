"""Tries each request limit, and input far past it, on one `pultino serve` process with a memory limit."""

import json
import resource
from functools import partial
from itertools import repeat

import pytest

from pultino.admin.course_columns import MAX_COLUMN_COUNT
from pultino.photos.images import MAX_PHOTO_BYTES
from pultino.schemas import MAX_BODY_BYTES
from pultino.sync.schemas import MAX_CHANGES_PER_UPLOAD
from pultino.sync.upload.batch import MAX_PLANS_PER_TEACHER
from tests.support.admin_client import (
    get_field_errors,
    get_text,
    sign_in_new_administrator,
)
from tests.support.changes import build_new_absence_change, build_new_plan_change
from tests.support.device_client import JSON_HEADERS, get_error
from tests.support.images import JPEG_PHOTO
from tests.support.server_process import run_serve_command
from tests.support.settings import create_settings

MEMORY_LIMIT_BYTES = 400 * 1024 * 1024
LARGEST_ROOM = {
    "rows": 12,
    "cols": 12,
    "seats": [{"row": row, "col": col, "active": True, "studentId": None} for row in range(12) for col in range(12)],
}


@pytest.fixture(scope="module")
def client(database_url, tmp_path_factory):
    settings = create_settings(database_url, tmp_path_factory.mktemp("photos"))
    limit_memory = partial(resource.setrlimit, resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))
    with run_serve_command(settings, preexec_fn=limit_memory) as process_client:
        yield process_client


@pytest.fixture
def admin_client(client, session):
    return sign_in_new_administrator(client, session)


@pytest.fixture
def submit_columns(admin_client, course):
    return lambda column_count: admin_client.submit_columns(
        f"/columns/courses/{course.id}", {f"new-{index}": {"title": f"Test {index}"} for index in range(column_count)}
    )


def post_upload_body(device_client, content):
    return device_client.send_request("POST", "/sync/changes", JSON_HEADERS, content=content)


def test_upload_of_500_changes_and_2_megabytes_is_applied(device_client, course, student):
    changes = [build_new_absence_change(course, student, note="🤕" * 200) for _ in range(MAX_CHANGES_PER_UPLOAD)]

    response = post_upload_body(device_client, json.dumps({"changes": changes}).ljust(MAX_BODY_BYTES))

    assert [result["status"] for result in response.json()["results"]] == ["applied"] * MAX_CHANGES_PER_UPLOAD


def test_change_501_refuses_the_upload_and_names_the_limit(device_client, course, student):
    response = device_client.post_changes(*[build_new_absence_change(course, student)] * (MAX_CHANGES_PER_UPLOAD + 1))

    assert get_error(response) == (422, "invalid_request")
    assert "at most 500" in response.json()["message"]


def test_half_a_million_empty_changes_are_refused(device_client):
    assert get_error(device_client.post_changes(*[{}] * 500_000)) == (422, "invalid_request")


def test_plan_with_half_a_million_empty_seats_is_rejected(device_client, course):
    assert device_client.upload_change(build_new_plan_change(course, seats=[{}] * 500_000))["code"] == "invalid_value"


@pytest.mark.parametrize("chunk_count", [1, 256])
def test_body_without_a_declared_length_is_refused_past_2_megabytes(device_client, chunk_count):
    response = post_upload_body(device_client, repeat(bytes(MAX_BODY_BYTES + 1), chunk_count))

    assert get_error(response) == (413, "request_too_large")
    assert str(MAX_BODY_BYTES) in response.json()["message"]


def test_200_of_201_plans_of_the_largest_room_are_stored(device_client, course):
    changes = [build_new_plan_change(course, **LARGEST_ROOM) for _ in range(MAX_PLANS_PER_TEACHER + 1)]

    results = device_client.upload_changes(*changes)

    assert results[-1]["code"] == "plan_limit_reached"
    assert len(device_client.download_term()["plans"]) == MAX_PLANS_PER_TEACHER


def test_50_columns_are_stored(submit_columns, device_client):
    submit_columns(MAX_COLUMN_COUNT)

    assert len(device_client.download_term()["columns"]) == MAX_COLUMN_COUNT


def test_column_51_refuses_the_form_and_names_the_limit(submit_columns):
    assert "more than 50 columns" in get_text(submit_columns(MAX_COLUMN_COUNT + 1))


@pytest.mark.parametrize(("byte_count", "expected_fields"), [(MAX_PHOTO_BYTES, []), (MAX_PHOTO_BYTES + 1, ["photo"])])
def test_photo_is_refused_past_10_megabytes(admin_client, student, byte_count, expected_fields):
    response = admin_client.submit_form(f"/students/{student.id}/photo", {"photo": JPEG_PHOTO.ljust(byte_count)})

    assert not response.is_server_error
    assert list(get_field_errors(response)) == expected_fields
