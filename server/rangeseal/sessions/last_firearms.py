"""The firearm that each guard last used, which the phone prefills."""

from collections import defaultdict

from sqlalchemy import and_, func, select

from rangeseal.database import db
from rangeseal.sessions.models import SealedSession


def index_last_firearms(company_id: str) -> dict[str | None, list[dict[str, object]]]:
    """Return `LastFirearm` JSON objects by guard id, one for each firearm type."""
    latest = (
        select(
            SealedSession.guard_id,
            SealedSession.firearm_type,
            func.max(SealedSession.sealed_at).label("sealed_at"),
        )
        .where(SealedSession.company_id == company_id)
        .group_by(SealedSession.guard_id, SealedSession.firearm_type)
        .subquery()
    )
    rows = db.session.execute(
        select(
            SealedSession.guard_id,
            SealedSession.firearm_type,
            SealedSession.firearm_make,
            SealedSession.firearm_model,
            SealedSession.firearm_serial,
            SealedSession.firearm_caliber,
        )
        .join(latest, and_(*(getattr(SealedSession, column.key) == column for column in latest.c)))
        .order_by(SealedSession.firearm_type, SealedSession.id)
    )
    firearms: defaultdict[str | None, dict[object, dict[str, object]]] = defaultdict(dict)
    for guard_id, *values in rows:
        keys = ("firearmType", "make", "model", "serial", "caliber")
        firearms[guard_id][values[0]] = dict(zip(keys, values, strict=True))
    return {guard_id: list(by_type.values()) for guard_id, by_type in firearms.items()}
