from rangeseal.audit.models import AuditEntry
from rangeseal.changes import notify_change
from rangeseal.database import db
from rangeseal.users.models import User


def add_audit_entry(
    actor: User,
    action: str,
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
            guard_id=guard_id,
            details=details or {},
        )
    )
    notify_change(actor.company_id, "auditEntries")
