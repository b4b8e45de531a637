from datetime import date, datetime
from typing import Any

from sqlalchemy import Double, ForeignKey, String, Text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from sotto.catalog.codes import EXCLUSIVE_CODE_LENGTH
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
from sotto.media.models import MediaAsset
from sotto.orm import Base, ValidatedJson, define_exact_string, generate_id, get_utc_now

SHORT_TEXT_LENGTH = 200
# Collection systems export titles, artists and media of several hundred characters.
LONG_TEXT_LENGTH = 1000
# A TEXT column holds 65,535 bytes, and a character takes up to four.
MAX_PROSE_LENGTH = 16_000
FLOOR_LEVELS = range(1, 7)


class CatalogState(Base):
    """A single row; see sotto.catalog.revision."""

    __tablename__ = "catalog_state"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[str] = mapped_column(define_exact_string())


class CatalogRecord(Base):
    """A record that staff edit. Writing one renews the revision and increments its `version`."""

    __abstract__ = True

    version: Mapped[int] = mapped_column(default=1, sort_order=1)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_utc_now, onupdate=get_utc_now, sort_order=1
    )

    @declared_attr.directive
    @classmethod
    def __mapper_args__(cls) -> dict[str, Any]:
        return {"version_id_col": cls.version}


class PublishableRecord(CatalogRecord):
    __abstract__ = True

    id: Mapped[str] = mapped_column(
        define_exact_string(), primary_key=True, default=generate_id, sort_order=-1
    )
    is_published: Mapped[bool] = mapped_column(default=False)


class ImageMixin:
    image_id: Mapped[str | None] = mapped_column(ForeignKey(MediaAsset.id))
    image_alt_text: Mapped[str] = mapped_column(String(LONG_TEXT_LENGTH), default="")

    @declared_attr
    @classmethod
    def image(cls) -> Mapped[MediaAsset | None]:
        return relationship(foreign_keys=f"{cls.__name__}.image_id")


class Museum(ImageMixin, CatalogRecord):
    """A single row; read it with sotto.catalog.service.get_museum."""

    __tablename__ = "museum"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH))
    time_zone: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH))
    weekly_hours: Mapped[list[WeekdayHours]] = mapped_column(ValidatedJson(list[WeekdayHours]))
    hours_exceptions: Mapped[list[HoursException]] = mapped_column(
        ValidatedJson(list[HoursException])
    )
    wing_a_name: Mapped[str | None] = mapped_column(String(SHORT_TEXT_LENGTH))
    wing_b_name: Mapped[str | None] = mapped_column(String(SHORT_TEXT_LENGTH))
    address: Mapped[str | None] = mapped_column(String(SHORT_TEXT_LENGTH))
    contact_email: Mapped[str | None] = mapped_column(String(SHORT_TEXT_LENGTH))
    contact_phone: Mapped[str | None] = mapped_column(String(SHORT_TEXT_LENGTH))
    privacy_url: Mapped[str | None] = mapped_column(String(LONG_TEXT_LENGTH))
    notice: Mapped[str | None] = mapped_column(String(LONG_TEXT_LENGTH))


class MapFloor(CatalogRecord):
    __tablename__ = "map_floors"

    level: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH), default="")
    image_id: Mapped[str] = mapped_column(ForeignKey(MediaAsset.id))

    image: Mapped[MediaAsset] = relationship()


class MapPin(CatalogRecord):
    """A position on a floor. `x` and `y` are fractions of the image, from its top left corner."""

    __tablename__ = "map_pins"

    id: Mapped[str] = mapped_column(define_exact_string(), primary_key=True, default=generate_id)
    name: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH))
    level: Mapped[int] = mapped_column(ForeignKey(MapFloor.level))
    x: Mapped[float] = mapped_column(Double(asdecimal=False))
    y: Mapped[float] = mapped_column(Double(asdecimal=False))
    wing: Mapped[Wing]
    category: Mapped[PinCategory]
    facility_type: Mapped[FacilityType | None]

    floor: Mapped[MapFloor] = relationship()


class Exhibition(ImageMixin, PublishableRecord):
    __tablename__ = "exhibitions"

    title: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH))
    summary: Mapped[str] = mapped_column(Text, default="")
    kind: Mapped[ExhibitionKind]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    featured: Mapped[bool] = mapped_column(default=False)
    price_note: Mapped[str | None] = mapped_column(String(SHORT_TEXT_LENGTH))
    pin_id: Mapped[str | None] = mapped_column(ForeignKey(MapPin.id), unique=True)

    pin: Mapped[MapPin | None] = relationship()


