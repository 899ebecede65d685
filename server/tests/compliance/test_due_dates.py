import json
from pathlib import Path

import pytest

from tests.support.roster import add_license, add_prior_qualification, get_guard

CASES = json.loads((Path(__file__).parents[3] / "test-cases/requalification.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_due_date_and_status_match_the_shared_case(case, company, admin, time_machine):
    time_machine.move_to(f"{case['today']}T16:00:00+00:00")
    admin.sign_in(admin.user["email"])
    primary_license, *other_licenses = case["licenses"]
    guard = company.add_guard(
        licenseState=primary_license["state"], firearmTypes=primary_license["firearmTypes"]
    )
    for other_license in other_licenses:
        add_license(admin, guard, **other_license)
    for certification in case["certifications"]:
        add_prior_qualification(admin, guard, **certification)

    detail = get_guard(admin, guard)

    assert detail["requalDue"] == case["requalDue"]
    assert detail["requalificationStatus"] == case["status"]


def test_a_synced_pass_sets_the_due_date(company, admin):
    guard = company.add_guard()

    company.add_record(guard, on="2026-01-15")

    assert get_guard(admin, guard)["requalDue"] == "2027-01-15"


def test_a_fail_leaves_the_due_date(company, admin):
    guard = company.add_guard()
    company.add_record(guard, on="2026-01-15")

    company.add_record(guard, on="2026-03-01", is_pass=False)

    assert get_guard(admin, guard)["requalDue"] == "2027-01-15"


def test_voiding_a_pass_restores_the_previous_due_date(company, admin):
    guard = company.add_guard()
    company.add_record(guard, on="2026-01-15")
    record = company.add_record(guard, on="2026-03-01")

    admin.post(f"/sessions/{record['id']}/void", json={"reason": "Wrong guard"})

    assert get_guard(admin, guard)["requalDue"] == "2027-01-15"


def test_a_correction_that_names_another_guard_moves_the_pass(company, admin):
    named_guard, actual_guard = company.add_guard(), company.add_guard()
    original = company.add_record(named_guard)

    company.add_record(actual_guard, correctedSessionId=original["id"], correctionReason="Lane 2")

    assert get_guard(admin, named_guard)["requalDue"] is None
    assert get_guard(admin, actual_guard)["requalDue"] == "2027-01-15"


def test_today_is_the_date_in_the_company_time_zone(company, admin, time_machine):
    guard = company.add_guard()
    add_prior_qualification(admin, guard, requalDue="2027-06-01")
    time_machine.move_to("2027-06-02T02:00:00+00:00")
    admin.sign_in(admin.user["email"])

    assert get_guard(admin, guard)["requalificationStatus"] == "due_soon"
