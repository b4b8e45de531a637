"""Search and paging of lists."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, or_, select, true
from sqlalchemy.orm import Session

PAGE_SIZE = 25
MAX_SEARCH_LENGTH = 200

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class ListQuery:
    """The query parameters of a list page."""

    q: str = ""
    page: int = 1


ListQueryDependency = Annotated[ListQuery, Depends()]


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    number: int
    page_count: int
    total_count: int


def build_search_filter(
    search_text: str, columns: Sequence[SQLColumnExpression[Any]]
) -> ColumnElement[bool]:
    """Match the rows that have every word of `search_text` in one of `columns`."""
    word_filters = (
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in search_text[:MAX_SEARCH_LENGTH].split()
    )
    return and_(true(), *word_filters)


def count_rows(session: Session, statement: Select[*tuple[Any, ...]]) -> int:
    return session.execute(
        select(func.count()).select_from(statement.order_by(None).subquery())
    ).scalar_one()


def load_page(session: Session, statement: Select[ItemT], page_number: int) -> Page[ItemT]:
    """Load one page of the ordered `statement`. A number out of range gives the nearest page."""
    total_count = count_rows(session, statement)
    page_count = max(1, math.ceil(total_count / PAGE_SIZE))
    number = min(max(1, page_number), page_count)
    items = session.scalars(statement.limit(PAGE_SIZE).offset((number - 1) * PAGE_SIZE)).all()
    return Page(items, number, page_count, total_count)
