"""Properties that every catalogue page has."""

from itertools import count

import pytest
from sqlalchemy import event

from tests.factories import (
    build_artwork,
    build_asset,
    build_event,
    build_exhibition,
    build_outlet,
    build_pin,
    build_stop,
    build_tour,
)

MARKUP = "\"'><script>alert(1)</script>{{ 7 * 7 }}"
SLUGS = ["exhibitions", "events", "outlets", "artworks", "tours", "stops", "pins", "floors"]
AWKWARD_VALUES = ["", "\x00", "-1", "9" * 5000, "😀" * 17_000, "nan", "9999-12-31T23:59"]


@pytest.fixture
def save_catalog(save, floor):
    """Save one complete record of each kind, all named `text`. The first ids are "1"."""
    record_ids = map(str, count(1))

    def save_records(text):
        record_id = next(record_ids)
        shared_fields = {"id": record_id, "image": build_asset(), "image_alt_text": text}
        pin = build_pin(id=record_id, name=text)
        exhibition = build_exhibition(**shared_fields, title=text, summary=text)
        artwork = build_artwork(**shared_fields, title=text, artist=text, pin=pin)
        stop = build_stop(**shared_fields, title=text, artwork=artwork, pin=pin)
        floor.name = text
        save(
            build_event(**shared_fields, title=text, description=text, location_pin=pin),
            build_outlet(**shared_fields, name=text, hours=text),
            build_tour(**shared_fields, title=text, exhibition=exhibition, stops=[stop]),
        )

    return save_records


@pytest.mark.parametrize("slug", SLUGS)
def test_markup_stays_text(staff_client, save_catalog, slug):
    save_catalog(MARKUP)

    for suffix in ["", "/options", "/1", "/1/delete"]:
        html = staff_client.get(f"/admin/{slug}{suffix}").text
        assert "<script>alert" not in html
        assert "&lt;script&gt;alert(1)&lt;/script&gt;{{ 7 * 7 }}" in html


@pytest.mark.parametrize("slug", SLUGS)
def test_saving_an_untouched_form_changes_no_value(open_form, save_catalog, slug):
    save_catalog(MARKUP)
    form = open_form(f"/admin/{slug}/1")

    page = form.submit()

    assert "Saved." in page.text
    assert page.values_by_name | {"version": []} == form.values_by_name | {"version": []}


@pytest.mark.parametrize("slug", SLUGS)
def test_empty_list_offers_the_first_record(staff_client, slug):
    assert "Add the first" in staff_client.get(f"/admin/{slug}").text


@pytest.mark.parametrize("slug", SLUGS)
def test_unknown_record_is_not_found(staff_client, slug):
    response = staff_client.get(f"/admin/{slug}/missing")

    assert response.status_code == 404
    assert "Page not found" in response.text


@pytest.mark.parametrize("path", ["museum", *(f"{slug}/1" for slug in SLUGS)])
def test_awkward_values_are_refused_or_saved_and_never_crash(client, open_form, save_catalog, path):
    save_catalog("Tides")

    for value in AWKWARD_VALUES:
        form = open_form(f"/admin/{path}")
        names = form.values_by_name.keys() - {"csrf_token", "version"}
        assert form.submit(dict.fromkeys(names, value)).status_code in (200, 422)
    assert client.get("/sync").status_code == 200


@pytest.mark.parametrize("path", ["", *SLUGS])
def test_query_count_does_not_grow_with_the_rows(staff_client, database, save_catalog, path):
    statements = []
    event.listen(database.engine, "before_cursor_execute", lambda *call: statements.append(call))

    def count_queries():
        statements.clear()
        staff_client.get(f"/admin/{path}")
        return len(statements)

    save_catalog("Tides")
    expected_count = count_queries()
    save_catalog("Waves")
    save_catalog("Foam")

    assert count_queries() == expected_count
