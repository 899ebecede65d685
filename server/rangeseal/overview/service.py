"""The Overview's figures. Each uses the condition of the list that it links to."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Row, case, exists, func, or_, select
from sqlalchemy.orm import selectinload

from rangeseal.clock import add_months
from rangeseal.compliance.status import build_license_conditions
from rangeseal.courses.models import Course
from rangeseal.database import db
from rangeseal.guards.details import build_guard_summary
from rangeseal.guards.models import Guard
from rangeseal.guards.search import build_status_conditions
from rangeseal.licenses.models import License
from rangeseal.sessions.models import SealedSession
from rangeseal.users.models import User

DUE_MONTH_COUNT = 12
URGENT_GUARD_COUNT = 4


def build_overview(company_id: str, today: date) -> dict[str, object]:
    return {
        "today": today,
        **_check_setup(company_id),
        **_count_guards(company_id, today),
        **_count_licenses(company_id, today),
        "due_months": _count_due_months(company_id, today),
        "urgent_guards": _list_urgent_guards(company_id, today),
    }


def _check_setup(company_id: str) -> dict[str, object]:
    is_instructor = (User.role == "instructor") & User.is_active
    statement = select(
        exists().where(Guard.company_id == company_id).label("has_guard"),
        exists().where(Course.company_id == company_id, ~Course.is_archived).label("has_course"),
        exists().where(User.company_id == company_id, is_instructor).label("has_instructor"),
    )
    return db.session.execute(statement).one()._asdict()


def _count_guards(company_id: str, today: date) -> dict[str, object]:
    statuses = build_status_conditions(today)
    statement = select(
        func.count().label("active_guard_count"),
        func.count().filter(statuses["qualified"]).label("qualified_count"),
        func.count().filter(statuses["due_soon"]).label("due_soon_count"),
        func.count().filter(statuses["overdue"]).label("overdue_count"),
        func.count().filter(statuses["never_qualified"]).label("never_qualified_count"),
        func.min(Guard.requal_due).filter(~statuses["overdue"]).label("next_due_date"),
        func.min(Guard.requal_due).filter(statuses["overdue"]).label("oldest_missed_due_date"),
    ).where(Guard.company_id == company_id, statuses["active"])
    return db.session.execute(statement).one()._asdict()


def _count_licenses(company_id: str, today: date) -> dict[str, object]:
    statuses = build_license_conditions(License.expires_on, today)
    statement = (
        select(
            func.count().filter(statuses["expiring"]).label("expiring_license_count"),
            func.count().filter(statuses["expired"]).label("expired_license_count"),
        )
        .join_from(License, Guard)
        .where(License.company_id == company_id, Guard.deactivated_on.is_(None))
        .where(statuses["expiring"] | statuses["expired"])
    )
    return db.session.execute(statement).one()._asdict()


def _count_due_months(company_id: str, today: date) -> list[dict[str, object]]:
    first_day = today.replace(day=1)
    periods = [
        (max(today, add_months(first_day, index)), add_months(first_day, index + 1) - timedelta(1))
        for index in range(DUE_MONTH_COUNT)
    ]
    day_counts: Sequence[Row[Any, int]] = db.session.execute(
        select(Guard.requal_due, func.count())
        .where(Guard.company_id == company_id, Guard.deactivated_on.is_(None))
        .where(Guard.requal_due.between(today, periods[-1][1]))
        .group_by(Guard.requal_due)
    ).all()
    return [
        {
            "starts_on": starts_on,
            "ends_on": ends_on,
            "guard_count": sum(count for day, count in day_counts if starts_on <= day <= ends_on),
        }
        for starts_on, ends_on in periods
    ]


def _list_urgent_guards(company_id: str, today: date) -> list[dict[str, object]]:
    statuses = build_status_conditions(today)
    conditions_by_urgency = [
        statuses["overdue"] & ~statuses["never_qualified"],
        statuses["license_expired"],
        statuses["never_qualified"],
        statuses["due_soon"],
    ]
    urgency = case(*((condition, rank) for rank, condition in enumerate(conditions_by_urgency)))
    guards = db.session.scalars(
        select(Guard)
        .options(selectinload(Guard.licenses))
        .where(Guard.company_id == company_id, or_(*conditions_by_urgency))
        .order_by(urgency, Guard.requal_due.nulls_last(), Guard.search_text)
        .limit(URGENT_GUARD_COUNT)
    )
    return [
        {**build_guard_summary(guard, today), "last_failed_on": _find_last_failure_date(guard.id)}
        for guard in guards
    ]


def _find_last_failure_date(guard_id: str) -> date | None:
    """Return the date of the guard's latest valid record if it is a fail."""
    latest = db.session.execute(
        select(SealedSession.result, SealedSession.qualified_on)
        .filter_by(guard_id=guard_id, status="sealed", corrected_by_session_id=None)
        .order_by(SealedSession.started_at.desc())
        .limit(1)
    ).first()
    return latest.qualified_on if latest and latest.result == "fail" else None
