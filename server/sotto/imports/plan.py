"""Compares a table with the stored records. The preview shows the plan; applying writes it."""

from collections.abc import Callable
from dataclasses import dataclass, field, replace
from datetime import date
from hashlib import sha256

from sotto.imports.cells import read_cell
from sotto.imports.dates import format_date, infer_date_order
from sotto.imports.errors import RowError
from sotto.imports.fields import validate_mapping
from sotto.imports.importer import Importer, ImportOptions, Record
from sotto.imports.table import Row, Table

# Receives the number of rows that were processed since the previous call.
ProgressCallback = Callable[[int], None]


@dataclass(frozen=True)
class Difference:
    label: str
    old_text: str
    new_text: str


@dataclass(frozen=True)
class PlannedRow:
    row_number: int
    key: str
    record: Record
    differences: list[Difference]


@dataclass(frozen=True)
class RejectedRow:
    row_number: int
    reason: str


@dataclass
class ImportPlan:
    added: list[PlannedRow] = field(default_factory=list)
    changed: list[PlannedRow] = field(default_factory=list)
    rejected: list[RejectedRow] = field(default_factory=list)
    unchanged_count: int = 0

    @property
    def write_count(self) -> int:
        return len(self.added) + len(self.changed)

    def format_counts(self) -> str:
        return (
            f"{len(self.added):,} added, {len(self.changed):,} changed, "
            f"{self.unchanged_count:,} unchanged."
        )

    def compute_fingerprint(self) -> str:
        """Return a value that differs if anything in the preview would."""
        added_keys = [row.key for row in self.added]
        changes = [(row.key, row.differences) for row in self.changed]
        return sha256(repr((added_keys, changes, self.rejected)).encode()).hexdigest()


def build_plan(
    importer: Importer,
    table: Table,
    options: ImportOptions,
    stored_records: list[Record],
    report_progress: ProgressCallback,
) -> ImportPlan:
    validate_mapping(options.mapping, importer.fields)
    builder = _PlanBuilder(importer, table, _resolve_date_order(importer, table, options))
    builder.index_stored_records(stored_records)
    for row in table.rows:
        try:
            builder.add_row(row)
        except RowError as error:
            builder.plan.rejected.append(RejectedRow(row.number, str(error)))
        report_progress(1)
    return builder.plan


def format_value(value: object) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "Yes" if value else "No"
        case date():
            return format_date(value)
        case _:
            return str(value)


def _resolve_date_order(importer: Importer, table: Table, options: ImportOptions) -> ImportOptions:
    if options.date_order or importer.date_field_name not in options.mapping:
        return options
    index = options.mapping[importer.date_field_name]
    cells = (row.cells[index] for row in table.rows if index < len(row.cells))
    return replace(options, date_order=infer_date_order(cells))


class _PlanBuilder:
    def __init__(self, importer: Importer, table: Table, options: ImportOptions) -> None:
        self.plan = ImportPlan()
        self._importer = importer
        self._options = options
        self._key_name = importer.key_field.name
        self._column_count = len(table.headers)
        # Some exporters end every row but the header with a delimiter.
        self._has_trailing_delimiter = all(
            row.cells[self._column_count :] == [""] for row in table.rows
        )
        self._stored_by_key: dict[str, Record] = {}
        self._stored_by_folded_key: dict[str, Record] = {}
        self._rows_by_folded_key: dict[str, tuple[int, Record]] = {}

    def index_stored_records(self, records: list[Record]) -> None:
        for record in records:
            key = record[self._key_name]
            self._stored_by_key[key] = self._stored_by_folded_key[key.casefold()] = record

    def add_row(self, row: Row) -> None:
        values = self._importer.parse_values(self._read_texts(row), self._options)
        key = values.pop(self._key_name)
        if self._is_repeated(row, key, values):
            self.plan.unchanged_count += 1
            return
        stored = self._stored_by_key.get(key) or self._stored_by_folded_key.get(key.casefold())
        key = stored[self._key_name] if stored else key
        record = self._importer.build_record(values | {self._key_name: key}, stored, self._options)
        if stored is None:
            self.plan.added.append(PlannedRow(row.number, key, record, []))
        elif differences := self._list_differences(stored, record):
            self.plan.changed.append(PlannedRow(row.number, key, record, differences))
        else:
            self.plan.unchanged_count += 1

    def _read_texts(self, row: Row) -> dict[str, str]:
        """Return the mapped cells. Empty ones are omitted, so that they erase nothing."""
        if len(row.cells) != self._column_count and not self._has_trailing_delimiter:
            raise RowError(
                f"The header has {self._column_count} cells, but this row has {len(row.cells)}. "
                "Put quotation marks around a value that holds a comma, semicolon or line break."
            )
        mapping = self._options.mapping
        texts = {
            field.name: text
            for field in self._importer.fields
            if field.name in mapping and (text := read_cell(row.cells[mapping[field.name]], field))
        }
        if self._key_name not in texts:
            raise RowError(f"{self._importer.key_field.label} is empty.")
        return texts

    def _is_repeated(self, row: Row, key: str, values: Record) -> bool:
        first_number, first_values = self._rows_by_folded_key.setdefault(
            key.casefold(), (row.number, values)
        )
        if values != first_values:
            raise RowError(
                f"{self._importer.key_field.label} “{key}” is also in row {first_number}, "
                "with other details."
            )
        return first_number != row.number

    def _list_differences(self, stored: Record, record: Record) -> list[Difference]:
        return [
            Difference(
                self._importer.get_label(name), format_value(stored[name]), format_value(value)
            )
            for name, value in record.items()
            if value != stored[name]
        ]
