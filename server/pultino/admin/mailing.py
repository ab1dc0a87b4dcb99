"""Who can receive the mail that the pages send."""

from collections.abc import Iterable

from pultino.admin.errors import RefusalError
from pultino.admin.i18n import translate_message as _
from pultino.roster.models import Teacher
from pultino.settings import Settings


def filter_mail_recipients(settings: Settings, teachers: Iterable[Teacher]) -> list[Teacher]:
    """Return the teachers who have an address. Raises RefusalError if no mail can be sent at all."""
    if not settings.is_mail_configured:
        raise RefusalError(_("Mail is not set up on this server."))
    recipients = [teacher for teacher in teachers if teacher.email]
    if not recipients:
        raise RefusalError(_("The school system has no email address for these teachers."))
    return recipients
