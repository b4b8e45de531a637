"""Finds the header in a file's rows and returns the table below it."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from sotto.imports.errors import ImportFileError
from sotto.imports.fields import ImportField, recognize_columns
from sotto.imports.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_CHARACTER_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
)


class Row(NamedTuple):
    # As a spreadsheet shows it: from 1, counting empty rows, but not line breaks inside a cell.
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    headers: list[str]
    rows: list[Row]
    sheet_name: str | None = None


def skip_empty_rows(cell_lists: Iterable[list[str]]) -> Iterator[Row]:
    for number, cells in enumerate(cell_lists, start=1):
        if len(cells) > MAX_COLUMN_COUNT:
            raise ImportFileError(f"Row {number} has more than {MAX_COLUMN_COUNT} columns.")
        if any(cell.strip() for cell in cells):
            yield Row(number, cells)


def score_header(row: Row, fields: Sequence[ImportField]) -> tuple[int, int]:
    """Rank by recognised headers and then by filled cells, of which a title row has few."""
    return len(recognize_columns(row.cells, fields)), sum(bool(cell.strip()) for cell in row.cells)


def score_source(rows: Iterable[Row], fields: Sequence[ImportField]) -> tuple[int, int]:
    """Rank one of a file's possible delimiters or worksheets by the best header that it yields."""
    top_rows = islice(rows, HEADER_SEARCH_ROW_COUNT)
    return max((score_header(row, fields) for row in top_rows), default=(0, 0))


def build_table(source_rows: Iterable[Row], fields: Sequence[ImportField]) -> Table:
    rows = _collect_rows(source_rows)
    if not rows:
        raise ImportFileError("The file is empty.")
    header = max(rows[:HEADER_SEARCH_ROW_COUNT], key=lambda row: score_header(row, fields))
    # Paged reports repeat their header.
    data_rows = [row for row in rows if row.number > header.number and row.cells != header.cells]
    if not data_rows:
        raise ImportFileError(f"The file has no rows below its header, in row {header.number}.")
    if len(data_rows) > MAX_ROW_COUNT:
        raise _create_row_count_error()
    return Table([cell.strip() for cell in header.cells], data_rows)


def _collect_rows(source_rows: Iterable[Row]) -> list[Row]:
    rows: list[Row] = []
    character_count = 0
    for row in source_rows:
        rows.append(row)
        # Counting each cell as one character also bounds a table of empty cells.
        character_count += sum(map(len, row.cells)) + len(row.cells)
        if len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise _create_row_count_error()
        if character_count > MAX_CHARACTER_COUNT:
            raise ImportFileError(
                f"The file holds more than {MAX_CHARACTER_COUNT:,} characters. "
                "Remove the columns that you don’t need, or split the file."
            )
    return rows


def _create_row_count_error() -> ImportFileError:
    return ImportFileError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into parts.")
