from datetime import datetime
from hashlib import sha256
from typing import NamedTuple

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from sotto.accounts.models import MAX_SEARCH_QUERY_LENGTH, SearchEntry, User
from sotto.accounts.schemas import SearchHistory, SearchHistoryDeletion, SearchHistoryEntry
from sotto.user_text import clean_line

MAX_ENTRY_COUNT = 20
MAX_DELETION_COUNT = 400


class QueryChange(NamedTuple):
    """Ordered by time. At the same time, a deletion is the later change."""

    changed_at: datetime
    is_deleted: bool
    query: str


def merge_search_history(session: Session, user: User, history: SearchHistory) -> SearchHistory:
    """Merge a device's `history` into the account's, and return the result, newest first."""
    stored_rows = session.scalars(select(SearchEntry).filter_by(user_id=user.id))
    stored_changes = {QueryChange(row.changed_at, row.is_deleted, row.query) for row in stored_rows}
    changes = _select_latest_changes(stored_changes | _list_changes(history))
    entries = [change for change in changes if not change.is_deleted][:MAX_ENTRY_COUNT]
    deletions = [change for change in changes if change.is_deleted][:MAX_DELETION_COUNT]
    _store_changes(session, user, stored_changes, {*entries, *deletions})
    return SearchHistory(
        entries=[
            SearchHistoryEntry(query=item.query, created_at=item.changed_at) for item in entries
        ],
        deletions=[
            SearchHistoryDeletion(query=item.query, deleted_at=item.changed_at)
            for item in deletions
        ],
    )


def _list_changes(history: SearchHistory) -> set[QueryChange]:
    """Omit empty and overlong queries, so that one of them cannot block every later sync."""
    changes = [
        *(QueryChange(item.created_at, False, clean_line(item.query)) for item in history.entries),
        *(QueryChange(item.deleted_at, True, clean_line(item.query)) for item in history.deletions),
    ]
    return {change for change in changes if 0 < len(change.query) <= MAX_SEARCH_QUERY_LENGTH}


def _select_latest_changes(changes: set[QueryChange]) -> list[QueryChange]:
    latest_changes = {_hash_query(change.query): change for change in sorted(changes)}
    return sorted(latest_changes.values(), reverse=True)


def _store_changes(
    session: Session, user: User, old_changes: set[QueryChange], new_changes: set[QueryChange]
) -> None:
    if obsolete_hashes := [_hash_query(change.query) for change in old_changes - new_changes]:
        session.execute(
            delete(SearchEntry).where(
                SearchEntry.user_id == user.id, SearchEntry.query_hash.in_(obsolete_hashes)
            )
        )
    if added_changes := new_changes - old_changes:
        rows = [
            {"user_id": user.id, "query_hash": _hash_query(change.query), **change._asdict()}
            for change in added_changes
        ]
        session.execute(insert(SearchEntry), rows)


def _hash_query(query: str) -> str:
    return sha256(query.lower().encode()).hexdigest()
