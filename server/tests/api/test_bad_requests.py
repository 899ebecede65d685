import pytest

from rangeseal.config import MAX_JSON_BODY_BYTES

# The login's rate limiter, the marshmallow routes and the record route each read the body.
JSON_PATHS = ["/auth/login", "/guards", "/sessions"]


def post_json_bytes(client, path, content):
    return client.post(path, data=content, content_type="application/json")


@pytest.mark.parametrize("path", JSON_PATHS)
def test_oversized_json_is_refused(admin, path):
    response = post_json_bytes(admin, path, b" " * (MAX_JSON_BODY_BYTES + 1))

    assert (response.status_code, response.json["code"]) == (413, "request_entity_too_large")


@pytest.mark.parametrize("path", JSON_PATHS)
@pytest.mark.parametrize("depth", [500, 900, 200_000])
@pytest.mark.parametrize("key", ["email", "record"])
def test_deeply_nested_json_is_refused(admin, path, depth, key):
    content = f'{{"{key}":{"[" * depth}{"]" * depth}}}'

    assert post_json_bytes(admin, path, content).status_code in {400, 422}


@pytest.mark.parametrize("path", JSON_PATHS)
@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"null", b"[]", b'{"email":NaN}', b'{"email":"\xff"}', rb'{"email":"\ud800"}'],
)
def test_a_malformed_body_gets_an_error_object(admin, path, content):
    response = post_json_bytes(admin, path, content)

    assert response.status_code in {400, 422}
    assert {"code", "message"} <= set(response.json)


def test_field_errors_are_keyed_by_dotted_path(admin):
    response = admin.post("/courses", json={"stages": [{"rounds": 0}]})

    assert "stages.0.rounds" in response.json["fieldErrors"]


@pytest.mark.parametrize("name", ["🎯" * 101, "with\0nul"], ids=["202 UTF-16 units", "NUL"])
def test_text_that_a_phone_could_not_seal_is_refused(admin, name):
    assert "fullName" in admin.post("/guards", json={"fullName": name}).json["fieldErrors"]


@pytest.mark.parametrize(
    "path", ["/unknown", "/sessions/not-an-id", "/files/..%2Frangeseal.sqlite3"]
)
def test_an_unknown_path_gets_an_error_object(admin, path):
    assert admin.get(path).json["code"] == "not_found"
