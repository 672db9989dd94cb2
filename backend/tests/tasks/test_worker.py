import re

import pytest

from tests.support.api import (
    create_challenge,
    upload_media,
    verify_code,
)
from tests.support.processes import run_module, wait_until


@pytest.fixture
def worker_log_path(environment, tmp_path):
    """Runs a Celery worker on the PostgreSQL broker."""
    log_path = tmp_path / "worker.log"
    with run_module(log_path, "celery", "--app=app.tasks.worker", "worker", "--loglevel=info"):
        yield log_path


async def test_worker_mails_a_valid_code_without_logging_it(
    anonymous_client, inbox, worker_log_path
):
    challenge = (await create_challenge(anonymous_client)).json()
    wait_until(lambda: "succeeded" in worker_log_path.read_text())

    response = await verify_code(anonymous_client, challenge | {"code": inbox.get_latest_code()})

    assert response.status_code == 200
    assert inbox.get_latest_code() not in worker_log_path.read_text()


async def test_worker_retries_a_failed_delivery(anonymous_client, inbox, worker_log_path):
    inbox.reply = "451 Try again later"
    await create_challenge(anonymous_client)
    wait_until(lambda: "Retry in" in worker_log_path.read_text())

    inbox.reply = "250 OK"
    wait_until(lambda: "succeeded" in worker_log_path.read_text())

    assert len(inbox.messages) > 1


async def test_worker_runs_the_periodic_jobs(
    client, resources, database, media_directory, worker_log_path
):
    (media_directory / (await upload_media(client)).json()["remoteKey"]).unlink()
    await create_challenge(client)
    database.execute(
        "UPDATE challenges SET expires_at = now(); UPDATE media SET checked_at = 'epoch'"
    )

    resources.task_queue.send_task("purge_expired_data")
    resources.task_queue.send_task("recheck_media_hashes")
    wait_until(lambda: re.search("purge_expired_data.* succeeded", worker_log_path.read_text()))
    wait_until(lambda: re.search("recheck_media_hashes.* succeeded", worker_log_path.read_text()))

    assert database.execute("SELECT id FROM challenges").fetchall() == []
    assert database.execute("SELECT is_intact FROM media").fetchall() == [(False,)]
