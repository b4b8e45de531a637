"""The life cycle of the pins that records create for themselves."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from sotto.catalog.enums import PinCategory
from sotto.catalog.models import Artwork, Event, Exhibition, MapPin, Outlet, Stop

PIN_REFERENCE_COLUMNS = (
    Exhibition.pin_id,
    Outlet.pin_id,
    Event.location_pin_id,
    Stop.pin_id,
    Artwork.pin_id,
)
# These are on the map for their own sake, whether or not a record uses them.
STANDALONE_PIN_CATEGORIES = (PinCategory.FACILITY, PinCategory.VENUE)
# Each of these opens the one record that owns it.
OWNED_PIN_CATEGORIES = (PinCategory.EXHIBITION, PinCategory.OUTLET)


def is_pin_shared(session: Session, pin: MapPin, record: object) -> bool:
    """Return whether any record other than `record` uses `pin`."""
    return any(
        referrer is not record
        for column in PIN_REFERENCE_COLUMNS
        for referrer in session.scalars(select(column.class_).where(column == pin.id).limit(2))
    )


def release_pin(session: Session, pin: MapPin | None, record: object) -> None:
    """Delete the pin that `record` no longer uses, unless it is still needed."""
    if pin is None or pin.category in STANDALONE_PIN_CATEGORIES:
        return
    if not is_pin_shared(session, pin, record):
        session.delete(pin)
    elif isinstance(record, Exhibition | Outlet):
        pin.category = PinCategory.STOP
