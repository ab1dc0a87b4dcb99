"""The throttled password check of the login and of the password change."""

import math

from sqlalchemy.orm import Session

from pultino.admin.accounts import find_administrator, get_throttle_key, verify_password
from pultino.admin.action_log import record_action
from pultino.admin.errors import FormError
from pultino.admin.i18n import translate_plural
from pultino.admin.models import Administrator
from pultino.auth.throttle import TooManyAttemptsError, count_attempt, reset_attempts


def check_credentials(session: Session, username: str, password: str) -> Administrator | None:
    """Return None for wrong credentials. Raises FormError for the field "password" after too many of them."""
    throttle_key = get_throttle_key(username)
    try:
        count_attempt(session, throttle_key)
    except TooManyAttemptsError as error:
        minutes = math.ceil(error.retry_after_seconds / 60)
        message = translate_plural(
            "Too many failed attempts. Try again in %(count)s minute.",
            "Too many failed attempts. Try again in %(count)s minutes.",
            minutes,
        )
        raise FormError({"password": message % {"count": minutes}}) from error
    session.commit()
    administrator = find_administrator(session, username)
    if not verify_password(administrator, password):
        if administrator:
            record_action(session, administrator, "password_refused")
        return None
    reset_attempts(session, throttle_key)
    return administrator
