import pytest

from tests.support.roster import add_guard_due_on, add_license, deactivate_guard, list_guard_names

pytestmark = pytest.mark.usefixtures("june_1_2027")


@pytest.mark.parametrize("search", ["nguyen", "OBRIEN duc", "o'brien", "00123"])
def test_search_ignores_case_accents_and_word_order(company, admin, search):
    company.add_guard(fullName="Đức Nguyễn O’Brien", employeeNo="00123")
    company.add_guard(fullName="Marcus Bell")

    assert list_guard_names(admin, search=search) == ["Đức Nguyễn O’Brien"]


def test_search_treats_wildcards_as_text(company, admin):
    company.add_guard()

    assert list_guard_names(admin, search="%") == []


@pytest.mark.parametrize(
    ("status", "expected_names"),
    [
        ("active", ["Current", "Due soon", "Expired", "Late", "Never"]),
        ("qualified", ["Current", "Due soon"]),
        ("due_soon", ["Due soon"]),
        ("overdue", ["Late", "Never"]),
        ("never_qualified", ["Never"]),
        ("license_expired", ["Expired"]),
        ("inactive", ["Former"]),
        ("all", ["Current", "Due soon", "Expired", "Former", "Late", "Never"]),
    ],
)
def test_filters_by_status(company, admin, status, expected_names):
    add_guard_due_on(company, "2027-07-02", fullName="Current", licenseExpiry="2027-06-01")
    add_guard_due_on(company, "2027-07-01", fullName="Due soon")
    add_guard_due_on(company, "2027-05-31", fullName="Late")
    add_guard_due_on(company, "2028-01-01", fullName="Expired", licenseExpiry="2027-05-31")
    company.add_guard(fullName="Never")
    deactivate_guard(admin, company.add_guard(fullName="Former"))

    assert list_guard_names(admin, status=status) == expected_names


def test_state_and_firearm_type_must_match_on_one_license(company, admin):
    add_license(admin, company.add_guard(fullName="Texas rifle"), firearmTypes=["rifle"])
    add_license(admin, company.add_guard(fullName="Florida rifle", firearmTypes=["rifle"]))

    assert list_guard_names(admin, state="TX", firearmType="rifle") == ["Texas rifle"]


def test_filters_by_due_period(company, admin):
    add_guard_due_on(company, "2027-08-31", fullName="August")
    add_guard_due_on(company, "2027-09-01", fullName="September")

    assert list_guard_names(admin, dueFrom="2027-08-01", dueTo="2027-08-31") == ["August"]


def test_sorts_names_without_regard_to_accents(company, admin):
    for name in ("Zoe Hart", "Ángel Ruiz", "ben Cole"):
        company.add_guard(fullName=name)

    assert list_guard_names(admin) == ["Ángel Ruiz", "ben Cole", "Zoe Hart"]


def test_sorts_a_missing_pass_before_every_due_date(company, admin):
    add_guard_due_on(company, "2028-01-01", fullName="Current")
    add_guard_due_on(company, "2027-01-01", fullName="Late")
    company.add_guard(fullName="Never")

    assert list_guard_names(admin, sort="requalDue") == ["Never", "Late", "Current"]


def test_a_page_reports_the_total_count(company, admin):
    for name in ("Ana", "Ben", "Cam"):
        company.add_guard(fullName=name)

    page = admin.get("/guards?page=2&pageSize=2").json

    assert ([guard["fullName"] for guard in page["items"]], page["totalCount"]) == (["Cam"], 3)


def test_leaves_out_other_companies(admin, other_company):
    other_company.add_guard()

    assert list_guard_names(admin, status="all") == []
