from datetime import date
from typing import Any

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import ApiError, FieldError
from rangeseal.api.tenancy import get_company_row
from rangeseal.auth.access import require_admin
from rangeseal.certifications import schemas
from rangeseal.certifications.models import Certification
from rangeseal.certifications.service import describe_certification
from rangeseal.companies.today import check_not_in_future
from rangeseal.database import db
from rangeseal.formatting import format_changes, format_values
from rangeseal.guards.models import Guard
from rangeseal.guards.service import commit_guard_change

blueprint = Blueprint("certifications", __name__)


@blueprint.post("/guards/<id:guard_id>/certifications")
@require_admin
@blueprint.arguments(schemas.PriorQualificationSchema)
@blueprint.response(201, schemas.CertificationDetailSchema)
def create_prior_qualification(draft: dict[str, Any], guard_id: str) -> Certification:
    """Enter a pass that has no sealed record."""
    guard = get_company_row(Guard, guard_id)
    check_not_in_future("qualifiedOn", draft["qualified_on"])
    _check_due_date(draft["qualified_on"], draft["requal_due"])
    certification = Certification(company_id=guard.company_id, guard_id=guard.id, **draft)
    db.session.add(certification)
    details = format_values(describe_certification(certification))
    commit_guard_change(guard, "certification.entered", details)
    return certification


@blueprint.delete("/certifications/<id:certification_id>")
@require_admin
@blueprint.response(204)
def delete_prior_qualification(certification_id: str) -> None:
    """Remove a pass that an admin entered."""
    certification = get_company_row(Certification, certification_id)
    if certification.session_id:
        message = "This pass comes from a sealed record. Void the record to withdraw it."
        raise ApiError(409, "sealed_certification", message)
    guard = get_company_row(Guard, certification.guard_id)
    db.session.delete(certification)
    details = format_values(describe_certification(certification))
    commit_guard_change(guard, "certification.removed", details)


@blueprint.put("/certifications/<id:certification_id>/due-date")
@require_admin
@blueprint.arguments(schemas.DueDateAdjustmentSchema)
@blueprint.response(200, schemas.CertificationDetailSchema)
def adjust_due_date(adjustment: dict[str, Any], certification_id: str) -> Certification:
    """Set another due date. The sealed record is unchanged."""
    certification = get_company_row(Certification, certification_id)
    _check_due_date(certification.qualified_on, adjustment["requal_due"])
    if adjustment["requal_due"] == certification.requal_due:
        raise FieldError("requalDue", "This is already the due date.")

    before = describe_certification(certification)
    original_requal_due = certification.original_requal_due or certification.requal_due
    is_restored = adjustment["requal_due"] == original_requal_due
    certification.requal_due = adjustment["requal_due"]
    certification.original_requal_due = None if is_restored else original_requal_due
    certification.adjustment_reason = None if is_restored else adjustment["reason"]

    changes = format_changes(before, describe_certification(certification))
    commit_guard_change(
        get_company_row(Guard, certification.guard_id),
        "certification.adjusted",
        {**format_values(before), **changes, "Reason": adjustment["reason"]},
    )
    return certification


def _check_due_date(qualified_on: date, requal_due: date) -> None:
    if requal_due <= qualified_on:
        raise FieldError("requalDue", "Use a date after the qualification.")
