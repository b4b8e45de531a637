from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.orm import Session, joinedload

from sotto.accounts.models import User
from sotto.comments.models import Comment, CommentReport, CommentStatus, UserBlock
from sotto.comments.schemas import ArtworkComment, CommentPage

PAGE_SIZE = 20
# The time in microseconds and the id of the previous page's last comment.
CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f-]{36}$"
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


def load_comment_page(
    session: Session, artwork_id: str, reader: User | None, cursor: str | None
) -> CommentPage:
    conditions = [Comment.artwork_id == artwork_id, _build_visibility_condition(reader)]
    if cursor:
        conditions.append(_build_cursor_condition(cursor))
    comments = session.scalars(
        select(Comment)
        .where(*conditions)
        .options(joinedload(Comment.author))
        .order_by(Comment.created_at.desc(), Comment.id.desc())
        .limit(PAGE_SIZE + 1)
    ).all()
    page = comments[:PAGE_SIZE]
    return CommentPage(
        comments=[ArtworkComment.model_validate(comment) for comment in page],
        next_cursor=_encode_cursor(page[-1]) if len(comments) > PAGE_SIZE else None,
    )


def _build_visibility_condition(reader: User | None) -> ColumnElement[bool]:
    is_visible = Comment.status == CommentStatus.VISIBLE
    if reader is None:
        return is_visible
    is_own_hidden = and_(Comment.status == CommentStatus.HIDDEN, Comment.user_id == reader.id)
    is_blocked = exists().where(
        UserBlock.user_id == reader.id, UserBlock.blocked_user_id == Comment.user_id
    )
    is_reported = exists().where(
        CommentReport.user_id == reader.id, CommentReport.comment_id == Comment.id
    )
    return and_(or_(is_visible, is_own_hidden), ~is_blocked, ~is_reported)


def _encode_cursor(comment: Comment) -> str:
    return f"{(comment.created_at - EPOCH) // MICROSECOND}_{comment.id}"


def _build_cursor_condition(cursor: str) -> ColumnElement[bool]:
    microseconds, comment_id = cursor.split("_")
    created_at = EPOCH + int(microseconds) * MICROSECOND
    return or_(
        Comment.created_at < created_at,
        and_(Comment.created_at == created_at, Comment.id < comment_id),
    )
