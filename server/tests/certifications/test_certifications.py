import pytest

from tests.support.roster import (
    add_prior_qualification,
    get_guard,
    get_last_audit_entry,
    list_invalid_fields,
    post_prior_qualification,
)

pytestmark = pytest.mark.usefixtures("june_1_2027")


@pytest.fixture
def guard(company):
    return company.add_guard()


@pytest.fixture
def sealed_pass(company, admin, guard):
    company.add_record(guard, on="2027-01-15")
    return get_guard(admin, guard)["requirements"][0]["certification"]


def adjust_due_date(admin, certification, requal_due, reason="Military leave"):
    body = {"requalDue": requal_due, "reason": reason}
    return admin.put(f"/certifications/{certification['id']}/due-date", json=body)


def test_a_prior_qualification_has_no_session(admin, guard):
    assert add_prior_qualification(admin, guard)["sessionId"] is None


def test_refuses_a_prior_qualification_in_the_future(admin, guard):
    response = post_prior_qualification(admin, guard, qualifiedOn="2027-06-02")

    assert list_invalid_fields(response) == ["qualifiedOn"]


def test_refuses_a_due_date_before_the_qualification(admin, guard):
    response = post_prior_qualification(admin, guard, requalDue="2020-01-01")

    assert list_invalid_fields(response) == ["requalDue"]


def test_removing_a_prior_qualification_clears_the_due_date(admin, guard):
    admin.delete(f"/certifications/{add_prior_qualification(admin, guard)['id']}")

    assert get_guard(admin, guard)["requalDue"] is None


def test_refuses_to_remove_the_pass_of_a_sealed_record(admin, sealed_pass):
    assert admin.delete(f"/certifications/{sealed_pass['id']}").status_code == 409


def test_an_adjustment_moves_the_guards_due_date(admin, guard, sealed_pass):
    adjust_due_date(admin, sealed_pass, "2028-03-01")

    assert get_guard(admin, guard)["requalDue"] == "2028-03-01"


def test_an_adjustment_reaches_the_phone(admin, instructor, sealed_pass):
    adjust_due_date(admin, sealed_pass, "2028-03-01")

    [guard] = instructor.get("/roster").json["items"]
    assert guard["certifications"][0]["requalDue"] == "2028-03-01"


def test_an_adjustment_is_audited_with_its_reason(admin, sealed_pass):
    adjust_due_date(admin, sealed_pass, "2028-03-01")

    details = get_last_audit_entry(admin)["details"]
    assert details["Requalification due"] == "Jan 15, 2028 → Mar 1, 2028"
    assert details["Reason"] == "Military leave"


def test_an_adjustment_needs_a_reason(admin, sealed_pass):
    response = adjust_due_date(admin, sealed_pass, "2028-03-01", reason=" ")

    assert list_invalid_fields(response) == ["reason"]


def test_a_second_adjustment_keeps_the_original_due_date(admin, sealed_pass):
    adjust_due_date(admin, sealed_pass, "2028-03-01")

    adjusted = adjust_due_date(admin, sealed_pass, "2028-04-01").json

    assert adjusted["originalRequalDue"] == "2028-01-15"


def test_restoring_the_original_due_date_ends_the_adjustment(admin, sealed_pass):
    adjust_due_date(admin, sealed_pass, "2028-03-01")

    assert adjust_due_date(admin, sealed_pass, "2028-01-15").json == sealed_pass
