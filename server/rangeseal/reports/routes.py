from collections.abc import Callable, Mapping
from dataclasses import fields
from typing import Any, TypeVar

from flask import Response

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.downloads import build_download_response
from rangeseal.api.errors import FieldError
from rangeseal.api.paging import Page, PageQuery, paginate_rows
from rangeseal.api.schemas import BINARY_SCHEMA
from rangeseal.audit.service import add_audit_entry
from rangeseal.auth.access import get_current_user, require_admin
from rangeseal.clock import add_months
from rangeseal.companies.today import get_company_today
from rangeseal.database import db
from rangeseal.formatting import format_date
from rangeseal.reports import (
    compliance,
    compliance_export,
    compliance_summary,
    results,
    results_export,
    schemas,
    upcoming,
    upcoming_export,
)
from rangeseal.reports.document import Document
from rangeseal.reports.pdf.renderer import render_pdf
from rangeseal.reports.scope import Scope

ReportScope = TypeVar("ReportScope", bound=Scope)

blueprint = Blueprint("reports", __name__)

_describe_export = blueprint.doc(
    responses={
        200: {
            "description": "The report in the requested format.",
            "content": {
                "text/csv": {"schema": BINARY_SCHEMA},
                "application/pdf": {"schema": BINARY_SCHEMA},
            },
        }
    }
)


@blueprint.get("/reports/compliance")
@require_admin
@blueprint.arguments(schemas.ComplianceQuerySchema, location="query")
@blueprint.response(200, schemas.ComplianceRowListSchema)
def list_compliance_rows(query: PageQuery) -> Page[dict[str, Any]]:
    """List each firearm type on each license of the guards employed on `asOf`."""
    scope = _build_compliance_scope(query)
    page = paginate_rows(compliance.select_compliance_rows(scope), query)
    rows = [compliance.build_compliance_row(row, scope.as_of) for row in page.items]
    return Page(rows, page.total_count)


@blueprint.get("/reports/compliance/summary")
@require_admin
@blueprint.arguments(schemas.ComplianceScopeSchema, location="query")
@blueprint.response(200, schemas.ComplianceSummarySchema)
def get_compliance_summary(query: dict[str, Any]) -> dict[str, Any]:
    """Count the guards by status, in total and by state and firearm type."""
    return compliance_summary.summarize_compliance(_build_compliance_scope(query))


@blueprint.get("/reports/compliance/export")
@require_admin
@blueprint.arguments(schemas.ComplianceExportSchema, location="query")
@_describe_export
def export_compliance(query: dict[str, Any]) -> Response:
    """Download the compliance report."""
    return _export_report(
        "Compliance",
        _build_compliance_scope(query),
        query["format"],
        compliance_export.build_compliance_csv,
        compliance_export.build_compliance_document,
    )


@blueprint.get("/reports/upcoming")
@require_admin
@blueprint.arguments(schemas.UpcomingQuerySchema, location="query")
@blueprint.response(200, schemas.DeadlineListSchema)
def list_deadlines(query: PageQuery) -> Page[Any]:
    """List the requalifications and license expiries of the next `dayCount` days."""
    return upcoming.paginate_deadlines(_build_scope(upcoming.UpcomingScope, query), query)


@blueprint.get("/reports/upcoming/export")
@require_admin
@blueprint.arguments(schemas.UpcomingExportSchema, location="query")
@_describe_export
def export_deadlines(query: dict[str, Any]) -> Response:
    """Download the requalifications and license expiries coming up."""
    return _export_report(
        "Coming up",
        _build_scope(upcoming.UpcomingScope, query),
        query["format"],
        upcoming_export.build_upcoming_csv,
        upcoming_export.build_upcoming_document,
    )


@blueprint.get("/reports/results")
@require_admin
@blueprint.arguments(schemas.ResultsFiltersSchema, location="query")
@blueprint.response(200, schemas.ResultsReportSchema)
def get_results(query: dict[str, Any]) -> results.ResultsReport:
    """Count passes and fails over time, by course and by instructor."""
    return results.build_results_report(_build_results_scope(query))


@blueprint.get("/reports/results/export")
@require_admin
@blueprint.arguments(schemas.ResultsExportSchema, location="query")
@_describe_export
def export_results(query: dict[str, Any]) -> Response:
    """Download the results: each record as CSV, or the totals and the chart as PDF."""
    return _export_report(
        "Results",
        _build_results_scope(query),
        query["format"],
        results_export.build_results_csv,
        results_export.build_results_document,
    )


def _build_scope(scope_class: type[ReportScope], query: Mapping[str, Any]) -> ReportScope:
    filters = {
        field.name: query[field.name] for field in fields(scope_class) if field.name in query
    }
    return scope_class(
        company_id=get_current_user().company_id, today=get_company_today(), **filters
    )


def _build_compliance_scope(query: Mapping[str, Any]) -> compliance.ComplianceScope:
    return _build_scope(compliance.ComplianceScope, {"as_of": get_company_today(), **query})


def _build_results_scope(query: Mapping[str, Any]) -> results.ResultsScope:
    to_date = query.get("to_date", get_company_today())
    from_date = query.get("from_date", add_months(to_date.replace(day=1), -11))
    if from_date > to_date:
        raise FieldError("fromDate", "The period starts after it ends.")
    if to_date - from_date > results.MAX_PERIOD:
        raise FieldError("fromDate", "Choose a period of 10 years or less.")
    return _build_scope(results.ResultsScope, {**query, "from_date": from_date, "to_date": to_date})


def _export_report(
    name: str,
    scope: ReportScope,
    export_format: schemas.ExportFormat,
    build_csv: Callable[[ReportScope], bytes],
    build_document: Callable[[ReportScope], Document],
) -> Response:
    admin = get_current_user()
    if export_format == "pdf":
        byline = f"Exported from RangeSeal by {admin.display_name} on {format_date(scope.today)}."
        content = render_pdf(build_document(scope), admin.company.name, byline)
    else:
        content = build_csv(scope)
    details = {"Format": export_format.upper(), "Covers": scope.describe_scope()}
    add_audit_entry(admin, "report.exported", subject_name=f"{name} report", details=details)
    db.session.commit()
    file_name = f"{name.lower().replace(' ', '-')}-{scope.get_report_date()}.{export_format}"
    return build_download_response(content, file_name)
