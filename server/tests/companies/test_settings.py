import pytest

from tests.support.accounts import update_company


def test_retention_is_24_months_by_default(admin):
    assert admin.get("/company").json["retentionMonths"] == 24


def test_changes_reach_an_instructors_profile(admin, instructor):
    update_company(admin, name="Harbor Group", timeZone="America/Chicago")

    company = instructor.get("/me").json["company"]
    assert (company["name"], company["timeZone"]) == ("Harbor Group", "America/Chicago")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("timeZone", "Mars/Olympus"),
        ("retentionMonths", -1),
        ("retentionMonths", 1.5),
    ],
)
def test_invalid_setting_is_refused(admin, field, value):
    assert list(update_company(admin, **{field: value}).json["fieldErrors"]) == [field]
