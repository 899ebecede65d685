import pytest

from tests.support.companies import list_certifications
from tests.support.records import build_correction
from tests.support.roster import get_last_audit_entry


@pytest.fixture
def original(company):
    return company.add_record()


def list_certified_record_ids(client):
    return [certification["sessionId"] for certification in list_certifications(client)]


def void_record(admin, record, reason="Wrong guard"):
    return admin.post(f"/sessions/{record['id']}/void", json={"reason": reason})


def test_a_correction_and_its_original_link_to_each_other(instructor, original):
    correction = build_correction(original)
    instructor.upload_record(correction)

    stored_original = instructor.get(f"/sessions/{original['id']}").json
    stored_correction = instructor.get(f"/sessions/{correction['id']}").json

    assert stored_original["correctedBySessionId"] == correction["id"]
    assert stored_correction["correctedSessionId"] == original["id"]


def test_a_correction_supersedes_the_certification(instructor, original):
    correction = build_correction(original)

    instructor.upload_record(correction)

    assert list_certified_record_ids(instructor) == [correction["id"]]


def test_a_failing_correction_withdraws_the_certification(company, instructor, original):
    link = {"correctedSessionId": original["id"], "correctionReason": "Wrong target"}

    company.add_record(original["guard"], is_pass=False, **link)

    assert list_certifications(instructor) == []


def test_a_correction_can_move_the_pass_to_another_guard(company, instructor, original):
    guard = company.add_guard()

    company.add_record(guard, correctedSessionId=original["id"], correctionReason="Wrong lane")

    assert [entry["guardId"] for entry in list_certifications(instructor)] == [guard["id"]]


def test_a_correction_waits_for_its_original(company, instructor):
    response = instructor.upload_record(build_correction(company.build_record()))

    assert (response.status_code, response.json["code"]) == (422, "original_missing")


def test_another_companys_record_cannot_be_corrected(other_company, original):
    record = other_company.build_record(correctedSessionId=original["id"], correctionReason="Why")

    assert other_company.instructor.upload_record(record).json["code"] == "original_missing"


def test_a_second_correction_is_refused(instructor, original):
    instructor.upload_record(build_correction(original))

    response = instructor.upload_record(build_correction(original))

    assert (response.status_code, response.json["code"]) == (422, "already_corrected")


def test_a_correction_posted_twice_is_a_duplicate(instructor, original):
    correction = build_correction(original)
    instructor.upload_record(correction)

    assert instructor.upload_record(correction).status_code == 409


def test_a_record_voided_meanwhile_can_still_be_corrected(admin, instructor, original):
    correction = build_correction(original)
    void_record(admin, original)

    instructor.upload_record(correction)

    assert list_certified_record_ids(instructor) == [correction["id"]]


def test_voiding_a_correction_does_not_revive_the_original(admin, instructor, original):
    correction = build_correction(original)
    instructor.upload_record(correction)

    void_record(admin, correction)

    assert list_certifications(instructor) == []


def test_voiding_notes_who_and_why_and_leaves_the_record_unchanged(admin, instructor, original):
    void_record(admin, original, "Scored the wrong lane")

    stored = instructor.get(f"/sessions/{original['id']}").json

    assert (stored["status"], stored["record"]) == ("voided", original)
    assert (stored["voidedByName"], stored["voidReason"]) == ("Jo Mercer", "Scored the wrong lane")


def test_voiding_withdraws_the_certification(admin, original):
    void_record(admin, original)

    assert list_certifications(admin) == []


def test_voiding_is_audited(admin, original):
    void_record(admin, original)

    entry = get_last_audit_entry(admin)

    assert (entry["action"], entry["subjectId"]) == ("session.voided", original["id"])


def test_voiding_needs_a_reason(admin, original):
    assert "reason" in void_record(admin, original, "  ").json["fieldErrors"]


def test_a_record_is_voided_only_once(admin, original):
    void_record(admin, original)

    assert void_record(admin, original, "Another reason").json["code"] == "already_voided"


def test_posting_a_voided_record_again_does_not_revive_it(admin, instructor, original):
    void_record(admin, original)

    assert instructor.upload_record(original).status_code == 409
    assert list_certifications(admin) == []
