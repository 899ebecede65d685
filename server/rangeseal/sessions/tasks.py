from celery import shared_task

from rangeseal.sessions.verification import check_all_companies


@shared_task
def check_integrity() -> None:
    """Verify every seal and file."""
    check_all_companies()
