import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.security.utils import get_authorization_scheme_param

from app.errors import AuthenticationError
from app.routes.dependencies import AppResources, DatabaseSession
from app.services import device_service
from app.services.tokens import decode_token

router = APIRouter()

PULL_HINT = {"type": "pull"}


@router.websocket("/sync/live")
async def stream_hints(
    websocket: WebSocket, session: DatabaseSession, resources: AppResources
) -> None:
    """Send a hint on connection and after each change, until the token stops being valid."""
    _, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    device = decode_token(resources.settings, token)
    await device_service.authenticate_device(session, device)
    await websocket.accept()

    with (
        suppress(WebSocketDisconnect),
        resources.hint_hub.subscribe_to_account(device.account_id) as event,
    ):
        disconnection = asyncio.create_task(wait_for_disconnection(websocket))
        disconnection.add_done_callback(lambda _task: event.set())
        try:
            while not disconnection.done():
                event.clear()
                await device_service.authenticate_device(session, device)
                await websocket.send_json(PULL_HINT)
                await event.wait()
        except AuthenticationError as error:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, error.code)
        finally:
            disconnection.cancel()


async def wait_for_disconnection(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
