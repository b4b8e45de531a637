"""Maps published records to the catalogue, and computes the fields that are not stored."""

import math
from operator import attrgetter
from typing import Any, TypeVar

from sqlalchemy import Row
from sqlalchemy.orm import Session

from sotto.catalog import models
from sotto.catalog.codes import hash_artwork_code
from sotto.catalog.enums import Audience
from sotto.catalog.revision import get_revision
from sotto.catalog.service import get_museum
from sotto.catalog.time_zones import list_utc_offset_transitions
from sotto.media.models import MediaAsset
from sotto.schemas import ApiModel
from sotto.sync import schemas
from sotto.sync.published_records import PublishedRecords

SchemaT = TypeVar("SchemaT", bound=ApiModel)


def build_catalog_without_artworks(session: Session, records: PublishedRecords) -> schemas.Catalog:
    """There may be tens of thousands of artworks, so `load_artwork_changes` builds them apart."""
    stops = [
        _build_stop(stop, order)
        for tour_stops in records.stops_by_tour.values()
        for order, stop in enumerate(tour_stops, start=1)
    ]
    tours = [_build_tour(tour, tour_stops) for tour, tour_stops in records.stops_by_tour.items()]
    by_id = attrgetter("id")
    return schemas.Catalog(
        revision=get_revision(session),
        museum=_build_museum(get_museum(session)),
        exhibitions=sorted(_build_exhibitions(records), key=by_id),
        events=sorted(
            (
                _map_record(schemas.Event, event, **_describe_image(event))
                for event in records.events
            ),
            key=by_id,
        ),
        outlets=sorted(
            (
                _map_record(schemas.Outlet, outlet, **_describe_image(outlet))
                for outlet in records.outlets
            ),
            key=by_id,
        ),
        tours=sorted(tours, key=by_id),
        stops=sorted(stops, key=by_id),
        artworks=[],
        map_floors=sorted(map(_build_floor, records.floors), key=attrgetter("level")),
        map_pins=sorted(_build_pins(records), key=by_id),
    )


def _map_record(schema: type[SchemaT], record: object, **computed_fields: Any) -> SchemaT:
    """Build `schema` from `computed_fields`, and from the attributes of `record` for the rest."""
    stored_fields = {
        name: getattr(record, name) for name in schema.model_fields if name not in computed_fields
    }
    return schema(**stored_fields, **computed_fields)


def _describe_asset(asset: MediaAsset | None, alt_text: str, prefix: str) -> dict[str, Any]:
    if asset is None:
        return {f"{prefix}_url": None, f"{prefix}_details": None}
    details = _map_record(schemas.ImageDetails, asset, alt_text=alt_text)
    return {f"{prefix}_url": asset.url, f"{prefix}_details": details}


def _describe_image(record: models.ImageMixin) -> dict[str, Any]:
    return _describe_asset(record.image, record.image_alt_text, "image")


def _build_museum(museum: models.Museum) -> schemas.Museum:
    transitions = [
        schemas.UtcOffsetTransition(starts_at=starts_at, offset_minutes=offset_minutes)
        for starts_at, offset_minutes in list_utc_offset_transitions(museum.time_zone)
    ]
    return _map_record(
        schemas.Museum, museum, utc_offset_transitions=transitions, **_describe_image(museum)
    )


def _build_exhibitions(records: PublishedRecords) -> list[schemas.Exhibition]:
    adult_tour_ids = {
        tour.exhibition_id: tour.id
        for tour in records.stops_by_tour
        if tour.audience == Audience.ADULT
    }
    return [
        _map_record(
            schemas.Exhibition,
            exhibition,
            floor=exhibition.pin.level,
            wing=exhibition.pin.wing,
            tour_id=adult_tour_ids.get(exhibition.id),
            **_describe_image(exhibition),
        )
        for exhibition in records.exhibitions
        if exhibition.pin
    ]


def _build_tour(tour: models.Tour, stops: list[models.Stop]) -> schemas.Tour:
    duration_sec = sum(stop.media.duration_sec for stop in stops if stop.media)
    return _map_record(
        schemas.Tour,
        tour,
        duration_min=math.ceil(duration_sec / 60),
        stop_ids=[stop.id for stop in stops],
        **_describe_image(tour),
    )


def _build_stop(stop: models.Stop, order: int) -> schemas.Stop:
    assert stop.media is not None
    artwork = stop.artwork if stop.artwork and stop.artwork.is_published else None
    if stop.image:
        image_fields = _describe_image(stop)
    elif artwork and artwork.image:
        image_fields = _describe_image(artwork)
    elif stop.media.poster:
        image_fields = _describe_asset(stop.media.poster, stop.title, "image")
    else:
        image_fields = _describe_image(stop.tour)
    return _map_record(
        schemas.Stop,
        stop,
        order=order,
        artwork_id=artwork.id if artwork else None,
        media_type=stop.media.kind.value,
        media_url=stop.media.url,
        media_byte_count=stop.media.byte_count,
        duration_sec=stop.media.duration_sec,
        **image_fields,
        **_describe_asset(stop.historic_image, stop.historic_image_alt_text, "historic_image"),
    )


def build_artwork(
    row: Row[Any], stop_id: str | None, assets_by_id: dict[str, MediaAsset]
) -> schemas.Artwork:
    return _map_record(
        schemas.Artwork,
        row,
        qr_code=None if row.exclusive else row.qr_code,
        qr_code_hash=hash_artwork_code(row.qr_code) if row.exclusive else None,
        stop_id=stop_id,
        **_describe_asset(assets_by_id.get(row.image_id), row.image_alt_text, "image"),
        **_describe_asset(assets_by_id.get(row.silhouette_id), "", "silhouette"),
    )


def _build_floor(floor: models.MapFloor) -> schemas.MapFloor:
    return _map_record(
        schemas.MapFloor,
        floor,
        image_url=floor.image.url,
        image_byte_count=floor.image.byte_count,
        width=floor.image.width,
        height=floor.image.height,
    )


def _build_pins(records: PublishedRecords) -> list[schemas.MapPin]:
    owners: list[models.Exhibition | models.Outlet] = [*records.exhibitions, *records.outlets]
    owner_ids = {owner.pin_id: owner.id for owner in owners}
    return [_map_record(schemas.MapPin, pin, ref_id=owner_ids.get(pin.id)) for pin in records.pins]
