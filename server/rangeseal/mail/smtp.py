"""Sends one message over SMTP."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SEC = 20


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = self.mail
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(
                settings.server, settings.port, timeout=SMTP_TIMEOUT_SEC, context=context
            )
            if settings.use_ssl
            else smtplib.SMTP(settings.server, settings.port, timeout=SMTP_TIMEOUT_SEC)
        )
        if settings.use_tls:
            host.starttls(context=context)
        if settings.username:
            host.login(settings.username, settings.password)
        return host


def send_message(message: Message) -> None:
    """Raise OSError when the server is unreachable or refuses `message`."""
    with _VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
