from celery import shared_task
from sqlalchemy import select

from rangeseal.companies.models import Company
from rangeseal.database import db
from rangeseal.sessions.verification import check_company_integrity


@shared_task
def check_integrity() -> None:
    """Verify every seal and file."""
    for company_id in db.session.scalars(select(Company.id)).all():
        check_company_integrity(company_id)
