"""The columns that summarize a record."""

from datetime import datetime

from rangeseal.records.format import SessionRecord
from rangeseal.text import normalize_search_text, replace_nul


def build_summary_columns(record: SessionRecord) -> dict[str, object]:
    """Return the `SealedSession` columns that are derived from `record`."""
    return {
        "id": record.id,
        "company_id": record.company.id,
        "instructor_id": record.instructor.id,
        "sealed_at": datetime.fromisoformat(record.sealed_at),
        "corrected_session_id": record.corrected_session_id,
        "guard_id": record.guard.id,
        "guard_name": replace_nul(record.guard.full_name),
        "employee_no": replace_nul(record.guard.employee_no),
        "instructor_name": replace_nul(record.instructor.display_name),
        "course_id": record.course.id,
        "course_version": record.course.version,
        "course_name": record.course.name,
        "state": record.course.state,
        "firearm_type": record.course.firearm_type,
        "firearm_make": replace_nul(record.firearm.make),
        "firearm_model": replace_nul(record.firearm.model),
        "firearm_serial": replace_nul(record.firearm.serial),
        "firearm_caliber": replace_nul(record.firearm.caliber),
        "started_at": datetime.fromisoformat(record.started_at),
        "qualified_on": record.qualified_on,
        "total_score": record.total_score,
        "max_score": record.course.max_score,
        "percent": record.percent,
        "result": record.result,
        "termination_type": record.termination.type if record.termination else None,
        "thumbnail_hash": record.target_images[-1].annotated_hash if record.target_images else None,
    }


def build_search_text(record: SessionRecord) -> str:
    return normalize_search_text(
        record.guard.full_name, record.guard.employee_no, record.firearm.serial
    )
