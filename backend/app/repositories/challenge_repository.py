from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Challenge


def match_unexpired(challenge_id: UUID) -> ColumnElement[bool]:
    return (Challenge.id == challenge_id) & (Challenge.expires_at > func.now())


async def create_challenge(
    session: AsyncSession, email: str, language: str, lifetime: timedelta
) -> UUID:
    statement = (
        insert(Challenge)
        .values(email=email, language=language, expires_at=func.now() + lifetime)
        .returning(Challenge.id)
    )
    return (await session.scalars(statement)).one()


async def set_code_hmac(
    session: AsyncSession, challenge_id: UUID, code_hmac: bytes
) -> Challenge | None:
    return await session.scalar(
        update(Challenge)
        .where(match_unexpired(challenge_id))
        .values(code_hmac=code_hmac)
        .returning(Challenge)
    )


async def increment_attempt_count(
    session: AsyncSession, challenge_id: UUID, max_attempt_count: int
) -> Challenge | None:
    """Return the challenge, or None if it is unknown, expired or out of attempts."""
    return await session.scalar(
        update(Challenge)
        .where(match_unexpired(challenge_id), Challenge.attempt_count < max_attempt_count)
        .values(attempt_count=Challenge.attempt_count + 1)
        .returning(Challenge)
    )


async def has_unexpired_challenge(session: AsyncSession, challenge_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(match_unexpired(challenge_id)))))


async def delete_challenge(session: AsyncSession, challenge_id: UUID) -> bool:
    """Return False if a concurrent request has already deleted the challenge."""
    statement = delete(Challenge).where(Challenge.id == challenge_id).returning(Challenge.id)
    return await session.scalar(statement) is not None


async def delete_challenges_by_email(session: AsyncSession, email: str) -> None:
    await session.execute(delete(Challenge).where(Challenge.email == email))


async def delete_expired_challenges(session: AsyncSession) -> None:
    await session.execute(delete(Challenge).where(Challenge.expires_at <= func.now()))


async def delete_all_challenges(session: AsyncSession) -> None:
    await session.execute(delete(Challenge))
