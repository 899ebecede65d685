from tests.support.roster import add_license, add_prior_qualification, deactivate_guard


def get_roster_guard(instructor):
    [guard] = instructor.get("/roster").json["items"]
    return guard


def test_lists_a_deactivated_guard_as_inactive(company, admin, instructor):
    deactivate_guard(admin, company.add_guard())

    assert get_roster_guard(instructor)["active"] is False


def test_a_guard_has_the_fields_of_the_primary_license(company, admin, instructor):
    add_license(admin, company.add_guard(), state="TX", licenseNumber="C 1", isPrimary=True)

    guard = get_roster_guard(instructor)

    assert (guard["licenseState"], guard["licenseNo"]) == ("TX", "C 1")


def test_carries_the_latest_two_passes_of_each_requirement(company, admin, instructor):
    guard = company.add_guard()
    add_prior_qualification(admin, guard, qualifiedOn="2020-01-01", firearmType="rifle")
    for year in (2025, 2023, 2024):
        add_prior_qualification(admin, guard, qualifiedOn=f"{year}-01-01")

    certifications = get_roster_guard(instructor)["certifications"]

    assert sorted(item["qualifiedOn"][:4] for item in certifications) == ["2020", "2024", "2025"]


def test_answers_304_while_nothing_changed(company, instructor):
    company.add_guard()
    etag = instructor.get("/roster").headers["ETag"]

    assert instructor.get("/roster", headers={"If-None-Match": etag}).status_code == 304


def test_a_change_replaces_the_etag(company, admin, instructor):
    guard = company.add_guard()
    etag = instructor.get("/roster").headers["ETag"]

    add_prior_qualification(admin, guard)

    assert instructor.get("/roster", headers={"If-None-Match": etag}).status_code == 200
