"""What every change to a guard, their licenses or their certifications shares."""

from sqlalchemy.exc import IntegrityError

from rangeseal.api.errors import FieldError
from rangeseal.audit.actions import AuditAction
from rangeseal.audit.service import add_audit_entry
from rangeseal.auth.access import get_current_user
from rangeseal.changes import notify_change
from rangeseal.compliance.due_dates import update_guard_due_dates
from rangeseal.database import db
from rangeseal.guards.models import Guard


def describe_guard(guard: Guard) -> dict[str, object]:
    """Return the values by display label."""
    return {
        "Full name": guard.full_name,
        "Employee number": guard.employee_no,
        "Hired": guard.hired_on,
        "Deactivated": guard.deactivated_on,
    }


def flush_unique_field(field_path: str, message: str) -> None:
    """Flush, and report a violated unique constraint as an error of `field_path`."""
    try:
        db.session.flush()
    except IntegrityError as error:
        raise FieldError(field_path, message) from error


def commit_guard_change(guard: Guard, action: AuditAction, details: dict[str, str]) -> None:
    """Commit the pending change with its audit entry and the guard's new due dates."""
    update_guard_due_dates(guard.id)
    db.session.expire(guard, ["requal_due", "earliest_license_expiry"])
    add_audit_entry(
        get_current_user(),
        action,
        subject_id=guard.id,
        subject_name=guard.full_name,
        guard_id=guard.id,
        details=details,
    )
    notify_change(guard.company_id, "guards")
    db.session.commit()
