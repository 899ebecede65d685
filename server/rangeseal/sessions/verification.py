"""Verifies records from their stored bytes."""

from dataclasses import dataclass
from typing import Literal

from sqlalchemy import select

from rangeseal.changes import notify_change
from rangeseal.clock import get_now
from rangeseal.companies.models import Company
from rangeseal.database import db
from rangeseal.files.store import get_file_path, hash_file
from rangeseal.records.format import SessionRecord
from rangeseal.records.seal import hash_bytes
from rangeseal.sessions.content import load_canonical_json, load_file_labels, parse_stored_record
from rangeseal.sessions.models import IntegrityCheck, SealedSession
from rangeseal.sessions.summary import build_summary_columns

VerificationStatus = Literal["intact", "modified"]


@dataclass(frozen=True)
class ModifiedFile:
    hash: str
    label: str


@dataclass(frozen=True)
class Verification:
    is_record_modified: bool
    modified_files: list[ModifiedFile]
    file_count: int

    @property
    def status(self) -> VerificationStatus:
        return "modified" if self.is_record_modified or self.modified_files else "intact"


def verify_session(session: SealedSession) -> Verification:
    """Hash the record and each of its files, and keep the outcome in `session.is_modified`."""
    canonical_json = load_canonical_json(session.id)
    record = parse_stored_record(canonical_json)
    labels = load_file_labels(session.id, record)
    verification = Verification(
        is_record_modified=record is None
        or hash_bytes(canonical_json) != session.seal_hash
        or not _matches_summary(record, session),
        modified_files=[
            ModifiedFile(sha256, label)
            for sha256, label in labels.items()
            if hash_file(get_file_path(session.company_id, sha256)) != sha256
        ],
        file_count=len(labels),
    )
    is_modified = verification.status == "modified"
    if session.is_modified != is_modified:
        session.is_modified = is_modified
        notify_change(session.company_id, "sessions")
    return verification


def check_all_companies() -> list[IntegrityCheck]:
    return [
        check_company(company_id) for company_id in db.session.scalars(select(Company.id)).all()
    ]


def check_company(company_id: str) -> IntegrityCheck:
    """Verify every record of a company, in a short transaction each, and store the totals."""
    check = IntegrityCheck(company_id=company_id, record_count=0, file_count=0, modified_count=0)
    for session_id in db.session.scalars(
        select(SealedSession.id).filter_by(company_id=company_id)
    ).all():
        session = db.session.get_one(SealedSession, session_id)
        if session.status != "erased":
            verification = verify_session(session)
            check.record_count += 1
            check.file_count += verification.file_count
            check.modified_count += verification.status == "modified"
        db.session.commit()
    check.checked_at = get_now()
    db.session.merge(check)
    db.session.commit()
    return check


def _matches_summary(record: SessionRecord, session: SealedSession) -> bool:
    """Lists and reports read the summary, so an edit to it is a modification too."""
    columns = build_summary_columns(record)
    return all(getattr(session, name) == value for name, value in columns.items())
