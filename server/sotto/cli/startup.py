"""Start-up checks that end a command with one line that says what to fix."""

import sys

from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, OperationalError

from sotto.database import Database
from sotto.settings import Settings


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit(f"Invalid configuration. {'; '.join(problems)}")


def connect_database(database_url: str) -> Database:
    try:
        database = Database(database_url)
    except (ArgumentError, ModuleNotFoundError):
        sys.exit("DATABASE_URL must have the form mysql+pymysql://user:password@host/database.")
    try:
        database.engine.connect().close()
    except OperationalError as error:
        sys.exit(
            f"Cannot connect to {database.engine.url}: start MySQL there, "
            f"or set DATABASE_URL to its address. {error.orig}"
        )
    return database
