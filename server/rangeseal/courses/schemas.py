from marshmallow import fields, validate

from rangeseal.api.fields import Choice, ComponentReference, Line, Paragraph, StateCode
from rangeseal.api.paging import build_list_schema
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.records.format import FirearmType, TargetType


class CourseSchema(ResponseSchema):
    id = fields.String()
    version = fields.Integer()
    name = fields.String()
    state = fields.String()
    firearm_type = Choice(FirearmType)
    target_type = Choice(TargetType)
    source_citation = fields.String(allow_none=True)
    pass_percent = fields.Float()
    max_score = fields.Integer()
    requal_months = fields.Integer()
    stages = fields.List(ComponentReference("Stage"))
    is_archived = fields.Boolean()


CourseListSchema = build_list_schema(CourseSchema)


class TimedStringDraftSchema(RequestSchema):
    round_count = fields.Integer(required=True, strict=True, validate=validate.Range(1, 500))
    time_limit_sec = fields.Integer(required=True, strict=True, validate=validate.Range(1, 3600))
    repeat_count = fields.Integer(load_default=1, strict=True, validate=validate.Range(1, 100))
    instructions = Paragraph(load_default="")


class TargetSheetDraftSchema(RequestSchema):
    label = Line(required=True)
    max_hit_count = fields.Integer(required=True, strict=True, validate=validate.Range(1, 500))


class StageDraftSchema(RequestSchema):
    order = fields.Integer(strict=True, metadata={"description": "Ignored; the position counts."})
    distance_yards = fields.Float(
        required=True, validate=validate.Range(0, 1000, min_inclusive=False)
    )
    rounds = fields.Integer(required=True, strict=True, validate=validate.Range(1, 500))
    time_limit_sec = fields.Integer(
        load_default=None, strict=True, validate=validate.Range(1, 3600)
    )
    position = Line(load_default="")
    instructions = Paragraph(load_default="")
    ring_values = fields.List(
        fields.Integer(strict=True, validate=validate.Range(0, 100)),
        required=True,
        validate=validate.Length(1, 20),
    )
    silhouette_value = fields.Integer(load_default=0, strict=True, validate=validate.Range(0, 100))
    timed_strings = fields.List(fields.Nested(TimedStringDraftSchema), load_default=list)
    target_sheets = fields.List(fields.Nested(TargetSheetDraftSchema))


class CourseDraftSchema(RequestSchema):
    name = Line(required=True)
    state = StateCode(required=True)
    firearm_type = Choice(FirearmType, load_default="handgun")
    target_type = Choice(TargetType, load_default="bullseye")
    source_citation = Paragraph(load_default=None)
    pass_percent = fields.Float(required=True, validate=validate.Range(0, 100, min_inclusive=False))
    requal_months = fields.Integer(required=True, strict=True, validate=validate.Range(1, 120))
    stages = fields.List(
        fields.Nested(StageDraftSchema), required=True, validate=validate.Length(1, 50)
    )
