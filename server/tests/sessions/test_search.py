from datetime import timedelta

import pytest

from rangeseal.clock import format_timestamp, get_now
from tests.support.records import build_correction, seal_record


def list_values(client, key="id", **query):
    response = client.get("/sessions", query_string=query)
    return [summary[key] for summary in response.json["items"]]


def test_records_are_listed_newest_first(company, admin):
    for day in ("2026-02-01", "2026-03-01", "2026-01-01"):
        company.add_record(on=day)

    assert list_values(admin, "qualifiedOn") == ["2026-03-01", "2026-02-01", "2026-01-01"]


def test_a_page_carries_the_count_of_all_matches(company, admin):
    oldest, *_ = (company.add_record(on=f"2026-01-0{day}") for day in (1, 2, 3))

    page = admin.get("/sessions?page=2&pageSize=2").json

    assert ([item["id"] for item in page["items"]], page["totalCount"]) == ([oldest["id"]], 3)


def test_an_instructor_sees_no_colleagues_record(company, instructor):
    record = company.add_record()
    colleague = company.add_user("instructor")

    assert (
        list_values(colleague) == list_values(colleague, instructorId=instructor.user["id"]) == []
    )
    assert colleague.get(f"/sessions/{record['id']}").status_code == 404


@pytest.mark.parametrize("path", ["/sessions", "/roster", "/courses", "/licenses"])
def test_lists_hold_nothing_of_another_company(company, other_company, path):
    company.add_record()

    assert other_company.admin.get(path).json == {"items": [], "totalCount": 0}


@pytest.mark.parametrize("owner", ["guard", "course", "instructor"])
def test_filter_by_owner(company, admin, owner):
    company.add_record()
    record = company.add_record(instructor=company.add_user("instructor"))

    assert list_values(admin, **{f"{owner}Id": record[owner]["id"]}) == [record["id"]]


def test_filter_by_several_ids(company, admin):
    _, *ids = (company.add_record()["id"] for _ in range(3))

    assert sorted(list_values(admin, id=ids)) == sorted(ids)


def test_filter_by_result(company, admin):
    company.add_record()
    failed = company.add_record(is_pass=False)

    assert list_values(admin, result="fail") == [failed["id"]]


def test_filter_by_status(company, admin):
    company.add_record()
    voided = company.add_record()
    admin.post(f"/sessions/{voided['id']}/void", json={"reason": "Duplicate"})

    assert list_values(admin, status="voided") == [voided["id"]]


def test_filter_by_correction(company, admin, instructor):
    original = company.add_record()
    correction = build_correction(original)
    instructor.upload_record(correction)

    assert list_values(admin, isCorrected=True) == [original["id"]]
    assert list_values(admin, isCorrected=False) == [correction["id"]]


def test_date_filters_include_both_ends(company, admin):
    for day in (1, 2, 3, 4):
        company.add_record(on=f"2026-01-0{day}")

    dates = list_values(admin, "qualifiedOn", fromDate="2026-01-02", toDate="2026-01-03")

    assert dates == ["2026-01-03", "2026-01-02"]


@pytest.mark.parametrize("search", ["nguyen", "o’brien NGUYỄN", "x-77", "sn900"])
def test_search_matches_name_number_and_serial_in_any_spelling(company, admin, search):
    company.add_record()
    guard = company.add_guard(fullName="Nguyễn O'Brien", employeeNo="X-77")
    firearm = {"make": "Glock", "model": "17", "serial": "SN9001", "caliber": "9mm"}
    record = company.add_record(guard, firearm=firearm)

    assert list_values(admin, search=search) == [record["id"]]


@pytest.mark.parametrize("search", ["%", "_"])
def test_search_has_no_wildcards(company, admin, search):
    company.add_record()

    assert list_values(admin, search=search) == []


@pytest.mark.parametrize("length", [8, 20, 64])
def test_search_finds_a_hash_as_typed_from_a_printout(company, admin, length):
    company.add_record()
    record = company.add_record()
    prefix = seal_record(record)["sealHash"][:length].upper()
    typed_hash = " ".join(prefix[start : start + 8] for start in range(0, length, 8))

    assert list_values(admin, search=typed_hash) == [record["id"]]


def test_attempts_count_runs_of_one_guard_course_and_day(company, admin):
    guard, course = company.add_guard(), company.add_course()
    second = company.add_record(guard, course, startedAt="2026-01-15T14:50:00.000Z")
    company.add_record(guard, course, is_pass=False)
    company.add_record(guard, course, on="2026-01-14")
    company.add_record(guard=guard)
    company.add_record(course=course)

    assert list_values(admin, "attemptNumber", id=second["id"]) == [2]
    assert sorted(list_values(admin, "attemptNumber")) == [1, 1, 1, 1, 2]


def test_a_correction_is_not_another_attempt(company, admin, instructor):
    original = company.add_record()
    instructor.upload_record(build_correction(original))
    later_start = "2026-01-15T14:50:00.000Z"
    company.add_record(original["guard"], original["course"], startedAt=later_start)

    assert sorted(list_values(admin, "attemptNumber")) == [1, 1, 2]


@pytest.mark.parametrize(("seconds_ahead", "is_flagged"), [(5, False), (600, True)])
def test_a_seal_dated_after_its_receipt_is_flagged(company, admin, seconds_ahead, is_flagged):
    company.add_record(sealedAt=format_timestamp(get_now() + timedelta(seconds=seconds_ahead)))

    assert list_values(admin, "isClockAhead") == [is_flagged]
