from datetime import date, datetime, timedelta
from typing import TYPE_CHECKING, Literal

from sqlalchemy import (
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    String,
    UniqueConstraint,
    func,
    select,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column

from rangeseal.database import CompanyId, CreatedAt, Model, PrimaryId
from rangeseal.records.format import FirearmType, SessionResult, TerminationType

SessionStatus = Literal["sealed", "voided", "erased"]

CLOCK_TOLERANCE = timedelta(minutes=1)


class SealedSession(Model):
    """The searchable summary of a sealed record, and what happened to the record afterwards.

    Erasure sets the columns from `guard_id` on to null.
    """

    __tablename__ = "sessions"
    __table_args__ = (
        UniqueConstraint("company_id", "seal_hash"),
        # Covers every filter of the record list, so that no combination reads the table.
        Index(
            "ix_sessions_list",
            *("company_id", "sealed_at", "id", "status", "result", "is_modified", "qualified_on"),
            *("corrected_by_session_id", "instructor_id", "course_id", "search_text"),
        ),
        Index(None, "guard_id", "company_id", "sealed_at", "id", "firearm_type"),
        # Covers the results report.
        Index(
            "ix_sessions_results",
            *("company_id", "qualified_on", "status", "corrected_by_session_id", "result"),
            *("termination_type", "percent", "state", "firearm_type", "course_id"),
            *("instructor_id", "instructor_name"),
        ),
    )

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId]
    seal_hash: Mapped[str] = mapped_column(String(64))
    status: Mapped[SessionStatus] = mapped_column(String(8), default="sealed")
    instructor_id: Mapped[str] = mapped_column(
        String(36), doc="Not a foreign key: records outlive an erased instructor's account."
    )
    sealed_at: Mapped[datetime]
    received_at: Mapped[CreatedAt]
    is_modified: Mapped[bool] = mapped_column(default=False, doc="As of the last verification.")
    erased_at: Mapped[datetime | None]
    corrected_session_id: Mapped[str | None] = mapped_column(ForeignKey("sessions.id"), unique=True)
    corrected_by_session_id: Mapped[str | None] = mapped_column(String(36))

    guard_id: Mapped[str | None] = mapped_column(ForeignKey("guards.id"))
    guard_name: Mapped[str | None]
    employee_no: Mapped[str | None]
    instructor_name: Mapped[str | None]
    course_id: Mapped[str | None] = mapped_column(ForeignKey("courses.id"))
    course_version: Mapped[int | None]
    course_name: Mapped[str | None]
    state: Mapped[str | None] = mapped_column(String(2))
    firearm_type: Mapped[FirearmType | None] = mapped_column(String(16))
    firearm_make: Mapped[str | None]
    firearm_model: Mapped[str | None]
    firearm_serial: Mapped[str | None]
    firearm_caliber: Mapped[str | None]
    started_at: Mapped[datetime | None]
    qualified_on: Mapped[date | None]
    total_score: Mapped[int | None]
    max_score: Mapped[int | None]
    percent: Mapped[float | None]
    result: Mapped[SessionResult | None] = mapped_column(String(4))
    termination_type: Mapped[TerminationType | None] = mapped_column(String(16))
    thumbnail_hash: Mapped[str | None] = mapped_column(String(64))
    search_text: Mapped[str | None]
    voided_at: Mapped[datetime | None]
    voided_by_name: Mapped[str | None]
    void_reason: Mapped[str | None]

    if TYPE_CHECKING:
        attempt_number: Mapped[int]

    @property
    def is_clock_ahead(self) -> bool:
        """Whether the phone dated the seal after the server received the record."""
        return self.sealed_at > self.received_at + CLOCK_TOLERANCE


_earlier = SealedSession.__table__.alias()

# One more than the guard's earlier runs of the course that day. A correction keeps its
# original's `started_at`, so it is not another run.
SealedSession.attempt_number = column_property(
    select(func.count(_earlier.c.started_at.distinct()) + 1)
    .where(
        _earlier.c.guard_id == SealedSession.guard_id,
        _earlier.c.course_id == SealedSession.course_id,
        _earlier.c.qualified_on == SealedSession.qualified_on,
        _earlier.c.started_at < SealedSession.started_at,
    )
    .correlate_except(_earlier)
    .scalar_subquery(),
    deferred=True,
)


class SessionContent(Model):
    """A record's canonical JSON, kept apart so that lists never read it."""

    __tablename__ = "session_contents"

    session_id: Mapped[str] = mapped_column(ForeignKey("sessions.id"), primary_key=True)
    canonical_json: Mapped[bytes]


class SessionFile(Model):
    """A record's reference to a file. Its foreign key keeps a referenced file from deletion."""

    __tablename__ = "session_files"
    __table_args__ = (
        ForeignKeyConstraint(["company_id", "sha256"], ["files.company_id", "files.sha256"]),
        Index(None, "sha256", "company_id"),
        {"sqlite_with_rowid": False},
    )

    session_id: Mapped[str] = mapped_column(ForeignKey("sessions.id"), primary_key=True)
    sha256: Mapped[str] = mapped_column(String(64), primary_key=True)
    company_id: Mapped[str] = mapped_column(String(36))


class IntegrityCheck(Model):
    """The totals of a company's last nightly verification."""

    __tablename__ = "integrity_checks"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    checked_at: Mapped[datetime]
    record_count: Mapped[int]
    file_count: Mapped[int]
    modified_count: Mapped[int]
