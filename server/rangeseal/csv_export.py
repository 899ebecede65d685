"""CSV that spreadsheets open correctly."""

import csv
import io
import re
from collections.abc import Iterable, Sequence

# Text that only looks escaped is escaped too, so that `unescape_formula` is an exact inverse.
_FORMULA = re.compile(r"'*[=+\-@\t\r]")


def build_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Return UTF-8 with the byte order mark that Excel needs. None becomes an empty cell."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows([_escape_formula(cell) for cell in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def unescape_formula(cell: str) -> str:
    return cell.removeprefix("'") if _FORMULA.match(cell) else cell


def _escape_formula(cell: object) -> object:
    return f"'{cell}" if isinstance(cell, str) and _FORMULA.match(cell) else cell
