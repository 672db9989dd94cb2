from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.database import begin_transaction
from app.errors import InvalidCodeError
from app.repositories import (
    account_repository,
    challenge_repository,
    device_repository,
    notification_repository,
)
from app.schemas.auth import AccountResponse, CodeSubmission, SignInRequest, SignInResponse
from app.services import challenge_service
from app.services.tokens import DeviceIdentity, encode_token
from app.settings import Settings


async def sign_in_device(
    session: AsyncSession, settings: Settings, request: SignInRequest, client_ip: str
) -> SignInResponse:
    email = await challenge_service.redeem_code(session, settings, request, client_ip)
    async with begin_transaction(session):
        account = await account_repository.get_or_create_account(session, email)
        device_id = await device_repository.create_device(session, account.id, request.device_name)
    return SignInResponse(
        token=encode_token(settings, DeviceIdentity(account.id, device_id)),
        account=AccountResponse.model_validate(account),
    )


async def delete_account(
    session: AsyncSession,
    settings: Settings,
    account_id: UUID,
    submission: CodeSubmission,
    client_ip: str,
) -> None:
    """Delete the account's rows. The purge job removes any files that the caller does not."""
    email = await challenge_service.redeem_code(session, settings, submission, client_ip)
    async with begin_transaction(session):
        if email != await account_repository.find_email(session, account_id):
            raise InvalidCodeError
        await account_repository.delete_account(session, account_id)
        await challenge_repository.delete_challenges_by_email(session, email)
        await notification_repository.notify_account(session, account_id)
