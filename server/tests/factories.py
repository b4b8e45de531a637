"""Builders of valid, published, unsaved records. Keyword arguments override any column."""

from datetime import UTC, date, datetime
from itertools import count

from sotto.catalog.codes import generate_artwork_code
from sotto.catalog.enums import ExhibitionKind, OutletType, PinCategory, TourCategory, Wing
from sotto.catalog.models import Artwork, Event, Exhibition, MapFloor, MapPin, Outlet, Stop, Tour
from sotto.media.models import MediaAsset, MediaKind
from sotto.orm import generate_id

label_numbers = count(100)


def build_asset(kind=MediaKind.IMAGE, **fields):
    defaults = {"byte_count": 1000, "width": 800, "height": 600, "duration_sec": 60}
    return MediaAsset(id=generate_id(), kind=kind, **defaults | fields)


def build_floor(level=1, **fields):
    return MapFloor(level=level, image=build_asset(MediaKind.FLOOR), **fields)


def build_pin(**fields):
    """Build a pin on floor 1, which the test must save with build_floor."""
    defaults = {
        "name": "Gallery 1",
        "level": 1,
        "x": 0.5,
        "y": 0.5,
        "wing": Wing.A,
        "category": PinCategory.VENUE,
    }
    return MapPin(**defaults | fields)


def build_exhibition(**fields):
    defaults = {
        "title": "Harbour Stories",
        "kind": ExhibitionKind.LONG_TERM,
        "start_date": date(2020, 1, 1),
        "pin": build_pin(category=PinCategory.EXHIBITION),
        "is_published": True,
    }
    return Exhibition(**defaults | fields)


def build_event(**fields):
    defaults = {
        "title": "Ink painting",
        "starts_at": datetime(2040, 6, 1, 13, tzinfo=UTC),
        "ends_at": datetime(2040, 6, 1, 14, tzinfo=UTC),
        "location_pin": build_pin(),
        "is_published": True,
    }
    return Event(**defaults | fields)


def build_outlet(**fields):
    defaults = {
        "name": "Quay Café",
        "type": OutletType.CAFE,
        "pin": build_pin(category=PinCategory.OUTLET),
        "is_published": True,
    }
    return Outlet(**defaults | fields)


def build_artwork(**fields):
    defaults = {
        "title": "Red Sails",
        "qr_code": generate_artwork_code(fields.get("exclusive", False)),
        "is_published": True,
    }
    return Artwork(**defaults | fields)


def build_stop(**fields):
    defaults = {
        "title": "Welcome",
        "order": 1,
        "label_number": next(label_numbers),
        "media": build_asset(MediaKind.AUDIO),
        "is_published": True,
    }
    return Stop(**defaults | fields)


def build_tour(**fields):
    defaults = {
        "title": "Harbour Stories",
        "category": TourCategory.DISPLAY,
        "stops": [build_stop()],
        "is_published": True,
    }
    return Tour(**defaults | fields)


def build_catalog(record_id, text):
    """Build one complete record of each kind but a floor, all with `record_id` and named `text`."""
    shared_fields = {"id": record_id, "image": build_asset(), "image_alt_text": text}
    pin = build_pin(id=record_id, name=text)
    exhibition = build_exhibition(**shared_fields, title=text, summary=text)
    artwork = build_artwork(**shared_fields, title=text, artist=text, pin=pin)
    stop = build_stop(**shared_fields, title=text, artwork=artwork, pin=pin)
    return [
        build_event(**shared_fields, title=text, description=text, location_pin=pin),
        build_outlet(**shared_fields, name=text, hours=text),
        build_tour(**shared_fields, title=text, exhibition=exhibition, stops=[stop]),
    ]
