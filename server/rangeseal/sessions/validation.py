"""Everything that the server checks before it stores a record. It trusts no derived value."""

from collections.abc import Collection
from functools import lru_cache

import msgspec
from sqlalchemy import bindparam, select

from rangeseal.api.errors import ApiError
from rangeseal.courses.models import CourseVersion
from rangeseal.database import db
from rangeseal.files.models import StoredFile
from rangeseal.files.store import get_file_path
from rangeseal.guards.models import ErasedGuard, Guard
from rangeseal.records.format import CourseSnapshot, SessionRecord
from rangeseal.records.scoring import compute_outcome, sum_hit_values
from rangeseal.records.seal import compute_qualification_dates
from rangeseal.records.seal_blockers import list_seal_blockers
from rangeseal.sessions.models import SealedSession
from rangeseal.users.models import User

# Building a statement costs more than running it, so one that every upload runs is built once.
_SELECT_GUARD = select(Guard.id).filter_by(id=bindparam("id"), company_id=bindparam("company_id"))


class RecordRefusedError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(422, code, message)


class CourseMismatchError(RecordRefusedError):
    def __init__(self) -> None:
        message = "The record's course differs from the version that the company published."
        super().__init__("course_mismatch", message)


class GuardErasedError(ApiError):
    def __init__(self) -> None:
        message = "This guard's data was erased on request, so the record cannot be stored."
        super().__init__(410, "guard_erased", message)


def check_author(record: SessionRecord, user: User) -> None:
    if (record.company.id, record.instructor.id) != (user.company_id, user.id):
        message = "Another instructor sealed this record. They must sign in to upload it."
        raise RecordRefusedError("wrong_instructor", message)


def check_guard(record: SessionRecord) -> None:
    guard_key = {"id": record.guard.id, "company_id": record.company.id}
    if db.session.connection().scalar(_SELECT_GUARD, guard_key):
        return
    if db.session.scalar(select(ErasedGuard.id).filter_by(**guard_key)):
        raise GuardErasedError
    raise RecordRefusedError("unknown_guard", "This guard is not on the company's roster.")


def check_not_stored(record: SessionRecord, seal_hash: str) -> None:
    stored_hash = db.session.scalar(select(SealedSession.seal_hash).filter_by(id=record.id))
    if stored_hash == seal_hash:
        raise ApiError(
            409, "already_stored", "The server has this record.", {"sealHash": seal_hash}
        )
    if stored_hash is not None:
        message = "The server already has a different version of this record."
        raise RecordRefusedError("record_conflict", message)


def check_course(record: SessionRecord) -> None:
    if _load_course(record.company.id, record.course.id, record.course.version) != record.course:
        raise CourseMismatchError


@lru_cache(maxsize=256)
def _load_course(company_id: str, course_id: str, version: int) -> CourseSnapshot:
    """A published version never changes. An unknown one raises, which is not cached."""
    snapshot = db.session.scalar(
        select(CourseVersion.snapshot).filter_by(
            company_id=company_id, course_id=course_id, version=version
        )
    )
    if snapshot is None:
        raise CourseMismatchError
    return msgspec.convert(snapshot, CourseSnapshot)


def check_content(record: SessionRecord) -> None:
    if blockers := list_seal_blockers(record):
        reasons = "; ".join(blocker.message for blocker in blockers)
        raise RecordRefusedError("seal_blocked", f"The record is incomplete: {reasons}.")
    sealed_outcome = (record.total_score, record.percent, record.result)
    if compute_outcome(record) != sealed_outcome or any(
        target.score != sum_hit_values(target) for target in record.target_images
    ):
        message = "The record's score or result does not match its hits."
        raise RecordRefusedError("score_mismatch", message)
    if record.qualified_on not in compute_qualification_dates(record):
        message = "The record's qualification date does not match its photos."
        raise RecordRefusedError("date_mismatch", message)


def check_correction(record: SessionRecord) -> None:
    """A voided original can be corrected: the admin may void it before the correction syncs."""
    if record.corrected_session_id is None:
        return
    original = db.session.execute(
        select(SealedSession.corrected_by_session_id).filter_by(
            id=record.corrected_session_id, company_id=record.company.id
        )
    ).first()
    if original is None:
        message = "The record that this one corrects has not been uploaded yet."
        raise RecordRefusedError("original_missing", message)
    if original.corrected_by_session_id not in {None, record.id}:
        message = (
            "The original record already has a correction, so this one was not stored. "
            "It stays on this phone. To change the result again, correct the newer record."
        )
        raise RecordRefusedError("already_corrected", message)


def check_file_bytes(company_id: str, file_hashes: Collection[str]) -> None:
    _refuse_missing_files(
        {sha256 for sha256 in file_hashes if not get_file_path(company_id, sha256).exists()}
    )


def check_file_rows(company_id: str, file_hashes: Collection[str]) -> None:
    """Bytes have no row when the server stopped just before it committed their upload."""
    stored_hashes = db.session.scalars(
        select(StoredFile.sha256).where(
            StoredFile.company_id == company_id, StoredFile.sha256.in_(file_hashes)
        )
    )
    _refuse_missing_files(set(file_hashes).difference(stored_hashes))


def _refuse_missing_files(missing_hashes: set[str]) -> None:
    if missing_hashes:
        message = "Some of the record's images have not been uploaded."
        raise ApiError(422, "missing_files", message, {"missingHashes": sorted(missing_hashes)})
