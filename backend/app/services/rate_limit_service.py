import ipaddress
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import RateLimitError
from app.repositories import rate_limit_repository
from app.services.tokens import compute_hmac
from app.settings import Settings

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    """Allows `subject`, an e-mail or IP address, `max_count` of `action` per `window`."""

    action: str
    subject: str
    max_count: int
    window: timedelta


def normalise_subject(subject: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which one subscriber controls."""
    try:
        address = ipaddress.IPv6Address(subject)
    except ValueError:
        return subject
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


def build_counter_key(settings: Settings, limit: RateLimit) -> bytes:
    return compute_hmac(
        settings, "rate-limit", f"{limit.action}:{normalise_subject(limit.subject)}"
    )


async def consume_quota(session: AsyncSession, settings: Settings, *limits: RateLimit) -> None:
    """Count one event for each limit. A refusal rolls back the caller's transaction."""
    for limit in limits:
        counter = await rate_limit_repository.increment_counter(
            session, build_counter_key(settings, limit), limit.window
        )
        if counter.event_count > limit.max_count:
            remaining_time = counter.expires_at - datetime.now(UTC)
            raise RateLimitError(max(1, math.ceil(remaining_time.total_seconds())))


async def refund_quota(session: AsyncSession, settings: Settings, *limits: RateLimit) -> None:
    for limit in limits:
        await rate_limit_repository.decrement_counter(session, build_counter_key(settings, limit))
