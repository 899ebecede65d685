from collections.abc import Mapping

from rangeseal.audit.actions import AuditAction
from rangeseal.audit.models import AuditEntry
from rangeseal.changes import notify_change
from rangeseal.database import Model, db
from rangeseal.formatting import format_changes
from rangeseal.text import normalize_search_text
from rangeseal.users.models import User

# PostgreSQL refuses an index entry of more than about 2,700 bytes.
MAX_SEARCH_TEXT_LENGTH = 500


def add_audit_entry(
    actor: User,
    action: AuditAction,
    *,
    subject_name: str,
    subject_id: str | None = None,
    guard_id: str | None = None,
    details: dict[str, str] | None = None,
) -> None:
    """Add an entry to the transaction of the change that it describes.

    Pass `guard_id` whenever `subject_name` or `details` is about a guard, so that erasure finds it.
    """
    db.session.add(
        AuditEntry(
            company_id=actor.company_id,
            actor_id=actor.id,
            actor_name=actor.display_name,
            action=action,
            subject_id=subject_id,
            subject_name=subject_name,
            search_text=normalize_search_text(subject_name)[:MAX_SEARCH_TEXT_LENGTH],
            guard_id=guard_id,
            details=details or {},
        )
    )
    notify_change(actor.company_id, "auditEntries")


def add_job_audit_entry(
    company_id: str, action: AuditAction, *, subject_id: str | None, details: dict[str, str]
) -> None:
    """Add an entry for a background job's change, whose subject has no name."""
    db.session.add(
        AuditEntry(
            company_id=company_id,
            actor_name="RangeSeal",
            action=action,
            subject_id=subject_id,
            subject_name="",
            details=details,
        )
    )
    notify_change(company_id, "auditEntries")


def apply_changes(
    row: Model, values: Mapping[str, object], labels: Mapping[str, str]
) -> dict[str, str]:
    """Set the attributes of `row` named in `labels`, and return the audit details of the change."""
    before = {label: getattr(row, name) for name, label in labels.items()}
    for name in labels:
        setattr(row, name, values[name])
    return format_changes(before, {label: values[name] for name, label in labels.items()})
