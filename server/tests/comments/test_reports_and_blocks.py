import pytest
from sqlalchemy import select

from sotto.comments.models import CommentReport, ReportReason
from tests.visitors import build_comment, get_error


@pytest.fixture
def bens_comment(save, ben, artwork):
    comment = build_comment(artwork, ben.user, "Ben's")
    save(comment)
    return comment


def report_comment(visitor, comment_id):
    return visitor.call("POST", f"/comments/{comment_id}/report", {"reason": "spam"})


def test_repeated_report_is_stored_once(session, ana, bens_comment):
    report_comment(ana, bens_comment.id)
    report_comment(ana, bens_comment.id)

    assert session.scalars(select(CommentReport.reason)).all() == [ReportReason.SPAM]


def test_report_hides_the_comment_from_the_reporter_alone(ana, ben, artwork, bens_comment):
    report_comment(ana, bens_comment.id)

    assert ana.list_comment_bodies(artwork) == []
    assert ben.list_comment_bodies(artwork) == ["Ben's"]


def test_own_comment_cannot_be_reported(ben, bens_comment):
    assert get_error(report_comment(ben, bens_comment.id)) == (400, "self_target")


def test_unknown_comment_cannot_be_reported(ana):
    assert get_error(report_comment(ana, "unknown")) == (404, "comment_not_found")


def test_block_hides_the_authors_comments_in_one_direction(ana, ben, artwork, bens_comment):
    ana.post_comment(artwork, "Ana's")

    ana.call("PUT", f"/blocks/{ben.user.id}")

    assert ana.list_comment_bodies(artwork) == ["Ana's"]
    assert ben.list_comment_bodies(artwork) == ["Ana's", "Ben's"]


def test_repeated_block_is_listed_once(ana, ben):
    ana.call("PUT", f"/blocks/{ben.user.id}")
    ana.call("PUT", f"/blocks/{ben.user.id}")

    expected = [{"userId": ben.user.id, "displayName": "Ben"}]
    assert ana.call("GET", "/blocks").json()["blocks"] == expected


def test_unblocking_shows_the_comments_again(ana, ben, artwork, bens_comment):
    ana.call("PUT", f"/blocks/{ben.user.id}")
    ana.call("DELETE", f"/blocks/{ben.user.id}")

    assert ana.list_comment_bodies(artwork) == ["Ben's"]


def test_blocking_an_unknown_user_is_skipped(ana):
    assert ana.call("PUT", "/blocks/unknown").status_code == 204
    assert ana.call("GET", "/blocks").json()["blocks"] == []


def test_users_cannot_block_themselves(ana):
    assert get_error(ana.call("PUT", f"/blocks/{ana.user.id}")) == (400, "self_target")
