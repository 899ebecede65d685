import csv
import hashlib
import io
import subprocess
from datetime import timedelta
from zipfile import ZipFile

import pytest
import time_machine

from rangeseal.clock import get_now
from tests.support.records import seal_record
from tests.support.roster import get_last_audit_entry
from tests.support.storage import get_stored_path


def download_evidence(admin, record):
    return ZipFile(io.BytesIO(admin.get(f"/sessions/{record['id']}/evidence").data))


def create_link(admin, **filters):
    return admin.post("/session-exports", json=filters).json["url"]


def download_bulk_archive(admin, **filters):
    browser = admin.application.test_client()
    return ZipFile(io.BytesIO(browser.get(create_link(admin, **filters)).data))


def read_index(archive):
    return list(csv.DictReader(io.StringIO(archive.read("index.csv").decode("utf-8-sig"))))


def run_sha256sum(archive, directory):
    archive.extractall(directory)
    command = ["sha256sum", "-c", "SHA256SUMS"]
    return subprocess.run(command, cwd=directory, capture_output=True, text=True)


def test_sha256sum_accepts_an_evidence_archive(company, admin, tmp_path):
    result = run_sha256sum(download_evidence(admin, company.add_record()), tmp_path)

    assert (result.returncode, result.stdout.count(": OK")) == (0, 9)


def test_the_hash_of_record_json_is_the_seal_hash(company, admin):
    record = company.add_record()

    content = download_evidence(admin, record).read("record.json")

    assert hashlib.sha256(content).hexdigest() == seal_record(record)["sealHash"]


@pytest.mark.parametrize(
    "damage_file",
    [lambda path: path.write_bytes(b"edited"), lambda path: path.unlink()],
    ids=["edited", "lost"],
)
def test_sha256sum_names_a_damaged_file(company, admin, tmp_path, damage_file):
    record = company.add_record()
    sha256 = record["targetImages"][0]["rawHash"]
    damage_file(get_stored_path(company, sha256))

    result = run_sha256sum(download_evidence(admin, record), tmp_path)

    assert f"files/stage-1-raw-photo-{sha256[:12]}.jpg: FAILED" in result.stdout


def test_a_guards_name_cannot_leave_the_file_name(company, admin):
    record = company.add_record(company.add_guard(fullName='../Nguyễn "Bo" 李'))

    response = admin.get(f"/sessions/{record['id']}/evidence")

    expected_name = f"2026-01-15-..-nguyen-bo-{seal_record(record)['sealHash'][:12]}.zip"
    assert response.headers["Content-Disposition"] == f'attachment; filename="{expected_name}"'


def test_sha256sum_accepts_a_bulk_archive(company, admin, tmp_path):
    company.add_record()
    company.add_record()

    result = run_sha256sum(download_bulk_archive(admin), tmp_path)

    assert (result.returncode, result.stdout.count(": OK")) == (0, 18)


def test_a_bulk_archive_holds_only_the_filtered_records(company, other_company, admin):
    company.add_record(is_pass=False)
    company.add_record(on="2025-01-15")
    other_company.add_record()
    record = company.add_record()

    archive = download_bulk_archive(admin, result="pass", fromDate="2026-01-01")

    [row] = read_index(archive)
    assert row["Record ID"] == record["id"]
    assert [name for name in archive.namelist() if name.endswith("record.json")] == [
        f"{row['Folder']}record.json"
    ]


def test_the_index_keeps_a_formula_as_text(company, admin):
    company.add_record(company.add_guard(fullName="=1+1"))

    assert read_index(download_bulk_archive(admin))[0]["Guard"] == "'=1+1"


def test_an_export_of_no_records_is_refused(admin):
    assert admin.post("/session-exports", json={}).json["code"] == "nothing_to_export"


def test_an_export_link_expires(company, admin, client):
    company.add_record()
    url = create_link(admin)

    with time_machine.travel(get_now() + timedelta(minutes=2)):
        assert client.get(url).json["code"] == "link_expired"


def test_an_export_link_stops_working_at_logout(company, admin, client):
    company.add_record()
    url = create_link(admin)

    admin.post("/auth/logout")

    assert client.get(url).status_code == 401


@pytest.mark.parametrize(("method", "action"), [("GET", "evidence"), ("POST", "pdf-exports")])
def test_the_export_of_a_record_is_audited(company, admin, method, action):
    record = company.add_record()

    admin.open(f"/sessions/{record['id']}/{action}", method=method)

    entry = get_last_audit_entry(admin)
    assert (entry["action"], entry["subjectId"]) == ("session.exported", record["id"])


def test_a_bulk_export_is_audited(company, admin):
    company.add_record()

    download_bulk_archive(admin)

    entry = get_last_audit_entry(admin)
    assert (entry["action"], entry["subjectName"]) == ("sessions.exported", "1 record")
