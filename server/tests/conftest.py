import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.server.databases import create_temporary_database
from dev.server.settings import build_development_settings
from sotto.app import create_app
from sotto.assistant.factory import create_knowledge_service
from sotto.database import Database, migrate_database
from sotto.orm import Base
from tests.fake_mailer import FakeMailer

pytest_plugins = ["tests.staff_fixtures", "tests.visitor_fixtures"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=25)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        engine = Database(url).engine
        migrate_database(engine)
        engine.dispose()
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return build_development_settings(database_url=database_url, media_directory=tmp_path / "media")


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def app(settings, mailer):
    app = create_app(settings, mailer, create_knowledge_service(settings))
    yield app
    with app.state.database.engine.begin() as connection:
        connection.execute(text("SET FOREIGN_KEY_CHECKS = 0"))
        for table in Base.metadata.tables.values():
            connection.execute(table.delete())
    app.state.database.engine.dispose()


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def client(app):
    with TestClient(app, base_url="https://testserver") as client:
        yield client


@pytest.fixture
def session(database):
    with database.session_factory() as session:
        yield session


@pytest.fixture
def save(session):
    """Commit the given records, and any change to those saved earlier."""

    def save_records(*records):
        session.add_all(records)
        session.commit()

    return save_records
