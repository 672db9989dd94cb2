from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import AccountKey, Base, InsertionTime
from app.schemas.records import Entity


class Record(Base):
    """The current version of a synced record, or its tombstone."""

    __tablename__ = "records"
    __table_args__ = (
        UniqueConstraint("account_id", "server_updated_at"),
        Index(None, "rental_id", postgresql_where="rental_id IS NOT NULL"),
    )

    account_id: Mapped[AccountKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    entity: Mapped[Entity] = mapped_column(Text)
    # Validated JSON. No query looks inside, so JSONB would only parse it again on every push
    # and rebuild the text on every pull.
    payload: Mapped[str]
    server_updated_at: Mapped[datetime]
    # Both are set for signed reports and addenda only.
    received_at: Mapped[datetime | None]
    rental_id: Mapped[UUID | None]


class RecordPdf(Base):
    """A PDF that a device built for a signed record, even if the record refers to another."""

    __tablename__ = "record_pdfs"
    __table_args__ = (
        ForeignKeyConstraint(
            ["account_id", "record_id"], [Record.account_id, Record.id], ondelete="CASCADE"
        ),
    )

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    is_differential: Mapped[bool]
    listed_at: Mapped[InsertionTime]
