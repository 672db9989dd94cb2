from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Device
from app.repositories.statements import OWNER_ID, execute_statement

SELECT_LAST_SEEN_TIME = select(Device.last_seen_at).where(
    Device.account_id == OWNER_ID, Device.id == bindparam("device_id")
)


async def create_device(session: AsyncSession, account_id: UUID, name: str) -> UUID:
    statement = insert(Device).values(account_id=account_id, name=name).returning(Device.id)
    return (await session.scalars(statement)).one()


async def find_last_seen_time(
    session: AsyncSession, account_id: UUID, device_id: UUID
) -> datetime | None:
    result = await execute_statement(
        session, SELECT_LAST_SEEN_TIME, owner_id=account_id, device_id=device_id
    )
    return result.scalar()


async def update_last_seen_time(session: AsyncSession, account_id: UUID, device_id: UUID) -> None:
    await session.execute(
        update(Device)
        .where(Device.account_id == account_id, Device.id == device_id)
        .values(last_seen_at=func.now())
    )


async def list_devices(
    session: AsyncSession, account_id: UUID, seen_after: datetime
) -> list[Device]:
    statement = (
        select(Device)
        .where(Device.account_id == account_id, Device.last_seen_at > seen_after)
        .order_by(Device.last_seen_at.desc())
    )
    return list(await session.scalars(statement))


async def delete_device(session: AsyncSession, account_id: UUID, device_id: UUID) -> None:
    await session.execute(
        delete(Device).where(Device.account_id == account_id, Device.id == device_id)
    )


async def delete_all_devices(session: AsyncSession) -> None:
    await session.execute(delete(Device))
