"""A requirement is one firearm type on one license. The latest matching pass meets it."""

from datetime import date
from typing import Any, get_args

from sqlalchemy import (
    ColumnElement,
    Label,
    Select,
    SQLColumnExpression,
    String,
    and_,
    case,
    cast,
    exists,
    func,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from rangeseal.certifications.models import LATEST_PASS_FIRST, Certification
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
        ~exists().where(
            EmploymentGap.guard_id == Guard.id,
            EmploymentGap.deactivated_on <= day,
            EmploymentGap.reactivated_on > day,
        ),
    )


def select_requirements(as_of: date | None = None) -> Select[*tuple[Any, ...]]:
    """Select one row for each requirement. The pass columns are null without a pass.

    With `as_of`, the licenses, terms and passes are those of that day.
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

    def select_pass_column(name: str) -> Label[Any]:
        passes = select(getattr(Certification, name)).where(*pass_conditions)
        return (
            passes.order_by(*LATEST_PASS_FIRST).limit(1).correlate_except(Certification).label(name)
        )

    is_covered = build_coverage_condition(
        select_term_column("firearm_types"), _FIREARM_TYPES.c.name
    )
    # Every license covers a type. An outer join makes SQLite read each license only once.
    return statement.outerjoin_from(License, _FIREARM_TYPES, is_covered).add_columns(
        _FIREARM_TYPES.c.name.label("firearm_type"),
        select_term_column("license_number"),
        select_term_column("expires_on"),
        select_pass_column("id").label("certification_id"),
        select_pass_column("session_id"),
        select_pass_column("qualified_on"),
        select_pass_column("requal_due"),
    )


def select_latest_passes(company_id: str, pass_count: int) -> Select[Certification]:
    """Select each guard's latest `pass_count` passes of every state and type, oldest first.

    Passes on the same day as the oldest of those are included.
    """
    peer = aliased(Certification)
    oldest_date = (
        select(peer.qualified_on)
        .where(peer.guard_id == Certification.guard_id, peer.state == Certification.state)
        .where(peer.firearm_type == Certification.firearm_type)
        .order_by(peer.qualified_on.desc())
        .offset(pass_count - 1)
        .limit(1)
        .scalar_subquery()
    )
    return (
        select(Certification)
        .filter_by(company_id=company_id)
        .where(Certification.qualified_on >= func.coalesce(oldest_date, date.min))
        .order_by(Certification.guard_id, Certification.state, Certification.firearm_type)
        .order_by(Certification.qualified_on, Certification.requal_due)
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
