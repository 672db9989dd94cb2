import asyncio

from sqlalchemy import select

from app.database import POOL_SIZE, begin_transaction

REPEAT_COUNT = 20


async def test_waiting_transaction_is_not_starved_by_busy_sessions(resources):
    completed_names = []
    barrier = asyncio.Barrier(POOL_SIZE + 1)

    async def run_transaction(name):
        async with resources.create_session() as session, begin_transaction(session):
            await session.execute(select(1))
        completed_names.append(name)

    async def run_busy_session():
        async with resources.create_session() as session:
            for index in range(REPEAT_COUNT):
                async with begin_transaction(session):
                    await session.connection()
                    if index == 0:
                        await barrier.wait()
                    await session.execute(select(1))
        completed_names.append("busy")

    busy_sessions = asyncio.gather(*(run_busy_session() for _ in range(POOL_SIZE)))
    await barrier.wait()
    await run_transaction("waiting")
    await busy_sessions

    assert completed_names[0] == "waiting"
