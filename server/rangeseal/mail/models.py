from datetime import datetime
from typing import Literal

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from rangeseal.clock import get_now
from rangeseal.database import CreatedAt, Model, PrimaryId

MailKind = Literal["password_link", "deletion_decision", "digest"]


class QueuedMail(Model):
    """The outbox. A row is added in the transaction that causes the mail, and deleted once sent.

    The content is built when it is sent, so the table holds no token and no guard's name.
    """

    __tablename__ = "queued_mails"

    id: Mapped[PrimaryId]
    kind: Mapped[MailKind] = mapped_column(String(24))
    reference_id: Mapped[str] = mapped_column(
        String(36), doc="The id of the password link, deletion request or user, by `kind`."
    )
    recipient: Mapped[str]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
    created_at: Mapped[CreatedAt]
