"""The firearm that each guard last used, which the phone prefills."""

from collections import defaultdict
from typing import get_args

from sqlalchemy import select

from rangeseal.database import db
from rangeseal.guards.models import Guard
from rangeseal.records.format import FirearmType
from rangeseal.sessions.models import SealedSession

_FIREARM_COLUMNS = {
    "firearmType": SealedSession.firearm_type,
    "make": SealedSession.firearm_make,
    "model": SealedSession.firearm_model,
    "serial": SealedSession.firearm_serial,
    "caliber": SealedSession.firearm_caliber,
}


def index_last_firearms(company_id: str) -> dict[str, list[dict[str, object]]]:
    """Return `LastFirearm` JSON objects by guard id, one for each firearm type."""
    firearms: defaultdict[str, list[dict[str, object]]] = defaultdict(list)
    for firearm_type in get_args(FirearmType):
        latest_id = (
            select(SealedSession.id)
            .filter_by(guard_id=Guard.id, company_id=company_id, firearm_type=firearm_type)
            .order_by(SealedSession.sealed_at.desc())
            .limit(1)
            .correlate(Guard)
            .scalar_subquery()
        )
        rows = db.session.connection().execute(
            select(Guard.id, *_FIREARM_COLUMNS.values())
            .join_from(Guard, SealedSession, SealedSession.id == latest_id)
            .where(Guard.company_id == company_id)
        )
        for guard_id, *values in rows.all():
            firearms[guard_id].append(dict(zip(_FIREARM_COLUMNS, values, strict=True)))
    return firearms
