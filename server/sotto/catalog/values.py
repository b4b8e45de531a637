"""Small structures that are stored in JSON columns and sent to the app unchanged."""

from datetime import date
from typing import Annotated

from pydantic import Field

from sotto.schemas import ApiModel

WallClockTime = Annotated[str, Field(pattern=r"^([01]\d|2[0-3]):[0-5]\d$")]


class OpeningPeriod(ApiModel):
    """Museum-local times. A `closes_at` at or before `opens_at` is on the next day."""

    opens_at: WallClockTime
    closes_at: WallClockTime


class WeekdayHours(OpeningPeriod):
    """The usual hours of an ISO weekday (1 is Monday). A weekday without an entry is closed."""

    weekday: Annotated[int, Field(ge=1, le=7)]


class HoursException(ApiModel):
    """Replaces the usual hours of one date. Without a period, the museum is closed."""

    date: date
    period: OpeningPeriod | None
    note: str


class QuizQuestion(ApiModel):
    prompt: str
    options: list[str]
    correct_index: int
    hint: str
    explanation: str
