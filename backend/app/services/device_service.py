from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.database import begin_transaction
from app.errors import AccountDeletedError, AuthenticationError
from app.repositories import account_repository, device_repository, notification_repository
from app.schemas.auth import DeviceResponse
from app.schemas.errors import ErrorCode
from app.services.tokens import DeviceIdentity

MAX_IDLE_TIME = timedelta(days=180)
LAST_SEEN_RESOLUTION = timedelta(minutes=1)


async def authenticate_device(session: AsyncSession, identity: DeviceIdentity) -> None:
    async with begin_transaction(session):
        # Without BEGIN and COMMIT, the check is one round trip.
        await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        last_seen_at = await device_repository.find_last_seen_time(
            session, identity.account_id, identity.device_id
        )
        await check_device(session, identity, last_seen_at)


async def check_device(
    session: AsyncSession, identity: DeviceIdentity, last_seen_at: datetime | None
) -> None:
    """Refuse a device with no row or an expired `last_seen_at`, or else reset its idle time."""
    if last_seen_at is None:
        raise await build_missing_device_error(session, identity)

    idle_time = datetime.now(UTC) - last_seen_at
    if idle_time > MAX_IDLE_TIME:
        raise AuthenticationError(
            ErrorCode.TOKEN_EXPIRED, f"token was idle for over {MAX_IDLE_TIME.days} days"
        )
    if idle_time > LAST_SEEN_RESOLUTION:
        await device_repository.update_last_seen_time(
            session, identity.account_id, identity.device_id
        )


async def build_missing_device_error(
    session: AsyncSession, identity: DeviceIdentity
) -> AuthenticationError:
    if await account_repository.is_account_deleted(session, identity.account_id):
        return AccountDeletedError()
    return AuthenticationError(ErrorCode.DEVICE_REVOKED, "the token's device was revoked")


async def list_devices(session: AsyncSession, identity: DeviceIdentity) -> list[DeviceResponse]:
    async with begin_transaction(session):
        devices = await device_repository.list_devices(
            session, identity.account_id, seen_after=datetime.now(UTC) - MAX_IDLE_TIME
        )
    return [
        DeviceResponse(
            id=device.id,
            name=device.name,
            created_at=device.created_at,
            last_seen_at=device.last_seen_at,
            is_current=device.id == identity.device_id,
        )
        for device in devices
    ]


async def revoke_device(session: AsyncSession, account_id: UUID, device_id: UUID) -> None:
    async with begin_transaction(session):
        await device_repository.delete_device(session, account_id, device_id)
        # Each notified socket checks its token again, so the revoked one closes.
        await notification_repository.notify_account(session, account_id)
