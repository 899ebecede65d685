from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from rangeseal.clock import get_now
from tests.support.accounts import (
    NEW_PASSWORD,
    extract_link_token,
    invite_user,
    log_in,
    post_with_csrf_token,
    redeem_link,
)


def request_reset(client, email, **options):
    return client.post("/auth/password-reset", json={"email": email}, **options)


@pytest.fixture
def reset_mail(client, instructor, sent_mails):
    request_reset(client, instructor.user["email"])
    return sent_mails[-1]


def test_link_sets_the_new_password(client, instructor, reset_mail):
    redeem_link(client, reset_mail)

    assert log_in(client, instructor.user["email"], NEW_PASSWORD).status_code == 200


def test_requesting_a_reset_leaves_the_old_password_working(client, instructor, reset_mail):
    assert log_in(client, instructor.user["email"]).status_code == 200


def test_reset_ends_earlier_sign_ins(client, instructor, reset_mail):
    redeem_link(client, reset_mail)

    headers = {"Authorization": f"Bearer {instructor.refresh_token}"}
    assert client.post("/auth/refresh", headers=headers).status_code == 401
    assert instructor.get("/me").status_code == 401


def test_link_works_once(client, reset_mail):
    redeem_link(client, reset_mail)

    assert redeem_link(client, reset_mail).status_code == 410


def test_one_of_several_simultaneous_redemptions_succeeds(app, reset_mail):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: redeem_link(app.test_client(), reset_mail), range(4))

    assert sorted(response.status_code for response in responses) == [204, 410, 410, 410]


def test_link_expires_after_an_hour(client, reset_mail):
    with time_machine.travel(get_now() + timedelta(minutes=61)):
        assert redeem_link(client, reset_mail).status_code == 410


def test_newer_link_replaces_the_earlier_one(client, instructor, reset_mail):
    request_reset(client, instructor.user["email"])

    assert redeem_link(client, reset_mail).status_code == 410


def test_altered_token_is_refused(client, reset_mail):
    body = {"token": f"x{extract_link_token(reset_mail)}"}

    assert client.post("/auth/password-link/lookup", json=body).status_code == 410


def test_short_password_is_refused_without_using_up_the_link(client, reset_mail):
    assert "password" in redeem_link(client, reset_mail, "short").json["fieldErrors"]
    assert redeem_link(client, reset_mail).status_code == 204


def test_instructor_gets_no_console_cookie(client, reset_mail):
    assert "Set-Cookie" not in redeem_link(client, reset_mail).headers


def test_admin_is_signed_in_to_the_console(client, admin, sent_mails):
    request_reset(client, admin.user["email"])

    redeem_link(client, sent_mails[0])

    assert post_with_csrf_token(client, "/auth/console/refresh").status_code == 200


def test_unknown_email_gets_the_same_reply_and_no_mail(client, sent_mails):
    response = request_reset(client, " Nobody@Example.com ")

    assert (response.status_code, response.json) == (202, {"email": "nobody@example.com"})
    assert sent_mails == []


def test_deactivated_user_gets_no_mail(client, admin, instructor, sent_mails):
    admin.post(f"/users/{instructor.user['id']}/deactivate")

    request_reset(client, instructor.user["email"])

    assert sent_mails == []


def test_deactivation_ends_a_link(client, admin, instructor, reset_mail):
    admin.post(f"/users/{instructor.user['id']}/deactivate")

    assert redeem_link(client, reset_mail).status_code == 410


def test_reset_does_not_renew_an_invitation(client, admin, sent_mails):
    user = invite_user(admin)
    sent_mails.clear()

    request_reset(client, user["email"])

    assert sent_mails == []


def test_link_ignores_the_host_header(app, client, instructor, sent_mails):
    request_reset(client, instructor.user["email"], headers={"Host": "other.example"})

    assert f"{app.config['PUBLIC_URL']}/console/set-password#" in sent_mails[0].body


def test_sixth_request_in_an_hour_is_refused(client, instructor):
    statuses = [request_reset(client, instructor.user["email"]).status_code for _ in range(6)]

    assert statuses == [202] * 5 + [429]
