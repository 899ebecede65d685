from marshmallow import fields

from rangeseal.api.errors import ApiErrorSchema
from rangeseal.api.fields import Choice
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.files.thumbnails import ThumbnailSize


class FileReceiptSchema(ResponseSchema):
    sha256 = fields.String()


class FileDuplicateErrorSchema(ApiErrorSchema):
    sha256 = fields.String(required=True)


class ThumbnailQuerySchema(RequestSchema):
    size = Choice(ThumbnailSize, load_default="small")
