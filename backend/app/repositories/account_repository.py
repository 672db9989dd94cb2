from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Account, DeletedAccount
from app.repositories.server_state_repository import SELECT_EPOCH
from app.repositories.statements import OWNER_ID, execute_statement

SELECT_LAST_CURSOR = select(Account.last_cursor).where(Account.id == OWNER_ID)
SELECT_SYNC_POSITION = SELECT_LAST_CURSOR.add_columns(SELECT_EPOCH.scalar_subquery())


class SyncPosition(NamedTuple):
    last_cursor: datetime
    epoch: UUID


async def get_or_create_account(session: AsyncSession, email: str) -> Account:
    statement = (
        insert(Account)
        .values(email=email, provider_uid=f"email|{uuid4().hex}")
        # DO NOTHING would return no row for an existing account.
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account)
    )
    return (await session.scalars(statement)).one()


async def find_email(session: AsyncSession, account_id: UUID) -> str | None:
    return await session.scalar(select(Account.email).where(Account.id == account_id))


async def find_sync_position(session: AsyncSession, account_id: UUID) -> SyncPosition | None:
    row = (await execute_statement(session, SELECT_SYNC_POSITION, owner_id=account_id)).first()
    return SyncPosition(*row) if row else None


async def delete_account(session: AsyncSession, account_id: UUID) -> None:
    """Delete the account and, by cascade, its devices, records and media rows."""
    await session.execute(delete(Account).where(Account.id == account_id))
    await session.execute(insert(DeletedAccount).values(id=account_id).on_conflict_do_nothing())


async def is_account_deleted(session: AsyncSession, account_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(DeletedAccount.id == account_id))))


async def list_deleted_account_ids(session: AsyncSession) -> list[UUID]:
    return list(await session.scalars(select(DeletedAccount.id)))
