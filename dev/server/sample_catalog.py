"""Loads dev/sample-museum through the media pipeline, with dates relative to today."""

import json
from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime, time, timedelta
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from sotto.catalog.models import (
    Artwork,
    Event,
    Exhibition,
    MapFloor,
    MapPin,
    Museum,
    Outlet,
    Stop,
    Tour,
)
from sotto.catalog.service import MUSEUM_ID
from sotto.media import service as media_service
from sotto.media.models import MediaAsset

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "sample-museum"
MEDIA_IMPORTERS = {
    "video": media_service.import_recording,
    "audio": media_service.import_recording,
    "images": media_service.import_image,
    "floors": media_service.import_floor_image,
}
MEDIA_FIELDS = ("image", "historic_image", "media")

Fields = dict[str, Any]


def read_sample_file(relative_path: str | Path) -> Any:
    return json.loads((SAMPLE_DIRECTORY / relative_path).read_bytes())


class SampleCatalogLoader:
    def __init__(self, session: Session, media_directory: Path) -> None:
        self._session = session
        self._media_directory = media_directory
        self._museum_fields: Fields = read_sample_file("museum.json")
        self._zone = ZoneInfo(self._museum_fields["time_zone"])
        self._assets_by_path: dict[str, MediaAsset] = {}

    def load_catalog(self) -> None:
        self._import_media()
        self._load_museum()
        self._load_map()
        for path in sorted(SAMPLE_DIRECTORY.glob("exhibitions/*.json")):
            self._load_exhibition_file(read_sample_file(path))
        self._load_listings()

    def _import_media(self) -> None:
        with ThreadPoolExecutor() as executor:
            futures = {
                f"{directory}/{path.name}": executor.submit(importer, path, self._media_directory)
                for directory, importer in MEDIA_IMPORTERS.items()
                for path in SAMPLE_DIRECTORY.glob(f"{directory}/*.*")
            }
        for relative_path, future in futures.items():
            self._assets_by_path[relative_path] = self._session.merge(future.result())

    def _load_museum(self) -> None:
        fields = self._resolve_media(self._museum_fields)
        this_year = self._get_date(0).year
        fields["hours_exceptions"] = [
            {**exception, "date": f"{year}-{exception['date']}"}
            for year in (this_year, this_year + 1)
            for exception in fields["hours_exceptions"]
        ]
        self._session.add(Museum(id=MUSEUM_ID, **fields))

    def _load_map(self) -> None:
        map_file = read_sample_file("floors.json")
        self._session.add_all(
            MapFloor(**self._resolve_media(floor)) for floor in map_file["floors"]
        )
        self._session.add_all(MapPin(**pin) for pin in map_file["pins"])

    def _load_exhibition_file(self, exhibition_file: Fields) -> None:
        exhibition = None
        if exhibition_fields := exhibition_file.get("exhibition"):
            exhibition = self._build_exhibition(self._resolve_media(exhibition_fields))
            self._session.add(exhibition)
        for artwork_fields in exhibition_file.get("artworks", []):
            self._session.add(self._build_artwork(self._resolve_media(artwork_fields), exhibition))
        for tour_fields in exhibition_file.get("tours", []):
            self._session.add(self._build_tour(self._resolve_media(tour_fields), exhibition))

    def _build_exhibition(self, fields: Fields) -> Exhibition:
        start_date = self._get_date(fields.pop("start_day_offset"))
        end_day_offset = fields.pop("end_day_offset", None)
        end_date = None if end_day_offset is None else self._get_date(end_day_offset)
        return Exhibition(**fields, start_date=start_date, end_date=end_date, is_published=True)

    def _build_artwork(self, fields: Fields, exhibition: Exhibition | None) -> Artwork:
        if fields.get("exclusive"):
            silhouette = media_service.create_silhouette(fields["image"], self._media_directory)
            fields["silhouette"] = self._session.merge(silhouette)
        return Artwork(**fields, exhibition=exhibition, is_published=True)

    def _build_tour(self, fields: Fields, exhibition: Exhibition | None) -> Tour:
        fields["stops"] = [
            Stop(**self._resolve_media(stop_fields), order=order, is_published=True)
            for order, stop_fields in enumerate(fields["stops"], start=1)
        ]
        return Tour(**fields, exhibition=exhibition, is_published=True)

    def _load_listings(self) -> None:
        listings = read_sample_file("listings.json")
        for fields in map(self._resolve_media, listings["events"]):
            event_date = self._get_date(fields.pop("day_offset"))
            starts_at, ends_at = (
                datetime.combine(event_date, time.fromisoformat(fields.pop(key)), self._zone)
                for key in ("start_time", "end_time")
            )
            self._session.add(
                Event(**fields, starts_at=starts_at, ends_at=ends_at, is_published=True)
            )
        for fields in map(self._resolve_media, listings["outlets"]):
            self._session.add(Outlet(**fields, is_published=True))

    def _resolve_media(self, fields: Fields) -> Fields:
        return {
            key: self._assets_by_path[value] if key in MEDIA_FIELDS else value
            for key, value in fields.items()
        }

    def _get_date(self, day_offset: int) -> date:
        return datetime.now(self._zone).date() + timedelta(days=day_offset)
