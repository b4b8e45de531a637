import re
import warnings
import zlib
from collections.abc import Iterator, Sequence
from contextlib import closing
from datetime import datetime, time
from io import BytesIO
from itertools import islice
from typing import Any
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from sotto.imports.errors import ImportFileError
from sotto.imports.fields import ImportField
from sotto.imports.limits import MAX_UNPACKED_XLSX_BYTES, MEGABYTE
from sotto.imports.table import Row, Table, build_table, score_source, skip_empty_rows

EXCEL_MAX_ROW_COUNT = 1_048_576
ZERO_PADDED_NUMBER_FORMAT = re.compile(r"0+(?:\.(?P<fraction>0+))?")
# openpyxl has no error type of its own: it passes on those of zipfile and of its XML parser.
DAMAGED_WORKBOOK_ERRORS = (
    ArithmeticError,
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)

# These concern styles and extensions, which an import ignores.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def read_xlsx_table(content: bytes, fields: Sequence[ImportField]) -> Table:
    """Read the visible worksheet whose header matches `fields` best."""
    try:
        _check_unpacked_size(content)
        # openpyxl refuses XML entity expansion because defusedxml is installed.
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            sheet = max(sheets, key=lambda sheet: score_source(_read_rows(sheet), fields))
            table = build_table(_read_rows(sheet), fields)
    except DAMAGED_WORKBOOK_ERRORS as error:
        raise ImportFileError(
            "The file is not a readable Excel workbook. It may be damaged or have a password. "
            "Save it again as .xlsx or as “CSV UTF-8”."
        ) from error
    # A worksheet omits the empty cells at the end of a row, and its cells cannot shift.
    column_count = len(table.headers)
    rows = [
        Row(number, (cells + [""] * column_count)[:column_count]) for number, cells in table.rows
    ]
    return Table(table.headers, rows, sheet.title)


def _check_unpacked_size(content: bytes) -> None:
    # zipfile never yields more than the declared size, so a false one cannot bypass this check.
    with ZipFile(BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_XLSX_BYTES:
            raise ImportFileError(
                f"The workbook is larger than {MAX_UNPACKED_XLSX_BYTES // MEGABYTE} MB when "
                "unpacked. Remove the sheets and pictures that you don’t need, or split it."
            )


def _read_rows(sheet: Any) -> Iterator[Row]:
    # Some exporters declare a wrong range, which would truncate the table.
    sheet.reset_dimensions()
    return skip_empty_rows(map(_format_cells, islice(sheet.iter_rows(), EXCEL_MAX_ROW_COUNT)))


def _format_cells(cells: Sequence[Any]) -> list[str]:
    texts = [_format_cell(cell) for cell in cells]
    while texts and not texts[-1]:
        texts.pop()
    return texts


def _format_cell(cell: Any) -> str:
    match cell.value:
        case None:
            return ""
        case str(text):
            # An escape such as _xD83D_ is a UTF-16 code unit, which may be half of a pair.
            return str(unescape(text)).encode("utf-16", "surrogatepass").decode("utf-16", "replace")
        case datetime() as value if value.time() == time.min:
            return value.date().isoformat()
        case bool(value):
            return str(value)
        case int(number) | float(number):
            return _format_number(number, cell.number_format)
        case value:
            return str(value)


def _format_number(number: float, number_format: str) -> str:
    """Keep the zeros that Excel shows, because 2014.10 and 2014.1 are different artworks."""
    if padding := ZERO_PADDED_NUMBER_FORMAT.fullmatch(number_format):
        text = f"{number:0{len(number_format)}.{len(padding['fraction'] or '')}f}"
        if float(text) == number:
            return text
    return f"{number:.15g}"
