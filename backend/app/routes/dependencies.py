"""Route dependencies. Each is `async`, since FastAPI runs a plain function in a thread."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from celery import Celery
from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from app.repositories.media_store import MediaStore
from app.services import device_service
from app.services.hint_hub import HintHub
from app.services.tokens import DeviceIdentity, decode_token
from app.settings import Settings


@dataclass(frozen=True)
class Resources:
    """The objects that live as long as the API process."""

    settings: Settings
    create_session: async_sessionmaker[AsyncSession]
    media_store: MediaStore
    hint_hub: HintHub
    task_queue: Celery


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    """Yield a session, which holds a connection only while a service runs a transaction."""
    async with resources.create_session() as session:
        yield session


DatabaseSession = Annotated[AsyncSession, Depends(open_session)]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def read_token(credentials: BearerCredentials, resources: AppResources) -> DeviceIdentity:
    return decode_token(resources.settings, credentials.credentials if credentials else "")


# The token is genuine, but its device may be revoked. The route's service must check that.
UncheckedDevice = Annotated[DeviceIdentity, Depends(read_token)]


async def authenticate_request(device: UncheckedDevice, session: DatabaseSession) -> DeviceIdentity:
    await device_service.authenticate_device(session, device)
    return device


CurrentDevice = Annotated[DeviceIdentity, Depends(authenticate_request)]


async def get_client_ip(request: Request) -> str:
    """Return the peer's address, or the one that uvicorn took from a trusted proxy's header."""
    return request.client.host if request.client else ""


ClientIp = Annotated[str, Depends(get_client_ip)]
