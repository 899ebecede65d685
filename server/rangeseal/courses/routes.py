from typing import Any

from flask import Response, jsonify
from sqlalchemy import select

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.paging import build_cacheable_list_response
from rangeseal.audit.service import add_audit_entry
from rangeseal.auth.access import get_current_user, require_admin, require_user
from rangeseal.changes import notify_change
from rangeseal.courses.models import Course, CourseVersion
from rangeseal.courses.schemas import CourseDraftSchema, CourseListSchema, CourseSchema
from rangeseal.courses.service import build_snapshot
from rangeseal.database import db

blueprint = Blueprint("courses", __name__)


@blueprint.get("/courses")
@require_user
@blueprint.response(200, CourseListSchema)
@blueprint.alt_response(304, description="The ETag still matches.")
def list_courses() -> Response:
    """Download the latest version of every course, archived ones included."""
    rows = db.session.execute(
        select(CourseVersion.snapshot, Course.is_archived)
        .join(Course)
        .where(Course.company_id == get_current_user().company_id)
        .where(CourseVersion.version == Course.latest_version)
        .order_by(CourseVersion.published_at, Course.id)
    )
    return build_cacheable_list_response(
        [{**snapshot, "isArchived": is_archived} for snapshot, is_archived in rows]
    )


@blueprint.post("/courses")
@require_admin
@blueprint.arguments(CourseDraftSchema)
@blueprint.response(201, CourseSchema)
def create_course(draft: dict[str, Any]) -> tuple[Response, int]:
    """Publish version 1 of a course."""
    admin = get_current_user()
    course = Course(company_id=admin.company_id, latest_version=1)
    db.session.add(course)
    db.session.flush()
    snapshot = build_snapshot(draft, course.id, 1)
    db.session.add(
        CourseVersion(
            course_id=course.id, version=1, company_id=admin.company_id, snapshot=snapshot
        )
    )
    add_audit_entry(admin, "course.published", subject_id=course.id, subject_name=draft["name"])
    notify_change(admin.company_id, "courses")
    db.session.commit()
    return jsonify({**snapshot, "isArchived": False}), 201
