"""Draws one label. The origin is its bottom left corner."""

from textwrap import wrap

from qrcode import ERROR_CORRECT_H, QRCode
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

from sotto.catalog.codes import QR_PAYLOAD_PREFIX
from sotto.labels.content import Label, StopNumber
from sotto.labels.typography import (
    BOLD_FONT,
    SANS_FONT,
    SERIF_FONT,
    TextBlock,
    TextStyle,
    find_unprintable_characters,
    fit_line,
    fit_text,
)

INK = "#1a1208"
SECONDARY_INK = "#65584c"
BRONZE = "#8a5a1e"
GOLD = "#e1a566"
HAIRLINE = "#ddd3c6"
BLACK = "#000000"

LABEL_WIDTH_MM = 150
LABEL_HEIGHT_MM = 76
LABEL_WIDTH = LABEL_WIDTH_MM * mm
LABEL_HEIGHT = LABEL_HEIGHT_MM * mm
PADDING = 8 * mm
PANEL_WIDTH = 50 * mm
PANEL_LEFT = LABEL_WIDTH - PANEL_WIDTH
PANEL_CENTER = PANEL_LEFT + PANEL_WIDTH / 2
TEXT_WIDTH = PANEL_LEFT - PADDING - 6 * mm
TEXT_TOP = LABEL_HEIGHT - PADDING - 3 * mm
TEXT_GAP = 1.6 * mm
BADGE_HEIGHT = 9 * mm
QR_SIZE = 35 * mm
CODE_GROUP_LENGTH = 4

HEADING_STYLE = TextStyle(BOLD_FONT, 13, 9, INK)
TITLE_STYLE = TextStyle(SERIF_FONT, 24, 9, INK)
DETAILS_STYLE = TextStyle(SANS_FONT, 10.5, 8, SECONDARY_INK)
INSTRUCTION_STYLE = TextStyle(SANS_FONT, 8.5, 8.5, SECONDARY_INK)
NOTE_STYLE = TextStyle(SANS_FONT, 7.5, 6, SECONDARY_INK)


def draw_label(canvas: Canvas, label: Label) -> None:
    canvas.setFillColor(GOLD)
    canvas.rect(PADDING, LABEL_HEIGHT - PADDING - 0.8 * mm, 12 * mm, 0.8 * mm, stroke=0, fill=1)
    canvas.setStrokeColor(HAIRLINE)
    canvas.setLineWidth(0.5)
    canvas.line(PANEL_LEFT, PADDING, PANEL_LEFT, LABEL_HEIGHT - PADDING)
    if label.code is None:
        _draw_text(canvas, label, PADDING)
        _draw_stop_panel(canvas, label.stop_numbers[0])
        return
    _draw_text(canvas, label, PADDING + (BADGE_HEIGHT + 2 * mm if label.stop_numbers else 0))
    _draw_stop_badges(canvas, label.stop_numbers)
    _draw_code_panel(canvas, label, label.code)


def list_unprintable_characters(label: Label) -> list[str]:
    return sorted(
        find_unprintable_characters(label.heading, HEADING_STYLE.font_name)
        | find_unprintable_characters(label.title, TITLE_STYLE.font_name)
        | find_unprintable_characters(label.details, DETAILS_STYLE.font_name)
    )


def draw_text_block(canvas: Canvas, block: TextBlock, left: float, top: float) -> None:
    canvas.setFillColor(block.style.color)
    canvas.setFont(block.style.font_name, block.size)
    for index, line in enumerate(block.lines):
        canvas.drawString(left, top - block.size - index * block.line_height, line)


def _draw_text(canvas: Canvas, label: Label, bottom: float) -> None:
    heading = fit_text(label.heading, HEADING_STYLE, TEXT_WIDTH, 9 * mm)
    details = fit_text(label.details, DETAILS_STYLE, TEXT_WIDTH, 11 * mm)
    accession_number = fit_line(label.accession_number, NOTE_STYLE, TEXT_WIDTH)
    other_blocks = (heading, details, accession_number)
    used_height = sum(block.height + TEXT_GAP for block in other_blocks if block.lines)
    title = fit_text(label.title, TITLE_STYLE, TEXT_WIDTH, TEXT_TOP - bottom - used_height)
    top = TEXT_TOP
    for block in (heading, title, details, accession_number):
        if block.lines:
            draw_text_block(canvas, block, PADDING, top)
            top -= block.height + TEXT_GAP


