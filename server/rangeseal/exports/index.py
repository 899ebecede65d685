"""The CSV index of a bulk export."""

from rangeseal.clock import format_timestamp
from rangeseal.csv_export import build_csv
from rangeseal.sessions.models import SealedSession


def build_index_row(session: SealedSession, directory: str) -> dict[str, object]:
    return {
        "Date": session.qualified_on,
        "Guard": session.guard_name,
        "Employee number": session.employee_no,
        "Course": session.course_name,
        "Course version": session.course_version,
        "State": session.state,
        "Firearm type": session.firearm_type,
        "Firearm serial": session.firearm_serial,
        "Instructor": session.instructor_name,
        "Attempt": session.attempt_number if session.guard_id else None,
        "Score": session.total_score,
        "Maximum score": session.max_score,
        "Percent": session.percent,
        "Result": session.result,
        "Ended early": session.termination_type,
        "Status": session.status,
        "Void reason": session.void_reason,
        "Sealed (UTC)": format_timestamp(session.sealed_at),
        "Received (UTC)": format_timestamp(session.received_at),
        "Record ID": session.id,
        "Corrects record ID": session.corrected_session_id,
        "Corrected by record ID": session.corrected_by_session_id,
        "Seal hash": session.seal_hash,
        "Folder": directory,
    }


def build_index_csv(rows: list[dict[str, object]]) -> bytes:
    """`rows` must not be empty, because the first one names the columns."""
    return build_csv(list(rows[0]), (list(row.values()) for row in rows))
