"""What visitors do with comments. The caller holds the lock on the acting user's row."""

import math
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sotto.accounts.models import User
from sotto.accounts.unlocks import build_artwork_access_condition
from sotto.catalog.models import Artwork
from sotto.comments import errors
from sotto.comments.models import (
    MAX_COMMENT_LENGTH,
    Comment,
    CommentReport,
    CommentStatus,
    ReportReason,
)
from sotto.comments.word_filter import contains_filtered_word
from sotto.orm import get_utc_now
from sotto.user_text import clean_text

COMMENT_INTERVAL = timedelta(seconds=30)


def check_artwork_access(
    session: Session, artwork_id: str, user: User | None, artwork_code: str | None
) -> None:
    """Raise the same error for an unknown, a draft and a locked artwork."""
    access_condition = build_artwork_access_condition(user, artwork_code)
    if not session.scalar(select(Artwork.id).where(Artwork.id == artwork_id, access_condition)):
        raise errors.ArtworkNotFoundError("artworkId is unknown, unpublished or locked.")


def add_comment(
    session: Session, author: User, artwork_id: str, comment_id: str, body: str
) -> Comment:
    if posted_comment := session.scalar(
        select(Comment).filter_by(id=comment_id, user_id=author.id, artwork_id=artwork_id)
    ):
        return posted_comment
    body = clean_text(body)
    if not 1 <= len(body) <= MAX_COMMENT_LENGTH:
        raise errors.CommentLengthError(
            f"body must have 1 to {MAX_COMMENT_LENGTH} code points after trimming, got {len(body)}."
        )
    if not author.can_comment:
        raise errors.CommentingDisabledError("Staff have stopped this user from commenting.")
    if contains_filtered_word(session, body):
        raise errors.FilteredWordError("body contains a filtered word.")
    _check_comment_interval(session, author, artwork_id)

    comment = Comment(id=comment_id, artwork_id=artwork_id, author=author, body=body)
    session.add(comment)
    try:
        session.flush()
    except IntegrityError as error:
        raise errors.CommentIdConflictError("id belongs to another comment.") from error
    return comment


def delete_own_comment(session: Session, author: User, comment_id: str) -> None:
    comment = session.get(Comment, comment_id, with_for_update=True)
    if comment is None or comment.user_id != author.id:
        raise errors.CommentNotFoundError("The user has no comment with this id.")
    comment.status = CommentStatus.DELETED
    comment.body = ""


def add_report(session: Session, reporter: User, comment_id: str, reason: ReportReason) -> None:
    comment = session.get(Comment, comment_id, with_for_update={"read": True})
    if comment is None or comment.status != CommentStatus.VISIBLE:
        raise errors.CommentNotFoundError("No visible comment has this id.")
    if comment.user_id == reporter.id:
        raise errors.SelfTargetError("Users cannot report their own comments.")
    # A repeated report leaves `is_resolved` alone, so one user cannot reopen a decision.
    upsert = insert(CommentReport).values(user_id=reporter.id, comment_id=comment_id, reason=reason)
    session.execute(upsert.on_duplicate_key_update(reason=upsert.inserted.reason))


def _check_comment_interval(session: Session, author: User, artwork_id: str) -> None:
    previous_time = session.scalar(
        select(func.max(Comment.created_at)).filter_by(user_id=author.id, artwork_id=artwork_id)
    )
    if previous_time is None:
        return
    remaining_sec = (previous_time + COMMENT_INTERVAL - get_utc_now()).total_seconds()
    if remaining_sec > 0:
        raise errors.CommentTooSoonError(
            f"A user may comment on an artwork once every {COMMENT_INTERVAL.seconds} s.",
            retry_after_sec=math.ceil(remaining_sec),
        )
