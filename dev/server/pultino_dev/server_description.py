"""The addresses and test logins of a running development server."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pultino.database import JsonObject
from pultino.devices.service import issue_pairing_code
from pultino.grades.models import PartialColumn
from pultino.roster.models import CourseAssignment, Teacher
from pultino_dev.environment import DevEnvironment
from pultino_dev.seed import ADMIN_PASSWORD, ADMIN_USERNAME
from pultino_dev.svws.school import TEACHER_PASSWORD, TECHNICAL_PASSWORD

DESCRIPTION_FILE_NAME = "server.json"


def list_teacher_logins(session: Session) -> list[JsonObject]:
    """The teacher with the most grade columns comes first, because that account has the most to show."""
    teachers = session.scalars(
        select(Teacher)
        .outerjoin(CourseAssignment)
        .outerjoin(PartialColumn, PartialColumn.course_id == CourseAssignment.course_id)
        .where(Teacher.is_active)
        .group_by(Teacher.id)
        .order_by(func.count(PartialColumn.id).desc(), Teacher.id)
    )
    return [
        {
            "id": teacher.id,
            "username": teacher.short_code.lower(),
            "password": TEACHER_PASSWORD,
            "displayName": teacher.display_name,
        }
        for teacher in teachers
    ]


def describe_server(environment: DevEnvironment, proxy_url: str) -> JsonObject:
    """The description includes a new pairing code for the first teacher."""
    with environment.session_factory.begin() as session:
        teachers = list_teacher_logins(session)
        pairing_code, _ = issue_pairing_code(session, teachers[0]["id"])
    return {
        "apiUrl": environment.api_url,
        "publicUrl": environment.settings.public_url,
        "proxyUrl": proxy_url,
        "adminUrl": f"{proxy_url}/admin/",
        "svwsUrl": environment.stand_in.url,
        "svwsPassword": TECHNICAL_PASSWORD,
        "caCertificatePath": str(environment.certificates.ca_certificate_path.resolve()),
        "pairingCode": pairing_code,
        "admin": {"username": ADMIN_USERNAME, "password": ADMIN_PASSWORD},
        "teachers": teachers,
    }


def print_server_description(description: JsonObject) -> None:
    teacher, *colleagues = description["teachers"]
    lines = {
        "Server address": description["apiUrl"],
        "Pairing code": f"{description['pairingCode']} (for {teacher['displayName']})",
        "Approve the device": f"{description['adminUrl']}devices",
        "Administrator login": f"{ADMIN_USERNAME} / {ADMIN_PASSWORD}",
        "Teacher login": f"{teacher['username']} / {TEACHER_PASSWORD}",
        "Other teachers": f"{len(colleagues)}, each with the short code as username and the same password",
    }
    if description["publicUrl"] != description["apiUrl"]:
        lines["From a phone"] = f"{description['publicUrl']}, after trusting {description['caCertificatePath']}"
    print("", *(f"  {label:<20} {value}" for label, value in lines.items()), "", sep="\n", flush=True)
