from marshmallow import fields

from rangeseal.api.fields import Choice, Email, Line
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.auth.passwords import validate_new_password
from rangeseal.users.models import Role


class PasswordResetRequestSchema(RequestSchema):
    email = Email(required=True)


class PasswordResetReceiptSchema(ResponseSchema):
    email = fields.String()


class LinkTokenSchema(RequestSchema):
    token = Line(required=True)


class NewPasswordSchema(LinkTokenSchema):
    password = fields.String(required=True, validate=validate_new_password)


class LinkAccountSchema(ResponseSchema):
    email = fields.String()
    display_name = fields.String()
    company_name = fields.String(attribute="company.name")
    role = Choice(Role)
    is_invited = fields.Boolean()
