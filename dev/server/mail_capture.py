"""An SMTP server on loopback that keeps every mail in memory, and pages that show them."""

import email
import email.policy
from dataclasses import asdict, dataclass

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, Response, jsonify, render_template_string, request

_PAGE_TEMPLATE = """<!doctype html>
<title>Captured mail</title>
<body style="max-width: 720px; margin: 24px auto; font-family: sans-serif">
<h1>Captured mail</h1>
{% for mail in mails %}
  <details name="mail" {{ 'open' if loop.first }} style="margin: 12px 0">
    <summary><b>{{ mail.subject }}</b> to {{ mail.to }}</summary>
    <iframe srcdoc="<base target=_top>{{ mail.html }}" title="{{ mail.subject }}"
            style="width: 100%; height: 560px; margin-top: 12px; border: 0"></iframe>
  </details>
{% else %}
  <p>No mail since the API started.</p>
{% endfor %}
"""


@dataclass
class CapturedMail:
    to: str
    subject: str
    text: str
    html: str


class Mailbox:
    def __init__(self) -> None:
        self.mails: list[CapturedMail] = []

    # aiosmtpd finds its hooks by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        text, html = (message.get_body([subtype]) for subtype in ("plain", "html"))
        self.mails.append(
            CapturedMail(
                to=str(message["To"]),
                subject=str(message["Subject"]),
                text=text.get_content() if text else "",
                html=html.get_content() if html else "",
            )
        )
        return "250 OK"

    def list_mails(self) -> Response | str:
        """Newest first: a page for a browser, else JSON. `?to=` selects one recipient."""
        mails = [mail for mail in self.mails[::-1] if request.args.get("to") in {None, mail.to}]
        if request.accept_mimetypes.best_match(["application/json", "text/html"]) == "text/html":
            return render_template_string(_PAGE_TEMPLATE, mails=mails)
        return jsonify([asdict(mail) for mail in mails])


def start_mail_capture(app: Flask) -> None:
    """Listen on the application's MAIL_PORT in a daemon thread, and add `GET /dev/mail`."""
    mailbox = Mailbox()
    Controller(mailbox, hostname="127.0.0.1", port=app.config["MAIL_PORT"]).start()
    app.add_url_rule("/dev/mail", view_func=mailbox.list_mails)
