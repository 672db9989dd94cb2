"""PostgreSQL LISTEN/NOTIFY, which carries account ids between API processes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from psycopg import AsyncConnection
from sqlalchemy import Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.repositories.statements import OWNER_ID, execute_statement

CHANNEL = "account_changed"
NOTIFY_ACCOUNT = select(func.pg_notify(CHANNEL, cast(OWNER_ID, Text)))


async def notify_account(session: AsyncSession, account_id: UUID) -> None:
    """Notify every listener when the current transaction commits."""
    await execute_statement(session, NOTIFY_ACCOUNT, owner_id=account_id)


@asynccontextmanager
async def open_listener(database_url: str) -> AsyncIterator[AsyncIterator[UUID]]:
    # The connection never sends, so only TCP keepalives can detect a dead peer.
    async with await AsyncConnection.connect(
        database_url, autocommit=True, keepalives_idle=30, keepalives_interval=10
    ) as connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        yield (UUID(notification.payload) async for notification in connection.notifies())
