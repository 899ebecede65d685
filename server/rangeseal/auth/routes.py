from flask_jwt_extended import get_jwt, verify_jwt_in_request

from rangeseal.api.blueprint import Blueprint
from rangeseal.auth.access import allow_anonymous, get_current_user, require_user
from rangeseal.auth.rate_limits import limit_failed_logins_by_address, limit_failed_logins_by_email
from rangeseal.auth.schemas import (
    AccessTokenSchema,
    CredentialsSchema,
    LoginResultSchema,
    ProfileSchema,
)
from rangeseal.auth.tokens import (
    LOGIN_ID_CLAIM,
    PHONE_LOGIN_LIFETIME,
    authenticate_user,
    create_login,
    issue_access_token,
    issue_refresh_token,
    revoke_login,
)
from rangeseal.database import db

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/login")
@allow_anonymous
@limit_failed_logins_by_email
@limit_failed_logins_by_address
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, LoginResultSchema)
def log_in(credentials: dict[str, str]) -> dict[str, object]:
    """Sign in. A 401 has the code `invalid_credentials` or `account_deactivated`."""
    user = authenticate_user(credentials["email"], credentials["password"])
    login = create_login(user)
    db.session.commit()
    return {
        "token": issue_access_token(user.id, login.id),
        "refresh_token": issue_refresh_token(login, PHONE_LOGIN_LIFETIME),
        "user": user,
        "company": user.company,
    }


@blueprint.post("/auth/refresh")
@blueprint.response(200, AccessTokenSchema)
def refresh_access_token() -> dict[str, str]:
    """Exchange the refresh token, sent as the Bearer token, for an access token.

    The refresh token is not rotated, so a lost reply signs nobody out.
    """
    verify_jwt_in_request(refresh=True)
    return {"token": issue_access_token(get_current_user().id, get_jwt()[LOGIN_ID_CLAIM])}


@blueprint.post("/auth/logout")
@blueprint.response(204)
def log_out() -> None:
    """Revoke both tokens of this sign-in. Send either as the Bearer token."""
    verify_jwt_in_request(verify_type=False)
    revoke_login(get_jwt()[LOGIN_ID_CLAIM])
    db.session.commit()


@blueprint.get("/me")
@require_user
@blueprint.response(200, ProfileSchema)
def get_profile() -> dict[str, object]:
    """Get the signed-in user and their company."""
    user = get_current_user()
    return {"user": user, "company": user.company}
