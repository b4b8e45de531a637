import hmac
from collections.abc import Callable, Iterable
from datetime import datetime
from functools import partial
from typing import NamedTuple

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from sotto.accounts.models import MAX_SEARCH_QUERY_LENGTH, SearchEntry, User
from sotto.accounts.schemas import SearchHistory, SearchHistoryEntry
from sotto.user_text import clean_line

MAX_ENTRY_COUNT = 20
MAX_DELETION_COUNT = 400

QueryHasher = Callable[[str], str]


class QueryChange(NamedTuple):
    """`query` is None for a deletion."""

    query_hash: str
    query: str | None
    changed_at: datetime


def merge_search_history(
    session: Session, user: User, history: SearchHistory, secret_key: str
) -> list[SearchHistoryEntry]:
    """Merge a device's `history` into the account's, and return the entries, newest first."""
    hash_query = partial(_hash_query, secret_key, user.id)
    stored_changes = {
        QueryChange(row.query_hash, row.query, row.changed_at)
        for row in session.scalars(select(SearchEntry).filter_by(user_id=user.id))
    }
    # Stored entries are hashed again, because `secret_key` may have changed.
    rehashed_changes = [
        change._replace(query_hash=hash_query(change.query)) if change.query else change
        for change in stored_changes
    ]
    changes = _select_latest_changes([*rehashed_changes, *_list_changes(history, hash_query)])
    entries = [change for change in changes if change.query][:MAX_ENTRY_COUNT]
    deletions = [change for change in changes if not change.query][:MAX_DELETION_COUNT]
    _store_changes(session, user, stored_changes, {*entries, *deletions})
    return [SearchHistoryEntry(query=entry.query, created_at=entry.changed_at) for entry in entries]


def _hash_query(secret_key: str, user_id: str, query: str) -> str:
    """Keyed, because whoever reads the table could try a dictionary against a plain hash."""
    message = f"{user_id}:{clean_line(query).lower()}"
    return hmac.new(secret_key.encode(), message.encode(), "sha256").hexdigest()


def _list_changes(history: SearchHistory, hash_query: QueryHasher) -> list[QueryChange]:
    """Omit empty and overlong entries, so that one of them cannot block every later sync."""
    entries = [
        QueryChange(hash_query(query), query, entry.created_at)
        for entry in history.entries
        if 0 < len(query := clean_line(entry.query)) <= MAX_SEARCH_QUERY_LENGTH
    ]
    deletions = [
        QueryChange(hash_query(deletion.query), None, deletion.deleted_at)
        for deletion in history.deletions
    ]
    return entries + deletions


def _select_latest_changes(changes: Iterable[QueryChange]) -> list[QueryChange]:
    """Return the latest change to each query, newest first."""
    latest_changes = {change.query_hash: change for change in sorted(changes, key=_get_sort_key)}
    return sorted(latest_changes.values(), key=_get_sort_key, reverse=True)


def _get_sort_key(change: QueryChange) -> tuple[datetime, bool, str]:
    """At the same time, a deletion is the later change."""
    return change.changed_at, change.query is None, change.query or change.query_hash


def _store_changes(
    session: Session, user: User, old_changes: set[QueryChange], new_changes: set[QueryChange]
) -> None:
    if obsolete_hashes := [change.query_hash for change in old_changes - new_changes]:
        session.execute(
            delete(SearchEntry).where(
                SearchEntry.user_id == user.id, SearchEntry.query_hash.in_(obsolete_hashes)
            )
        )
    if added_changes := new_changes - old_changes:
        rows = [{"user_id": user.id, **change._asdict()} for change in added_changes]
        session.execute(insert(SearchEntry).values(rows))
