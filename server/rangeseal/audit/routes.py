from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.paging import Page, paginate
from rangeseal.audit.actions import list_actions
from rangeseal.audit.models import AuditEntry
from rangeseal.audit.schemas import AuditEntryListSchema, AuditQuery, AuditQuerySchema
from rangeseal.auth.access import get_current_user, require_admin
from rangeseal.text import build_search_condition

blueprint = Blueprint("audit", __name__)


@blueprint.get("/audit-entries")
@require_admin
@blueprint.arguments(AuditQuerySchema, location="query")
@blueprint.response(200, AuditEntryListSchema)
def list_audit_entries(query: AuditQuery) -> Page[AuditEntry]:
    """List the audit log, newest first. The dates are days in the company's time zone."""
    company = get_current_user().company

    def get_start_of_day(day: date) -> datetime:
        return datetime.combine(day, time.min, ZoneInfo(company.time_zone))

    conditions = [AuditEntry.company_id == company.id]
    if "search" in query:
        conditions.append(build_search_condition(AuditEntry.search_text, query["search"]))
    if "kind" in query:
        conditions.append(AuditEntry.action.in_(list_actions(query["kind"])))
    if "actor_id" in query:
        conditions.append(AuditEntry.actor_id == query["actor_id"])
    if "from_date" in query:
        conditions.append(AuditEntry.created_at >= get_start_of_day(query["from_date"]))
    if "to_date" in query:
        next_day = query["to_date"] + timedelta(days=1)
        conditions.append(AuditEntry.created_at < get_start_of_day(next_day))
    newest_first = (AuditEntry.created_at.desc(), AuditEntry.id.desc())
    return paginate(select(AuditEntry).where(*conditions).order_by(*newest_first), query)
