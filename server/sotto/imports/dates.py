"""Reads dates in any common spelling, and never guesses between day and month."""

import re
from collections.abc import Iterable
from datetime import date, datetime
from enum import StrEnum

from dateutil import parser
from openpyxl.utils.datetime import from_excel

from sotto.imports.errors import RowError

NUMERIC_DATE = re.compile(r"(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d{2})\b")
# Excel writes a date as its count of days since 1900 once the cell has lost its format.
EXCEL_SERIAL_DATE = re.compile(r"\d{5}(\.\d+)?")
# 010203 could be in any order.
SIX_DIGIT_DATE = re.compile(r"\d{6}")
MONTH_COUNT = 12
PLAUSIBLE_YEARS = range(1900, 3000)
# dateutil fills a missing part from its default, so two defaults reveal an incomplete date.
DEFAULT_DATES = (datetime(2000, 1, 1), datetime(2004, 3, 3))  # noqa: DTZ001


class DateOrder(StrEnum):
    DAY_FIRST = "day-first"
    MONTH_FIRST = "month-first"


def infer_date_order(cells: Iterable[str]) -> DateOrder | None:
    """Return the order that dates such as 31/12/2030 prove, unless they disagree."""
    orders = set()
    for cell in cells:
        if match := NUMERIC_DATE.match(cell.strip()):
            if int(match[1]) > MONTH_COUNT:
                orders.add(DateOrder.DAY_FIRST)
            elif int(match[2]) > MONTH_COUNT:
                orders.add(DateOrder.MONTH_FIRST)
    return orders.pop() if len(orders) == 1 else None


def parse_date(text: str, order: DateOrder | None) -> date:
    if EXCEL_SERIAL_DATE.fullmatch(text):
        serial_date: datetime = from_excel(float(text))
        return serial_date.date()
    if order is not None and NUMERIC_DATE.match(text):
        return _parse_complete_date(text, is_day_first=order == DateOrder.DAY_FIRST)
    month_first_date = _parse_complete_date(text, is_day_first=False)
    if NUMERIC_DATE.match(text):
        day_first_date = _parse_complete_date(text, is_day_first=True)
        if day_first_date != month_first_date:
            raise RowError(
                f"The date “{text}” could be {format_date(day_first_date)} or "
                f"{format_date(month_first_date)}. Choose the date order, or write "
                f"{day_first_date.isoformat()} or {month_first_date.isoformat()}."
            )
    return month_first_date


def format_date(value: date) -> str:
    return f"{value.day} {value:%B %Y}"


def _parse_complete_date(text: str, is_day_first: bool) -> date:
    error = RowError(f"“{text}” is not a valid, complete date. Write it like 2030-12-31.")
    try:
        results: set[date] = {
            parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
            for default in DEFAULT_DATES
        }
    except (ValueError, ArithmeticError) as cause:
        raise error from cause
    result = results.pop()
    if results or result.year not in PLAUSIBLE_YEARS or SIX_DIGIT_DATE.fullmatch(text):
        raise error
    return result
