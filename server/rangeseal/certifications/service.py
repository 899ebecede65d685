"""The certifications that sealed records grant."""

from sqlalchemy import delete, insert

from rangeseal.certifications.models import Certification
from rangeseal.compliance.due_dates import update_guard_due_dates
from rangeseal.database import db
from rangeseal.records.format import SessionRecord
from rangeseal.records.seal import compute_requal_due
from rangeseal.states import get_state_name
from rangeseal.text import replace_nul

_INSERT_CERTIFICATION = insert(Certification)


def add_session_certification(record: SessionRecord) -> None:
    """Certify the guard of a passing record."""
    db.session.connection().execute(
        _INSERT_CERTIFICATION,
        {
            "company_id": record.company.id,
            "guard_id": record.guard.id,
            "session_id": record.id,
            "course_id": record.course.id,
            "state": record.course.state,
            "firearm_type": record.course.firearm_type,
            "caliber": replace_nul(record.firearm.caliber),
            "qualified_on": record.qualified_on,
            "requal_due": compute_requal_due(record),
        },
    )
    update_guard_due_dates(record.guard.id)


def remove_session_certification(session_id: str) -> None:
    """Withdraw the certification, if any, of a record that was voided or corrected."""
    guard_id = db.session.scalar(
        delete(Certification).filter_by(session_id=session_id).returning(Certification.guard_id)
    )
    if guard_id:
        update_guard_due_dates(guard_id)


def describe_certification(certification: Certification) -> dict[str, object]:
    """Return the values by display label."""
    return {
        "Qualification": f"{get_state_name(certification.state)} {certification.firearm_type}",
        "Qualified on": certification.qualified_on,
        "Requalification due": certification.requal_due,
    }
