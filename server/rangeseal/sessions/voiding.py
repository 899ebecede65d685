from sqlalchemy import update

from rangeseal.api.errors import ApiError
from rangeseal.certifications.service import remove_session_certification
from rangeseal.changes import notify_change
from rangeseal.clock import get_now
from rangeseal.database import db
from rangeseal.sessions.audit import add_session_audit_entry
from rangeseal.sessions.models import SealedSession
from rangeseal.users.models import User


def void_session(session: SealedSession, admin: User, reason: str) -> None:
    """Withdraw a record and its certification. The sealed bytes stay unchanged."""
    voided_id = db.session.scalar(
        update(SealedSession)
        .filter_by(id=session.id, status="sealed")
        .values(
            status="voided",
            voided_at=get_now(),
            voided_by_name=admin.display_name,
            void_reason=reason,
        )
        .returning(SealedSession.id)
    )
    if voided_id is None:
        raise ApiError(409, "already_voided", "This record is already voided.")
    remove_session_certification(session.id)
    add_session_audit_entry(admin, "session.voided", session, {"Reason": reason})
    notify_change(session.company_id, "sessions")
    db.session.commit()
