import pytest

from rangeseal.database import db
from rangeseal.guards.models import ErasedGuard, Guard
from rangeseal.sessions.erasure import erase_guard_sessions
from tests.support.records import build_correction, list_file_hashes, seal_record
from tests.support.storage import get_stored_path


@pytest.fixture
def record(company):
    return company.add_record()


def erase_guard(company, record):
    with company.app.app_context():
        guard = db.session.get_one(Guard, record["guard"]["id"])
        erase_guard_sessions(guard)
        db.session.delete(guard)
        db.session.add(ErasedGuard(id=guard.id, company_id=company.id))
        db.session.commit()


def test_an_erased_record_is_listed_without_details(company, instructor, record):
    erase_guard(company, record)

    [summary] = instructor.get("/sessions").json["items"]

    assert (summary["status"], summary["sealHash"]) == ("erased", seal_record(record)["sealHash"])
    assert summary["guardName"] is summary["percent"] is None


def test_an_erased_record_answers_410(company, instructor, record):
    erase_guard(company, record)

    assert instructor.get(f"/sessions/{record['id']}").status_code == 410


def test_a_late_record_of_an_erased_guard_answers_410(company, instructor, record):
    late_record = company.build_record(record["guard"])
    erase_guard(company, record)

    response = instructor.upload_record(late_record)

    assert (response.status_code, response.json["code"]) == (410, "guard_erased")


def test_the_files_of_a_late_record_are_deleted(company, instructor, record):
    late_record = company.build_record(record["guard"])
    erase_guard(company, record)

    instructor.upload_record(late_record)

    assert not any(
        get_stored_path(company, sha256).exists() for sha256 in list_file_hashes(late_record)
    )


def test_erasure_deletes_files_and_thumbnails(app, company, admin, record):
    admin.get(f"/files/{record['targetImages'][0]['rawHash']}/thumbnail")

    erase_guard(company, record)

    names = [path.name[:64] for path in app.config["DATA_DIRECTORY"].rglob("*")]
    assert set(names).isdisjoint(list_file_hashes(record))


def test_erasure_keeps_files_that_another_guards_record_shares(company, admin, instructor, record):
    correction = build_correction(record, guard=company.build_record()["guard"])
    instructor.upload_record(correction)

    erase_guard(company, record)

    assert admin.post(f"/sessions/{correction['id']}/verification").json["status"] == "intact"
