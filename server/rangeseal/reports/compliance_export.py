"""The compliance report as CSV and as a printed document."""

from datetime import date
from typing import Any

from rangeseal.csv_export import build_csv
from rangeseal.database import db
from rangeseal.formatting import format_date
from rangeseal.reports.compliance import (
    ComplianceScope,
    build_compliance_row,
    select_compliance_rows,
)
from rangeseal.reports.compliance_summary import summarize_compliance
from rangeseal.reports.document import Document, Figure, Table, TableColumn, Tone
from rangeseal.states import get_state_name

_COUNT_LABELS = {
    "guard_count": "Guards",
    "qualified_count": "Qualified",
    "due_soon_count": "Due within 30 days",
    "overdue_count": "Overdue",
    "license_expired_count": "License expired",
}
_STATUS_TONES: dict[str, Tone] = {
    "Qualified": "success",
    "Due within 30 days": "warning",
    "Overdue": "error",
    "Never qualified": "error",
    "License expired": "error",
    "Overdue, license expired": "error",
    "Never qualified, license expired": "error",
}
_CSV_HEADER = (
    *("As of", "Full name", "Employee number", "License state", "Firearm type", "License number"),
    *("License expiry", "Last qualified", "Requalification due", "Source", "Status", "Compliant"),
)
_DETAIL_COLUMNS = (
    TableColumn("Guard", 2),
    TableColumn("Employee no."),
    TableColumn("State and firearm", 1.2),
    TableColumn("License no.", 1.1),
    TableColumn("License expiry"),
    TableColumn("Last qualified"),
    TableColumn("Due"),
    TableColumn("Status", 1.5, _STATUS_TONES),
)
_NOTE = (
    "Covers the guards employed on that date, with the license terms then in force and the passes "
    "by then. A guard is qualified when no firearm type is overdue and no license has expired; "
    "those due within 30 days are included. An asterisk marks a qualification entered by an admin, "
    "without a sealed record."
)


def build_compliance_csv(scope: ComplianceScope) -> bytes:
    return build_csv(_CSV_HEADER, (_build_csv_row(row, scope.as_of) for row in _list_rows(scope)))


def build_compliance_document(scope: ComplianceScope) -> Document:
    summary = summarize_compliance(scope)
    group_columns = [TableColumn(title) for title in ("State", "Firearm", *_COUNT_LABELS.values())]
    group_rows = [
        [
            get_state_name(group["state"]),
            group["firearm_type"].capitalize(),
            *(f"{group[name]:,}" for name in _COUNT_LABELS),
        ]
        for group in summary["groups"]
    ]
    detail_title = (
        f"Guards: {_COUNT_LABELS[f'{scope.status}_count'].lower()}" if scope.status else "Guards"
    )
    return Document(
        title="Compliance report",
        subtitle=scope.describe_scope(),
        figures=[
            Figure(label, f"{summary['total'][name]:,}") for name, label in _COUNT_LABELS.items()
        ],
        note=_NOTE,
        tables=[
            Table("By state and firearm type", group_columns, group_rows),
            Table(
                detail_title,
                _DETAIL_COLUMNS,
                [_build_printed_row(row) for row in _list_rows(scope)],
            ),
        ],
    )


def _list_rows(scope: ComplianceScope) -> list[dict[str, Any]]:
    rows = db.session.execute(select_compliance_rows(scope))
    return [build_compliance_row(row, scope.as_of) for row in rows]


def _format_status(row: dict[str, Any]) -> str:
    if row["requalification_status"] == "overdue":
        status = "Overdue" if row["requal_due"] else "Never qualified"
        return f"{status}, license expired" if row["has_expired_license"] else status
    if row["has_expired_license"]:
        return "License expired"
    return "Due within 30 days" if row["requalification_status"] == "due_soon" else "Qualified"


def _build_csv_row(row: dict[str, Any], as_of: date) -> list[object]:
    status = _format_status(row)
    source = "Entered by admin" if row["is_entered_by_admin"] else "Sealed record"
    return [
        as_of,
        row["full_name"],
        row["employee_no"],
        row["state"],
        row["firearm_type"].capitalize(),
        row["license_number"],
        row["expires_on"],
        row["qualified_on"],
        row["requal_due"],
        source if row["qualified_on"] else None,
        status,
        "No" if _STATUS_TONES[status] == "error" else "Yes",
    ]


def _build_printed_row(row: dict[str, Any]) -> list[str]:
    return [
        row["full_name"],
        row["employee_no"],
        f"{row['state']} {row['firearm_type']}",
        row["license_number"] or "Pending",
        _format_optional_date(row["expires_on"]),
        _format_optional_date(row["qualified_on"]) + ("*" if row["is_entered_by_admin"] else ""),
        _format_optional_date(row["requal_due"]),
        _format_status(row),
    ]


def _format_optional_date(value: date | None) -> str:
    return format_date(value) if value else "—"
