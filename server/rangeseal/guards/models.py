from datetime import date

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rangeseal.database import CompanyId, CreatedAt, Model, PrimaryId
from rangeseal.licenses.models import License


class Guard(Model):
    __tablename__ = "guards"
    __table_args__ = (
        UniqueConstraint("company_id", "employee_no"),
        Index(None, "company_id", "search_text"),
    )

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId]
    full_name: Mapped[str]
    employee_no: Mapped[str]
    search_text: Mapped[str] = mapped_column(doc="Normalized name and number; also the sort key.")
    hired_on: Mapped[date | None]
    deactivated_on: Mapped[date | None]
    created_at: Mapped[CreatedAt]

    licenses: Mapped[list[License]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=License.state
    )


class ErasedGuard(Model):
    """All that remains of an erased guard, so that a late record of theirs is refused."""

    __tablename__ = "erased_guards"

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId]
    erased_at: Mapped[CreatedAt]
