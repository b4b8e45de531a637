"""The rules that decide which records visitors may see."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from sotto.catalog.models import Artwork, Event, Exhibition, MapFloor, MapPin, Outlet, Stop, Tour
from sotto.catalog.pins import STANDALONE_PIN_CATEGORIES
from sotto.media.models import MediaAsset


@dataclass(frozen=True)
class PublishedRecords:
    exhibitions: list[Exhibition]
    events: list[Event]
    outlets: list[Outlet]
    displayed_artworks: list[Artwork]
    """Those with an exhibition or a pin. `load_artwork_changes` covers the whole collection."""
    stops_by_tour: dict[Tour, list[Stop]]
    floors: list[MapFloor]
    pins: list[MapPin]
    assets_by_id: dict[str, MediaAsset]


def load_published_records(session: Session) -> PublishedRecords:
    # Once the session holds every asset, no record needs a query for its own.
    assets_by_id = {asset.id: asset for asset in session.scalars(select(MediaAsset))}
    exhibitions = session.scalars(
        select(Exhibition).where(Exhibition.is_published, Exhibition.pin_id.is_not(None))
    ).all()
    events = session.scalars(
        select(Event).where(Event.is_published, Event.location_pin_id.is_not(None))
    ).all()
    outlets = session.scalars(
        select(Outlet).where(Outlet.is_published, Outlet.pin_id.is_not(None))
    ).all()
    is_displayed = Artwork.exhibition_id.is_not(None) | Artwork.pin_id.is_not(None)
    artworks = session.scalars(select(Artwork).where(Artwork.is_published, is_displayed)).all()
    stops_by_tour = _load_stops_by_tour(session, {exhibition.id for exhibition in exhibitions})

    # The name or position of a pin that only drafts use could reveal them.
    used_pin_ids = {
        *(exhibition.pin_id for exhibition in exhibitions),
        *(outlet.pin_id for outlet in outlets),
        *(artwork.pin_id for artwork in artworks),
        *(event.location_pin_id for event in events),
        *(stop.pin_id for stops in stops_by_tour.values() for stop in stops),
    }
    return PublishedRecords(
        exhibitions=list(exhibitions),
        events=list(events),
        outlets=list(outlets),
        displayed_artworks=list(artworks),
        stops_by_tour=stops_by_tour,
        floors=list(session.scalars(select(MapFloor))),
        pins=[
            pin
            for pin in session.scalars(select(MapPin))
            if pin.category in STANDALONE_PIN_CATEGORIES or pin.id in used_pin_ids
        ],
        assets_by_id=assets_by_id,
    )


def _load_stops_by_tour(session: Session, exhibition_ids: set[str]) -> dict[Tour, list[Stop]]:
    tours = session.scalars(
        select(Tour)
        .where(Tour.is_published)
        .order_by(Tour.id)
        .options(selectinload(Tour.stops).joinedload(Stop.artwork))
    )
    stops_by_tour = {
        tour: [stop for stop in tour.stops if _is_stop_playable(stop)]
        for tour in tours
        if tour.exhibition_id is None or tour.exhibition_id in exhibition_ids
    }
    return {tour: stops for tour, stops in stops_by_tour.items() if stops}


def _is_stop_playable(stop: Stop) -> bool:
    # A stop about an exclusive artwork would open it by keypad or tour without its code.
    is_about_exclusive_artwork = stop.artwork is not None and stop.artwork.exclusive
    return stop.is_published and stop.media is not None and not is_about_exclusive_artwork
