"""Compliance as of a date: the guards, license terms and passes of that day."""

from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import Row, Select, select

from rangeseal.compliance.requirements import build_employment_condition, select_requirements
from rangeseal.compliance.status import (
    ComplianceFilter,
    build_compliance_conditions,
    get_license_status,
)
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


def select_scope_requirements(scope: ComplianceScope) -> Select[*tuple[Any, ...]]:
    requirements = select_requirements(scope.as_of).subquery()
    return (
        select(requirements, Guard.full_name, Guard.employee_no)
        .join_from(Guard, requirements, requirements.c.guard_id == Guard.id)
        .where(Guard.company_id == scope.company_id, build_employment_condition(scope.as_of))
        .where(*scope.build_conditions(requirements.c))
    )


def select_compliance_rows(scope: ComplianceScope) -> Select[*tuple[Any, ...]]:
    statement = select_scope_requirements(scope)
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
        "has_expired_license": get_license_status(row.expires_on, as_of) == "expired",
    }
