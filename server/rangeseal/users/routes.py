from sqlalchemy.exc import IntegrityError

from rangeseal.api.blueprint import Blueprint
from rangeseal.api.errors import ApiError, FieldError
from rangeseal.api.paging import Page
from rangeseal.api.tenancy import get_company_row
from rangeseal.audit.actions import AuditAction
from rangeseal.audit.service import add_audit_entry, apply_changes
from rangeseal.auth.access import get_current_user, require_admin
from rangeseal.database import db
from rangeseal.deletion_requests.queries import find_open_request
from rangeseal.jobs import start_task
from rangeseal.live_updates import disconnect_user
from rangeseal.mail.tasks import send_queued_mail
from rangeseal.password_links.service import issue_password_link
from rangeseal.users.listing import describe_users, list_company_users
from rangeseal.users.models import User
from rangeseal.users.schemas import (
    NewUserSchema,
    PreferencesSchema,
    UserChangesSchema,
    UserListSchema,
    UserQuery,
    UserQuerySchema,
    UserSchema,
)
from rangeseal.users.service import deactivate_account, require_remaining_admin

_FIELD_LABELS = {"display_name": "Name", "instructor_cert_no": "Certificate number", "role": "Role"}

blueprint = Blueprint("users", __name__)


@blueprint.get("/users")
@require_admin
@blueprint.arguments(UserQuerySchema, location="query")
@blueprint.response(200, UserListSchema)
def list_users(query: UserQuery) -> Page[dict[str, object]]:
    """List the company's instructors and admins."""
    return list_company_users(get_current_user().company_id, query)


@blueprint.post("/users")
@require_admin
@blueprint.arguments(NewUserSchema)
@blueprint.response(201, UserSchema)
def invite_user(body: dict[str, str]) -> dict[str, object]:
    """Create an account with no password, and mail its invitation."""
    user = User(company_id=get_current_user().company_id, **body)
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise FieldError("email", "This email already has a RangeSeal account.") from error
    return _send_invitation(user, "user.invited")


@blueprint.put("/users/<id:user_id>")
@require_admin
@blueprint.arguments(UserChangesSchema)
@blueprint.response(200, UserSchema)
def update_user(body: dict[str, str], user_id: str) -> dict[str, object]:
    """Set the name, certificate number and role. 409 `last_admin` if no admin would remain."""
    user = get_company_row(User, user_id)
    details = apply_changes(user, body, _FIELD_LABELS)
    if details:
        require_remaining_admin(user.company_id)
        _commit_change(user, "user.updated", details)
    if user.role != "admin":
        disconnect_user(user.id)
    return describe_users([user])[0]


@blueprint.post("/users/<id:user_id>/deactivate")
@require_admin
@blueprint.response(204)
def deactivate_user(user_id: str) -> None:
    """Refuse the user's sign-ins and tokens. 409 `last_admin` if no admin would remain."""
    user = get_company_row(User, user_id)
    if user.is_active:
        deactivate_account(user)
        _commit_change(user, "user.deactivated")
        disconnect_user(user.id)


@blueprint.post("/users/<id:user_id>/reactivate")
@require_admin
@blueprint.response(204)
def reactivate_user(user_id: str) -> None:
    """Let the user sign in again."""
    user = get_company_row(User, user_id)
    deletion_request = find_open_request(user)
    if deletion_request and deletion_request.status == "scheduled":
        raise ApiError(409, "erasure_scheduled", "This account is about to be erased.")
    if not user.is_active:
        user.is_active = True
        _commit_change(user, "user.reactivated")


@blueprint.post("/users/<id:user_id>/invitation")
@require_admin
@blueprint.response(200, UserSchema)
def resend_invitation(user_id: str) -> dict[str, object]:
    """Mail a new invitation. The earlier link stops working."""
    user = _get_invited_user(user_id)
    if not user.is_active:
        raise ApiError(409, "account_deactivated", "Reactivate this account first.")
    return _send_invitation(user, "invitation.resent")


@blueprint.delete("/users/<id:user_id>/invitation")
@require_admin
@blueprint.response(204)
def withdraw_invitation(user_id: str) -> None:
    """Delete an account whose invitation was never accepted."""
    user = _get_invited_user(user_id)
    db.session.delete(user)
    _commit_change(user, "invitation.withdrawn")


@blueprint.get("/me/preferences")
@require_admin
@blueprint.response(200, PreferencesSchema)
def get_preferences() -> User:
    """Get the signed-in admin's mail preferences."""
    return get_current_user()


@blueprint.put("/me/preferences")
@require_admin
@blueprint.arguments(PreferencesSchema)
@blueprint.response(200, PreferencesSchema)
def update_preferences(body: dict[str, bool]) -> User:
    """Turn the signed-in admin's weekly digest on or off."""
    admin = get_current_user()
    admin.receives_digest = body["receives_digest"]
    db.session.commit()
    return admin


def _get_invited_user(user_id: str) -> User:
    user = get_company_row(User, user_id)
    if not user.is_invited:
        raise ApiError(409, "invitation_accepted", "This invitation was already accepted.")
    return user


def _send_invitation(user: User, action: AuditAction) -> dict[str, object]:
    issue_password_link(user)
    _commit_change(user, action, {"Email": user.email, "Role": user.role})
    start_task(send_queued_mail)
    return describe_users([user])[0]


def _commit_change(user: User, action: AuditAction, details: dict[str, str] | None = None) -> None:
    add_audit_entry(
        get_current_user(),
        action,
        subject_id=user.id,
        subject_name=user.display_name,
        details=details,
    )
    db.session.commit()
