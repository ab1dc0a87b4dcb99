"""Writes messages to the outbox, in the caller's transaction. The job send_queued_mail delivers them."""

from collections.abc import Mapping

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.admin.models import Administrator
from pultino.encryption import encrypt_text
from pultino.jobs.models import OutgoingMail
from pultino.roster.models import Teacher
from pultino.settings import Settings

mail_templates = Environment(loader=PackageLoader("pultino.jobs"), undefined=StrictUndefined, trim_blocks=True)


def queue_mail(
    session: Session, settings: Settings, recipient: str | None, template_name: str, **values: object
) -> None:
    """Queue nothing if recipient is empty or no SMTP server is configured."""
    if not recipient or not settings.is_mail_configured:
        return
    template = mail_templates.get_template(f"{settings.mail_language}/{template_name}.txt")
    # A template's first line is its subject. It takes no values, because a line break in one would split the header.
    subject, body = template.render(public_url=settings.public_url, **values).split("\n\n", maxsplit=1)
    session.add(OutgoingMail(recipient=recipient.strip(), subject=subject, encrypted_body=encrypt_text(settings, body)))


def queue_device_waiting_mail(session: Session, settings: Settings, teacher_name: str, device_name: str) -> None:
    for email in session.scalars(select(Administrator.email)).all():
        queue_mail(session, settings, email, "device_waiting", teacher_name=teacher_name, device_name=device_name)


def queue_pairing_code_mail(session: Session, settings: Settings, teacher: Teacher, pairing_code: str) -> None:
    queue_mail(session, settings, teacher.email, "pairing_code", teacher=teacher, pairing_code=pairing_code)


def queue_reminder_mail(
    session: Session, settings: Settings, teacher: Teacher, missing_count_by_course_name: Mapping[str, int]
) -> None:
    queue_mail(session, settings, teacher.email, "missing_grades", teacher=teacher, counts=missing_count_by_course_name)
