import pytest
from sqlalchemy import event, select
from sqlalchemy.orm.exc import StaleDataError

from sotto.accounts.models import Favourite, User
from sotto.catalog.models import Artwork
from sotto.catalog.revision import get_revision
from sotto.imports.artworks import ArtworkImporter
from sotto.imports.errors import ImportFileError
from sotto.orm import get_utc_now
from tests.factories import build_artwork, build_asset
from tests.imports.source_files import import_source, list_rejections, plan_source

IMPORTER = ArtworkImporter()
HEADER = "Accession Number,Title,Artist\n"
SOURCE = f"{HEADER}A.1,Red Sails,Durand\nA.2,Swell,Núñez\n"


def list_artworks(session):
    return session.scalars(select(Artwork).order_by(Artwork.accession_number)).all()


def test_new_artworks_are_drafts_with_their_own_codes(session):
    import_source(session, IMPORTER, SOURCE)

    first, second = list_artworks(session)
    assert (first.title, first.artist, first.is_published) == ("Red Sails", "Durand", False)
    assert first.qr_code != second.qr_code


def test_published_artworks_reach_the_app(session, client):
    import_source(session, IMPORTER, SOURCE)
    client.get("/sync")

    import_source(session, IMPORTER, SOURCE, should_publish=True)

    assert {work["title"] for work in client.get("/sync").json()["artworks"]} == {
        "Red Sails",
        "Swell",
    }


def test_an_import_never_publishes_an_app_only_draft(session, save):
    artwork = build_artwork(accession_number="A.1", exclusive=True, is_published=False)
    save(artwork)

    import_source(session, IMPORTER, SOURCE, should_publish=True)

    assert not artwork.is_published


def test_a_second_import_changes_nothing(session):
    import_source(session, IMPORTER, SOURCE)
    revision = get_revision(session)

    plan = import_source(session, IMPORTER, SOURCE)

    assert (plan.write_count, plan.unchanged_count) == (0, 2)
    assert get_revision(session) == revision
    assert [artwork.version for artwork in list_artworks(session)] == [1, 1]


def test_an_update_keeps_what_the_file_lacks(session, save):
    image = build_asset()
    artwork = build_artwork(accession_number="A.1", artist="Durand", body="Boats.", image=image)
    user = User(email="ana@example.com", display_name="Ana")
    save(artwork, user)
    save(Favourite(user_id=user.id, artwork_id=artwork.id, is_saved=True, changed_at=get_utc_now()))
    code = artwork.qr_code

    import_source(session, IMPORTER, f"{HEADER}a.1,Evening Sails,\n")

    assert (artwork.title, artwork.artist, artwork.body) == ("Evening Sails", "Durand", "Boats.")
    assert (artwork.accession_number, artwork.qr_code, artwork.image) == ("A.1", code, image)
    assert artwork.is_published
    assert session.scalars(select(Favourite.artwork_id)).all() == [artwork.id]


def test_an_edit_that_began_before_an_import_cannot_overwrite_it(session, save, database):
    artwork = build_artwork(accession_number="A.1")
    save(artwork)
    with database.session_factory() as import_session:
        import_source(import_session, IMPORTER, SOURCE)

    artwork.artist = "Someone else"

    with pytest.raises(StaleDataError):
        session.commit()


def test_a_line_break_inside_a_cell_stays_in_its_row(session):
    import_source(session, IMPORTER, 'Accession,Title,Description\n1,"Red\nSails","One.\r\nTwo."')

    [artwork] = list_artworks(session)
    assert (artwork.title, artwork.body) == ("Red Sails", "One.\nTwo.")


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        ("A.3,Sails, Red,Durand", "The header has 3 cells, but this row has 4."),
        ("A.3,Sails, Red,", "The header has 3 cells, but this row has 4."),
        (",Regatta,Durand", "Accession number is empty."),
        ("2.01E+11,Regatta,Durand", "Accession number is “2.01E+11”, so a spreadsheet has"),
        ("A.3,,Durand", "A new artwork needs a title."),
        ("a.1,Regatta,Durand", "Accession number “a.1” is also in row 2, with other details."),
        (f"A.3,{'x' * 1001},", "Title has 1,001 characters, and the limit is 1,000."),
        ("A.3,Regatta,#N/A", "Artist holds the spreadsheet error #N/A."),
    ],
    ids=lambda value: value[:30],
)
def test_a_bad_row_is_rejected_with_its_number_and_cause(session, row, reason):
    [rejection] = list_rejections(plan_source(session, IMPORTER, f"{SOURCE}\n{row}"))

    assert rejection.startswith(f"5: {reason}")


def test_an_identical_repeated_row_is_imported_once(session):
    import_source(session, IMPORTER, f"{SOURCE}A.1,Red Sails,Durand")

    assert len(list_artworks(session)) == 2


def test_one_rejected_row_cancels_the_import(session):
    with pytest.raises(ImportFileError, match="Nothing was imported"):
        import_source(session, IMPORTER, f"{SOURCE},Regatta,Durand")

    assert list_artworks(session) == []


def test_a_clash_while_saving_undoes_the_rows_before_it(session, save, monkeypatch):
    artwork = build_artwork(accession_number="A.1", title="Old title")
    save(artwork)
    code = artwork.qr_code
    monkeypatch.setattr("sotto.imports.artworks.generate_artwork_code", lambda is_exclusive: code)

    with pytest.raises(ImportFileError, match="Nothing was imported"):
        import_source(session, IMPORTER, SOURCE)

    assert session.scalars(select(Artwork.title)).all() == ["Old title"]


def test_the_statement_count_does_not_grow_with_the_rows(session, database):
    statements = []
    event.listen(database.engine, "before_cursor_execute", lambda *_: statements.append(None))

    def count_statements(row_count, title):
        statements.clear()
        rows = "".join(f"{index},{title},\n" for index in range(row_count))
        import_source(session, IMPORTER, HEADER + rows)
        return len(statements)

    count_statements(1, "First")
    assert count_statements(2, "Second") == count_statements(200, "Third")
