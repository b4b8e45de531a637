import pytest
from typer.testing import CliRunner

from dev.server.databases import create_temporary_database
from sotto.cli import cli
from sotto.settings import Settings

UNSET_ENVIRONMENT = {name.upper(): None for name in Settings.model_fields}


def run_command(*arguments, **environment):
    return CliRunner().invoke(cli, arguments, env=UNSET_ENVIRONMENT | environment)


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def serve_environment(settings, monkeypatch):
    monkeypatch.setattr("uvicorn.run", lambda *_, **__: pytest.fail("The server was started."))
    return {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SECRET_KEY": settings.secret_key,
        "MAIL_FROM": "sotto@example.com",
        "SMTP_HOST": "127.0.0.1",
    }


def test_serve_names_every_missing_setting(serve_environment):
    output = run_command("serve").output

    assert [name for name in serve_environment if name not in output] == []


def test_serve_refuses_an_unmigrated_database(serve_environment, empty_database_url):
    result = run_command("serve", **serve_environment | {"DATABASE_URL": empty_database_url})

    assert "Run `sotto migrate`." in result.output


def test_serve_refuses_an_unusable_media_directory(serve_environment, settings):
    settings.media_directory.write_text("A file, not a directory.")

    assert "MEDIA_DIRECTORY" in run_command("serve", **serve_environment).output


def test_migrate_needs_only_the_database_url(database):
    database_url = database.engine.url.render_as_string(hide_password=False)

    assert run_command("migrate", DATABASE_URL=database_url).exit_code == 0


@pytest.mark.parametrize(
    "database_url",
    ["hunter2", "sqlite:///hunter2", "mysql+pymysql://a:hunter2", "mysql+pymysql://a:hunter2@db"],
)
def test_malformed_database_url_is_explained_without_its_password(database_url):
    output = run_command("migrate", DATABASE_URL=database_url).output

    assert "DATABASE_URL: Value error, must have the form" in output
    assert "hunter2" not in output
