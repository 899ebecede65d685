import re

import pytest


@pytest.fixture(autouse=True)
def build_directory(app, tmp_path, monkeypatch):
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-a1b2.js").write_text("export {};")
    (tmp_path / "index.html").write_text('<meta nonce="CSP_NONCE_PLACEHOLDER">')
    monkeypatch.setitem(app.config, "CONSOLE_DIRECTORY", tmp_path)
    return tmp_path


def test_root_redirects_to_the_console(client):
    assert client.get("/").location == "/console/"


def test_deep_link_gets_the_page_with_the_policys_nonce(client):
    response = client.get("/console/guards/42")

    nonce = re.search(r"'nonce-(.+?)'", response.headers["Content-Security-Policy"])[1]
    assert response.text == f'<meta nonce="{nonce}">'


def test_each_response_has_a_new_nonce(client):
    assert client.get("/console/").text != client.get("/console/").text


def test_policy_allows_nothing_unsafe_and_no_framing(client):
    policy = client.get("/console/").headers["Content-Security-Policy"]

    assert "unsafe" not in policy
    assert "frame-ancestors 'none'" in policy


def test_asset_is_cached_for_a_year(client):
    assert client.get("/console/assets/index-a1b2.js").cache_control.max_age == 365 * 86400


@pytest.mark.parametrize("path", ["gone.js", "../index.html", "%2e%2e/index.html"])
def test_asset_outside_the_build_is_not_found(client, path):
    assert client.get(f"/console/assets/{path}").status_code == 404


def test_missing_build_is_not_found(client, build_directory):
    (build_directory / "index.html").unlink()

    assert client.get("/console/").status_code == 404
