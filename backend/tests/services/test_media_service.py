import pytest

from app.services import media_service
from tests.support.api import (
    upload_media,
)
from tests.support.factories import (
    create_id,
)


@pytest.fixture
async def corrupt_media_id(client, database, session, resources, media_directory):
    """Uploads two files, corrupts one and runs the recheck."""
    media_id = create_id()
    await upload_media(client, b"intact")
    remote_key = (await upload_media(client, b"photo", media_id)).json()["remoteKey"]
    (media_directory / remote_key).write_bytes(bytes(64))
    database.execute("UPDATE media SET checked_at = checked_at - interval '8 days'")
    await media_service.recheck_media_hashes(session, resources.media_store)
    return media_id


def list_flagged_ids(database):
    return [row[0] for row in database.execute("SELECT id::text FROM media WHERE NOT is_intact")]


async def test_recheck_flags_only_the_corrupt_file(corrupt_media_id, database):
    assert list_flagged_ids(database) == [corrupt_media_id]


async def test_upload_clears_the_flag(corrupt_media_id, client, database):
    await upload_media(client, b"photo", corrupt_media_id)

    assert list_flagged_ids(database) == []
