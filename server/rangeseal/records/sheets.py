"""The sheets that a course requires, and the photo that counts for each."""

from dataclasses import dataclass

from rangeseal.records.format import SessionRecord, Stage, TargetImage

SheetKey = tuple[int, int]
"""A sheet's `stageOrder` and `sheetIndex`."""


@dataclass(frozen=True)
class CourseSheet:
    stage: Stage
    name: str
    max_hit_count: int


def get_sheet_key(target: TargetImage) -> SheetKey:
    return target.stage_order, target.sheet_index


def index_sheets(stages: list[Stage]) -> dict[SheetKey, CourseSheet]:
    """Return the sheets in course order, named like "Stage 2" or "Stages 1-6, right target"."""
    sheets = {}
    first_order = 1
    for stage in stages:
        stage_range = (
            f"Stage {stage.order}"
            if first_order == stage.order
            else f"Stages {first_order}–{stage.order}"
        )
        has_several_sheets = len(stage.target_sheets) > 1
        for sheet_index, sheet in enumerate(stage.target_sheets):
            name = f"{stage_range}, {sheet.label.lower()}" if has_several_sheets else stage_range
            sheets[stage.order, sheet_index] = CourseSheet(stage, name, sheet.max_hit_count)
            first_order = stage.order + 1
    return sheets


def index_counted_targets(record: SessionRecord) -> dict[SheetKey, TargetImage]:
    """Return the last photo of each sheet, in creation order."""
    return {get_sheet_key(target): target for target in record.target_images}
