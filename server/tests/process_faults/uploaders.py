"""Devices that upload concurrently, and that resend a request until it is acknowledged, as the app does."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import httpx2

from tests.support.changes import build_grade_change, build_new_absence_change
from tests.support.device_client import DeviceClient
from tests.support.processes import POLL_INTERVAL_SECONDS, wait_until

GRADES = ("1", "2", "3", "4", "5")
# The absences of one student must stay below the school system's limit of 999 hours.
MAX_UPLOAD_COUNT = 990


class Uploader:
    """Each upload replaces the student's grade and adds an absence of one hour."""

    def __init__(self, client, headers, course, column, student):
        self.device_client = DeviceClient(client, headers)
        self.course, self.column, self.student = course, column, student
        self.initial_course_version = course.server_version
        self.acknowledged_uploads = []
        self.failure_count = 0
        self.grade = None
        self.grade_version = 0

    def try_upload(self, changes):
        """Return whether the server acknowledged the changes."""
        try:
            response = self.device_client.post_changes(*changes)
        except httpx2.TransportError:
            response = None
        if response is None or response.is_server_error:
            self.failure_count += 1
            return False
        results = response.raise_for_status().json()["results"]
        assert [result["status"] for result in results] == ["applied", "applied"]
        self.grade, self.grade_version = changes[0]["payload"]["value"], results[0]["version"]
        self.acknowledged_uploads.append((changes, results))
        return True

    def upload_next_changes(self):
        grade = GRADES[len(self.acknowledged_uploads) % len(GRADES)]
        changes = [
            build_grade_change(self.column, self.student, grade, self.grade_version),
            build_new_absence_change(self.course, self.student, hours=1),
        ]
        wait_until(lambda: self.try_upload(changes), "the server acknowledged an upload")

    def run_uploads(self, stop_event):
        while not stop_event.wait(POLL_INTERVAL_SECONDS) and len(self.acknowledged_uploads) < MAX_UPLOAD_COUNT:
            self.upload_next_changes()
        self.upload_next_changes()


@contextmanager
def run_concurrent_uploads(uploaders):
    """Every uploader has an acknowledged upload before the block starts, and another one after it ends."""
    stop_event = Event()
    with ThreadPoolExecutor(len(uploaders)) as executor:
        list(executor.map(Uploader.upload_next_changes, uploaders))
        futures = [executor.submit(uploader.run_uploads, stop_event) for uploader in uploaders]
        try:
            yield
        finally:
            stop_event.set()
        for future in futures:
            future.result()


def wait_for_failures(uploaders):
    wait_until(lambda: all(uploader.failure_count for uploader in uploaders), "a request of every uploader failed")
