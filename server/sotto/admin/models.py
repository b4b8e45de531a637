from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sotto.email_addresses import MAX_EMAIL_LENGTH
from sotto.orm import Base, define_exact_string, generate_id, get_utc_now


class StaffAccount(Base):
    __tablename__ = "staff_accounts"

    id: Mapped[str] = mapped_column(define_exact_string(), primary_key=True, default=generate_id)
    email: Mapped[str] = mapped_column(define_exact_string(MAX_EMAIL_LENGTH), unique=True)
    password_hash: Mapped[str] = mapped_column(String(255))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    token_hash: Mapped[str] = mapped_column(define_exact_string(), primary_key=True)
    account_id: Mapped[str] = mapped_column(ForeignKey(StaffAccount.id, ondelete="CASCADE"))
    expires_at: Mapped[datetime]

    account: Mapped[StaffAccount] = relationship(lazy="joined")
