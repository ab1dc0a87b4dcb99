"""Which teacher an account of the school system belongs to."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from pultino.school_system.models import AccountMapping
from pultino.school_system.protocol import Account


def find_teacher_id(session: Session, account: Account) -> str | None:
    """Return None for a general account that no administrator has mapped."""
    if account.teacher_id is not None:
        return account.teacher_id
    username = normalize_username(account.username)
    return session.scalar(select(AccountMapping.teacher_id).where(AccountMapping.username == username))


def save_account_mapping(session: Session, username: str, teacher_id: str) -> None:
    session.merge(AccountMapping(username=normalize_username(username), teacher_id=teacher_id))


def delete_account_mapping(session: Session, username: str) -> None:
    session.execute(delete(AccountMapping).where(AccountMapping.username == normalize_username(username)))


def normalize_username(username: str) -> str:
    return username.strip().lower()
