from marshmallow import fields

from rangeseal.api.errors import ApiErrorSchema
from rangeseal.api.schemas import ResponseSchema


class FileReceiptSchema(ResponseSchema):
    sha256 = fields.String()


class FileDuplicateErrorSchema(ApiErrorSchema):
    sha256 = fields.String(required=True)
