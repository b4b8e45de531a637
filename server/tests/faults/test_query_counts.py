from sqlalchemy import event, select

from sotto.catalog.models import Artwork
from tests.faults.museum_rows import save_museum_rows
from tests.faults.routes import fill_path, list_route_paths
from tests.visitors import format_minute


def build_batch_bodies(session):
    """Return, by path, a PUT body with one item for each artwork."""
    artworks, time = session.scalars(select(Artwork)).all(), format_minute(0)
    changes = [{"artworkId": item.id, "isSaved": True, "changedAt": time} for item in artworks]
    unlocks = [{"code": item.qr_code, "unlockedAt": time} for item in artworks]
    entries = [{"query": item.id, "createdAt": time} for item in artworks]
    return {
        "/favourites": {"changes": changes},
        "/unlocks": {"unlocks": unlocks},
        "/search-history": {"entries": entries, "deletions": []},
    }


def test_no_query_count_grows_with_the_rows(app, database, session, signed_in_client, ana):
    statements = []
    event.listen(database.engine, "before_cursor_execute", lambda *call: statements.append(call))

    def count_queries():
        requests = [("GET", fill_path(path), None) for path in list_route_paths(app, "GET")]
        requests += [("PUT", path, body) for path, body in build_batch_bodies(session).items()]
        counts = {}
        for method, url, body in requests:
            statements.clear()
            signed_in_client.request(method, url, json=body)
            counts[f"{method} {url}"] = len(statements)
        return counts

    save_museum_rows(session, ana.user, 2)
    initial_counts = count_queries()
    for number in (3, 4, 5):
        save_museum_rows(session, ana.user, number)
    counts = count_queries()

    assert initial_counts["GET /admin/tours"] > 0
    assert {name: count for name, count in counts.items() if count > initial_counts[name]} == {}
