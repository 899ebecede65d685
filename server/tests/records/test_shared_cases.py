from datetime import date, datetime

import msgspec
import pytest

from rangeseal.clock import add_months, get_local_date
from rangeseal.records.format import SessionRecord
from rangeseal.records.scoring import compute_outcome
from rangeseal.records.seal import compute_qualification_dates, hash_bytes, serialize_record
from rangeseal.records.seal_blockers import list_seal_blockers
from tests.support.cases import load_cases
from tests.support.records import build_target

SEALED = load_cases("sealed-record")


def parse_record(**changes):
    return msgspec.convert({**SEALED["record"], **changes}, SessionRecord)


def test_a_record_sealed_in_typescript_has_the_same_hash():
    assert hash_bytes(serialize_record(parse_record())) == SEALED["sealHash"]


def test_a_record_sealed_in_typescript_has_the_same_outcome():
    record = parse_record()

    assert compute_outcome(record) == (record.total_score, record.percent, record.result)


def test_a_record_sealed_in_typescript_has_the_same_qualification_date():
    record = parse_record()

    assert compute_qualification_dates(record) == {record.qualified_on}


@pytest.mark.parametrize("case", load_cases("result"))
def test_percent_and_result(case):
    limits = {"maxScore": case["maxScore"], "passPercent": case["passPercent"]}
    record = parse_record(
        course={**SEALED["record"]["course"], **limits},
        targetImages=[build_target(1, [case["totalScore"]], SEALED["record"]["startedAt"])],
    )

    assert compute_outcome(record) == (case["totalScore"], case["percent"], case["result"])


@pytest.mark.parametrize("case", load_cases("due-date"))
def test_due_date(case):
    due_date = add_months(date.fromisoformat(case["qualifiedOn"]), case["requalMonths"])

    assert due_date.isoformat() == case["requalDue"]


@pytest.mark.parametrize("case", load_cases("local-date"), ids=lambda case: case["name"])
def test_local_date(case):
    local_date = get_local_date(datetime.fromisoformat(case["timestamp"]), case["timeZone"])

    assert local_date.isoformat() == case["date"]


@pytest.mark.parametrize("case", load_cases("seal-blockers"), ids=lambda case: case["name"])
def test_seal_blockers(case):
    targets, signatures = SEALED["record"]["targetImages"], SEALED["record"]["signatures"]
    children = {
        "targetImages": [targets[index] for index in case["targetIndexes"]],
        "signatures": [entry for entry in signatures if entry["signer"] in case["signers"]],
    }

    blockers = list_seal_blockers(parse_record(**children | case["changes"]))

    assert [blocker.code for blocker in blockers] == case["blockerCodes"]
