"""A worker that keeps its artworks between revisions must serve what a new worker would."""

import pytest
from sqlalchemy import text

from sotto.sync.artwork_changes import load_artwork_changes
from sotto.sync.catalog_serializer import CatalogSerializer
from sotto.sync.published_records import load_published_records
from tests.factories import (
    build_artwork,
    build_asset,
    build_exhibition,
    build_floor,
    build_stop,
    build_tour,
)


@pytest.fixture
def records_by_name(save):
    exhibition = build_exhibition()
    artwork = build_artwork(id="edited", exhibition=exhibition)
    stop = build_stop(artwork=artwork)
    tour = build_tour(stops=[stop])
    save(build_floor(), tour, build_artwork(id="unedited"))
    return {"exhibition": exhibition, "artwork": artwork, "stop": stop, "tour": tour}


def load_changes(session, known_fingerprints_by_id):
    return load_artwork_changes(session, load_published_records(session), known_fingerprints_by_id)


@pytest.mark.parametrize(
    ("record_name", "attribute_name", "value"),
    [
        ("artwork", "title", "red sails"),
        ("artwork", "image", build_asset()),
        ("artwork", "exclusive", True),
        ("artwork", "is_published", False),
        ("exhibition", "is_published", False),
        ("stop", "artwork", None),
        ("tour", "is_published", False),
    ],
)
def test_catalogue_after_an_edit_equals_one_built_from_scratch(
    session, save, records_by_name, record_name, attribute_name, value
):
    serializer = CatalogSerializer()
    serializer.serialize_catalog(session)

    setattr(records_by_name[record_name], attribute_name, value)
    save()

    assert serializer.serialize_catalog(session) == CatalogSerializer().serialize_catalog(session)


def test_only_the_edited_artwork_is_reloaded(session, save, records_by_name):
    fingerprints_by_id = load_changes(session, {}).fingerprints_by_id
    records_by_name["artwork"].title = "Renamed"
    save()

    changes = load_changes(session, fingerprints_by_id)

    assert [artwork.id for artwork in changes.changed_artworks] == ["edited"]


def test_change_that_keeps_the_version_and_timestamp_is_detected(session, records_by_name):
    fingerprints_by_id = load_changes(session, {}).fingerprints_by_id
    session.execute(text("UPDATE artworks SET body = 'Restored' WHERE id = 'edited'"))

    changes = load_changes(session, fingerprints_by_id)

    assert [artwork.body for artwork in changes.changed_artworks] == ["Restored"]


def test_deleted_artwork_leaves_the_next_sync(client, session, save):
    artwork = build_artwork()
    save(artwork)
    client.get("/sync")
    session.delete(artwork)
    save()

    assert client.get("/sync").json()["artworks"] == []


def test_added_artwork_is_sorted_among_the_earlier_ones(client, save):
    save(build_artwork(id="a"), build_artwork(id="c"))
    client.get("/sync")
    save(build_artwork(id="b"))

    assert [artwork["id"] for artwork in client.get("/sync").json()["artworks"]] == ["a", "b", "c"]
