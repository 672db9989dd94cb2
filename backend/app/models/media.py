from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import AccountKey, Base, InsertionTime


class Media(Base):
    __tablename__ = "media"

    account_id: Mapped[AccountKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sha256: Mapped[str] = mapped_column(index=True)
    mime: Mapped[str]
    byte_count: Mapped[int]
    received_at: Mapped[InsertionTime]
    # The time and result of the latest hash recheck or upload.
    checked_at: Mapped[InsertionTime] = mapped_column(index=True)
    is_intact: Mapped[bool] = mapped_column(default=True)
