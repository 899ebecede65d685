import pytest

from tests.support.roster import (
    add_license,
    deactivate_guard,
    get_guard,
    get_last_audit_entry,
    get_primary_license,
    list_invalid_fields,
    renew_license,
)

pytestmark = pytest.mark.usefixtures("june_1_2027")


def search_names(admin, **query):
    licenses = admin.get("/licenses/search", query_string=query).json["items"]
    return [item["guardName"] for item in licenses]


def test_refuses_a_second_license_in_one_state(company, admin):
    guard = company.add_guard(licenseState="FL")

    response = admin.post(f"/guards/{guard['id']}/licenses", json={"state": "FL"})

    assert list_invalid_fields(response) == ["state"]


def test_a_guard_keeps_exactly_one_primary_license(company, admin):
    guard = company.add_guard()

    add_license(admin, guard, isPrimary=True)

    licenses = get_guard(admin, guard)["licenses"]
    assert {item["state"]: item["isPrimary"] for item in licenses} == {"TX": True, "FL": False}


def test_a_renewal_keeps_the_earlier_term(company, admin):
    guard = company.add_guard(licenseExpiry="2027-06-30")

    renew_license(admin, guard, expiresOn="2029-06-30")

    renewed = get_primary_license(admin, guard)
    assert renewed["expiresOn"] == "2029-06-30"
    assert [term["expiresOn"] for term in renewed["earlierTerms"]] == ["2027-06-30"]


def test_a_renewal_keeps_the_firearm_types_by_default(company, admin):
    guard = company.add_guard(firearmTypes=["rifle"])

    assert renew_license(admin, guard).json["firearmTypes"] == ["rifle"]


def test_a_renewal_clears_the_expired_status(company, admin):
    guard = company.add_guard(licenseExpiry="2027-05-31")

    renew_license(admin, guard)

    assert get_guard(admin, guard)["hasExpiredLicense"] is False


def test_a_renewal_issues_a_pending_license(company, admin):
    guard = company.add_guard(licenseNo=None, licenseExpiry=None)

    assert renew_license(admin, guard, licenseNumber="G 77").json["licenseNumber"] == "G 77"


def test_a_renewal_is_audited_with_both_dates(company, admin):
    renew_license(admin, company.add_guard(licenseExpiry="2027-06-30"), expiresOn="2029-06-30")

    details = get_last_audit_entry(admin)["details"]

    assert details["License expiry"] == "Jun 30, 2027 → Jun 30, 2029"


@pytest.mark.parametrize("expires_on", ["2027-06-29", "2027-06-30"])
def test_refuses_a_renewal_that_adds_no_time(company, admin, expires_on):
    guard = company.add_guard(licenseExpiry="2027-06-30")

    assert list_invalid_fields(renew_license(admin, guard, expiresOn=expires_on)) == ["expiresOn"]
    assert get_primary_license(admin, guard)["earlierTerms"] == []


def test_refuses_a_renewal_dated_before_the_last_one(company, admin):
    guard = company.add_guard()
    renew_license(admin, guard, renewedOn="2027-05-01")

    response = renew_license(admin, guard, renewedOn="2027-04-30", expiresOn="2102-01-01")

    assert list_invalid_fields(response) == ["renewedOn"]


def test_an_edit_keeps_no_earlier_term(company, admin):
    guard = company.add_guard()
    license_id = get_primary_license(admin, guard)["id"]

    admin.put(f"/licenses/{license_id}", json={"state": "FL", "licenseNumber": "G 9"})

    edited = get_primary_license(admin, guard)
    assert (edited["licenseNumber"], edited["earlierTerms"]) == ("G 9", [])


def test_removing_a_license_removes_its_requirement(company, admin):
    guard = company.add_guard()
    company.add_record(guard, on="2027-01-15")

    admin.delete(f"/licenses/{add_license(admin, guard)['id']}")

    assert get_guard(admin, guard)["requalDue"] == "2028-01-15"


def test_refuses_to_remove_the_primary_license(company, admin):
    primary_license = get_primary_license(admin, company.add_guard())

    assert admin.delete(f"/licenses/{primary_license['id']}").status_code == 409


@pytest.mark.parametrize(
    ("status", "expected_names"),
    [
        ("expired", ["Yesterday"]),
        ("expiring", ["Today", "In 60 days"]),
        ("current", ["In 61 days"]),
        ("pending", ["Pending"]),
    ],
)
def test_filters_by_expiry(company, admin, status, expected_names):
    company.add_guard(fullName="Yesterday", licenseExpiry="2027-05-31")
    company.add_guard(fullName="Today", licenseExpiry="2027-06-01")
    company.add_guard(fullName="In 60 days", licenseExpiry="2027-07-31")
    company.add_guard(fullName="In 61 days", licenseExpiry="2027-08-01")
    company.add_guard(fullName="Pending", licenseNo=None, licenseExpiry=None)

    assert search_names(admin, status=status) == expected_names


def test_a_page_keeps_the_sort_order(company, admin):
    expiry_dates = [f"{year}-01-31" for year in range(2090, 2096)]
    for expires_on in expiry_dates:
        company.add_guard(licenseExpiry=expires_on)

    page = admin.get("/licenses/search", query_string={"sort": "-expiresOn"}).json

    assert [item["expiresOn"] for item in page["items"]] == expiry_dates[::-1]


def test_filters_by_state(company, admin):
    company.add_guard(fullName="Ana", licenseState="TX")
    company.add_guard(fullName="Ben", licenseState="FL")

    assert search_names(admin, state="TX") == ["Ana"]


def test_search_finds_a_license_number(company, admin):
    company.add_guard(fullName="Ana", licenseNo="GX 555")
    company.add_guard(fullName="Ben")

    assert search_names(admin, search="gx 555") == ["Ana"]


def test_search_leaves_out_inactive_guards(company, admin):
    deactivate_guard(admin, company.add_guard())

    assert search_names(admin) == []


def test_phones_download_each_current_term(company, admin, instructor):
    guard = company.add_guard()
    renewed = renew_license(admin, guard).json

    assert instructor.get("/licenses").json["items"] == [renewed]
