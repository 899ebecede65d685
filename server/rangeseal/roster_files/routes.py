from collections import Counter

import msgspec
from flask import Response, request
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.datastructures import FileStorage

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.downloads import build_download_response
from rangeseal.api.errors import ApiError
from rangeseal.api.schemas import BINARY_SCHEMA
from rangeseal.audit.service import add_audit_entry
from rangeseal.auth.access import get_current_user, require_admin
from rangeseal.changes import notify_change
from rangeseal.companies.today import get_company_today
from rangeseal.compliance.due_dates import update_guard_due_dates
from rangeseal.csv_export import build_csv
from rangeseal.database import db
from rangeseal.guards.schemas import GuardFiltersSchema
from rangeseal.guards.search import GuardFilters, build_guard_conditions
from rangeseal.roster_files import schemas
from rangeseal.roster_files.columns import TEMPLATE_COLUMNS
from rangeseal.roster_files.duplicates import flag_contradictions
from rangeseal.roster_files.errors import RosterFileError
from rangeseal.roster_files.export import build_roster_csv
from rangeseal.roster_files.importer import RosterImporter, RowOutcome
from rangeseal.roster_files.rows import parse_rows
from rangeseal.roster_files.table import Table, read_table
from rangeseal.roster_files.working_copy import WorkingCopy

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_REQUEST_BYTES = MAX_FILE_BYTES + 16 * 1024

blueprint = Blueprint("roster_files", __name__)


class FileTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            413, "file_too_large", "The file is over 10 MB. Split it and import each part."
        )


@blueprint.before_request
def allow_large_upload() -> None:
    request.max_content_length = MAX_REQUEST_BYTES
    if (request.content_length or 0) > MAX_REQUEST_BYTES:
        raise FileTooLargeError


@blueprint.get("/guards/import-template")
@require_admin
@blueprint.response(200, BINARY_SCHEMA, content_type="text/csv")
def download_template() -> Response:
    """Download a CSV file with the roster's headings."""
    return build_download_response(build_csv(TEMPLATE_COLUMNS, []), "roster-template.csv")


@blueprint.get("/guards/export")
@require_admin
@blueprint.arguments(GuardFiltersSchema, location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type="text/csv")
def export_roster(filters: GuardFilters) -> Response:
    """Download the guards that match the filters as CSV, in a form that imports unchanged."""
    admin, today = get_current_user(), get_company_today()
    content = build_roster_csv(build_guard_conditions(admin.company_id, filters, today))
    add_audit_entry(admin, "roster.exported", subject_name="Roster", details={"Format": "CSV"})
    db.session.commit()
    return build_download_response(content, f"roster-{today}.csv")


@blueprint.post("/guards/import")
@require_admin
@blueprint.arguments(schemas.ImportOptionsSchema, location="query")
@blueprint.arguments(schemas.RosterUploadSchema, location="files")
@blueprint.response(200, schemas.ImportResultSchema)
def import_roster(options: dict[str, bool], files: dict[str, FileStorage]) -> Response:
    """Import a CSV or XLSX roster in one transaction, or preview that with `dryRun`."""
    content = files["file"].read()
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    today = get_company_today()
    table = read_table(content)
    rows = parse_rows(table, today)
    flag_contradictions(rows)

    roster = WorkingCopy(get_current_user().company_id)
    importer = RosterImporter(roster, today)
    outcomes = [importer.apply_row(row) for row in rows]
    if not options["dry_run"]:
        invalid_row = next((row for row in rows if row.errors), None)
        if invalid_row and not options["skip_errors"]:
            problem = f"Row {invalid_row.row_number}: {invalid_row.errors[0]}"
            raise RosterFileError(f"Nothing was imported. {problem}")
        _commit_import(roster, outcomes)
    return _build_result_response(table, outcomes)


def _commit_import(roster: WorkingCopy, outcomes: list[RowOutcome]) -> None:
    counts = Counter(outcome.action for outcome in outcomes)
    changed_guard_ids = {
        outcome.guard.id
        for outcome in outcomes
        if outcome.guard and outcome.action in {"create", "update"}
    }
    if not changed_guard_ids:
        return
    try:
        roster.write_changes()
    except (IntegrityError, StaleDataError) as error:
        message = "The roster changed during the import, so nothing was imported. Try again."
        raise ApiError(409, "roster_changed", message) from error
    update_guard_due_dates(*changed_guard_ids)

    admin = get_current_user()
    for outcome in outcomes:
        if (guard := outcome.guard) and outcome.action == "update":
            add_audit_entry(
                admin,
                "guard.updated",
                subject_id=guard.id,
                subject_name=guard.full_name,
                guard_id=guard.id,
                details={**outcome.changes, "Source": "Roster import"},
            )
    details = {
        "New": f"{counts['create']:,}",
        "Changed": f"{counts['update']:,}",
        "Skipped": f"{counts['error']:,}",
    }
    add_audit_entry(admin, "roster.imported", subject_name="Roster", details=details)
    notify_change(roster.company_id, "guards")
    db.session.commit()


def _build_result_response(table: Table, outcomes: list[RowOutcome]) -> Response:
    """Encode `ImportResultSchema` directly: marshmallow would take seconds for a large file."""
    rows = [
        {
            "rowNumber": outcome.row.row_number,
            "importAction": outcome.action,
            "fullName": outcome.row.full_name,
            "employeeNo": outcome.row.employee_no,
            "licenseState": outcome.row.license_state,
            "licenseNo": outcome.row.license_no,
            "licenseExpiry": outcome.row.license_expiry,
            "hiredOn": outcome.row.hired_on,
            "qualifiedOn": outcome.row.qualified_on,
            "requalDue": outcome.row.requal_due,
            "changes": outcome.changes,
            "errors": outcome.row.errors,
        }
        for outcome in outcomes
    ]
    ignored_columns = [
        header.strip()
        for index, header in enumerate(table.header)
        if header.strip() and index not in table.column_indexes.values()
    ]
    content = msgspec.json.encode({"rows": rows, "ignoredColumns": ignored_columns})
    return Response(content, mimetype="application/json")
