from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class RateLimitCounter(Base):
    """Counts events in a window that starts with its first event."""

    __tablename__ = "rate_limit_counters"

    # An HMAC, so that the table holds no e-mail or IP address.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime]
