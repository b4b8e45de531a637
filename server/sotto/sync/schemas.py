"""The published catalogue, as the app receives it."""

from datetime import date, datetime
from typing import Literal

from sotto.catalog.enums import (
    Audience,
    ExhibitionKind,
    FacilityType,
    OutletType,
    PinCategory,
    TourCategory,
    Wing,
)
from sotto.catalog.values import HoursException, QuizQuestion, WeekdayHours
from sotto.schemas import ApiModel


class ImageDetails(ApiModel):
    width: int
    height: int
    byte_count: int
    thumbnail_url: str
    thumbnail_byte_count: int
    alt_text: str


class ImageFields(ApiModel):
    image_url: str | None
    image_details: ImageDetails | None


class UtcOffsetTransition(ApiModel):
    starts_at: datetime
    offset_minutes: int


class Museum(ImageFields):
    name: str
    time_zone: str
    utc_offset_transitions: list[UtcOffsetTransition]
    weekly_hours: list[WeekdayHours]
    hours_exceptions: list[HoursException]
    wing_a_name: str | None
    wing_b_name: str | None
    address: str | None
    contact_email: str | None
    contact_phone: str | None
    privacy_url: str | None
    notice: str | None


class Exhibition(ImageFields):
    id: str
    title: str
    summary: str
    kind: ExhibitionKind
    start_date: date
    end_date: date | None
    featured: bool
    price_note: str | None
    floor: int
    wing: Wing
    pin_id: str
    tour_id: str | None


class Event(ImageFields):
    id: str
    title: str
    description: str
    starts_at: datetime
    ends_at: datetime
    price_note: str | None
    location_pin_id: str


class Outlet(ImageFields):
    id: str
    name: str
    type: OutletType
    description: str
    hours: str
    booking_note: str | None
    pin_id: str


class Tour(ImageFields):
    id: str
    title: str
    summary: str
    category: TourCategory
    audience: Audience
    duration_min: int
    stop_ids: list[str]
    exhibition_id: str | None


class Stop(ImageFields):
    id: str
    tour_id: str
    order: int
    label_number: int
    title: str
    artwork_id: str | None
    media_type: Literal["audio", "video"]
    media_url: str
    media_byte_count: int
    duration_sec: int
    transcript: str
    pin_id: str | None
    quiz_question: QuizQuestion | None
    timeline_year: int | None
    historic_image_url: str | None
    historic_image_details: ImageDetails | None


class Artwork(ImageFields):
    """An exclusive artwork has `qrCodeHash` instead of `qrCode`, so the API never reveals it."""

    id: str
    accession_number: str | None
    title: str
    artist: str
    year: str
    medium: str
    body: str
    exclusive: bool
    qr_code: str | None
    qr_code_hash: str | None
    silhouette_url: str | None
    silhouette_details: ImageDetails | None
    stop_id: str | None
    exhibition_id: str | None
    pin_id: str | None


class MapFloor(ApiModel):
    level: int
    name: str
    image_url: str
    image_byte_count: int
    width: int
    height: int
    version: int


class MapPin(ApiModel):
    id: str
    name: str
    level: int
    x: float
    y: float
    wing: Wing
    category: PinCategory
    facility_type: FacilityType | None
    ref_id: str | None


class Catalog(ApiModel):
    """Published content with no dangling reference. Each list is sorted by id or level."""

    revision: str
    museum: Museum
    exhibitions: list[Exhibition]
    events: list[Event]
    outlets: list[Outlet]
    tours: list[Tour]
    stops: list[Stop]
    artworks: list[Artwork]
    map_floors: list[MapFloor]
    map_pins: list[MapPin]


class RemovedIds(ApiModel):
    exhibitions: list[str]
    events: list[str]
    outlets: list[str]
    tours: list[str]
    stops: list[str]
    artworks: list[str]
    map_pins: list[str]


class CatalogDelta(Catalog):
    """The changes since `baseRevision`.

    Each list named in `removedIds` holds only added and changed records. `museum` and
    `mapFloors` are complete.
    """

    base_revision: str
    removed_ids: RemovedIds
