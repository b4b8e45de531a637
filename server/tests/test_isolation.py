from sotto.catalog.revision import get_revision, renew_revision
from sotto.database import begin_read_committed


def sees_concurrent_commit(connection, database):
    initial_revision = get_revision(connection)
    with database.session_factory.begin() as session:
        renew_revision(session)
    return get_revision(connection) != initial_revision


def test_read_committed_transaction_sees_a_concurrent_commit(database):
    with database.engine.connect() as connection:
        begin_read_committed(connection)

        assert sees_concurrent_commit(connection, database)


def test_read_committed_ends_with_its_transaction(database):
    with database.engine.connect() as connection:
        begin_read_committed(connection)
        connection.rollback()

        assert not sees_concurrent_commit(connection, database)
