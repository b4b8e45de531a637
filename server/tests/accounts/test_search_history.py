from sqlalchemy import select

from sotto.accounts.models import SearchEntry
from tests.visitors import format_minute


def sync_history(visitor, entries=None, deletions=None):
    """Send `entries` and `deletions`, which map a query to a minute, and return the queries."""
    history = {
        "entries": [
            {"query": query, "createdAt": format_minute(minute)}
            for query, minute in (entries or {}).items()
        ],
        "deletions": [
            {"query": query, "deletedAt": format_minute(minute)}
            for query, minute in (deletions or {}).items()
        ],
    }
    response = visitor.call("PUT", "/search-history", history)
    return [entry["query"] for entry in response.json()["entries"]]


def test_histories_of_two_devices_are_merged_newest_first(ana):
    sync_history(ana, {"sails": 1, "cat": 3})

    assert sync_history(ana, {"moon": 2}) == ["cat", "moon", "sails"]


def test_duplicates_keep_the_latest_spelling(ana):
    sync_history(ana, {"red sails": 1})

    assert sync_history(ana, {" Red  Sails ": 2}) == ["Red Sails"]


def test_only_the_newest_20_entries_are_kept(ana):
    sync_history(ana, {f"query {minute}": minute for minute in range(21)})

    assert sync_history(ana) == [f"query {minute}" for minute in range(20, 0, -1)]


def test_deleted_search_does_not_come_back_from_the_other_device(ana):
    sync_history(ana, {"sails": 1})
    sync_history(ana, deletions={"sails": 2})

    assert sync_history(ana, {"sails": 1}) == []


def test_searching_again_overrides_an_older_deletion(ana):
    sync_history(ana, {"sails": 3})

    assert sync_history(ana, deletions={"sails": 2}) == ["sails"]


def test_deletion_wins_a_tie(ana):
    assert sync_history(ana, {"sails": 1}, deletions={"sails": 1}) == []


def test_deletion_applies_to_every_spelling(ana):
    sync_history(ana, deletions={" Red  Sails": 2})

    assert sync_history(ana, {"red sails": 1}) == []


def test_text_of_a_deleted_search_is_not_stored(session, ana):
    sync_history(ana, {"sails": 1})

    sync_history(ana, deletions={"sails": 2})

    assert session.scalars(select(SearchEntry.query)).all() == [None]


def test_same_search_has_another_hash_in_each_account(session, ana, ben):
    sync_history(ana, deletions={"sails": 1})
    sync_history(ben, deletions={"sails": 1})

    assert len(set(session.scalars(select(SearchEntry.query_hash)))) == 2


def test_search_can_be_deleted_after_the_secret_key_changes(app, settings, ana):
    sync_history(ana, {"sails": 1, "cat": 2})
    app.state.settings = settings.model_copy(update={"secret_key": "another key"})

    assert sync_history(ana, deletions={"sails": 3}) == ["cat"]


def test_empty_or_overlong_query_does_not_fail_the_batch(ana):
    assert sync_history(ana, {" ": 1, "x" * 201: 2, "sails": 3}) == ["sails"]
