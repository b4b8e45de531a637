"""Arranges labels on A4 sheets, with crop marks."""

from math import ceil
from threading import Lock

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from sotto.labels.content import Label
from sotto.labels.drawing import (
    BLACK,
    LABEL_HEIGHT,
    LABEL_HEIGHT_MM,
    LABEL_WIDTH,
    LABEL_WIDTH_MM,
    NOTE_STYLE,
    draw_label,
    draw_text_block,
    list_unprintable_characters,
)
from sotto.labels.typography import SANS_FONT, fit_line

LABELS_PER_SHEET = 3
PAGE_WIDTH, PAGE_HEIGHT = A4
LABEL_LEFT = (PAGE_WIDTH - LABEL_WIDTH) / 2
LABEL_GAP = 12 * mm
TOP_MARGIN = 19 * mm
FOOTER_TOP = 15 * mm
CROP_MARK_OFFSET = 1.5 * mm
CROP_MARK_LENGTH = 3.5 * mm
NOTE_INSET = 3 * mm

# ReportLab's fonts are global, and embedding one moves a read position that all threads share.
_render_lock = Lock()


def count_sheets(label_count: int) -> int:
    return ceil(label_count / LABELS_PER_SHEET)


def render_labels(labels: list[Label], title: str) -> bytes:
    # The initial font is set so that every font in the file is embedded, as printers require.
    canvas = Canvas(None, pagesize=A4, initialFontName=SANS_FONT, lang="en")
    canvas.setTitle(f"Labels: {title}")
    canvas.setCreator("Sotto")
    canvas.setViewerPreference("PrintScaling", "None")
    sheet_count = count_sheets(len(labels))
    with _render_lock:
        for sheet_index in range(sheet_count):
            start = sheet_index * LABELS_PER_SHEET
            for slot_index, label in enumerate(labels[start : start + LABELS_PER_SHEET]):
                _draw_slot(canvas, label, slot_index)
            footer = (
                f"Sheet {sheet_index + 1} of {sheet_count} · Print on A4 at 100% and cut to "
                f"{LABEL_WIDTH_MM} × {LABEL_HEIGHT_MM} mm · {title}"
            )
            _draw_note(canvas, footer, LABEL_LEFT, FOOTER_TOP)
            canvas.showPage()
        return bytes(canvas.getpdfdata())


def _draw_slot(canvas: Canvas, label: Label, slot_index: int) -> None:
    top = PAGE_HEIGHT - TOP_MARGIN - slot_index * (LABEL_HEIGHT + LABEL_GAP)
    canvas.saveState()
    canvas.translate(LABEL_LEFT, top - LABEL_HEIGHT)
    _draw_crop_marks(canvas)
    draw_label(canvas, label)
    _draw_note(canvas, _build_staff_note(label), 0, -CROP_MARK_OFFSET)
    canvas.restoreState()


def _build_staff_note(label: Label) -> str:
    if characters := list_unprintable_characters(label):
        code_points = " ".join(f"U+{ord(character):04X}" for character in characters)
        return f"The label above omits characters that its font lacks: {code_points}"
    return label.staff_note


def _draw_note(canvas: Canvas, text: str, left: float, top: float) -> None:
    block = fit_line(text, NOTE_STYLE, LABEL_WIDTH - 2 * NOTE_INSET)
    draw_text_block(canvas, block, left + NOTE_INSET, top)


def _draw_crop_marks(canvas: Canvas) -> None:
    canvas.setStrokeColor(BLACK)
    canvas.setLineWidth(0.25)
    start, end = CROP_MARK_OFFSET, CROP_MARK_OFFSET + CROP_MARK_LENGTH
    for x, x_direction in ((0, -1), (LABEL_WIDTH, 1)):
        for y, y_direction in ((0, -1), (LABEL_HEIGHT, 1)):
            canvas.line(x + x_direction * start, y, x + x_direction * end, y)
            canvas.line(x, y + y_direction * start, x, y + y_direction * end)
