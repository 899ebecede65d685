from concurrent.futures import ThreadPoolExecutor

import pytest
import time_machine

from rangeseal.deletion_requests.tasks import run_scheduled_erasures
from tests.support.accounts import update_company
from tests.support.deletion import (
    approve_guard_erasure,
    approve_request,
    decline_request,
    file_guard_request,
    reload_request,
)


@pytest.fixture(autouse=True)
def _fixed_date():
    with time_machine.travel("2026-06-01T12:00:00Z"):
        yield


@pytest.fixture
def guard(company):
    """A guard whose retention ends on January 15, 2028."""
    guard = company.add_guard()
    company.add_record(guard, on="2026-01-15")
    return guard


def run_erasures_at(instant):
    with time_machine.travel(instant):
        run_scheduled_erasures.delay()


def test_receipt_names_the_user(instructor):
    receipt = instructor.post("/me/deletion-request").json

    assert (receipt["userId"], receipt["status"]) == (instructor.user["id"], "pending")


def test_repeated_and_simultaneous_requests_make_one(admin, instructor):
    with ThreadPoolExecutor(4) as executor:
        receipts = list(
            executor.map(lambda _: instructor.post("/me/deletion-request").json, range(4))
        )

    assert len({receipt["id"] for receipt in receipts}) == 1
    assert admin.get("/deletion-requests").json["totalCount"] == 1


def test_user_can_ask_again_after_a_decline(admin, instructor):
    first_request = instructor.post("/me/deletion-request").json
    decline_request(admin, first_request)

    assert instructor.post("/me/deletion-request").json["id"] != first_request["id"]


def test_guard_has_at_most_one_open_request(admin, guard):
    file_guard_request(admin, guard)

    response = admin.post("/deletion-requests", json={"guardId": guard["id"]})

    assert list(response.json["fieldErrors"]) == ["guardId"]


def test_decline_mails_the_reason_to_the_requester(admin, instructor, sent_mails):
    decline_request(admin, instructor.post("/me/deletion-request").json, "An audit is open.")

    assert sent_mails[0].recipients == [instructor.user["email"]]
    assert "An audit is open." in sent_mails[0].body


def test_declined_request_cannot_be_approved(admin, guard):
    request = file_guard_request(admin, guard)
    decline_request(admin, request)

    assert approve_request(admin, request).status_code == 409


def test_pending_request_erases_nothing(admin, guard):
    request = file_guard_request(admin, guard)

    run_erasures_at("2030-01-01T00:00:00Z")

    assert reload_request(admin, request)["status"] == "pending"


def test_approval_is_scheduled_for_the_end_of_retention(admin, guard):
    request = reload_request(admin, approve_guard_erasure(admin, guard))

    assert (request["status"], request["retentionEndsAt"][:10]) == ("scheduled", "2028-01-15")


def test_approval_mails_the_scheduled_date(admin, guard, sent_mails):
    approve_guard_erasure(admin, guard)

    assert "scheduled for Jan 15, 2028" in sent_mails[0].body


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [("2028-01-15T14:00:00Z", "scheduled"), ("2028-01-15T16:00:00Z", "erased")],
)
def test_job_erases_only_after_retention_ends(admin, guard, instant, expected_status):
    request = approve_guard_erasure(admin, guard)

    run_erasures_at(instant)

    assert reload_request(admin, request)["status"] == expected_status


def test_newer_record_postpones_a_scheduled_erasure(company, admin, guard):
    request = approve_guard_erasure(admin, guard)

    company.add_record(guard, on="2026-05-20")

    assert reload_request(admin, request)["retentionEndsAt"][:10] == "2028-05-20"


def test_longer_retention_postpones_a_scheduled_erasure(admin, guard):
    request = approve_guard_erasure(admin, guard)

    update_company(admin, retentionMonths=84)

    assert reload_request(admin, request)["retentionEndsAt"][:10] == "2033-01-15"


def test_record_dated_in_the_future_counts_from_its_arrival(company, admin, guard):
    company.add_record(guard, on="2040-01-01")

    assert file_guard_request(admin, guard)["retentionEndsAt"][:10] == "2028-06-01"


def test_decline_calls_off_a_scheduled_erasure(admin, guard):
    request = approve_guard_erasure(admin, guard)
    decline_request(admin, request)

    run_erasures_at("2030-01-01T00:00:00Z")

    assert admin.get(f"/guards/{guard['id']}").status_code == 200


def test_list_puts_pending_requests_first(company, admin, guard):
    file_guard_request(admin, company.add_guard())
    approve_guard_erasure(admin, guard)
    decline_request(admin, file_guard_request(admin, company.add_guard()))

    statuses = [item["status"] for item in admin.get("/deletion-requests").json["items"]]

    assert statuses == ["pending", "scheduled", "declined"]
