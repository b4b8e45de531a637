"""Edits to artworks that the worker has already indexed."""

import pytest

from tests.factories import build_artwork, build_floor, build_pin


@pytest.fixture
def artwork(ask, save):
    artwork = build_artwork(title="Blue Heron", artist="Maud Ferriby", pin=build_pin())
    save(build_floor(), artwork)
    assert "Blue Heron" in ask("Blue Heron")["reply"]
    return artwork


@pytest.mark.parametrize(
    ("attribute_name", "value"), [("is_published", False), ("exclusive", True), ("title", "Gull")]
)
def test_a_withdrawn_title_is_no_longer_quoted(ask, save, artwork, attribute_name, value):
    setattr(artwork, attribute_name, value)
    save()

    assert "Heron" not in ask("Blue Heron by Maud Ferriby")["reply"]


def test_a_deleted_artwork_leaves_the_works_of_its_artist(ask, save, session, artwork):
    session.delete(artwork)
    save(build_artwork(id="gull", title="Gull", artist="Maud Ferriby"))

    assert ask("Maud Ferriby")["screenLinks"] == [{"screen": "artwork", "id": "gull"}]


def test_a_new_title_is_found_despite_a_typo(ask, save, artwork):
    artwork.title = "Cormorant"
    save()

    assert ask("Who painted Cormorrant?")["reply"].startswith("Cormorant by Maud Ferriby.")


def test_an_edited_description_is_quoted(ask, save, artwork):
    artwork.body = "Painted at low tide."
    save()

    assert ask("Blue Heron")["reply"].endswith("Painted at low tide.")
