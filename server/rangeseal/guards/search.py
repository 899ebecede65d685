"""The console's list of guards."""

from collections.abc import Mapping
from datetime import date
from typing import Any, Literal, TypedDict

from sqlalchemy import ColumnElement, SQLColumnExpression, UnaryExpression, exists, func, true

from rangeseal.compliance.requirements import build_coverage_condition
from rangeseal.compliance.status import ComplianceFilter, build_compliance_conditions
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License
from rangeseal.text import build_search_condition

GuardStatusFilter = Literal[ComplianceFilter, "active", "never_qualified", "inactive", "all"]

GUARD_SORT_COLUMNS = {
    "name": Guard.search_text,
    "employeeNo": Guard.employee_no,
    "requalDue": func.coalesce(Guard.requal_due, date.min),
    "licenseExpiry": func.coalesce(Guard.earliest_license_expiry, date.max),
}


class GuardFilters(TypedDict, total=False):
    search: str
    status: GuardStatusFilter
    state: str
    firearm_type: str
    due_from: date
    due_to: date


def build_ordering(
    sort_columns: Mapping[str, SQLColumnExpression[Any]], sort: str
) -> list[UnaryExpression[Any]]:
    """Order by the column that `sort` names, descending after a `-`, and then by guard."""
    column = sort_columns[sort.removeprefix("-")]
    return [
        column.desc() if sort.startswith("-") else column.asc(),
        Guard.search_text.asc(),
        Guard.id.asc(),
    ]


def build_status_conditions(today: date) -> dict[GuardStatusFilter, ColumnElement[bool]]:
    """Every status except `inactive` and `all` is limited to active guards."""
    is_active = Guard.deactivated_on.is_(None)
    compliance = build_compliance_conditions(Guard.requal_due, Guard.earliest_license_expiry, today)
    return {
        **{status: is_active & condition for status, condition in compliance.items()},
        "active": is_active,
        "never_qualified": is_active & Guard.requal_due.is_(None),
        "inactive": ~is_active,
        "all": true(),
    }


def build_guard_conditions(
    company_id: str, filters: GuardFilters, today: date
) -> list[ColumnElement[bool]]:
    conditions = [
        Guard.company_id == company_id,
        build_status_conditions(today)[filters.get("status", "active")],
        build_search_condition(Guard.search_text, filters.get("search", "")),
    ]
    if "due_from" in filters:
        conditions.append(Guard.requal_due >= filters["due_from"])
    if "due_to" in filters:
        conditions.append(Guard.requal_due <= filters["due_to"])

    license_conditions = []
    if "state" in filters:
        license_conditions.append(License.state == filters["state"])
    if "firearm_type" in filters:
        license_conditions.append(
            build_coverage_condition(License.firearm_types, filters["firearm_type"])
        )
    if license_conditions:
        conditions.append(exists().where(License.guard_id == Guard.id, *license_conditions))
    return conditions
