from collections.abc import Sequence
from typing import Literal

from sqlalchemy import select
from sqlalchemy.orm import Session

from pultino.admin.listing import AnyRow, ListFilters, Page, fetch_page, match_search
from pultino.roster.models import Teacher
from pultino.school_system.course_counts import count_undelivered_values
from pultino.school_system.models import AccountMapping
from pultino.school_system.status import select_untransferable_values, select_waiting_values

TransferState = Literal["waiting", "untransferable"]


def list_account_mappings(session: Session) -> Sequence[AnyRow]:
    statement = select(AccountMapping.username, Teacher).join_from(AccountMapping, Teacher)
    return session.execute(statement.order_by(AccountMapping.username)).all()


def fetch_value_page(session: Session, state: TransferState, filters: ListFilters) -> Page:
    statement = select_waiting_values() if state == "waiting" else select_untransferable_values()
    if not filters.search:
        counts = count_undelivered_values(session)
        total_count = counts.waiting_count if state == "waiting" else counts.untransferable_count
        return fetch_page(session, statement, filters.page, total_count)
    columns = statement.selected_columns["first_name", "last_name", "course_name", "author_name"]
    return fetch_page(session, statement.where(match_search(filters.search, *columns)), filters.page)
