"""Issues and redeems password links. A link's token is its id, signed with SECRET_KEY."""

from datetime import timedelta

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import delete

from rangeseal.api.errors import ApiError
from rangeseal.auth.passwords import hash_password
from rangeseal.auth.tokens import revoke_user_logins
from rangeseal.clock import get_now
from rangeseal.database import db
from rangeseal.mail.models import QueuedMail
from rangeseal.password_links.models import PasswordLink
from rangeseal.users.models import User

INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)


class LinkExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(410, "link_expired", "This link has expired or was already used.")


def issue_password_link(user: User) -> None:
    """Replace the user's link, and queue the mail that carries the new one."""
    revoke_password_links(user)
    lifetime = INVITATION_LIFETIME if user.is_invited else RESET_LIFETIME
    link = PasswordLink(user=user, expires_at=get_now() + lifetime)
    db.session.add(link)
    db.session.flush()
    db.session.add(QueuedMail(kind="password_link", reference_id=link.id, recipient=user.email))


def revoke_password_links(user: User) -> None:
    db.session.execute(delete(PasswordLink).where(PasswordLink.user_id == user.id))


def find_unexpired_link(link_id: str) -> PasswordLink | None:
    link = db.session.get(PasswordLink, link_id)
    return link if link and link.expires_at > get_now() else None


def create_link_token(link: PasswordLink) -> str:
    return _create_serializer().dumps(link.id)


def load_link(token: str) -> PasswordLink:
    try:
        link = find_unexpired_link(_create_serializer().loads(token))
    except BadData as error:
        raise LinkExpiredError from error
    if link is None:
        raise LinkExpiredError
    return link


def redeem_link(link: PasswordLink, password: str) -> None:
    """Set the password, use the link up, and end the user's sign-ins on every device."""
    password_hash = hash_password(password)
    # Of two simultaneous requests, only one deletes the row.
    statement = delete(PasswordLink).where(PasswordLink.id == link.id).returning(PasswordLink.id)
    user = link.user
    if db.session.scalar(statement) is None:
        raise LinkExpiredError
    user.password_hash = password_hash
    revoke_password_links(user)
    revoke_user_logins(user.id)


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="password-link")
