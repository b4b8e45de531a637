"""The rules that decide which records visitors may see."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, selectinload

from sotto.catalog.enums import PinCategory
from sotto.catalog.models import Artwork, Event, Exhibition, MapFloor, MapPin, Outlet, Stop, Tour

ALWAYS_VISIBLE_PIN_CATEGORIES = (PinCategory.FACILITY, PinCategory.VENUE)


@dataclass(frozen=True)
class PublishedRecords:
    exhibitions: list[Exhibition]
    events: list[Event]
    outlets: list[Outlet]
    artworks: list[Artwork]
    stops_by_tour: dict[Tour, list[Stop]]
    floors: list[MapFloor]
    pins: list[MapPin]


def load_published_records(session: Session) -> PublishedRecords:
    exhibitions = session.scalars(
        select(Exhibition)
        .where(Exhibition.is_published, Exhibition.pin_id.is_not(None))
        .options(joinedload(Exhibition.image))
    ).all()
    events = session.scalars(
        select(Event)
        .where(Event.is_published, Event.location_pin_id.is_not(None))
        .options(joinedload(Event.image))
    ).all()
    outlets = session.scalars(
        select(Outlet)
        .where(Outlet.is_published, Outlet.pin_id.is_not(None))
        .options(joinedload(Outlet.image))
    ).all()
    artworks = session.scalars(
        select(Artwork).where(Artwork.is_published).options(joinedload(Artwork.image))
    ).all()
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
        artworks=list(artworks),
        stops_by_tour=stops_by_tour,
        floors=list(session.scalars(select(MapFloor).options(joinedload(MapFloor.image)))),
        pins=[
            pin
            for pin in session.scalars(select(MapPin))
            if pin.category in ALWAYS_VISIBLE_PIN_CATEGORIES or pin.id in used_pin_ids
        ],
    )


def _load_stops_by_tour(session: Session, exhibition_ids: set[str]) -> dict[Tour, list[Stop]]:
    tours = session.scalars(
        select(Tour)
        .where(Tour.is_published)
        .order_by(Tour.id)
        .options(
            joinedload(Tour.image),
            selectinload(Tour.stops).options(
                joinedload(Stop.image),
                joinedload(Stop.historic_image),
                joinedload(Stop.media),
                joinedload(Stop.artwork),
            ),
        )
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
