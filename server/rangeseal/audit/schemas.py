from datetime import date

from marshmallow import fields

from rangeseal.api.fields import CalendarDate, Choice, Id, Line, Timestamp
from rangeseal.api.paging import PageQuery, PageQuerySchema, build_list_schema
from rangeseal.api.schemas import ResponseSchema
from rangeseal.audit.actions import AuditAction, AuditKind


class AuditQuery(PageQuery, total=False):
    search: str
    kind: AuditKind
    actor_id: str
    from_date: date
    to_date: date


class AuditQuerySchema(PageQuerySchema):
    search = Line(metadata={"description": "Words of the subject's name."})
    kind = Choice(AuditKind)
    actor_id = Id()
    from_date = CalendarDate()
    to_date = CalendarDate()


class AuditDetailSchema(ResponseSchema):
    label = fields.String()
    text = fields.String()


class AuditEntrySchema(ResponseSchema):
    id = fields.Integer()
    actor_id = fields.String(allow_none=True)
    actor_name = fields.String()
    action = Choice(AuditAction)
    kind = Choice(AuditKind)
    subject_id = fields.String(allow_none=True)
    subject_name = fields.String()
    guard_id = fields.String(allow_none=True)
    details = fields.List(fields.Nested(AuditDetailSchema), attribute="detail_list")
    created_at = Timestamp()


AuditEntryListSchema = build_list_schema(AuditEntrySchema)
