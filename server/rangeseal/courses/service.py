"""Publishes course versions."""

from collections import defaultdict
from typing import Any

import msgspec
from sqlalchemy import Select, select

from rangeseal.api.errors import ApiError
from rangeseal.audit.actions import AuditAction
from rangeseal.audit.service import add_audit_entry
from rangeseal.auth.access import get_current_user
from rangeseal.changes import notify_change
from rangeseal.courses.models import Course, CourseVersion
from rangeseal.courses.rules import find_violations
from rangeseal.courses.schemas import CourseDraftSchema
from rangeseal.database import db
from rangeseal.records.format import CourseSnapshot, Stage
from rangeseal.records.scoring import compute_max_score


def build_snapshot(draft: dict[str, Any], course_id: str, version: int) -> dict[str, object]:
    """Return the JSON of the `CourseSnapshot` for a loaded `CourseDraftSchema`, or raise 422."""
    snapshot = CourseDraftSchema().dump(draft)
    for order, stage in enumerate(snapshot["stages"], start=1):
        stage["order"] = order
        stage.setdefault("targetSheets", [{"label": "Target", "maxHitCount": stage["rounds"]}])
    max_score = compute_max_score(msgspec.convert(snapshot["stages"], list[Stage]))
    # A `max_score` of 0 is not a valid snapshot; `find_violations` then names the cause.
    snapshot |= {"id": course_id, "version": version, "maxScore": max_score or 1}

    field_errors = defaultdict(list)
    for path, message in find_violations(msgspec.convert(snapshot, CourseSnapshot)):
        field_errors[path].append(message)
    if field_errors:
        message = "This course can’t be shot and scored as written."
        raise ApiError(422, "validation_failed", message, {"fieldErrors": field_errors})
    return dict(snapshot)


def select_latest_versions(company_id: str) -> Select[dict[str, Any], bool]:
    """Select each course's `snapshot` and `is_archived`, the most recently published last."""
    return (
        select(CourseVersion.snapshot, Course.is_archived)
        .join(Course)
        .where(Course.company_id == company_id, CourseVersion.version == Course.latest_version)
        .order_by(CourseVersion.published_at, Course.id)
    )


def get_latest_snapshot(course: Course) -> dict[str, object]:
    return db.session.get_one(CourseVersion, (course.id, course.latest_version)).snapshot


def publish_version(course: Course, draft: dict[str, Any]) -> None:
    """Commit `draft` as the version after `course.latest_version`."""
    version = course.latest_version + 1
    snapshot = build_snapshot(draft, course.id, version)
    course.latest_version = version
    db.session.add(
        CourseVersion(
            course_id=course.id, version=version, company_id=course.company_id, snapshot=snapshot
        )
    )
    commit_course_change(course, "course.published")


def commit_course_change(course: Course, action: AuditAction) -> None:
    add_audit_entry(
        get_current_user(),
        action,
        subject_id=course.id,
        subject_name=str(get_latest_snapshot(course)["name"]),
        details={"Version": str(course.latest_version)},
    )
    notify_change(course.company_id, "courses")
    db.session.commit()
