import pytest
from sqlalchemy import select

from sotto.comments.models import Comment, CommentReport, CommentStatus, FilteredWord, ReportReason
from tests.visitors import build_comment, get_error

MARKUP = "<script>alert(1)</script>"
WORD_FILTER_URL = "/admin/comments/word-filter"


@pytest.fixture
def comment(save, ana, artwork):
    comment = build_comment(artwork, ana.user, "Cheap prints")
    save(comment)
    return comment


@pytest.fixture
def reported_comment(save, ben, comment):
    save(CommentReport(user_id=ben.user.id, comment_id=comment.id, reason=ReportReason.SPAM))
    return comment


def read_reported_list(staff_client):
    return staff_client.get("/admin/comments?filter=reported").text


def test_reported_comment_is_listed_before_newer_ones(staff_client, ben, artwork, reported_comment):
    ben.post_comment(artwork, "Newer comment")

    html = staff_client.get("/admin/comments").text

    assert html.index("Reported as spam") < html.index("Cheap prints") < html.index("Newer comment")


def test_dashboard_shows_reported_comments(staff_client, reported_comment):
    assert "Cheap prints" in staff_client.get("/admin/").text


def test_hidden_comment_disappears_for_other_visitors(staff_client, ben, artwork, comment):
    staff_client.submit(f"/admin/comments/{comment.id}/hide")

    assert ben.list_comment_bodies(artwork) == []


def test_restored_comment_is_visible_again(staff_client, ben, artwork, comment):
    staff_client.submit(f"/admin/comments/{comment.id}/hide")
    staff_client.submit(f"/admin/comments/{comment.id}/restore")

    assert ben.list_comment_bodies(artwork) == ["Cheap prints"]


@pytest.mark.parametrize("action", ["hide", "dismiss-reports"])
def test_review_removes_the_comment_from_the_reported_list(staff_client, reported_comment, action):
    staff_client.submit(f"/admin/comments/{reported_comment.id}/{action}")

    assert "Nothing to review" in read_reported_list(staff_client)


def test_same_reporter_cannot_reopen_dismissed_reports(staff_client, ben, reported_comment):
    staff_client.submit(f"/admin/comments/{reported_comment.id}/dismiss-reports")
    ben.call("POST", f"/comments/{reported_comment.id}/report", {})

    assert "Nothing to review" in read_reported_list(staff_client)


def test_comment_that_its_author_deleted_cannot_be_restored(staff_client, session, ana, comment):
    ana.call("DELETE", f"/comments/{comment.id}")

    response = staff_client.submit(f"/admin/comments/{comment.id}/restore")

    assert "That comment has been deleted." in response.text
    assert session.scalar(select(Comment.status)) == CommentStatus.DELETED


def test_action_returns_to_the_same_search(staff_client, comment):
    response = staff_client.submit(f"/admin/comments/{comment.id}/hide?q=prints&page=1")

    assert response.url.raw_path == b"/admin/comments?q=prints&page=1"


def test_search_matches_the_authors_name(staff_client, ben, artwork, comment):
    ben.post_comment(artwork, "Fine brushwork")

    html = staff_client.get("/admin/comments?q=ben").text

    assert ("Fine brushwork" in html, "Cheap prints" in html) == (True, False)


def test_anonymised_comment_is_listed(staff_client, ana, comment):
    ana.call("DELETE", "/me")

    assert "Former visitor" in staff_client.get("/admin/comments").text


@pytest.mark.parametrize(
    "url", ["/admin/", "/admin/comments", "/admin/comments/stopped", WORD_FILTER_URL]
)
def test_markup_stays_text(staff_client, save, ana, reported_comment, url):
    reported_comment.body = ana.user.display_name = MARKUP
    ana.user.can_comment = False
    save(FilteredWord(text=MARKUP))

    html = staff_client.get(url).text

    assert (MARKUP in html, "&lt;script&gt;" in html) == (False, True)


def test_stopped_visitor_cannot_comment(staff_client, ana, artwork):
    staff_client.submit(f"/admin/comments/stopped/{ana.user.id}")

    assert get_error(ana.post_comment(artwork)) == (403, "commenting_disabled")


def test_stopped_visitor_is_listed_with_a_way_back(staff_client, ana):
    staff_client.submit(f"/admin/comments/stopped/{ana.user.id}")

    assert f"/{ana.user.id}/allow" in staff_client.get("/admin/comments/stopped").text


def test_allowed_visitor_can_comment_again(staff_client, ana, artwork):
    staff_client.submit(f"/admin/comments/stopped/{ana.user.id}")
    staff_client.submit(f"/admin/comments/stopped/{ana.user.id}/allow")

    assert ana.post_comment(artwork).is_success


def test_stopping_a_deleted_account_is_explained(staff_client):
    response = staff_client.submit("/admin/comments/stopped/unknown")

    assert "That account has been deleted." in response.text


def test_each_line_is_added_to_the_filter_once(staff_client, session, save):
    save(FilteredWord(text="casino"))

    staff_client.submit(WORD_FILTER_URL, {"words": "Casino\r\n\r\n free  followers \r\ncasino"})

    assert sorted(session.scalars(select(FilteredWord.text))) == ["casino", "free followers"]


@pytest.mark.parametrize("invalid_line", ["!!!", "x" * 101])
def test_invalid_line_adds_nothing_and_keeps_the_text(staff_client, session, invalid_line):
    response = staff_client.submit(WORD_FILTER_URL, {"words": f"casino\n{invalid_line}"})

    assert f"casino\n{invalid_line}</textarea>" in response.text
    assert session.scalar(select(FilteredWord)) is None


def test_removed_word_is_allowed_again(staff_client, save, ana, artwork):
    word = FilteredWord(text="casino")
    save(word)

    staff_client.submit(f"{WORD_FILTER_URL}/{word.id}/delete")

    assert ana.post_comment(artwork, "Like a casino at night.").is_success