class Event(ImageMixin, PublishableRecord):
    __tablename__ = "events"

    title: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH))
    description: Mapped[str] = mapped_column(Text, default="")
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    price_note: Mapped[str | None] = mapped_column(String(SHORT_TEXT_LENGTH))
    location_pin_id: Mapped[str | None] = mapped_column(ForeignKey(MapPin.id))

    location_pin: Mapped[MapPin | None] = relationship()


class Outlet(ImageMixin, PublishableRecord):
    __tablename__ = "outlets"

    name: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH))
    type: Mapped[OutletType]
    description: Mapped[str] = mapped_column(Text, default="")
    hours: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH), default="")
    booking_note: Mapped[str | None] = mapped_column(String(SHORT_TEXT_LENGTH))
    pin_id: Mapped[str | None] = mapped_column(ForeignKey(MapPin.id), unique=True)

    pin: Mapped[MapPin | None] = relationship()


class Artwork(ImageMixin, PublishableRecord):
    __tablename__ = "artworks"

    accession_number: Mapped[str | None] = mapped_column(
        define_exact_string(SHORT_TEXT_LENGTH), unique=True
    )
    title: Mapped[str] = mapped_column(String(LONG_TEXT_LENGTH))
    artist: Mapped[str] = mapped_column(String(LONG_TEXT_LENGTH), default="")
    year: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH), default="")
    medium: Mapped[str] = mapped_column(String(LONG_TEXT_LENGTH), default="")
    body: Mapped[str] = mapped_column(Text, default="")
    qr_code: Mapped[str] = mapped_column(define_exact_string(EXCLUSIVE_CODE_LENGTH), unique=True)
    exclusive: Mapped[bool] = mapped_column(default=False)
    silhouette_id: Mapped[str | None] = mapped_column(ForeignKey(MediaAsset.id))
    exhibition_id: Mapped[str | None] = mapped_column(ForeignKey(Exhibition.id))
    pin_id: Mapped[str | None] = mapped_column(ForeignKey(MapPin.id))

    silhouette: Mapped[MediaAsset | None] = relationship(foreign_keys=silhouette_id)
    exhibition: Mapped[Exhibition | None] = relationship()
    pin: Mapped[MapPin | None] = relationship()


class Tour(ImageMixin, PublishableRecord):
    __tablename__ = "tours"

    title: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH))
    summary: Mapped[str] = mapped_column(Text, default="")
    category: Mapped[TourCategory]
    exhibition_id: Mapped[str | None] = mapped_column(ForeignKey(Exhibition.id))

    exhibition: Mapped[Exhibition | None] = relationship()
    stops: Mapped[list["Stop"]] = relationship(
        back_populates="tour", order_by=lambda: (Stop.order, Stop.label_number)
    )

    @property
    def audience(self) -> Audience:
        return Audience.CHILD if self.category == TourCategory.KIDS else Audience.ADULT


class Stop(ImageMixin, PublishableRecord):
    __tablename__ = "stops"

    tour_id: Mapped[str] = mapped_column(ForeignKey(Tour.id))
    order: Mapped[int]
    label_number: Mapped[int] = mapped_column(unique=True)
    title: Mapped[str] = mapped_column(String(SHORT_TEXT_LENGTH))
    transcript: Mapped[str] = mapped_column(Text, default="")
    media_id: Mapped[str | None] = mapped_column(ForeignKey(MediaAsset.id))
    artwork_id: Mapped[str | None] = mapped_column(ForeignKey(Artwork.id))
    pin_id: Mapped[str | None] = mapped_column(ForeignKey(MapPin.id))
    quiz_question: Mapped[QuizQuestion | None] = mapped_column(ValidatedJson(QuizQuestion))
    timeline_year: Mapped[int | None]
    historic_image_id: Mapped[str | None] = mapped_column(ForeignKey(MediaAsset.id))
    historic_image_alt_text: Mapped[str] = mapped_column(String(LONG_TEXT_LENGTH), default="")

    tour: Mapped[Tour] = relationship(back_populates="stops")
    media: Mapped[MediaAsset | None] = relationship(foreign_keys=media_id)
    historic_image: Mapped[MediaAsset | None] = relationship(foreign_keys=historic_image_id)
    artwork: Mapped[Artwork | None] = relationship()
    pin: Mapped[MapPin | None] = relationship()
