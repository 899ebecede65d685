from datetime import date

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rangeseal.database import CompanyId, CreatedAt, Model, PrimaryId
from rangeseal.licenses.models import License


class EmploymentGap(Model):
    """The period between a guard's deactivation and reactivation."""

    __tablename__ = "employment_gaps"

    id: Mapped[PrimaryId]
    guard_id: Mapped[str] = mapped_column(ForeignKey("guards.id", ondelete="CASCADE"), index=True)
    deactivated_on: Mapped[date]
    reactivated_on: Mapped[date]


class Guard(Model):
    __tablename__ = "guards"
    __table_args__ = (
        UniqueConstraint("company_id", "employee_no"),
        Index(None, "company_id", "search_text", "id"),
        # Reports read guards in the order of the indexes on their licenses and passes.
        Index("ix_guards_employment", "company_id", "id", "hired_on", "deactivated_on"),
    )

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId]
    full_name: Mapped[str]
    employee_no: Mapped[str]
    search_text: Mapped[str] = mapped_column(doc="Normalized name and number; also the sort key.")
    hired_on: Mapped[date | None]
    deactivated_on: Mapped[date | None]
    requal_due: Mapped[date | None] = mapped_column(
        doc="Derived: the earliest due date of all requirements, or null if one has no pass."
    )
    earliest_license_expiry: Mapped[date | None] = mapped_column(doc="Derived.")
    created_at: Mapped[CreatedAt]

    licenses: Mapped[list[License]] = relationship(
        back_populates="guard",
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by=(License.is_primary.desc(), License.state),
    )


class ErasedGuard(Model):
    """All that remains of an erased guard, so that a late record of theirs is refused."""

    __tablename__ = "erased_guards"

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId]
    erased_at: Mapped[CreatedAt]
