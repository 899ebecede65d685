"""Compliance as of a date: the guards, license terms and passes of that day."""

from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import FromClause, Label, Row, Select, func, null, select, union_all

from rangeseal.compliance.requirements import build_employment_condition, select_requirements
from rangeseal.compliance.status import (
    ComplianceFilter,
    build_compliance_conditions,
    get_license_status,
    get_requalification_status,
)
from rangeseal.database import db
from rangeseal.formatting import format_date
from rangeseal.guards.models import Guard
from rangeseal.reports.scope import Scope


@dataclass(frozen=True, kw_only=True)
class ComplianceScope(Scope):
    as_of: date
    status: ComplianceFilter | None = None

    def describe_period(self) -> str:
        return f"As of {format_date(self.as_of)}"

    def get_report_date(self) -> date:
        return self.as_of


def _select_scope(scope: ComplianceScope) -> Select[*tuple[Any, ...]]:
    requirements = select_requirements(scope.as_of).subquery()
    return (
        select(requirements, Guard.full_name, Guard.employee_no)
        .join_from(Guard, requirements, requirements.c.guard_id == Guard.id)
        .where(Guard.company_id == scope.company_id, build_employment_condition(scope.as_of))
        .where(*scope.build_conditions(requirements.c))
    )


def select_compliance_rows(scope: ComplianceScope) -> Select[*tuple[Any, ...]]:
    statement = _select_scope(scope)
    columns = statement.selected_columns
    if scope.status:
        statuses = build_compliance_conditions(columns.requal_due, columns.expires_on, scope.as_of)
        statement = statement.where(statuses[scope.status])
    return statement.order_by(Guard.search_text, Guard.id, columns.state, columns.firearm_type)


def build_compliance_row(row: Row[*tuple[Any, ...]], as_of: date) -> dict[str, Any]:
    """Return the `ComplianceRowSchema` values of a row of `select_compliance_rows`."""
    return {
        **row._mapping,
        "is_entered_by_admin": row.qualified_on is not None and row.session_id is None,
        "requalification_status": get_requalification_status(row.requal_due, as_of),
        "has_expired_license": get_license_status(row.expires_on, as_of) == "expired",
    }


def summarize_compliance(scope: ComplianceScope) -> dict[str, Any]:
    """Count the guards in total, where their worst requirement decides, and by state and type."""
    statement = _select_scope(scope)
    names = ("guard_id", "state", "firearm_type", "requal_due", "expires_on")
    requirements = (
        statement.with_only_columns(*(statement.selected_columns[name] for name in names))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    guards = (
        select(
            func.min(func.coalesce(requirements.c.requal_due, date.min)).label("requal_due"),
            func.min(requirements.c.expires_on).label("expires_on"),
        )
        .group_by(requirements.c.guard_id)
        .subquery()
    )
    group_columns = (requirements.c.state, requirements.c.firearm_type)
    counts = union_all(
        select(*group_columns, *_build_counts(requirements, scope.as_of)).group_by(*group_columns),
        select(null(), null(), *_build_counts(guards, scope.as_of)),
    ).subquery()
    total, *groups = db.session.execute(
        select(counts).order_by(counts.c.state.nulls_first(), counts.c.firearm_type)
    ).mappings()
    return {"total": total, "groups": groups}


def _build_counts(source: FromClause, as_of: date) -> list[Label[int]]:
    statuses = build_compliance_conditions(source.c.requal_due, source.c.expires_on, as_of)
    return [
        func.count().label("guard_count"),
        *(
            func.count().filter(condition).label(f"{name}_count")
            for name, condition in statuses.items()
        ),
    ]
