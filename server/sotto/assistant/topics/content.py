"""The part of the published catalogue that the assistant may talk about on one date."""

from datetime import date, datetime
from operator import attrgetter
from zoneinfo import ZoneInfo

from sotto.assistant.language.words import normalize_text
from sotto.catalog.enums import OutletType, PinCategory, Wing
from sotto.sync.schemas import Catalog, MapPin

CHRISTMAS_NAMES = ("christmas", "xmas", "xmas day")


class VisibleContent:
    def __init__(self, catalog: Catalog, now: datetime) -> None:
        self.revision = catalog.revision
        self.museum = catalog.museum
        self.zone = ZoneInfo(catalog.museum.time_zone)
        self.today = now.astimezone(self.zone).date()
        self.outlets = catalog.outlets
        self.exhibitions = sorted(
            (item for item in catalog.exhibitions if (item.end_date or date.max) >= self.today),
            key=lambda exhibition: (not exhibition.featured, exhibition.start_date),
        )
        self.current_exhibitions_by_id = {
            exhibition.id: exhibition
            for exhibition in self.exhibitions
            if exhibition.start_date <= self.today
        }
        self.events = sorted(
            (event for event in catalog.events if event.ends_at > now), key=attrgetter("starts_at")
        )
        self.tours = [tour for tour in catalog.tours if self.is_on_show(tour.exhibition_id)]
        self.stops_by_id = {stop.id: stop for stop in catalog.stops}
        self.pins_by_id = {pin.id: pin for pin in catalog.map_pins}
        self.dates_by_holiday = self._map_holidays_to_dates()

    def is_on_show(self, exhibition_id: str | None) -> bool:
        """Tell whether a record of this exhibition, or of none, can be seen today."""
        return exhibition_id is None or exhibition_id in self.current_exhibitions_by_id

    def list_location_names(self) -> list[str]:
        return [
            *OutletType,
            *(outlet.name for outlet in self.outlets),
            *(exhibition.title for exhibition in self.exhibitions),
            *(pin.name for pin in self.pins_by_id.values() if pin.category == PinCategory.VENUE),
        ]

    def describe_location(self, pin: MapPin) -> str:
        wing_name = self.museum.wing_a_name if pin.wing == Wing.A else self.museum.wing_b_name
        location = f"Floor {pin.level}, Wing {pin.wing}"
        return f"{location} ({wing_name})" if wing_name else location

    def _map_holidays_to_dates(self) -> dict[str, date]:
        """Map the note of each coming exception to its next date, the longest name first."""
        dates_by_holiday: dict[str, date] = {}
        for exception in sorted(self.museum.hours_exceptions, key=attrgetter("date")):
            name = normalize_text(exception.note)
            if name and exception.date >= self.today:
                dates_by_holiday.setdefault(name, exception.date)
                if name == "christmas day":
                    dates_by_holiday = (
                        dict.fromkeys(CHRISTMAS_NAMES, exception.date) | dates_by_holiday
                    )
        return dict(sorted(dates_by_holiday.items(), key=lambda item: -len(item[0])))
