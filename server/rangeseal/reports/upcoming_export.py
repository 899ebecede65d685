"""The upcoming report as CSV and as a printed document."""

from collections import Counter

from rangeseal.csv_export import build_csv
from rangeseal.formatting import format_count, format_date
from rangeseal.reports.document import Document, Figure, Table, TableColumn
from rangeseal.reports.schemas import DeadlineKind
from rangeseal.reports.upcoming import UpcomingScope, list_deadlines
from rangeseal.states import get_state_name

_CSV_HEADER = (
    *("Date", "Days left", "What is due", "Full name", "Employee number", "License state"),
    "License number",
)
_PRINTED_COLUMNS = (
    TableColumn("Date"),
    TableColumn("Days left", 0.7),
    TableColumn("What is due", 1.7),
    TableColumn("Guard", 2),
    TableColumn("Employee no."),
    TableColumn("State"),
    TableColumn("License no."),
)
_KIND_LABELS: dict[DeadlineKind, str] = {
    "requalification": "Requalifications",
    "license_expiry": "License expiries",
}


def build_upcoming_csv(scope: UpcomingScope) -> bytes:
    rows = (
        [
            row.due_on,
            (row.due_on - scope.today).days,
            _format_subject(row.firearm_type),
            row.full_name,
            row.employee_no,
            row.state,
            row.license_number,
        ]
        for row in list_deadlines(scope)
    )
    return build_csv(_CSV_HEADER, rows)


def build_upcoming_document(scope: UpcomingScope) -> Document:
    deadlines = list_deadlines(scope)
    counts = Counter(deadline.kind for deadline in deadlines)
    rows = [
        [
            format_date(row.due_on),
            str((row.due_on - scope.today).days),
            _format_subject(row.firearm_type),
            row.full_name,
            row.employee_no,
            get_state_name(row.state),
            row.license_number or "Pending",
        ]
        for row in deadlines
    ]
    return Document(
        title="Coming up",
        subtitle=scope.describe_scope(),
        figures=[
            Figure("Guards", f"{len({row.guard_id for row in deadlines}):,}"),
            *(
                Figure(label, f"{counts[kind]:,}")
                for kind, label in _KIND_LABELS.items()
                if scope.kind in (None, kind)
            ),
        ],
        note="Covers active guards. Anything overdue or expired is in the compliance report.",
        tables=[Table(f"Next {format_count(scope.day_count, 'day')}", _PRINTED_COLUMNS, rows)],
    )


def _format_subject(firearm_type: str | None) -> str:
    return f"{firearm_type.capitalize()} requalification" if firearm_type else "License expiry"
