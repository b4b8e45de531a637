from datetime import UTC, datetime, timedelta
from functools import cache
from zoneinfo import ZoneInfo

RANGE_START = datetime(2020, 1, 1, tzinfo=UTC)
RANGE_END = datetime(2060, 1, 1, tzinfo=UTC)
DAY = timedelta(days=1)
# Every current time zone changes its offset on a quarter of an hour.
QUARTER_HOUR = timedelta(minutes=15)


@cache
def list_utc_offset_transitions(time_zone: str) -> list[tuple[datetime, int]]:
    """Return each instant at which `time_zone` changes its UTC offset, with the new minutes.

    The first entry is the offset at RANGE_START. zoneinfo has no public list of transitions.
    """
    zone = ZoneInfo(time_zone)

    def get_offset_minutes(instant: datetime) -> int:
        return (instant.astimezone(zone).utcoffset() or timedelta()) // timedelta(minutes=1)

    instant = RANGE_START
    transitions = [(instant, get_offset_minutes(instant))]
    while instant < RANGE_END:
        current_offset = transitions[-1][1]
        instant += DAY if get_offset_minutes(instant + DAY) == current_offset else QUARTER_HOUR
        if get_offset_minutes(instant) != current_offset:
            transitions.append((instant, get_offset_minutes(instant)))
    return transitions
