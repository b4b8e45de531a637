import pytest
from hypothesis import given
from hypothesis import strategies as st
from pypdfium2 import PdfDocument
from reportlab.pdfbase.pdfmetrics import stringWidth

from sotto.labels.content import Label, StopNumber
from sotto.labels.drawing import TEXT_WIDTH, TITLE_STYLE
from sotto.labels.pdf import render_labels
from sotto.labels.typography import fit_text
from tests.labels.printed_pages import decode_qr_codes, extract_text


def print_label(title="Red Sails", **fields):
    return render_labels([Label("Amélie Durand", title, code="K7M2XQ9A", **fields)], "Test")


def test_a_label_shows_its_artist_title_code_and_stop_number():
    text = extract_text(print_label(stop_numbers=(StopNumber(104, "Audio tour"),)))

    for expected in ("Amélie Durand", "Red Sails", "K7M2 XQ9A", "104 Audio tour"):
        assert expected in text


def test_labels_continue_on_further_sheets_in_order():
    codes = ["K7M2XQ9A", "23456789", "WMWM23MWQW9A", "ABCDEFGH"]

    pdf = render_labels([Label("", "Swell", code=code) for code in codes], "Test")

    assert len(PdfDocument(pdf)) == 2
    assert decode_qr_codes(pdf) == [f"GX:{code}" for code in codes]


@pytest.mark.parametrize("title", ["Łódź Dvořák Şişli", "Nguyễn Ọlábísí", "Ḥasan Erdoǧan Lǚ Ōhia"])
def test_any_latin_accents_are_printed(title):
    assert title in extract_text(print_label(title))


def test_a_decomposed_accent_is_printed_as_one_letter():
    assert "Cézanne" in extract_text(print_label("Ce\u0301zanne"))


def test_markup_is_printed_as_text():
    assert "<b>Salt & Stone</b>" in extract_text(print_label("<b>Salt & Stone</b>"))


def test_a_character_without_a_glyph_is_reported_in_the_margin():
    assert "characters that its font lacks: U+738B" in extract_text(print_label("Wang 王"))


def test_a_title_of_300_characters_is_printed_whole():
    title = ("The harbour at low tide " * 13)[:300].strip()

    assert title in extract_text(print_label(title, details="1912 · Oil on canvas"))


@given(st.lists(st.text("Wié", min_size=1, max_size=150), max_size=40))
def test_no_title_leaves_its_box(words):
    block = fit_text(" ".join(words), TITLE_STYLE, TEXT_WIDTH, height=60)

    assert block.height <= 60
    for line in block.lines:
        assert stringWidth(line, TITLE_STYLE.font_name, block.size) <= TEXT_WIDTH
