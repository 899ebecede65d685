"""Takes an erased person out of the audit log. The entries themselves stay."""

import re

from sqlalchemy import String, cast, select, update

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
        .values(subject_name=ERASED_GUARD_NAME, search_text="", details={})
    )
    _replace_in_details(guard.company_id, guard.full_name, ERASED_GUARD_NAME)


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


def _replace_in_details(company_id: str, name: str, replacement: str) -> None:
    """An admin can type a name into the reason of an entry about someone else."""
    pattern = re.compile(rf"(?<!\w){re.escape(name)}(?!\w)", re.IGNORECASE)
    rows = db.session.execute(
        select(AuditEntry.id, AuditEntry.details).where(
            AuditEntry.company_id == company_id,
            cast(AuditEntry.details, String) != "{}",
            # Another guard can have the same name, and keeps their entries.
            AuditEntry.subject_name != name,
        )
    )
    for entry_id, details in rows.all():
        new_details = {label: pattern.sub(replacement, text) for label, text in details.items()}
        if new_details != details:
            db.session.execute(
                update(AuditEntry).where(AuditEntry.id == entry_id).values(details=new_details)
            )
