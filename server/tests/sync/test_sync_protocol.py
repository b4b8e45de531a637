from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from sqlalchemy import update

from sotto.catalog.models import Artwork
from sotto.sync.delta import COLLECTION_KEYS
from tests.factories import build_artwork, build_exhibition, build_floor, build_stop, build_tour


def apply_delta(catalog, delta):
    merged = {**catalog, **{key: delta[key] for key in ("revision", "museum", "mapFloors")}}
    for key in COLLECTION_KEYS:
        records = {record["id"]: record for record in catalog[key] + delta[key]}
        kept_ids = sorted(records.keys() - delta["removedIds"][key])
        merged[key] = [records[record_id] for record_id in kept_ids]
    return merged


def test_empty_database_gives_an_empty_catalogue(client):
    catalog = client.get("/sync").json()

    assert [catalog[key] for key in COLLECTION_KEYS] == [[]] * len(COLLECTION_KEYS)


def test_body_is_gzip_encoded_when_accepted(client):
    response = client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


def test_body_is_plain_when_gzip_is_not_accepted(client):
    response = client.get("/sync", headers={"Accept-Encoding": "identity"})

    assert response.content.startswith(b'{"revision"')


def test_unchanged_etag_gives_304(client):
    etag = client.get("/sync").headers["ETag"]

    assert client.get("/sync", headers={"If-None-Match": etag}).status_code == 304


def test_edit_invalidates_the_etag(client, save):
    etag = client.get("/sync").headers["ETag"]
    save(build_artwork())

    assert len(client.get("/sync", headers={"If-None-Match": etag}).json()["artworks"]) == 1


def test_bulk_update_reaches_the_next_sync(client, save, session):
    save(build_artwork())
    client.get("/sync")
    session.execute(update(Artwork).values(title="Renamed"))
    session.commit()

    assert client.get("/sync").json()["artworks"][0]["title"] == "Renamed"


def test_delta_holds_only_the_changed_record(client, save):
    edited_artwork = build_artwork(id="edited")
    save(edited_artwork, build_artwork())
    revision = client.get("/sync").json()["revision"]
    edited_artwork.title = "Renamed"
    save()

    delta = client.get("/sync", params={"since": revision}).json()

    assert [artwork["id"] for artwork in delta["artworks"]] == ["edited"]


def test_unknown_revision_gives_the_full_catalogue(client, save):
    save(build_artwork())

    assert client.get("/sync?since=unknown").json() == client.get("/sync").json()


def test_delta_applied_to_its_base_equals_a_full_sync(client, save):
    exhibition = build_exhibition()
    artworks = [build_artwork(exhibition=exhibition) for _ in range(3)]
    stops = [build_stop(artwork=artwork) for artwork in artworks]
    records = [exhibition, *artworks, *stops, build_tour(exhibition=exhibition, stops=stops)]
    save(build_floor(), *records)
    edit_strategy = st.tuples(
        st.integers(0, len(records) - 1), st.booleans(), st.sampled_from("ab")
    )

    @hypothesis_settings(suppress_health_check=[HealthCheck.too_slow])
    @given(st.lists(edit_strategy, max_size=4))
    def check_edits(edits):
        base = client.get("/sync").json()
        for record_index, is_published, title in edits:
            records[record_index].is_published = is_published
            records[record_index].title = title
            save()

        delta = client.get("/sync", params={"since": base["revision"]}).json()

        assert apply_delta(base, delta) == client.get("/sync").json()

    check_edits()


def test_delta_keeps_a_line_break_in_an_artwork(client, save):
    revision = client.get("/sync").json()["revision"]
    save(build_artwork(body="First,\nsecond"))

    delta = client.get("/sync", params={"since": revision}).json()

    assert delta["artworks"][0]["body"] == "First,\nsecond"
