from marshmallow import fields, validate

from rangeseal.api.errors import ApiErrorSchema
from rangeseal.api.fields import (
    CalendarDate,
    Choice,
    ComponentReference,
    Id,
    Line,
    Paragraph,
    Timestamp,
)
from rangeseal.api.paging import MAX_PAGE_SIZE, PageQuerySchema, build_list_schema
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.records.format import FirearmType, SessionResult, TerminationType
from rangeseal.sessions.models import SessionStatus
from rangeseal.sessions.verification import VerificationStatus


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


class SessionFiltersSchema(RequestSchema):
    ids = fields.List(Id(), data_key="id", validate=validate.Length(max=MAX_PAGE_SIZE))
    guard_id = Id()
    instructor_id = Id()
    course_id = Id()
    result = Choice(SessionResult)
    status = Choice(SessionStatus)
    is_corrected = fields.Boolean()
    is_modified = fields.Boolean()
    from_date = CalendarDate(metadata={"description": "The first `qualifiedOn` to include."})
    to_date = CalendarDate(metadata={"description": "The last `qualifiedOn` to include."})
    search = Line(
        metadata={
            "description": "Words of the guard's name, employee number or firearm serial; or the "
            "first six or more characters of the seal hash, with or without spaces."
        }
    )


class SessionQuerySchema(SessionFiltersSchema, PageQuerySchema):
    pass


class SessionSummarySchema(ResponseSchema):
    """An erased record has only its ids, hash, status and timestamps."""

    id = fields.String()
    seal_hash = fields.String()
    status = Choice(SessionStatus)
    instructor_id = fields.String()
    sealed_at = Timestamp()
    received_at = Timestamp()
    is_clock_ahead = fields.Boolean()
    is_modified = fields.Boolean()
    attempt_number = fields.Integer()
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
    requal_due = fields.Date(
        allow_none=True, metadata={"description": "Null unless the record certifies its guard."}
    )


class VoidRequestSchema(RequestSchema):
    reason = Paragraph(required=True)


class ModifiedFileSchema(ResponseSchema):
    hash = fields.String()
    label = fields.String()


class VerificationSchema(ResponseSchema):
    status = Choice(VerificationStatus)
    is_record_modified = fields.Boolean()
    modified_files = fields.List(fields.Nested(ModifiedFileSchema))
    file_count = fields.Integer()


class IntegrityCheckSchema(ResponseSchema):
    checked_at = Timestamp()
    record_count = fields.Integer()
    file_count = fields.Integer()
    modified_count = fields.Integer()


class IntegrityStatusSchema(ResponseSchema):
    last_check = fields.Nested(IntegrityCheckSchema, allow_none=True)
