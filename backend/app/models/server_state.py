from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class ServerState(Base):
    """A single row. A restore replaces `epoch`, which makes devices upload everything again."""

    __tablename__ = "server_state"

    epoch: Mapped[UUID] = mapped_column(primary_key=True)
