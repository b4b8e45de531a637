import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from sotto.accounts.models import Membership
from sotto.catalog.models import Artwork
from sotto.cli import cli

ARTWORKS = "Accession,Title\nA.1,Red Sails\n"


@pytest.fixture
def run_command(settings, tmp_path, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)

    def run_with_file(command, text, *options, env=None):
        path = tmp_path / "export.csv"
        path.write_text(text, encoding="utf-8")
        return CliRunner().invoke(cli, [command, str(path), *options], env=env)

    return run_with_file


def test_import_artworks_publishes_and_reports_its_counts(run_command, session):
    result = run_command("import-artworks", ARTWORKS, "--publish")

    assert (result.exit_code, result.stdout) == (0, "1 added, 0 changed, 0 unchanged.\n")
    assert session.scalars(select(Artwork)).one().is_published


def test_a_terminal_gets_a_progress_bar(run_command, session):
    result = run_command("import-artworks", ARTWORKS, env={"TTY_COMPATIBLE": "1"})

    assert "Saving" in result.stderr
    assert "100%" in result.stderr


def test_a_dry_run_prints_the_changes_and_saves_nothing(run_command, session):
    run_command("import-artworks", ARTWORKS)

    result = run_command("import-artworks", "Accession,Title\nA.1,Swell\nA.2,Regatta", "--dry-run")

    assert "Add A.2 | Regatta" in result.stdout
    assert "Change A.1: Title “Red Sails” to “Swell”" in result.stdout
    assert session.scalars(select(Artwork.title)).all() == ["Red Sails"]


def test_a_rejected_row_fails_the_command(run_command, session):
    result = run_command("import-artworks", f"{ARTWORKS},Swell")

    assert result.exit_code == 1
    assert "Row 3: Accession number is empty." in result.stderr
    assert session.scalars(select(Artwork)).all() == []


def test_an_unknown_key_header_is_reported_with_the_option_that_names_it(run_command, session):
    result = run_command("import-artworks", "Ref,Title\nA.1,Swell")

    assert result.exit_code == 1
    assert "--column accession_number=HEADER" in result.output


def test_the_column_option_maps_an_unknown_header(run_command, session):
    run_command("import-artworks", "Ref,Title\nA.1,Swell", "--column", "accession_number=ref")

    assert session.scalars(select(Artwork.accession_number)).all() == ["A.1"]


def test_import_members_takes_the_date_order(run_command, session):
    text = "Email,Tier,Number,Expiry\nana@example.com,Friend,1,01/02/2030"

    run_command("import-members", text, "--date-order", "month-first")

    assert session.scalars(select(Membership)).one().expires_on.isoformat() == "2030-01-02"
