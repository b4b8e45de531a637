from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from sotto.accounts.models import Membership
from sotto.app import create_app
from sotto.catalog.models import Artwork
from sotto.imports.models import ImportUpload
from sotto.imports.uploads import UPLOAD_LIFETIME
from sotto.orm import get_utc_now
from tests.admin.staff_client import StaffClient, find_input_value
from tests.factories import build_artwork

ARTWORKS = "Accession,Title\nA.1,Red Sails\nA.2,Swell\n"


def upload_file(client, content, importer="artworks", file_name="export.csv"):
    return client.submit(
        "/admin/imports", {"importer": importer}, files={"file": (file_name, content)}
    )


def open_preview(client, content, query="", importer="artworks"):
    return client.get(f"{upload_file(client, content, importer).url}/preview?{query}")


def apply_preview(client, preview):
    url = str(preview.url).replace("/preview", "/apply")
    return client.submit(url, {"fingerprint": find_input_value(preview.text, "fingerprint")})


def list_titles(session):
    session.rollback()
    return session.scalars(select(Artwork.title).order_by(Artwork.title)).all()


def count_uploads(session):
    return session.scalar(select(func.count()).select_from(ImportUpload))


def test_an_upload_opens_with_its_recognised_columns_selected(staff_client):
    response = upload_file(staff_client, ARTWORKS)

    assert '<option selected value="0">A · Accession</option>' in response.text
    assert '<option selected value="1">B · Title</option>' in response.text


def test_a_preview_saves_nothing(staff_client, session):
    preview = open_preview(staff_client, ARTWORKS)

    assert "Red Sails" in preview.text
    assert list_titles(session) == []


def test_applying_saves_the_rows(staff_client, session):
    response = apply_preview(staff_client, open_preview(staff_client, ARTWORKS))

    assert "2 added, 0 changed, 0 unchanged." in response.text
    assert list_titles(session) == ["Red Sails", "Swell"]


def test_applying_discards_the_upload(staff_client, session):
    apply_preview(staff_client, open_preview(staff_client, ARTWORKS))

    assert count_uploads(session) == 0


def test_the_chosen_columns_and_options_are_applied(staff_client, session):
    query = "accession_number=1&title=0&artist=&year=&medium=&body=&should_publish=y"

    apply_preview(staff_client, open_preview(staff_client, "Name,Ref\nSwell,A.2", query))

    artwork = session.scalars(select(Artwork)).one()
    assert (artwork.accession_number, artwork.title, artwork.is_published) == ("A.2", "Swell", True)


def test_members_are_imported_in_the_chosen_date_order(staff_client, session):
    content = "Email,Tier,Number,Expiry\nana@example.com,Friend,1,01/02/2030"
    query = "email=0&tier=1&member_no=2&expires_on=3&date_order=day-first"

    apply_preview(staff_client, open_preview(staff_client, content, query, importer="members"))

    assert session.scalars(select(Membership)).one().expires_on.isoformat() == "2030-02-01"


def test_another_worker_can_apply_the_import(app, staff_client, settings, mailer, session):
    preview = open_preview(staff_client, ARTWORKS)

    with StaffClient(create_app(settings, mailer, app.state.knowledge_service)) as other_client:
        other_client.sign_in()
        apply_preview(other_client, preview)

    assert list_titles(session) == ["Red Sails", "Swell"]


def test_an_edit_after_the_preview_is_not_overwritten(staff_client, session, save):
    artwork = build_artwork(accession_number="A.1", title="Red Sails")
    save(artwork)
    preview = open_preview(staff_client, ARTWORKS)
    artwork.title = "Evening Sails"
    save()

    response = apply_preview(staff_client, preview)

    assert "changed after your preview" in response.text
    assert "<del>Evening Sails</del>" in response.text
    assert list_titles(session) == ["Evening Sails"]


def test_a_second_submission_is_told_that_the_import_is_finished(staff_client):
    preview = open_preview(staff_client, ARTWORKS)
    apply_preview(staff_client, preview)

    assert "already finished" in apply_preview(staff_client, preview).text


def test_a_rejected_row_is_shown_and_cannot_be_applied(staff_client):
    preview = open_preview(staff_client, f"{ARTWORKS},Regatta")

    assert "Accession number is empty." in preview.text
    assert "/apply" not in preview.text


def test_a_long_preview_has_pages(staff_client):
    content = "Accession,Title\n" + "".join(f"{index},Work {index}.\n" for index in range(30))

    last_page = open_preview(staff_client, content, "page=99")

    assert "Work 29." in last_page.text
    assert "Work 0." not in last_page.text


@pytest.mark.parametrize("query", ["accession_number=", "accession_number=7", "accession_number=x"])
def test_an_invalid_column_choice_returns_to_the_form(staff_client, query):
    response = open_preview(staff_client, ARTWORKS, query)

    assert response.status_code == 422
    assert "Which column holds what?" in response.text


def test_an_unreadable_file_gets_its_message_beside_the_field(staff_client):
    response = upload_file(staff_client, "Accession,Title\n1,Café".encode("cp1252"))

    assert response.status_code == 422
    assert "Row 2 is not text in the UTF-8 encoding" in response.text


def test_an_upload_without_a_file_asks_for_one(staff_client):
    assert "Choose a file." in staff_client.submit("/admin/imports", {"importer": "members"}).text


def test_markup_in_a_file_stays_text(staff_client):
    markup = "<img src=x onerror=alert(1)>"
    content = f"Accession,Title,{markup}\n1,{markup},x"

    columns_page = upload_file(staff_client, content, file_name=f"{markup}.csv")
    preview = staff_client.get(f"{columns_page.url}/preview")

    for response in (columns_page, preview):
        assert "&lt;img src=x" in response.text
        assert markup not in response.text


def test_cancelling_discards_the_upload(staff_client, session):
    staff_client.submit(f"{upload_file(staff_client, ARTWORKS).url}/cancel")

    assert count_uploads(session) == 0


def test_an_abandoned_upload_is_deleted_by_the_next_one(staff_client, session):
    upload_file(staff_client, ARTWORKS)

    with time_machine.travel(get_utc_now() + UPLOAD_LIFETIME + timedelta(seconds=1)):
        staff_client.sign_in()
        upload_file(staff_client, ARTWORKS)

    assert count_uploads(session) == 1
