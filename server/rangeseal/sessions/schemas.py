from marshmallow import fields, validate

from rangeseal.api.errors import ApiErrorSchema
from rangeseal.api.fields import Choice, ComponentReference, Id, Timestamp
from rangeseal.api.paging import MAX_PAGE_SIZE, PageQuerySchema, build_list_schema
from rangeseal.api.schemas import ResponseSchema
from rangeseal.records.format import FirearmType, SessionResult, TerminationType
from rangeseal.sessions.models import SessionStatus


class SessionReceiptSchema(ResponseSchema):
    id = fields.String()
    seal_hash = fields.String()


class SessionDuplicateErrorSchema(ApiErrorSchema):
    seal_hash = fields.String(required=True, data_key="sealHash")


class SessionRefusedErrorSchema(ApiErrorSchema):
    missing_hashes = fields.List(
        fields.String(),
        data_key="missingHashes",
        metadata={"description": "Present when `code` is `missing_files`."},
    )


class SessionQuerySchema(PageQuerySchema):
    ids = fields.List(Id(), data_key="id", validate=validate.Length(max=MAX_PAGE_SIZE))
    instructor_id = Id()


class SessionSummarySchema(ResponseSchema):
    """An erased record has only its ids, hash, status and timestamps."""

    id = fields.String()
    seal_hash = fields.String()
    status = Choice(SessionStatus)
    instructor_id = fields.String()
    sealed_at = Timestamp()
    received_at = Timestamp()
    erased_at = Timestamp(allow_none=True)
    corrected_session_id = fields.String(allow_none=True)
    corrected_by_session_id = fields.String(allow_none=True)
    guard_id = fields.String(allow_none=True)
    guard_name = fields.String(allow_none=True)
    employee_no = fields.String(allow_none=True)
    instructor_name = fields.String(allow_none=True)
    course_id = fields.String(allow_none=True)
    course_version = fields.Integer(allow_none=True)
    course_name = fields.String(allow_none=True)
    state = fields.String(allow_none=True)
    firearm_type = Choice(FirearmType, allow_none=True)
    qualified_on = fields.Date(allow_none=True)
    total_score = fields.Integer(allow_none=True)
    max_score = fields.Integer(allow_none=True)
    percent = fields.Float(allow_none=True)
    result = Choice(SessionResult, allow_none=True)
    termination_type = Choice(TerminationType, allow_none=True)
    thumbnail_hash = fields.String(allow_none=True)
    voided_at = Timestamp(allow_none=True)
    voided_by_name = fields.String(allow_none=True)
    void_reason = fields.String(allow_none=True)


SessionSummaryListSchema = build_list_schema(SessionSummarySchema)


class SessionDetailSchema(SessionSummarySchema):
    record = ComponentReference("SessionRecord")
