"""What an import needs to know about one kind of record."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from typing import Any

from sqlalchemy import text
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from sotto.imports.dates import DateOrder
from sotto.imports.errors import RowError
from sotto.imports.fields import ColumnMapping, ImportField
from sotto.orm import Base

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
    model: type[Base]
    # The first field is the key, which matches a row to a stored record.
    fields: tuple[ImportField, ...]
    date_field_name: str | None = None
    is_publishable = False

    @property
    def key_field(self) -> ImportField:
        return self.fields[0]

    def get_label(self, attribute_name: str) -> str:
        return next(field.label for field in self.fields if field.name == attribute_name)

    def require_column(self, field_name: str, options: ImportOptions) -> None:
        """Raise RowError if `options` has no column for a field that every new record needs."""
        if field_name not in options.mapping:
            label = self.get_label(field_name)
            raise RowError(f"This row is new, so it needs “{label}”. No column is chosen for that.")

    def parse_values(self, texts: dict[str, str], options: ImportOptions) -> Record:
        """Convert the non-empty cells of a row, or raise RowError."""
        return dict(texts)

    @abstractmethod
    def build_record(self, values: Record, stored: Record | None, options: ImportOptions) -> Record:
        """Return the record as it will be after the import, or raise RowError."""

    @abstractmethod
    def load_records(self, session: Session, for_update: bool) -> list[Record]:
        """Return every stored record that has a key."""

    def insert_records(self, session: Session, records: list[Record]) -> None:
        # Without `render_nulls`, each change between NULL and a value starts a new statement.
        session.execute(insert(self.model).execution_options(render_nulls=True), records)

    def update_records(self, session: Session, records: list[Record]) -> None:
        # PyMySQL batches only INSERT statements. Every `id` exists, so each row is an update.
        statement = insert(self.model).execution_options(render_nulls=True)
        assignments = {name: statement.inserted[name] for name in (*records[0], "updated_at")}
        del assignments["id"]
        # An open edit form detects the import by the record's version.
        next_version = text(f"{self.model.__tablename__}.version + 1")
        session.execute(
            statement.on_duplicate_key_update(**assignments, version=next_version), records
        )
