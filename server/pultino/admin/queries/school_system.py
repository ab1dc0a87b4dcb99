from collections.abc import Sequence
from typing import Literal

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.admin.listing import AnyRow, match_search
from pultino.queries import AnySelect
from pultino.roster.models import Teacher
from pultino.school_system.models import AccountMapping
from pultino.school_system.status import select_untransferable_values, select_waiting_values

TransferState = Literal["waiting", "untransferable"]


def list_account_mappings(session: Session) -> Sequence[AnyRow]:
    statement = select(AccountMapping.username, Teacher).join_from(AccountMapping, Teacher)
    return session.execute(statement.order_by(AccountMapping.username)).all()


def select_values(state: TransferState, search: str) -> AnySelect:
    statement = select_waiting_values() if state == "waiting" else select_untransferable_values()
    columns = statement.selected_columns
    return statement.where(
        match_search(search, columns.first_name, columns.last_name, columns.course_name, columns.author_name)
    )
