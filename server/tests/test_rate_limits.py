from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from sotto.orm import get_utc_now
from sotto.rate_limits.models import RateLimitCounter
from sotto.rate_limits.service import RateLimit, RateLimitedError

LIMIT = RateLimit("test", max_attempts=1, window=timedelta(minutes=1))


def test_attempt_over_the_limit_names_the_remaining_wait(database):
    with time_machine.travel(get_utc_now(), tick=False) as clock:
        LIMIT.record_attempt(database, "ana")
        clock.shift(20)

        with pytest.raises(RateLimitedError) as raised:
            LIMIT.record_attempt(database, "ana")

    assert raised.value.retry_after_sec == 40


def test_new_window_allows_exactly_the_limit_again(database):
    with time_machine.travel(get_utc_now(), tick=False) as clock:
        LIMIT.record_attempt(database, "ana")
        clock.shift(60)
        LIMIT.record_attempt(database, "ana")

        with pytest.raises(RateLimitedError):
            LIMIT.record_attempt(database, "ana")


def test_new_counter_deletes_only_the_expired_ones(database, session):
    with time_machine.travel(get_utc_now(), tick=False) as clock:
        LIMIT.record_attempt(database, "expired")
        clock.shift(30)
        LIMIT.record_attempt(database, "current")
        clock.shift(30)

        LIMIT.record_attempt(database, "new")

    assert session.scalar(select(func.count(RateLimitCounter.key_hash))) == 2
