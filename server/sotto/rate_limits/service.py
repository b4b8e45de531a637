"""Fixed-window counters. Each commits on its own, so a failed request cannot roll it back."""

import math
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from http import HTTPStatus

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.mysql import insert

from sotto.database import Database
from sotto.errors import SottoError
from sotto.expired_rows import delete_expired_rows
from sotto.orm import get_utc_now
from sotto.rate_limits.models import RateLimitCounter as Counter


class RateLimitedError(SottoError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def record_attempt(self, database: Database, subject: str) -> None:
        """Count one attempt by `subject`, and raise RateLimitedError if it exceeds the limit."""
        now = get_utc_now()
        key_hash = self._hash_key(subject)
        expires_at = now + self.window
        is_expired = Counter.expires_at <= now
        upsert = insert(Counter).values(key_hash=key_hash, attempt_count=1, expires_at=expires_at)
        # MySQL assigns from left to right, so expires_at changes last.
        upsert = upsert.on_duplicate_key_update(
            [
                ("attempt_count", case((is_expired, 1), else_=Counter.attempt_count + 1)),
                (
                    "expires_at",
                    case((is_expired, upsert.inserted.expires_at), else_=Counter.expires_at),
                ),
            ]
        )
        with database.engine.begin() as connection:
            connection.execute(upsert)
            counter = connection.execute(select(Counter).filter_by(key_hash=key_hash)).one()
        if counter.attempt_count == 1:
            delete_expired_rows(database, Counter.key_hash, Counter.expires_at)
        if counter.attempt_count > self.max_attempts:
            raise RateLimitedError(
                f"{self.name} allows {self.max_attempts} attempts per {self.window}.",
                retry_after_sec=math.ceil((counter.expires_at - now).total_seconds()),
            )

    def refund_attempt(self, database: Database, subject: str) -> None:
        """Uncount one attempt that failed through no fault of `subject`."""
        refund = update(Counter).values(attempt_count=Counter.attempt_count - 1)
        with database.engine.begin() as connection:
            connection.execute(refund.filter_by(key_hash=self._hash_key(subject)))

    def reset_attempts(self, database: Database, subject: str) -> None:
        with database.engine.begin() as connection:
            connection.execute(delete(Counter).filter_by(key_hash=self._hash_key(subject)))

    def _hash_key(self, subject: str) -> str:
        # Subjects are emails and IP addresses, which have no reason to be stored in clear.
        return sha256(f"{self.name}:{subject}".encode()).hexdigest()
