from datetime import date

import pytest

from pultino.school.service import get_school
from tests.support.admin_client import get_field_errors, get_field_value, get_text

LICENCE = {"school_name": "Goethe-Gymnasium", "licence_number": "L-17", "valid_until": "2999-07-31"}


def test_licence_is_stored_without_surrounding_spaces(session, admin_client):
    admin_client.submit_form("/licence", **LICENCE | {"licence_number": " L-17 "})

    school = get_school(session)
    assert (school.licence_number, school.licence_valid_until) == ("L-17", date(2999, 7, 31))
    assert get_text(admin_client.open_page("/licence"), "main .badge") == "Valid"


def test_first_valid_licence_leads_to_the_next_set_up_step(admin_client):
    assert admin_client.submit_form("/licence", **LICENCE).url.path == "/admin/school-system"


def test_licence_in_the_past_is_marked_as_expired(admin_client):
    response = admin_client.submit_form("/licence", **LICENCE | {"valid_until": "2020-07-31"})

    assert get_text(response, "main .badge") == "Expired"
    assert "expired on 31 Jul 2020, so no device can be paired" in get_text(response)


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("licence_number", "  ", "Fill in this field."),
        ("licence_number", "7" * 201, "Use at most 200 characters."),
        ("valid_until", "2027-02-30", "Enter a valid date."),
    ],
    ids=["blank", "too long", "impossible date"],
)
def test_refused_licence_says_why_and_keeps_what_was_typed(session, admin_client, field_name, value, expected_message):
    fields = LICENCE | {field_name: value}

    response = admin_client.submit_form("/licence", **fields)

    assert get_field_errors(response) == {field_name: expected_message}
    assert {name: get_field_value(response, name) for name in fields} == fields
    assert get_school(session).name is None
