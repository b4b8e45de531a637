"""The fields that an import fills, and the recognition of their columns by header."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from sotto.imports.errors import ImportFileError

# Field name to column index. A field that the file lacks is absent.
ColumnMapping = dict[str, int]


@dataclass(frozen=True)
class ImportField:
    name: str
    label: str
    # The headers that exports use for the field, best match first.
    headers: tuple[str, ...]
    max_length: int
    is_required: bool = False
    is_multiline: bool = False
    is_identifier: bool = False


def normalize_header(header: str) -> str:
    """Make `Accession No.`, `accession_no` and `AccessionNo` equal."""
    return re.sub(r"[\W_]", "", header.replace("#", "number")).casefold()


def find_column_index(headers: Sequence[str], candidates: Sequence[str]) -> int | None:
    normalized_headers = [normalize_header(header) for header in headers]
    for candidate in map(normalize_header, candidates):
        if candidate in normalized_headers:
            return normalized_headers.index(candidate)
    return None


def recognize_columns(headers: Sequence[str], fields: Sequence[ImportField]) -> ColumnMapping:
    indexes = {field.name: find_column_index(headers, field.headers) for field in fields}
    return {name: index for name, index in indexes.items() if index is not None}


def validate_mapping(mapping: ColumnMapping, fields: Sequence[ImportField]) -> None:
    for field in fields:
        if field.is_required and field.name not in mapping:
            raise ImportFileError(f"No column is chosen for “{field.label}”, which is required.")
