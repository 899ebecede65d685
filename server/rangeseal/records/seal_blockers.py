"""The preconditions of sealing, with the phone's wording."""

from collections.abc import Iterator
from typing import NamedTuple

from rangeseal.records.format import SessionRecord, Signer
from rangeseal.records.scoring import get_hit_values
from rangeseal.records.sheets import get_sheet_key, index_counted_targets, index_sheets

# What JavaScript's `trim` removes. Python's `strip` also removes U+001C to U+001F and U+0085.
_JAVASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


class SealBlocker(NamedTuple):
    code: str
    message: str


def list_seal_blockers(record: SessionRecord) -> list[SealBlocker]:
    return [
        *_find_sheet_blockers(record),
        *_find_blank_fields(record),
        *_find_missing_signatures(record),
    ]


def _find_sheet_blockers(record: SessionRecord) -> Iterator[SealBlocker]:
    sheets = index_sheets(record.course.stages)
    if record.termination is None:
        counted_targets = index_counted_targets(record)
        superseded_ids = {
            target_id
            for interruption in record.interruptions
            for target_id in interruption.superseded_target_ids
        }
        for key, required_sheet in sheets.items():
            if key not in counted_targets:
                yield SealBlocker("target_missing", f"{required_sheet.name} not scored")
            elif counted_targets[key].id in superseded_ids:
                message = f"{required_sheet.name} needs its re-fire target"
                yield SealBlocker("refire_pending", message)

    for target in record.target_images:
        sheet = sheets.get(get_sheet_key(target))
        if sheet is None:
            message = f"Stage {target.stage_order} has a target that the course does not list"
            yield SealBlocker("sheet_unknown", message)
        elif len(target.hits) > sheet.max_hit_count or not get_hit_values(sheet.stage).issuperset(
            hit.value for hit in target.hits
        ):
            message = f"{sheet.name} has hits that the course does not allow"
            yield SealBlocker("hits_invalid", message)


def _find_blank_fields(record: SessionRecord) -> Iterator[SealBlocker]:
    if _is_blank(record.firearm.serial):
        yield SealBlocker("serial_missing", "Firearm serial missing")
    if record.termination and _is_blank(record.termination.reason):
        yield SealBlocker("termination_reason_missing", "Reason for ending early missing")
    if record.corrected_session_id and _is_blank(record.correction_reason):
        yield SealBlocker("correction_reason_missing", "Reason for the correction missing")


def _find_missing_signatures(record: SessionRecord) -> Iterator[SealBlocker]:
    required_signers: list[Signer] = ["trainer"] if record.termination else ["guard", "trainer"]
    signers = {signature.signer for signature in record.signatures}
    for signer in required_signers:
        if signer not in signers:
            yield SealBlocker("signature_missing", f"{signer.title()} signature missing")


def _is_blank(text: str | None) -> bool:
    return not (text or "").strip(_JAVASCRIPT_WHITESPACE)
