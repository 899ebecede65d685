"""The requalifications and license expiries of active guards, from today on."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Row, Select, and_, func, literal, null, select, union_all

from rangeseal.api.paging import Page, PageQuery, limit_to_page
from rangeseal.compliance.requirements import build_coverage_condition, select_requirements
from rangeseal.database import db
from rangeseal.formatting import format_date
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License
from rangeseal.reports.schemas import DeadlineKind
from rangeseal.reports.scope import Scope

_SORT_COLUMN_NAMES = ("due_on", "search_text", "guard_id", "kind", "state", "firearm_type")


@dataclass(frozen=True, kw_only=True)
class UpcomingScope(Scope):
    day_count: int
    kind: DeadlineKind | None = None

    @property
    def end_date(self) -> date:
        return self.today + timedelta(days=self.day_count)

    def describe_period(self) -> str:
        return f"{format_date(self.today)} to {format_date(self.end_date)}"


def list_deadlines(scope: UpcomingScope) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return the rows of `DeadlineSchema`, soonest first."""
    return db.session.execute(_select_details(_select_deadlines(scope))).all()


def paginate_deadlines(scope: UpcomingScope, query: PageQuery) -> Page[Any]:
    """Count in the page's own statement, so that the deadlines are computed only once."""
    deadlines = _select_deadlines(scope)
    total_count = select(func.count()).select_from(deadlines.order_by(None).subquery())
    statement = _select_details(limit_to_page(deadlines, query))
    rows = db.session.execute(statement.add_columns(total_count.label("total_count"))).all()
    return Page(rows, rows[0].total_count if rows else db.session.execute(total_count).scalar_one())


def _select_deadlines(scope: UpcomingScope) -> Select[*tuple[Any, ...]]:
    """Select only the columns of `_SORT_COLUMN_NAMES`, which keeps the sorted rows small."""
    requirements = select_requirements().subquery()
    requalifications = (
        _select_guards(scope, "requalification")
        .join_from(Guard, requirements, requirements.c.guard_id == Guard.id)
        .add_columns(requirements.c.state, requirements.c.firearm_type)
        .add_columns(requirements.c.requal_due.label("due_on"))
        # The guard's own due date rules out most guards without reading their passes.
        .where(func.coalesce(Guard.requal_due, date.min) <= scope.end_date)
        .where(*scope.build_conditions(requirements.c))
    )
    expiries = (
        _select_guards(scope, "license_expiry")
        .join(Guard.licenses)
        .add_columns(License.state, null().label("firearm_type"))
        .add_columns(License.expires_on.label("due_on"))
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
    statement = (
        select(deadlines)
        # Inside the CTE, this condition would look each pass up a second time.
        .where(deadlines.c.due_on.between(scope.today, scope.end_date))
        .order_by(*deadlines.c[_SORT_COLUMN_NAMES])
    )
    return statement.where(deadlines.c.kind == scope.kind) if scope.kind else statement


def _select_guards(scope: UpcomingScope, kind: DeadlineKind) -> Select[*tuple[Any, ...]]:
    return select(literal(kind).label("kind"), Guard.id.label("guard_id"), Guard.search_text).where(
        Guard.company_id == scope.company_id, Guard.deactivated_on.is_(None)
    )


def _select_details(statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    """Add the guard's and the license's columns to a statement of `_select_deadlines`."""
    deadlines = statement.subquery()
    return (
        select(deadlines, Guard.full_name, Guard.employee_no, License.license_number)
        .join_from(deadlines, Guard, Guard.id == deadlines.c.guard_id)
        .join(License, and_(License.guard_id == Guard.id, License.state == deadlines.c.state))
        .order_by(*deadlines.c[_SORT_COLUMN_NAMES])
    )
