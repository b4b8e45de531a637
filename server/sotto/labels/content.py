"""Chooses what each label says. Only what visitors can open in the app is printed."""

from collections.abc import Iterable
from dataclasses import dataclass

from sotto.catalog.enums import Audience
from sotto.catalog.models import Artwork, Exhibition, Stop, Tour
from sotto.sync.published_records import PublishedRecords


@dataclass(frozen=True)
class StopNumber:
    number: int
    caption: str


@dataclass(frozen=True)
class Label:
    heading: str
    title: str
    details: str = ""
    accession_number: str = ""
    code: str | None = None
    is_exclusive: bool = False
    stop_numbers: tuple[StopNumber, ...] = ()
    # Printed outside the crop marks, for the person who mounts the label.
    staff_note: str = ""


class LabelCatalog:
    def __init__(self, records: PublishedRecords) -> None:
        self._records = records
        self._stops_by_artwork_id: dict[str, list[Stop]] = {}
        for stops in records.stops_by_tour.values():
            for stop in stops:
                if stop.artwork_id:
                    self._stops_by_artwork_id.setdefault(stop.artwork_id, []).append(stop)

    def list_labels(self, record: Artwork | Tour | Exhibition) -> list[Label]:
        """Return the labels of `record` in walking order, or none if it is a draft."""
        match record:
            case Artwork():
                return self._build_labels([record] if record.is_published else [])
            case Tour():
                return self._build_labels(self._list_tour_subjects(record))
            case Exhibition():
                return self._build_labels(self._list_exhibition_subjects(record))

    def _list_tour_subjects(self, tour: Tour) -> list[Artwork | Stop]:
        return [
            stop.artwork if stop.artwork and stop.artwork.is_published else stop
            for stop in self._records.stops_by_tour.get(tour, [])
        ]

    def _list_exhibition_subjects(self, exhibition: Exhibition) -> list[Artwork | Stop]:
        if exhibition not in self._records.exhibitions:
            return []
        tours = [
            tour for tour in self._records.stops_by_tour if tour.exhibition_id == exhibition.id
        ]
        tours.sort(key=lambda tour: (tour.audience == Audience.CHILD, tour.title))
        artworks = [
            work for work in self._records.displayed_artworks if work.exhibition_id == exhibition.id
        ]
        artworks.sort(key=lambda artwork: artwork.title.casefold())
        tour_subjects = [subject for tour in tours for subject in self._list_tour_subjects(tour)]
        return [*tour_subjects, *artworks]

    def _build_labels(self, subjects: Iterable[Artwork | Stop]) -> list[Label]:
        return [
            self._build_artwork_label(subject)
            if isinstance(subject, Artwork)
            else _build_stop_label(subject)
            for subject in dict.fromkeys(subjects)
        ]

    def _build_artwork_label(self, artwork: Artwork) -> Label:
        if artwork.exclusive:
            return _build_exclusive_label(artwork)
        stops = sorted(
            self._stops_by_artwork_id.get(artwork.id, []), key=lambda stop: stop.label_number
        )
        return Label(
            heading=artwork.artist,
            title=artwork.title,
            details=" · ".join(filter(None, (artwork.year, artwork.medium))),
            accession_number=artwork.accession_number or "",
            code=artwork.qr_code,
            stop_numbers=tuple(map(_build_stop_number, stops)),
        )


def _build_exclusive_label(artwork: Artwork) -> Label:
    return Label(
        heading="Only in the app",
        title="A hidden artwork",
        details="Scan the code to unlock it. It stays on your phone after your visit.",
        code=artwork.qr_code,
        is_exclusive=True,
        staff_note=f"The label above unlocks “{artwork.title}”",
    )


def _build_stop_label(stop: Stop) -> Label:
    return Label(
        heading=stop.tour.title, title=stop.title, stop_numbers=(_build_stop_number(stop),)
    )


def _build_stop_number(stop: Stop) -> StopNumber:
    caption = "Kids’ tour" if stop.tour.audience == Audience.CHILD else "Audio tour"
    return StopNumber(stop.label_number, caption)
