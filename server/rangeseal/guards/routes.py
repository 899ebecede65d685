from typing import Any

from flask import Response
from sqlalchemy.exc import IntegrityError

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import FieldError
from rangeseal.api.paging import build_cacheable_list_response
from rangeseal.audit.service import add_audit_entry
from rangeseal.auth.access import get_current_user, require_admin, require_user
from rangeseal.changes import notify_change
from rangeseal.database import db
from rangeseal.guards.models import Guard
from rangeseal.guards.roster import build_roster
from rangeseal.guards.schemas import GuardListSchema, GuardSchema, NewGuardSchema
from rangeseal.licenses.models import License
from rangeseal.text import normalize_search_text
from rangeseal.users.last_sync import update_last_sync

blueprint = Blueprint("guards", __name__)


@blueprint.get("/roster")
@require_user
@blueprint.response(200, GuardListSchema)
@blueprint.alt_response(304, description="The ETag still matches.")
def get_roster() -> Response:
    """Download every guard, inactive ones included."""
    user = get_current_user()
    update_last_sync(user)
    db.session.commit()
    return build_cacheable_list_response(build_roster(user.company_id))


@blueprint.post("/guards")
@require_admin
@blueprint.arguments(NewGuardSchema)
@blueprint.response(201, GuardSchema)
def create_guard(body: dict[str, Any]) -> dict[str, object]:
    """Add a guard with their primary license."""
    admin = get_current_user()
    primary_license = License(
        company_id=admin.company_id,
        state=body["license_state"],
        license_number=body.get("license_no") or None,
        expires_on=body.get("license_expiry"),
        firearm_types=body.get("firearm_types", ["handgun"]),
        is_primary=True,
    )
    guard = Guard(
        company_id=admin.company_id,
        full_name=body["full_name"],
        employee_no=body["employee_no"],
        search_text=normalize_search_text(body["full_name"], body["employee_no"]),
        hired_on=body.get("hired_on"),
        licenses=[primary_license],
    )
    db.session.add(guard)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise FieldError("employeeNo", "Another guard has this employee number.") from error
    add_audit_entry(
        admin, "guard.created", subject_id=guard.id, subject_name=guard.full_name, guard_id=guard.id
    )
    notify_change(admin.company_id, "guards")
    db.session.commit()
    return {
        "id": guard.id,
        "full_name": guard.full_name,
        "employee_no": guard.employee_no,
        "license_state": primary_license.state,
        "license_no": primary_license.license_number,
        "license_expiry": primary_license.expires_on,
        "active": True,
        "certifications": [],
        "last_firearms": [],
    }
