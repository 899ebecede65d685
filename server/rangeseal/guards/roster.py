"""The roster that phones download, built in its JSON shape."""

from collections import defaultdict
from typing import Any

from sqlalchemy import and_, select

from rangeseal.certifications.models import Certification
from rangeseal.compliance.requirements import select_latest_passes
from rangeseal.database import db
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License
from rangeseal.sessions.last_firearms import index_last_firearms

# The latest pass counts, and the one before it does once a phone corrects the latest offline.
PASS_COUNT_PER_REQUIREMENT = 2

_GUARD_COLUMNS = {
    "id": Guard.id,
    "fullName": Guard.full_name,
    "employeeNo": Guard.employee_no,
    "licenseState": License.state,
    "licenseNo": License.license_number,
    "licenseExpiry": License.expires_on,
    "active": Guard.deactivated_on.is_(None),
}
_CERTIFICATION_COLUMNS = {
    "id": Certification.id,
    "guardId": Certification.guard_id,
    "sessionId": Certification.session_id,
    "courseId": Certification.course_id,
    "caliber": Certification.caliber,
    "state": Certification.state,
    "firearmType": Certification.firearm_type,
    "qualifiedOn": Certification.qualified_on,
    "requalDue": Certification.requal_due,
}


def build_roster(company_id: str) -> list[dict[str, object]]:
    certifications = _index_certifications(company_id)
    last_firearms = index_last_firearms(company_id)
    rows = db.session.connection().execute(
        select(*_GUARD_COLUMNS.values())
        .join(License, and_(License.guard_id == Guard.id, License.is_primary))
        .where(Guard.company_id == company_id)
        .order_by(Guard.search_text, Guard.id)
    )
    guards: list[dict[str, Any]] = [dict(zip(_GUARD_COLUMNS, row, strict=True)) for row in rows]
    for guard in guards:
        guard["certifications"] = certifications[guard["id"]]
        guard["lastFirearms"] = last_firearms.get(guard["id"], [])
    return guards


def _index_certifications(company_id: str) -> defaultdict[str, list[object]]:
    rows = db.session.connection().execute(
        select_latest_passes(company_id, PASS_COUNT_PER_REQUIREMENT).with_only_columns(
            *_CERTIFICATION_COLUMNS.values()
        )
    )
    certifications: defaultdict[str, list[object]] = defaultdict(list)
    for row in rows.all():
        certification: dict[str, Any] = dict(zip(_CERTIFICATION_COLUMNS, row, strict=True))
        certifications[certification["guardId"]].append(certification)
    return certifications
