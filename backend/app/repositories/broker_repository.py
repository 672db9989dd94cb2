from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession


async def delete_consumed_messages(session: AsyncSession) -> None:
    """Celery's PostgreSQL transport hides a consumed message but never deletes it."""
    await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
