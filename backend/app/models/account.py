from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, GeneratedId, InsertionTime

INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[GeneratedId]
    provider_uid: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[InsertionTime]
    # The greatest `Record.server_updated_at` of this account.
    last_cursor: Mapped[datetime] = mapped_column(default=INITIAL_CURSOR)


class DeletedAccount(Base):
    """Tells a deleted account, whose devices erase their data, from one that a restore lost."""

    __tablename__ = "deleted_accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class Device(Base):
    """A signed-in device. Revoking it deletes the row."""

    __tablename__ = "devices"

    id: Mapped[GeneratedId]
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    created_at: Mapped[InsertionTime]
    last_seen_at: Mapped[InsertionTime]
