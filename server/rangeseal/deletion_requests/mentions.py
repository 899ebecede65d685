"""Takes an erased guard's name out of the reasons and notes that admins typed about others."""

import re
from collections.abc import Callable
from functools import partial

from sqlalchemy import String, cast, select, update

from rangeseal.audit.erasure import ERASED_GUARD_NAME
from rangeseal.audit.models import AuditEntry
from rangeseal.certifications.models import Certification
from rangeseal.database import db
from rangeseal.deletion_requests.models import DeletionRequest
from rangeseal.guards.models import Guard
from rangeseal.sessions.models import SealedSession

_FREE_TEXT_COLUMNS = (
    (SealedSession, SealedSession.void_reason),
    (Certification, Certification.adjustment_reason),
    (DeletionRequest, DeletionRequest.note),
    (DeletionRequest, DeletionRequest.decline_reason),
)


def erase_guard_mentions(guard: Guard) -> None:
    """Another guard's sealed record is left as it is, because a change would break its seal."""
    pattern = re.compile(rf"(?<!\w){re.escape(guard.full_name)}(?!\w)", re.IGNORECASE)
    replace_name = partial(pattern.sub, ERASED_GUARD_NAME)

    for model, column in _FREE_TEXT_COLUMNS:
        statement = select(model.id, column).where(
            model.company_id == guard.company_id, column != ""
        )
        for row_id, text in db.session.execute(statement).all():
            if text and pattern.search(text):
                db.session.execute(
                    update(model).where(model.id == row_id).values({column: replace_name(text)})
                )
    _replace_in_audit_details(guard, replace_name)


def _replace_in_audit_details(guard: Guard, replace_name: Callable[[str], str]) -> None:
    statement = select(AuditEntry.id, AuditEntry.details).where(
        AuditEntry.company_id == guard.company_id,
        cast(AuditEntry.details, String) != "{}",
        # Another guard can have the same name, and keeps their entries.
        AuditEntry.subject_name != guard.full_name,
    )
    for entry_id, details in db.session.execute(statement).all():
        new_details = {label: replace_name(text) for label, text in details.items()}
        if new_details != details:
            db.session.execute(
                update(AuditEntry).where(AuditEntry.id == entry_id).values(details=new_details)
            )
