"""Finds the roster table in a CSV or XLSX file."""

import csv
import io
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice

import charset_normalizer

from rangeseal.roster_files import workbook
from rangeseal.roster_files.columns import Column, check_header, match_columns
from rangeseal.roster_files.errors import RosterFileError

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_TITLE_ROW_COUNT = 30
MIN_HEADER_MATCH_COUNT = 2

_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252"]
_DELIMITERS = ",;\t|"
_XLSX_SIGNATURE = b"PK\x03\x04"
_XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
_TOO_MANY_ROWS_MESSAGE = (
    f"The file has more than {MAX_ROW_COUNT:,} rows. Split it and import each part."
)

NumberedRow = tuple[int, list[str]]
"""The row's number as a spreadsheet shows it, and its cells."""


@dataclass
class Table:
    header: list[str]
    column_indexes: dict[Column, int]
    rows: list[NumberedRow]


def read_table(content: bytes) -> Table:
    """Raise `RosterFileError` unless `content` has a header and 1 to `MAX_ROW_COUNT` rows."""
    if content.startswith(_XLS_SIGNATURE):
        raise RosterFileError(
            "This workbook is an old .xls file or has a password. Save it as plain .xlsx or CSV."
        )
    table = _read_workbook(content) if content.startswith(_XLSX_SIGNATURE) else _read_csv(content)
    if not table.rows:
        raise RosterFileError("The file has headings but no guards.")
    if len(table.rows) > MAX_ROW_COUNT:
        raise RosterFileError(_TOO_MANY_ROWS_MESSAGE)
    return table


def _read_workbook(content: bytes) -> Table:
    try:
        if workbook.count_filled_rows(content) > MAX_ROW_COUNT + 1:
            raise RosterFileError(_TOO_MANY_ROWS_MESSAGE)
        return _find_table(workbook.read_sheets(content, MAX_COLUMN_COUNT))
    except RosterFileError:
        raise
    # A damaged workbook fails in zipfile, zlib, the XML parser or openpyxl, with no common base.
    except Exception as error:
        raise RosterFileError(
            "The workbook can’t be read. Save it again as .xlsx or CSV."
        ) from error


def _read_csv(content: bytes) -> Table:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS, threshold=1).best()
    if decoded is None:
        raise RosterFileError("The file can’t be read as text. Save it as .xlsx or CSV UTF-8.")
    text = str(decoded)

    def read_rows(delimiter: str, *, strict: bool) -> Iterator[list[str]]:
        lines = io.StringIO(text, newline="")
        return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)

    def count_header_matches(delimiter: str) -> int:
        rows = _number_rows(read_rows(delimiter, strict=False))
        return len(_find_header(islice(rows, MAX_TITLE_ROW_COUNT + 1))[1])

    return _find_table([read_rows(max(_DELIMITERS, key=count_header_matches), strict=True)])


def _number_rows(rows: Iterable[list[str]]) -> Iterator[NumberedRow]:
    """Skip blank rows."""
    row_number = 0
    try:
        for row_number, cells in enumerate(rows, start=1):
            if "".join(cells).strip():
                yield row_number, cells[:MAX_COLUMN_COUNT]
    except csv.Error as error:
        raise RosterFileError(
            f"Row {row_number + 1} has a stray quotation mark or an overlong cell."
        ) from error


def _find_header(rows: Iterable[NumberedRow]) -> tuple[int, dict[Column, int]]:
    """Return the index of the first row that names the most columns, and those columns."""
    matches = [match_columns(cells) for _, cells in rows]
    return max(enumerate(matches), key=lambda match: len(match[1]), default=(0, {}))


def _find_table(sheets: Iterable[Iterator[list[str]]]) -> Table:
    """Read the sheet whose header names the most columns."""
    candidates = []
    for sheet in sheets:
        rows = _number_rows(sheet)
        first_rows = list(islice(rows, MAX_TITLE_ROW_COUNT + 1))
        candidates.append((*_find_header(first_rows), first_rows, rows))
    header_index, column_indexes, first_rows, rows = max(candidates, key=lambda item: len(item[1]))
    if len(column_indexes) < MIN_HEADER_MATCH_COUNT:
        raise RosterFileError(
            "No row of headings was found. Start from the template, or add headings such as "
            "“Full name” and “Employee number”."
        )
    _, header = first_rows[header_index]
    check_header(header, column_indexes)
    body = [*first_rows[header_index + 1 :], *islice(rows, MAX_ROW_COUNT + 1)]
    # A report printed to a file repeats its header on each page.
    return Table(header, column_indexes, [row for row in body if row[1] != header])
