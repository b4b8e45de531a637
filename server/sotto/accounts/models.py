from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from sotto.catalog.models import Artwork
from sotto.email_addresses import MAX_EMAIL_LENGTH
from sotto.orm import Base, define_exact_string, generate_id, get_utc_now

MAX_DISPLAY_NAME_LENGTH = 40
MAX_MEMBER_NO_LENGTH = 40
MAX_SEARCH_QUERY_LENGTH = 200


class MembershipTier(StrEnum):
    NONE = "none"
    FRIEND = "friend"
    PATRON = "patron"


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    NONE = "none"


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(define_exact_string(), primary_key=True, default=generate_id)
    email: Mapped[str] = mapped_column(define_exact_string(MAX_EMAIL_LENGTH), unique=True)
    display_name: Mapped[str] = mapped_column(String(MAX_DISPLAY_NAME_LENGTH))
    password_hash: Mapped[str | None] = mapped_column(String(255))
    can_comment: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class Membership(Base):
    """Belongs to an email from `normalize_email`, so that it can exist before the account.

    Deleting the account clears the email, and the museum keeps the number, tier and expiry date.
    """

    __tablename__ = "memberships"

    id: Mapped[str] = mapped_column(define_exact_string(), primary_key=True, default=generate_id)
    email: Mapped[str | None] = mapped_column(define_exact_string(MAX_EMAIL_LENGTH), unique=True)
    tier: Mapped[MembershipTier]
    # Not unique: the members of a joint membership share one number.
    member_no: Mapped[str] = mapped_column(String(MAX_MEMBER_NO_LENGTH))
    expires_on: Mapped[date | None]
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)

    @declared_attr.directive
    @classmethod
    def __mapper_args__(cls) -> dict[str, Any]:
        return {"version_id_col": cls.version}

    def get_status(self, today: date) -> MembershipStatus:
        if self.tier == MembershipTier.NONE:
            return MembershipStatus.NONE
        is_expired = self.expires_on is not None and self.expires_on < today
        return MembershipStatus.EXPIRED if is_expired else MembershipStatus.ACTIVE


class SignInCode(Base):
    """The latest code mailed to an address, which need not have an account."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(define_exact_string(MAX_EMAIL_LENGTH), primary_key=True)
    code_hash: Mapped[str] = mapped_column(define_exact_string())
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AccessToken(Base):
    """One signed-in phone or browser."""

    __tablename__ = "access_tokens"

    token_hash: Mapped[str] = mapped_column(define_exact_string(), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    is_issued_for_code: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship()


class UserRecord(Base):
    """A record that is keyed by its user and deleted with the account."""

    __abstract__ = True

    user_id: Mapped[str] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class Favourite(UserRecord):
    """The latest change. A removal stays, so that an older change cannot undo it."""

    __tablename__ = "favourites"

    artwork_id: Mapped[str] = mapped_column(
        ForeignKey(Artwork.id, ondelete="CASCADE"), primary_key=True
    )
    is_saved: Mapped[bool]
    changed_at: Mapped[datetime]


class Unlock(UserRecord):
    __tablename__ = "unlocks"

    artwork_id: Mapped[str] = mapped_column(
        ForeignKey(Artwork.id, ondelete="CASCADE"), primary_key=True
    )
    unlocked_at: Mapped[datetime]


class SearchEntry(UserRecord):
    """The latest change to one query.

    A deletion keeps the row without `query`, so that an older entry cannot undo it.
    """

    __tablename__ = "search_entries"

    query_hash: Mapped[str] = mapped_column(define_exact_string(), primary_key=True)
    query: Mapped[str | None] = mapped_column(String(MAX_SEARCH_QUERY_LENGTH))
    changed_at: Mapped[datetime]
