from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.database import begin_transaction
from app.repositories import (
    account_repository,
    broker_repository,
    challenge_repository,
    device_repository,
    rate_limit_repository,
    server_state_repository,
)
from app.repositories.media_store import MediaStore
from app.settings import Settings

PARTIAL_FILE_LIFETIME = timedelta(hours=1)


async def check_database(session: AsyncSession) -> None:
    async with begin_transaction(session):
        await server_state_repository.get_epoch(session)


async def purge_expired_data(session: AsyncSession, settings: Settings, store: MediaStore) -> None:
    async with begin_transaction(session):
        await challenge_repository.delete_expired_challenges(session)
        await rate_limit_repository.delete_expired_counters(session)
        if settings.broker_url is None:
            await broker_repository.delete_consumed_messages(session)
        deleted_account_ids = await account_repository.list_deleted_account_ids(session)

    # Both kinds of file remain only after an API process was killed.
    await store.delete_partial_files(min_age=PARTIAL_FILE_LIFETIME)
    for account_id in deleted_account_ids:
        await store.delete_account_files(account_id)


async def complete_restore(session: AsyncSession) -> None:
    """A backup revives revoked tokens and used codes, and lacks changes that devices hold."""
    async with begin_transaction(session):
        await server_state_repository.replace_epoch(session)
        await device_repository.delete_all_devices(session)
        await challenge_repository.delete_all_challenges(session)
