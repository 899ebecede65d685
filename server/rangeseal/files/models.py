from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from rangeseal.database import CompanyId, CreatedAt, Model


class StoredFile(Model):
    """An uploaded image. The row is committed only after the bytes are durable."""

    __tablename__ = "files"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    sha256: Mapped[str] = mapped_column(String(64), primary_key=True)
    media_type: Mapped[str] = mapped_column(String(16))
    size_bytes: Mapped[int]
    uploaded_at: Mapped[CreatedAt]
