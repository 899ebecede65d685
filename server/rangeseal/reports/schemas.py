from typing import Literal

from marshmallow import fields, validate

from rangeseal.api.fields import CalendarDate, Choice, StateCode
from rangeseal.api.paging import PageQuerySchema, build_list_schema
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.compliance.status import ComplianceFilter, RequalificationStatus
from rangeseal.records.format import FirearmType

ExportFormat = Literal["csv", "pdf"]
DeadlineKind = Literal["requalification", "license_expiry"]
PeriodUnit = Literal["day", "week", "month", "year"]


class ScopeSchema(RequestSchema):
    state = StateCode()
    firearm_type = Choice(FirearmType)


class ExportOptionsSchema(RequestSchema):
    format = Choice(ExportFormat, load_default="csv")


class ComplianceScopeSchema(ScopeSchema):
    as_of = CalendarDate(metadata={"description": "Today by default."})


class ComplianceFiltersSchema(ComplianceScopeSchema):
    status = Choice(ComplianceFilter)


class ComplianceQuerySchema(ComplianceFiltersSchema, PageQuerySchema):
    pass


class ComplianceExportSchema(ComplianceFiltersSchema, ExportOptionsSchema):
    pass


class GuardRowSchema(ResponseSchema):
    guard_id = fields.String()
    full_name = fields.String()
    employee_no = fields.String()
    state = fields.String()
    license_number = fields.String(allow_none=True)


class ComplianceRowSchema(GuardRowSchema):
    """One firearm type on one license."""

    firearm_type = Choice(FirearmType)
    expires_on = fields.Date(allow_none=True)
    qualified_on = fields.Date(allow_none=True)
    requal_due = fields.Date(allow_none=True)
    is_entered_by_admin = fields.Boolean()
    requalification_status = Choice(RequalificationStatus)
    has_expired_license = fields.Boolean()


ComplianceRowListSchema = build_list_schema(ComplianceRowSchema)


class ComplianceCountsSchema(ResponseSchema):
    guard_count = fields.Integer()
    qualified_count = fields.Integer()
    due_soon_count = fields.Integer()
    overdue_count = fields.Integer()
    license_expired_count = fields.Integer()


class ComplianceGroupSchema(ComplianceCountsSchema):
    state = fields.String()
    firearm_type = Choice(FirearmType)


class ComplianceSummarySchema(ResponseSchema):
    total = fields.Nested(ComplianceCountsSchema)
    groups = fields.List(fields.Nested(ComplianceGroupSchema))


class UpcomingFiltersSchema(ScopeSchema):
    day_count = fields.Integer(load_default=90, validate=validate.Range(1, 730))
    kind = Choice(DeadlineKind)


class UpcomingQuerySchema(UpcomingFiltersSchema, PageQuerySchema):
    pass


class UpcomingExportSchema(UpcomingFiltersSchema, ExportOptionsSchema):
    pass


class DeadlineSchema(GuardRowSchema):
    kind = Choice(DeadlineKind)
    due_on = fields.Date()
    firearm_type = Choice(FirearmType, allow_none=True)


DeadlineListSchema = build_list_schema(DeadlineSchema)


class ResultsFiltersSchema(ScopeSchema):
    from_date = CalendarDate(metadata={"description": "By default, 12 calendar months are shown."})
    to_date = CalendarDate(metadata={"description": "Today by default."})


class ResultsExportSchema(ResultsFiltersSchema, ExportOptionsSchema):
    pass


class ResultCountsSchema(ResponseSchema):
    pass_count = fields.Integer()
    fail_count = fields.Integer()
    pass_percent = fields.Float(allow_none=True)
    average_percent = fields.Float(
        allow_none=True, metadata={"description": "The mean score of the completed sessions."}
    )


class ResultGroupSchema(ResponseSchema):
    id = fields.String()
    name = fields.String()
    counts = fields.Nested(ResultCountsSchema)


class ResultPeriodSchema(ResponseSchema):
    starts_on = fields.Date()
    label = fields.String()
    counts = fields.Nested(ResultCountsSchema)


class ResultsReportSchema(ResponseSchema):
    from_date = fields.Date()
    to_date = fields.Date()
    total = fields.Nested(ResultCountsSchema)
    period_unit = Choice(PeriodUnit)
    periods = fields.List(fields.Nested(ResultPeriodSchema))
    courses = fields.List(fields.Nested(ResultGroupSchema))
    instructors = fields.List(fields.Nested(ResultGroupSchema))
