from marshmallow import fields

from rangeseal.api.fields import Choice
from rangeseal.api.schemas import ResponseSchema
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
