"""What deleting an account does to comments, reports and blocks."""

from sqlalchemy import ColumnElement, delete, inspect, or_, select
from sqlalchemy.orm import Session

from sotto.accounts.models import User, UserRecord
from sotto.comments.models import Comment, CommentReport, UserBlock


def delete_user_content(session: Session, user: User, *, should_delete_comments: bool) -> None:
    """Delete the blocks and reports that involve `user`, and optionally the comments.

    A block or report involves two users. Left to the foreign keys, two account deletions would
    lock the same rows in opposite orders, and deadlock.
    """
    comment_ids = (
        session.scalars(select(Comment.id).filter_by(user_id=user.id)).all()
        if should_delete_comments
        else []
    )
    _delete_in_key_order(
        session, UserBlock, or_(UserBlock.user_id == user.id, UserBlock.blocked_user_id == user.id)
    )
    _delete_in_key_order(
        session,
        CommentReport,
        or_(CommentReport.user_id == user.id, CommentReport.comment_id.in_(comment_ids)),
    )
    if should_delete_comments:
        session.execute(delete(Comment).filter_by(user_id=user.id))


def _delete_in_key_order(
    session: Session, model: type[UserRecord], condition: ColumnElement[bool]
) -> None:
    """Use one statement a row, because MySQL chooses the lock order within a statement."""
    key_columns = inspect(model).primary_key
    keys = session.execute(select(*key_columns).where(condition).order_by(*key_columns)).all()
    for key in keys:
        session.execute(delete(model).filter_by(**key._asdict()))
