from fastapi import APIRouter, BackgroundTasks

from app.routes.dependencies import AppResources, ClientIp, CurrentDevice, DatabaseSession
from app.routes.responses import AUTHENTICATION_ERRORS, BODY_ERRORS, CODE_ERRORS, document_errors
from app.schemas.auth import CodeSubmission
from app.services import account_service

router = APIRouter(tags=["account"], responses=document_errors(*AUTHENTICATION_ERRORS))


@router.post(
    "/account/deletion",
    operation_id="deleteAccount",
    status_code=204,
    responses=document_errors(*BODY_ERRORS, *CODE_ERRORS),
)
async def delete_account(
    body: CodeSubmission,
    device: CurrentDevice,
    client_ip: ClientIp,
    session: DatabaseSession,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete the account with its records and media, given a fresh code for its own address."""
    await account_service.delete_account(
        session, resources.settings, device.account_id, body, client_ip
    )
    # Removing years of photos can outlast the client's timeout.
    background_tasks.add_task(resources.media_store.delete_account_files, device.account_id)
