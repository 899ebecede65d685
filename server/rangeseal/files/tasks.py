from datetime import timedelta

from celery import shared_task

from rangeseal.clock import get_now
from rangeseal.database import db
from rangeseal.files.models import StoredFile
from rangeseal.files.removal import delete_partial_uploads, delete_unreferenced_files

UNCLAIMED_UPLOAD_LIFETIME = timedelta(days=30)
PARTIAL_UPLOAD_LIFETIME = timedelta(days=1)


@shared_task
def delete_unclaimed_uploads() -> None:
    now = get_now()
    delete_unreferenced_files(StoredFile.uploaded_at < now - UNCLAIMED_UPLOAD_LIFETIME)
    db.session.commit()
    delete_partial_uploads(now - PARTIAL_UPLOAD_LIFETIME)
