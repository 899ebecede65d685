"""Receives an upload into the file store."""

import hashlib
import os
from pathlib import Path
from typing import IO

from sqlalchemy import insert, update
from sqlalchemy.exc import IntegrityError
from werkzeug.exceptions import RequestEntityTooLarge

from rangeseal.api.errors import ApiError
from rangeseal.clock import get_now
from rangeseal.database import db, serialize_writes
from rangeseal.files.models import StoredFile
from rangeseal.files.store import get_file_path, move_into_place, reserve_staging_path
from rangeseal.files.thumbnails import delete_thumbnails

MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024

_CHUNK_SIZE_BYTES = 1024 * 1024
_MEDIA_TYPES_BY_SIGNATURE = {b"\xff\xd8\xff": "image/jpeg", b"\x89PNG\r\n\x1a\n": "image/png"}


def store_upload(company_id: str, sha256: str, stream: IO[bytes]) -> bool:
    """Store the bytes of `stream`, and return False when the company already had them.

    Known bytes are stored again, which repairs a lost or damaged file.
    """
    # A slow upload must not hold a pooled database connection.
    db.session.close()
    with reserve_staging_path() as staging_path:
        if _write_stream(stream, staging_path) != sha256:
            raise ApiError(422, "hash_mismatch", "The file does not match its hash.")
        try:
            with serialize_writes():
                is_new = _register_file(company_id, sha256, staging_path)
                # The row is locked now, so the removal of unclaimed files cannot delete the bytes.
                move_into_place(staging_path, get_file_path(company_id, sha256))
                db.session.commit()
        except IntegrityError:
            # A concurrent upload of the same bytes has committed.
            db.session.rollback()
            return False
    if not is_new:
        delete_thumbnails(company_id, sha256)
    return is_new


def _register_file(company_id: str, sha256: str, path: Path) -> bool:
    """Insert the file's row, or renew it and return False."""
    media_type = _detect_media_type(path)
    key = {"company_id": company_id, "sha256": sha256}
    connection = db.session.connection()
    if connection.execute(update(StoredFile).filter_by(**key), {"uploaded_at": get_now()}).rowcount:
        return False
    connection.execute(
        insert(StoredFile), {**key, "media_type": media_type, "size_bytes": path.stat().st_size}
    )
    return True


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
