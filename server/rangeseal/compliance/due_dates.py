"""Maintains `Guard.requal_due` and `Guard.earliest_license_expiry`, which lists query."""

from sqlalchemy import bindparam, func, select, update

from rangeseal.compliance.requirements import select_requirements
from rangeseal.database import db
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License

_requirements = select_requirements().subquery()

# These statements are built once, because every uploaded pass runs them.
_UPDATE_GUARDS = update(Guard).values(
    requal_due=select(_requirements.c.requal_due)
    .where(_requirements.c.guard_id == Guard.id)
    .order_by(_requirements.c.requal_due.nulls_first())
    .limit(1)
    .scalar_subquery(),
    earliest_license_expiry=select(func.min(License.expires_on))
    .where(License.guard_id == Guard.id)
    .scalar_subquery(),
)
_LOCK_GUARDS = select(Guard.id).with_for_update(key_share=True)
_IS_GUARD = Guard.id == bindparam("guard_id")
_LOCK_GUARD = _LOCK_GUARDS.where(_IS_GUARD)
_UPDATE_GUARD = _UPDATE_GUARDS.where(_IS_GUARD)


def update_guard_due_dates(guard_id: str) -> None:
    """Call after any change to the guard's licenses or certifications, before the commit."""
    db.session.flush()
    connection = db.session.connection()
    # On PostgreSQL, locking first lets the update see a concurrent transaction's pass.
    connection.execute(_LOCK_GUARD, {"guard_id": guard_id}).all()
    connection.execute(_UPDATE_GUARD, {"guard_id": guard_id})


def update_company_due_dates(company_id: str) -> None:
    """The bulk form of `update_guard_due_dates`."""
    db.session.flush()
    connection = db.session.connection()
    connection.execute(_LOCK_GUARDS.where(Guard.company_id == company_id)).all()
    connection.execute(_UPDATE_GUARDS.where(Guard.company_id == company_id))
