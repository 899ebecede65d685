import json
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from tests.support.builders import build_stage_draft
from tests.support.companies import list_certifications
from tests.support.records import build_interruption, build_target, seal_record

SHOT_AT = "2026-01-15T15:00:00.000Z"


def test_a_stored_record_reads_back_unchanged(company, instructor):
    sealed = seal_record(company.build_record())

    receipt = instructor.upload_record(sealed["record"])
    stored = instructor.get(f"/sessions/{sealed['record']['id']}").json

    assert (receipt.status_code, receipt.json["sealHash"]) == (201, sealed["sealHash"])
    assert stored.items() >= {**sealed, "status": "sealed"}.items()


def test_a_pass_certifies_the_guard(company, instructor):
    record = company.add_record(on="2024-02-29")

    [certification] = list_certifications(instructor)

    assert (certification["sessionId"], certification["requalDue"]) == (record["id"], "2025-02-28")


def test_a_fail_certifies_nothing(company, instructor):
    company.add_record(is_pass=False)

    assert list_certifications(instructor) == []


def test_a_terminated_session_fails_whatever_its_points(company, instructor):
    company.add_record(termination={"type": "disqualified", "reason": "Unsafe draw"})

    [summary] = instructor.get("/sessions").json["items"]

    assert (summary["percent"], summary["result"]) == (100, "fail")


def test_a_second_post_answers_409_with_the_hash(company, instructor):
    sealed = seal_record(company.add_record())

    response = instructor.post("/sessions", json=sealed)

    assert (response.status_code, response.json["sealHash"]) == (409, sealed["sealHash"])


def test_five_simultaneous_posts_store_one_record_and_one_certification(app, company, instructor):
    record = company.build_record()
    instructor.upload_files(record)
    barrier = Barrier(5)

    def post_record(_index):
        headers = {"Authorization": f"Bearer {instructor.token}"}
        sealed = seal_record(record)
        barrier.wait()
        return app.test_client().post("/sessions", json=sealed, headers=headers).status_code

    with ThreadPoolExecutor(5) as executor:
        statuses = sorted(executor.map(post_record, range(5)))

    assert statuses == [201, 409, 409, 409, 409]
    assert len(list_certifications(instructor)) == 1


def test_key_order_and_number_spelling_do_not_affect_the_seal(company, instructor):
    record = company.build_record()
    instructor.upload_files(record)
    body = json.dumps(seal_record(record), indent=2).replace('"percent": 100.0', '"percent": 1E2')

    assert instructor.post("/sessions", data=body).status_code == 201


@pytest.mark.parametrize(
    "serial",
    ["Nguyễn O'Brien", "🎯" * 100, "with\0nul", "\x1f", "\x85"],
    ids=["accents", "200 UTF-16 units", "NUL", "blank only in Python", "next line"],
)
def test_any_text_that_the_phone_can_seal_is_accepted(company, admin, serial):
    firearm = {"make": serial, "model": serial, "serial": serial, "caliber": serial}

    record = company.add_record(firearm=firearm)

    assert admin.get(f"/sessions/{record['id']}").json["record"]["firearm"] == firearm
    assert admin.post(f"/sessions/{record['id']}/verification").json["status"] == "intact"


def test_a_time_zone_that_the_server_does_not_know_is_accepted(company, instructor):
    record = company.build_record(timeZone="GMT+10:00", qualifiedOn="2026-01-16")

    assert instructor.upload_record(record).status_code == 201


def test_a_record_of_a_guard_since_renamed_is_accepted(company, instructor):
    guard = {**company.add_guard(fullName="Priya Rao"), "fullName": "Priya Nair"}

    assert instructor.upload_record(company.build_record(guard)).status_code == 201


def test_only_the_last_photo_of_a_sheet_counts(company, instructor):
    first, second = build_target(1, [10] * 10, SHOT_AT), build_target(1, [7] * 10, SHOT_AT)
    company.add_record(
        course=company.add_course(stages=[build_stage_draft()]),
        targetImages=[first, second],
        interruptions=[build_interruption(refire=True, supersededTargetIds=[first["id"]])],
    )

    assert instructor.get("/sessions").json["items"][0]["totalScore"] == 70


def test_the_roster_offers_the_firearm_of_the_latest_record(company, instructor):
    guard, course = company.add_guard(), company.add_course()
    latest = company.add_record(guard, course, on="2026-03-01")
    older_firearm = {**latest["firearm"], "serial": "OLD1"}
    company.add_record(guard, course, on="2026-02-01", firearm=older_firearm)

    [listed_guard] = instructor.get("/roster").json["items"]

    assert listed_guard["lastFirearms"] == [{**latest["firearm"], "firearmType": "handgun"}]
