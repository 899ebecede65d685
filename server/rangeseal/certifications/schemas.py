from marshmallow import fields

from rangeseal.api.fields import CalendarDate, Choice, Paragraph, StateCode
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.records.format import FirearmType


class CertificationSchema(ResponseSchema):
    id = fields.String()
    guard_id = fields.String()
    session_id = fields.String(allow_none=True)
    course_id = fields.String(allow_none=True)
    caliber = fields.String(allow_none=True)
    state = fields.String()
    firearm_type = Choice(FirearmType)
    qualified_on = fields.Date()
    requal_due = fields.Date()


class CertificationDetailSchema(CertificationSchema):
    original_requal_due = fields.Date(allow_none=True)
    adjustment_reason = fields.String(allow_none=True)


class PriorQualificationSchema(RequestSchema):
    state = StateCode(required=True)
    firearm_type = Choice(FirearmType, load_default="handgun")
    qualified_on = CalendarDate(required=True)
    requal_due = CalendarDate(required=True)


class DueDateAdjustmentSchema(RequestSchema):
    requal_due = CalendarDate(required=True)
    reason = Paragraph(required=True)
