from marshmallow import fields

from rangeseal.api.fields import Choice, Email
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.users.models import Role


class CredentialsSchema(RequestSchema):
    email = Email(required=True)
    password = fields.String(required=True)


class ProfileUserSchema(ResponseSchema):
    id = fields.String()
    company_id = fields.String()
    email = fields.String()
    display_name = fields.String()
    instructor_cert_no = fields.String()
    role = Choice(Role)


class ProfileCompanySchema(ResponseSchema):
    id = fields.String()
    name = fields.String()
    time_zone = fields.String()


class ProfileSchema(ResponseSchema):
    user = fields.Nested(ProfileUserSchema)
    company = fields.Nested(ProfileCompanySchema)


class AccessTokenSchema(ResponseSchema):
    token = fields.String()


class ConsoleLoginResultSchema(ProfileSchema, AccessTokenSchema):
    pass


class LoginResultSchema(ProfileSchema, AccessTokenSchema):
    refresh_token = fields.String()
