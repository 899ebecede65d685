from datetime import date
from typing import TYPE_CHECKING

from sqlalchemy import JSON, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rangeseal.database import CompanyId, Model, PrimaryId
from rangeseal.records.format import FirearmType

if TYPE_CHECKING:
    from rangeseal.guards.models import Guard


class LicenseTerm(Model):
    """A term that a renewal replaced."""

    __tablename__ = "license_terms"
    __table_args__ = (Index(None, "license_id", "replaced_on"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    license_id: Mapped[str] = mapped_column(ForeignKey("licenses.id", ondelete="CASCADE"))
    license_number: Mapped[str | None]
    expires_on: Mapped[date | None]
    firearm_types: Mapped[list[FirearmType]] = mapped_column(JSON)
    replaced_on: Mapped[date]


class License(Model):
    """A guard's license in one state, with its current term. Number and expiry can be pending."""

    __tablename__ = "licenses"
    __table_args__ = (
        UniqueConstraint("guard_id", "state"),
        Index(None, "company_id", "expires_on"),
    )

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId]
    guard_id: Mapped[str] = mapped_column(ForeignKey("guards.id", ondelete="CASCADE"))
    state: Mapped[str] = mapped_column(String(2))
    license_number: Mapped[str | None]
    expires_on: Mapped[date | None]
    firearm_types: Mapped[list[FirearmType]] = mapped_column(JSON)
    is_primary: Mapped[bool]
    held_since: Mapped[date | None] = mapped_column(
        doc="Reports for earlier dates leave the license out. Null means always."
    )

    guard: Mapped["Guard"] = relationship(back_populates="licenses")
    earlier_terms: Mapped[list[LicenseTerm]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=LicenseTerm.id.desc()
    )
