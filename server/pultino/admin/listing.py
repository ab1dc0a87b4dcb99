"""Search and paging of long lists."""

import math
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Annotated, Any

from pydantic import BaseModel, Field, StringConstraints
from sqlalchemy import ColumnElement, Row, SQLColumnExpression, and_, func, select, true
from sqlalchemy.orm import Session

from pultino.queries import AnySelect
from pultino.schemas import StorableText

PAGE_SIZE = 25

AnyRow = Row[*tuple[Any, ...]]
# The empty string means that the filter is not set.
FilterValue = Annotated[StorableText, StringConstraints(max_length=200)]


class ListFilters(BaseModel):
    search: FilterValue = ""
    page: int = Field(default=1, ge=1)

    @property
    def is_filtered(self) -> bool:
        """Whether an empty list may be the result of the search or a filter."""
        return bool(self.model_dump(exclude={"page", "term"}, exclude_defaults=True))


class TermFilters(ListFilters):
    term: FilterValue = ""


@dataclass(frozen=True)
class Page:
    rows: Sequence[Any]
    number: int
    total_count: int

    @property
    def first_position(self) -> int:
        return (self.number - 1) * PAGE_SIZE + 1

    @property
    def last_position(self) -> int:
        return self.first_position + len(self.rows) - 1


def count_rows(session: Session, statement: AnySelect) -> int:
    return session.execute(select(func.count()).select_from(statement.order_by(None).subquery())).scalar_one()


def clamp_page_number(page_number: int, total_count: int) -> int:
    return min(page_number, max(1, math.ceil(total_count / PAGE_SIZE)))


def slice_page(rows: Sequence[Any], page_number: int) -> Page:
    page_number = clamp_page_number(page_number, len(rows))
    return Page(rows[(page_number - 1) * PAGE_SIZE : page_number * PAGE_SIZE], page_number, len(rows))


def fetch_page(session: Session, statement: AnySelect, page_number: int, total_count: int | None = None) -> Page:
    """Pass total_count if it is known and expensive to count."""
    if total_count is None:
        total_count = count_rows(session, statement)
    page_number = clamp_page_number(page_number, total_count)
    rows = session.execute(statement.limit(PAGE_SIZE).offset((page_number - 1) * PAGE_SIZE)).all()
    return Page(rows, page_number, total_count)


def match_folded_text(search: str, folded_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """folded_text is a result of the database function fold_text, which removes case and diacritics."""
    # In a subquery, a word is folded once, and not once per row.
    folded_words = [select(func.fold_text(word)).scalar_subquery() for word in search.replace(",", " ").split()]
    return and_(true(), *(func.strpos(folded_text, word) > 0 for word in folded_words))


def match_search(search: str, *columns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Match rows in whose columns every word of search occurs, ignoring case and diacritics."""
    return match_folded_text(search, func.fold_text(func.concat_ws(" ", *columns)))


def sort_naturally(labels: Iterable[str | None]) -> list[str]:
    """Sort "9b" before "10a", and drop empty labels."""
    return sorted(filter(None, labels), key=lambda label: re.sub(r"\d+", lambda digits: digits[0].zfill(8), label))
