"""Invitations, password links and console sign-ins."""

import re

from tests.support.companies import PASSWORD, get_created

NEW_PASSWORD = "a brand new password"


def build_invitation(**overrides):
    return {
        "displayName": "Rosa Delgado",
        "email": "rosa@example.com",
        "role": "instructor",
        **overrides,
    }


def invite_user(admin, **overrides):
    return get_created(admin.post("/users", json=build_invitation(**overrides)))


def find_user(admin, user_id):
    return next((user for user in admin.get("/users").json["items"] if user["id"] == user_id), None)


def extract_link_token(message):
    return re.search(r"/console/set-password#(\S+)", message.body)[1]


def redeem_link(client, message, password=NEW_PASSWORD):
    body = {"token": extract_link_token(message), "password": password}
    return client.post("/auth/password-link/redeem", json=body)


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def log_in_to_console(client, email, password=PASSWORD):
    return client.post("/auth/console/login", json={"email": email, "password": password})


def post_with_csrf_token(client, path):
    csrf_token = client.get_cookie("csrf_refresh_token").value
    return client.post(path, headers={"X-CSRF-TOKEN": csrf_token})


def update_company(admin, **changes):
    return admin.put("/company", json={**admin.get("/company").json, **changes})
