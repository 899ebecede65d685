from rangeseal.api.blueprint import Blueprint
from rangeseal.audit.service import add_audit_entry, apply_changes
from rangeseal.auth.access import get_current_user, require_admin
from rangeseal.companies.models import Company
from rangeseal.companies.schemas import CompanySettingsSchema
from rangeseal.database import db

_FIELD_LABELS = {
    "name": "Name",
    "time_zone": "Time zone",
    "retention_months": "Retention in months",
}

blueprint = Blueprint("companies", __name__)


@blueprint.get("/company")
@require_admin
@blueprint.response(200, CompanySettingsSchema)
def get_company_settings() -> Company:
    """Get the company's name, time zone and retention period."""
    return get_current_user().company


@blueprint.put("/company")
@require_admin
@blueprint.arguments(CompanySettingsSchema)
@blueprint.response(200, CompanySettingsSchema)
def update_company_settings(body: dict[str, object]) -> Company:
    """Set the company's settings. The retention period also moves scheduled erasures."""
    admin = get_current_user()
    company = admin.company
    details = apply_changes(company, body, _FIELD_LABELS)
    if details:
        add_audit_entry(
            admin,
            "company.updated",
            subject_id=company.id,
            subject_name=company.name,
            details=details,
        )
        db.session.commit()
    return company
