"""Start-up checks that end a command with one line that says what to fix."""

import sys
from pathlib import Path
from tempfile import TemporaryFile
from typing import TypeVar

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from sotto.database import Database
from sotto.settings import DatabaseSettings, Settings

MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


class MediaSettings(DatabaseSettings):
    media_directory: Path


def load_settings() -> Settings:
    return _read_environment(Settings)


def load_database_url() -> str:
    return _read_environment(DatabaseSettings).database_url


def load_media_directory() -> Path:
    return _read_environment(MediaSettings).media_directory


def _read_environment(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit(f"Invalid configuration. {'; '.join(problems)}")


def connect_database(database_url: str) -> Database:
    database = Database(database_url)
    try:
        database.engine.connect().close()
    except OperationalError as error:
        sys.exit(
            f"Cannot connect to {database.engine.url}: start MySQL there, "
            f"or set DATABASE_URL to its address. {error.orig}"
        )
    return database


def connect_migrated_database() -> Database:
    """Connect to DATABASE_URL, whose schema must be the one that this release expects."""
    database = connect_database(load_database_url())
    expected_revision = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
    with database.engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != expected_revision:
        sys.exit(
            f"The database's schema revision is {revision or 'missing'}, and this release needs "
            f"{expected_revision}. Run `sotto migrate`."
        )
    return database


def check_media_directory(media_directory: Path) -> None:
    try:
        media_directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=media_directory).close()
    except OSError as error:
        sys.exit(f"MEDIA_DIRECTORY {media_directory} is not a writable directory: {error.strerror}")
