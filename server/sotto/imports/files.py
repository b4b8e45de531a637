from collections.abc import Sequence
from pathlib import PurePath
from typing import BinaryIO

from sotto.imports.csv_reader import read_csv_table
from sotto.imports.errors import ImportFileError
from sotto.imports.fields import ImportField
from sotto.imports.limits import MAX_FILE_BYTES, MEGABYTE
from sotto.imports.table import Table
from sotto.imports.xlsx_reader import read_xlsx_table

READERS_BY_SUFFIX = {
    ".csv": read_csv_table,
    ".tsv": read_csv_table,
    ".txt": read_csv_table,
    ".xlsx": read_xlsx_table,
}


def read_table(file: BinaryIO, file_name: str, fields: Sequence[ImportField]) -> Table:
    read_content = READERS_BY_SUFFIX.get(PurePath(file_name).suffix.lower())
    if read_content is None:
        raise ImportFileError(
            "This kind of file can’t be imported. Choose a CSV file or an Excel workbook (.xlsx)."
        )
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise ImportFileError(
            f"The file is larger than {MAX_FILE_BYTES // MEGABYTE} MB. "
            "Remove the columns that you don’t need, or split it."
        )
    return read_content(content, fields)
