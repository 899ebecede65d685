"""A requirement is one firearm type on one license. The latest matching pass meets it."""

from datetime import date
from typing import Any, get_args

from sqlalchemy import (
    ColumnElement,
    Label,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    String,
    and_,
    case,
    cast,
    func,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from rangeseal.certifications.models import LATEST_PASS_FIRST, Certification
from rangeseal.compliance.status import build_requalification_status
from rangeseal.guards.models import EmploymentGap, Guard
from rangeseal.licenses.models import License, LicenseTerm
from rangeseal.records.format import FirearmType

_FIREARM_TYPES = union_all(
    *(select(literal(name).label("name")) for name in get_args(FirearmType))
).subquery("firearm_types")


def build_coverage_condition(
    firearm_types: SQLColumnExpression[Any], firearm_type: SQLColumnExpression[str] | str
) -> ColumnElement[bool]:
    """Search the JSON array as text, because SQLite and PostgreSQL share no JSON operator."""
    return cast(firearm_types, String).contains(firearm_type)


def build_employment_condition(day: date) -> ColumnElement[bool]:
    """A guard without `hired_on` counts as employed since before any report."""
    return and_(
        or_(Guard.hired_on.is_(None), Guard.hired_on <= day),
        or_(Guard.deactivated_on.is_(None), Guard.deactivated_on > day),
        Guard.id.not_in(
            select(EmploymentGap.guard_id).where(
                EmploymentGap.deactivated_on <= day, EmploymentGap.reactivated_on > day
            )
        ),
    )


def select_requirements(as_of: date | None = None) -> Select[*tuple[Any, ...]]:
    """Select one row for each requirement. The pass columns are null without a pass.

    With `as_of`, the licenses, terms and passes are those of that day, and each row has a
    `requalification_status`. Without it, each row has a `certification_id`.
    """
    statement = select(License.guard_id, License.id.label("license_id"), License.state)
    pass_conditions = [
        Certification.guard_id == License.guard_id,
        Certification.state == License.state,
        Certification.firearm_type == _FIREARM_TYPES.c.name,
    ]
    if as_of:
        statement = statement.outerjoin_from(
            License, LicenseTerm, LicenseTerm.id == _select_term_id(as_of)
        )
        statement = statement.where(or_(License.held_since.is_(None), License.held_since <= as_of))
        pass_conditions.append(Certification.qualified_on <= as_of)

    def select_term_column(name: str) -> Label[Any]:
        column: ColumnElement[Any] = getattr(License, name)
        if as_of:
            column = case((LicenseTerm.id.is_(None), column), else_=getattr(LicenseTerm, name))
        return column.label(name)

    def select_pass_value(value: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
        passes = select(value).where(*pass_conditions).order_by(*LATEST_PASS_FIRST)
        return passes.limit(1).correlate_except(Certification).scalar_subquery()

    is_covered = build_coverage_condition(
        select_term_column("firearm_types"), _FIREARM_TYPES.c.name
    )
    # Every license covers a type. An outer join makes SQLite read each license only once.
    statement = statement.outerjoin_from(License, _FIREARM_TYPES, is_covered).add_columns(
        _FIREARM_TYPES.c.name.label("firearm_type"),
        select_term_column("license_number"),
        select_term_column("expires_on"),
        select_pass_value(Certification.session_id).label("session_id"),
        select_pass_value(Certification.qualified_on).label("qualified_on"),
        select_pass_value(Certification.requal_due).label("requal_due"),
    )
    if as_of is None:
        return statement.add_columns(select_pass_value(Certification.id).label("certification_id"))
    status = select_pass_value(build_requalification_status(Certification.requal_due, as_of))
    return statement.add_columns(func.coalesce(status, "overdue").label("requalification_status"))


def select_latest_passes(company_id: str, pass_count: int) -> Select[Certification]:
    """Select each guard's latest `pass_count` passes of every state and type, oldest first.

    Passes on the same day as the oldest of those are included.
    """
    groups = (
        select(Certification.guard_id, Certification.state, Certification.firearm_type)
        .where(Certification.guard_id.in_(select(Guard.id).filter_by(company_id=company_id)))
        .distinct()
        .subquery()
    )
    is_in_group = and_(*(getattr(Certification, column.name) == column for column in groups.c))
    oldest_date = (
        select(Certification.qualified_on)
        .where(is_in_group)
        .order_by(Certification.qualified_on.desc())
        .offset(pass_count - 1)
        .limit(1)
        .correlate(groups)
        .scalar_subquery()
    )
    return (
        select(Certification)
        .join_from(groups, Certification, is_in_group)
        .where(Certification.qualified_on >= func.coalesce(oldest_date, date.min))
        .order_by(*groups.c, Certification.qualified_on, Certification.requal_due)
    )


def _select_term_id(day: date) -> ColumnElement[int]:
    """Select the earlier term in force on `day`; null if the current term was."""
    term = aliased(LicenseTerm)
    return (
        select(term.id)
        .where(term.license_id == License.id, term.replaced_on > day)
        .order_by(term.replaced_on, term.id)
        .limit(1)
        .correlate(License)
        .scalar_subquery()
    )
