from typing import NotRequired

import msgspec
from flask import Response, jsonify, request
from sqlalchemy import select
from werkzeug.exceptions import NotFound

from rangeseal.api.blueprint import Blueprint, decode_json
from rangeseal.api.errors import ApiError
from rangeseal.api.paging import Page, PageQuery, paginate
from rangeseal.api.tenancy import get_company_row
from rangeseal.auth.access import get_current_user, require_user
from rangeseal.database import db
from rangeseal.records.format import SealedRecord
from rangeseal.sessions import schemas
from rangeseal.sessions.models import SealedSession, SessionContent
from rangeseal.sessions.upload import store_record

blueprint = Blueprint("sessions", __name__)


class SessionQuery(PageQuery):
    ids: NotRequired[list[str]]
    instructor_id: NotRequired[str]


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
    user = get_current_user()
    statement = select(SealedSession).filter_by(company_id=user.company_id)
    if user.role != "admin":
        statement = statement.filter_by(instructor_id=user.id)
    if "instructor_id" in query:
        statement = statement.filter_by(instructor_id=query["instructor_id"])
    if "ids" in query:
        statement = statement.where(SealedSession.id.in_(query["ids"]))
    return paginate(
        statement.order_by(SealedSession.sealed_at.desc(), SealedSession.id.desc()), query
    )


@blueprint.get("/sessions/<id:session_id>")
@require_user
@blueprint.response(200, schemas.SessionDetailSchema)
def get_session(session_id: str) -> Response:
    """Get a record with its status. 410 means that it was erased."""
    user = get_current_user()
    session = get_company_row(SealedSession, session_id)
    if user.role != "admin" and session.instructor_id != user.id:
        raise NotFound
    content = db.session.get(SessionContent, session_id)
    if content is None:
        raise ApiError(410, "guard_erased", "This record was erased on request.")
    record = msgspec.json.decode(content.canonical_json)
    return jsonify({**schemas.SessionSummarySchema().dump(session), "record": record})
