from typing import Any

import msgspec

from rangeseal.api.errors import FieldError
from rangeseal.courses.schemas import CourseDraftSchema
from rangeseal.records.format import Stage
from rangeseal.records.scoring import compute_max_score


def build_snapshot(draft: dict[str, Any], course_id: str, version: int) -> dict[str, object]:
    """Return the JSON of the `CourseSnapshot` for a loaded `CourseDraftSchema`."""
    snapshot = CourseDraftSchema().dump(draft)
    for order, stage in enumerate(snapshot["stages"], start=1):
        stage["order"] = order
        stage.setdefault("targetSheets", [{"label": "Target", "maxHitCount": stage["rounds"]}])
    max_score = compute_max_score(msgspec.convert(snapshot["stages"], list[Stage]))
    if max_score == 0:
        raise FieldError("stages", "The course has no points to score.")
    return {**snapshot, "id": course_id, "version": version, "maxScore": max_score}
