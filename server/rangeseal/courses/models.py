from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rangeseal.database import CompanyId, CreatedAt, Model, PrimaryId


class Course(Model):
    __tablename__ = "courses"

    id: Mapped[PrimaryId]
    company_id: Mapped[CompanyId] = mapped_column(index=True)
    latest_version: Mapped[int]
    is_archived: Mapped[bool] = mapped_column(default=False)


class CourseVersion(Model):
    """Immutable. A record is accepted only if its `course` equals `snapshot`."""

    __tablename__ = "course_versions"

    course_id: Mapped[str] = mapped_column(ForeignKey("courses.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    snapshot: Mapped[dict[str, object]] = mapped_column(JSON, doc="A `CourseSnapshot`.")
    published_at: Mapped[CreatedAt]
