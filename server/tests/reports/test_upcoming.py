import pytest

from tests.support.roster import add_guard_due_on, deactivate_guard, read_csv, read_pdf_pages

pytestmark = pytest.mark.usefixtures("june_1_2027")


def list_deadlines(admin, **query):
    deadlines = admin.get("/reports/upcoming", query_string=query).json["items"]
    return [(deadline["dueOn"], deadline["kind"]) for deadline in deadlines]


def test_lists_both_kinds_soonest_first(company, admin):
    add_guard_due_on(company, "2027-06-20", licenseExpiry="2027-06-10")

    assert list_deadlines(admin) == [
        ("2027-06-10", "license_expiry"),
        ("2027-06-20", "requalification"),
    ]


def test_covers_today_to_the_last_day_of_the_period(company, admin):
    for requal_due in ("2027-05-31", "2027-06-01", "2027-07-01", "2027-07-02"):
        add_guard_due_on(company, requal_due)

    assert [day for day, _ in list_deadlines(admin, dayCount=30)] == ["2027-06-01", "2027-07-01"]


def test_lists_a_handgun_that_is_due_beside_a_missing_shotgun_pass(company, admin):
    add_guard_due_on(company, "2027-06-20", firearmTypes=["handgun", "shotgun"])

    assert list_deadlines(admin) == [("2027-06-20", "requalification")]


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [({"kind": "license_expiry"}, 1), ({"state": "TX"}, 0), ({"firearmType": "rifle"}, 0)],
)
def test_applies_each_filter(company, admin, query, expected_count):
    add_guard_due_on(company, "2027-06-20", licenseExpiry="2027-06-10")

    assert len(list_deadlines(admin, **query)) == expected_count


@pytest.mark.parametrize("page", [1, 3])
def test_every_page_has_the_total_count(company, admin, page):
    add_guard_due_on(company, "2027-06-20", licenseExpiry="2027-06-10")

    assert admin.get(f"/reports/upcoming?pageSize=1&page={page}").json["totalCount"] == 2


def test_leaves_out_inactive_guards(company, admin):
    deactivate_guard(admin, add_guard_due_on(company, "2027-06-20", licenseExpiry="2027-06-10"))

    assert list_deadlines(admin) == []


def test_the_csv_counts_the_days_left(company, admin):
    add_guard_due_on(company, "2027-06-20")

    [row] = read_csv(admin.get("/reports/upcoming/export"))

    assert (row["What is due"], row["Days left"]) == ("Handgun requalification", "19")


def test_the_pdf_lists_the_deadlines(company, admin):
    add_guard_due_on(company, "2027-06-20")

    assert "Jun 20, 2027" in read_pdf_pages(admin.get("/reports/upcoming/export?format=pdf"))[0]
