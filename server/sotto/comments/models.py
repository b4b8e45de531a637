from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sotto.accounts.models import User, UserRecord
from sotto.catalog.models import Artwork
from sotto.orm import Base, define_exact_string, generate_id, get_utc_now

MAX_COMMENT_LENGTH = 500
MAX_FILTERED_WORD_LENGTH = 100
ANONYMOUS_DISPLAY_NAME = "Former visitor"


class CommentStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"
    DELETED = "deleted"


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    SPAM = "spam"
    OTHER = "other"


class Comment(Base):
    """A deleted comment keeps its row without its body, so that a retry cannot post it again."""

    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "artwork_id", "created_at"),
        Index(None, "user_id", "artwork_id", "created_at"),
    )

    id: Mapped[str] = mapped_column(define_exact_string(), primary_key=True)
    artwork_id: Mapped[str] = mapped_column(ForeignKey(Artwork.id, ondelete="CASCADE"))
    user_id: Mapped[str | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    body: Mapped[str] = mapped_column(String(MAX_COMMENT_LENGTH))
    status: Mapped[CommentStatus] = mapped_column(default=CommentStatus.VISIBLE)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)

    artwork: Mapped[Artwork] = relationship()
    author: Mapped[User | None] = relationship()

    @property
    def display_name(self) -> str:
        return self.author.display_name if self.author else ANONYMOUS_DISPLAY_NAME


class CommentReport(UserRecord):
    __tablename__ = "comment_reports"

    comment_id: Mapped[str] = mapped_column(
        ForeignKey(Comment.id, ondelete="CASCADE"), primary_key=True
    )
    reason: Mapped[ReportReason]
    is_resolved: Mapped[bool] = mapped_column(default=False, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class UserBlock(UserRecord):
    """`user_id` does not see the comments of `blocked_user_id`."""

    __tablename__ = "user_blocks"

    blocked_user_id: Mapped[str] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )


class FilteredWord(Base):
    """A word or phrase that comments and display names may not contain."""

    __tablename__ = "filtered_words"

    id: Mapped[str] = mapped_column(define_exact_string(), primary_key=True, default=generate_id)
    text: Mapped[str] = mapped_column(define_exact_string(MAX_FILTERED_WORD_LENGTH), unique=True)
