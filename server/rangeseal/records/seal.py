"""The seal hash, and the dates that sealing derives."""

import hashlib
from datetime import date, datetime, timedelta

import msgspec
import rfc8785

from rangeseal.clock import TIME_ZONE_NAMES, add_months, get_local_date
from rangeseal.records.format import SessionRecord
from rangeseal.records.sheets import index_counted_targets

_UTC_OFFSET_LIMITS = (timedelta(hours=-12), timedelta(0), timedelta(hours=14))


def serialize_record(record: SessionRecord) -> bytes:
    """Return the RFC 8785 canonical JSON of `record`.

    msgspec writes strings, integers and the format's ASCII keys as the RFC does, several times as
    fast as rfc8785. Only its spelling of some floats differs.
    """
    value = msgspec.json.Decoder(float_hook=_canonicalize_float).decode(msgspec.json.encode(record))
    return msgspec.json.encode(value, order="sorted")


def hash_bytes(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()


def compute_qualification_dates(record: SessionRecord) -> set[date]:
    """Return the valid `qualifiedOn` values: the local date of the last counted photo.

    A phone can name a zone that this server does not know, such as "GMT+05:30". A sealed record
    cannot be mended, so the date of any UTC offset is valid then.
    """
    capture_times = [target.captured_at for target in index_counted_targets(record).values()]
    instant = datetime.fromisoformat(max(capture_times, default=record.started_at))
    if record.time_zone in TIME_ZONE_NAMES:
        return {get_local_date(instant, record.time_zone)}
    return {(instant + offset).date() for offset in _UTC_OFFSET_LIMITS}


def compute_requal_due(record: SessionRecord) -> date:
    return add_months(record.qualified_on, record.course.requal_months)


def _canonicalize_float(text: str) -> msgspec.Raw:
    """`text` already has the shortest digits that identify its value, as the RFC requires."""
    if "e" in text or text == "-0.0":
        return msgspec.Raw(rfc8785.dumps(float(text)))
    return msgspec.Raw(text.removesuffix(".0"))
