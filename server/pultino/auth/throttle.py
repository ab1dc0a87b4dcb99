"""Limits password attempts. The counters are in PostgreSQL, so they hold across server processes."""

import math
from datetime import timedelta

from sqlalchemy import case, delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pultino.auth.hashing import hash_text
from pultino.auth.models import ThrottleCounter
from pultino.errors import ApiError

MAX_ATTEMPT_COUNT = 5
THROTTLE_WINDOW = timedelta(minutes=15)


class TooManyAttemptsError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            "too_many_attempts",
            f"too many failed attempts; retry after {retry_after_seconds} seconds",
            {"Retry-After": str(retry_after_seconds)},
        )
        self.retry_after_seconds = retry_after_seconds


def count_attempt(session: Session, key: str, max_attempt_count: int = MAX_ATTEMPT_COUNT) -> None:
    """Count one attempt, or raise TooManyAttemptsError when key has used max_attempt_count in this window.

    Call it and commit before checking the password, so that parallel requests cannot exceed the limit.
    """
    is_expired = ThrottleCounter.expires_at <= func.now()
    new_expiry = func.now() + THROTTLE_WINDOW
    attempt_count, expires_at, now = session.execute(
        insert(ThrottleCounter)
        .values(key_hash=hash_text(key), attempt_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[ThrottleCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=ThrottleCounter.attempt_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=ThrottleCounter.expires_at),
            },
        )
        .returning(ThrottleCounter.attempt_count, ThrottleCounter.expires_at, func.now())
    ).one()
    if attempt_count > max_attempt_count:
        raise TooManyAttemptsError(math.ceil((expires_at - now).total_seconds()))


def cancel_attempt(session: Session, key: str) -> None:
    """Subtract an attempt whose password could not be checked."""
    session.execute(
        update(ThrottleCounter)
        .where(ThrottleCounter.key_hash == hash_text(key), ThrottleCounter.attempt_count > 0)
        .values(attempt_count=ThrottleCounter.attempt_count - 1)
    )


def reset_attempts(session: Session, key: str) -> None:
    session.execute(delete(ThrottleCounter).where(ThrottleCounter.key_hash == hash_text(key)))


def delete_expired_counters(session: Session) -> None:
    session.execute(delete(ThrottleCounter).where(ThrottleCounter.expires_at <= func.now()))
