"""Reads deletion requests, and the records that delay a guard's erasure."""

from dataclasses import dataclass
from datetime import datetime

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, func, select

from rangeseal.clock import get_now
from rangeseal.database import db
from rangeseal.deletion_requests.models import OPEN_STATUSES, DeletionRequest
from rangeseal.guards.models import Guard
from rangeseal.sessions.models import SealedSession
from rangeseal.users.models import User


@dataclass
class Retention:
    record_count: int = 0
    ends_at: datetime | None = None
    """None when nothing delays the erasure."""


def build_subject_condition(subject: Guard | User) -> ColumnElement[bool]:
    column = DeletionRequest.guard_id if isinstance(subject, Guard) else DeletionRequest.user_id
    return column == subject.id


def find_open_request(subject: Guard | User) -> DeletionRequest | None:
    return db.session.scalar(
        select(DeletionRequest).where(
            build_subject_condition(subject), DeletionRequest.status.in_(OPEN_STATUSES)
        )
    )


def compute_retention(request: DeletionRequest) -> Retention:
    """Computed on each use, because a new record or a new retention period moves the end."""
    if request.guard_id is None:
        return Retention()
    record_count, last_sealed_at, last_received_at = db.session.execute(
        select(
            func.count(), func.max(SealedSession.sealed_at), func.max(SealedSession.received_at)
        ).where(SealedSession.guard_id == request.guard_id)
    ).one()
    if record_count == 0:
        return Retention()
    # A phone whose clock is ahead must not postpone the erasure.
    newest_record_at = min(last_sealed_at, last_received_at)
    ends_at = newest_record_at + relativedelta(months=request.company.retention_months)
    return Retention(record_count, ends_at if ends_at > get_now() else None)
