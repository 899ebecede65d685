from marshmallow import fields

from rangeseal.api.fields import Choice, Id, Paragraph, Timestamp
from rangeseal.api.paging import PageQuery, PageQuerySchema, build_list_schema
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.deletion_requests.models import DeletionStatus, SubjectType


class DeletionRequestQuery(PageQuery, total=False):
    status: DeletionStatus
    subject_type: SubjectType


class DeletionRequestQuerySchema(PageQuerySchema):
    status = Choice(DeletionStatus)
    subject_type = Choice(SubjectType)


class NewDeletionRequestSchema(RequestSchema):
    guard_id = Id(required=True)
    note = Paragraph(load_default="")


class DeclineSchema(RequestSchema):
    reason = Paragraph(required=True)


class DeletionReceiptSchema(ResponseSchema):
    id = fields.String()
    user_id = fields.String()
    status = Choice(DeletionStatus)


class DeletionRequestSchema(ResponseSchema):
    id = fields.String()
    status = Choice(DeletionStatus)
    subject_type = Choice(SubjectType)
    subject_name = fields.String()
    guard_id = fields.String(allow_none=True)
    employee_no = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    last_synced_at = Timestamp(allow_none=True)
    record_count = fields.Integer()
    retention_ends_at = Timestamp(
        allow_none=True, metadata={"description": "Null when nothing delays the erasure."}
    )
    note = fields.String()
    requester_name = fields.String(allow_none=True)
    created_at = Timestamp()
    decider_name = fields.String(allow_none=True)
    decided_at = Timestamp(allow_none=True)
    decline_reason = fields.String()
    erased_at = Timestamp(allow_none=True)


DeletionRequestListSchema = build_list_schema(DeletionRequestSchema)
