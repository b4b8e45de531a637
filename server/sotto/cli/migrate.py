from sotto.catalog.revision import renew_revision
from sotto.cli.startup import connect_database, load_database_url
from sotto.database import migrate_database


def migrate() -> None:
    """Create or upgrade the database's tables. Run it after every upgrade."""
    database = connect_database(load_database_url())
    migrate_database(database.engine)
    # A new release may serialise the same records differently.
    with database.session_factory.begin() as session:
        renew_revision(session)
    print("The database is up to date.")
