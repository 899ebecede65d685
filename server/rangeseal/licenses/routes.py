from typing import Any

from flask import Response
from sqlalchemy import select

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import ApiError, FieldError
from rangeseal.api.paging import Page, build_cacheable_list_response
from rangeseal.api.tenancy import get_company_row
from rangeseal.audit.actions import AuditAction
from rangeseal.auth.access import get_current_user, require_admin, require_user
from rangeseal.companies.today import check_not_in_future, get_company_today
from rangeseal.database import db
from rangeseal.formatting import format_changes, format_date, format_values
from rangeseal.guards.models import Guard
from rangeseal.guards.service import commit_guard_change, flush_unique_field
from rangeseal.licenses import schemas
from rangeseal.licenses.models import License
from rangeseal.licenses.search import LicenseQuery, paginate_licenses
from rangeseal.licenses.service import describe_license, retire_current_term, sort_firearm_types

blueprint = Blueprint("licenses", __name__)


@blueprint.get("/licenses")
@require_user
@blueprint.response(200, schemas.LicenseListSchema)
@blueprint.alt_response(304, description="The ETag still matches.")
def list_licenses() -> Response:
    """Download the current term of every license."""
    columns = {
        "id": License.id,
        "guardId": License.guard_id,
        "state": License.state,
        "licenseNumber": License.license_number,
        "expiresOn": License.expires_on,
        "firearmTypes": License.firearm_types,
        "isPrimary": License.is_primary,
    }
    rows = db.session.execute(
        select(*columns.values())
        .where(License.company_id == get_current_user().company_id)
        .order_by(License.id)
    )
    return build_cacheable_list_response([dict(zip(columns, row, strict=True)) for row in rows])


@blueprint.get("/licenses/search")
@require_admin
@blueprint.arguments(schemas.LicenseQuerySchema, location="query")
@blueprint.response(200, schemas.LicenseSummaryListSchema)
def search_licenses(query: LicenseQuery) -> Page[License]:
    """List the licenses of active guards."""
    company_id = get_current_user().company_id
    return paginate_licenses(company_id, query, get_company_today())


@blueprint.post("/guards/<id:guard_id>/licenses")
@require_admin
@blueprint.arguments(schemas.LicenseDraftSchema)
@blueprint.response(201, schemas.LicenseSchema)
def create_license(draft: dict[str, Any], guard_id: str) -> License:
    """Add a license in another state. Without a number and an expiry it is pending."""
    guard = get_company_row(Guard, guard_id)
    check_not_in_future("heldSince", draft["held_since"])
    license_ = License(company_id=guard.company_id, is_primary=False)
    guard.licenses.append(license_)
    _apply_draft(license_, draft)
    commit_guard_change(guard, "license.created", format_values(describe_license(license_)))
    return license_


@blueprint.put("/licenses/<id:license_id>")
@require_admin
@blueprint.arguments(schemas.LicenseDraftSchema)
@blueprint.response(200, schemas.LicenseSchema)
def update_license(draft: dict[str, Any], license_id: str) -> License:
    """Correct the current term, without keeping its earlier values."""
    license_ = get_company_row(License, license_id)
    check_not_in_future("heldSince", draft["held_since"])
    before = describe_license(license_)
    _apply_draft(license_, draft)
    _commit_changes(license_, "license.updated", before)
    return license_


@blueprint.post("/licenses/<id:license_id>/renew")
@require_admin
@blueprint.arguments(schemas.LicenseRenewalSchema)
@blueprint.response(200, schemas.LicenseSchema)
def renew_license(renewal: dict[str, Any], license_id: str) -> License:
    """Start a new term and keep the earlier one. This also issues a pending license."""
    license_ = get_company_row(License, license_id)
    renewed_on = renewal.get("renewed_on", get_company_today())
    check_not_in_future("renewedOn", renewed_on)
    if any(term.replaced_on > renewed_on for term in license_.earlier_terms):
        raise FieldError("renewedOn", "This is before the license’s last renewal.")
    if license_.expires_on and renewal["expires_on"] < license_.expires_on:
        message = f"The current term already runs to {format_date(license_.expires_on)}."
        raise FieldError("expiresOn", message)
    before = describe_license(license_)
    retire_current_term(license_, renewed_on)
    _apply_term(license_, {"firearm_types": license_.firearm_types, **renewal})
    if describe_license(license_) == before:
        raise FieldError("expiresOn", "Enter the new term’s expiry date.")
    _commit_changes(license_, "license.renewed", before)
    return license_


@blueprint.delete("/licenses/<id:license_id>")
@require_admin
@blueprint.response(204)
def delete_license(license_id: str) -> None:
    """Remove a license with its earlier terms. A guard's primary license cannot be removed."""
    license_ = get_company_row(License, license_id)
    if license_.is_primary:
        raise ApiError(409, "primary_license", "Make another license the primary one first.")
    guard = license_.guard
    db.session.delete(license_)
    commit_guard_change(guard, "license.removed", format_values(describe_license(license_)))


def _apply_term(license_: License, term: dict[str, Any]) -> None:
    license_.license_number = term["license_number"] or None
    license_.expires_on = term["expires_on"]
    license_.firearm_types = sort_firearm_types(term["firearm_types"])


def _apply_draft(license_: License, draft: dict[str, Any]) -> None:
    if draft["is_primary"]:
        for guard_license in license_.guard.licenses:
            guard_license.is_primary = guard_license is license_
    _apply_term(license_, draft)
    license_.state = draft["state"]
    license_.held_since = draft["held_since"]
    flush_unique_field("state", "This guard already has a license in this state.")


def _commit_changes(license_: License, action: AuditAction, before: dict[str, object]) -> None:
    if changes := format_changes(before, describe_license(license_)):
        details = {"License state": str(before["License state"]), **changes}
        commit_guard_change(license_.guard, action, details)
