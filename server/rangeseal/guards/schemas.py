from typing import Literal

from marshmallow import fields

from rangeseal.api.fields import CalendarDate, Choice, Line, StateCode
from rangeseal.api.paging import PageQuerySchema, build_list_schema
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.certifications.schemas import CertificationDetailSchema, CertificationSchema
from rangeseal.compliance.status import RequalificationStatus
from rangeseal.guards.search import GuardStatusFilter
from rangeseal.licenses.schemas import (
    LicenseDetailSchema,
    ManagedLicenseSchema,
    validate_firearm_types,
)
from rangeseal.records.format import FirearmType

GuardSort = Literal[
    "name",
    "-name",
    "employeeNo",
    "-employeeNo",
    "requalDue",
    "-requalDue",
    "licenseExpiry",
    "-licenseExpiry",
]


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
    certifications = fields.List(
        fields.Nested(CertificationSchema),
        metadata={"description": "The latest two passes of each state and firearm type."},
    )
    last_firearms = fields.List(fields.Nested(LastFirearmSchema))


GuardListSchema = build_list_schema(GuardSchema)


class GuardSummarySchema(ResponseSchema):
    id = fields.String()
    full_name = fields.String()
    employee_no = fields.String()
    hired_on = fields.Date(allow_none=True)
    deactivated_on = fields.Date(allow_none=True)
    requal_due = fields.Date(
        allow_none=True, metadata={"description": "Null while a pass is missing."}
    )
    requalification_status = Choice(RequalificationStatus)
    has_expired_license = fields.Boolean()
    earliest_license_expiry = fields.Date(allow_none=True)
    licenses = fields.List(fields.Nested(ManagedLicenseSchema))


GuardSummaryListSchema = build_list_schema(GuardSummarySchema)


class RequirementSchema(ResponseSchema):
    state = fields.String()
    firearm_type = Choice(FirearmType)
    status = Choice(RequalificationStatus)
    certification = fields.Nested(CertificationDetailSchema, allow_none=True)


class GuardDetailSchema(GuardSummarySchema):
    licenses = fields.List(fields.Nested(LicenseDetailSchema))
    requirements = fields.List(fields.Nested(RequirementSchema))
    prior_qualifications = fields.List(fields.Nested(CertificationDetailSchema))


class GuardFiltersSchema(RequestSchema):
    search = Line()
    status = Choice(GuardStatusFilter, metadata={"description": "`active` by default."})
    state = StateCode()
    firearm_type = Choice(FirearmType)
    due_from = CalendarDate()
    due_to = CalendarDate()


class GuardQuerySchema(GuardFiltersSchema, PageQuerySchema):
    sort = Choice(GuardSort, load_default="name")


class GuardDraftSchema(RequestSchema):
    full_name = Line(required=True)
    employee_no = Line(required=True)
    hired_on = CalendarDate(load_default=None)


class NewGuardSchema(GuardDraftSchema):
    license_state = StateCode(required=True)
    license_no = Line(load_default=None)
    license_expiry = CalendarDate(load_default=None)
    firearm_types = fields.List(
        Choice(FirearmType), load_default=lambda: ["handgun"], validate=validate_firearm_types
    )


class GuardDeactivationSchema(RequestSchema):
    deactivated_on = CalendarDate(metadata={"description": "Today by default."})
