import socket

import pytest


@pytest.fixture
def mail_port(app, monkeypatch):
    """Send real SMTP to a loopback port on which nothing listens yet."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    for name, value in {"suppress": False, "server": "127.0.0.1", "port": port}.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    return port
