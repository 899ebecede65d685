from marshmallow import fields, validate

from rangeseal.api.fields import Line, validate_time_zone
from rangeseal.api.schemas import ResponseSchema

MAX_RETENTION_MONTHS = 120


class CompanySettingsSchema(ResponseSchema):
    name = Line()
    time_zone = fields.String(validate=validate_time_zone)
    retention_months = fields.Integer(
        strict=True,
        validate=validate.Range(0, MAX_RETENTION_MONTHS, error="Use {min} to {max} months."),
    )
