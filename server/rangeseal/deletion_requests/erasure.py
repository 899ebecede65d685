"""Carries out approved deletion requests."""

from sqlalchemy import update

from rangeseal.audit.erasure import erase_guard_from_audit_log, erase_user_from_audit_log
from rangeseal.audit.service import add_job_audit_entry
from rangeseal.clock import get_now
from rangeseal.database import db
from rangeseal.deletion_requests.mails import queue_decision_mail
from rangeseal.deletion_requests.mentions import erase_guard_mentions
from rangeseal.deletion_requests.models import DeletionRequest
from rangeseal.deletion_requests.queries import build_subject_condition, compute_retention
from rangeseal.formatting import format_count
from rangeseal.guards.models import ErasedGuard, Guard
from rangeseal.sessions.erasure import erase_guard_sessions
from rangeseal.users.models import User


def erase_if_due(request_id: str) -> bool:
    """Erase the subject of a scheduled request in one transaction. Return whether it did."""
    # Writing first takes the lock, so that no decline or new record slips past the checks.
    request = db.session.scalar(
        update(DeletionRequest)
        .where(DeletionRequest.id == request_id, DeletionRequest.status == "scheduled")
        .values(status="erased", erased_at=get_now())
        .returning(DeletionRequest)
    )
    if request and request.guard:
        db.session.refresh(request.guard, with_for_update=True)
    if request is None or (retention := compute_retention(request)).ends_at:
        db.session.rollback()
        return False

    queue_decision_mail(request)
    details = {}
    if request.guard:
        details = {"Erased": format_count(retention.record_count, "record")}
        _erase_guard(request.guard)
    elif request.user:
        _erase_user(request.user)
    add_job_audit_entry(
        request.company_id,
        "guard.erased" if request.subject_type == "guard" else "user.erased",
        subject_id=request.guard_id or request.user_id,
        details=details,
    )
    db.session.commit()
    return True


def _erase_guard(guard: Guard) -> None:
    _erase_request_texts(guard)
    erase_guard_from_audit_log(guard)
    erase_guard_sessions(guard)
    erase_guard_mentions(guard)
    db.session.add(ErasedGuard(id=guard.id, company_id=guard.company_id))
    db.session.delete(guard)


def _erase_user(user: User) -> None:
    """The records that the user signed stay, as the employer's evidence."""
    _erase_request_texts(user)
    erase_user_from_audit_log(user)
    db.session.delete(user)


def _erase_request_texts(subject: Guard | User) -> None:
    db.session.execute(
        update(DeletionRequest)
        .where(build_subject_condition(subject))
        .values(note="", decline_reason="")
    )
