"""The labels' fonts, and the fitting of text into a box.

Noto replaces the app's Roboto here, because Roboto lacks many Latin letters, such as ǧ, ḥ and ǎ.
"""

import unicodedata
from dataclasses import dataclass, replace
from pathlib import Path

from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import getFont, registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
SERIF_FONT = "NotoSerif-Regular"
SANS_FONT = "NotoSans-Regular"
BOLD_FONT = "NotoSans-SemiBold"
LINE_HEIGHT_RATIO = 1.25
FONT_SIZE_STEP = 0.5

for font_name in (SERIF_FONT, SANS_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))


@dataclass(frozen=True)
class TextStyle:
    font_name: str
    max_size: float
    min_size: float
    color: str


@dataclass(frozen=True)
class TextBlock:
    lines: list[str]
    style: TextStyle
    size: float

    @property
    def line_height(self) -> float:
        return self.size * LINE_HEIGHT_RATIO

    @property
    def height(self) -> float:
        return len(self.lines) * self.line_height


def find_unprintable_characters(text: str, font_name: str) -> set[str]:
    glyphs = getFont(font_name).face.charToGlyph
    return {character for character in _normalize_text(text) if ord(character) not in glyphs}


def fit_text(text: str, style: TextStyle, width: float, height: float) -> TextBlock:
    """Wrap `text` at the largest size that fits, and truncate it if `min_size` does not."""
    unprintable_characters = find_unprintable_characters(text, style.font_name)
    text = _normalize_text(text).translate(dict.fromkeys(map(ord, unprintable_characters)))
    size = style.max_size
    while True:
        lines = simpleSplit(text, style.font_name, size, width)
        block = TextBlock(lines, style, size)
        is_too_wide = any(stringWidth(line, style.font_name, size) > width for line in lines)
        if block.height <= height and not is_too_wide:
            return block
        if size <= style.min_size:
            return _truncate_block(block, width, height)
        size -= FONT_SIZE_STEP


def fit_line(text: str, style: TextStyle, width: float) -> TextBlock:
    """Shrink `text` onto one line, and truncate it if `min_size` does not fit."""
    unit_width = stringWidth(text, style.font_name, 1) or 1
    size = max(style.min_size, min(style.max_size, width / unit_width - FONT_SIZE_STEP))
    fixed_style = replace(style, max_size=size, min_size=size)
    return fit_text(text, fixed_style, width, size * LINE_HEIGHT_RATIO)


def _normalize_text(text: str) -> str:
    # ReportLab does not position combining accents, so precomposed letters are preferred.
    return unicodedata.normalize("NFC", " ".join(text.split()))


def _truncate_block(block: TextBlock, width: float, height: float) -> TextBlock:
    lines = [part for line in block.lines for part in _break_line(line, block, width)]
    max_line_count = max(1, int(height / block.line_height))
    if len(lines) > max_line_count:
        ellipsis_width = stringWidth("…", block.style.font_name, block.size)
        last_line = _break_line(lines[max_line_count - 1], block, width - ellipsis_width)[0]
        lines = [*lines[: max_line_count - 1], f"{last_line.rstrip(' ,.;:')}…"]
    return TextBlock(lines, block.style, block.size)


def _break_line(line: str, block: TextBlock, width: float) -> list[str]:
    """Break between characters, for a word that is wider than `width`."""
    parts = [""]
    for character in line:
        if stringWidth(parts[-1] + character, block.style.font_name, block.size) > width:
            parts.append("")
        parts[-1] += character
    return parts
