from datetime import date

import pytest

from tests.factories import build_exhibition, build_pin, build_stop, build_tour


@pytest.fixture
def read_dashboard(staff_client, floor):
    return lambda: staff_client.get("/admin/").text


def test_new_museum_is_told_what_to_set_up(staff_client):
    html = staff_client.get("/admin/").text

    assert "No opening hours" in html
    assert "The map is empty" in html


def test_exhibition_on_show_with_only_a_draft_tour_is_listed(save, read_dashboard):
    exhibition = build_exhibition(title="Tides")
    save(build_tour(exhibition=exhibition, is_published=False))

    assert f"/admin/exhibitions/{exhibition.id}" in read_dashboard()


def test_exhibition_with_a_tour_is_not_listed(save, read_dashboard):
    save(build_tour(exhibition=build_exhibition()))

    assert "On show without a tour" not in read_dashboard()


@pytest.mark.parametrize(
    "fields",
    [{"is_published": False}, {"start_date": date(2100, 1, 1)}, {"end_date": date(2021, 1, 1)}],
)
def test_exhibition_that_is_not_on_show_needs_no_tour(save, read_dashboard, fields):
    save(build_exhibition(**fields))

    assert "On show without a tour" not in read_dashboard()


@pytest.mark.parametrize(
    ("has_pin", "transcript", "expected_titles"),
    [
        (False, "Welcome.", ["Stops without a pin"]),
        (True, "", ["Stops without a transcript"]),
        (True, "Welcome.", []),
    ],
)
def test_incomplete_stop_is_listed(save, read_dashboard, has_pin, transcript, expected_titles):
    pin = build_pin() if has_pin else None
    save(build_tour(stops=[build_stop(pin=pin, transcript=transcript)]))

    html = read_dashboard()

    titles = ["Stops without a pin", "Stops without a transcript"]
    assert [title for title in titles if title in html] == expected_titles


def test_published_tour_without_a_published_stop_is_listed(save, read_dashboard):
    save(build_tour(stops=[build_stop(is_published=False)]))

    assert "Published tours not in the app" in read_dashboard()
