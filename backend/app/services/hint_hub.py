"""Forwards database notifications to the WebSockets of one API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg

from app.repositories import notification_repository
from app.settings import Settings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class HintHub:
    def __init__(self) -> None:
        self._events_by_account: dict[UUID, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_account(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that each change sets. Hints for a slow socket merge into one."""
        event = asyncio.Event()
        events = self._events_by_account.setdefault(account_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account[account_id]

    async def forward_notifications(self, database_url: str) -> None:
        while True:
            try:
                async with notification_repository.open_listener(database_url) as account_ids:
                    # Notifications sent while the listener was disconnected are lost.
                    for account_id in self._events_by_account:
                        self._publish_hint(account_id)
                    async for account_id in account_ids:
                        self._publish_hint(account_id)
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed with %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _publish_hint(self, account_id: UUID) -> None:
        for event in self._events_by_account.get(account_id, ()):
            event.set()


@asynccontextmanager
async def open_hint_hub(settings: Settings) -> AsyncIterator[HintHub]:
    hub = HintHub()
    listener = asyncio.create_task(hub.forward_notifications(settings.database_url))
    try:
        yield hub
    finally:
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener
