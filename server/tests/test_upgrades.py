"""Rows that an earlier schema stored must survive `sotto migrate`."""

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import select, text

from dev.server.databases import create_temporary_database
from sotto.accounts.models import SearchEntry
from sotto.database import Database, migrate_database


@pytest.fixture
def initial_database():
    with create_temporary_database() as url:
        database = Database(url)
        config = Config(attributes={"engine": database.engine})
        config.set_main_option("script_location", "sotto:migrations")
        command.upgrade(config, "0001")
        yield database
        database.engine.dispose()


def test_upgrade_keeps_only_the_searches_that_were_not_deleted(initial_database):
    with initial_database.engine.begin() as connection:
        connection.execute(
            text("INSERT INTO users VALUES ('ada', 'ada@example.com', 'Ada', NULL, TRUE, NOW())")
        )
        connection.execute(
            text(
                "INSERT INTO search_entries (user_id, query_hash, query, is_deleted, changed_at) "
                "VALUES ('ada', 'a', 'kept', FALSE, NOW()), ('ada', 'b', 'deleted', TRUE, NOW())"
            )
        )

    migrate_database(initial_database.engine)

    with initial_database.session_factory() as session:
        assert [entry.query for entry in session.scalars(select(SearchEntry))] == ["kept"]
