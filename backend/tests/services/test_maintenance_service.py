import os
from functools import partial

import pytest

from app.services import maintenance_service
from tests.support.api import (
    create_challenge,
    delete_account,
    upload_media,
)


@pytest.fixture
def purge_expired_data(session, resources):
    return partial(
        maintenance_service.purge_expired_data, session, resources.settings, resources.media_store
    )


@pytest.mark.parametrize(
    ("table", "expiry_assignment", "expected_row_count"),
    [
        ("challenges", "expires_at = now()", 1),
        ("rate_limit_counters", "expires_at = now()", 2),
        ("kombu_message", "visible = false", 1),
    ],
)
async def test_purge_deletes_only_expired_rows(
    anonymous_client, database, purge_expired_data, table, expiry_assignment, expected_row_count
):
    await create_challenge(anonymous_client, "expired@b.example")
    database.execute(f"UPDATE {table} SET {expiry_assignment}")
    await create_challenge(anonymous_client, "current@b.example")

    await purge_expired_data()

    assert database.execute(f"SELECT FROM {table}").rowcount == expected_row_count


async def test_purge_deletes_only_old_partial_uploads(media_directory, purge_expired_data):
    old_path, current_path = media_directory / "partial/old", media_directory / "partial/current"
    old_path.touch()
    current_path.touch()
    os.utime(old_path, (0, 0))

    await purge_expired_data()

    assert (old_path.exists(), current_path.exists()) == (False, True)


async def test_purge_completes_an_interrupted_account_deletion(
    client, inbox, media_directory, purge_expired_data
):
    path = media_directory / (await upload_media(client)).json()["remoteKey"]
    await delete_account(client, inbox)
    path.parent.mkdir(parents=True)
    path.touch()

    await purge_expired_data()

    assert not path.exists()
