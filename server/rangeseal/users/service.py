"""Changes to accounts. A company always keeps an admin who can sign in."""

from sqlalchemy import exists, select

from rangeseal.api.errors import ApiError
from rangeseal.auth.tokens import revoke_user_logins
from rangeseal.companies.models import Company
from rangeseal.database import db
from rangeseal.password_links.service import revoke_password_links
from rangeseal.users.models import User


def deactivate_account(user: User) -> None:
    """Also end the user's sign-ins, so that reactivation does not revive a lost phone's."""
    user.is_active = False
    revoke_user_logins(user.id)
    revoke_password_links(user)
    require_remaining_admin(user.company_id)


def require_remaining_admin(company_id: str) -> None:
    """Raise 409 if the transaction's changes leave the company with no admin who can sign in."""
    # Two admins can remove each other at once. SQLite serializes them at the flush, and PostgreSQL
    # at this row lock.
    db.session.flush()
    db.session.execute(
        select(Company.id).where(Company.id == company_id).with_for_update(key_share=True)
    )
    has_admin = exists().where(
        User.company_id == company_id,
        User.role == "admin",
        User.is_active,
        User.password_hash.is_not(None),
    )
    if not db.session.scalar(select(has_admin)):
        message = "This is the company’s last admin. Make someone else an admin first."
        raise ApiError(409, "last_admin", message)
