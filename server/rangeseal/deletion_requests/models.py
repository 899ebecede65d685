from datetime import datetime
from typing import Annotated, Literal

from sqlalchemy import ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rangeseal.companies.models import Company
from rangeseal.database import CompanyId, CreatedAt, Model, PrimaryId
from rangeseal.guards.models import Guard
from rangeseal.users.models import User

SubjectType = Literal["guard", "user"]
DeletionStatus = Literal["pending", "scheduled", "declined", "erased"]

OPEN_STATUSES = ("pending", "scheduled")

_IS_OPEN = text("status IN ('pending', 'scheduled')")
_UserId = Annotated[str | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"))]


class DeletionRequest(Model):
    """Holds no name of its own, so erasing a guard or user also takes their name from here."""

    __tablename__ = "deletion_requests"
    __table_args__ = (
        Index(None, "company_id", "created_at"),
        Index(None, "guard_id", unique=True, sqlite_where=_IS_OPEN, postgresql_where=_IS_OPEN),
        Index(None, "user_id", unique=True, sqlite_where=_IS_OPEN, postgresql_where=_IS_OPEN),
    )

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId]
    subject_type: Mapped[SubjectType] = mapped_column(String(8))
    guard_id: Mapped[str | None] = mapped_column(ForeignKey("guards.id", ondelete="SET NULL"))
    user_id: Mapped[_UserId]
    status: Mapped[DeletionStatus] = mapped_column(String(16), default="pending")
    note: Mapped[str] = mapped_column(default="")
    requester_id: Mapped[_UserId]
    created_at: Mapped[CreatedAt]
    decider_id: Mapped[_UserId]
    decided_at: Mapped[datetime | None]
    decline_reason: Mapped[str] = mapped_column(default="")
    erased_at: Mapped[datetime | None]
    is_compacted: Mapped[bool] = mapped_column(
        default=False, doc="Whether the database file was rebuilt since the erasure."
    )

    company: Mapped[Company] = relationship()
    guard: Mapped[Guard | None] = relationship()
    user: Mapped[User | None] = relationship(foreign_keys="DeletionRequest.user_id")
    requester: Mapped[User | None] = relationship(foreign_keys="DeletionRequest.requester_id")
    decider: Mapped[User | None] = relationship(foreign_keys="DeletionRequest.decider_id")

    @property
    def subject_name(self) -> str:
        if self.guard:
            return self.guard.full_name
        return self.user.display_name if self.user else f"Erased {self.subject_type}"
