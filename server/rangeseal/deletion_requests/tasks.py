import logging

from celery import shared_task
from sqlalchemy import select, text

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


def _truncate_write_ahead_log() -> None:
    """SQLite's log keeps old page images. If a reader blocks this, the next run truncates it."""
    if db.engine.dialect.name == "sqlite":
        db.session.execute(text("PRAGMA wal_checkpoint(TRUNCATE)"))
