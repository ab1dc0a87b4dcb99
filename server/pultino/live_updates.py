"""Tells the open admin pages of every server process that their list changed."""

from typing import Literal

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

NOTIFICATION_CHANNEL = "admin_pages"

Topic = Literal["devices", "sync-log", "exchange"]


def build_notification(topic: Topic) -> ColumnElement[None]:
    """Send topic as the payload of a PostgreSQL notification, which is delivered when the transaction commits."""
    return func.pg_notify(NOTIFICATION_CHANNEL, topic)


def notify_admin_pages(session: Session, topic: Topic) -> None:
    session.execute(select(build_notification(topic)))
