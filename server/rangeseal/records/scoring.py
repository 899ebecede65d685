"""Scores, percent and result."""

from typing import NamedTuple

from rangeseal.records.format import SessionRecord, SessionResult, Stage, TargetImage
from rangeseal.records.sheets import index_counted_targets


class Outcome(NamedTuple):
    total_score: int
    percent: float
    result: SessionResult


def get_hit_values(stage: Stage) -> set[int]:
    return {*stage.ring_values, stage.silhouette_value, 0}


def sum_hit_values(target: TargetImage) -> int:
    return sum(hit.value for hit in target.hits)


def compute_max_score(stages: list[Stage]) -> int:
    return sum(
        sheet.max_hit_count * max(get_hit_values(stage))
        for stage in stages
        for sheet in stage.target_sheets
    )


def compute_percent(total_score: int, max_score: int) -> float:
    """Round half up to one decimal in integer arithmetic; `round` would round half to even."""
    return (total_score * 2000 + max_score) // (max_score * 2) / 10


def compute_outcome(record: SessionRecord) -> Outcome:
    total_score = sum(sum_hit_values(target) for target in index_counted_targets(record).values())
    percent = compute_percent(total_score, record.course.max_score)
    is_pass = record.termination is None and percent >= record.course.pass_percent
    return Outcome(total_score, percent, "pass" if is_pass else "fail")
