"""The roster that phones download, built in its JSON shape."""

from collections import defaultdict

from sqlalchemy import and_, select

from rangeseal.certifications.models import Certification
from rangeseal.certifications.schemas import CertificationSchema
from rangeseal.database import db
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License
from rangeseal.sessions.last_firearms import index_last_firearms


def build_roster(company_id: str) -> list[dict[str, object]]:
    certifications = _index_certifications(company_id)
    last_firearms = index_last_firearms(company_id)
    rows = db.session.execute(
        select(Guard, License)
        .join(License, and_(License.guard_id == Guard.id, License.is_primary))
        .where(Guard.company_id == company_id)
        .order_by(Guard.search_text, Guard.id)
    )
    return [
        {
            "id": guard.id,
            "fullName": guard.full_name,
            "employeeNo": guard.employee_no,
            "licenseState": primary_license.state,
            "licenseNo": primary_license.license_number,
            "licenseExpiry": primary_license.expires_on,
            "active": guard.deactivated_on is None,
            "certifications": certifications[guard.id],
            "lastFirearms": last_firearms.get(guard.id, []),
        }
        for guard, primary_license in rows
    ]


def _index_certifications(company_id: str) -> defaultdict[str, list[object]]:
    schema = CertificationSchema()
    certifications = defaultdict(list)
    for certification in db.session.scalars(
        select(Certification)
        .filter_by(company_id=company_id)
        .order_by(Certification.qualified_on, Certification.id)
    ):
        certifications[certification.guard_id].append(schema.dump(certification))
    return certifications
