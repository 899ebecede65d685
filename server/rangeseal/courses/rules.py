"""The rules that make a course possible to shoot, score and seal."""

from collections.abc import Iterator
from itertools import pairwise

import msgspec

from rangeseal.formatting import format_count
from rangeseal.records.format import CourseSnapshot, Stage

SILHOUETTE_RING_COUNT = 5
# A record holds the course and every hit, and must fit the phone's 1 MB storage value.
MAX_HIT_COUNT = 1000
MAX_COURSE_BYTES = 200_000

Violation = tuple[str, str]
"""A dotted field path, and a message for the admin."""


def find_violations(course: CourseSnapshot) -> Iterator[Violation]:
    unscored_round_count = 0
    for index, stage in enumerate(course.stages):
        unscored_round_count += stage.rounds
        violations = [*_check_strings(stage)]
        if stage.target_sheets:
            violations += _check_values(course, stage)
            violations += _check_sheets(course, stage, unscored_round_count)
            unscored_round_count = 0
        elif stage is course.stages[-1]:
            violations.append(("targetSheets", "The last stage needs a target to score."))
        yield from ((f"stages.{index}.{path}", message) for path, message in violations)

    sheets = [sheet for stage in course.stages for sheet in stage.target_sheets]
    if sum(sheet.max_hit_count for sheet in sheets) > MAX_HIT_COUNT:
        yield "stages", f"A course can score at most {MAX_HIT_COUNT:,} hits."
    if len(msgspec.json.encode(course)) > MAX_COURSE_BYTES:
        yield "stages", "The course has too much text. Shorten the instructions and commands."


def _check_strings(stage: Stage) -> Iterator[Violation]:
    round_count = sum(string.round_count * string.repeat_count for string in stage.timed_strings)
    if stage.timed_strings and round_count != stage.rounds:
        yield "rounds", f"The strings add up to {format_count(round_count, 'round')}."


def _check_values(course: CourseSnapshot, stage: Stage) -> Iterator[Violation]:
    is_silhouette = course.target_type == "silhouette"
    if stage.ring_values[0] == 0:
        yield "ringValues", "The center ring must be worth at least 1 point."
    elif any(inner < outer for inner, outer in pairwise(stage.ring_values)):
        yield "ringValues", "A ring can’t be worth more than the ring inside it."
    if is_silhouette and len(stage.ring_values) > SILHOUETTE_RING_COUNT:
        yield "ringValues", f"A silhouette has only {SILHOUETTE_RING_COUNT} rings."
    if not is_silhouette and stage.silhouette_value > 0:
        yield "silhouetteValue", "A bullseye has no figure to score."
    elif stage.silhouette_value > stage.ring_values[-1]:
        yield "silhouetteValue", "The figure can’t be worth more than the outer ring."


def _check_sheets(course: CourseSnapshot, stage: Stage, round_count: int) -> Iterator[Violation]:
    """`round_count` counts the rounds fired since the previous sheets were scored."""
    labels = [sheet.label.casefold() for sheet in stage.target_sheets]
    for index, label in enumerate(labels):
        if label in labels[:index]:
            yield f"targetSheets.{index}.label", "Give each target its own name."

    hit_count = sum(sheet.max_hit_count for sheet in stage.target_sheets)
    # One shell of buckshot makes several hits.
    if hit_count < round_count or (hit_count > round_count and course.firearm_type != "shotgun"):
        rounds, hits = format_count(round_count, "round"), format_count(hit_count, "hit")
        yield "targetSheets", f"The targets take {hits}, but the guard fires {rounds} at them."
