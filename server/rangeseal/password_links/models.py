from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rangeseal.database import Model, PrimaryId
from rangeseal.users.models import User


class PasswordLink(Model):
    """Lets its user set a password once: an invitation if they have none yet, else a reset."""

    __tablename__ = "password_links"

    id: Mapped[PrimaryId]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()
