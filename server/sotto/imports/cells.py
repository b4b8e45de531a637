"""Turns an exported cell into the plain text that the app shows."""

import html
import re
import unicodedata

from sotto.imports.errors import RowError
from sotto.imports.fields import ImportField

# Only known tags are markup: real titles include "<no title>" and "Screens <> score".
TAG_ATTRIBUTES = r"(?:\s+[\w-]+=[^<>]*|\s*/?)"
LINE_BREAK_TAG = re.compile(rf"</?(?:br|p|div|li){TAG_ATTRIBUTES}>", re.IGNORECASE)
INLINE_TAG = re.compile(
    rf"</?(?:a|b|cite|em|font|i|ol|s|span|strong|sub|sup|u|ul){TAG_ATTRIBUTES}>", re.IGNORECASE
)
# html.unescape alone also replaces names without a semicolon, as in "Cut&copy".
CHARACTER_REFERENCE = re.compile(r"&#?\w{1,32};")
TERMINAL_COLOR_CODE = re.compile(r"\x1b\[[\d;]*m")
# Control characters other than white space, soft hyphens and zero-width spaces.
INVISIBLE_CHARACTER = re.compile("[\0-\x08\x0e-\x1b\x7f-\x9f\xad\u200b\ufeff]")
SPREADSHEET_ERRORS = {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"}
# Exporters write ="0012" so that Excel keeps the zeros.
TEXT_FORMULA = re.compile(r'^="([^"]*)"$')
# A spreadsheet saves a long number in this form, without its last digits.
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?e\+\d+", re.IGNORECASE)
DATABASE_NULL = "NULL"


def read_cell(cell: str, field: ImportField) -> str:
    text = convert_to_plain_text(cell)
    if not field.is_multiline:
        text = " ".join(text.split())
    if text in SPREADSHEET_ERRORS:
        raise RowError(f"{field.label} holds the spreadsheet error {text}.")
    if field.is_identifier and SCIENTIFIC_NOTATION.fullmatch(text):
        raise RowError(
            f"{field.label} is “{text}”, so a spreadsheet has shortened it. "
            "Format the column as text, and enter the whole number."
        )
    if len(text) > field.max_length:
        raise RowError(
            f"{field.label} has {len(text):,} characters, and the limit is {field.max_length:,}."
        )
    return "" if text == DATABASE_NULL else text


def convert_to_plain_text(cell: str) -> str:
    text = TEXT_FORMULA.sub(r"\1", TERMINAL_COLOR_CODE.sub("", cell).strip())
    text = INLINE_TAG.sub("", LINE_BREAK_TAG.sub("\n", text))
    text = CHARACTER_REFERENCE.sub(lambda reference: html.unescape(reference[0]), text)
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTER.sub("", text))
    lines = (" ".join(line.split()) for line in text.splitlines())
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()
