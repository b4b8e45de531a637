from hashlib import sha256

import pytest

from sotto.catalog.enums import TourCategory
from sotto.media.models import MediaKind
from tests.factories import (
    build_artwork,
    build_asset,
    build_event,
    build_exhibition,
    build_floor,
    build_outlet,
    build_stop,
    build_tour,
)


@pytest.fixture(autouse=True)
def floor(save):
    save(build_floor())


@pytest.fixture
def get_catalog(client):
    return lambda: client.get("/sync").json()


@pytest.mark.parametrize(
    ("collection", "build_record"),
    [
        ("exhibitions", build_exhibition),
        ("events", build_event),
        ("outlets", build_outlet),
        ("artworks", build_artwork),
        ("tours", build_tour),
    ],
)
def test_lists_published_records_and_omits_drafts(save, get_catalog, collection, build_record):
    save(build_record(id="published"), build_record(id="draft", is_published=False))

    assert [record["id"] for record in get_catalog()[collection]] == ["published"]


def test_omits_a_draft_stop_from_its_tour(save, get_catalog):
    save(build_tour(stops=[build_stop(id="published"), build_stop(is_published=False)]))

    catalog = get_catalog()

    assert catalog["tours"][0]["stopIds"] == ["published"]
    assert [stop["id"] for stop in catalog["stops"]] == ["published"]


def test_omits_the_stops_of_a_draft_tour(save, get_catalog):
    save(build_tour(is_published=False))

    assert get_catalog()["stops"] == []


def test_omits_a_tour_without_a_playable_stop(save, get_catalog):
    save(build_tour(stops=[build_stop(media=None)]))

    assert get_catalog()["tours"] == []


def test_omits_the_tour_of_a_draft_exhibition(save, get_catalog):
    save(build_tour(exhibition=build_exhibition(is_published=False)))

    assert get_catalog()["tours"] == []


def test_omits_the_pin_of_a_draft_exhibition(save, get_catalog):
    save(build_exhibition(is_published=False))

    assert get_catalog()["mapPins"] == []


def test_omits_a_stop_about_an_exclusive_artwork(save, get_catalog):
    exclusive_stop = build_stop(artwork=build_artwork(exclusive=True))
    save(build_tour(stops=[build_stop(id="public"), exclusive_stop]))

    assert [stop["id"] for stop in get_catalog()["stops"]] == ["public"]


def test_stop_reveals_nothing_of_a_draft_artwork(save, get_catalog):
    draft_artwork = build_artwork(is_published=False, image=build_asset())
    save(build_tour(stops=[build_stop(artwork=draft_artwork)]))

    stop = get_catalog()["stops"][0]

    assert (stop["artworkId"], stop["imageUrl"]) == (None, None)


def test_artwork_has_no_reference_to_a_draft_exhibition(save, get_catalog):
    save(build_artwork(exhibition=build_exhibition(is_published=False)))

    assert get_catalog()["artworks"][0]["exhibitionId"] is None


def test_exclusive_artwork_has_a_hash_instead_of_its_code(save, client):
    save(build_artwork(exclusive=True, qr_code="ABCDEFGH2345"))

    response = client.get("/sync")

    assert "ABCDEFGH2345" not in response.text
    assert response.json()["artworks"][0]["qrCodeHash"] == sha256(b"ABCDEFGH2345").hexdigest()


def test_stop_without_an_image_shows_its_artwork(save, get_catalog):
    image = build_asset()
    save(build_tour(stops=[build_stop(artwork=build_artwork(image=image))]))

    assert get_catalog()["stops"][0]["imageUrl"] == f"/media/{image.id}"


def test_tour_duration_is_its_listening_time_rounded_up(save, get_catalog):
    stops = [build_stop(media=build_asset(MediaKind.AUDIO, duration_sec=65)) for _ in range(2)]
    save(build_tour(stops=stops))

    assert get_catalog()["tours"][0]["durationMin"] == 3


def test_exhibition_links_its_adult_tour_and_not_its_kids_tour(save, get_catalog):
    exhibition = build_exhibition()
    save(
        build_tour(id="adult", exhibition=exhibition),
        build_tour(id="kids", exhibition=exhibition, category=TourCategory.KIDS),
    )

    assert get_catalog()["exhibitions"][0]["tourId"] == "adult"


def test_text_outside_the_basic_plane_survives_storage(save, get_catalog):
    save(build_artwork(title="Cézanne 🍎 𠮷"))

    assert get_catalog()["artworks"][0]["title"] == "Cézanne 🍎 𠮷"
