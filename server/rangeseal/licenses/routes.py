from flask import Response
from sqlalchemy import select

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.paging import build_cacheable_list_response
from rangeseal.auth.access import get_current_user, require_user
from rangeseal.database import db
from rangeseal.licenses.models import License
from rangeseal.licenses.schemas import LicenseListSchema, LicenseSchema

blueprint = Blueprint("licenses", __name__)


@blueprint.get("/licenses")
@require_user
@blueprint.response(200, LicenseListSchema)
@blueprint.alt_response(304, description="The ETag still matches.")
def list_licenses() -> Response:
    """Download the current term of every license."""
    licenses = db.session.scalars(
        select(License).filter_by(company_id=get_current_user().company_id).order_by(License.id)
    )
    return build_cacheable_list_response(LicenseSchema(many=True).dump(licenses))
