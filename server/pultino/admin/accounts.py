"""Administrator accounts and their passwords."""

from passlib.context import CryptContext
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from pultino.admin.models import Administrator, AdminSession
from pultino.auth.throttle import reset_attempts

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200

# OWASP's minimum for Argon2id with 12 MiB is 3 rounds. The default of 64 MiB would be a third of a process's memory.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=12 * 1024, argon2__rounds=6, argon2__parallelism=1
)


class AccountError(ValueError):
    """The account cannot be created or changed."""


def normalize_username(username: str) -> str:
    return username.strip().casefold()


def get_throttle_key(username: str) -> str:
    return f"admin:{normalize_username(username)}"


def find_administrator(session: Session, username: str) -> Administrator | None:
    return session.scalar(select(Administrator).where(Administrator.username == normalize_username(username)))


def hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise AccountError(
            f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters, got {len(password)}"
        )
    return password_context.hash(password)


def create_administrator(
    session: Session, username: str, password: str, display_name: str, email: str | None = None
) -> Administrator:
    if not normalize_username(username):
        raise AccountError("username must not be blank")
    if find_administrator(session, username):
        raise AccountError(f"an administrator with username {username!r} already exists")
    administrator = Administrator(
        username=normalize_username(username),
        display_name=display_name,
        email=email,
        password_hash=hash_password(password),
    )
    session.add(administrator)
    session.flush()
    return administrator


def reset_password(session: Session, username: str, password: str) -> None:
    """Set the password, end all of the administrator's sessions and reset the login throttle."""
    administrator = find_administrator(session, username)
    if administrator is None:
        raise AccountError(f"no administrator has username {username!r}")
    administrator.password_hash = hash_password(password)
    session.execute(delete(AdminSession).where(AdminSession.administrator_id == administrator.id))
    reset_attempts(session, get_throttle_key(username))


def verify_password(administrator: Administrator | None, password: str) -> bool:
    """Check the password, and replace its hash if that has other parameters than password_context.

    Without an administrator, passlib checks a dummy hash, so timing reveals no username.
    """
    if len(password) > MAX_PASSWORD_LENGTH:
        return False
    stored_hash = administrator.password_hash if administrator else None
    is_valid, new_hash = password_context.verify_and_update(password, stored_hash)
    if administrator and new_hash:
        administrator.password_hash = new_hash
    return is_valid
