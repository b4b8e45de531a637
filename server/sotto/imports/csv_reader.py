import csv
from collections.abc import Iterator, Sequence
from contextlib import suppress
from io import StringIO

from sotto.imports.errors import ImportFileError
from sotto.imports.fields import ImportField
from sotto.imports.table import Table, build_table, score_source, skip_empty_rows

DELIMITERS = ",;\t|"


def read_csv_table(content: bytes, fields: Sequence[ImportField]) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise _create_encoding_error(error.object[: error.start].decode(), fields) from error
    # UTF-16 without a byte order mark can be valid UTF-8, with a NUL in every other byte.
    if "\0" in text:
        raise _create_encoding_error(text, fields)
    records = _read_records(text, _choose_delimiter(text, fields))
    return build_table(skip_empty_rows(records), fields)


def _read_records(text: str, delimiter: str, is_strict: bool = True) -> Iterator[list[str]]:
    # Unless strict, the reader lets an unclosed quotation mark swallow the rows after it.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    record_count = 0
    try:
        for record in reader:
            record_count += 1
            yield record
    except csv.Error as error:
        raise ImportFileError(
            f"Row {record_count + 1} has a quotation mark that is not closed at the end of its "
            f"cell, or a cell of more than {csv.field_size_limit():,} characters."
        ) from error


def _read_readable_records(text: str, delimiter: str) -> Iterator[list[str]]:
    with suppress(ImportFileError):
        yield from _read_records(text, delimiter, is_strict=False)


def _choose_delimiter(text: str, fields: Sequence[ImportField]) -> str:
    def score_delimiter(delimiter: str) -> tuple[int, int]:
        return score_source(skip_empty_rows(_read_readable_records(text, delimiter)), fields)

    return max(DELIMITERS, key=score_delimiter)


def _create_encoding_error(decoded_text: str, fields: Sequence[ImportField]) -> ImportFileError:
    valid_text, nul, _ = decoded_text.partition("\0")
    cause = "it holds a NUL character" if nul else "its accents would be misread"
    # The placeholder stands for the invalid byte, which may be the first of its row.
    records = _read_readable_records(f"{valid_text}?", _choose_delimiter(valid_text, fields))
    row_number = sum(1 for _ in records)
    return ImportFileError(
        f"Row {row_number} is not text in the UTF-8 encoding: {cause}. "
        "Save the file as “CSV UTF-8” or as an Excel workbook (.xlsx)."
    )
