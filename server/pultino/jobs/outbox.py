"""Delivers the messages in the outbox."""

import logging

from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from pultino.encryption import decrypt_text
from pultino.jobs.mailer import Mailer, MailServerUnavailableError, RecipientRefusedError
from pultino.jobs.models import OutgoingMail
from pultino.settings import Settings

# Each failure can take a full SMTP timeout, during which the worker runs no exchange.
MAX_DELAYS_PER_RUN = 2

logger = logging.getLogger(__name__)


def send_queued_mail(session_factory: sessionmaker[Session], settings: Settings, mailer: Mailer) -> None:
    with session_factory() as session:
        mail_ids = session.scalars(
            select(OutgoingMail.id)
            .where(OutgoingMail.status != "refused")
            .order_by(OutgoingMail.status == "delayed", OutgoingMail.id)
        ).all()
    delay_count = 0
    for mail_id in mail_ids:
        with session_factory.begin() as session:
            # The row lock keeps a concurrent run from sending the same message.
            mail = session.get(OutgoingMail, mail_id, with_for_update={"skip_locked": True})
            if mail is None:
                continue
            try:
                mailer.send_mail(mail.recipient, mail.subject, decrypt_text(settings, mail.encrypted_body))
                session.delete(mail)
            except (RecipientRefusedError, InvalidToken):
                logger.exception("mail_id %s cannot be delivered", mail_id)
                mail.status = "refused"
            except MailServerUnavailableError:
                logger.exception("mail_id %s is delayed", mail_id)
                mail.status = "delayed"
                delay_count += 1
        if delay_count == MAX_DELAYS_PER_RUN:
            return
