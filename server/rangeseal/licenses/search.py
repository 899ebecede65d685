"""The console's list of licenses."""

from datetime import date
from typing import NotRequired

from sqlalchemy import Select, func, select
from sqlalchemy.orm import contains_eager

from rangeseal.api.paging import PageQuery
from rangeseal.compliance.requirements import build_coverage_condition
from rangeseal.compliance.status import LicenseStatus, build_license_conditions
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


def select_licenses(company_id: str, query: LicenseQuery, today: date) -> Select[License]:
    """Select the licenses of active guards."""
    search_text = Guard.search_text + " " + func.lower(func.coalesce(License.license_number, ""))
    statement = (
        select(License)
        .join(License.guard)
        .options(contains_eager(License.guard))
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
