"""What a mail says. One pair of templates renders every mail as text and as HTML."""

from dataclasses import dataclass, field

from flask import current_app, render_template
from flask_mail import Message


@dataclass
class MailAction:
    label: str
    url: str


@dataclass
class MailSection:
    title: str
    rows: list[tuple[str, str]]


@dataclass
class MailContent:
    subject: str
    paragraphs: list[str]
    sections: list[MailSection] = field(default_factory=list)
    action: MailAction | None = None
    footnote: str = ""


def build_console_url(path: str) -> str:
    """Use PUBLIC_URL, because a request's Host header is chosen by its sender."""
    return f"{current_app.config['PUBLIC_URL']}/console/{path}"


def render_message(content: MailContent, recipient: str) -> Message:
    return Message(
        # A header must be one line, and a name in the subject can hold a Unicode line separator.
        subject=" ".join(content.subject.split()),
        recipients=[recipient],
        body=render_template("mail.txt", content=content),
        html=render_template("mail.html", content=content),
    )
