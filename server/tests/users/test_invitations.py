from datetime import timedelta

import time_machine

from rangeseal.clock import get_now
from tests.support.accounts import (
    NEW_PASSWORD,
    build_invitation,
    extract_link_token,
    find_user,
    invite_user,
    log_in,
    redeem_link,
)


def test_accepted_invitation_lets_the_user_sign_in_to_the_company(client, admin, sent_mails):
    invite_user(admin, email="Rosa@Example.com", instructorCertNo="K 77")

    redeem_link(client, sent_mails[0])

    user = log_in(client, "rosa@example.com", NEW_PASSWORD).json["user"]
    assert (user["companyId"], user["instructorCertNo"]) == (admin.company["id"], "K 77")


def test_link_describes_the_account(client, admin, sent_mails):
    invite_user(admin, displayName="Rosa Delgado", email="rosa@example.com", role="admin")

    body = {"token": extract_link_token(sent_mails[0])}

    assert client.post("/auth/password-link/lookup", json=body).json == {
        "companyName": admin.company["name"],
        "displayName": "Rosa Delgado",
        "email": "rosa@example.com",
        "isInvited": True,
        "role": "admin",
    }


def test_user_is_invited_until_they_accept(client, admin, sent_mails):
    user = invite_user(admin)

    redeem_link(client, sent_mails[0])

    assert (user["status"], find_user(admin, user["id"])["status"]) == ("invited", "active")


def test_invitation_expires_after_seven_days(client, admin, sent_mails):
    user = invite_user(admin)

    with time_machine.travel(get_now() + timedelta(days=7, minutes=1)):
        admin.sign_in(admin.user["email"])
        assert redeem_link(client, sent_mails[0]).status_code == 410
        assert find_user(admin, user["id"])["invitation"]["isExpired"]


def test_resent_invitation_replaces_the_earlier_link(client, admin, sent_mails):
    user = invite_user(admin)

    admin.post(f"/users/{user['id']}/invitation")

    assert [redeem_link(client, mail).status_code for mail in sent_mails] == [410, 204]


def test_withdrawal_ends_the_link(client, admin, sent_mails):
    user = invite_user(admin)

    admin.delete(f"/users/{user['id']}/invitation")

    assert redeem_link(client, sent_mails[0]).status_code == 410


def test_withdrawal_frees_the_email(admin):
    admin.delete(f"/users/{invite_user(admin)['id']}/invitation")

    assert admin.post("/users", json=build_invitation()).status_code == 201


def test_accepted_invitation_cannot_be_withdrawn(admin, instructor):
    assert admin.delete(f"/users/{instructor.user['id']}/invitation").status_code == 409


def test_email_with_an_account_is_refused(admin, instructor):
    response = admin.post("/users", json=build_invitation(email=instructor.user["email"].upper()))

    assert list(response.json["fieldErrors"]) == ["email"]


def test_name_stays_text_in_the_html_mail(admin, sent_mails):
    invite_user(admin, displayName="<b>Rosa</b> O'Neil")

    assert "<b>" not in sent_mails[0].html
    assert "<b>Rosa</b> O'Neil" in sent_mails[0].body