def _draw_stop_badges(canvas: Canvas, stop_numbers: tuple[StopNumber, ...]) -> None:
    widths = [_measure_badge(stop_number) for stop_number in stop_numbers]
    gap = 2.5 * mm
    row_width = sum(widths) + gap * (len(widths) - 1)
    canvas.saveState()
    canvas.translate(PADDING, PADDING)
    if row_width > TEXT_WIDTH:
        canvas.scale(TEXT_WIDTH / row_width, TEXT_WIDTH / row_width)
    for stop_number, width in zip(stop_numbers, widths, strict=True):
        canvas.setStrokeColor(BRONZE)
        canvas.setLineWidth(0.7)
        canvas.roundRect(0, 0, width, BADGE_HEIGHT, BADGE_HEIGHT / 2)
        _draw_headphones(canvas, 5.4 * mm, BADGE_HEIGHT / 2, 2.1 * mm)
        text = canvas.beginText(9.4 * mm, 2.8 * mm)
        text.setFillColor(INK)
        text.setFont(BOLD_FONT, 13.5)
        text.textOut(f"{stop_number.number} ")
        text.setFillColor(SECONDARY_INK)
        text.setFont(SANS_FONT, 7.5)
        text.setRise(2)
        text.textOut(stop_number.caption)
        text.setRise(0)
        canvas.drawText(text)
        canvas.translate(width + gap, 0)
    canvas.restoreState()


def _measure_badge(stop_number: StopNumber) -> float:
    number_width = stringWidth(f"{stop_number.number} ", BOLD_FONT, 13.5)
    return float(13 * mm + number_width + stringWidth(stop_number.caption, SANS_FONT, 7.5))


def _draw_headphones(canvas: Canvas, x: float, y: float, radius: float) -> None:
    canvas.setStrokeColor(BRONZE)
    canvas.setFillColor(BRONZE)
    canvas.setLineWidth(radius * 0.2)
    canvas.arc(x - radius, y - radius, x + radius, y + radius, startAng=-15, extent=210)
    cup_width, cup_height = radius * 0.58, radius * 1.05
    for left in (x - radius * 1.1, x + radius * 1.1 - cup_width):
        canvas.roundRect(left, y - radius, cup_width, cup_height, radius * 0.22, stroke=0, fill=1)


def _draw_stop_panel(canvas: Canvas, stop_number: StopNumber) -> None:
    _draw_headphones(canvas, PANEL_CENTER, 56 * mm, 5.5 * mm)
    _draw_panel_line(canvas, str(stop_number.number), TextStyle(BOLD_FONT, 48, 12, INK), 30 * mm)
    _draw_panel_line(canvas, stop_number.caption, TextStyle(BOLD_FONT, 10, 10, BRONZE), 21 * mm)
    _draw_instruction(canvas, "Type this number on the", "keypad in the Sotto app")


def _draw_code_panel(canvas: Canvas, label: Label, code: str) -> None:
    qr_bottom = LABEL_HEIGHT - PADDING - QR_SIZE
    _draw_qr_code(canvas, QR_PAYLOAD_PREFIX + code, PANEL_CENTER - QR_SIZE / 2, qr_bottom)
    grouped_code = " ".join(wrap(code, CODE_GROUP_LENGTH))
    _draw_panel_line(canvas, grouped_code, TextStyle(BOLD_FONT, 16, 9, INK), 21 * mm)
    first_line = "Unlock in the Sotto app:" if label.is_exclusive else "Open in the Sotto app:"
    _draw_instruction(canvas, first_line, "scan, or type this code")


def _draw_instruction(canvas: Canvas, first_line: str, second_line: str) -> None:
    _draw_panel_line(canvas, first_line, INSTRUCTION_STYLE, PADDING + 4.5 * mm)
    _draw_panel_line(canvas, second_line, INSTRUCTION_STYLE, PADDING + 0.5 * mm)


def _draw_panel_line(canvas: Canvas, text: str, style: TextStyle, baseline: float) -> None:
    block = fit_line(text, style, PANEL_WIDTH - 10 * mm)
    canvas.setFillColor(style.color)
    canvas.setFont(style.font_name, block.size)
    canvas.drawCentredString(PANEL_CENTER, baseline, "".join(block.lines))


def _draw_qr_code(canvas: Canvas, payload: str, left: float, bottom: float) -> None:
    # The label's padding is the quiet zone: more than four modules on every side.
    qr_code = QRCode(error_correction=ERROR_CORRECT_H, border=0)
    qr_code.add_data(payload)
    matrix = qr_code.get_matrix()
    module_size = QR_SIZE / len(matrix)
    # A single path leaves no seams between modules when it is rasterised.
    path = canvas.beginPath()
    for row_index, row in enumerate(reversed(matrix)):
        for column_index, is_dark in enumerate(row):
            if is_dark:
                x, y = left + column_index * module_size, bottom + row_index * module_size
                path.rect(x, y, module_size, module_size)
    canvas.setFillColor(BLACK)
    canvas.drawPath(path, stroke=0, fill=1)
