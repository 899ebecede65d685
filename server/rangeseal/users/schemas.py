from typing import Literal

from marshmallow import fields

from rangeseal.api.fields import Choice, Email, Line, Timestamp
from rangeseal.api.paging import PageQuery, PageQuerySchema, build_list_schema
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.users.models import Role

UserStatus = Literal["active", "invited", "deactivated"]
UserSort = Literal["name", "-name", "role", "-role", "lastSyncedAt", "-lastSyncedAt"]


class UserQuery(PageQuery, total=False):
    search: str
    role: Role
    status: UserStatus
    sort: UserSort


class UserQuerySchema(PageQuerySchema):
    search = Line()
    role = Choice(Role)
    status = Choice(UserStatus)
    sort = Choice(UserSort)


class UserChangesSchema(RequestSchema):
    display_name = Line(required=True)
    instructor_cert_no = Line(load_default="")
    role = Choice(Role, required=True)


class NewUserSchema(UserChangesSchema):
    email = Email(required=True)


class InvitationSchema(ResponseSchema):
    expires_at = Timestamp()
    is_expired = fields.Boolean()
    is_sent = fields.Boolean(metadata={"description": "False while its mail is queued."})


class UserSchema(ResponseSchema):
    id = fields.String()
    email = fields.String()
    display_name = fields.String()
    instructor_cert_no = fields.String()
    role = Choice(Role)
    status = Choice(UserStatus)
    last_synced_at = Timestamp(allow_none=True)
    invitation = fields.Nested(InvitationSchema, allow_none=True)


UserListSchema = build_list_schema(UserSchema)


class PreferencesSchema(ResponseSchema):
    receives_digest = fields.Boolean()
