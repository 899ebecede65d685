import pytest
import time_machine

from tests.support.accounts import invite_user, update_company


def list_entries(admin, **query):
    return admin.get("/audit-entries", query_string=query).json["items"]


def list_actions(admin, **query):
    return [entry["action"] for entry in list_entries(admin, **query)]


def test_entries_are_newest_first(company, admin):
    company.add_guard()
    invite_user(admin)

    assert list_actions(admin) == ["user.invited", "guard.created"]


def test_entry_names_the_actor_and_the_change(admin):
    update_company(admin, retentionMonths=36)

    (entry,) = list_entries(admin)

    assert entry["actorName"] == "Jo Mercer"
    assert entry["details"] == [{"label": "Retention in months", "text": "24 → 36"}]


def test_saving_without_a_change_adds_no_entry(admin):
    update_company(admin)

    assert list_entries(admin) == []


def test_another_companys_entries_are_hidden(admin, other_company):
    other_company.add_guard()

    assert list_entries(admin) == []


@pytest.mark.parametrize(
    ("kind", "expected_actions"),
    [
        ("voided", {"session.voided"}),
        ("exported", {"session.exported"}),
        ("changed", {"guard.created", "course.published"}),
    ],
)
def test_filter_by_kind(company, admin, kind, expected_actions):
    record = company.add_record()
    admin.post(f"/sessions/{record['id']}/pdf-exports")
    admin.post(f"/sessions/{record['id']}/void", json={"reason": "Wrong lane."})

    assert set(list_actions(admin, kind=kind)) == expected_actions


def test_filter_by_actor(company, admin):
    other_admin = company.add_user("admin")
    company.add_guard()
    invite_user(other_admin)

    assert list_actions(admin, actorId=other_admin.user["id"]) == ["user.invited"]


def test_search_ignores_case_and_accents(company, admin):
    company.add_guard(fullName="Thu Nguyễn")
    company.add_guard(fullName="Marcus Bell")

    assert [entry["subjectName"] for entry in list_entries(admin, search="NGUYEN")] == [
        "Thu Nguyễn"
    ]


@pytest.mark.parametrize(("day", "expected_count"), [("2026-03-09", 1), ("2026-03-10", 0)])
def test_dates_are_days_in_the_companys_time_zone(company, admin, day, expected_count):
    with time_machine.travel("2026-03-09T23:30:00-04:00"):
        admin.sign_in(admin.user["email"])
        company.add_guard()

        assert len(list_entries(admin, fromDate=day, toDate=day)) == expected_count
