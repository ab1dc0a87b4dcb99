"""The requests of one signed-in device."""

import json
from uuid import uuid4

from pultino.auth.tokens import TOKEN_LIFETIME, Caller, create_token
from pultino.sync.events import record_sync_event
from tests.support.builders import DEVICE_SECRET
from tests.support.school_system import PASSWORD

JSON_HEADERS = {"Content-Type": "application/json"}


def build_pair_request(pairing_code, **fields):
    device = {"deviceName": "Pixel 9", "appVersion": "1.0.0", "platformIdentifier": "a1b2"}
    return {"pairingCode": pairing_code, "deviceId": str(uuid4()), "deviceSecret": DEVICE_SECRET} | device | fields


def build_session_request(device, **fields):
    credentials = {"username": device.teacher_id, "password": PASSWORD}
    return {"deviceId": str(device.id), "deviceSecret": DEVICE_SECRET} | credentials | fields


def build_token_headers(device, token):
    return {"Authorization": f"Bearer {token}", "X-Device-Id": str(device.id)}


def create_session_headers(session, settings, device, lifetime=TOKEN_LIFETIME):
    """Return the headers of a sign-in, without checking the device's status."""
    caller = Caller(device.teacher_id, device.id, uuid4())
    record_sync_event(session, caller)
    session.commit()
    return build_token_headers(device, create_token(settings, caller, lifetime))


def get_error(response):
    return response.status_code, response.json()["code"]


class DeviceClient:
    def __init__(self, client, headers):
        self.client = client
        self.headers = headers

    def send_request(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    def post_changes(self, *changes):
        # json.dumps escapes a lone surrogate, as JSON.stringify does. The client's own encoder raises an error.
        content = json.dumps({"changes": changes})
        return self.send_request("POST", "/sync/changes", JSON_HEADERS, content=content)

    def upload_changes(self, *changes):
        return self.post_changes(*changes).json()["results"]

    def upload_change(self, change):
        return self.upload_changes(change)[0]

    def request_download(self, etag="", **parameters):
        return self.send_request("GET", "/sync/download", {"If-None-Match": etag}, params=parameters)

    def download_term(self, **parameters):
        return self.request_download(**parameters).raise_for_status().json()

    def request_photo(self, student):
        return self.send_request("GET", f"/students/{student.id}/photo")

    def share_plan(self, plan, teacher, share_id=None):
        body = {"shareId": str(share_id or uuid4()), "toTeacherId": teacher.id}
        return self.send_request("POST", f"/plans/{plan.id}/share", json=body)
