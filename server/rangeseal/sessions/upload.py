"""Stores a sealed record."""

from collections.abc import Collection

from sqlalchemy import insert, update
from sqlalchemy.exc import IntegrityError

from rangeseal.certifications.service import add_session_certification, remove_session_certification
from rangeseal.changes import notify_change
from rangeseal.database import db, serialize_writes
from rangeseal.files.models import StoredFile
from rangeseal.files.removal import delete_unreferenced_files
from rangeseal.records.files import index_file_labels
from rangeseal.records.format import SealedRecord, SessionRecord
from rangeseal.records.seal import hash_bytes, serialize_record
from rangeseal.sessions import validation
from rangeseal.sessions.models import SealedSession, SessionContent, SessionFile
from rangeseal.sessions.summary import build_search_text, build_summary_columns
from rangeseal.users.last_sync import update_last_sync
from rangeseal.users.models import User

_INSERT_SESSION = insert(SealedSession)
_INSERT_CONTENT = insert(SessionContent)
_INSERT_FILE = insert(SessionFile)


def store_record(sealed: SealedRecord, user: User) -> None:
    """Validate `sealed` and commit it with its certification, or raise an `ApiError`."""
    record = sealed.record
    canonical_json = serialize_record(record)
    if hash_bytes(canonical_json) != sealed.seal_hash:
        message = "The record was modified after it was sealed."
        raise validation.RecordRefusedError("seal_mismatch", message)
    validation.check_author(record, user)
    validation.check_course(record)
    validation.check_content(record)
    file_hashes = list(index_file_labels(record))

    _check_references(record, file_hashes)
    validation.check_file_bytes(record.company.id, file_hashes)
    try:
        with serialize_writes():
            _insert_record(sealed, canonical_json, file_hashes)
            update_last_sync(user)
            notify_change(record.company.id, "sessions")
            db.session.commit()
    except IntegrityError:
        # Constraints catch duplicates and races. These checks name the one that was violated.
        db.session.rollback()
        _check_references(record, file_hashes)
        validation.check_not_stored(record, sealed.seal_hash)
        validation.check_file_rows(record.company.id, file_hashes)
        raise


def _check_references(record: SessionRecord, file_hashes: Collection[str]) -> None:
    try:
        validation.check_guard(record)
    except validation.GuardErasedError:
        # The phone uploaded the erased guard's photos and signature ahead of this record.
        delete_unreferenced_files(
            StoredFile.company_id == record.company.id, StoredFile.sha256.in_(file_hashes)
        )
        db.session.commit()
        raise
    validation.check_correction(record)


def _insert_record(
    sealed: SealedRecord, canonical_json: bytes, file_hashes: Collection[str]
) -> None:
    record = sealed.record
    connection = db.session.connection()
    connection.execute(
        _INSERT_SESSION,
        {
            **build_summary_columns(record),
            "seal_hash": sealed.seal_hash,
            "search_text": build_search_text(record),
        },
    )
    connection.execute(_INSERT_CONTENT, {"session_id": record.id, "canonical_json": canonical_json})
    connection.execute(
        _INSERT_FILE,
        [
            {"session_id": record.id, "company_id": record.company.id, "sha256": sha256}
            for sha256 in file_hashes
        ],
    )
    if record.corrected_session_id:
        connection.execute(
            update(SealedSession)
            .filter_by(id=record.corrected_session_id)
            .values(corrected_by_session_id=record.id)
        )
        remove_session_certification(record.corrected_session_id)
    if record.result == "pass":
        add_session_certification(record)
