from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from celery import shared_task
from sqlalchemy import select

from rangeseal.clock import get_now
from rangeseal.companies.models import Company
from rangeseal.database import db
from rangeseal.mail.models import QueuedMail
from rangeseal.mail.tasks import send_queued_mail
from rangeseal.users.models import User

DIGEST_HOUR = 7


@shared_task
def queue_weekly_digests() -> None:
    """Queue each company's digest once a week, on the first run after Monday morning there."""
    for company in db.session.scalars(select(Company)).all():
        last_queued_at = company.digest_queued_at or company.created_at
        if last_queued_at >= _get_latest_digest_time(company.time_zone):
            continue
        company.digest_queued_at = get_now()
        db.session.add_all(
            QueuedMail(kind="digest", reference_id=user.id, recipient=user.email)
            for user in db.session.scalars(select(User).where(User.company_id == company.id))
            if user.is_digest_recipient
        )
        db.session.commit()
    send_queued_mail.delay()


def _get_latest_digest_time(time_zone: str) -> datetime:
    now = get_now().astimezone(ZoneInfo(time_zone))
    monday = now - timedelta(days=now.weekday())
    digest_time = monday.replace(hour=DIGEST_HOUR, minute=0, second=0, microsecond=0)
    return digest_time if digest_time <= now else digest_time - timedelta(weeks=1)
