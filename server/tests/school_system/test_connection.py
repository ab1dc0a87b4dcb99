import pytest
import trustme
from pydantic import SecretStr, ValidationError

from pultino.school_system.accounts import delete_account_mapping, find_teacher_id, save_account_mapping
from pultino.school_system.connection import find_connection, load_connection_settings, save_connection
from pultino.school_system.connection_settings import ConnectionSettings
from pultino.school_system.errors import SchoolSystemError
from pultino.school_system.protocol import Account

VALID_FIELDS = {"base_url": "svws.example", "schema_name": "school", "username": "pultino", "password": " pä55 "}


@pytest.mark.parametrize(
    ("address", "expected_url"),
    [
        (" SVWS.example/ ", "https://svws.example"),
        ("svws.example:8443", "https://svws.example:8443"),
        ("HTTPS://svws.example/central/", "https://svws.example/central"),
    ],
)
def test_address_is_normalized(address, expected_url):
    assert ConnectionSettings(**VALID_FIELDS | {"base_url": address}).base_url == expected_url


@pytest.mark.parametrize(
    ("fields", "error_type"),
    [
        ({"base_url": "http://svws.example"}, "https_required"),
        ({"base_url": ""}, "address_invalid"),
        ({"base_url": "https://user:secret@svws.example"}, "address_invalid"),
        ({"schema_name": "../config"}, "string_pattern_mismatch"),
        ({"username": "a:b"}, "string_pattern_mismatch"),
        ({"password": ""}, "too_short"),
        ({"certificate_trust": "pinned"}, "certificate_required"),
        ({"certificate_trust": "ca", "certificate_pem": "text"}, "certificate_invalid"),
    ],
)
def test_invalid_setting_is_refused_with_its_cause(fields, error_type):
    with pytest.raises(ValidationError) as error:
        ConnectionSettings(**VALID_FIELDS | fields)

    assert [detail["type"] for detail in error.value.errors()] == [error_type]


def test_private_key_beside_the_certificate_is_dropped():
    authority = trustme.CA()
    pem = (authority.private_key_pem.bytes() + authority.cert_pem.bytes()).decode()

    connection_settings = ConnectionSettings(**VALID_FIELDS, certificate_trust="ca", certificate_pem=pem)

    assert connection_settings.certificate_pem == authority.cert_pem.bytes().decode()


def test_password_is_stored_encrypted(session, settings):
    save_connection(session, settings, ConnectionSettings(**VALID_FIELDS))

    assert "pä55" not in find_connection(session).encrypted_password
    assert load_connection_settings(session, settings).password.get_secret_value() == " pä55 "


def test_changed_secret_key_is_named_as_the_cause(session, settings):
    save_connection(session, settings, ConnectionSettings(**VALID_FIELDS))

    with pytest.raises(SchoolSystemError, match="password_unreadable"):
        load_connection_settings(session, settings.model_copy(update={"secret_key": SecretStr("another key")}))


def test_general_account_belongs_to_its_mapped_teacher_in_any_case(session, teacher):
    save_account_mapping(session, " A.Berg ", teacher.id)

    assert find_teacher_id(session, Account("a.BERG", teacher_id=None)) == teacher.id


def test_general_account_has_no_teacher_after_its_mapping_is_deleted(session, teacher):
    save_account_mapping(session, "a.berg", teacher.id)

    delete_account_mapping(session, "A.Berg")

    assert find_teacher_id(session, Account("a.berg", teacher_id=None)) is None
