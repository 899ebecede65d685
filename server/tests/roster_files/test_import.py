import pytest

from tests.support.roster import (
    add_prior_qualification,
    get_guard,
    get_last_audit_entry,
    get_primary_license,
    list_audit_entries,
    list_guard_names,
    list_guards,
)
from tests.support.roster_files import build_csv, import_rows, post_file, preview_rows

pytestmark = pytest.mark.usefixtures("june_1_2027")

PASS_COLUMNS = ",Last qualified,Requalification due"


@pytest.fixture
def guard(company):
    return company.add_guard(
        fullName="Ana Ruiz", employeeNo="007", licenseNo="G 1", licenseExpiry="2028-01-31"
    )


def list_actions(rows):
    return [row["importAction"] for row in rows]


def test_a_preview_classifies_each_row(company, admin, guard):
    company.add_guard(employeeNo="8")
    content = build_csv(
        "Ana Ruiz,007,FL,G 1,1/31/2028", "Ben Cole,8,FL,,", "Cam,9,FL,,", "Di,,FL,,"
    )

    assert list_actions(preview_rows(admin, content)) == ["unchanged", "update", "create", "error"]


def test_a_preview_stores_nothing(admin, guard):
    roster = admin.get("/roster").json

    preview_rows(admin, build_csv("Ana Peña,007,FL,G 2,1/31/2030", "Cam,9,FL,,"))

    assert admin.get("/roster").json == roster


def test_a_preview_names_each_change(admin, guard):
    [row] = preview_rows(admin, build_csv("Ana Ruiz,007,FL,G 2,"))

    assert row["changes"] == {"License number": "G 1 → G 2"}


def test_one_wrong_row_stops_the_whole_import(admin):
    response = post_file(admin, build_csv("Ana,1,FL,,", "Ben,2,ZZ,,"))

    assert response.json["message"].startswith("Nothing was imported. Row 3:")
    assert list_guard_names(admin) == []


def test_wrong_rows_can_be_skipped(admin):
    import_rows(admin, build_csv("Ana,1,FL,,", "Ben,2,ZZ,,"), skipErrors=True)

    assert list_guard_names(admin) == ["Ana"]


def test_importing_twice_changes_nothing(admin, guard):
    content = build_csv(
        "Ana Ruiz,007,FL,G 1,1/31/2030,3/1/2027,",
        "Ben,2,TX,C 2,1/31/2030,3/1/2027,9/1/2027",
        "Ben,2,FL,pending,N/A,,",
        extra_columns=PASS_COLUMNS,
    )
    import_rows(admin, content)
    audit_entry = get_last_audit_entry(admin)

    assert list_actions(import_rows(admin, content)) == ["unchanged"] * 3
    assert get_last_audit_entry(admin) == audit_entry


def test_a_blank_cell_erases_nothing(admin, guard):
    assert list_actions(import_rows(admin, build_csv("Ana Ruiz,007,FL,,"))) == ["unchanged"]


def test_recognizes_a_guard_whose_number_lost_its_zeros(admin, guard):
    assert list_actions(import_rows(admin, build_csv("Ana Ruiz,7,FL,,"))) == ["unchanged"]


def test_another_name_with_the_shorter_number_is_another_guard(admin, guard):
    assert list_actions(import_rows(admin, build_csv("Ben Cole,7,FL,,"))) == ["create"]


def test_does_not_match_another_companys_guard(admin, other_company):
    other_company.add_guard(employeeNo="7")

    assert list_actions(import_rows(admin, build_csv("Ben Cole,7,FL,,"))) == ["create"]


def test_a_later_expiry_is_a_renewal(admin, guard):
    import_rows(admin, build_csv("Ana Ruiz,007,FL,G 1,1/31/2030"))

    [term] = get_primary_license(admin, guard)["earlierTerms"]
    assert term["expiresOn"] == "2028-01-31"


def test_another_state_adds_a_license(admin, guard):
    import_rows(admin, build_csv("Ana Ruiz,007,Texas,C 5,"))

    licenses = get_guard(admin, guard)["licenses"]
    assert [(item["state"], item["isPrimary"]) for item in licenses] == [
        ("FL", True),
        ("TX", False),
    ]


def test_two_names_for_one_number_name_the_earlier_row(admin):
    rows = preview_rows(admin, build_csv("Ana,1,FL,,", "Ben,1,FL,,"))

    assert rows[1]["errors"] == ["Row 2 has the same employee number and a different Full name."]


def test_last_qualified_is_due_after_12_months_by_default(admin):
    import_rows(admin, build_csv("Ana,1,FL,,,3/1/2027,", extra_columns=PASS_COLUMNS))

    assert list_guards(admin)[0]["requalDue"] == "2028-03-01"


def test_last_qualified_uses_the_interval_of_the_states_course(company, admin):
    company.add_course(requalMonths=6)

    import_rows(admin, build_csv("Ana,1,FL,,,3/1/2027,", extra_columns=PASS_COLUMNS))

    assert list_guards(admin)[0]["requalDue"] == "2027-09-01"


@pytest.mark.parametrize(
    ("dates", "expected_error"),
    [
        (",3/1/2028", "Requalification due needs a Last qualified date."),
        ("3/1/2027,3/1/2026", "Requalification due is not after Last qualified."),
        ("6/2/2027,", "Last qualified “6/2/2027” is in the future."),
    ],
)
def test_refuses_an_impossible_pass(admin, dates, expected_error):
    [row] = preview_rows(admin, build_csv(f"Ana,1,FL,,,{dates}", extra_columns=PASS_COLUMNS))

    assert row["errors"] == [expected_error]


def test_corrects_the_due_date_of_a_prior_qualification(admin, guard):
    add_prior_qualification(admin, guard, qualifiedOn="2027-03-01", requalDue="2028-03-01")

    import_rows(admin, build_csv("Ana Ruiz,007,FL,,,3/1/27,9/1/27", extra_columns=PASS_COLUMNS))

    assert get_guard(admin, guard)["requalDue"] == "2027-09-01"


def test_cannot_move_the_due_date_of_a_sealed_record(company, admin, guard):
    company.add_record(guard, on="2027-03-01")
    content = build_csv("Ana Ruiz,007,FL,,,3/1/27,9/1/30", extra_columns=PASS_COLUMNS)

    assert "Adjust that on the guard’s page" in preview_rows(admin, content)[0]["errors"][0]


def test_audits_the_import_and_each_changed_guard(admin, guard):
    import_rows(admin, build_csv("Ana Peña,007,FL,,", "Cam,9,FL,,"))

    summary, change, *_ = list_audit_entries(admin)
    assert summary["details"] == {"New": "1", "Changed": "1", "Skipped": "0"}
    assert (change["guardId"], change["details"]["Full name"]) == (
        guard["id"],
        "Ana Ruiz → Ana Peña",
    )
