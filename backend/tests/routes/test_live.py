import asyncio
from contextlib import AsyncExitStack, asynccontextmanager

import pytest
from websockets import ConnectionClosed, InvalidStatus, connect

from app.main import app
from tests.support.api import (
    delete_account,
    push_record,
)
from tests.support.factories import (
    build_renter,
)
from tests.support.processes import TIMEOUT_SECONDS, run_api

PULL_HINT = '{"type":"pull"}'


async def receive_message(socket, timeout_seconds=TIMEOUT_SECONDS):
    return await asyncio.wait_for(socket.recv(), timeout_seconds)


@asynccontextmanager
async def open_socket(api_process, client):
    url = f"ws://{api_process.address}/sync/live"
    headers = {"Authorization": client.headers["Authorization"]}
    async with connect(url, additional_headers=headers, proxy=None) as socket:
        assert await receive_message(socket) == PULL_HINT
        yield socket


async def receive_close_reason(socket):
    with pytest.raises(ConnectionClosed) as closure:
        await receive_message(socket)
    return closure.value.rcvd.reason


async def test_push_hints_the_sockets_of_every_worker(client, tmp_path):
    with run_api(tmp_path, worker_count=3) as api_process:
        async with AsyncExitStack() as stack:
            sockets = await asyncio.gather(
                *(stack.enter_async_context(open_socket(api_process, client)) for _ in range(18))
            )

            await push_record(client, "renter", build_renter())

            assert [await receive_message(socket) for socket in sockets] == [PULL_HINT] * 18


async def test_push_does_not_hint_another_account(api_process, client, other_account_client):
    async with open_socket(api_process, other_account_client) as socket:
        await push_record(client, "renter", build_renter())

        with pytest.raises(TimeoutError):
            await receive_message(socket, timeout_seconds=1)


async def test_push_that_changes_nothing_sends_no_hint(api_process, client):
    renter = build_renter()
    async with open_socket(api_process, client) as socket:
        await push_record(client, "renter", renter)
        await receive_message(socket)

        await push_record(client, "renter", renter)

        with pytest.raises(TimeoutError):
            await receive_message(socket, timeout_seconds=1)


async def test_reconnected_listener_hints_its_sockets(api_process, client, database):
    async with open_socket(api_process, client) as socket:
        database.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
        )

        assert await receive_message(socket) == PULL_HINT


async def test_revocation_closes_the_socket(api_process, client):
    async with open_socket(api_process, client) as socket:
        await client.delete("/devices/current")

        assert await receive_close_reason(socket) == "deviceRevoked"


async def test_revoked_device_that_has_disconnected_logs_no_error(client, database, caplog):
    headers = [(b"authorization", client.headers["Authorization"].encode())]
    scope = {"type": "websocket", "path": "/sync/live", "query_string": b"", "headers": headers}
    messages = asyncio.Queue()
    messages.put_nowait({"type": "websocket.connect"})

    async def send_message(message):
        if message["type"] == "websocket.close":
            raise ConnectionResetError
        database.execute("DELETE FROM devices")

    await app(scope, messages.get, send_message)

    assert "Unhandled" not in caplog.text


async def test_account_deletion_closes_the_socket(api_process, client, inbox):
    async with open_socket(api_process, client) as socket:
        await delete_account(client, inbox)

        assert await receive_close_reason(socket) == "accountDeleted"


async def test_token_in_the_url_is_refused(api_process, client):
    token = client.headers["Authorization"].removeprefix("Bearer ")

    with pytest.raises(InvalidStatus) as refusal:
        await connect(f"ws://{api_process.address}/sync/live?token={token}", proxy=None)

    assert refusal.value.response.status_code == 401
