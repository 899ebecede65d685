"""Walks every route of openapi.json. A route needs an admin unless it is listed here."""

import re

import pytest

from tests.support.builders import build_course_draft
from tests.support.openapi import OPERATIONS

URL_VARIABLE = re.compile(r"<(?:[^:>]+:)?(\w+)>")

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/login",
    "POST /auth/console/login",
    "POST /auth/password-reset",
    "POST /auth/password-link/lookup",
    "POST /auth/password-link/redeem",
}
# These take a refresh token, a cookie or a signed link instead of an access token.
OTHER_CREDENTIAL_OPERATIONS = {
    "POST /auth/refresh",
    "POST /auth/console/refresh",
    "POST /auth/console/logout",
    "GET /session-exports",
}
INSTRUCTOR_OPERATIONS = {
    "POST /auth/logout",
    "GET /me",
    "POST /me/deletion-request",
    "GET /roster",
    "GET /courses",
    "GET /licenses",
    "PUT /files/{sha256}",
    "GET /files/{sha256}",
    "POST /sessions",
    "GET /sessions",
    "GET /sessions/{session_id}",
}

# Valid bodies, so that a request gets past validation and reaches the lookup of its id.
BODIES = {
    "PATCH /courses/{course_id}": {"isArchived": True},
    "POST /courses/{course_id}/versions": build_course_draft(baseVersion=1, name="Revised"),
    "PUT /certifications/{certification_id}/due-date": {
        "requalDue": "2099-01-01",
        "reason": "Leave",
    },
    "POST /deletion-requests/{request_id}/decline": {"reason": "Legal hold"},
    "PUT /guards/{guard_id}": {"fullName": "Tom Okafor", "employeeNo": "77"},
    "POST /guards/{guard_id}/certifications": {
        "state": "FL",
        "qualifiedOn": "2025-01-01",
        "requalDue": "2026-01-01",
    },
    "POST /guards/{guard_id}/licenses": {"state": "OH"},
    "PUT /licenses/{license_id}": {"state": "OH"},
    "POST /licenses/{license_id}/renew": {"licenseNumber": "1", "expiresOn": "2150-01-01"},
    "POST /sessions/{session_id}/void": {"reason": "Duplicate"},
    "PUT /users/{user_id}": {"displayName": "Sam", "role": "instructor"},
}

PROTECTED_OPERATIONS = [name for name in OPERATIONS if name not in PUBLIC_OPERATIONS]
ADMIN_OPERATIONS = [
    name
    for name in PROTECTED_OPERATIONS
    if name not in INSTRUCTOR_OPERATIONS | OTHER_CREDENTIAL_OPERATIONS
]
# An upload names a hash too, and writes to the caller's own store.
ID_OPERATIONS = [name for name in OPERATIONS if "{" in name and name != "PUT /files/{sha256}"]
LIST_PATHS = [
    name.removeprefix("GET ") for name in OPERATIONS if name.startswith("GET ") and "{" not in name
]


def call_operation(client, operation, path_values):
    method, path = operation.split()
    return client.open(path.format(**path_values), method=method, json=BODIES.get(operation, {}))


def collect_statuses(client, operations, path_values):
    return {name: call_operation(client, name, path_values).status_code for name in operations}


def test_openapi_json_lists_every_api_route(app):
    replacement = r"{\1}"
    routes = {
        f"{method} {URL_VARIABLE.sub(replacement, rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not rule.endpoint.startswith("console.")
    }

    assert routes == set(OPERATIONS)


def test_an_anonymous_caller_is_refused(client, path_values):
    statuses = collect_statuses(client, PROTECTED_OPERATIONS, path_values)

    assert statuses == dict.fromkeys(PROTECTED_OPERATIONS, 401)


def test_an_instructor_is_refused_where_an_admin_is_needed(instructor, path_values):
    statuses = collect_statuses(instructor, ADMIN_OPERATIONS, path_values)

    assert statuses == dict.fromkeys(ADMIN_OPERATIONS, 403)


def test_another_companys_ids_are_not_found(other_company, path_values):
    statuses = collect_statuses(other_company.admin, ID_OPERATIONS, path_values)

    assert statuses == dict.fromkeys(ID_OPERATIONS, 404)


@pytest.mark.parametrize("operation", ID_OPERATIONS)
def test_the_same_ids_are_found_by_their_own_company(admin, path_values, operation):
    assert call_operation(admin, operation, path_values).status_code != 404


def test_another_companys_guard_is_not_found_in_a_request_body(other_company, path_values):
    body = {"guardId": path_values["guard_id"]}

    assert other_company.admin.post("/deletion-requests", json=body).status_code == 404


def test_no_list_or_export_shows_another_companys_data(other_company, path_values):
    private_values = ["Marcus Bell", *(value for value in path_values.values() if value != 1)]

    bodies = {path: other_company.admin.get(path).data for path in LIST_PATHS}

    leaks = [
        (path, value)
        for path in bodies
        for value in private_values
        if value.encode() in bodies[path]
    ]
    assert leaks == []
