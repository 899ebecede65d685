"""Tells a company's open consoles which resource to fetch again."""

import logging
from typing import Literal

from sqlalchemy import event
from sqlalchemy.orm import Session

from rangeseal.database import db
from rangeseal.extensions import socketio

Resource = Literal[
    "sessions",
    "guards",
    "licenses",
    "courses",
    "certifications",
    "users",
    "company",
    "deletionRequests",
    "auditEntries",
]

_PENDING_CHANGES_KEY = "pending_changes"

logger = logging.getLogger(__name__)


def notify_change(company_id: str, resource: Resource) -> None:
    """Emit `changed` to the room `company_id` once the current transaction commits."""
    db.session.info.setdefault(_PENDING_CHANGES_KEY, set()).add((company_id, resource))


@event.listens_for(db.session, "after_commit")
def _emit_pending_changes(session: Session) -> None:
    for company_id, resource in session.info.pop(_PENDING_CHANGES_KEY, ()):
        try:
            socketio.emit("changed", {"resource": resource}, to=company_id)
        except Exception:
            logger.exception("Could not emit the change of %s.", resource)


@event.listens_for(db.session, "after_rollback")
def _discard_pending_changes(session: Session) -> None:
    session.info.pop(_PENDING_CHANGES_KEY, None)
