"""The results report: every record as CSV, and the totals as a printed document."""

from sqlalchemy import select

from rangeseal.csv_export import build_csv
from rangeseal.database import db
from rangeseal.reports.document import ChartBar, Document, Figure, Table, TableColumn
from rangeseal.reports.results import ResultCounts, ResultsScope, build_results_report
from rangeseal.sessions.models import SealedSession

_CSV_COLUMNS = {
    "Date": SealedSession.qualified_on,
    "Full name": SealedSession.guard_name,
    "Employee number": SealedSession.employee_no,
    "Course": SealedSession.course_name,
    "Course version": SealedSession.course_version,
    "State": SealedSession.state,
    "Instructor": SealedSession.instructor_name,
    "Score": SealedSession.total_score,
    "Maximum score": SealedSession.max_score,
    "Percent": SealedSession.percent,
    "Seal hash": SealedSession.seal_hash,
}
_COUNT_LABELS = ("Sessions", "Passed", "Failed", "Pass rate", "Average score")


def build_results_csv(scope: ResultsScope) -> bytes:
    rows = db.session.execute(
        select(
            SealedSession.firearm_type,
            SealedSession.result,
            SealedSession.termination_type,
            *_CSV_COLUMNS.values(),
        )
        .where(*scope.build_session_conditions())
        .order_by(SealedSession.qualified_on, SealedSession.started_at, SealedSession.id)
    )
    return build_csv(
        [*_CSV_COLUMNS, "Firearm type", "Result", "Ended early"],
        ([*row[3:], *(word and word.capitalize() for word in row[:3])] for row in rows),
    )


def build_results_document(scope: ResultsScope) -> Document:
    report = build_results_report(scope)
    return Document(
        title="Results report",
        subtitle=scope.describe_scope(),
        figures=list(map(Figure, _COUNT_LABELS, _format_counts(report.total))),
        note="Counts sealed records that are neither voided nor corrected. A session that ended "
        "early is a fail, and is left out of the average score.",
        chart=[
            ChartBar(label, counts.pass_count, counts.fail_count)
            for _, label, counts in report.periods
        ],
        tables=[
            _build_table("Course", [(group.name, group.counts) for group in report.courses]),
            _build_table(
                "Instructor", [(group.name, group.counts) for group in report.instructors]
            ),
            _build_table(
                report.period_unit.capitalize(),
                [(period.label, period.counts) for period in report.periods],
            ),
        ],
    )


def _build_table(subject: str, groups: list[tuple[str, ResultCounts]]) -> Table:
    return Table(
        f"By {subject.lower()}",
        [TableColumn(subject, 3), *map(TableColumn, _COUNT_LABELS)],
        [[name, *_format_counts(counts)] for name, counts in groups],
    )


def _format_counts(counts: ResultCounts) -> list[str]:
    numbers = (counts.pass_count + counts.fail_count, counts.pass_count, counts.fail_count)
    percents = (counts.pass_percent, counts.average_percent)
    return [
        *(f"{number:,}" for number in numbers),
        *("—" if percent is None else f"{percent:.1f}%" for percent in percents),
    ]
