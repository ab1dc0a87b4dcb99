"""Checks the app against openapi.json, with valid and invalid requests that Schemathesis generates."""

import pytest
import schemathesis
from fastapi.routing import iter_route_contexts
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.builders import create_student_records
from tests.support.openapi import read_openapi_document

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(read_openapi_document())


def test_openapi_file_is_current(app):
    assert read_openapi_document() == app.openapi()


def test_only_the_admin_pages_are_missing_from_the_document(app):
    paths = {route.path for route in iter_route_contexts(app.routes)}

    assert paths - read_openapi_document()["paths"].keys() == {"/", "/admin"}


@pytest.fixture
def stored_records(session, course, column, student, teacher):
    create_student_records(session, course, column, student, teacher)


@schema.parametrize()
@hypothesis_settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, app, settings, device_client, stored_records):
    case.call_and_validate(base_url=settings.public_url, app=app, headers=device_client.headers, checks=CHECKS)
