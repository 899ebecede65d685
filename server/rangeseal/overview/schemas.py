from marshmallow import fields

from rangeseal.api.schemas import ResponseSchema
from rangeseal.guards.schemas import GuardSummarySchema


class DueMonthSchema(ResponseSchema):
    starts_on = fields.Date(metadata={"description": "Today, for the current month."})
    ends_on = fields.Date()
    guard_count = fields.Integer()


class UrgentGuardSchema(GuardSummarySchema):
    last_failed_on = fields.Date(
        allow_none=True, metadata={"description": "Set when the guard's latest record is a fail."}
    )


class OverviewSchema(ResponseSchema):
    today = fields.Date()
    has_guard = fields.Boolean()
    has_course = fields.Boolean()
    has_instructor = fields.Boolean()
    active_guard_count = fields.Integer()
    qualified_count = fields.Integer()
    due_soon_count = fields.Integer()
    overdue_count = fields.Integer()
    never_qualified_count = fields.Integer()
    next_due_date = fields.Date(allow_none=True)
    oldest_missed_due_date = fields.Date(allow_none=True)
    expiring_license_count = fields.Integer()
    expired_license_count = fields.Integer()
    due_months = fields.List(fields.Nested(DueMonthSchema))
    urgent_guards = fields.List(fields.Nested(UrgentGuardSchema))
