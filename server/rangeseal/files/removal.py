"""Deletes files that no record references."""

from datetime import datetime

from sqlalchemy import ColumnElement, delete, exists

from rangeseal.database import db
from rangeseal.files.models import StoredFile
from rangeseal.files.store import get_file_path, get_staging_directory
from rangeseal.files.thumbnails import delete_thumbnails
from rangeseal.sessions.models import SessionFile


def delete_unreferenced_files(*conditions: ColumnElement[bool]) -> None:
    """Delete the rows and bytes of the unreferenced files that meet `conditions`.

    The bytes go before the caller commits, while the deleted rows still block an upload of the
    same hash.
    """
    is_referenced = exists().where(
        SessionFile.sha256 == StoredFile.sha256, SessionFile.company_id == StoredFile.company_id
    )
    deleted_rows = db.session.execute(
        delete(StoredFile)
        .where(~is_referenced, *conditions)
        .returning(StoredFile.company_id, StoredFile.sha256)
    )
    for company_id, sha256 in deleted_rows.all():
        get_file_path(company_id, sha256).unlink(missing_ok=True)
        delete_thumbnails(company_id, sha256)


def delete_partial_uploads(cutoff: datetime) -> None:
    """Delete what interrupted uploads left in the staging directory before `cutoff`."""
    for path in get_staging_directory().glob("*"):
        if path.stat().st_mtime < cutoff.timestamp():
            path.unlink()
