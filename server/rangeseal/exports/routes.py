from collections.abc import Iterator

from flask import Response, stream_with_context, url_for
from marshmallow import fields

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import ApiError
from rangeseal.api.schemas import BINARY_SCHEMA, RequestSchema, ResponseSchema
from rangeseal.api.tenancy import get_company_row
from rangeseal.audit.service import add_audit_entry
from rangeseal.auth.access import allow_anonymous, get_current_user, require_admin
from rangeseal.clock import get_today
from rangeseal.database import db
from rangeseal.exports.archives import (
    build_archive_name,
    stream_bulk_archive,
    stream_record_archive,
)
from rangeseal.exports.links import create_link_token, read_link_token
from rangeseal.formatting import format_count
from rangeseal.sessions.audit import add_session_audit_entry
from rangeseal.sessions.content import check_not_erased
from rangeseal.sessions.models import SealedSession
from rangeseal.sessions.schemas import SessionFiltersSchema, VerificationSchema
from rangeseal.sessions.search import SessionFilters, select_session_ids
from rangeseal.sessions.verification import Verification, verify_session
from rangeseal.users.models import User

blueprint = Blueprint("exports", __name__)


class ExportLinkSchema(ResponseSchema):
    url = fields.String(metadata={"description": "Relative to the server; valid for one minute."})
    record_count = fields.Integer()


class ExportLinkQuerySchema(RequestSchema):
    token = fields.String(load_default="")


@blueprint.get("/sessions/<id:session_id>/evidence")
@require_admin
@blueprint.response(200, BINARY_SCHEMA, content_type="application/zip")
def export_evidence(session_id: str) -> Response:
    """Download `record.json`, the files and `SHA256SUMS` as a ZIP."""
    session = _audit_export(session_id, "Evidence ZIP")
    db.session.commit()
    return _build_zip_response(stream_record_archive(session), build_archive_name(session))


@blueprint.post("/sessions/<id:session_id>/pdf-exports")
@require_admin
@blueprint.response(200, VerificationSchema)
def prepare_pdf_export(session_id: str) -> Verification:
    """Audit the export of a PDF, which the console builds, and verify the record for it."""
    verification = verify_session(_audit_export(session_id, "PDF"))
    db.session.commit()
    return verification


@blueprint.post("/session-exports")
@require_admin
@blueprint.arguments(SessionFiltersSchema)
@blueprint.response(200, ExportLinkSchema)
def create_export_link(filters: SessionFilters) -> dict[str, object]:
    """Get a link to a ZIP of every record that the filters match."""
    return {
        "record_count": len(_list_session_ids(get_current_user(), filters)),
        "url": url_for(".export_sessions", token=create_link_token(filters)),
    }


@blueprint.get("/session-exports")
@allow_anonymous
@blueprint.arguments(ExportLinkQuerySchema, location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type="application/zip")
def export_sessions(query: dict[str, str]) -> Response:
    """Stream the ZIP of a link, whose token authorizes the request."""
    admin, filters = read_link_token(query["token"])
    session_ids = _list_session_ids(admin, filters)
    add_audit_entry(
        admin,
        "sessions.exported",
        subject_name=format_count(len(session_ids), "record"),
        details={"Format": "Audit ZIP"},
    )
    db.session.commit()
    return _build_zip_response(
        stream_with_context(stream_bulk_archive(session_ids)),
        f"records-{get_today(admin.company.time_zone)}",
    )


def _audit_export(session_id: str, format_name: str) -> SealedSession:
    session = get_company_row(SealedSession, session_id)
    check_not_erased(session)
    add_session_audit_entry(
        get_current_user(), "session.exported", session, {"Format": format_name}
    )
    return session


def _list_session_ids(admin: User, filters: SessionFilters) -> list[str]:
    session_ids = list(db.session.scalars(select_session_ids(admin, filters)))
    if not session_ids:
        raise ApiError(422, "nothing_to_export", "No record matches these filters.")
    return session_ids


def _build_zip_response(chunks: Iterator[bytes], name: str) -> Response:
    headers = {
        "Content-Disposition": f'attachment; filename="{name}.zip"',
        "Cache-Control": "no-store",
    }
    return Response(chunks, mimetype="application/zip", headers=headers)
