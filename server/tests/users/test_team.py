from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.accounts import find_user, invite_user, log_in


def list_names(admin, **query):
    return [user["displayName"] for user in admin.get("/users", query_string=query).json["items"]]


def update_user(admin, user, **changes):
    fields = {key: user[key] for key in ("displayName", "instructorCertNo", "role")}
    return admin.put(f"/users/{user['id']}", json={**fields, **changes})


def test_list_holds_only_this_company(admin, other_company):
    assert list_names(admin) == ["Dana Whitfield", "Jo Mercer"]


def test_search_ignores_case_and_accents(admin):
    invite_user(admin, displayName="José Peña")

    assert list_names(admin, search="PENA") == ["José Peña"]


def test_search_treats_a_percent_sign_as_text(admin):
    assert list_names(admin, search="%") == []


def test_search_finds_a_new_name(admin, instructor):
    update_user(admin, instructor.user, displayName="Dana Okoro")

    assert list_names(admin, search="okoro") == ["Dana Okoro"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"status": "active"}, ["Jo Mercer"]),
        ({"status": "invited"}, ["Rosa Delgado"]),
        ({"status": "deactivated"}, ["Dana Whitfield"]),
        ({"role": "instructor", "sort": "-name"}, ["Rosa Delgado", "Dana Whitfield"]),
    ],
)
def test_list_filters(admin, instructor, query, expected_names):
    invite_user(admin, displayName="Rosa Delgado")
    admin.post(f"/users/{instructor.user['id']}/deactivate")

    assert list_names(admin, **query) == expected_names


def test_list_shows_the_last_sync(admin, instructor):
    instructor.get("/roster")

    assert find_user(admin, instructor.user["id"])["lastSyncedAt"] is not None


def test_new_certificate_number_reaches_the_profile(admin, instructor):
    update_user(admin, instructor.user, instructorCertNo="K 9")

    assert instructor.get("/me").json["user"]["instructorCertNo"] == "K 9"


def test_deactivation_stops_the_users_token(admin, instructor):
    admin.post(f"/users/{instructor.user['id']}/deactivate")

    assert instructor.get("/roster").json["code"] == "account_deactivated"


def test_reactivated_user_can_sign_in(client, admin, instructor):
    admin.post(f"/users/{instructor.user['id']}/deactivate")
    admin.post(f"/users/{instructor.user['id']}/reactivate")

    assert log_in(client, instructor.user["email"]).status_code == 200


def test_reactivation_does_not_revive_an_earlier_token(admin, instructor):
    admin.post(f"/users/{instructor.user['id']}/deactivate")
    admin.post(f"/users/{instructor.user['id']}/reactivate")

    assert instructor.get("/roster").status_code == 401


def test_last_admin_cannot_be_deactivated(admin):
    assert admin.post(f"/users/{admin.user['id']}/deactivate").json["code"] == "last_admin"
    assert admin.get("/users").status_code == 200


def test_last_admin_cannot_become_an_instructor(admin):
    assert update_user(admin, admin.user, role="instructor").json["code"] == "last_admin"


def test_invited_admin_does_not_count_as_an_admin(admin):
    invite_user(admin, role="admin")

    assert admin.post(f"/users/{admin.user['id']}/deactivate").status_code == 409


def test_admins_who_all_leave_at_once_leave_one_admin(company):
    admins = [company.admin, *(company.add_user("admin") for _ in range(3))]

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda admin: admin.post(f"/users/{admin.user['id']}/deactivate"), admins
        )

    assert sorted(response.status_code for response in responses) == [204, 204, 204, 409]
