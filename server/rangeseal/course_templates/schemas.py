from marshmallow import fields

from rangeseal.api.paging import build_list_schema
from rangeseal.api.schemas import ResponseSchema
from rangeseal.courses.schemas import CourseContentSchema


class CourseTemplateSchema(ResponseSchema):
    id = fields.String()
    round_count = fields.Integer(metadata={"description": "As the source states it."})
    passing_score = fields.Integer(metadata={"description": "As the source states it."})
    notes = fields.List(fields.String())
    course = fields.Nested(CourseContentSchema)


CourseTemplateListSchema = build_list_schema(CourseTemplateSchema)
