from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from sotto.comments.models import FilteredWord
from tests.factories import build_artwork
from tests.visitors import create_visitor, get_error

COMMENT_ID = str(uuid4())


def test_acceptance_check_8_a_501_character_comment_is_blocked(ana, artwork):
    assert get_error(ana.post_comment(artwork, "x" * 501)) == (422, "comment_length")


def test_acceptance_check_8_a_20_character_comment_appears_at_the_top(ana, ben, artwork):
    ben.post_comment(artwork, "Earlier")
    ana.post_comment(artwork, "x" * 20)

    assert ben.list_comment_bodies(artwork) == ["x" * 20, "Earlier"]


def test_length_is_counted_in_code_points_after_trimming(ana, artwork):
    ana.post_comment(artwork, f" \n{'🎨' * 500}\u00a0")

    assert ana.list_comment_bodies(artwork) == ["🎨" * 500]


@pytest.mark.parametrize("body", ["", " \n\t", "\ufeff\u3000"])
def test_body_that_javascript_trims_to_nothing_is_refused(ana, artwork, body):
    assert get_error(ana.post_comment(artwork, body)) == (422, "comment_length")


def test_characters_that_javascript_does_not_trim_are_kept(ana, artwork):
    assert ana.post_comment(artwork, "\x85a\x1f").json()["body"] == "\x85a\x1f"


def test_second_comment_within_30_seconds_names_the_wait(clock, ana, artwork):
    ana.post_comment(artwork)
    clock.shift(12)

    response = ana.post_comment(artwork)

    assert get_error(response) == (429, "comment_too_soon")
    assert response.json()["retryAfterSec"] == 18


def test_second_comment_after_30_seconds_is_accepted(clock, ana, artwork):
    ana.post_comment(artwork)
    clock.shift(30)

    assert ana.post_comment(artwork).is_success


def test_interval_applies_per_user_and_artwork(save, ana, ben, artwork):
    other_artwork = build_artwork()
    save(other_artwork)
    ana.post_comment(artwork)

    assert ana.post_comment(other_artwork).is_success
    assert ben.post_comment(artwork).is_success


def test_deleting_a_comment_does_not_reset_the_interval(clock, ana, artwork):
    ana.post_comment(artwork, comment_id=COMMENT_ID)
    ana.call("DELETE", f"/comments/{COMMENT_ID}")

    assert get_error(ana.post_comment(artwork)) == (429, "comment_too_soon")


def test_concurrent_requests_post_one_comment_per_user(client, session, clock, artwork):
    visitors = [create_visitor(client, session, f"Visitor{index}") for index in range(8)]

    with ThreadPoolExecutor(32) as executor:
        responses = list(executor.map(lambda item: item.post_comment(artwork), visitors * 4))

    assert sorted(response.status_code for response in responses) == [201] * 8 + [429] * 24


def test_retry_returns_the_same_comment(ana, artwork):
    first_response = ana.post_comment(artwork, comment_id=COMMENT_ID)

    assert ana.post_comment(artwork, comment_id=COMMENT_ID).json() == first_response.json()
    assert len(ana.list_comment_bodies(artwork)) == 1


def test_retry_does_not_restore_a_deleted_comment(ana, artwork):
    ana.post_comment(artwork, comment_id=COMMENT_ID)
    ana.call("DELETE", f"/comments/{COMMENT_ID}")

    assert ana.post_comment(artwork, comment_id=COMMENT_ID).json()["status"] == "deleted"
    assert ana.list_comment_bodies(artwork) == []


def test_id_of_another_users_comment_is_refused(ana, ben, artwork):
    ana.post_comment(artwork, comment_id=COMMENT_ID)

    response = ben.post_comment(artwork, comment_id=COMMENT_ID)

    assert get_error(response) == (409, "comment_id_conflict")


def test_another_users_comment_cannot_be_deleted(ana, ben, artwork):
    ana.post_comment(artwork, comment_id=COMMENT_ID)

    assert get_error(ben.call("DELETE", f"/comments/{COMMENT_ID}")) == (404, "comment_not_found")


def test_deletion_can_be_repeated(ana, artwork):
    ana.post_comment(artwork, comment_id=COMMENT_ID)
    ana.call("DELETE", f"/comments/{COMMENT_ID}")

    assert ana.call("DELETE", f"/comments/{COMMENT_ID}").status_code == 204


def test_stopped_user_cannot_comment(client, session, artwork):
    visitor = create_visitor(client, session, can_comment=False)

    assert get_error(visitor.post_comment(artwork)) == (403, "commenting_disabled")


@pytest.mark.parametrize(
    ("filtered_word", "body"),
    [
        ("casino", "Visit my CASÍNO!"),
        ("casino", "cas\u200bino"),
        ("free followers", "Free\nfollowers here"),
        ("赌场", "欢迎来赌场玩"),
    ],
)
def test_filtered_word_is_refused_in_any_spelling(save, ana, artwork, filtered_word, body):
    save(FilteredWord(text=filtered_word))

    assert get_error(ana.post_comment(artwork, body)) == (400, "comment_filtered")


def test_filtered_word_inside_another_word_is_accepted(save, ana, artwork):
    save(FilteredWord(text="ass"))

    assert ana.post_comment(artwork, "Better than Picasso.").is_success


def test_locked_work_accepts_no_comment(ana, exclusive_artwork):
    assert get_error(ana.post_comment(exclusive_artwork)) == (404, "artwork_not_found")
