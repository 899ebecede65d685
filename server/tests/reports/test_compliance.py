import pytest

from tests.support.roster import (
    add_guard_due_on,
    add_license,
    add_prior_qualification,
    deactivate_guard,
    get_last_audit_entry,
    read_csv,
    read_pdf_pages,
    renew_license,
)
from tests.support.roster_files import build_csv, import_rows

pytestmark = pytest.mark.usefixtures("june_1_2027")


def list_rows(admin, **query):
    return admin.get("/reports/compliance", query_string=query).json["items"]


def get_summary(admin, **query):
    return admin.get("/reports/compliance/summary", query_string=query).json


@pytest.mark.parametrize(
    ("as_of", "expected_count"),
    [("2027-01-31", 0), ("2027-02-01", 1), ("2027-03-31", 1), ("2027-04-01", 0)],
)
def test_counts_a_guard_only_while_employed(company, admin, as_of, expected_count):
    deactivate_guard(admin, company.add_guard(hiredOn="2027-02-01"), deactivatedOn="2027-04-01")

    assert len(list_rows(admin, asOf=as_of)) == expected_count


@pytest.mark.parametrize(
    ("as_of", "expected_count"), [("2027-03-31", 1), ("2027-05-31", 0), ("2027-06-01", 1)]
)
def test_leaves_out_the_time_before_a_reactivation(company, admin, as_of, expected_count):
    guard = company.add_guard()
    deactivate_guard(admin, guard, deactivatedOn="2027-04-01")
    admin.post(f"/guards/{guard['id']}/reactivate")

    assert len(list_rows(admin, asOf=as_of)) == expected_count


@pytest.mark.parametrize(
    ("as_of", "expected_due"),
    [("2026-01-14", None), ("2027-02-28", "2027-01-15"), ("2027-03-01", "2028-03-01")],
)
def test_counts_only_the_passes_by_then(company, admin, as_of, expected_due):
    guard = company.add_guard()
    company.add_record(guard, on="2026-01-15")
    company.add_record(guard, on="2027-03-01")

    assert list_rows(admin, asOf=as_of)[0]["requalDue"] == expected_due


@pytest.mark.parametrize(
    ("as_of", "expected_term"),
    [
        ("2027-01-31", ("2027-01-31", False)),
        ("2027-02-09", ("2027-01-31", True)),
        ("2027-02-10", ("2029-01-31", False)),
    ],
)
def test_uses_the_license_term_then_in_force(company, admin, as_of, expected_term):
    guard = company.add_guard(licenseExpiry="2027-01-31")
    renew_license(admin, guard, renewedOn="2027-02-10", expiresOn="2029-01-31")

    [row] = list_rows(admin, asOf=as_of)

    assert (row["expiresOn"], row["hasExpiredLicense"]) == expected_term


def test_a_firearm_type_counts_from_the_renewal_that_added_it(company, admin):
    renew_license(admin, company.add_guard(), firearmTypes=["handgun", "rifle"])

    assert [len(list_rows(admin, asOf=day)) for day in ("2027-05-31", "2027-06-01")] == [1, 2]


def test_a_license_counts_from_the_date_it_was_first_held(company, admin):
    add_license(admin, company.add_guard(), heldSince="2027-05-01")

    assert [len(list_rows(admin, asOf=day)) for day in ("2027-04-30", "2027-05-01")] == [1, 2]


def test_filters_by_state_and_firearm_type(company, admin):
    guard = company.add_guard(firearmTypes=["handgun", "rifle"])
    add_license(admin, guard, firearmTypes=["handgun", "rifle"])

    [row] = list_rows(admin, state="TX", firearmType="rifle")

    assert (row["state"], row["firearmType"]) == ("TX", "rifle")


def test_filters_by_status(company, admin):
    add_guard_due_on(company, "2028-01-01", fullName="Current")
    company.add_guard(fullName="Never")

    assert [row["fullName"] for row in list_rows(admin, status="overdue")] == ["Never"]


def test_a_handgun_pass_does_not_hide_a_missing_shotgun_pass(company, admin):
    add_guard_due_on(company, "2028-01-01", firearmTypes=["handgun", "shotgun"])

    summary = get_summary(admin)

    assert (summary["total"]["guardCount"], summary["total"]["qualifiedCount"]) == (1, 0)
    assert [group["qualifiedCount"] for group in summary["groups"]] == [1, 0]


@pytest.mark.parametrize(
    ("requal_due", "expected_counts"),
    [
        ("2027-05-31", (1, 0)),
        ("2027-06-01", (0, 1)),
        ("2027-07-01", (0, 1)),
        ("2027-07-02", (0, 0)),
    ],
)
def test_due_soon_runs_from_today_for_30_days(company, admin, requal_due, expected_counts):
    add_guard_due_on(company, requal_due)

    total = get_summary(admin)["total"]

    assert (total["overdueCount"], total["dueSoonCount"]) == expected_counts


def test_an_overdue_guard_is_not_also_due_soon(company, admin):
    add_guard_due_on(company, "2027-06-10", firearmTypes=["handgun", "shotgun"])

    total = get_summary(admin)["total"]

    assert (total["overdueCount"], total["dueSoonCount"]) == (1, 0)


def test_the_summary_of_no_guards_is_all_zeros(admin):
    assert set(get_summary(admin)["total"].values()) == {0}


def test_an_expired_license_is_never_compliant(company, admin):
    add_guard_due_on(company, "2028-01-01", licenseExpiry="2027-05-31")

    [row] = read_csv(admin.get("/reports/compliance/export"))

    assert (row["Status"], row["Compliant"]) == ("License expired", "No")
    assert get_summary(admin)["total"]["qualifiedCount"] == 0


def test_leaves_out_other_companies(admin, other_company):
    other_company.add_guard()

    assert (list_rows(admin), get_summary(admin)["total"]["guardCount"]) == ([], 0)


def test_the_csv_marks_a_pass_that_an_admin_entered(company, admin):
    company.add_record(company.add_guard(fullName="Ana"))
    add_prior_qualification(admin, company.add_guard(fullName="Ben"))

    rows = read_csv(admin.get("/reports/compliance/export"))

    assert [row["Source"] for row in rows] == ["Sealed record", "Entered by admin"]


def test_the_pdf_prints_accented_names(company, admin):
    company.add_guard(fullName="Đức Nguye\u0302\u0303n-Łoś")

    [page] = read_pdf_pages(admin.get("/reports/compliance/export?format=pdf"))

    assert "Đức Nguyễn-Łoś" in page


def test_the_pdf_says_when_its_font_lacks_a_character(company, admin):
    company.add_guard(fullName="王伟")

    [page] = read_pdf_pages(admin.get("/reports/compliance/export?format=pdf"))

    assert "□□" in page
    assert "The CSV has the full text." in page


def test_the_pdf_has_every_guard_and_a_header_on_every_page(admin):
    import_rows(admin, build_csv(*(f"Person {index},{index},FL,," for index in range(70))))

    pages = read_pdf_pages(admin.get("/reports/compliance/export?format=pdf"))

    assert "".join(pages).count("Person") == 70
    assert ["Employee no." in page for page in pages] == [True] * 4


def test_an_export_is_audited_with_its_scope(admin):
    admin.get("/reports/compliance/export?format=pdf&state=FL&asOf=2027-01-05")

    assert get_last_audit_entry(admin)["details"] == {
        "Format": "PDF",
        "Covers": "As of Jan 5, 2027 · Florida · All firearm types",
    }
