"""Finds the dates that a question names. Patterns match the output of split_words."""

import re
from collections.abc import Callable, Mapping
from datetime import date, timedelta

WEEKDAY_NAMES = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
MONTH_NAMES = [
    *("january", "february", "march", "april", "may", "june"),
    *("july", "august", "september", "october", "november", "december"),
]
CALENDAR_WORDS = [*WEEKDAY_NAMES, *MONTH_NAMES, "today", "tonight", "tomorrow", "weekend"]
SATURDAY = WEEKDAY_NAMES.index("saturday")

WEEKDAY = "|".join([*WEEKDAY_NAMES, "mon|tues?|weds?|thur?s?|fri|sat|(?<=on )sun"])
MONTH = "|".join([*MONTH_NAMES, "jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec"])
DAY_NUMBER = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
OPTIONAL_WEEKDAY = rf"(?:(?:{WEEKDAY}) (?:the )?)?"
OPTIONAL_YEAR = r"(?: (?P<year>20\d\d))?"
DAY_PART = "(?:morning|afternoon|evening|night)s?"

DateResolver = Callable[[re.Match[str], date], list[date]]


def list_dates(first_date: date, day_count: int) -> list[date]:
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


def _find_name_index(names: list[str], abbreviation: str) -> int:
    return [name[:3] for name in names].index(abbreviation[:3])


def _resolve_calendar_date(match: re.Match[str], today: date) -> list[date]:
    fields = match.groupdict()
    month = _find_name_index(MONTH_NAMES, fields["month"]) + 1 if "month" in fields else None
    first_date = date(int(fields["year"]), 1, 1) if fields.get("year") else today
    return [
        day
        for day in list_dates(first_date, 366)
        if day.day == int(fields["day"]) and month in (None, day.month)
    ][:1]


def _resolve_month(match: re.Match[str], today: date) -> list[date]:
    if match["month"]:
        month = _find_name_index(MONTH_NAMES, match["month"]) + 1
    else:
        month = today.month % 12 + 1 if match["next"] else today.month
    first_date = next(day for day in list_dates(today, 366) if day.month == month)
    return [day for day in list_dates(first_date, 31) if day.month == month]


def _resolve_weekday(match: re.Match[str], today: date) -> list[date]:
    weekday = _find_name_index(WEEKDAY_NAMES, match["weekday"])
    first_date = today + timedelta(days=1 if match["next"] else 0)
    return [day for day in list_dates(first_date, 7) if day.weekday() == weekday]


def _resolve_week(match: re.Match[str], today: date) -> list[date]:
    monday = today + timedelta(days=(7 if match["next"] else 0) - today.weekday())
    first_weekday = SATURDAY if match["weekend"] else 0
    return [day for day in list_dates(monday, 7)[first_weekday:] if day >= today]


# Earlier patterns are more specific, and remove the words that they match.
DATE_PATTERNS: list[tuple[str, DateResolver]] = [
    (
        rf"{OPTIONAL_WEEKDAY}{DAY_NUMBER} (?:of )?(?P<month>{MONTH}){OPTIONAL_YEAR}",
        _resolve_calendar_date,
    ),
    (
        rf"{OPTIONAL_WEEKDAY}(?P<month>{MONTH}) (?:the )?{DAY_NUMBER}{OPTIONAL_YEAR}",
        _resolve_calendar_date,
    ),
    (rf"(?:{WEEKDAY}|on)(?: the)? (?P<day>\d\d?)(?:st|nd|rd|th)", _resolve_calendar_date),
    (rf"(?:in|during|for) (?P<month>{MONTH})|(?:this|(?P<next>next)) month", _resolve_month),
    (rf"(?P<next>next )?(?P<weekday>{WEEKDAY})s?(?: {DAY_PART})?", _resolve_weekday),
    (r"(?P<next>next )?(?:(?P<weekend>weekends?)|(?<=this )week|(?<=next )week)", _resolve_week),
    (r"day after tomorrow", lambda _, today: [today + timedelta(days=2)]),
    (
        rf"(?:tomorrows?|tmrw?|tmw|tomoz|2moro|2morrow)(?: {DAY_PART})?",
        lambda _, today: [today + timedelta(days=1)],
    ),
    (rf"todays?|2day|tonights?|tonite|this {DAY_PART}|(?:right )?now", lambda _, today: [today]),
]


def extract_dates(
    text: str, today: date, dates_by_holiday: Mapping[str, date]
) -> tuple[str, set[date]]:
    """Return `text` without its date phrases, and their dates. An impossible date stays in it."""
    dates: set[date] = set()
    for holiday, holiday_date in dates_by_holiday.items():
        text, match_count = re.subn(rf"\b{holiday}\b", "", text)
        if match_count:
            dates.add(holiday_date)
    for pattern, resolve_dates in DATE_PATTERNS:
        for match in re.finditer(rf"\b(?:{pattern})\b", text):
            if matched_dates := resolve_dates(match, today):
                dates.update(matched_dates)
                text = re.sub(rf"\b{match[0]}\b", "", text)
    return text, dates
