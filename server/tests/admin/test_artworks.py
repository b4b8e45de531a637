import pytest

from sotto.catalog.codes import EXCLUSIVE_CODE_LENGTH, PUBLIC_CODE_LENGTH, hash_artwork_code
from tests.factories import build_artwork, build_stop, build_tour


@pytest.fixture
def artwork(save):
    artwork = build_artwork(accession_number="1931.4")
    save(artwork)
    return artwork


@pytest.fixture
def artwork_form(artwork, open_form):
    return open_form(f"/admin/artworks/{artwork.id}")


def test_new_artwork_gets_a_code(open_form, fetch_catalog):
    open_form("/admin/artworks/new").submit({"title": "Red Sails"}, action="publish")

    assert len(fetch_catalog()["artworks"][0]["qrCode"]) == PUBLIC_CODE_LENGTH


def test_editing_keeps_the_code(artwork, artwork_form, fetch_catalog):
    artwork_form.submit({"title": "Blue Sails"})

    expected = {"title": "Blue Sails", "qrCode": artwork.qr_code}
    assert expected.items() <= fetch_catalog()["artworks"][0].items()


def test_making_a_work_app_only_issues_a_code(session, artwork, artwork_form, upload_image):
    artwork_form.submit({"exclusive": "y", "image": upload_image()})

    session.refresh(artwork)
    assert len(artwork.qr_code) == EXCLUSIVE_CODE_LENGTH


def test_making_a_work_app_only_asks_for_a_reprint(artwork_form, upload_image):
    page = artwork_form.submit({"exclusive": "y", "image": upload_image()})

    assert "Print a new label" in page.text


@pytest.mark.parametrize("size", [(64, 48), (4, 4)])
def test_app_only_work_gets_a_silhouette(artwork_form, upload_image, fetch_catalog, size):
    artwork_form.submit({"exclusive": "y", "image": upload_image(size=size)})

    assert fetch_catalog()["artworks"][0]["silhouetteUrl"].endswith(".webp")


def test_editing_an_app_only_work_keeps_its_code(save, open_form, upload_image, fetch_catalog):
    artwork = build_artwork(exclusive=True)
    save(artwork)

    page = open_form(f"/admin/artworks/{artwork.id}").submit({"image": upload_image()})

    assert "Saved." in page.text
    assert fetch_catalog()["artworks"][0]["qrCodeHash"] == hash_artwork_code(artwork.qr_code)


def test_work_with_a_stop_cannot_become_app_only(save, artwork, artwork_form):
    save(build_tour(stops=[build_stop(title="Sails at dawn", artwork=artwork)]))

    assert "First remove it from “Sails at dawn”." in artwork_form.submit({"exclusive": "y"}).text


def test_duplicate_accession_number_names_the_other_work(artwork, open_form):
    page = open_form("/admin/artworks/new").submit({"title": "Copy", "accession_number": "1931.4 "})

    assert "“Red Sails” already has this accession number." in page.text


@pytest.mark.parametrize("path", ["/admin/artworks", "/admin/artworks/options"])
@pytest.mark.parametrize("search_text", ["cezanne apples", "ab.12", "100%"])
def test_search_ignores_case_and_accents_and_has_no_wildcards(
    staff_client, save, path, search_text
):
    save(
        build_artwork(title="Apples, 100%", artist="Cézanne", accession_number="AB.12"),
        build_artwork(title="Pears, 1000"),
    )

    html = staff_client.get(path, params={"q": search_text}).text

    assert ("Apples" in html, "Pears" in html) == (True, False)


@pytest.mark.parametrize(
    ("page_number", "expected_title"), [(1, "Study 00"), (2, "Study 25"), (10**30, "Study 25")]
)
def test_list_is_paged(staff_client, save, page_number, expected_title):
    save(*(build_artwork(title=f"Study {index:02}") for index in range(26)))

    html = staff_client.get("/admin/artworks", params={"page": page_number}).text

    assert [title for title in ("Study 00", "Study 25") if title in html] == [expected_title]
