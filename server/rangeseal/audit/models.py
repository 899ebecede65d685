from sqlalchemy import JSON, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from rangeseal.audit.actions import AuditAction, AuditKind, get_action_kind
from rangeseal.database import CompanyId, CreatedAt, Model


class AuditEntry(Model):
    """Has no foreign key to its actor or subject, because it outlives both."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        # Covers the list's order and all of its filters.
        Index(
            "ix_audit_entries_list",
            *("company_id", "created_at", "id", "action", "actor_id", "search_text"),
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    actor_id: Mapped[str | None] = mapped_column(String(36), doc="Null for a background job.")
    actor_name: Mapped[str]
    action: Mapped[AuditAction] = mapped_column(String())
    subject_id: Mapped[str | None] = mapped_column(String(36))
    subject_name: Mapped[str]
    search_text: Mapped[str] = mapped_column(default="", doc="Normalized `subject_name`.")
    details: Mapped[dict[str, str]] = mapped_column(JSON, doc="Display text by display label.")
    guard_id: Mapped[str | None] = mapped_column(
        String(36), index=True, doc="The guard whose personal data the entry holds, for erasure."
    )
    created_at: Mapped[CreatedAt]

    @property
    def kind(self) -> AuditKind:
        return get_action_kind(self.action)

    @property
    def detail_list(self) -> list[dict[str, str]]:
        """A list keeps the order of `details`, which a JSON object in a response does not."""
        return [{"label": label, "text": text} for label, text in self.details.items()]
