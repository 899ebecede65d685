"""A guard as the console shows them."""

from datetime import date

from sqlalchemy import select

from rangeseal.certifications.models import LATEST_PASS_FIRST, Certification
from rangeseal.compliance.requirements import select_requirements
from rangeseal.compliance.status import get_license_status, get_requalification_status
from rangeseal.database import db
from rangeseal.guards.models import Guard
from rangeseal.licenses.models import License


def build_guard_summary(guard: Guard, today: date) -> dict[str, object]:
    return {
        "id": guard.id,
        "full_name": guard.full_name,
        "employee_no": guard.employee_no,
        "hired_on": guard.hired_on,
        "deactivated_on": guard.deactivated_on,
        "requal_due": guard.requal_due,
        "requalification_status": get_requalification_status(guard.requal_due, today),
        "has_expired_license": get_license_status(guard.earliest_license_expiry, today)
        == "expired",
        "earliest_license_expiry": guard.earliest_license_expiry,
        "licenses": guard.licenses,
    }


def build_guard_detail(guard: Guard, today: date) -> dict[str, object]:
    certifications: dict[str, Certification] = {
        certification.id: certification
        for certification in db.session.scalars(
            select(Certification).filter_by(guard_id=guard.id).order_by(*LATEST_PASS_FIRST)
        )
    }
    requirements = db.session.execute(
        select_requirements()
        .where(License.guard_id == guard.id)
        .order_by(License.is_primary.desc(), License.state, "firearm_type")
    )
    return {
        **build_guard_summary(guard, today),
        "requirements": [
            {
                "state": requirement.state,
                "firearm_type": requirement.firearm_type,
                "status": get_requalification_status(requirement.requal_due, today),
                "certification": certifications.get(requirement.certification_id),
            }
            for requirement in requirements
        ],
        "prior_qualifications": [
            certification
            for certification in certifications.values()
            if not certification.session_id
        ],
    }
