"""Erases a guard's records."""

from sqlalchemy import delete, select, update

from rangeseal.certifications.models import Certification
from rangeseal.changes import notify_change
from rangeseal.clock import get_now
from rangeseal.database import db
from rangeseal.files.models import StoredFile
from rangeseal.files.removal import delete_unreferenced_files
from rangeseal.guards.models import Guard
from rangeseal.sessions.models import SealedSession, SessionContent, SessionFile

# The links stay, so that a surviving original is still known to be corrected.
_RETAINED_NULLABLE_COLUMNS = {"erased_at", "corrected_session_id", "corrected_by_session_id"}


def erase_guard_sessions(guard: Guard) -> None:
    """Delete the guard's records, certifications and unshared files. The caller commits.

    Each record leaves a summary row without details, from which phones learn of the erasure.
    """
    session_ids = select(SealedSession.id).filter_by(guard_id=guard.id)
    db.session.execute(delete(Certification).filter_by(guard_id=guard.id))
    db.session.execute(delete(SessionContent).where(SessionContent.session_id.in_(session_ids)))
    file_hashes = db.session.scalars(
        delete(SessionFile)
        .where(SessionFile.session_id.in_(session_ids))
        .returning(SessionFile.sha256)
    ).all()
    cleared_columns = {
        column.key: None
        for column in SealedSession.__table__.columns
        if column.nullable and column.key not in _RETAINED_NULLABLE_COLUMNS
    }
    db.session.execute(
        update(SealedSession)
        .filter_by(guard_id=guard.id)
        .values(status="erased", erased_at=get_now(), is_modified=False, **cleared_columns)
    )
    delete_unreferenced_files(
        StoredFile.company_id == guard.company_id, StoredFile.sha256.in_(file_hashes)
    )
    notify_change(guard.company_id, "sessions")
