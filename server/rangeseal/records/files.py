"""The files that a record references."""

from rangeseal.records.format import SessionRecord
from rangeseal.records.sheets import get_sheet_key, index_sheets


def index_file_labels(record: SessionRecord) -> dict[str, str]:
    """Return a label for a reader, such as "Stage 2 raw photo", by file hash."""
    sheets = index_sheets(record.course.stages)
    labels: dict[str, str] = {}
    for target in record.target_images:
        sheet_name = sheets[get_sheet_key(target)].name
        labels.setdefault(target.raw_hash, f"{sheet_name} raw photo")
        labels.setdefault(target.annotated_hash, f"{sheet_name} scored image")
    for interruption in record.interruptions:
        if interruption.photo_hash:
            label = f"Stage {interruption.stage_order} interruption photo"
            labels.setdefault(interruption.photo_hash, label)
    for signature in record.signatures:
        labels.setdefault(signature.png_hash, f"{signature.signer.title()} signature")
    return labels
