from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.routes.dependencies import CurrentDevice, DatabaseSession
from app.routes.responses import AUTHENTICATION_ERRORS, document_errors
from app.schemas.auth import DeviceResponse
from app.schemas.errors import ErrorCode
from app.services import device_service

router = APIRouter(tags=["devices"], responses=document_errors(*AUTHENTICATION_ERRORS))


@router.get("/devices", operation_id="listDevices")
async def list_devices(device: CurrentDevice, session: DatabaseSession) -> list[DeviceResponse]:
    """List the account's signed-in devices, the most recently seen first."""
    return await device_service.list_devices(session, device)


@router.delete("/devices/current", operation_id="revokeCurrentDevice", status_code=204)
async def revoke_current_device(device: CurrentDevice, session: DatabaseSession) -> None:
    """Sign out: revoke the token of this request."""
    await device_service.revoke_device(session, device.account_id, device.device_id)


@router.delete(
    "/devices/{id}",
    operation_id="revokeDevice",
    status_code=204,
    responses=document_errors(ErrorCode.INVALID_REQUEST),
)
async def revoke_device(
    device_id: Annotated[UUID, Path(alias="id")], device: CurrentDevice, session: DatabaseSession
) -> None:
    """Revoke a device's token and close its WebSocket. Repeating the request succeeds."""
    await device_service.revoke_device(session, device.account_id, device_id)
