from rangeseal.audit.actions import AuditAction
from rangeseal.audit.service import add_audit_entry
from rangeseal.sessions.models import SealedSession
from rangeseal.users.models import User


def add_session_audit_entry(
    actor: User, action: AuditAction, session: SealedSession, details: dict[str, str]
) -> None:
    add_audit_entry(
        actor,
        action,
        subject_id=session.id,
        subject_name=f"{session.guard_name}, {session.course_name}",
        guard_id=session.guard_id,
        details={"Seal": session.seal_hash[:8], **details},
    )
