"""State courses that ship with the server. Each file in `data/` lists one state's templates."""

import json
from pathlib import Path

from flask import Response, jsonify

from rangeseal.api.blueprint import Blueprint
from rangeseal.auth.access import require_admin
from rangeseal.course_templates.schemas import CourseTemplateListSchema

DATA_DIRECTORY = Path(__file__).parent / "data"

blueprint = Blueprint("course_templates", __name__)


def load_templates() -> list[object]:
    paths = sorted(DATA_DIRECTORY.glob("*.json"))
    return [template for path in paths for template in json.loads(path.read_bytes())]


@blueprint.get("/course-templates")
@require_admin
@blueprint.response(200, CourseTemplateListSchema)
def list_course_templates() -> Response:
    """List the templates. `POST /courses` takes a template's `course` as it is."""
    templates = load_templates()
    return jsonify({"items": templates, "totalCount": len(templates)})
