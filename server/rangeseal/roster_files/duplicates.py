"""Finds rows that contradict an earlier row of the same file."""

from collections import defaultdict

from rangeseal.roster_files.columns import Column
from rangeseal.roster_files.rows import RosterRow

_GUARD_FIELDS = {
    "full_name": Column.FULL_NAME,
    "hired_on": Column.HIRED_ON,
    "deactivated_on": Column.DEACTIVATED_ON,
}
_LICENSE_FIELDS = {"license_no": Column.LICENSE_NO, "license_expiry": Column.LICENSE_EXPIRY}
_PASS_FIELDS = {"qualified_on": Column.QUALIFIED_ON, "requal_due": Column.REQUAL_DUE}


def flag_contradictions(rows: list[RosterRow]) -> None:
    """A guard can have a row for each state and firearm type. What those rows share must agree."""
    first_rows: defaultdict[tuple[str, ...], dict[str, RosterRow]] = defaultdict(dict)
    for row in rows:
        if row.errors:
            continue
        license_key = (row.employee_no, row.license_state)
        scopes: list[tuple[tuple[str, ...], dict[str, Column]]] = [
            ((row.employee_no,), _GUARD_FIELDS),
            (license_key, _LICENSE_FIELDS),
            *(((*license_key, name), _PASS_FIELDS) for name in row.firearm_types or ["handgun"]),
        ]
        for key, fields in scopes:
            for name, column in fields.items():
                if (value := getattr(row, name)) is None:
                    continue
                first_row = first_rows[key].setdefault(name, row)
                if getattr(first_row, name) != value and not row.errors:
                    problem = f"has the same employee number and a different {column}"
                    row.errors.append(f"Row {first_row.row_number} {problem}.")
