from sqlalchemy import JSON, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from rangeseal.database import CompanyId, CreatedAt, Model


class AuditEntry(Model):
    """Has no foreign key to its actor or subject, because it outlives both."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "company_id", "id"), Index(None, "company_id", "action", "id"))

    id: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    actor_id: Mapped[str | None] = mapped_column(String(36), doc="Null for a background job.")
    actor_name: Mapped[str]
    action: Mapped[str] = mapped_column(doc="`<subject type>.<past participle>`")
    subject_id: Mapped[str | None] = mapped_column(String(36))
    subject_name: Mapped[str]
    search_text: Mapped[str] = mapped_column(default="", doc="Normalized `subject_name`.")
    details: Mapped[dict[str, str]] = mapped_column(JSON, doc="Display text by display label.")
    guard_id: Mapped[str | None] = mapped_column(
        String(36), index=True, doc="The guard whose personal data the entry holds, for erasure."
    )
    created_at: Mapped[CreatedAt]
