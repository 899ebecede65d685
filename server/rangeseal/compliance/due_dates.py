"""Maintains `Guard.requal_due` and `Guard.earliest_license_expiry`, which lists query."""

from sqlalchemy import bindparam, func, select, update

from rangeseal.compliance.requirements import select_requirements
from rangeseal.database import db
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License

_requirements = select_requirements().subquery()

# These statements are built once, because every uploaded pass runs them.
_UPDATE_GUARD = (
    update(Guard)
    .where(Guard.id == bindparam("guard_id"))
    .values(
        requal_due=select(_requirements.c.requal_due)
        .where(_requirements.c.guard_id == Guard.id)
        .order_by(_requirements.c.requal_due.nulls_first())
        .limit(1)
        .scalar_subquery(),
        earliest_license_expiry=select(func.min(License.expires_on))
        .where(License.guard_id == Guard.id)
        .scalar_subquery(),
    )
)
_LOCK_GUARDS = (
    select(Guard.id)
    .where(Guard.id.in_(bindparam("guard_ids")))
    .order_by(Guard.id)
    .with_for_update(key_share=True)
)


def update_guard_due_dates(*guard_ids: str) -> None:
    """Call after any change to the guards' licenses or certifications, before the commit."""
    db.session.flush()
    connection = db.session.connection()
    # Locking first lets the update see a concurrent transaction's pass. SQLite has one writer.
    if connection.dialect.name != "sqlite":
        connection.execute(_LOCK_GUARDS, {"guard_ids": guard_ids})
    connection.execute(_UPDATE_GUARD, [{"guard_id": guard_id} for guard_id in guard_ids])
