from rangeseal.mail.content import MailAction, MailContent, build_console_url
from rangeseal.password_links.service import (
    INVITATION_LIFETIME,
    create_link_token,
    find_unexpired_link,
)

_ROLE_DESCRIPTIONS = {
    "instructor": "an instructor. You will run and seal qualifications in the RangeSeal phone app",
    "admin": "an admin. You will manage guards, courses and records in the RangeSeal console",
}


def build_password_link_mail(link_id: str) -> MailContent | None:
    link = find_unexpired_link(link_id)
    if link is None:
        return None
    user = link.user
    # A browser sends the fragment to no server, which keeps the token out of access logs.
    url = build_console_url(f"set-password#{create_link_token(link)}")
    greeting = f"Hello {user.display_name},"

    if user.is_invited:
        return MailContent(
            subject=f"Join {user.company.name} on RangeSeal",
            paragraphs=[
                greeting,
                f"{user.company.name} has added you as {_ROLE_DESCRIPTIONS[user.role]}.",
            ],
            action=MailAction("Accept the invitation", url),
            footnote=f"The link works once, and for {INVITATION_LIFETIME.days} days.",
        )
    return MailContent(
        subject="Reset your RangeSeal password",
        paragraphs=[greeting, f"Someone asked to reset the password of {user.email}."],
        action=MailAction("Choose a new password", url),
        footnote="The link works once, and for an hour. If you did not ask, ignore this mail.",
    )
