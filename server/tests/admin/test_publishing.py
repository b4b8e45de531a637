from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories import (
    build_artwork,
    build_asset,
    build_exhibition,
    build_outlet,
    build_stop,
    build_tour,
)

pytestmark = pytest.mark.usefixtures("floor")

OUTLET_FIELDS = {"name": "Quay Café", "hours": "Daily 10:00 to 17:00"}
PIN_FIELDS = {"pin-level": "1", "pin-x": "25", "pin-y": "75.5", "pin-wing": "B"}


@pytest.fixture
def outlet_url(save):
    outlet = build_outlet(**OUTLET_FIELDS)
    save(outlet)
    return f"/admin/outlets/{outlet.id}"


def test_saved_draft_stays_out_of_the_app(open_form, fetch_catalog):
    page = open_form("/admin/outlets/new").submit(OUTLET_FIELDS | PIN_FIELDS)

    assert "Saved." in page.text
    assert (fetch_catalog()["outlets"], fetch_catalog()["mapPins"]) == ([], [])


def test_published_record_reaches_the_app(open_form, fetch_catalog):
    open_form("/admin/outlets/new").submit(OUTLET_FIELDS | PIN_FIELDS, action="publish")

    assert [outlet["name"] for outlet in fetch_catalog()["outlets"]] == ["Quay Café"]


def test_unpublished_record_leaves_the_app(open_form, outlet_url, fetch_catalog):
    open_form(outlet_url).submit(action="unpublish")

    assert fetch_catalog()["outlets"] == []


def test_publishing_names_what_is_missing_and_keeps_a_draft(open_form, fetch_catalog):
    fields = {"title": "Tides", "start_date": "2030-01-01"}

    page = open_form("/admin/exhibitions/new").submit(fields, action="publish")

    assert "To be published, it needs a summary, a picture and a map pin." in page.text
    assert page["title"] == "Tides"
    assert fetch_catalog()["exhibitions"] == []


def test_edit_cannot_leave_a_published_record_incomplete(open_form, outlet_url, fetch_catalog):
    page = open_form(outlet_url).submit({"name": "Renamed", "pin-level": ""})

    assert "A published outlet needs a map pin." in page.text
    assert page["name"] == "Renamed"
    assert [outlet["name"] for outlet in fetch_catalog()["outlets"]] == ["Quay Café"]


def test_tour_of_a_draft_exhibition_cannot_be_published(save, open_form):
    exhibition = build_exhibition(is_published=False)
    tour = build_tour(exhibition=exhibition, image=build_asset(), is_published=False)
    save(tour)

    page = open_form(f"/admin/tours/{tour.id}").submit(action="publish")

    assert "it needs its exhibition to be published." in page.text


def test_second_editor_sees_the_first_edit_and_keeps_their_own(open_form, outlet_url):
    first_form, second_form = open_form(outlet_url), open_form(outlet_url)
    first_form.submit({"hours": "Mornings"})

    page = second_form.submit({"name": "Dock Café"})

    assert page.status_code == 409
    assert "<strong>Hours</strong>: Mornings" in page.text
    assert page["name"] == "Dock Café"
    assert open_form(outlet_url)["name"] == "Quay Café"


def test_second_editor_can_overwrite_after_the_warning(open_form, outlet_url):
    first_form, second_form = open_form(outlet_url), open_form(outlet_url)
    first_form.submit({"name": "Pier Café"})

    second_form.submit({"name": "Dock Café"}).submit()

    assert open_form(outlet_url)["name"] == "Dock Café"


def test_simultaneous_saves_have_exactly_one_winner(open_form, outlet_url):
    forms = [open_form(outlet_url) for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        pages = executor.map(lambda form: form.submit({"name": "Dock Café"}), forms)

    assert sorted(page.status_code for page in pages) == [200, 409, 409, 409]


def test_record_deleted_during_an_edit_can_be_added_again(
    staff_client, open_form, outlet_url, fetch_catalog
):
    form = open_form(outlet_url)
    staff_client.delete_record(outlet_url)

    page = form.submit({"name": "Dock Café"})
    page.submit(action="publish")

    assert "Someone deleted this outlet" in page.text
    assert [outlet["name"] for outlet in fetch_catalog()["outlets"]] == ["Dock Café"]


def test_deletion_is_refused_after_someone_else_has_saved(staff_client, open_form, outlet_url):
    stale_version = open_form(outlet_url)["version"]
    open_form(outlet_url).submit({"name": "Dock Café"})

    response = staff_client.submit(f"{outlet_url}/delete", {"version": stale_version})

    assert response.status_code == 409
    assert open_form(outlet_url)["name"] == "Dock Café"


def test_deleting_an_artwork_in_use_names_the_stop(staff_client, save):
    artwork = build_artwork()
    save(build_tour(stops=[build_stop(title="Sails at dawn", artwork=artwork)]))

    response = staff_client.delete_record(f"/admin/artworks/{artwork.id}")

    assert response.status_code == 409
    assert "Sails at dawn" in response.text


def test_deleting_an_exhibition_in_use_names_its_tour(staff_client, save):
    exhibition = build_exhibition()
    save(build_tour(title="Harbour walk", exhibition=exhibition))

    assert "Harbour walk" in staff_client.delete_record(f"/admin/exhibitions/{exhibition.id}").text


def test_deleting_an_exhibition_in_use_counts_the_artworks_beyond_ten(staff_client, save):
    exhibition = build_exhibition()
    save(*(build_artwork(exhibition=exhibition) for _ in range(12)))

    assert "And 2 more" in staff_client.delete_record(f"/admin/exhibitions/{exhibition.id}").text


def test_deleting_a_floor_in_use_names_its_pins(staff_client, outlet_url):
    response = staff_client.delete_record("/admin/floors/1")

    assert response.status_code == 409
    assert "Gallery 1" in response.text
