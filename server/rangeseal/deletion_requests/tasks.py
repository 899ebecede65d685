import logging

from celery import shared_task
from sqlalchemy import select, text, update

from rangeseal.database import db
from rangeseal.deletion_requests.erasure import erase_if_due
from rangeseal.deletion_requests.models import DeletionRequest
from rangeseal.mail.tasks import send_queued_mail

logger = logging.getLogger(__name__)


@shared_task
def run_scheduled_erasures() -> None:
    """Carry out every approved request whose retention has ended, then mail the requesters."""
    statement = select(DeletionRequest.id).where(DeletionRequest.status == "scheduled")
    for request_id in db.session.scalars(statement).all():
        try:
            erase_if_due(request_id)
        except Exception:
            db.session.rollback()
            logger.exception("Could not carry out deletion request %s.", request_id)
    _truncate_write_ahead_log()
    send_queued_mail.delay()


@shared_task
def compact_after_erasures() -> None:
    """Rebuild the database file if anyone was erased since the last run.

    SQLite's `secure_delete` zeroes a deleted row, but not a stale copy of it that page rebalancing
    left behind. VACUUM blocks writes while it runs, so this runs at night.
    """
    is_waiting = (DeletionRequest.status == "erased") & ~DeletionRequest.is_compacted
    request_ids = db.session.scalars(select(DeletionRequest.id).where(is_waiting)).all()
    if not request_ids:
        return
    _execute_on_sqlite("VACUUM")
    db.session.execute(
        update(DeletionRequest).where(DeletionRequest.id.in_(request_ids)).values(is_compacted=True)
    )
    db.session.commit()
    _truncate_write_ahead_log()


def _truncate_write_ahead_log() -> None:
    """SQLite's log keeps old page images. If a reader blocks this, the next run truncates it."""
    _execute_on_sqlite("PRAGMA wal_checkpoint(TRUNCATE)")


def _execute_on_sqlite(statement: str) -> None:
    if db.engine.dialect.name == "sqlite":
        db.session.execute(text(statement))
