from datetime import date

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from rangeseal.database import CompanyId, CreatedAt, Model, PrimaryId
from rangeseal.records.format import FirearmType


class Certification(Model):
    """A pass that counts. Voiding or correcting its record deletes it.

    `session_id`, `course_id` and `caliber` are null for a prior qualification entered by an admin.
    """

    __tablename__ = "certifications"
    __table_args__ = (
        Index(
            "ix_certifications_latest_pass",
            *("guard_id", "state", "firearm_type", "qualified_on", "requal_due"),
        ),
    )

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId]
    guard_id: Mapped[str] = mapped_column(ForeignKey("guards.id", ondelete="CASCADE"))
    session_id: Mapped[str | None] = mapped_column(ForeignKey("sessions.id"), unique=True)
    course_id: Mapped[str | None] = mapped_column(ForeignKey("courses.id"))
    state: Mapped[str] = mapped_column(String(2))
    firearm_type: Mapped[FirearmType] = mapped_column(String(16))
    caliber: Mapped[str | None]
    qualified_on: Mapped[date]
    requal_due: Mapped[date]
    original_requal_due: Mapped[date | None] = mapped_column(
        doc="The due date before an admin adjusted it; otherwise null."
    )
    adjustment_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]


# Of two passes on one day, the one with the later due date counts.
LATEST_PASS_FIRST = (Certification.qualified_on.desc(), Certification.requal_due.desc())
