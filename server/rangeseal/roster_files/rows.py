"""Turns a table's cells into typed rows, each with its own errors."""

import re
import textwrap
import unicodedata
from dataclasses import dataclass, field
from datetime import date
from functools import lru_cache
from typing import get_args

from marshmallow import ValidationError

from rangeseal.api.fields import Line
from rangeseal.csv_export import unescape_formula
from rangeseal.licenses.service import sort_firearm_types
from rangeseal.records.format import FirearmType
from rangeseal.roster_files.columns import Column
from rangeseal.roster_files.dates import DayFirstError, parse_date
from rangeseal.roster_files.errors import RosterFileError
from rangeseal.roster_files.table import Table
from rangeseal.states import STATE_NAMES
from rangeseal.text import normalize_search_text

_LINE_FIELD = Line()
_PLACEHOLDERS = {
    "pending",
    "n/a",
    "na",
    "none",
    "null",
    "never",
    "tbd",
    "unknown",
    "-",
    "--",
    "–",
    "—",
}
_INVISIBLE_CHARACTERS = re.compile("[\ufeff\u200b\u200e\u200f\u202a-\u202e\u2060\xad\x1a\x00]")
# The two ways to make a spreadsheet keep leading zeros: ="00123" and '00123.
_FORCED_TEXT = re.compile(r"""="(\d+)"|'(\d+)""")
_DAMAGED_VALUE = re.compile(r"\d(\.\d+)?E\+\d+|#(N/A|REF!|VALUE!|NAME\?|DIV/0!|#+)")
_FIREARM_SYNONYMS = {"pistol": "handgun", "revolver": "handgun", "carbine": "rifle"}


@lru_cache(maxsize=256)
def _normalize_state(text: str) -> str:
    return re.sub(r"[ .,]", "", normalize_search_text(text))


_STATE_CODES = {"washingtondc": "DC", "virginislands": "VI", "fla": "FL"} | {
    _normalize_state(spelling): code
    for code, name in STATE_NAMES.items()
    for spelling in (code, name)
}


@dataclass(slots=True)
class RosterRow:
    """None and an empty list stand for a blank or invalid cell."""

    row_number: int
    full_name: str
    employee_no: str
    license_state: str
    license_no: str | None
    license_expiry: date | None
    hired_on: date | None
    deactivated_on: date | None
    qualified_on: date | None
    requal_due: date | None
    firearm_types: list[FirearmType]
    errors: list[str] = field(default_factory=list)


def normalize_cell(text: str) -> str:
    return " ".join(_INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text)).split())


def parse_rows(table: Table, today: date) -> list[RosterRow]:
    return [_RowParser(table, *row, today).parse_row() for row in table.rows]


class _RowParser:
    def __init__(self, table: Table, row_number: int, cells: list[str], today: date) -> None:
        self.row_number = row_number
        self.today = today
        self.errors: list[str] = []
        self.cells = {
            column: normalize_cell(unescape_formula(cells[index]))
            for column, index in table.column_indexes.items()
            if index < len(cells) and cells[index]
        }
        if "".join(cells[len(table.header) :]).strip():
            self.errors.append("This row has more cells than headings. Look for a stray comma.")

    def parse_row(self) -> RosterRow:
        row = RosterRow(
            row_number=self.row_number,
            full_name=self._parse_name(),
            employee_no=self._parse_number(Column.EMPLOYEE_NO),
            license_state=self._parse_state(),
            license_no=self._parse_number(Column.LICENSE_NO) or None,
            license_expiry=self._parse_date(Column.LICENSE_EXPIRY),
            hired_on=self._parse_date(Column.HIRED_ON),
            deactivated_on=self._parse_past_date(Column.DEACTIVATED_ON),
            qualified_on=self._parse_past_date(Column.QUALIFIED_ON),
            requal_due=self._parse_date(Column.REQUAL_DUE),
            firearm_types=self._parse_firearm_types(),
            errors=self.errors,
        )
        if not row.employee_no:
            self.errors.append(f"{Column.EMPLOYEE_NO} is missing.")
        if row.requal_due and not self._get_cell(Column.QUALIFIED_ON):
            self.errors.append(f"{Column.REQUAL_DUE} needs a {Column.QUALIFIED_ON} date.")
        if row.requal_due and row.qualified_on and row.requal_due <= row.qualified_on:
            self.errors.append(f"{Column.REQUAL_DUE} is not after {Column.QUALIFIED_ON}.")
        return row

    def _get_cell(self, column: Column) -> str:
        text = self.cells.get(column, "")
        return "" if text.casefold() in _PLACEHOLDERS else text

    def _add_error(self, column: Column, text: str, problem: str) -> None:
        self.errors.append(f"{column} “{textwrap.shorten(text, 40, placeholder='…')}” {problem}")

    def _validate_line(self, column: Column, text: str) -> str:
        try:
            _LINE_FIELD.deserialize(text)
        except ValidationError as error:
            self.errors.extend(f"{column}: {message}" for message in error.messages)
        if _DAMAGED_VALUE.fullmatch(text):
            self._add_error(column, text, "was altered by the spreadsheet. Enter it again as text.")
        return text[: Line.max_length]

    def _parse_name(self) -> str:
        part_columns = (Column.FIRST_NAME, Column.MIDDLE_NAME, Column.LAST_NAME)
        name = self.cells.get(Column.FULL_NAME) or " ".join(
            filter(None, map(self.cells.get, part_columns))
        )
        if not name:
            self.errors.append(f"{Column.FULL_NAME} is missing.")
        return self._validate_line(Column.FULL_NAME, name)

    def _parse_number(self, column: Column) -> str:
        text = self._get_cell(column)
        match = _FORCED_TEXT.fullmatch(text)
        return self._validate_line(column, match[1] or match[2] if match else text)

    def _parse_state(self) -> str:
        text = self._get_cell(Column.LICENSE_STATE)
        code = _STATE_CODES.get(_normalize_state(text[: Line.max_length]), "")
        if not text:
            self.errors.append(f"{Column.LICENSE_STATE} is missing.")
        elif not code:
            self._add_error(
                Column.LICENSE_STATE, text, "is not a US state. Write it like FL or Florida."
            )
        return code

    def _parse_firearm_types(self) -> list[FirearmType]:
        text = self._get_cell(Column.FIREARM_TYPES)
        words = {word.removesuffix("s") for word in re.findall(r"\w+", text.casefold())} - {"and"}
        names = {_FIREARM_SYNONYMS.get(word, word) for word in words}
        if not names.issubset(get_args(FirearmType)):
            self._add_error(Column.FIREARM_TYPES, text, "is not handgun, shotgun or rifle.")
        return sort_firearm_types(names)

    def _parse_date(self, column: Column) -> date | None:
        if not (text := self._get_cell(column)):
            return None
        try:
            return parse_date(text[: Line.max_length], self.today.year)
        except DayFirstError as error:
            # Any other date of the file, such as 03/04/2027, could then be misread.
            raise RosterFileError(
                f"Row {self.row_number} has “{text[:40]}” under {column}, with the day first. "
                "Write every date as month/day/year, such as 12/31/2027."
            ) from error
        except ValueError:
            self._add_error(column, text, "is not a full, valid date. Use month/day/year.")
            return None

    def _parse_past_date(self, column: Column) -> date | None:
        parsed_date = self._parse_date(column)
        if parsed_date and parsed_date > self.today:
            self._add_error(column, self.cells[column], "is in the future.")
        return parsed_date
