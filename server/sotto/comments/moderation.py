"""What staff do with comments."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from sqlalchemy import Select, and_, exists, select, update
from sqlalchemy.orm import Session, contains_eager

from sotto.accounts.models import User
from sotto.catalog.models import Artwork
from sotto.comments.models import Comment, CommentReport, CommentStatus, ReportReason

IS_REPORTED = and_(
    Comment.status == CommentStatus.VISIBLE,
    exists().where(CommentReport.comment_id == Comment.id, ~CommentReport.is_resolved),
)


def select_comments() -> Select[Comment]:
    """Select the comments that their authors have not deleted: reported first, then newest."""
    return (
        select(Comment)
        .join(Comment.artwork)
        .outerjoin(Comment.author)
        .where(Comment.status != CommentStatus.DELETED)
        .options(contains_eager(Comment.artwork).load_only(Artwork.title))
        .options(contains_eager(Comment.author))
        .order_by(IS_REPORTED.desc(), Comment.created_at.desc(), Comment.id)
    )


def count_open_reports(
    session: Session, comments: Sequence[Comment]
) -> defaultdict[str, Counter[ReportReason]]:
    """Return the number of unresolved reports for each reason, by comment id."""
    reports = session.execute(
        select(CommentReport.comment_id, CommentReport.reason).where(
            CommentReport.comment_id.in_(comment.id for comment in comments),
            ~CommentReport.is_resolved,
        )
    )
    counts: defaultdict[str, Counter[ReportReason]] = defaultdict(Counter)
    for comment_id, reason in reports:
        counts[comment_id][reason] += 1
    return counts


def review_comment(session: Session, comment_id: str, status: CommentStatus | None) -> bool:
    """Resolve the comment's reports, and set `status` unless it is None.

    Return False if the author has deleted the comment.
    """
    comment = session.get(Comment, comment_id, with_for_update=True)
    if comment is None or comment.status == CommentStatus.DELETED:
        return False
    comment.status = status or comment.status
    session.execute(update(CommentReport).filter_by(comment_id=comment_id).values(is_resolved=True))
    return True


def set_commenting_permission(session: Session, user_id: str, *, can_comment: bool) -> bool:
    """Return False if the account no longer exists."""
    user = session.get(User, user_id, with_for_update=True)
    if user is not None:
        user.can_comment = can_comment
    return user is not None
