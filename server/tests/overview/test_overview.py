import pytest

from tests.support.roster import add_guard_due_on, deactivate_guard

pytestmark = pytest.mark.usefixtures("june_1_2027")


@pytest.fixture
def overview(company, admin, other_company):
    add_guard_due_on(company, "2028-05-31", fullName="Current", licenseExpiry="2027-07-31")
    add_guard_due_on(company, "2027-06-15", fullName="Due soon")
    add_guard_due_on(company, "2027-05-20", fullName="Late")
    add_guard_due_on(company, "2028-06-01", fullName="Expired", licenseExpiry="2027-05-31")
    company.add_guard(fullName="Never")
    deactivate_guard(admin, add_guard_due_on(company, "2027-06-02", licenseExpiry="2027-06-02"))
    add_guard_due_on(other_company, "2027-06-02", licenseExpiry="2027-06-02")
    return admin.get("/overview").json


@pytest.mark.parametrize(
    ("figure", "list_url", "expected_count"),
    [
        ("activeGuardCount", "/guards", 5),
        ("qualifiedCount", "/guards?status=qualified", 2),
        ("dueSoonCount", "/guards?status=due_soon", 1),
        ("overdueCount", "/guards?status=overdue", 2),
        ("neverQualifiedCount", "/guards?status=never_qualified", 1),
        ("expiringLicenseCount", "/licenses/search?status=expiring", 1),
        ("expiredLicenseCount", "/licenses/search?status=expired", 1),
    ],
)
def test_each_figure_equals_its_list(admin, overview, figure, list_url, expected_count):
    assert overview[figure] == admin.get(list_url).json["totalCount"] == expected_count


def test_names_the_nearest_due_dates(overview):
    assert overview["nextDueDate"] == "2027-06-15"
    assert overview["oldestMissedDueDate"] == "2027-05-20"


def test_counts_the_guards_due_in_each_of_12_months(overview):
    assert [month["guardCount"] for month in overview["dueMonths"]] == [1, *[0] * 10, 1]


def test_lists_the_most_urgent_guards_first(overview):
    names = [guard["fullName"] for guard in overview["urgentGuards"]]

    assert names == ["Late", "Expired", "Never", "Due soon"]


def test_an_urgent_guard_has_the_date_of_a_latest_fail(company, admin):
    company.add_record(is_pass=False, on="2027-05-30")

    assert admin.get("/overview").json["urgentGuards"][0]["lastFailedOn"] == "2027-05-30"


def test_reports_what_a_new_company_lacks(admin):
    overview = admin.get("/overview").json

    assert [overview[step] for step in ("hasGuard", "hasCourse", "hasInstructor")] == [
        False,
        False,
        True,
    ]
