from concurrent.futures import ThreadPoolExecutor
from itertools import permutations

from sqlalchemy import select

from sotto.comments.models import CommentReport, ReportReason, UserBlock
from sotto.orm import Base
from tests.visitors import build_comment, build_membership, create_visitor, format_minute


def test_deletion_unlinks_a_paid_membership_and_keeps_it(session, save, ana):
    membership = build_membership()
    save(membership)

    ana.call("DELETE", "/me")

    session.refresh(membership)
    assert membership.email is None


def test_deletion_leaves_no_row_with_the_user_id_or_email(
    session, save, ana, ben, artwork, exclusive_artwork
):
    bens_comment = build_comment(artwork, ben.user)
    save(build_membership(), bens_comment)
    search_entry = {"query": "sails", "createdAt": format_minute(0)}
    responses = [
        ana.change_favourite(artwork),
        ana.send_unlocks(exclusive_artwork.qr_code),
        ana.post_comment(artwork),
        ana.call("PUT", "/search-history", {"entries": [search_entry], "deletions": []}),
        ana.call("POST", f"/comments/{bens_comment.id}/report", {}),
        ana.call("PUT", f"/blocks/{ben.user.id}"),
        ben.call("PUT", f"/blocks/{ana.user.id}"),
        ana.call("DELETE", "/me"),
    ]

    assert all(response.is_success for response in responses)
    for table in Base.metadata.tables.values():
        stored_text = str(session.execute(select(table)).all())
        assert ana.user.id not in stored_text
        assert ana.user.email not in stored_text


def test_deletion_anonymises_comments(ana, ben, artwork):
    ana.post_comment(artwork)

    ana.call("DELETE", "/me")

    [comment] = ben.call("GET", f"/artworks/{artwork.id}/comments").json()["comments"]
    assert (comment["userId"], comment["displayName"]) == (None, "Former visitor")


def test_deletion_can_include_the_users_comments(ana, ben, artwork):
    ana.post_comment(artwork, "Ana's")
    ben.post_comment(artwork, "Ben's")

    ana.call("DELETE", "/me?deleteComments=true")

    assert ben.list_comment_bodies(artwork) == ["Ben's"]


def test_concurrent_deletions_succeed_for_users_who_blocked_and_reported_each_other(
    client, session, save, artwork
):
    visitors = [create_visitor(client, session, f"Visitor{index}") for index in range(10)]
    comments = [build_comment(artwork, visitor.user) for visitor in visitors]
    save(*comments)
    for own, other in permutations(comments, 2):
        session.add(UserBlock(user_id=own.user_id, blocked_user_id=other.user_id))
        session.add(
            CommentReport(user_id=own.user_id, comment_id=other.id, reason=ReportReason.SPAM)
        )
    session.commit()

    with ThreadPoolExecutor(len(visitors)) as executor:
        responses = executor.map(
            lambda visitor: visitor.call("DELETE", "/me?deleteComments=true"), visitors
        )

    assert [response.status_code for response in responses] == [204] * len(visitors)
