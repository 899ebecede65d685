"""Takes an erased person out of the audit log. The entries themselves stay."""

from sqlalchemy import update

from rangeseal.audit.models import AuditEntry
from rangeseal.database import db
from rangeseal.guards.models import Guard
from rangeseal.users.models import User

ERASED_GUARD_NAME = "an erased guard"
ERASED_USER_NAME = "an erased user"


def erase_guard_from_audit_log(guard: Guard) -> None:
    db.session.execute(
        update(AuditEntry)
        .where(AuditEntry.guard_id == guard.id)
        .values(subject_name=ERASED_GUARD_NAME, search_text="", details={}, guard_id=None)
    )


def erase_user_from_audit_log(user: User) -> None:
    company_entries = update(AuditEntry).where(AuditEntry.company_id == user.company_id)
    db.session.execute(
        company_entries.where(AuditEntry.subject_id == user.id).values(
            subject_name=ERASED_USER_NAME, search_text="", details={}
        )
    )
    db.session.execute(
        company_entries.where(AuditEntry.actor_id == user.id).values(actor_name=ERASED_USER_NAME)
    )
