"""A form offers only what saving accepts."""

import re

import pytest

from tests.factories import build_artwork, build_exhibition, build_stop, build_tour

pytestmark = pytest.mark.usefixtures("floor")


@pytest.fixture
def list_options(staff_client, open_form):
    """Return the titles that the picker of `slug` offers on the form at `form_url`."""

    def list_titles(form_url, slug):
        options_url = re.search(rf'"(/admin/{slug}/options[^"]*)"', open_form(form_url).text)[1]
        return re.findall(r"<strong[^>]*>(.*?)<", staff_client.get(options_url).text)

    return list_titles


def test_stop_is_offered_no_app_only_work(save, list_options):
    save(build_artwork(title="Swell"), build_artwork(title="Hidden cat", exclusive=True))

    assert list_options("/admin/stops/new", "artworks") == ["Swell"]


@pytest.mark.parametrize(("is_published", "expected_titles"), [(True, []), (False, ["Tides"])])
def test_only_a_draft_tour_is_offered_a_draft_exhibition(
    save, list_options, is_published, expected_titles
):
    tour = build_tour(is_published=is_published)
    save(tour, build_exhibition(title="Tides", is_published=False))

    assert list_options(f"/admin/tours/{tour.id}", "exhibitions") == expected_titles


def test_app_only_checkbox_is_disabled_for_a_work_with_a_stop(save, open_form):
    artwork = build_artwork()
    save(build_tour(stops=[build_stop(artwork=artwork)]))

    assert 'disabled id="exclusive"' in open_form(f"/admin/artworks/{artwork.id}").text


def test_standalone_pin_is_offered_only_floors(open_form):
    assert "Not on the map" not in open_form("/admin/pins/new").text
