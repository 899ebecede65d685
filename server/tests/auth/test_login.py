from datetime import timedelta

import pytest
import time_machine

from rangeseal.clock import get_now
from tests.support.accounts import log_in


def post_with_token(client, path, token):
    return client.post(path, headers={"Authorization": f"Bearer {token}"})


def deactivate_user(admin, user_client):
    assert admin.post(f"/users/{user_client.user['id']}/deactivate").status_code == 204


def test_login_returns_both_tokens_with_the_profile(client, instructor):
    login = log_in(client, instructor.user["email"]).json

    assert set(login) == {"token", "refreshToken", "user", "company"}
    assert instructor.get("/me").json == {"user": login["user"], "company": login["company"]}


def test_login_ignores_the_case_of_the_email_and_surrounding_spaces(client, instructor):
    assert log_in(client, f" {instructor.user['email'].upper()} ").status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_reply(client, instructor):
    wrong_password = log_in(client, instructor.user["email"], "wrong")
    unknown_email = log_in(client, "nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json == unknown_email.json
    assert wrong_password.json["code"] == "invalid_credentials"


def test_ten_failures_block_the_email_in_any_letter_case(client, instructor):
    for _ in range(10):
        log_in(client, instructor.user["email"].upper(), "wrong")

    assert log_in(client, instructor.user["email"]).status_code == 429


def test_failures_of_one_email_do_not_block_a_colleague(client, instructor, admin):
    for _ in range(11):
        log_in(client, instructor.user["email"], "wrong")

    assert log_in(client, admin.user["email"]).status_code == 200


def test_a_hundred_failures_block_the_address(client, company):
    for _ in range(10):
        email = company.add_user("instructor").user["email"]
        for _ in range(10):
            log_in(client, email, "wrong")

    assert log_in(client, company.admin.user["email"]).status_code == 429


def test_successful_logins_are_not_limited(client, instructor):
    assert {log_in(client, instructor.user["email"]).status_code for _ in range(12)} == {200}


def test_an_access_token_expires(instructor):
    with time_machine.travel(get_now() + timedelta(hours=1)):
        assert instructor.get("/me").status_code == 401


def test_a_refresh_token_gives_a_working_access_token_months_later(client, instructor):
    with time_machine.travel(get_now() + timedelta(days=200)):
        token = post_with_token(client, "/auth/refresh", instructor.refresh_token).json["token"]

        assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_a_refresh_token_works_again_after_a_lost_reply(client, instructor):
    post_with_token(client, "/auth/refresh", instructor.refresh_token)

    assert post_with_token(client, "/auth/refresh", instructor.refresh_token).status_code == 200


def test_an_access_token_cannot_refresh(instructor):
    assert instructor.post("/auth/refresh").status_code == 401


def test_a_refresh_token_cannot_call_the_api(client, instructor):
    assert post_with_token(client, "/sessions", instructor.refresh_token).status_code == 401


@pytest.mark.parametrize("token_name", ["token", "refresh_token"])
def test_logout_revokes_both_tokens(client, instructor, token_name):
    post_with_token(client, "/auth/logout", getattr(instructor, token_name))

    assert instructor.get("/me").status_code == 401
    assert post_with_token(client, "/auth/refresh", instructor.refresh_token).status_code == 401


def test_logout_leaves_another_device_signed_in(client, instructor):
    other_device_token = log_in(client, instructor.user["email"]).json["token"]

    post_with_token(client, "/auth/logout", other_device_token)

    assert instructor.get("/me").status_code == 200


def test_a_deactivated_users_tokens_stop_working(admin, client, instructor):
    deactivate_user(admin, instructor)

    responses = [
        instructor.get("/roster"),
        post_with_token(client, "/auth/refresh", instructor.refresh_token),
    ]

    assert {(r.status_code, r.json["code"]) for r in responses} == {(401, "account_deactivated")}


def test_deactivation_is_revealed_only_with_the_right_password(admin, client, instructor):
    deactivate_user(admin, instructor)

    assert log_in(client, instructor.user["email"]).json["code"] == "account_deactivated"
    assert log_in(client, instructor.user["email"], "wrong").json["code"] == "invalid_credentials"
