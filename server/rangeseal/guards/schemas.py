from marshmallow import fields, validate

from rangeseal.api.fields import CalendarDate, Choice, Line, StateCode
from rangeseal.api.paging import build_list_schema
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.certifications.schemas import CertificationSchema
from rangeseal.records.format import FirearmType


class LastFirearmSchema(ResponseSchema):
    firearm_type = Choice(FirearmType)
    make = fields.String()
    model = fields.String()
    serial = fields.String()
    caliber = fields.String()


class GuardSchema(ResponseSchema):
    id = fields.String()
    full_name = fields.String()
    employee_no = fields.String()
    license_state = fields.String()
    license_no = fields.String(allow_none=True)
    license_expiry = fields.Date(allow_none=True)
    active = fields.Boolean()
    certifications = fields.List(fields.Nested(CertificationSchema))
    last_firearms = fields.List(fields.Nested(LastFirearmSchema))


GuardListSchema = build_list_schema(GuardSchema)


class NewGuardSchema(RequestSchema):
    full_name = Line(required=True)
    employee_no = Line(required=True)
    license_state = StateCode(required=True)
    license_no = Line(allow_none=True)
    license_expiry = CalendarDate(allow_none=True)
    firearm_types = fields.List(Choice(FirearmType), validate=validate.Length(min=1))
    hired_on = CalendarDate(allow_none=True)
