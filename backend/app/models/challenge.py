from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, GeneratedId


class Challenge(Base):
    """One request for a sign-in code."""

    __tablename__ = "challenges"

    id: Mapped[GeneratedId]
    email: Mapped[str]
    language: Mapped[str]
    # Null until the mail job has generated the code.
    code_hmac: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
