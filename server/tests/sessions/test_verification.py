import copy

import pytest
import rfc8785
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import update

from rangeseal.sessions.models import SealedSession
from rangeseal.sessions.tasks import check_integrity
from tests.support.records import IMAGES_BY_HASH, build_interruption, create_image, list_file_hashes
from tests.support.storage import execute_statement, get_stored_path, overwrite_stored_record

# Each example undoes or overwrites the previous one's damage, so examples can share a record.
seeded_examples = settings(
    derandomize=True, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


@pytest.fixture
def record(company):
    return company.add_record(interruptions=[build_interruption(photoHash=create_image())])


def verify_record(admin, record):
    return admin.post(f"/sessions/{record['id']}/verification").json


def list_leaves(container):
    """Return a (container, key) pair for each scalar inside `container`."""
    keys = container if isinstance(container, dict) else range(len(container))
    return [
        leaf
        for key in keys
        for leaf in (
            list_leaves(container[key])
            if isinstance(container[key], dict | list)
            else [(container, key)]
        )
    ]


def change_value(value):
    if isinstance(value, bool):
        return not value
    return value + 1 if isinstance(value, int | float) else f"{value}x"


def test_an_untouched_record_is_intact(admin, record):
    assert verify_record(admin, record) == {
        "status": "intact",
        "isRecordModified": False,
        "modifiedFiles": [],
        "fileCount": 9,
    }


@settings(seeded_examples, max_examples=200)
@given(data=st.data())
def test_changing_any_one_field_is_detected(company, admin, record, data):
    changed_record = copy.deepcopy(record)
    leaves = list_leaves(changed_record)
    container, key = leaves[data.draw(st.integers(0, len(leaves) - 1))]
    container[key] = change_value(container[key])

    overwrite_stored_record(company, record["id"], rfc8785.dumps(changed_record))

    assert verify_record(admin, record)["isRecordModified"]


@seeded_examples
@given(file_index=st.integers(0, 8), offset=st.integers(0), mask=st.integers(1, 255))
def test_changing_any_one_file_byte_names_the_file(
    company, admin, record, file_index, offset, mask
):
    sha256 = list_file_hashes(record)[file_index]
    content = bytearray(IMAGES_BY_HASH[sha256])
    content[offset % len(content)] ^= mask

    get_stored_path(company, sha256).write_bytes(content)
    verification = verify_record(admin, record)
    get_stored_path(company, sha256).write_bytes(IMAGES_BY_HASH[sha256])

    assert verification["status"] == "modified"
    assert [file["hash"] for file in verification["modifiedFiles"]] == [sha256]


def test_a_lost_file_is_named_for_the_reader(company, admin, record):
    get_stored_path(company, record["targetImages"][1]["rawHash"]).unlink()

    [file] = verify_record(admin, record)["modifiedFiles"]

    assert file["label"] == "Stage 2 raw photo"


def test_an_edited_summary_is_detected(company, admin, record):
    execute_statement(company, update(SealedSession).values(result="fail"))

    assert verify_record(admin, record)["isRecordModified"]


def test_unreadable_bytes_are_reported_instead_of_served(company, admin, record):
    overwrite_stored_record(company, record["id"], b"\xff not JSON")

    assert admin.get(f"/sessions/{record['id']}").json["code"] == "record_damaged"


def test_there_is_no_integrity_result_before_the_first_night(admin):
    assert admin.get("/integrity-check").json == {"lastCheck": None}


def test_the_nightly_check_counts_what_it_verified(company, other_company, admin, record):
    company.add_record()
    other_company.add_record()
    get_stored_path(company, record["signatures"][0]["pngHash"]).unlink()

    check_integrity()

    check = admin.get("/integrity-check").json["lastCheck"]
    assert (check["recordCount"], check["fileCount"], check["modifiedCount"]) == (2, 17, 1)


def test_the_nightly_check_lets_the_admin_list_modified_records(company, admin, record):
    company.add_record()
    overwrite_stored_record(company, record["id"], b"{}")

    check_integrity()

    modified = admin.get("/sessions?isModified=true").json["items"]
    assert [summary["id"] for summary in modified] == [record["id"]]
