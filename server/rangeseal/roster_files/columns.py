"""The columns of a roster file, and how a header row is recognized."""

import re
from collections.abc import Sequence
from enum import StrEnum

from rangeseal.roster_files.errors import RosterFileError
from rangeseal.text import normalize_search_text


class Column(StrEnum):
    FULL_NAME = "Full name"
    FIRST_NAME = "First name"
    MIDDLE_NAME = "Middle name"
    LAST_NAME = "Last name"
    EMPLOYEE_NO = "Employee number"
    LICENSE_STATE = "License state"
    LICENSE_NO = "License number"
    LICENSE_EXPIRY = "License expiry"
    HIRED_ON = "Hired"
    QUALIFIED_ON = "Last qualified"
    REQUAL_DUE = "Requalification due"
    FIREARM_TYPES = "Firearm types"
    DEACTIVATED_ON = "Deactivated"


REQUIRED_COLUMNS = (
    Column.FULL_NAME,
    Column.EMPLOYEE_NO,
    Column.LICENSE_STATE,
    Column.LICENSE_NO,
    Column.LICENSE_EXPIRY,
)
TEMPLATE_COLUMNS = (*REQUIRED_COLUMNS, Column.HIRED_ON, Column.QUALIFIED_ON, Column.REQUAL_DUE)

# Most specific first: in a file with "License state" and "State", the second is an address.
_SYNONYMS = {
    Column.FULL_NAME: (
        "Guard name, Employee name, Officer name, Legal name, Name, Guard, Officer, Employee"
    ),
    Column.FIRST_NAME: ("Given name, Forename, First"),
    Column.MIDDLE_NAME: ("Middle initial, Middle, MI"),
    Column.LAST_NAME: ("Surname, Family name, Last"),
    Column.EMPLOYEE_NO: (
        "Employee ID, Employee ID number, Employee code, Staff number, Staff ID, "
        "Personnel number, Payroll number, Payroll ID, Guard number, Guard ID, Badge number, "
        "Badge ID, Badge, ID number, ID"
    ),
    Column.LICENSE_STATE: (
        "State of license, Licensing state, Issuing state, Permit state, Jurisdiction, State, ST"
    ),
    Column.LICENSE_NO: (
        "License ID, State license number, G license number, G license, Permit number, License, "
        "Permit"
    ),
    Column.LICENSE_EXPIRY: (
        "License valid until, Permit expiry, Expiry, Valid until, Valid through"
    ),
    Column.HIRED_ON: ("Hire, Employment start, Start, Started"),
    Column.QUALIFIED_ON: ("Last qualification, Last requalification, Qualification, Qualified"),
    Column.REQUAL_DUE: (
        "Next requalification, Next qualification, Qualification due, Qualification expiry, "
        "Requalification, Requalify by, Next due, Due"
    ),
    Column.FIREARM_TYPES: ("Firearm type, Weapon types, Weapon type"),
    Column.DEACTIVATED_ON: ("Deactivation, Termination, Terminated, Separation"),
}
_WORD_REPLACEMENTS = {
    **dict.fromkeys(("no", "nr", "num", "nbr", "#"), "number"),
    **dict.fromkeys(("lic", "licence"), "license"),
    **dict.fromkeys(("exp", "expires", "expiration"), "expiry"),
    **dict.fromkeys(("date", "of", "on"), ""),
    "emp": "employee",
    "qual": "qualification",
    "requal": "requalification",
    "employeeno": "employeenumber",
    "licenseno": "licensenumber",
}
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")
_PARENTHESIZED_HINT = re.compile(r"\([^()]*\)")
_DAY_FIRST_HINT = re.compile(r"\bdd?[/.-]mm?[/.-]yy", re.IGNORECASE)
_MAX_HEADER_LENGTH = 100


def _normalize_header(header: str) -> str:
    text = _CAMEL_CASE_BOUNDARY.sub(" ", _PARENTHESIZED_HINT.sub("", header[:_MAX_HEADER_LENGTH]))
    words = re.findall(r"[a-z0-9]+|#", normalize_search_text(text))
    return "".join(_WORD_REPLACEMENTS.get(word, word) for word in words)


_RANKED_COLUMNS_BY_HEADER = {
    _normalize_header(name): (rank, column)
    for column, synonyms in _SYNONYMS.items()
    for rank, name in enumerate([column.value, *synonyms.split(", ")])
}


def match_columns(cells: Sequence[str]) -> dict[Column, int]:
    """Return the index of each column that one of `cells` names."""
    matches = [
        (*ranked_column, index)
        for index, cell in enumerate(cells)
        if (ranked_column := _RANKED_COLUMNS_BY_HEADER.get(_normalize_header(cell)))
    ]
    return {column: index for _, column, index in sorted(matches, reverse=True)}


def check_header(cells: Sequence[str], indexes: dict[Column, int]) -> None:
    """Raise `RosterFileError` unless every required column is present and unambiguous."""
    present_columns = set(indexes)
    if {Column.FIRST_NAME, Column.LAST_NAME} <= present_columns:
        present_columns.add(Column.FULL_NAME)
    if missing_columns := [column for column in REQUIRED_COLUMNS if column not in present_columns]:
        names = " or ".join(f"“{column}”" for column in missing_columns)
        raise RosterFileError(f"The file has no {names} column. Add it or rename its heading.")

    headers = [_normalize_header(cell) for cell in cells]
    for column, index in indexes.items():
        if headers.count(headers[index]) > 1:
            raise RosterFileError(f"The file has two “{column}” columns. Remove or rename one.")
        if _DAY_FIRST_HINT.search(cells[index]):
            raise RosterFileError(
                f"The “{column}” heading puts the day first. Write dates as month/day/year."
            )
