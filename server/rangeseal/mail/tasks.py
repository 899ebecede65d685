"""Delivers the outbox."""

import logging
from collections.abc import Callable
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select, update

from rangeseal.clock import get_now
from rangeseal.database import db
from rangeseal.deletion_requests.mails import build_decision_mail
from rangeseal.digest.mails import build_digest_mail
from rangeseal.mail.content import MailContent, render_message
from rangeseal.mail.models import MailKind, QueuedMail
from rangeseal.mail.smtp import send_message
from rangeseal.password_links.mails import build_password_link_mail

RETRY_DELAY = timedelta(minutes=4)
MAX_QUEUE_TIME = timedelta(days=7)

# A builder takes `reference_id`, and returns None when the mail no longer applies.
_CONTENT_BUILDERS: dict[MailKind, Callable[[str], MailContent | None]] = {
    "password_link": build_password_link_mail,
    "deletion_decision": build_decision_mail,
    "digest": build_digest_mail,
}

logger = logging.getLogger(__name__)


@shared_task
def send_queued_mail() -> None:
    """Send every mail that is due. One that fails stays queued, and does not stop the others."""
    db.session.execute(delete(QueuedMail).where(QueuedMail.created_at < get_now() - MAX_QUEUE_TIME))
    db.session.commit()
    for mail_id in db.session.scalars(select(QueuedMail.id).order_by(QueuedMail.created_at)).all():
        try:
            _send_if_due(mail_id)
        except Exception:
            db.session.rollback()
            logger.exception("Could not send queued mail %s; it will be retried.", mail_id)


def _send_if_due(mail_id: str) -> None:
    # Postponing the next attempt also claims the row, so that two workers do not both send it.
    now = get_now()
    queued_mail = db.session.scalar(
        update(QueuedMail)
        .where(QueuedMail.id == mail_id, QueuedMail.next_attempt_at <= now)
        .values(next_attempt_at=now + RETRY_DELAY)
        .returning(QueuedMail)
    )
    db.session.commit()
    if queued_mail is None:
        return
    content = _CONTENT_BUILDERS[queued_mail.kind](queued_mail.reference_id)
    if content is not None:
        send_message(render_message(content, queued_mail.recipient))
    db.session.delete(queued_mail)
    db.session.commit()
