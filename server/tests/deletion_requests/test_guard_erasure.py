import subprocess

import pytest
from sqlalchemy import select, text

from rangeseal.database import Model, db
from rangeseal.deletion_requests.tasks import compact_after_erasures
from tests.support.accounts import update_company
from tests.support.deletion import (
    approve_guard_erasure,
    approve_request,
    decline_request,
    file_guard_request,
)
from tests.support.records import IMAGES_BY_HASH, build_correction, list_file_hashes, seal_record

FULL_NAME = "Zoë Quackenbush"
EMPLOYEE_NO = "EMP-774411"
LICENSE_NO = "G 99887766"
SERIAL = "SER-550044"


@pytest.fixture
def guard(company, admin):
    update_company(admin, retentionMonths=0)
    return company.add_guard(fullName=FULL_NAME, employeeNo=EMPLOYEE_NO, licenseNo=LICENSE_NO)


@pytest.fixture
def record(company, admin, instructor, guard):
    """A record that was viewed, exported, corrected and voided."""
    firearm = {"make": "Glock", "model": "17", "serial": SERIAL, "caliber": "9mm"}
    record = company.add_record(guard, firearm=firearm)
    for sha256 in list_file_hashes(record):
        assert admin.get(f"/files/{sha256}/thumbnail").status_code == 200
    admin.post(f"/sessions/{record['id']}/pdf-exports")
    correction = build_correction(record)
    assert instructor.upload_record(correction).status_code == 201
    admin.post(f"/sessions/{correction['id']}/void", json={"reason": f"{FULL_NAME} disputes it."})
    return record


def read_all_storage(app):
    """Return every file name and byte in the data directory, and every row of every table."""
    # Closing a database file in this process would release the POSIX locks of its connections.
    archive = subprocess.check_output(["tar", "-cf", "-", "-C", app.config["DATA_DIRECTORY"], "."])
    with app.app_context():
        rows = [db.session.execute(select(table)).all() for table in Model.metadata.sorted_tables]
    row_text = repr([tuple(row) for table_rows in rows for row in table_rows])
    return row_text.encode() + archive


def find_traces(app, record):
    storage = read_all_storage(app)
    texts = ["quackenbush", EMPLOYEE_NO, LICENSE_NO, SERIAL, *list_file_hashes(record)]
    lowercase_storage = storage.lower()
    return [
        *(text for text in texts if text.lower().encode() in lowercase_storage),
        *(sha256 for sha256 in list_file_hashes(record) if IMAGES_BY_HASH[sha256] in storage),
    ]


def test_search_finds_the_guard_before_erasure(app, record):
    assert len(find_traces(app, record)) == 4 + 2 * len(list_file_hashes(record))


def test_database_and_file_store_hold_no_trace_after_erasure(app, company, admin, guard, record):
    other_record = company.add_record()
    reason = f"This target belongs to {FULL_NAME}."
    admin.post(f"/sessions/{other_record['id']}/void", json={"reason": reason})
    decline_request(admin, file_guard_request(admin, guard), f"{FULL_NAME} still works here.")
    request = file_guard_request(admin, guard, note=f"{FULL_NAME} asked by letter.")

    approve_request(admin, request)

    assert find_traces(app, record) == []


def test_nightly_compaction_removes_a_copy_that_deletion_left(app, admin, guard, record):
    with app.app_context():
        if db.engine.dialect.name != "sqlite":
            pytest.skip("Only SQLite's file is compacted.")
        for statement in (
            "PRAGMA secure_delete = OFF",
            "CREATE TABLE stale_copy AS SELECT full_name FROM guards",
            "DROP TABLE stale_copy",
            "PRAGMA secure_delete = ON",
        ):
            db.session.execute(text(statement))
    approve_guard_erasure(admin, guard)
    assert find_traces(app, record) == ["quackenbush"]

    compact_after_erasures.delay()

    assert find_traces(app, record) == []


def test_record_keeps_its_id_and_seal_hash(admin, guard, record):
    approve_guard_erasure(admin, guard)

    [summary] = admin.get("/sessions", query_string={"id": record["id"]}).json["items"]
    assert (summary["status"], summary["sealHash"]) == ("erased", seal_record(record)["sealHash"])


def test_late_record_is_refused_as_erased(company, admin, instructor, guard):
    late_record = company.build_record(guard)

    approve_guard_erasure(admin, guard)

    assert instructor.upload_record(late_record).status_code == 410


def test_guard_with_the_same_name_is_untouched(company, admin, guard):
    namesake = company.add_guard(fullName=FULL_NAME)

    approve_guard_erasure(admin, guard)

    entries = admin.get("/audit-entries", query_string={"search": FULL_NAME}).json["items"]
    assert [entry["guardId"] for entry in entries] == [namesake["id"]]


def test_erasure_is_audited(admin, guard, record):
    approve_guard_erasure(admin, guard)

    [entry] = admin.get("/audit-entries", query_string={"kind": "erased"}).json["items"]
    assert entry["details"] == [{"label": "Erased", "text": "2 records"}]


def test_requester_gets_one_mail_that_does_not_name_the_guard(admin, guard, sent_mails):
    approve_guard_erasure(admin, guard)

    [mail] = sent_mails
    assert "are now erased" in mail.body
    assert "Quackenbush" not in mail.body + mail.html
