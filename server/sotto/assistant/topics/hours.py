from datetime import date
from functools import partial
from itertools import groupby

from sotto.assistant.knowledge_service import Answer, build_answer
from sotto.assistant.language.days import WEEKDAY_NAMES, list_dates
from sotto.assistant.language.question import Question
from sotto.assistant.topic_matching import Topic
from sotto.assistant.topics.content import VisibleContent
from sotto.assistant.topics.formatting import format_date, format_list
from sotto.catalog.values import HoursException, OpeningPeriod
from sotto.sync.schemas import Museum

DAYS_PER_WEEK = len(WEEKDAY_NAMES)


def list_hours_topics(content: VisibleContent) -> list[Topic]:
    if not content.museum.weekly_hours:
        return []
    context = f"{content.museum.name} when until time day week late early evening night doors stay"
    return [Topic(["opening hours", "open late"], context, partial(_answer_hours, content.museum))]


def _answer_hours(museum: Museum, question: Question) -> Answer:
    today = question.now.date()
    if 0 < len(question.dates) <= DAYS_PER_WEEK:
        return build_answer(
            "\n".join(_describe_date(museum, day, question) for day in question.dates)
        )
    exception_dates = [
        day
        for day in question.dates or list_dates(today, DAYS_PER_WEEK)
        if _find_exception(museum, day)
    ]
    dates = exception_dates if question.dates else sorted({today, *exception_dates})
    paragraphs = [_describe_date(museum, day, question) for day in dates]
    return build_answer("\n\n".join([*paragraphs, _describe_usual_week(museum)]))


def _find_exception(museum: Museum, day: date) -> HoursException | None:
    return next((item for item in museum.hours_exceptions if item.date == day), None)


def _find_usual_period(museum: Museum, iso_weekday: int) -> OpeningPeriod | None:
    return next((item for item in museum.weekly_hours if item.weekday == iso_weekday), None)


def _describe_date(museum: Museum, day: date, question: Question) -> str:
    today = question.now.date()
    exception = _find_exception(museum, day)
    period = exception.period if exception else _find_usual_period(museum, day.isoweekday())
    introduction = {0: "Today,", 1: "Tomorrow,"}.get((day - today).days, "On")
    note = f" ({exception.note})" if exception and exception.note else ""
    when = f"{introduction} {format_date(day, today)}{note},"
    if period is None:
        return f"{when} we’re closed."
    if day == today and period.opens_at < period.closes_at <= f"{question.now:%H:%M}":
        return f"{when} we closed at {period.closes_at}."
    return f"{when} we’re open from {period.opens_at} to {period.closes_at}."


def _describe_usual_week(museum: Museum) -> str:
    def format_hours(weekday_name: str) -> str:
        period = _find_usual_period(museum, WEEKDAY_NAMES.index(weekday_name) + 1)
        return f"{period.opens_at} to {period.closes_at}" if period else "closed"

    lines = []
    for hours, weekday_names in groupby(WEEKDAY_NAMES, format_hours):
        first_name, *other_names = map(str.title, weekday_names)
        lines.append(f"{' to '.join([first_name, *other_names[-1:]])}: {hours}")
    return format_list("Our usual hours", lines)
