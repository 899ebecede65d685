from sqlalchemy import select

from rangeseal.api.blueprint import Blueprint
from rangeseal.audit.actions import AuditAction
from rangeseal.audit.service import add_audit_entry
from rangeseal.auth.access import allow_anonymous
from rangeseal.auth.console_routes import start_console_login
from rangeseal.auth.rate_limits import limit_resets_by_address, limit_resets_by_email
from rangeseal.database import db
from rangeseal.jobs import start_task
from rangeseal.live_updates import disconnect_user
from rangeseal.mail.tasks import send_queued_mail
from rangeseal.password_links.schemas import (
    LinkAccountSchema,
    LinkTokenSchema,
    NewPasswordSchema,
    PasswordResetReceiptSchema,
    PasswordResetRequestSchema,
)
from rangeseal.password_links.service import issue_password_link, load_link, redeem_link
from rangeseal.users.models import User

blueprint = Blueprint("password_links", __name__)


@blueprint.post("/auth/password-reset")
@allow_anonymous
@limit_resets_by_email
@limit_resets_by_address
@blueprint.arguments(PasswordResetRequestSchema)
@blueprint.response(202, PasswordResetReceiptSchema)
def request_password_reset(body: dict[str, str]) -> dict[str, str]:
    """Mail a reset link. The reply echoes the address, whether or not it has an account."""
    user = db.session.scalar(select(User).where(User.email == body["email"]))
    if user and user.is_active and not user.is_invited:
        issue_password_link(user)
        db.session.commit()
        start_task(send_queued_mail)
    return body


@blueprint.post("/auth/password-link/lookup")
@allow_anonymous
@blueprint.arguments(LinkTokenSchema)
@blueprint.response(200, LinkAccountSchema)
def get_link_account(body: dict[str, str]) -> User:
    """Get the account of an invitation or reset link. 410 if the link is expired or used."""
    return load_link(body["token"]).user


@blueprint.post("/auth/password-link/redeem")
@allow_anonymous
@blueprint.arguments(NewPasswordSchema)
@blueprint.response(204)
def set_password(body: dict[str, str]) -> None:
    """Set the password and end all earlier sign-ins. An admin gets the console's cookies."""
    link = load_link(body["token"])
    user = link.user
    action: AuditAction = "user.joined" if user.is_invited else "password.reset"
    redeem_link(link, body["password"])
    add_audit_entry(user, action, subject_id=user.id, subject_name=user.display_name)
    if user.role == "admin":
        start_console_login(user)
    db.session.commit()
    disconnect_user(user.id)
