"""Limits on failed sign-ins and reset mails. A whole range can share one IP address."""

from flask import request
from werkzeug.wrappers import Response

from rangeseal.api.blueprint import decode_json
from rangeseal.extensions import limiter


def _get_submitted_email() -> str:
    body = decode_json(request.get_data() or b"null", object)
    email = body.get("email") if isinstance(body, dict) else None
    return f"email:{str(email).strip().lower()[:200]}"


def _is_refused(response: Response) -> bool:
    return response.status_code == 401


limit_failed_logins_by_email = limiter.shared_limit(
    "10 per 15 minutes", "login-email", key_func=_get_submitted_email, deduct_when=_is_refused
)
limit_failed_logins_by_address = limiter.shared_limit(
    "100 per 15 minutes", "login-address", deduct_when=_is_refused
)

limit_resets_by_email = limiter.limit("5 per hour", key_func=_get_submitted_email)
limit_resets_by_address = limiter.limit("100 per hour")
