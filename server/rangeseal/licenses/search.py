"""The console's list of licenses."""

from datetime import date
from typing import NotRequired

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from rangeseal.api.paging import Page, PageQuery, paginate
from rangeseal.compliance.requirements import build_coverage_condition
from rangeseal.compliance.status import LicenseStatus, build_license_conditions
from rangeseal.database import db
from rangeseal.guards.models import Guard
from rangeseal.guards.search import build_ordering
from rangeseal.licenses.models import License
from rangeseal.text import build_search_condition

_SORT_COLUMNS = {
    "name": Guard.search_text,
    "state": License.state,
    "expiresOn": func.coalesce(License.expires_on, date.max),
}


class LicenseQuery(PageQuery):
    search: NotRequired[str]
    state: NotRequired[str]
    firearm_type: NotRequired[str]
    status: NotRequired[LicenseStatus]
    sort: str


def paginate_licenses(company_id: str, query: LicenseQuery, today: date) -> Page[License]:
    """Page the licenses of active guards. Sort ids, and read whole rows only for one page."""
    id_page = paginate(_select_license_ids(company_id, query, today), query)
    licenses = db.session.scalars(
        select(License).where(License.id.in_(id_page.items)).options(joinedload(License.guard))
    )
    return Page(
        sorted(licenses, key=lambda license_: id_page.items.index(license_.id)), id_page.total_count
    )


def _select_license_ids(company_id: str, query: LicenseQuery, today: date) -> Select[str]:
    search_text = Guard.search_text + " " + func.lower(func.coalesce(License.license_number, ""))
    statement = (
        select(License.id)
        .join(License.guard)
        .where(Guard.company_id == company_id, Guard.deactivated_on.is_(None))
        .where(build_search_condition(search_text, query.get("search", "")))
        .order_by(*build_ordering(_SORT_COLUMNS, query["sort"]), License.state)
    )
    if "state" in query:
        statement = statement.where(License.state == query["state"])
    if "firearm_type" in query:
        statement = statement.where(
            build_coverage_condition(License.firearm_types, query["firearm_type"])
        )
    if "status" in query:
        statement = statement.where(
            build_license_conditions(License.expires_on, today)[query["status"]]
        )
    return statement
