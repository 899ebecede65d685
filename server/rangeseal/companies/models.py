from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rangeseal.database import CreatedAt, Model, PrimaryId

DEFAULT_TIME_ZONE = "America/New_York"
DEFAULT_RETENTION_MONTHS = 24


class Company(Model):
    __tablename__ = "companies"

    id: Mapped[PrimaryId]
    name: Mapped[str]
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    retention_months: Mapped[int] = mapped_column(default=DEFAULT_RETENTION_MONTHS)
    digest_queued_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
