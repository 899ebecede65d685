from datetime import datetime
from typing import Literal

from sqlalchemy import String, event
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rangeseal.companies.models import Company
from rangeseal.database import CompanyId, CreatedAt, Model, PrimaryId
from rangeseal.text import normalize_search_text

Role = Literal["instructor", "admin"]


class User(Model):
    __tablename__ = "users"

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId] = mapped_column(index=True)
    email: Mapped[str] = mapped_column(unique=True, doc="Lowercase.")
    password_hash: Mapped[str | None] = mapped_column(doc="Null until an invitation is accepted.")
    display_name: Mapped[str]
    search_text: Mapped[str] = mapped_column(doc="Normalized name and email; also the sort key.")
    instructor_cert_no: Mapped[str] = mapped_column(default="")
    role: Mapped[Role] = mapped_column(String(16))
    is_active: Mapped[bool] = mapped_column(default=True)
    receives_digest: Mapped[bool] = mapped_column(default=True)
    last_synced_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    company: Mapped[Company] = relationship()

    @property
    def is_invited(self) -> bool:
        return self.password_hash is None

    @property
    def is_digest_recipient(self) -> bool:
        is_admin = self.role == "admin" and self.is_active and not self.is_invited
        return is_admin and self.receives_digest


@event.listens_for(User, "before_insert")
@event.listens_for(User, "before_update")
def _update_search_text(_mapper: object, _connection: object, user: User) -> None:
    user.search_text = normalize_search_text(user.display_name, user.email)
