from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import ServerState


async def get_epoch(session: AsyncSession) -> UUID:
    return (await session.scalars(select(ServerState.epoch))).one()


async def replace_epoch(session: AsyncSession) -> None:
    await session.execute(update(ServerState).values(epoch=uuid4()))
