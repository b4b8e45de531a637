from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sotto.orm import Base, define_exact_string


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(define_exact_string(), primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
