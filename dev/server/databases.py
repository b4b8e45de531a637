"""Creation and removal of development and test databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url, text

from sotto.cli.startup import connect_database

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/sotto_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL or its default, with `database_name` in place of its database."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=database_name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4")


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE IF EXISTS {name}")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Provide the URL of an empty database, and drop it afterwards."""
    database_url = get_database_url(f"sotto_test_{uuid4().hex[:8]}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def _execute_on_server(database_url: str, statement: str) -> None:
    url = make_url(database_url)
    engine = connect_database(url.set(database="").render_as_string(hide_password=False)).engine
    name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.begin() as connection:
        connection.execute(text(statement.format(name=name)))
    engine.dispose()
