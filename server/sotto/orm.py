"""The declarative base and the column types that every domain shares."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import uuid4

from pydantic import TypeAdapter
from sqlalchemy import JSON, Dialect, Enum, MetaData, String, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase

MAX_ID_LENGTH = 64


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def generate_id() -> str:
    return uuid4().hex


def define_exact_string(length: int = MAX_ID_LENGTH) -> String:
    """Return a string type for ids, codes and emails.

    MySQL's default collation ignores case and accents, so `josé@` would equal `jose@`.
    """
    return String(length, collation="utf8mb4_0900_bin")


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime stored as UTC. PyMySQL alone would drop the time zone."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"value must have a time zone, got {value!r}")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


class ValidatedJson(TypeDecorator[Any]):
    """A JSON column that holds a Pydantic type. Assign a new value; mutation is not tracked."""

    impl = JSON(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        if value is None:
            return None
        return self._adapter.dump_python(self._adapter.validate_python(value), mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_python(value)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: UtcDateTime,
        StrEnum: Enum(StrEnum, native_enum=False, length=32),
    }

    def __init_subclass__(cls, **kwargs: Any) -> None:
        super().__init_subclass__(**kwargs)
        # Some MySQL builds default to utf8mb3, which rejects emoji.
        if "__tablename__" in cls.__dict__:
            cls.metadata.tables[cls.__tablename__].dialect_kwargs["mysql_charset"] = "utf8mb4"
