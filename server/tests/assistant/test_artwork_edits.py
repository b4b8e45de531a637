"""Edits to artworks that the worker has already indexed."""

import pytest

from tests.factories import build_artwork, build_floor, build_pin


@pytest.fixture
def artwork(ask_assistant, save):
    artwork = build_artwork(title="Blue Heron", artist="Maud Ferriby", pin=build_pin())
    save(build_floor(), artwork)
    assert "Blue Heron" in ask_assistant("Blue Heron")["reply"]
    return artwork


@pytest.mark.parametrize(
    ("attribute_name", "value"), [("is_published", False), ("exclusive", True), ("title", "Gull")]
)
def test_a_withdrawn_title_is_no_longer_quoted(ask_assistant, save, artwork, attribute_name, value):
    setattr(artwork, attribute_name, value)
    save()

    assert "Heron" not in ask_assistant("Blue Heron by Maud Ferriby")["reply"]


def test_a_deleted_artwork_leaves_the_works_of_its_artist(ask_assistant, save, session, artwork):
    session.delete(artwork)
    save(build_artwork(id="gull", title="Gull", artist="Maud Ferriby"))

    assert ask_assistant("Maud Ferriby")["screenLinks"] == [{"screen": "artwork", "id": "gull"}]


def test_a_new_title_is_found_despite_a_typo(ask_assistant, save, artwork):
    artwork.title = "Cormorant"
    save()

    assert ask_assistant("Who painted Cormorrant?")["reply"].startswith(
        "Cormorant by Maud Ferriby."
    )


def test_an_edited_description_is_quoted(ask_assistant, save, artwork):
    artwork.body = "Painted at low tide."
    save()

    assert ask_assistant("Blue Heron")["reply"].endswith("Painted at low tide.")
