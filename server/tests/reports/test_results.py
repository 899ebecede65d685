import pytest

from tests.support.roster import list_invalid_fields, read_csv, read_pdf_pages

pytestmark = pytest.mark.usefixtures("june_1_2027")


def get_report(admin, **query):
    return admin.get("/reports/results", query_string=query).json


def test_totals_the_passes_and_fails(company, admin):
    for is_pass in (True, True, False):
        company.add_record(on="2027-03-01", is_pass=is_pass)

    assert get_report(admin)["total"] == {
        "passCount": 2,
        "failCount": 1,
        "passPercent": 66.7,
        "averagePercent": 66.7,
    }


def test_charts_12_months_by_default_with_the_empty_ones(company, admin):
    company.add_record(on="2026-06-30")
    company.add_record(on="2026-07-01")

    periods = get_report(admin)["periods"]

    assert [period["counts"]["passCount"] for period in periods] == [1, *[0] * 11]


@pytest.mark.parametrize(
    ("from_date", "expected_unit"),
    [
        ("2027-05-02", "day"),
        ("2027-03-01", "week"),
        ("2026-01-01", "month"),
        ("2020-01-01", "year"),
    ],
)
def test_the_period_unit_fits_the_range(admin, from_date, expected_unit):
    assert get_report(admin, fromDate=from_date)["periodUnit"] == expected_unit


def test_a_voided_record_does_not_count(company, admin):
    record = company.add_record(on="2027-03-01")
    admin.post(f"/sessions/{record['id']}/void", json={"reason": "Wrong guard"})

    assert get_report(admin)["total"]["passCount"] == 0


def test_a_correction_replaces_its_original(company, admin):
    original = company.add_record(on="2027-03-01", is_pass=False)
    company.add_record(
        on="2027-03-01", correctedSessionId=original["id"], correctionReason="Miscount"
    )

    assert get_report(admin)["total"]["passPercent"] == 100


def test_a_session_that_ended_early_fails_and_has_no_average_score(company, admin):
    company.add_record(on="2027-03-01", termination={"type": "withdrawn", "reason": "Unwell"})

    total = get_report(admin)["total"]

    assert (total["failCount"], total["averagePercent"]) == (1, None)


def test_groups_by_course_and_by_instructor(company, admin):
    course = company.add_course(name="Annual handgun")
    company.add_record(course=course, on="2027-03-01")
    company.add_record(course=course, on="2027-03-01", instructor=company.add_user("instructor"))

    report = get_report(admin)

    assert [(group["name"], group["counts"]["passCount"]) for group in report["courses"]] == [
        ("Annual handgun", 2)
    ]
    assert [group["name"] for group in report["instructors"]] == ["Dana Whitfield", "Sam Ortiz"]


def test_an_instructor_has_one_row_for_all_courses(company, admin):
    company.add_record(on="2027-03-01")
    company.add_record(on="2027-03-01")

    [instructor] = get_report(admin)["instructors"]

    assert instructor["counts"]["passCount"] == 2


def test_filters_by_firearm_type(company, admin):
    company.add_record(on="2027-03-01")

    assert get_report(admin, firearmType="rifle")["total"]["passCount"] == 0


@pytest.mark.parametrize("from_date", ["2027-06-02", "2001-01-01"])
def test_refuses_a_reversed_or_overlong_period(admin, from_date):
    assert list_invalid_fields(admin.get(f"/reports/results?fromDate={from_date}")) == ["fromDate"]


def test_the_csv_lists_each_record(company, admin):
    company.add_record(on="2027-03-01", is_pass=False)

    [row] = read_csv(admin.get("/reports/results/export"))

    assert (row["Date"], row["Full name"], row["Result"]) == ("2027-03-01", "Marcus Bell", "Fail")


def test_the_pdf_has_the_totals_of_each_course(company, admin):
    company.add_record(on="2027-03-01")

    text = " ".join(read_pdf_pages(admin.get("/reports/results/export?format=pdf"))[0].split())

    assert "Annual handgun 1 1 0 100.0%" in text
