"""Results over a period. Voided, corrected and erased records do not count."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select

from rangeseal.courses.service import select_latest_versions
from rangeseal.database import db
from rangeseal.formatting import format_date
from rangeseal.records.scoring import compute_percent
from rangeseal.reports.schemas import PeriodUnit
from rangeseal.reports.scope import Scope
from rangeseal.sessions.models import SealedSession

MAX_PERIOD = timedelta(days=3660)

# The first unit whose limit, in days, holds the whole period divides the chart.
_DAY_LIMITS: dict[PeriodUnit, int] = {
    "day": 31,
    "week": 130,
    "month": 740,
    "year": MAX_PERIOD.days + 1,
}


@dataclass(frozen=True, kw_only=True)
class ResultsScope(Scope):
    from_date: date
    to_date: date

    def describe_period(self) -> str:
        return f"{format_date(self.from_date)} to {format_date(self.to_date)}"

    def build_session_conditions(self) -> list[ColumnElement[bool]]:
        return [
            SealedSession.company_id == self.company_id,
            SealedSession.qualified_on.between(self.from_date, self.to_date),
            SealedSession.status == "sealed",
            SealedSession.corrected_by_session_id.is_(None),
            *self.build_conditions(SealedSession.__table__.c),
        ]


class ResultCounts(NamedTuple):
    pass_count: int = 0
    fail_count: int = 0
    completed_count: int = 0
    completed_percent_sum: float = 0

    @property
    def pass_percent(self) -> float | None:
        session_count = self.pass_count + self.fail_count
        return compute_percent(self.pass_count, session_count) if session_count else None

    @property
    def average_percent(self) -> float | None:
        """A session that ended early has a partial score, which is left out."""
        return (
            round(self.completed_percent_sum / self.completed_count, 1)
            if self.completed_count
            else None
        )


class ResultGroup(NamedTuple):
    id: str
    name: str
    counts: ResultCounts


class ResultPeriod(NamedTuple):
    starts_on: date
    label: str
    counts: ResultCounts


@dataclass(frozen=True)
class ResultsReport:
    from_date: date
    to_date: date
    total: ResultCounts
    period_unit: PeriodUnit
    periods: list[ResultPeriod]
    courses: list[ResultGroup]
    instructors: list[ResultGroup]


def build_results_report(scope: ResultsScope) -> ResultsReport:
    day_count = (scope.to_date - scope.from_date).days + 1
    unit = next(unit for unit, limit in _DAY_LIMITS.items() if day_count <= limit)
    day_rows = db.session.execute(_select_counts(scope, SealedSession.qualified_on))
    counts_by_day = {day: ResultCounts._make(counts) for day, *counts in day_rows}
    counts_by_period = defaultdict(list)
    for offset in range(day_count):
        day = scope.from_date + timedelta(days=offset)
        starts_on = max(_get_period_start(day, unit), scope.from_date)
        counts_by_period[starts_on].append(counts_by_day.get(day, ResultCounts()))

    courses, instructors = _list_course_and_instructor_groups(scope)
    return ResultsReport(
        from_date=scope.from_date,
        to_date=scope.to_date,
        total=_sum_counts(list(counts_by_day.values())),
        period_unit=unit,
        periods=[
            ResultPeriod(starts_on, _format_period(starts_on, unit), _sum_counts(counts))
            for starts_on, counts in counts_by_period.items()
        ],
        courses=courses,
        instructors=instructors,
    )


def _list_course_and_instructor_groups(
    scope: ResultsScope,
) -> tuple[list[ResultGroup], list[ResultGroup]]:
    """Group by both columns at once, so that the records are read and sorted only once."""
    statement = _select_counts(scope, SealedSession.course_id, SealedSession.instructor_id)
    rows = db.session.execute(statement.add_columns(func.max(SealedSession.instructor_name)))
    counts_by_course = defaultdict(list)
    counts_by_instructor = defaultdict(list)
    instructor_names: dict[str, str] = {}
    for course_id, instructor_id, *counts, instructor_name in rows:
        counts_by_course[course_id].append(ResultCounts._make(counts))
        counts_by_instructor[instructor_id].append(ResultCounts._make(counts))
        instructor_names[instructor_id] = instructor_name
    course_names = {
        snapshot["id"]: snapshot["name"]
        for snapshot, _ in db.session.execute(select_latest_versions(scope.company_id))
    }
    return (
        _build_groups(counts_by_course, course_names),
        _build_groups(counts_by_instructor, instructor_names),
    )


def _build_groups(
    counts_by_id: dict[str, list[ResultCounts]], names: dict[str, str]
) -> list[ResultGroup]:
    groups = [
        ResultGroup(id_, names[id_], _sum_counts(counts)) for id_, counts in counts_by_id.items()
    ]
    return sorted(groups, key=lambda group: group.name.casefold())


def _select_counts(
    scope: ResultsScope, *group_columns: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    """Select `group_columns`, and then the fields of `ResultCounts`."""
    is_completed = SealedSession.termination_type.is_(None)
    return (
        select(
            *group_columns,
            func.count().filter(SealedSession.result == "pass"),
            func.count().filter(SealedSession.result == "fail"),
            func.count().filter(is_completed),
            func.coalesce(func.sum(SealedSession.percent).filter(is_completed), 0),
        )
        .where(*scope.build_session_conditions())
        .group_by(*group_columns)
    )


def _sum_counts(counts: list[ResultCounts]) -> ResultCounts:
    return ResultCounts(*map(sum, zip(*counts, strict=True)))


def _get_period_start(day: date, unit: PeriodUnit) -> date:
    match unit:
        case "day":
            return day
        case "week":
            return day - timedelta(days=day.weekday())
        case "month":
            return day.replace(day=1)
        case "year":
            return day.replace(month=1, day=1)


def _format_period(starts_on: date, unit: PeriodUnit) -> str:
    if unit == "year":
        return str(starts_on.year)
    return f"{starts_on:%b ’%y}" if unit == "month" else f"{starts_on:%b} {starts_on.day}"
