from typing import Any

from flask import Response
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import FieldError
from rangeseal.api.paging import Page, PageQuery, build_cacheable_list_response, paginate
from rangeseal.api.tenancy import get_company_row
from rangeseal.auth.access import get_current_user, require_admin, require_user
from rangeseal.companies.today import check_not_in_future, get_company_today
from rangeseal.database import db
from rangeseal.formatting import format_changes, format_values
from rangeseal.guards import schemas, search
from rangeseal.guards.details import build_guard_detail, build_guard_summary
from rangeseal.guards.models import EmploymentGap, Guard
from rangeseal.guards.roster import build_roster
from rangeseal.guards.service import commit_guard_change, describe_guard, flush_unique_field
from rangeseal.licenses.models import License
from rangeseal.licenses.service import describe_license, sort_firearm_types
from rangeseal.text import normalize_search_text
from rangeseal.users.last_sync import update_last_sync

blueprint = Blueprint("guards", __name__)


class GuardQuery(search.GuardFilters, PageQuery):
    sort: str


@blueprint.get("/roster")
@require_user
@blueprint.response(200, schemas.GuardListSchema)
@blueprint.alt_response(304, description="The ETag still matches.")
def get_roster() -> Response:
    """Download every guard, inactive ones included."""
    user = get_current_user()
    update_last_sync(user)
    db.session.commit()
    return build_cacheable_list_response(build_roster(user.company_id))


@blueprint.get("/guards")
@require_admin
@blueprint.arguments(schemas.GuardQuerySchema, location="query")
@blueprint.response(200, schemas.GuardSummaryListSchema)
def list_guards(query: GuardQuery) -> Page[dict[str, object]]:
    """Search, filter and sort the guards."""
    today = get_company_today()
    page = paginate(
        select(Guard)
        .options(selectinload(Guard.licenses))
        .where(*search.build_guard_conditions(get_current_user().company_id, query, today))
        .order_by(*search.build_ordering(search.GUARD_SORT_COLUMNS, query["sort"])),
        query,
    )
    return Page([build_guard_summary(guard, today) for guard in page.items], page.total_count)


@blueprint.post("/guards")
@require_admin
@blueprint.arguments(schemas.NewGuardSchema)
@blueprint.response(201, schemas.GuardSchema)
def create_guard(draft: dict[str, Any]) -> dict[str, object]:
    """Add a guard with their primary license."""
    company_id = get_current_user().company_id
    primary_license = License(
        company_id=company_id,
        state=draft["license_state"],
        license_number=draft["license_no"] or None,
        expires_on=draft["license_expiry"],
        firearm_types=sort_firearm_types(draft["firearm_types"]),
        is_primary=True,
    )
    guard = Guard(company_id=company_id, licenses=[primary_license])
    db.session.add(guard)
    _apply_draft(guard, draft)
    details = format_values(describe_guard(guard) | describe_license(primary_license))
    commit_guard_change(guard, "guard.created", details)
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


@blueprint.get("/guards/<id:guard_id>")
@require_admin
@blueprint.response(200, schemas.GuardDetailSchema)
def get_guard(guard_id: str) -> dict[str, object]:
    """Get a guard with their licenses and their status for each firearm type."""
    return build_guard_detail(get_company_row(Guard, guard_id), get_company_today())


@blueprint.put("/guards/<id:guard_id>")
@require_admin
@blueprint.arguments(schemas.GuardDraftSchema)
@blueprint.response(204)
def update_guard(draft: dict[str, Any], guard_id: str) -> None:
    """Edit a guard. Sealed records keep the name and number that they were sealed with."""
    guard = get_company_row(Guard, guard_id)
    if draft["hired_on"] and guard.deactivated_on and draft["hired_on"] > guard.deactivated_on:
        raise FieldError("hiredOn", "This is after the guard was deactivated.")
    before = describe_guard(guard)
    _apply_draft(guard, draft)
    if changes := format_changes(before, describe_guard(guard)):
        commit_guard_change(guard, "guard.updated", changes)


@blueprint.post("/guards/<id:guard_id>/deactivate")
@require_admin
@blueprint.arguments(schemas.GuardDeactivationSchema)
@blueprint.response(204)
def deactivate_guard(body: dict[str, Any], guard_id: str) -> None:
    """Take a guard off the phones' lists, and out of reports from `deactivatedOn`."""
    guard = get_company_row(Guard, guard_id)
    if guard.deactivated_on:
        return
    today = get_company_today()
    deactivated_on = body.get("deactivated_on", today)
    check_not_in_future("deactivatedOn", deactivated_on)
    # A guard whose start date is still ahead can be deactivated today.
    if guard.hired_on and deactivated_on < min(guard.hired_on, today):
        raise FieldError("deactivatedOn", "This is before the guard was hired.")
    guard.deactivated_on = deactivated_on
    commit_guard_change(guard, "guard.deactivated", format_values({"From": deactivated_on}))


@blueprint.post("/guards/<id:guard_id>/reactivate")
@require_admin
@blueprint.response(204)
def reactivate_guard(guard_id: str) -> None:
    """Make a guard active from today. Reports still leave out the time in between."""
    guard = get_company_row(Guard, guard_id)
    if not guard.deactivated_on:
        return
    db.session.add(
        EmploymentGap(
            guard_id=guard.id,
            deactivated_on=guard.deactivated_on,
            reactivated_on=get_company_today(),
        )
    )
    guard.deactivated_on = None
    commit_guard_change(guard, "guard.reactivated", {})


def _apply_draft(guard: Guard, draft: dict[str, Any]) -> None:
    guard.full_name = draft["full_name"]
    guard.employee_no = draft["employee_no"]
    guard.search_text = normalize_search_text(guard.full_name, guard.employee_no)
    guard.hired_on = draft["hired_on"]
    flush_unique_field("employeeNo", "Another guard has this employee number.")
