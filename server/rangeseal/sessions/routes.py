import msgspec
from flask import Response, request
from sqlalchemy import select
from werkzeug.exceptions import NotFound

from rangeseal.api.blueprint import Blueprint, decode_json
from rangeseal.api.errors import ApiError
from rangeseal.api.paging import Page
from rangeseal.api.tenancy import get_company_row
from rangeseal.auth.access import get_current_user, require_admin, require_user
from rangeseal.certifications.models import Certification
from rangeseal.database import db
from rangeseal.records.format import SealedRecord
from rangeseal.sessions import schemas
from rangeseal.sessions.content import check_not_erased, load_canonical_json, parse_stored_record
from rangeseal.sessions.models import IntegrityCheck, SealedSession
from rangeseal.sessions.search import SessionQuery, search_sessions
from rangeseal.sessions.upload import store_record
from rangeseal.sessions.verification import Verification, verify_session
from rangeseal.sessions.voiding import void_session

blueprint = Blueprint("sessions", __name__)


@blueprint.post("/sessions")
@require_user
@blueprint.doc(
    requestBody={"required": True, "content": {"application/json": {"schema": "SealedRecord"}}}
)
@blueprint.response(201, schemas.SessionReceiptSchema)
@blueprint.alt_response(409, schema=schemas.SessionDuplicateErrorSchema)
@blueprint.alt_response(422, schema=schemas.SessionRefusedErrorSchema)
def upload_session() -> dict[str, str]:
    """Store a sealed record, after its files. 410 means that its guard was erased."""
    sealed = decode_json(request.get_data(), SealedRecord)
    store_record(sealed, get_current_user())
    return {"id": sealed.record.id, "seal_hash": sealed.seal_hash}


@blueprint.get("/sessions")
@require_user
@blueprint.arguments(schemas.SessionQuerySchema, location="query")
@blueprint.response(200, schemas.SessionSummaryListSchema)
def list_sessions(query: SessionQuery) -> Page[SealedSession]:
    """List records, newest first. An instructor sees only their own."""
    return search_sessions(get_current_user(), query)


@blueprint.get("/sessions/<id:session_id>")
@require_user
@blueprint.response(200, schemas.SessionDetailSchema)
def get_session(session_id: str) -> Response:
    """Get a record with its status. 410 means erased, and 409 that its stored bytes are damaged."""
    user = get_current_user()
    session = get_company_row(SealedSession, session_id)
    if user.role != "admin" and session.instructor_id != user.id:
        raise NotFound
    check_not_erased(session)
    canonical_json = load_canonical_json(session_id)
    if parse_stored_record(canonical_json) is None:
        message = "The stored copy of this record was modified and can no longer be read."
        raise ApiError(409, "record_damaged", message)
    detail = {
        **schemas.SessionSummarySchema().dump(session),
        "record": msgspec.Raw(canonical_json),
        "requalDue": db.session.scalar(
            select(Certification.requal_due).filter_by(session_id=session_id)
        ),
    }
    return Response(msgspec.json.encode(detail), mimetype="application/json")


@blueprint.post("/sessions/<id:session_id>/verification")
@require_admin
@blueprint.response(200, schemas.VerificationSchema)
def verify_stored_session(session_id: str) -> Verification:
    """Hash the stored record and each of its files again."""
    session = get_company_row(SealedSession, session_id)
    check_not_erased(session)
    verification = verify_session(session)
    db.session.commit()
    return verification


@blueprint.post("/sessions/<id:session_id>/void")
@require_admin
@blueprint.arguments(schemas.VoidRequestSchema)
@blueprint.response(200, schemas.SessionSummarySchema)
def void_stored_session(body: dict[str, str], session_id: str) -> SealedSession:
    """Void a record, which withdraws its certification. This cannot be undone."""
    session = get_company_row(SealedSession, session_id)
    check_not_erased(session)
    void_session(session, get_current_user(), body["reason"])
    return session


@blueprint.get("/integrity-check")
@require_admin
@blueprint.response(200, schemas.IntegrityStatusSchema)
def get_integrity_status() -> dict[str, object]:
    """Get the result of the last nightly check of every seal and file."""
    return {"last_check": db.session.get(IntegrityCheck, get_current_user().company_id)}
