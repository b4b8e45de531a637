import pytest
from sqlalchemy import select

from sotto.catalog.enums import PinCategory
from sotto.catalog.models import MapPin
from tests.factories import build_artwork, build_outlet, build_pin, build_stop, build_tour

pytestmark = pytest.mark.usefixtures("floor")


@pytest.fixture
def list_pin_positions(database):
    def list_positions():
        with database.session_factory() as session:
            return sorted((pin.x, pin.y) for pin in session.scalars(select(MapPin)))

    return list_positions


def build_stop_pin():
    return build_pin(category=PinCategory.STOP)


def test_outlet_gets_a_pin_that_opens_it(open_form, fetch_catalog):
    fields = {"name": "Quay Café", "hours": "Daily", "pin-level": 1, "pin-x": 25, "pin-y": 75.5}

    open_form("/admin/outlets/new").submit(fields, action="publish")

    catalog = fetch_catalog()
    expected = {"name": "Quay Café", "x": 0.25, "y": 0.755, "refId": catalog["outlets"][0]["id"]}
    assert expected.items() <= catalog["mapPins"][0].items()


@pytest.mark.parametrize("x", ["", "-1", "100.1", "nan", "left"])
def test_position_off_the_plan_is_refused(open_form, x):
    fields = {"name": "Quay Café", "pin-level": 1, "pin-x": x, "pin-y": 50}

    assert open_form("/admin/outlets/new").submit(fields).status_code == 422


def test_pin_of_a_draft_event_stays_off_the_map(open_form, fetch_catalog, list_pin_positions):
    times = {"starts_at": "2040-06-01T10:00", "ends_at": "2040-06-01T11:00"}
    position = {"location_pin-level": 1, "location_pin-x": 25, "location_pin-y": 50}

    open_form("/admin/events/new").submit({"title": "Royal visit"} | times | position)

    assert list_pin_positions() == [(0.25, 0.5)]
    assert fetch_catalog()["mapPins"] == []


def test_own_pin_is_moved_and_not_copied(save, open_form, list_pin_positions):
    artwork = build_artwork(pin=build_stop_pin())
    save(artwork)

    open_form(f"/admin/artworks/{artwork.id}").submit({"pin-x": 10})

    assert list_pin_positions() == [(0.1, 0.5)]


def test_saving_keeps_a_pin_shared(save, open_form, list_pin_positions):
    artwork = build_artwork(pin=build_stop_pin())
    save(artwork, build_artwork(pin=artwork.pin))

    open_form(f"/admin/artworks/{artwork.id}").submit({"title": "Renamed"})

    assert list_pin_positions() == [(0.5, 0.5)]


def test_moving_away_from_a_shared_pin_leaves_the_others(save, open_form, list_pin_positions):
    artwork = build_artwork(pin=build_stop_pin())
    save(artwork, build_artwork(pin=artwork.pin))

    open_form(f"/admin/artworks/{artwork.id}").submit({"pin-shared_pin_id": "", "pin-x": 10})

    assert list_pin_positions() == [(0.1, 0.5), (0.5, 0.5)]


def test_choosing_another_pin_deletes_the_unused_one(save, open_form, list_pin_positions):
    artwork, venue_pin = build_artwork(pin=build_stop_pin()), build_pin(x=0.9)
    save(artwork, venue_pin)

    open_form(f"/admin/artworks/{artwork.id}").submit({"pin-shared_pin_id": venue_pin.id})

    assert list_pin_positions() == [(0.9, 0.5)]


def test_deleting_a_tour_deletes_a_pin_that_only_its_stops_share(
    staff_client, save, list_pin_positions
):
    pin = build_stop_pin()
    tour = build_tour(stops=[build_stop(pin=pin), build_stop(pin=pin)])
    save(tour)

    response = staff_client.delete_record(f"/admin/tours/{tour.id}")

    assert "The tour is deleted." in response.text
    assert list_pin_positions() == []


def test_deleting_an_outlet_keeps_a_pin_that_others_use(staff_client, save, fetch_catalog):
    outlet = build_outlet()
    save(outlet, build_artwork(pin=outlet.pin))

    staff_client.delete_record(f"/admin/outlets/{outlet.id}")

    assert [pin["category"] for pin in fetch_catalog()["mapPins"]] == ["stop"]


def test_pin_moved_on_its_own_page_conflicts_with_an_open_form(save, open_form):
    outlet = build_outlet(hours="Daily")
    save(outlet)
    outlet_form = open_form(f"/admin/outlets/{outlet.id}")

    open_form(f"/admin/pins/{outlet.pin_id}").submit({"x": 10})

    assert outlet_form.submit().status_code == 409


def test_facility_pin_reaches_the_app(open_form, fetch_catalog):
    open_form("/admin/pins/new").submit({"name": "Lift", "facility_type": "lift", "x": 0, "y": 100})

    expected = {"category": "facility", "facilityType": "lift", "x": 0, "y": 1}
    assert expected.items() <= fetch_catalog()["mapPins"][0].items()


def test_new_floor_takes_the_first_free_level(open_form, upload_image, fetch_catalog):
    open_form("/admin/floors/new").submit({"image": upload_image("floor")})

    assert [floor["level"] for floor in fetch_catalog()["mapFloors"]] == [1, 2]


def test_level_cannot_be_added_twice(open_form, upload_image):
    page = open_form("/admin/floors/new").submit({"level": 1, "image": upload_image("floor")})

    assert page.status_code == 422
