"""The team list."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import UnaryExpression, exists, select

from rangeseal.api.paging import Page, paginate
from rangeseal.clock import get_now
from rangeseal.database import db
from rangeseal.mail.models import QueuedMail
from rangeseal.password_links.models import PasswordLink
from rangeseal.text import build_search_condition
from rangeseal.users.models import User
from rangeseal.users.schemas import UserQuery, UserSort, UserStatus

_STATUS_CONDITIONS = {
    "active": User.is_active & User.password_hash.is_not(None),
    "invited": User.is_active & User.password_hash.is_(None),
    "deactivated": ~User.is_active,
}

_ORDERINGS: dict[UserSort, UnaryExpression[Any]] = {
    "name": User.search_text.asc(),
    "-name": User.search_text.desc(),
    "role": User.role.asc(),
    "-role": User.role.desc(),
    "lastSyncedAt": User.last_synced_at.asc().nulls_first(),
    "-lastSyncedAt": User.last_synced_at.desc().nulls_last(),
}


def list_company_users(company_id: str, query: UserQuery) -> Page[dict[str, object]]:
    statement = (
        select(User)
        .where(User.company_id == company_id)
        .order_by(_ORDERINGS[query.get("sort", "name")], User.search_text, User.id)
    )
    if "search" in query:
        statement = statement.where(build_search_condition(User.search_text, query["search"]))
    if "role" in query:
        statement = statement.where(User.role == query["role"])
    if "status" in query:
        statement = statement.where(_STATUS_CONDITIONS[query["status"]])
    page = paginate(statement, query)
    return Page(describe_users(page.items), page.total_count)


def describe_users(users: Sequence[User]) -> list[dict[str, object]]:
    """Return the values of `UserSchema` for each of `users`."""
    invitations = _load_invitations([user.id for user in users if user.is_invited])
    return [
        {
            "id": user.id,
            "email": user.email,
            "display_name": user.display_name,
            "instructor_cert_no": user.instructor_cert_no,
            "role": user.role,
            "status": _get_status(user),
            "last_synced_at": user.last_synced_at,
            "invitation": invitations.get(user.id),
        }
        for user in users
    ]


def _get_status(user: User) -> UserStatus:
    if not user.is_active:
        return "deactivated"
    return "invited" if user.is_invited else "active"


def _load_invitations(user_ids: list[str]) -> dict[str, dict[str, object]]:
    has_queued_mail = exists().where(QueuedMail.reference_id == PasswordLink.id)
    rows = db.session.execute(
        select(PasswordLink, has_queued_mail).where(PasswordLink.user_id.in_(user_ids))
    )
    return {
        link.user_id: {
            "expires_at": link.expires_at,
            "is_expired": link.expires_at <= get_now(),
            "is_sent": not is_queued,
        }
        for link, is_queued in rows
    }
