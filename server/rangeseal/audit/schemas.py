from datetime import date
from typing import Literal

from marshmallow import fields

from rangeseal.api.fields import CalendarDate, Choice, Id, Line, Timestamp
from rangeseal.api.paging import PageQuery, PageQuerySchema, build_list_schema
from rangeseal.api.schemas import ResponseSchema

AuditKind = Literal["changed", "voided", "exported", "erased"]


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
    from_date = CalendarDate(data_key="from")
    to_date = CalendarDate(data_key="to")


class AuditEntrySchema(ResponseSchema):
    id = fields.Integer()
    actor_id = fields.String(allow_none=True)
    actor_name = fields.String()
    action = fields.String()
    subject_id = fields.String(allow_none=True)
    subject_name = fields.String()
    guard_id = fields.String(allow_none=True)
    details = fields.Dict(keys=fields.String(), values=fields.String())
    created_at = Timestamp()


AuditEntryListSchema = build_list_schema(AuditEntrySchema)
