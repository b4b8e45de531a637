import pytest

from sotto.comments.models import CommentStatus
from sotto.orm import get_utc_now
from tests.factories import build_artwork
from tests.visitors import build_comment, get_comment_bodies, get_error


def get_page(client, artwork_id, cursor=None, headers=None):
    params = {"cursor": cursor} if cursor else None
    return client.get(f"/artworks/{artwork_id}/comments", params=params, headers=headers)


def test_pages_contain_each_comment_once_despite_equal_times_and_new_comments(
    client, save, ana, ben, artwork
):
    created_at = get_utc_now()
    bodies = [f"Comment {index}" for index in range(25)]
    save(*(build_comment(artwork, ana.user, body, created_at=created_at) for body in bodies))

    first_page = get_page(client, artwork.id)
    ben.post_comment(artwork)
    last_page = get_page(client, artwork.id, first_page.json()["nextCursor"])

    assert sorted(get_comment_bodies(first_page) + get_comment_bodies(last_page)) == sorted(bodies)
    assert last_page.json()["nextCursor"] is None


def test_invalid_cursor_is_refused(client, artwork):
    assert get_error(get_page(client, artwork.id, "9" * 30)) == (422, "invalid_request")


def test_comment_never_exposes_an_email(client, ana, artwork):
    responses = [ana.post_comment(artwork), get_page(client, artwork.id)]

    assert not any("@" in response.text for response in responses)


def test_hidden_comment_is_visible_to_its_author_alone(client, save, ana, ben, artwork):
    save(build_comment(artwork, ana.user, "Hidden", status=CommentStatus.HIDDEN))

    assert ana.list_comment_bodies(artwork) == ["Hidden"]
    assert ben.list_comment_bodies(artwork) == []
    assert get_comment_bodies(get_page(client, artwork.id)) == []


@pytest.mark.parametrize("fields", [{"is_published": False}, {"exclusive": True}])
def test_draft_or_locked_work_looks_like_an_unknown_one(client, save, fields):
    artwork = build_artwork(**fields)
    save(artwork)

    response = get_page(client, artwork.id)

    assert (response.status_code, response.text) == (404, get_page(client, "unknown").text)


def test_guest_reads_an_exclusive_works_comments_with_its_code(client, exclusive_artwork):
    headers = {"X-Artwork-Code": exclusive_artwork.qr_code}

    assert get_page(client, exclusive_artwork.id, headers=headers).is_success


def test_code_of_another_work_gives_no_access(client, artwork, exclusive_artwork):
    headers = {"X-Artwork-Code": artwork.qr_code}

    assert get_page(client, exclusive_artwork.id, headers=headers).status_code == 404


def test_unlock_gives_access_to_its_account_alone(ana, ben, exclusive_artwork):
    ana.send_unlocks(exclusive_artwork.qr_code)
    path = f"/artworks/{exclusive_artwork.id}/comments"

    assert [visitor.call("GET", path).status_code for visitor in (ana, ben)] == [200, 404]
