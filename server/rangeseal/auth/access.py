"""Route decorators that require a role. Put one directly below the route decorator."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

import flask_jwt_extended

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import ApiError
from rangeseal.users.models import User

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def get_current_user() -> User:
    user: User = flask_jwt_extended.get_current_user()
    return user


def allow_anonymous(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Document that the route needs no token."""
    return Blueprint.doc(security=[])(view)


def require_user(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    @wraps(view)
    def call_as_user(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        flask_jwt_extended.verify_jwt_in_request()
        return view(*args, **kwargs)

    return call_as_user


def require_admin(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    @wraps(view)
    def call_as_admin(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        if get_current_user().role != "admin":
            raise ApiError(403, "admin_required", "Only an admin can do this.")
        return view(*args, **kwargs)

    return require_user(call_as_admin)
