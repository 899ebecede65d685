"""Reads dates as people and spreadsheets write them, in US order."""

import re
from datetime import date, datetime, timedelta
from functools import lru_cache

from dateutil import parser

from rangeseal.api.fields import MAX_DATE, MIN_DATE

# A two-digit year up to this many years ahead is in this century, and a later one in the last.
MAX_YEARS_AHEAD = 20

_TIME = r"(?:(?:T|,? )\d{1,2}:\d\d.*)?"
_SEPARATOR = r" ?[/. -] ?"
_YEAR_FIRST = re.compile(rf"(\d{{4}}){_SEPARATOR}(\d\d?){_SEPARATOR}(\d\d?){_TIME}")
_COMPACT = re.compile(r"(19\d\d|20\d\d)(\d\d)(\d\d)")
_YEAR_LAST = re.compile(rf"(\d\d?){_SEPARATOR}(\d\d?){_SEPARATOR}(\d{{4}}|\d\d){_TIME}")
_EXCEL_SERIAL = re.compile(r"([2-6]\d{4})(?:\.\d+)?")
_EXCEL_EPOCH = date(1899, 12, 30)
_MONTH_NAME = re.compile("jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec", re.IGNORECASE)
# Two defaults that differ in every part expose a missing year, month or day.
_DEFAULTS = (datetime.fromisoformat("2000-01-01"), datetime.fromisoformat("2004-03-02"))


class DayFirstError(ValueError):
    """The text is a date only when its day is read before its month."""


@lru_cache(maxsize=16_384)
def parse_date(text: str, current_year: int) -> date:
    """Raise `ValueError` unless `text` gives a year, a month and a day."""
    parsed_date = _parse_spelling(text, current_year)
    if not MIN_DATE <= parsed_date < MAX_DATE:
        raise ValueError(f"Year {parsed_date.year} is out of range.")
    return parsed_date


def _parse_spelling(text: str, current_year: int) -> date:
    if match := _YEAR_FIRST.fullmatch(text) or _COMPACT.fullmatch(text):
        return date(*map(int, match.groups()))
    if match := _YEAR_LAST.fullmatch(text):
        month, day, year = map(int, match.groups())
        if len(match[3]) == 2:
            year += 2000 if 2000 + year <= current_year + MAX_YEARS_AHEAD else 1900
        if 12 < month <= 31 and 1 <= day <= 12:
            raise DayFirstError(text)
        return date(year, month, day)
    if match := _EXCEL_SERIAL.fullmatch(text):
        return _EXCEL_EPOCH + timedelta(days=int(match[1]))
    if _MONTH_NAME.search(text):
        return _parse_with_month_name(text)
    raise ValueError("The text matches no date format.")


def _parse_with_month_name(text: str) -> date:
    try:
        first, second = (
            parser.parse(text, default=default, ignoretz=True) for default in _DEFAULTS
        )
    except ArithmeticError as error:
        raise ValueError("A number in the date is out of range.") from error
    if first != second:
        raise ValueError("The date lacks its year or its day.")
    return first.date()
