from typing import Any

from flask import Response, jsonify
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import ApiError
from rangeseal.api.paging import build_cacheable_list_response
from rangeseal.api.tenancy import get_company_row
from rangeseal.auth.access import get_current_user, require_admin, require_user
from rangeseal.courses import schemas
from rangeseal.courses.models import Course, CourseVersion
from rangeseal.courses.service import (
    commit_course_change,
    get_latest_snapshot,
    publish_version,
    select_latest_versions,
)
from rangeseal.database import db

blueprint = Blueprint("courses", __name__)


@blueprint.get("/courses")
@require_user
@blueprint.response(200, schemas.CourseListSchema)
@blueprint.alt_response(304, description="The ETag still matches.")
def list_courses() -> Response:
    """Download the latest version of every course, archived ones included."""
    rows = db.session.execute(select_latest_versions(get_current_user().company_id))
    return build_cacheable_list_response(
        [{**snapshot, "isArchived": is_archived} for snapshot, is_archived in rows]
    )


@blueprint.post("/courses")
@require_admin
@blueprint.arguments(schemas.CourseDraftSchema)
@blueprint.response(201, schemas.CourseSchema)
def create_course(draft: dict[str, Any]) -> tuple[Response, int]:
    """Publish version 1 of a course."""
    course = Course(company_id=get_current_user().company_id, latest_version=0)
    db.session.add(course)
    db.session.flush()
    publish_version(course, draft)
    return _build_course_response(course), 201


@blueprint.get("/courses/<id:course_id>")
@require_admin
@blueprint.response(200, schemas.CourseHistorySchema)
def get_course_history(course_id: str) -> dict[str, object]:
    """Get every version of a course, newest first."""
    course = get_company_row(Course, course_id)
    versions = select(CourseVersion).filter_by(course_id=course.id)
    return {
        "id": course.id,
        "is_archived": course.is_archived,
        "versions": db.session.scalars(versions.order_by(CourseVersion.version.desc())).all(),
    }


@blueprint.post("/courses/<id:course_id>/versions")
@require_admin
@blueprint.arguments(schemas.CourseRevisionSchema)
@blueprint.response(201, schemas.CourseSchema)
def create_course_version(revision: dict[str, Any], course_id: str) -> tuple[Response, int]:
    """Publish the next version. 409 means that `baseVersion` is no longer the latest."""
    course = get_company_row(Course, course_id)
    message = "Another admin published a newer version while you were editing."
    conflict = ApiError(409, "version_conflict", message)
    if revision["base_version"] != course.latest_version:
        raise conflict
    try:
        publish_version(course, revision)
    except IntegrityError as error:
        raise conflict from error
    return _build_course_response(course), 201


@blueprint.patch("/courses/<id:course_id>")
@require_admin
@blueprint.arguments(schemas.CourseUpdateSchema)
@blueprint.response(200, schemas.CourseSchema)
def update_course(body: dict[str, bool], course_id: str) -> Response:
    """Archive a course, which hides it from new sessions, or restore it."""
    course = get_company_row(Course, course_id)
    if course.is_archived != body["is_archived"]:
        course.is_archived = body["is_archived"]
        commit_course_change(course, "course.archived" if course.is_archived else "course.restored")
    return _build_course_response(course)


def _build_course_response(course: Course) -> Response:
    return jsonify({**get_latest_snapshot(course), "isArchived": course.is_archived})
