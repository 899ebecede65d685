"""Changes to a license. The caller updates the guard's due dates and commits."""

from collections.abc import Collection
from datetime import date
from typing import get_args

from rangeseal.database import db
from rangeseal.formatting import format_firearm_types
from rangeseal.licenses.models import License, LicenseTerm
from rangeseal.records.format import FirearmType
from rangeseal.states import get_state_name

_FIREARM_TYPES: tuple[FirearmType, ...] = get_args(FirearmType)


def sort_firearm_types(firearm_types: Collection[str]) -> list[FirearmType]:
    """Return the distinct types in display order."""
    return [name for name in _FIREARM_TYPES if name in firearm_types]


def retire_current_term(license_: License, replaced_on: date) -> None:
    """Keep the current term as an earlier one, before the caller overwrites it."""
    db.session.add(
        LicenseTerm(
            license_id=license_.id,
            license_number=license_.license_number,
            expires_on=license_.expires_on,
            firearm_types=license_.firearm_types,
            replaced_on=replaced_on,
        )
    )


def describe_license(license_: License) -> dict[str, object]:
    """Return the values by display label."""
    return {
        "License state": get_state_name(license_.state),
        "License number": license_.license_number,
        "License expiry": license_.expires_on,
        "Firearm types": format_firearm_types(license_.firearm_types),
        "Held since": license_.held_since,
        "Primary license": "Yes" if license_.is_primary else "No",
    }
