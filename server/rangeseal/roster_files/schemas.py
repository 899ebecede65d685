from flask_smorest.fields import Upload
from marshmallow import fields

from rangeseal.api.fields import Choice
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.roster_files.importer import ImportAction


class ImportOptionsSchema(RequestSchema):
    dry_run = fields.Boolean(load_default=False)
    skip_errors = fields.Boolean(
        load_default=False, metadata={"description": "Import the valid rows of a file with errors."}
    )


class RosterUploadSchema(RequestSchema):
    file = Upload(required=True)


class ImportRowSchema(ResponseSchema):
    row_number = fields.Integer()
    import_action = Choice(ImportAction)
    full_name = fields.String()
    employee_no = fields.String()
    license_state = fields.String()
    license_no = fields.String(allow_none=True)
    license_expiry = fields.Date(allow_none=True)
    hired_on = fields.Date(allow_none=True)
    qualified_on = fields.Date(allow_none=True)
    requal_due = fields.Date(allow_none=True)
    changes = fields.Dict(keys=fields.String(), values=fields.String())
    errors = fields.List(fields.String())


class ImportResultSchema(ResponseSchema):
    rows = fields.List(fields.Nested(ImportRowSchema))
    ignored_columns = fields.List(fields.String())
