"""Delivery to a mail server that requires STARTTLS and a login."""

import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from aiosmtpd.smtp import AuthResult

from tests.support.accounts import find_user, invite_user

# aiosmtpd reads an attribute that it has itself deprecated.
pytestmark = pytest.mark.filterwarnings("ignore:Session.login_data")


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate of the loopback address, with its key."""
    path = tmp_path / "certificate.pem"
    options = "-x509 -nodes -newkey rsa:2048 -subj /CN=mail -addext subjectAltName=IP:127.0.0.1"
    subprocess.run(["openssl", "req", *options.split(), "-keyout", path, "-out", path], check=True)
    return path


@pytest.fixture(autouse=True)
def mail_server(app, monkeypatch, mail_port, certificate_path):
    for name, value in {"use_tls": True, "username": "mailer", "password": "secret"}.items():
        monkeypatch.setattr(app.extensions["mail"], name, value)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    controller = Controller(
        Sink(),
        hostname="127.0.0.1",
        port=mail_port,
        ready_timeout=60,
        tls_context=context,
        require_starttls=True,
        auth_required=True,
        authenticator=lambda *arguments: AuthResult(
            success=arguments[-1] == (b"mailer", b"secret")
        ),
    )
    controller.start()
    yield
    controller.stop()


def test_mail_is_sent_to_a_server_with_a_trusted_certificate(admin, monkeypatch, certificate_path):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    user = invite_user(admin)

    assert find_user(admin, user["id"])["invitation"]["isSent"] is True


def test_mail_is_not_sent_to_a_server_with_an_untrusted_certificate(admin):
    user = invite_user(admin)

    assert find_user(admin, user["id"])["invitation"]["isSent"] is False
