from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import ServerState
from app.repositories.statements import execute_statement

SELECT_EPOCH = select(ServerState.epoch)


async def get_epoch(session: AsyncSession) -> UUID:
    epoch: UUID = (await execute_statement(session, SELECT_EPOCH)).scalar_one()
    return epoch


async def replace_epoch(session: AsyncSession) -> None:
    await session.execute(update(ServerState).values(epoch=uuid4()))
