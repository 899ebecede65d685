"""Reads an XLSX workbook as text."""

import io
import re
import zipfile
from collections.abc import Iterator
from datetime import date

import openpyxl
from openpyxl.cell import Cell, MergedCell

from rangeseal.roster_files.errors import RosterFileError

MAX_UNCOMPRESSED_BYTES = 100_000_000

# Runs from a row's first value to the row's end, so each match is one row that is not blank.
_FILLED_ROW = re.compile(rb"</(?:v|is)>.*?(?:</row>|\Z)", re.DOTALL)
_ZERO_PADDED_FORMAT = re.compile("0{2,30}")


def count_filled_rows(content: bytes) -> int:
    """Return the row count of the longest sheet, in a fraction of the time of parsing it."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise RosterFileError("The workbook is too large. Save the roster sheet as CSV.")
        sheet_names = [name for name in archive.namelist() if name.startswith("xl/worksheets/")]
        return max(
            (sum(1 for _ in _FILLED_ROW.finditer(archive.read(name))) for name in sheet_names),
            default=0,
        )


def read_sheets(content: bytes, max_column_count: int) -> Iterator[Iterator[list[str]]]:
    """Yield the rows of each visible sheet."""
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    for sheet in workbook.worksheets:
        if sheet.sheet_state == "visible":
            # Some programs write a wrong size, which would cut rows off.
            sheet.reset_dimensions()
            yield ([_format_cell(cell) for cell in row[:max_column_count]] for row in sheet.rows)


def _format_cell(cell: Cell | MergedCell) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, date):
        return value.isoformat()[:10]
    if isinstance(value, int | float) and value % 1 == 0:
        # Excel stores 00123 as the number 123 with the format 00000.
        is_padded = _ZERO_PADDED_FORMAT.fullmatch(cell.number_format)
        return str(int(value)).zfill(len(cell.number_format) if is_padded else 0)
    return str(value)
