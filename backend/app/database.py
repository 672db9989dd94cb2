import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from typing import Any

import orjson
import psycopg
from psycopg import sql
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from app.settings import DatabaseSettings

POOL_SIZE = 10


class BinaryCursor(psycopg.AsyncCursor[Any]):
    """Requests results in binary format. In text format, bytes would arrive as hexadecimal."""

    def __init__(self, connection: psycopg.AsyncConnection[Any], **options: Any) -> None:
        super().__init__(connection, **options)
        self.format = psycopg.pq.Format.BINARY


@asynccontextmanager
async def open_database(
    settings: DatabaseSettings,
) -> AsyncIterator[async_sessionmaker[AsyncSession]]:
    engine = create_async_engine(
        settings.sqlalchemy_url,
        pool_size=POOL_SIZE,
        max_overflow=0,
        connect_args={"cursor_factory": BinaryCursor},
        hide_parameters=True,
        json_serializer=orjson.dumps,
    )
    try:
        yield async_sessionmaker(
            engine,
            autobegin=False,
            expire_on_commit=False,
            info={"pool_semaphore": asyncio.Semaphore(POOL_SIZE)},
        )
    finally:
        await engine.dispose()


@asynccontextmanager
async def begin_transaction(session: AsyncSession) -> AsyncIterator[None]:
    """Begin a transaction, waiting for a free connection in first-in, first-out order.

    The pool alone lets a new caller overtake a waiting one, which starves requests under load.
    """
    async with session.info["pool_semaphore"], session.begin():
        yield


@asynccontextmanager
async def run_in_background(statement: Awaitable[None]) -> AsyncIterator[None]:
    """Let PostgreSQL execute `statement` during the block, which must not use its session."""
    task = asyncio.ensure_future(statement)
    try:
        # The task runs until it has sent the statement and waits for the result.
        await asyncio.sleep(0)
        yield
    finally:
        await task


def run_with_session(
    settings: DatabaseSettings, operation: Callable[[AsyncSession], Awaitable[None]]
) -> None:
    """Call a service from synchronous code. An engine cannot outlive its event loop."""

    async def run_operation() -> None:
        async with open_database(settings) as create_session, create_session() as session:
            await operation(session)

    asyncio.run(run_operation())


def create_database_if_absent(settings: DatabaseSettings) -> None:
    # Some hosts give no access to the `postgres` database, so it is used only when needed.
    with suppress(psycopg.OperationalError), psycopg.connect(settings.database_url):
        return
    name = str(settings.sqlalchemy_url.database)
    with psycopg.connect(settings.database_url, dbname="postgres", autocommit=True) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
