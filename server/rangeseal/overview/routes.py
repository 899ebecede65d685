from rangeseal.api.blueprint import Blueprint
from rangeseal.auth.access import get_current_user, require_admin
from rangeseal.companies.today import get_company_today
from rangeseal.overview.schemas import OverviewSchema
from rangeseal.overview.service import build_overview

blueprint = Blueprint("overview", __name__)


@blueprint.get("/overview")
@require_admin
@blueprint.response(200, OverviewSchema)
def get_overview() -> dict[str, object]:
    """Get today's compliance figures for the active guards."""
    return build_overview(get_current_user().company_id, get_company_today())
