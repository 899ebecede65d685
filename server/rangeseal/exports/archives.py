"""Evidence archives, streamed as they are built."""

from collections.abc import Iterator

from sqlalchemy import select
from werkzeug.utils import secure_filename
from zipstream import ZIP_DEFLATED, ZipStream

from rangeseal.database import db
from rangeseal.exports.index import build_index_csv, build_index_row
from rangeseal.files.models import StoredFile
from rangeseal.files.store import get_file_path
from rangeseal.sessions.content import load_canonical_json, load_file_labels, parse_stored_record
from rangeseal.sessions.models import SealedSession
from rangeseal.sessions.search import load_summaries

_BATCH_SIZE = 200


def build_archive_name(session: SealedSession) -> str:
    """Return an ASCII name such as `2027-01-10-marcus-bell-9f2c41ab7d03`."""
    name = f"{session.qualified_on} {(session.guard_name or '')[:40]} {session.seal_hash[:12]}"
    return _slugify(f"{name} voided" if session.status == "voided" else name)


def stream_record_archive(session: SealedSession) -> Iterator[bytes]:
    archive = ZipStream()
    _add_record(archive, session, "")
    return iter(archive)


def stream_bulk_archive(session_ids: list[str]) -> Iterator[bytes]:
    """Yield a ZIP with a directory for each record, `index.csv`, and one `SHA256SUMS` for all."""
    archive = ZipStream()
    index_rows = []
    checksums: dict[str, str] = {}
    for start in range(0, len(session_ids), _BATCH_SIZE):
        for session in load_summaries(session_ids[start : start + _BATCH_SIZE]):
            directory = "" if session.status == "erased" else f"{build_archive_name(session)}/"
            index_rows.append(build_index_row(session, directory))
            if directory:
                checksums |= _add_record(archive, session, directory)
                # A slow download must not hold a database connection.
                db.session.close()
                yield from archive.all_files()
    archive.add(build_index_csv(index_rows), "index.csv", compress_type=ZIP_DEFLATED)
    archive.add(_format_checksums(checksums), "SHA256SUMS", compress_type=ZIP_DEFLATED)
    yield from archive.finalize()


def _add_record(archive: ZipStream, session: SealedSession, directory: str) -> dict[str, str]:
    """Add one record's entries, and return the sealed hash of each by its path in the archive.

    A damaged file is exported as it is and a lost one is left out, so `sha256sum -c` fails on both.
    """
    canonical_json = load_canonical_json(session.id)
    labels = load_file_labels(session.id, parse_stored_record(canonical_json))
    png_hashes = db.session.scalars(
        select(StoredFile.sha256)
        .filter_by(company_id=session.company_id, media_type="image/png")
        .where(StoredFile.sha256.in_(labels))
    ).all()

    archive.add(canonical_json, f"{directory}record.json", compress_type=ZIP_DEFLATED)
    checksums = {"record.json": session.seal_hash}
    for sha256, label in labels.items():
        extension = "png" if sha256 in png_hashes else "jpg"
        name = f"files/{_slugify(label[:80])}-{sha256[:12]}.{extension}"
        checksums[name] = sha256
        path = get_file_path(session.company_id, sha256)
        if path.is_file():
            archive.add_path(path, directory + name)
    archive.add(_format_checksums(checksums), f"{directory}SHA256SUMS")
    return {directory + name: sha256 for name, sha256 in checksums.items()}


def _format_checksums(checksums: dict[str, str]) -> bytes:
    return "".join(f"{sha256}  {name}\n" for name, sha256 in checksums.items()).encode()


def _slugify(text: str) -> str:
    return secure_filename(text.replace("–", "-")).replace("_", "-").lower()
