from marshmallow import fields

from rangeseal.api.fields import Choice
from rangeseal.api.paging import build_list_schema
from rangeseal.api.schemas import ResponseSchema
from rangeseal.records.format import FirearmType


class LicenseSchema(ResponseSchema):
    id = fields.String()
    guard_id = fields.String()
    state = fields.String()
    license_number = fields.String(allow_none=True)
    expires_on = fields.Date(allow_none=True)
    firearm_types = fields.List(Choice(FirearmType))
    is_primary = fields.Boolean()


LicenseListSchema = build_list_schema(LicenseSchema)
