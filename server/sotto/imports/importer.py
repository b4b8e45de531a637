"""What an import needs to know about one kind of record."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from typing import Any

from sqlalchemy.orm import Session

from sotto.imports.dates import DateOrder
from sotto.imports.fields import ColumnMapping, ImportField

# Values by the name of the model's attribute.
Record = dict[str, Any]


@dataclass(frozen=True)
class ImportOptions:
    mapping: ColumnMapping
    should_publish: bool = False
    date_order: DateOrder | None = None


class Importer(ABC):
    # The plural noun, used in URLs and messages.
    name: str
    # The first field is the key, which matches a row to a stored record.
    fields: tuple[ImportField, ...]
    date_field_name: str | None = None

    @property
    def key_field(self) -> ImportField:
        return self.fields[0]

    def get_label(self, attribute_name: str) -> str:
        return next(field.label for field in self.fields if field.name == attribute_name)

    def parse_values(self, texts: dict[str, str], options: ImportOptions) -> Record:
        """Convert the non-empty cells of a row, or raise RowError."""
        return dict(texts)

    @abstractmethod
    def build_record(self, values: Record, stored: Record | None, options: ImportOptions) -> Record:
        """Return the record as it will be after the import, or raise RowError."""

    @abstractmethod
    def load_records(self, session: Session, for_update: bool) -> list[Record]:
        """Return every stored record that has a key."""

    @abstractmethod
    def insert_records(self, session: Session, records: list[Record]) -> None: ...

    @abstractmethod
    def update_records(self, session: Session, records: list[Record]) -> None: ...
