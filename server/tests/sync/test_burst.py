import ssl
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import httpx2
from sqlalchemy import func, select

from pultino.grades.models import PartialGrade
from tests.support import builders
from tests.support.changes import build_grade_change
from tests.support.device_client import DeviceClient, build_session_request, build_token_headers
from tests.support.server_process import PROXY_HEADERS, run_server_process

SYNC_COUNT = 500
CO_TEACHER_COUNT = 10
TIMEOUT_SECONDS = 600


def create_devices_with_changes(session, term):
    """Give each device one cell in each of two shared courses, so that the uploads compete for course locks."""
    for _ in range(SYNC_COUNT // CO_TEACHER_COUNT):
        teachers = [builders.create_teacher(session) for _ in range(CO_TEACHER_COUNT)]
        students = [builders.create_student(session) for _ in teachers]
        courses = [builders.create_course(session, term, teachers, students) for _ in range(2)]
        columns = [builders.create_column(session, course) for course in courses]
        for teacher, student in zip(teachers, students, strict=True):
            columns.reverse()
            changes = [build_grade_change(column, student, "2") for column in columns]
            yield builders.create_device(session, teacher), changes


def test_500_simultaneous_syncs_complete_without_a_failed_request(session, settings, term):
    changes_by_device = dict(create_devices_with_changes(session, term))
    start_barrier = Barrier(SYNC_COUNT, timeout=TIMEOUT_SECONDS)
    # Without a shared context, each client would load the CA certificates.
    options = {"verify": ssl.create_default_context(), "trust_env": False, "timeout": TIMEOUT_SECONDS}

    def run_sync(device):
        with httpx2.Client(base_url=base_url, headers=PROXY_HEADERS | {"Connection": "close"}, **options) as client:
            start_barrier.wait()
            response = client.post("/sync/session", json=build_session_request(device)).raise_for_status()
            device_client = DeviceClient(client, build_token_headers(device, response.json()["token"]))
            upload_response = device_client.post_changes(*changes_by_device[device])
            return upload_response.status_code, device_client.request_download().status_code

    with run_server_process(settings) as base_url, ThreadPoolExecutor(SYNC_COUNT) as executor:
        status_codes = list(executor.map(run_sync, changes_by_device))

    assert status_codes == [(200, 200)] * SYNC_COUNT
    assert session.scalar(select(func.count()).select_from(PartialGrade)) == 2 * SYNC_COUNT
