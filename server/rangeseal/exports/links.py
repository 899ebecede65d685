"""Signed links to bulk exports.

A browser saves a response straight to disk only when it navigates to it, and a navigation carries
no Bearer token. The link stands in for the token for one minute.
"""

from flask import current_app
from flask_jwt_extended import get_jwt
from itsdangerous import BadData, URLSafeTimedSerializer

from rangeseal.api.errors import ApiError
from rangeseal.auth.tokens import LOGIN_ID_CLAIM, load_token_user
from rangeseal.sessions.schemas import SessionFiltersSchema
from rangeseal.sessions.search import SessionFilters
from rangeseal.users.models import User

_LIFETIME_SECONDS = 60


class LinkExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "link_expired", "This link has expired. Start the export again.")


def create_link_token(filters: SessionFilters) -> str:
    """Sign `filters` for the sign-in of the current request."""
    claims = {name: get_jwt()[name] for name in ("sub", LOGIN_ID_CLAIM)}
    return _get_serializer().dumps([claims, SessionFiltersSchema().dump(filters)])


def read_link_token(token: str) -> tuple[User, SessionFilters]:
    try:
        claims, filters = _get_serializer().loads(token, max_age=_LIFETIME_SECONDS)
    except BadData as error:
        raise LinkExpiredError from error
    return load_token_user(claims), SessionFiltersSchema().load(filters)


def _get_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt="bulk-export")
