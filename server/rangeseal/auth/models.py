from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rangeseal.database import CreatedAt, Model, PrimaryId


class Login(Model):
    """One sign-in on one device. Its tokens are valid only while this row exists."""

    __tablename__ = "logins"

    id: Mapped[PrimaryId]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreatedAt]
