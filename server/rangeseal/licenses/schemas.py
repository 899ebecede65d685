from typing import Literal

from marshmallow import fields, validate

from rangeseal.api.fields import CalendarDate, Choice, Line, StateCode
from rangeseal.api.paging import PageQuerySchema, build_list_schema
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.companies.today import get_company_today
from rangeseal.compliance.status import LicenseStatus, get_license_status
from rangeseal.licenses.models import License
from rangeseal.records.format import FirearmType

LicenseSort = Literal["name", "-name", "state", "-state", "expiresOn", "-expiresOn"]

validate_firearm_types = validate.Length(min=1, error="Choose at least one firearm type.")


class TermFieldsSchema(ResponseSchema):
    license_number = fields.String(allow_none=True)
    expires_on = fields.Date(allow_none=True)
    firearm_types = fields.List(Choice(FirearmType))


class LicenseSchema(TermFieldsSchema):
    id = fields.String()
    guard_id = fields.String()
    state = fields.String()
    is_primary = fields.Boolean()


LicenseListSchema = build_list_schema(LicenseSchema)


class LicenseTermSchema(TermFieldsSchema):
    id = fields.Integer()
    replaced_on = fields.Date()


class ManagedLicenseSchema(LicenseSchema):
    held_since = fields.Date(allow_none=True)
    status = Choice(LicenseStatus)

    def get_attribute(self, obj: License, attr: str, default: object) -> object:
        if attr == "status":
            return get_license_status(obj.expires_on, get_company_today())
        return super().get_attribute(obj, attr, default)


class LicenseDetailSchema(ManagedLicenseSchema):
    earlier_terms = fields.List(fields.Nested(LicenseTermSchema))


class LicenseSummarySchema(ManagedLicenseSchema):
    guard_name = fields.String(attribute="guard.full_name")
    employee_no = fields.String(attribute="guard.employee_no")


LicenseSummaryListSchema = build_list_schema(LicenseSummarySchema)


class LicenseQuerySchema(PageQuerySchema):
    search = Line()
    state = StateCode()
    firearm_type = Choice(FirearmType)
    status = Choice(LicenseStatus)
    sort = Choice(LicenseSort, load_default="expiresOn")


class TermDraftSchema(RequestSchema):
    license_number = Line(load_default=None)
    expires_on = CalendarDate(load_default=None)
    firearm_types = fields.List(
        Choice(FirearmType), load_default=lambda: ["handgun"], validate=validate_firearm_types
    )


class LicenseDraftSchema(TermDraftSchema):
    state = StateCode(required=True)
    held_since = CalendarDate(load_default=None)
    is_primary = fields.Boolean(
        load_default=False, metadata={"description": "True replaces the guard's primary license."}
    )


class LicenseRenewalSchema(TermDraftSchema):
    license_number = Line(required=True)
    expires_on = CalendarDate(required=True)
    firearm_types = fields.List(Choice(FirearmType), validate=validate_firearm_types)
    renewed_on = CalendarDate(metadata={"description": "Today by default."})
