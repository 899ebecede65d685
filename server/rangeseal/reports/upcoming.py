"""The requalifications and license expiries of active guards, from today on."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Select, func, literal, null, select, union_all

from rangeseal.api.paging import Page, PageQuery, limit_to_page
from rangeseal.compliance.requirements import build_coverage_condition, select_requirements
from rangeseal.csv_export import build_csv
from rangeseal.database import db
from rangeseal.formatting import format_count, format_date
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License
from rangeseal.reports.document import Document, Figure, Table, TableColumn
from rangeseal.reports.schemas import DeadlineKind
from rangeseal.reports.scope import Scope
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


@dataclass(frozen=True, kw_only=True)
class UpcomingScope(Scope):
    day_count: int
    kind: DeadlineKind | None = None

    @property
    def end_date(self) -> date:
        return self.today + timedelta(days=self.day_count)

    def describe_period(self) -> str:
        return f"{format_date(self.today)} to {format_date(self.end_date)}"


def select_deadlines(scope: UpcomingScope) -> Select[*tuple[Any, ...]]:
    """Select the rows of `DeadlineSchema`, soonest first."""
    requirements = select_requirements().subquery()
    requalifications = (
        _select_guards(scope, "requalification")
        .join_from(Guard, requirements, requirements.c.guard_id == Guard.id)
        .add_columns(requirements.c.state, requirements.c.license_number)
        .add_columns(requirements.c.firearm_type, requirements.c.requal_due.label("due_on"))
        # The guard's own due date rules out most guards without reading their passes.
        .where(func.coalesce(Guard.requal_due, date.min) <= scope.end_date)
        .where(requirements.c.requal_due.between(scope.today, scope.end_date))
        .where(*scope.build_conditions(requirements.c))
    )
    expiries = (
        _select_guards(scope, "license_expiry")
        .join(Guard.licenses)
        .add_columns(License.state, License.license_number)
        .add_columns(null().label("firearm_type"), License.expires_on.label("due_on"))
        .where(License.company_id == scope.company_id)
        .where(License.expires_on.between(scope.today, scope.end_date))
    )
    if scope.state:
        expiries = expiries.where(License.state == scope.state)
    if scope.firearm_type:
        expiries = expiries.where(
            build_coverage_condition(License.firearm_types, scope.firearm_type)
        )

    deadlines = union_all(requalifications, expiries).cte().prefix_with("MATERIALIZED")
    statement = select(deadlines).order_by(
        *deadlines.c["due_on", "search_text", "guard_id", "kind", "state", "firearm_type"]
    )
    return statement.where(deadlines.c.kind == scope.kind) if scope.kind else statement


def paginate_deadlines(scope: UpcomingScope, query: PageQuery) -> Page[Any]:
    """Count in the page's own statement, so that the deadlines are computed only once."""
    statement = select_deadlines(scope)
    total_count = statement.with_only_columns(func.count(), maintain_column_froms=True).order_by(
        None
    )
    rows = db.session.execute(
        limit_to_page(
            statement.add_columns(total_count.correlate(None).label("total_count")), query
        )
    ).all()
    return Page(rows, rows[0].total_count if rows else db.session.execute(total_count).scalar_one())


def _select_guards(scope: UpcomingScope, kind: DeadlineKind) -> Select[*tuple[Any, ...]]:
    return select(
        literal(kind).label("kind"),
        Guard.id.label("guard_id"),
        Guard.full_name,
        Guard.employee_no,
        Guard.search_text,
    ).where(Guard.company_id == scope.company_id, Guard.deactivated_on.is_(None))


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
        for row in db.session.execute(select_deadlines(scope))
    )
    return build_csv(_CSV_HEADER, rows)


def build_upcoming_document(scope: UpcomingScope) -> Document:
    deadlines = db.session.execute(select_deadlines(scope)).all()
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
