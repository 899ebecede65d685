from marshmallow import fields, validate

from rangeseal.api.fields import Choice, ComponentReference, Line, Paragraph, StateCode, Timestamp
from rangeseal.api.paging import build_list_schema
from rangeseal.api.schemas import RequestSchema, ResponseSchema
from rangeseal.records.format import FirearmType, TargetType


def _build_range(minimum: float, maximum: float) -> validate.Range:
    return validate.Range(minimum, maximum, error="Use {min} to {max}.")


def _build_length(minimum: int, maximum: int, noun: str) -> validate.Length:
    return validate.Length(minimum, maximum, error=f"Use {minimum} to {maximum} {noun}.")


class CourseContentSchema(ResponseSchema):
    name = fields.String()
    state = fields.String()
    firearm_type = Choice(FirearmType)
    target_type = Choice(TargetType)
    source_citation = fields.String(allow_none=True)
    pass_percent = fields.Float()
    max_score = fields.Integer()
    requal_months = fields.Integer()
    stages = fields.List(ComponentReference("Stage"))


class CourseSchema(CourseContentSchema):
    id = fields.String()
    version = fields.Integer()
    is_archived = fields.Boolean()


CourseListSchema = build_list_schema(CourseSchema)


class CourseVersionSchema(ResponseSchema):
    snapshot = ComponentReference("CourseSnapshot")
    published_at = Timestamp()


class CourseHistorySchema(ResponseSchema):
    id = fields.String()
    is_archived = fields.Boolean()
    versions = fields.List(fields.Nested(CourseVersionSchema))


class CourseUpdateSchema(RequestSchema):
    is_archived = fields.Boolean(required=True)


class TimedStringDraftSchema(RequestSchema):
    round_count = fields.Integer(required=True, strict=True, validate=_build_range(1, 500))
    time_limit_sec = fields.Integer(required=True, strict=True, validate=_build_range(1, 3600))
    repeat_count = fields.Integer(load_default=1, strict=True, validate=_build_range(1, 100))
    instructions = Paragraph(load_default="")


class TargetSheetDraftSchema(RequestSchema):
    label = Line(required=True)
    max_hit_count = fields.Integer(required=True, strict=True, validate=_build_range(1, 500))


class StageDraftSchema(RequestSchema):
    order = fields.Integer(strict=True, metadata={"description": "Ignored; the position counts."})
    distance_yards = fields.Float(
        required=True, validate=validate.Range(0.33, 1000, error="Use 1 foot to 1,000 yards.")
    )
    rounds = fields.Integer(required=True, strict=True, validate=_build_range(1, 500))
    time_limit_sec = fields.Integer(load_default=None, strict=True, validate=_build_range(1, 3600))
    position = Line(load_default="")
    instructions = Paragraph(load_default="")
    ring_values = fields.List(
        fields.Integer(strict=True, validate=_build_range(0, 100)),
        required=True,
        validate=_build_length(1, 20, "rings"),
    )
    silhouette_value = fields.Integer(load_default=0, strict=True, validate=_build_range(0, 100))
    timed_strings = fields.List(
        fields.Nested(TimedStringDraftSchema),
        load_default=list,
        validate=_build_length(0, 50, "strings"),
    )
    target_sheets = fields.List(
        fields.Nested(TargetSheetDraftSchema),
        validate=_build_length(0, 6, "targets"),
        metadata={"description": "By default, one sheet that takes the stage's rounds."},
    )


class CourseDraftSchema(RequestSchema):
    name = Line(required=True)
    state = StateCode(required=True)
    firearm_type = Choice(FirearmType, load_default="handgun")
    target_type = Choice(TargetType, load_default="bullseye")
    source_citation = Paragraph(load_default=None)
    pass_percent = fields.Float(required=True, validate=_build_range(0.1, 100))
    max_score = fields.Integer(metadata={"description": "Ignored; it is computed."})
    requal_months = fields.Integer(required=True, strict=True, validate=_build_range(1, 120))
    stages = fields.List(
        fields.Nested(StageDraftSchema), required=True, validate=_build_length(1, 50, "stages")
    )


class CourseRevisionSchema(CourseDraftSchema):
    base_version = fields.Integer(required=True, strict=True)
