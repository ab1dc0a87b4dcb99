"""Counts what teachers' devices receive from an SVWS export."""

import secrets
import ssl
from uuid import uuid4

import httpx2

from pultino.database import JsonObject
from pultino.devices.service import approve_device, issue_pairing_code
from pultino_dev.downloads import list_partial_grades
from pultino_dev.environment import DevEnvironment
from pultino_dev.server_description import list_teacher_logins


def download_as_teacher(environment: DevEnvironment, client: httpx2.Client, login: JsonObject) -> JsonObject:
    device_id = uuid4()
    device = {"deviceId": str(device_id), "deviceSecret": secrets.token_hex(32)}
    description = {"deviceName": "Export check", "appVersion": "1.0.0", "platformIdentifier": str(device_id)}
    with environment.session_factory.begin() as session:
        pairing_code, _ = issue_pairing_code(session, login["id"])
    client.post("/devices/pair", json=device | description | {"pairingCode": pairing_code}).raise_for_status()
    with environment.session_factory.begin() as session:
        approve_device(session, device_id)
    credentials = {"username": login["username"], "password": login["password"]}
    token = client.post("/sync/session", json=device | credentials).raise_for_status().json()["token"]
    headers = {"Authorization": f"Bearer {token}", "X-Device-Id": str(device_id)}
    download: JsonObject = client.get("/sync/download", headers=headers).raise_for_status().json()
    return download


def count_downloaded_records(environment: DevEnvironment) -> dict[str, int]:
    with environment.session_factory() as session:
        logins = list_teacher_logins(session)
    tls_context = ssl.create_default_context(cafile=environment.certificates.ca_certificate_path)
    with httpx2.Client(base_url=environment.api_url, verify=tls_context, timeout=60) as client:
        downloads = [download_as_teacher(environment, client, login) for login in logins]

    def list_records(list_name: str) -> list[JsonObject]:
        return [record for download in downloads for record in download[list_name]]

    partial_grades = [grade for download in downloads for grade in list_partial_grades(download)]
    return {
        "studentCount": len({student["id"] for student in list_records("students")}),
        "teacherCount": len({download["teacher"]["id"] for download in downloads}),
        "subjectCourseCount": len({course["id"] for course in list_records("courses") if course["subject"]}),
        "reportGradeCount": len({(grade["courseId"], grade["studentId"]) for grade in list_records("reportGrades")}),
        "partialGradeCount": len({(grade["columnId"], grade["studentId"]) for grade in partial_grades}),
    }
