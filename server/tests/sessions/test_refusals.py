import pytest
from sqlalchemy import delete

from rangeseal.files.models import StoredFile
from tests.support.builders import build_stage_draft
from tests.support.records import build_target, list_file_hashes, seal_record
from tests.support.storage import execute_statement, get_stored_path

SHOT_AT = "2026-01-15T15:00:00.000Z"


def get_refusal_code(response):
    assert response.status_code == 422, response.json
    return response.json["code"]


def test_a_wrong_seal_is_refused(company, instructor):
    sealed = seal_record(company.build_record())
    sealed["record"]["location"] = "Elsewhere"

    assert get_refusal_code(instructor.post("/sessions", json=sealed)) == "seal_mismatch"


def test_a_stored_hash_with_altered_content_is_not_a_duplicate(company, instructor):
    sealed = seal_record(company.add_record())
    sealed["record"]["location"] = "Elsewhere"

    assert get_refusal_code(instructor.post("/sessions", json=sealed)) == "seal_mismatch"


@pytest.mark.parametrize("claim", [{"totalScore": 210}, {"percent": 70}, {"result": "pass"}])
def test_an_outcome_that_does_not_recompute_is_refused(company, instructor, claim):
    record = company.build_record(is_pass=False, **claim)

    assert get_refusal_code(instructor.upload_record(record)) == "score_mismatch"


def test_a_target_score_that_is_not_the_sum_of_its_hits_is_refused(company, instructor):
    record = company.build_record()
    record["targetImages"][0]["score"] -= 1

    assert instructor.upload_record(record).status_code == 422


def test_a_qualification_date_unlike_the_photos_is_refused(company, instructor):
    record = company.build_record(qualifiedOn="2026-01-16")

    assert get_refusal_code(instructor.upload_record(record)) == "date_mismatch"


@pytest.mark.parametrize(
    ("stage_order", "hit_values"),
    [(1, [10] * 11), (1, [6]), (2, [10])],
    ids=["more hits than rounds", "a value that no ring has", "a stage that the course lacks"],
)
def test_an_impossible_target_is_refused(company, instructor, stage_order, hit_values):
    course = company.add_course(stages=[build_stage_draft()])
    record = company.build_record(course=course)
    record["targetImages"].insert(0, build_target(stage_order, hit_values, SHOT_AT))

    assert get_refusal_code(instructor.upload_record(record)) == "seal_blocked"


def test_a_refusal_names_the_failed_precondition(company, instructor):
    record = company.build_record()
    del record["signatures"][0]

    assert "Guard signature missing" in instructor.upload_record(record).json["message"]


@pytest.mark.parametrize("change", [{"passPercent": 1}, {"requalMonths": 60}, {"version": 2}])
def test_a_course_unlike_the_published_version_is_refused(company, instructor, change):
    record = company.build_record(course={**company.add_course(), **change})

    assert get_refusal_code(instructor.upload_record(record)) == "course_mismatch"


def test_another_instructors_record_is_refused(company):
    response = company.add_user("instructor").upload_record(company.build_record())

    assert get_refusal_code(response) == "wrong_instructor"


def test_missing_files_are_listed(company, instructor):
    record = company.build_record()

    response = instructor.post("/sessions", json=seal_record(record))

    assert get_refusal_code(response) == "missing_files"
    assert response.json["missingHashes"] == sorted(list_file_hashes(record))


def test_a_file_lost_from_the_disk_counts_as_missing(company, instructor):
    record = company.build_record()
    instructor.upload_files(record)
    lost_hash = record["targetImages"][0]["rawHash"]
    get_stored_path(company, lost_hash).unlink()

    response = instructor.post("/sessions", json=seal_record(record))

    assert response.json["missingHashes"] == [lost_hash]


def test_a_file_whose_upload_never_committed_counts_as_missing(company, instructor):
    record = company.build_record()
    instructor.upload_files(record)
    uncommitted_hash = record["targetImages"][0]["rawHash"]
    execute_statement(company, delete(StoredFile).filter_by(sha256=uncommitted_hash))

    response = instructor.post("/sessions", json=seal_record(record))

    assert response.json["missingHashes"] == [uncommitted_hash]


def test_a_known_id_with_another_hash_is_refused(company, instructor):
    record = {**company.add_record(), "remarks": "Changed"}

    assert get_refusal_code(instructor.upload_record(record)) == "record_conflict"


@pytest.mark.parametrize(
    "change",
    [{"formatVersion": 2}, {"status": "sealed"}, {"sealedAt": "2026-02-30T15:10:00.000Z"}],
    ids=["unknown format", "unknown key", "impossible day"],
)
def test_a_record_outside_the_format_is_refused(company, instructor, change):
    response = instructor.upload_record(company.build_record(**change))

    assert get_refusal_code(response) == "validation_failed"


def test_another_companys_guard_is_refused(company, other_company, instructor):
    record = company.build_record(guard=other_company.add_guard())

    assert get_refusal_code(instructor.upload_record(record)) == "unknown_guard"


def test_another_companys_course_is_refused(company, other_company, instructor):
    record = company.build_record(course=other_company.add_course())

    assert get_refusal_code(instructor.upload_record(record)) == "course_mismatch"


def test_another_companys_files_count_as_missing(company, other_company, instructor):
    record = company.build_record()
    other_company.instructor.upload_files(record)

    response = instructor.post("/sessions", json=seal_record(record))

    assert get_refusal_code(response) == "missing_files"


def test_another_companys_stored_record_is_not_a_duplicate(other_company, instructor):
    response = instructor.upload_record(other_company.add_record())

    assert get_refusal_code(response) == "wrong_instructor"
