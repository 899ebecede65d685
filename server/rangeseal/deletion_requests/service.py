"""Moves a request from pending to scheduled or declined. The caller commits."""

from collections.abc import Collection

from sqlalchemy import update

from rangeseal.api.errors import ApiError
from rangeseal.audit.actions import AuditAction
from rangeseal.audit.service import add_audit_entry
from rangeseal.clock import get_now
from rangeseal.database import db
from rangeseal.deletion_requests.mails import queue_decision_mail
from rangeseal.deletion_requests.models import OPEN_STATUSES, DeletionRequest, DeletionStatus
from rangeseal.deletion_requests.queries import compute_retention
from rangeseal.guards.models import Guard
from rangeseal.users.models import User
from rangeseal.users.service import deactivate_account


def file_request(requester: User, subject: Guard | User, note: str = "") -> DeletionRequest:
    """Raise IntegrityError when `subject` already has an open request."""
    request = DeletionRequest(company_id=requester.company_id, requester=requester, note=note)
    if isinstance(subject, Guard):
        request.subject_type, request.guard = "guard", subject
    else:
        request.subject_type, request.user = "user", subject
    db.session.add(request)
    db.session.flush()
    _add_request_audit_entry(requester, "deletion.requested", request)
    return request


def approve_request(admin: User, request: DeletionRequest) -> None:
    _record_decision(admin, request, ["pending"], "scheduled")
    if request.user:
        deactivate_account(request.user)
    # Without a delay, the mail that the erasure sends is the only one.
    if compute_retention(request).ends_at:
        queue_decision_mail(request)
    _add_request_audit_entry(admin, "deletion.approved", request)


def decline_request(admin: User, request: DeletionRequest, reason: str) -> None:
    """Also calls off a scheduled erasure."""
    _record_decision(admin, request, OPEN_STATUSES, "declined")
    request.decline_reason = reason
    queue_decision_mail(request)
    _add_request_audit_entry(admin, "deletion.declined", request, {"Reason": reason})


def _record_decision(
    admin: User, request: DeletionRequest, from_statuses: Collection[str], status: DeletionStatus
) -> None:
    """The condition is in the UPDATE, because another admin or the erasure job can act at once."""
    updated_id = db.session.scalar(
        update(DeletionRequest)
        .where(DeletionRequest.id == request.id, DeletionRequest.status.in_(from_statuses))
        .values(status=status, decider_id=admin.id, decided_at=get_now())
        .returning(DeletionRequest.id)
    )
    if updated_id is None:
        raise ApiError(409, "already_decided", "This request was already decided.")


def _add_request_audit_entry(
    actor: User,
    action: AuditAction,
    request: DeletionRequest,
    details: dict[str, str] | None = None,
) -> None:
    add_audit_entry(
        actor,
        action,
        subject_id=request.guard_id or request.user_id,
        subject_name=request.subject_name,
        guard_id=request.guard_id,
        details=details,
    )
