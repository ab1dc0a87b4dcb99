"""Tells the open admin pages of every server process that their list changed."""

from typing import Literal

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

NOTIFICATION_CHANNEL = "admin_pages"
NOTIFY_CHANNEL = select(func.pg_notify(NOTIFICATION_CHANNEL, bindparam("topic")))

Topic = Literal["devices", "sync-log", "exchange"]


def notify_admin_pages(session: Session, topic: Topic) -> None:
    """Send topic as the payload of a PostgreSQL notification, which is delivered when the transaction commits."""
    session.execute(NOTIFY_CHANNEL, {"topic": topic})
