"""The console's sign-in, whose refresh token is an HttpOnly cookie that scripts cannot read."""

from datetime import timedelta

from flask import Response, after_this_request
from flask_jwt_extended import (
    get_jwt,
    set_refresh_cookies,
    unset_refresh_cookies,
    verify_jwt_in_request,
)

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import ApiError
from rangeseal.auth.access import allow_anonymous, get_current_user
from rangeseal.auth.rate_limits import limit_failed_logins_by_address, limit_failed_logins_by_email
from rangeseal.auth.schemas import AccessTokenSchema, ConsoleLoginResultSchema, CredentialsSchema
from rangeseal.auth.tokens import (
    LOGIN_ID_CLAIM,
    SignInRequiredError,
    authenticate_user,
    create_login,
    issue_access_token,
    issue_refresh_token,
    revoke_login,
)
from rangeseal.database import db
from rangeseal.users.models import User

CONSOLE_LOGIN_LIFETIME = timedelta(days=14)

blueprint = Blueprint("console_auth", __name__)


def start_console_login(admin: User) -> str:
    """Set the refresh and CSRF cookies on the response, and return an access token."""
    login = create_login(admin)
    refresh_token = issue_refresh_token(login, CONSOLE_LOGIN_LIFETIME)

    @after_this_request
    def set_cookies(response: Response) -> Response:
        max_age_sec = int(CONSOLE_LOGIN_LIFETIME.total_seconds())
        set_refresh_cookies(response, refresh_token, max_age=max_age_sec)
        return response

    return issue_access_token(admin.id, login.id)


@blueprint.post("/auth/console/login")
@allow_anonymous
@limit_failed_logins_by_email
@limit_failed_logins_by_address
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, ConsoleLoginResultSchema)
def log_in_to_console(credentials: dict[str, str]) -> dict[str, object]:
    """Sign an admin in, and set the cookies. An instructor gets 403 `instructor_account`."""
    user = authenticate_user(credentials["email"], credentials["password"])
    if user.role != "admin":
        message = "This is an instructor’s account. Sign in with the RangeSeal phone app instead."
        raise ApiError(403, "instructor_account", message)
    token = start_console_login(user)
    db.session.commit()
    return {"token": token, "user": user, "company": user.company}


@blueprint.post("/auth/console/refresh")
@blueprint.doc(security=[{"refreshCookie": []}])
@blueprint.response(200, AccessTokenSchema)
def refresh_console_token() -> dict[str, str]:
    """Exchange the refresh cookie for an access token."""
    verify_jwt_in_request(refresh=True, locations="cookies")
    user = get_current_user()
    if user.role != "admin":
        raise SignInRequiredError
    return {"token": issue_access_token(user.id, get_jwt()[LOGIN_ID_CLAIM])}


@blueprint.post("/auth/console/logout")
@blueprint.doc(security=[{"refreshCookie": []}])
@blueprint.response(204)
def log_out_of_console() -> Response:
    """Revoke this sign-in, and remove its cookies."""
    verify_jwt_in_request(refresh=True, locations="cookies")
    revoke_login(get_jwt()[LOGIN_ID_CLAIM])
    db.session.commit()
    response = Response(status=204)
    unset_refresh_cookies(response)
    return response
