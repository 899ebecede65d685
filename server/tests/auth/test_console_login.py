import pytest

from rangeseal.config import load_config
from tests.support.accounts import log_in_to_console, post_with_csrf_token


@pytest.fixture
def browser(client, admin):
    """A client that holds the admin's console cookies."""
    log_in_to_console(client, admin.user["email"])
    return client


def test_refresh_token_is_only_in_an_http_only_cookie(client, admin):
    response = log_in_to_console(client, admin.user["email"])

    cookie = client.get_cookie("refresh_token_cookie", path="/auth/console")
    assert (cookie.http_only, cookie.secure, cookie.same_site) == (True, True, "Strict")
    assert cookie.value not in response.text


def test_cookie_is_not_secure_when_the_public_url_is_plain_http(environment):
    config = load_config({**environment, "PUBLIC_URL": "http://rangeseal.lan"})

    assert config["JWT_COOKIE_SECURE"] is False


def test_instructor_is_told_to_use_the_phone_app(client, instructor):
    response = log_in_to_console(client, instructor.user["email"])

    assert (response.status_code, response.json["code"]) == (403, "instructor_account")
    assert "Set-Cookie" not in response.headers


def test_wrong_password_does_not_reveal_an_instructor_account(client, instructor):
    response = log_in_to_console(client, instructor.user["email"], "not the password")

    assert response.json["code"] == "invalid_credentials"


def test_failures_on_the_phone_route_count_toward_the_console_limit(client, admin):
    for _ in range(10):
        client.post("/auth/login", json={"email": admin.user["email"], "password": "wrong"})

    assert log_in_to_console(client, admin.user["email"]).status_code == 429


def test_refresh_returns_a_working_access_token(browser):
    token = post_with_csrf_token(browser, "/auth/console/refresh").json["token"]

    assert browser.get("/users", headers={"Authorization": f"Bearer {token}"}).status_code == 200


@pytest.mark.parametrize("path", ["/auth/console/refresh", "/auth/console/logout"])
@pytest.mark.parametrize("headers", [{}, {"X-CSRF-TOKEN": "guess"}])
def test_cookie_routes_need_the_csrf_token(browser, path, headers):
    assert browser.post(path, headers=headers).status_code == 401


def test_cookies_alone_do_not_authorize_an_api_call(browser):
    assert browser.get("/users").status_code == 401


def test_logout_revokes_a_copy_of_the_cookies(browser):
    refresh_token = browser.get_cookie("refresh_token_cookie", path="/auth/console").value
    csrf_token = browser.get_cookie("csrf_refresh_token").value

    post_with_csrf_token(browser, "/auth/console/logout")

    browser.set_cookie("refresh_token_cookie", refresh_token, path="/auth/console")
    response = browser.post("/auth/console/refresh", headers={"X-CSRF-TOKEN": csrf_token})
    assert response.status_code == 401


def test_demoted_admin_cannot_refresh(browser, company, admin):
    changes = {"displayName": "Jo Mercer", "role": "instructor"}
    company.add_user("admin").put(f"/users/{admin.user['id']}", json=changes)

    assert post_with_csrf_token(browser, "/auth/console/refresh").status_code == 401
