from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from sotto.orm import Base


def test_migrations_produce_the_schema_of_the_models(database):
    with database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_every_table_is_utf8mb4(session):
    collations = session.scalars(
        text(
            "SELECT DISTINCT table_collation FROM information_schema.tables "
            "WHERE table_schema = DATABASE()"
        )
    )

    assert {collation.split("_")[0] for collation in collations} == {"utf8mb4"}
