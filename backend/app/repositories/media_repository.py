from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Media
from app.repositories.statements import execute_statement

INSERT_MEDIA = insert(Media)
UPSERT_MEDIA = INSERT_MEDIA.on_conflict_do_update(
    index_elements=[Media.account_id, Media.id],
    set_={"is_intact": True, "checked_at": func.now()},
    where=Media.sha256 == INSERT_MEDIA.excluded.sha256,
).returning(Media.id)


async def upsert_media(
    session: AsyncSession, account_id: UUID, media_id: UUID, sha256: str, mime: str, byte_count: int
) -> bool:
    """Insert or refresh the row and lock it. Return False if `media_id` has another hash."""
    result = await execute_statement(
        session,
        UPSERT_MEDIA,
        account_id=account_id,
        id=media_id,
        sha256=sha256,
        mime=mime,
        byte_count=byte_count,
    )
    return result.scalar() is not None


async def find_media(session: AsyncSession, account_id: UUID, media_id: UUID) -> Media | None:
    return await session.get(Media, (account_id, media_id))


async def list_media(session: AsyncSession, account_id: UUID, media_ids: set[UUID]) -> list[Media]:
    statement = select(Media).where(Media.account_id == account_id, Media.id.in_(media_ids))
    return list(await session.scalars(statement))


async def list_media_due_for_check(
    session: AsyncSession, check_interval: timedelta, max_count: int
) -> list[Media]:
    statement = (
        select(Media)
        .where(Media.checked_at < func.now() - check_interval)
        .order_by(Media.checked_at)
        .limit(max_count)
    )
    return list(await session.scalars(statement))


async def save_check_result(session: AsyncSession, media: Media, is_intact: bool) -> None:
    await session.execute(
        update(Media)
        .where(Media.account_id == media.account_id, Media.id == media.id)
        .values(is_intact=is_intact, checked_at=func.now())
    )
