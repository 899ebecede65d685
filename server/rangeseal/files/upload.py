"""Receives an upload into the file store."""

import hashlib
import os
from collections.abc import Mapping
from pathlib import Path
from typing import IO

from sqlalchemy import bindparam, insert, update
from sqlalchemy.exc import IntegrityError
from werkzeug.exceptions import RequestEntityTooLarge

from rangeseal.api.errors import ApiError
from rangeseal.clock import get_now
from rangeseal.database import begin_unsynced_write, db
from rangeseal.files.models import StoredFile
from rangeseal.files.store import get_file_path, move_into_place, reserve_staging_path
from rangeseal.files.thumbnails import delete_thumbnails

MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024

_CHUNK_SIZE_BYTES = 1024 * 1024
_MEDIA_TYPES_BY_SIGNATURE = {b"\xff\xd8\xff": "image/jpeg", b"\x89PNG\r\n\x1a\n": "image/png"}

_INSERT_FILE = insert(StoredFile)
_RENEW_FILE = update(StoredFile).filter_by(
    company_id=bindparam("owner_id"), sha256=bindparam("hash")
)


def store_upload(company_id: str, sha256: str, stream: IO[bytes]) -> bool:
    """Store the bytes of `stream`, and return False when the company already had them.

    Known bytes are stored again, which repairs a lost or damaged file.
    """
    # A slow upload must not hold a pooled database connection.
    db.session.close()
    with reserve_staging_path() as staging_path:
        if _write_stream(stream, staging_path) != sha256:
            raise ApiError(422, "hash_mismatch", "The file does not match its hash.")
        columns = {
            "media_type": _detect_media_type(staging_path),
            "size_bytes": staging_path.stat().st_size,
        }
        move_into_place(staging_path, get_file_path(company_id, sha256))
    is_new = _commit_file_row(company_id, sha256, columns)
    if not is_new:
        delete_thumbnails(company_id, sha256)
    return is_new


def _commit_file_row(company_id: str, sha256: str, columns: Mapping[str, object]) -> bool:
    """Insert the file's row, or renew it and return False.

    The commit of the file's record makes the row durable. If a power cut loses the row before
    that, the record is refused with `missing_files` and the phone sends the file again.
    """
    try:
        with begin_unsynced_write() as connection:
            renewal = {"owner_id": company_id, "hash": sha256, "uploaded_at": get_now()}
            is_new = connection.execute(_RENEW_FILE, renewal).rowcount == 0
            if is_new:
                connection.execute(
                    _INSERT_FILE, {"company_id": company_id, "sha256": sha256, **columns}
                )
            # A removal can delete the bytes until the row is locked. Raising makes the phone retry.
            get_file_path(company_id, sha256).stat()
    except IntegrityError:
        # A concurrent upload of the same bytes has committed.
        return False
    return is_new


def _write_stream(stream: IO[bytes], path: Path) -> str:
    """Write `stream` durably to `path`, and return its SHA-256."""
    digest = hashlib.sha256()
    with path.open("wb") as file:
        while chunk := stream.read(_CHUNK_SIZE_BYTES):
            digest.update(chunk)
            file.write(chunk)
        if file.tell() > MAX_FILE_SIZE_BYTES:
            raise RequestEntityTooLarge
        file.flush()
        os.fsync(file.fileno())
    return digest.hexdigest()


def _detect_media_type(path: Path) -> str:
    with path.open("rb") as file:
        header = file.read(8)
    for signature, media_type in _MEDIA_TYPES_BY_SIGNATURE.items():
        if header.startswith(signature):
            return media_type
    raise ApiError(422, "unsupported_file_type", "The file is not a JPEG or PNG image.")
