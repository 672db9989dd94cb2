from fastapi import APIRouter

from app.routes.dependencies import AppResources, ClientIp, DatabaseSession
from app.routes.responses import BODY_ERRORS, CODE_ERRORS, document_errors
from app.schemas.auth import CodeRequest, CodeResponse, SignInRequest, SignInResponse
from app.schemas.errors import ErrorCode
from app.services import account_service, challenge_service

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/request",
    operation_id="requestCode",
    responses=document_errors(*BODY_ERRORS, ErrorCode.RATE_LIMITED),
)
async def request_code(
    body: CodeRequest, client_ip: ClientIp, session: DatabaseSession, resources: AppResources
) -> CodeResponse:
    """Mail a six-digit code to `email`, whether or not it has an account."""
    challenge_id = await challenge_service.create_challenge(
        session, resources.settings, resources.task_queue, body, client_ip
    )
    return CodeResponse(challenge_id=challenge_id)


@router.post(
    "/auth/verify", operation_id="verifyCode", responses=document_errors(*BODY_ERRORS, *CODE_ERRORS)
)
async def verify_code(
    body: SignInRequest, client_ip: ClientIp, session: DatabaseSession, resources: AppResources
) -> SignInResponse:
    """Exchange a code for a device token. The first sign-in creates the account."""
    return await account_service.sign_in_device(session, resources.settings, body, client_ip)
