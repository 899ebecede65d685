"""Reads what is stored for a record."""

import msgspec
from sqlalchemy import select

from rangeseal.api.errors import ApiError
from rangeseal.database import db
from rangeseal.records.files import index_file_labels
from rangeseal.records.format import SessionRecord
from rangeseal.sessions.models import SealedSession, SessionContent, SessionFile


def check_not_erased(session: SealedSession) -> None:
    if session.status == "erased":
        raise ApiError(410, "guard_erased", "This record was erased on request.")


def load_canonical_json(session_id: str) -> bytes:
    """Return no bytes when the row is lost, which then reads as a damaged record."""
    statement = select(SessionContent.canonical_json).filter_by(session_id=session_id)
    canonical_json = db.session.scalar(statement) or b""
    # SQLite returns text if someone has edited the column with a string function.
    return canonical_json.encode() if isinstance(canonical_json, str) else canonical_json


def parse_stored_record(canonical_json: bytes) -> SessionRecord | None:
    """Return None when the stored bytes are too damaged to display."""
    try:
        record = msgspec.json.decode(canonical_json, type=SessionRecord)
        index_file_labels(record)
    except (msgspec.DecodeError, UnicodeDecodeError, KeyError):
        return None
    return record


def load_file_labels(session_id: str, record: SessionRecord | None) -> dict[str, str]:
    """Return a label for each file that the record had on arrival, in the record's order."""
    file_hashes = db.session.scalars(select(SessionFile.sha256).filter_by(session_id=session_id))
    labels = index_file_labels(record) if record else {}
    return labels | {sha256: "File" for sha256 in file_hashes if sha256 not in labels}
