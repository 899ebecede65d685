from datetime import datetime
from typing import Literal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rangeseal.companies.models import Company
from rangeseal.database import CompanyId, CreatedAt, Model, PrimaryId

Role = Literal["instructor", "admin"]


class User(Model):
    __tablename__ = "users"

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId] = mapped_column(index=True)
    email: Mapped[str] = mapped_column(unique=True, doc="Lowercase.")
    password_hash: Mapped[str | None] = mapped_column(doc="Null until an invitation is accepted.")
    display_name: Mapped[str]
    instructor_cert_no: Mapped[str] = mapped_column(default="")
    role: Mapped[Role] = mapped_column(String(16))
    is_active: Mapped[bool] = mapped_column(default=True)
    last_synced_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    company: Mapped[Company] = relationship()
