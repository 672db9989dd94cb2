from datetime import timedelta

from sqlalchemy import case, delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import RateLimitCounter

IS_EXPIRED = RateLimitCounter.expires_at <= func.now()


async def increment_counter(
    session: AsyncSession, key: bytes, window: timedelta
) -> RateLimitCounter:
    """Count one event atomically, in a new window if the previous one has expired."""
    window_end = func.now() + window
    statement = (
        insert(RateLimitCounter)
        .values(key=key, event_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "event_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.event_count + 1),
                "expires_at": case((IS_EXPIRED, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter)
    )
    return (await session.scalars(statement)).one()


async def decrement_counter(session: AsyncSession, key: bytes) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == key)
        .values(event_count=RateLimitCounter.event_count - 1)
    )


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(delete(RateLimitCounter).where(IS_EXPIRED))
