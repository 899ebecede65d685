"""What a due date or an expiry means on a given day, in Python and as SQL conditions."""

from datetime import date, timedelta
from typing import Literal

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, func

DUE_SOON_PERIOD = timedelta(days=30)
LICENSE_EXPIRING_PERIOD = timedelta(days=60)

RequalificationStatus = Literal["overdue", "due_soon", "later"]
LicenseStatus = Literal["current", "expiring", "expired", "pending"]
ComplianceFilter = Literal["qualified", "due_soon", "overdue", "license_expired"]

DateExpression = SQLColumnExpression[date | None]


def get_requalification_status(requal_due: date | None, today: date) -> RequalificationStatus:
    """`requal_due` is None for a guard who never qualified."""
    if requal_due is None or requal_due < today:
        return "overdue"
    return "due_soon" if requal_due <= today + DUE_SOON_PERIOD else "later"


def get_license_status(expires_on: date | None, today: date) -> LicenseStatus:
    if expires_on is None:
        return "pending"
    if expires_on < today:
        return "expired"
    return "expiring" if expires_on <= today + LICENSE_EXPIRING_PERIOD else "current"


def build_requalification_status(
    requal_due: DateExpression, today: date
) -> ColumnElement[RequalificationStatus]:
    """The SQL form of `get_requalification_status`."""
    return case(
        (requal_due > today + DUE_SOON_PERIOD, "later"),
        (requal_due >= today, "due_soon"),
        else_="overdue",
    )


def build_compliance_conditions(
    requal_due: DateExpression, expires_on: DateExpression, today: date
) -> dict[ComplianceFilter, ColumnElement[bool]]:
    """The conditions overlap: a guard who is due soon is qualified or has an expired license."""
    is_overdue = func.coalesce(requal_due, date.min) < today
    is_expired = func.coalesce(expires_on, date.max) < today
    return {
        "qualified": and_(~is_overdue, ~is_expired),
        "due_soon": requal_due.between(today, today + DUE_SOON_PERIOD),
        "overdue": is_overdue,
        "license_expired": is_expired,
    }


def build_license_conditions(
    expires_on: DateExpression, today: date
) -> dict[LicenseStatus, ColumnElement[bool]]:
    return {
        "current": expires_on > today + LICENSE_EXPIRING_PERIOD,
        "expiring": expires_on.between(today, today + LICENSE_EXPIRING_PERIOD),
        "expired": expires_on < today,
        "pending": expires_on.is_(None),
    }
