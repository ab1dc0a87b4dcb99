from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest
from jose import jwt
from sqlalchemy import select

from pultino.auth.tokens import KEY_PURPOSE, Caller, create_token, verify_token
from pultino.encryption import derive_key
from pultino.errors import ApiError
from pultino.sync.models import SyncEvent
from tests.support.builders import update_row
from tests.support.device_client import get_error

CALLER = Caller("teacher-1", uuid4(), uuid4())


@pytest.fixture
def claims(settings):
    return jwt.get_unverified_claims(create_token(settings, CALLER))


def test_token_identifies_teacher_device_and_sync_event(settings):
    assert verify_token(settings, create_token(settings, CALLER)) == CALLER


@pytest.mark.parametrize("claim", ["exp", "aud"])
def test_token_without_a_required_claim_is_refused(settings, claims, claim):
    del claims[claim]

    with pytest.raises(ApiError, match="invalid or expired"):
        verify_token(settings, jwt.encode(claims, derive_key(settings, KEY_PURPOSE)))


def test_token_signed_with_another_key_is_refused(settings, claims):
    with pytest.raises(ApiError, match="invalid or expired"):
        verify_token(settings, jwt.encode(claims, derive_key(settings, "another purpose")))


def test_token_of_a_device_that_a_restore_removed_is_refused(client, settings):
    headers = {"Authorization": f"Bearer {create_token(settings, CALLER)}", "X-Device-Id": str(CALLER.device_id)}

    assert get_error(client.get("/teachers", headers=headers)) == (401, "session_expired")


def test_revocation_during_a_sync_is_logged_on_its_event(device_client, session, device):
    update_row(session, device, status="revoked")

    device_client.request_download()

    assert session.scalars(select(SyncEvent.error_code)).all() == ["device_revoked"]


@pytest.mark.parametrize(
    "header",
    [b"", b"\xff", b"[]", b'{"alg": "none"}', b'{"alg": []}', b"[" * 5000],
    ids=["empty", "binary", "array", "unsigned", "alg is no string", "deeply nested"],
)
def test_token_with_a_malformed_header_is_refused(settings, header):
    _, claims_and_signature = create_token(settings, CALLER).split(".", maxsplit=1)

    with pytest.raises(ApiError, match="invalid or expired"):
        verify_token(settings, f"{urlsafe_b64encode(header).decode()}.{claims_and_signature}")
