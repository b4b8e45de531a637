"""Finds the artworks that differ from a worker's copy, so that an edit does not reload them all.

MySQL hashes what each artwork is built from. A hash depends on the content alone, so it also
detects bulk updates and a restored backup, which a timestamp or a counter could miss.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import JSON, ColumnElement, case, func, select
from sqlalchemy.orm import Session

from sotto.catalog.enums import Audience
from sotto.catalog.models import Artwork
from sotto.sync import schemas
from sotto.sync.catalog_builder import build_artwork
from sotto.sync.published_records import PublishedRecords

UNUSED_COLUMN_NAMES = {"is_published", "version", "updated_at"}
HASH_HEX_DIGIT_COUNT = 16


@dataclass(frozen=True)
class ArtworkChanges:
    changed_artworks: list[schemas.Artwork]
    """Includes the newly published ones."""
    removed_ids: set[str]
    fingerprints_by_id: dict[str, str]
    """Of every published artwork. Pass it to the next call, once these changes are applied."""


def load_artwork_changes(
    session: Session, records: PublishedRecords, known_fingerprints_by_id: Mapping[str, str]
) -> ArtworkChanges:
    columns = _list_columns(records)
    stop_ids_by_artwork_id = _map_artworks_to_adult_stops(records)
    fingerprints_by_id = {
        artwork_id: row_hash + stop_ids_by_artwork_id.get(artwork_id, "")
        for artwork_id, row_hash in _load_row_hashes(session, columns).items()
    }
    changed_ids = [
        artwork_id
        for artwork_id, fingerprint in fingerprints_by_id.items()
        if fingerprint != known_fingerprints_by_id.get(artwork_id)
    ]
    # Rows load in less than half the time of ORM objects, and an import may change them all.
    rows = session.execute(select(*columns).where(Artwork.id.in_(changed_ids)))
    return ArtworkChanges(
        changed_artworks=[
            build_artwork(row, stop_ids_by_artwork_id.get(row.id), records.assets_by_id)
            for row in rows
        ],
        removed_ids=known_fingerprints_by_id.keys() - fingerprints_by_id.keys(),
        fingerprints_by_id=fingerprints_by_id,
    )


def _list_columns(records: PublishedRecords) -> list[ColumnElement[Any]]:
    """Return the columns that `build_artwork` reads, with NULL in place of a draft exhibition."""
    is_exhibition_published = Artwork.exhibition_id.in_(item.id for item in records.exhibitions)
    columns_by_name: dict[str, ColumnElement[Any]] = {
        **Artwork.__table__.c,
        "exhibition_id": case((is_exhibition_published, Artwork.exhibition_id)),
    }
    return [
        column.label(name)
        for name, column in columns_by_name.items()
        if name not in UNUSED_COLUMN_NAMES
    ]


def _map_artworks_to_adult_stops(records: PublishedRecords) -> dict[str, str]:
    return {
        stop.artwork_id: stop.id
        for tour, stops in records.stops_by_tour.items()
        if tour.audience == Audience.ADULT
        for stop in stops
        if stop.artwork_id
    }


def _load_row_hashes(session: Session, columns: list[ColumnElement[Any]]) -> dict[str, str]:
    row_hash = func.left(func.sha2(func.json_array(*columns), 256), HASH_HEX_DIGIT_COUNT)
    # One JSON object, because PyMySQL would parse tens of thousands of rows in Python.
    hashes_by_id = func.json_objectagg(Artwork.id, row_hash, type_=JSON)
    return session.scalar(select(hashes_by_id).where(Artwork.is_published)) or {}
