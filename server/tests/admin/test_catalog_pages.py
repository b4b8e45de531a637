"""Properties that every catalogue page has."""

import pytest

from tests.factories import build_catalog

MARKUP = "\"'><script>alert(1)</script>{{ 7 * 7 }}"
SLUGS = ["exhibitions", "events", "outlets", "artworks", "tours", "stops", "pins", "floors"]
AWKWARD_VALUES = ["", "\x00", "-1", "9" * 5000, "😀" * 17_000, "nan", "9999-12-31T23:59"]


@pytest.fixture
def save_catalog(save, floor):
    def save_records(text):
        floor.name = text
        save(*build_catalog("1", text))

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


def test_pin_without_any_floor_asks_for_a_plan(open_form):
    assert "Upload a floor plan first." in open_form("/admin/pins/new").submit().text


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
