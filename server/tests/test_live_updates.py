import pytest

from rangeseal.extensions import socketio


@pytest.fixture
def connect(app):
    sockets = []

    def connect_socket(auth):
        sockets.append(socketio.test_client(app, auth=auth))
        return sockets[-1]

    yield connect_socket
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


def list_changed_resources(socket):
    return {event["args"][0]["resource"] for event in socket.get_received()}


def test_admin_hears_of_a_synced_record(company, admin, connect):
    record = company.build_record()
    socket = connect({"token": admin.token})

    company.instructor.upload_record(record)

    assert "sessions" in list_changed_resources(socket)


def test_another_companys_admin_hears_nothing(company, other_company, connect):
    socket = connect({"token": other_company.admin.token})

    company.add_record()

    assert socket.get_received() == []


def test_refused_write_is_not_announced(admin, connect):
    socket = connect({"token": admin.token})

    admin.post(f"/users/{admin.user['id']}/deactivate")

    assert socket.get_received() == []


@pytest.mark.parametrize("auth", [None, "text", {}, {"token": 7}, {"token": "not.a.token"}])
def test_connection_needs_a_token(connect, auth):
    assert not connect(auth).is_connected()


def test_instructor_cannot_connect(instructor, connect):
    assert not connect({"token": instructor.token}).is_connected()


def test_refresh_token_cannot_connect(admin, connect):
    assert not connect({"token": admin.refresh_token}).is_connected()


def test_signed_out_token_cannot_connect(admin, connect):
    admin.post("/auth/logout")

    assert not connect({"token": admin.token}).is_connected()


def test_deactivation_closes_the_connection(company, admin, connect):
    socket = connect({"token": admin.token})

    company.add_user("admin").post(f"/users/{admin.user['id']}/deactivate")

    assert not socket.is_connected()
