"""The compliance report's counts of guards."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import Select, case, func, select

from rangeseal.compliance.status import build_compliance_conditions
from rangeseal.database import db
from rangeseal.guards.models import Guard
from rangeseal.reports.compliance import ComplianceScope, select_scope_requirements


class _Requirement(NamedTuple):
    state: str
    firearm_type: str
    requalification_status: str
    license_status: str


def summarize_compliance(scope: ComplianceScope) -> dict[str, Any]:
    """Count the guards in total, where their worst requirement decides, and by state and type."""
    total = Counter(_count_statuses([], 0))
    groups: defaultdict[tuple[str, str], Counter[str]] = defaultdict(Counter)
    for combination, guard_count in db.session.execute(_select_combination_counts(scope)):
        requirements = [_Requirement(*text.split()) for text in combination.split(",")]
        total.update(_count_statuses(requirements, guard_count))
        for requirement in requirements:
            group = groups[requirement.state, requirement.firearm_type]
            group.update(_count_statuses([requirement], guard_count))
    return {
        "total": total,
        "groups": [
            {"state": state, "firearm_type": firearm_type, **counts}
            for (state, firearm_type), counts in sorted(groups.items())
        ],
    }


def _select_combination_counts(scope: ComplianceScope) -> Select[str, int]:
    """Select each distinct combination of requirements, and the number of guards who have it.

    A combination reads "FL handgun later valid,FL shotgun overdue valid". Few are distinct, so
    one sort serves both the total and the groups.
    """
    statement = select_scope_requirements(scope)
    columns = statement.selected_columns
    conditions = build_compliance_conditions(columns.requal_due, columns.expires_on, scope.as_of)
    requirement = (
        columns.state
        + " "
        + columns.firearm_type
        + " "
        + columns.requalification_status
        + case((conditions["license_expired"], " expired"), else_=" valid")
    )
    guards = (
        statement.with_only_columns(func.aggregate_strings(requirement, ",").label("combination"))
        .group_by(Guard.id)
        .subquery()
    )
    return select(guards.c.combination, func.count()).group_by(guards.c.combination)


def _count_statuses(requirements: Sequence[_Requirement], guard_count: int) -> dict[str, int]:
    """Return the `ComplianceCountsSchema` values of `guard_count` guards with `requirements`."""
    statuses = {requirement.requalification_status for requirement in requirements}
    is_overdue = "overdue" in statuses
    is_expired = any(requirement.license_status == "expired" for requirement in requirements)
    return {
        "guard_count": guard_count,
        "qualified_count": 0 if is_overdue or is_expired else guard_count,
        "due_soon_count": guard_count if "due_soon" in statuses and not is_overdue else 0,
        "overdue_count": guard_count if is_overdue else 0,
        "license_expired_count": guard_count if is_expired else 0,
    }
