import pytest

from tests.support.builders import build_guard_draft
from tests.support.roster import (
    deactivate_guard,
    get_guard,
    get_last_audit_entry,
    list_guard_names,
    list_invalid_fields,
)

pytestmark = pytest.mark.usefixtures("june_1_2027")


def update_guard(admin, guard, **changes):
    draft = {"fullName": guard["fullName"], "employeeNo": guard["employeeNo"], **changes}
    return admin.put(f"/guards/{guard['id']}", json=draft)


def test_refuses_a_new_guard_with_a_taken_employee_number(company, admin):
    company.add_guard(employeeNo="7")

    response = admin.post("/guards", json=build_guard_draft(employeeNo="7"))

    assert list_invalid_fields(response) == ["employeeNo"]


def test_two_companies_can_use_one_employee_number(admin, other_company):
    other_company.add_guard(employeeNo="7")

    assert admin.post("/guards", json=build_guard_draft(employeeNo="7")).status_code == 201


def test_refuses_an_edit_to_a_taken_employee_number(company, admin):
    company.add_guard(employeeNo="7")

    response = update_guard(admin, company.add_guard(), employeeNo="7")

    assert list_invalid_fields(response) == ["employeeNo"]


def test_a_renamed_guard_is_found_by_the_new_name(company, admin):
    update_guard(admin, company.add_guard(), fullName="Marcus Peña")

    assert list_guard_names(admin, search="pena") == ["Marcus Peña"]


def test_an_edit_audits_only_what_changed(company, admin):
    guard = company.add_guard()

    update_guard(admin, guard, fullName="Marcus Peña")

    entry = get_last_audit_entry(admin)
    assert entry["details"] == {"Full name": "Marcus Bell → Marcus Peña"}
    assert entry["guardId"] == guard["id"]


def test_deactivation_defaults_to_today(company, admin):
    guard = company.add_guard()

    deactivate_guard(admin, guard)

    assert get_guard(admin, guard)["deactivatedOn"] == "2027-06-01"


@pytest.mark.parametrize("day", ["2026-12-31", "2027-06-02"])
def test_refuses_deactivation_before_hiring_or_after_today(company, admin, day):
    guard = company.add_guard(hiredOn="2027-01-01")

    assert list_invalid_fields(deactivate_guard(admin, guard, deactivatedOn=day)) == [
        "deactivatedOn"
    ]


def test_reactivation_returns_the_guard_to_the_list(company, admin):
    guard = company.add_guard()
    deactivate_guard(admin, guard)

    admin.post(f"/guards/{guard['id']}/reactivate")

    assert list_guard_names(admin) == ["Marcus Bell"]


def test_the_detail_has_a_status_for_each_firearm_type(company, admin):
    guard = company.add_guard(firearmTypes=["shotgun", "handgun"])
    company.add_record(guard, on="2027-01-15")

    requirements = get_guard(admin, guard)["requirements"]

    assert [(item["firearmType"], item["status"]) for item in requirements] == [
        ("handgun", "later"),
        ("shotgun", "overdue"),
    ]
