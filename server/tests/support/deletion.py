"""Deletion requests."""

from tests.support.companies import get_created


def file_guard_request(admin, guard, **fields):
    return get_created(admin.post("/deletion-requests", json={"guardId": guard["id"], **fields}))


def approve_request(admin, request):
    return admin.post(f"/deletion-requests/{request['id']}/approve")


def decline_request(admin, request, reason="A lawsuit needs these records."):
    return admin.post(f"/deletion-requests/{request['id']}/decline", json={"reason": reason})


def reload_request(admin, request):
    items = admin.get("/deletion-requests").json["items"]
    return next(item for item in items if item["id"] == request["id"])


def approve_guard_erasure(admin, guard):
    request = file_guard_request(admin, guard)
    assert approve_request(admin, request).status_code == 204
    return request


def approve_user_erasure(admin, user_client):
    request = user_client.post("/me/deletion-request").json
    assert approve_request(admin, request).status_code == 204
    return request
