import pytest

from tests.support.roster import (
    add_license,
    add_prior_qualification,
    deactivate_guard,
    get_last_audit_entry,
    read_csv,
)
from tests.support.roster_files import import_rows

pytestmark = pytest.mark.usefixtures("june_1_2027")


@pytest.fixture
def exported_roster(company, admin):
    guard = company.add_guard(
        fullName='Nguyễn, "Đức"', employeeNo="00123", firearmTypes=["handgun", "shotgun", "rifle"]
    )
    company.add_record(guard, on="2027-03-01")
    add_license(admin, guard, state="AL", licenseNumber=None, expiresOn=None)
    add_prior_qualification(admin, company.add_guard(fullName="=SUM(A1)", employeeNo="-7"))
    deactivate_guard(admin, company.add_guard(fullName="'@Former", hiredOn="2020-01-31"))
    return admin.get("/guards/export?status=all").data


def test_an_export_imports_unchanged(admin, exported_roster):
    assert {row["importAction"] for row in import_rows(admin, exported_roster)} == {"unchanged"}


def test_an_export_rebuilds_the_roster_in_an_empty_company(other_company, exported_roster):
    import_rows(other_company.admin, exported_roster)

    assert other_company.admin.get("/guards/export?status=all").data == exported_roster


@pytest.mark.parametrize("prefix", "=+-@")
def test_a_formula_stays_text(company, admin, prefix):
    company.add_guard(fullName=f"{prefix}1")

    assert read_csv(admin.get("/guards/export"))[0]["Full name"] == f"'{prefix}1"


def test_exports_the_guards_that_match_the_filters(company, admin):
    company.add_guard(fullName="Ana", licenseState="TX")
    company.add_guard(fullName="Ben")

    assert [row["Full name"] for row in read_csv(admin.get("/guards/export?state=TX"))] == ["Ana"]


def test_an_export_is_audited(admin):
    admin.get("/guards/export")

    assert get_last_audit_entry(admin)["action"] == "roster.exported"


def test_the_filled_template_imports(admin):
    template = admin.get("/guards/import-template").data

    [row] = import_rows(admin, template + b"Ana,1,FL,G 1,1/31/2030,1/5/2020,3/1/2027,3/1/2028")

    assert (row["hiredOn"], row["requalDue"]) == ("2020-01-05", "2028-03-01")
