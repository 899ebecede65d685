"""Issues, checks and revokes tokens."""

from collections.abc import Mapping
from datetime import timedelta

from flask import Response
from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import and_, bindparam, delete, select

from rangeseal.api.errors import ApiError, build_error_response
from rangeseal.auth.models import Login
from rangeseal.auth.passwords import verify_password
from rangeseal.database import db
from rangeseal.extensions import jwt
from rangeseal.users.models import User

LOGIN_ID_CLAIM = "sid"
PHONE_LOGIN_LIFETIME = timedelta(days=365)

_USER_WITH_LOGIN = (
    select(User, Login.id)
    .outerjoin(Login, and_(Login.user_id == User.id, Login.id == bindparam("login_id")))
    .where(User.id == bindparam("user_id"))
)


class SignInRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "Sign in to continue.")


class AccountDeactivatedError(ApiError):
    def __init__(self) -> None:
        message = "This account is deactivated. Ask your admin for access."
        super().__init__(401, "account_deactivated", message)


def authenticate_user(email: str, password: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email))
    is_password_correct = verify_password(user.password_hash if user else None, password)
    if user is None or not is_password_correct:
        raise ApiError(401, "invalid_credentials", "Wrong email or password.")
    if not user.is_active:
        raise AccountDeactivatedError
    return user


def create_login(user: User) -> Login:
    login = Login(user_id=user.id)
    db.session.add(login)
    db.session.flush()
    return login


def issue_access_token(user_id: str, login_id: str) -> str:
    token: str = create_access_token(user_id, additional_claims={LOGIN_ID_CLAIM: login_id})
    return token


def issue_refresh_token(login: Login, lifetime: timedelta) -> str:
    token: str = create_refresh_token(
        login.user_id, expires_delta=lifetime, additional_claims={LOGIN_ID_CLAIM: login.id}
    )
    return token


def revoke_login(login_id: str) -> None:
    db.session.execute(delete(Login).where(Login.id == login_id))


def revoke_user_logins(user_id: str) -> None:
    db.session.execute(delete(Login).where(Login.user_id == user_id))


def load_token_user(claims: Mapping[str, str]) -> User:
    """Return the user of a decoded token; raise 401 if it is revoked or the user deactivated."""
    parameters = {"user_id": claims["sub"], "login_id": claims.get(LOGIN_ID_CLAIM)}
    row = db.session.execute(_USER_WITH_LOGIN, parameters).first()
    if row is None:
        raise SignInRequiredError
    user, login_id = row
    if not user.is_active:
        raise AccountDeactivatedError
    if login_id is None:
        raise SignInRequiredError
    return user


def _refuse_token(*_details: object) -> Response:
    return build_error_response(SignInRequiredError())


jwt.user_lookup_loader(lambda _header, claims: load_token_user(claims))
jwt.unauthorized_loader(_refuse_token)
jwt.invalid_token_loader(_refuse_token)
jwt.expired_token_loader(_refuse_token)
