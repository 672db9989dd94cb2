import asyncio
import multiprocessing
import random
from contextlib import contextmanager, suppress

import uvicorn
from httpx import TransportError

from tests.support.api import (
    compute_sha256,
    create_media,
    create_network_client,
    pull_records,
    push_record,
)
from tests.support.processes import TIMEOUT_SECONDS, find_free_port, is_port_open, wait_until
from tests.support.report_factories import (
    build_signed_report,
)

KILL_COUNT = 20
WRITER_COUNT = 4
MAX_WRITES_PER_WRITER = 200


@contextmanager
def fork_api(port):
    """Fork from a process that has imported the app, which saves seconds on each restart."""
    context = multiprocessing.get_context("forkserver")
    context.set_forkserver_preload(["app.main", "uvicorn"])
    options = {"port": port, "log_level": "warning"}
    process = context.Process(target=uvicorn.run, args=["app.main:app"], kwargs=options)
    process.start()
    try:
        wait_until(lambda: is_port_open(port))
        yield
    finally:
        process.kill()
        process.join()


class Workload:
    def __init__(self, client):
        self.client = client
        self.acknowledged_media = []
        self.acknowledged_reports = []
        self.has_progress = asyncio.Event()

    async def write_until_disconnected(self):
        with suppress(TransportError):
            for _ in range(MAX_WRITES_PER_WRITER):
                reference = await create_media(self.client, random.randbytes(200_000))
                self.acknowledged_media.append(reference)
                report = build_signed_report()
                await push_record(self.client, "report", report)
                self.acknowledged_reports.append(report)
                self.has_progress.set()


async def kill_api_during_writes(workload, port):
    workload.has_progress.clear()
    with fork_api(port):
        writers = asyncio.gather(
            *(workload.write_until_disconnected() for _ in range(WRITER_COUNT))
        )
        await asyncio.wait_for(workload.has_progress.wait(), TIMEOUT_SECONDS)
        await asyncio.sleep(random.uniform(0, 0.1))
    await writers


async def test_killed_api_loses_nothing_that_it_acknowledged(client):
    port = find_free_port()

    async with create_network_client(f"http://127.0.0.1:{port}", client) as network_client:
        workload = Workload(network_client)
        for _ in range(KILL_COUNT):
            await kill_api_during_writes(workload, port)

    stored_reports = await pull_records(client)
    assert [
        report for report in workload.acknowledged_reports if report not in stored_reports
    ] == []
    for reference in workload.acknowledged_media:
        response = await client.get(f"/media/{reference['mediaId']}")
        assert compute_sha256(response.content) == reference["sha256"]
