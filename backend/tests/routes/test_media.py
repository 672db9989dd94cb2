import asyncio

import pytest

from app.limits import MAX_MEDIA_BYTES
from tests.support.api import (
    compute_sha256,
    get_error,
    upload_media,
)
from tests.support.factories import (
    create_id,
)

MEDIA_ID = create_id()
MEDIA_URL = f"/media/{MEDIA_ID}"
PHOTO = b"\xff\xd8 photo of the rear \r\n--"
UPLOAD_HEADERS = {"Content-Type": "multipart/form-data; boundary=b", "X-Content-SHA256": "0" * 64}


class ObservedBody:
    was_read = False

    async def __aiter__(self):
        self.was_read = True
        yield b"--b"


@pytest.fixture
async def stored_path(client, media_directory):
    return media_directory / (await upload_media(client, PHOTO, MEDIA_ID)).json()["remoteKey"]


@pytest.fixture(params=["missing", "empty", "modified"])
def corrupt_path(request, stored_path):
    if request.param == "missing":
        stored_path.unlink()
    else:
        stored_path.write_bytes(b"" if request.param == "empty" else stored_path.read_bytes()[::-1])
    return stored_path


async def test_download_returns_the_uploaded_bytes(client, stored_path):
    assert (await client.get(MEDIA_URL)).content == PHOTO


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_response_describes_the_file(client, stored_path, method):
    headers = (await client.request(method, MEDIA_URL)).headers

    assert headers["X-Content-SHA256"] == compute_sha256(PHOTO)
    assert headers["Content-Type"] == "image/jpeg"
    assert headers["Content-Length"] == str(len(PHOTO))


async def test_download_is_neither_cached_nor_sniffed(client, stored_path):
    headers = (await client.get(MEDIA_URL)).headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")


@pytest.mark.parametrize(
    "mime", ["image/png", "image/webp", "image/gif", "image/bmp", "application/pdf"]
)
async def test_passive_content_type_is_kept(client, mime):
    await upload_media(client, PHOTO, MEDIA_ID, mime)

    assert (await client.get(MEDIA_URL)).headers["Content-Type"] == mime


@pytest.mark.parametrize("mime", ["text/html", "image/svg+xml"])
async def test_active_content_type_is_served_as_binary(client, mime):
    await upload_media(client, b"<script></script>", MEDIA_ID, mime)

    assert (await client.get(MEDIA_URL)).headers["Content-Type"] == "application/octet-stream"


async def test_file_is_encrypted_at_rest(stored_path):
    assert b"photo" not in stored_path.read_bytes()


async def test_upload_rejects_mismatched_sha256(client):
    response = await upload_media(client, PHOTO, MEDIA_ID, sha256="0" * 64)

    assert get_error(response) == (422, "hashMismatch")
    assert (await client.head(MEDIA_URL)).status_code == 404


async def test_repeated_upload_returns_the_same_key(client, stored_path, media_directory):
    response = await upload_media(client, PHOTO, MEDIA_ID)

    assert media_directory / response.json()["remoteKey"] == stored_path


async def test_different_bytes_conflict_and_leave_no_file(client, stored_path, media_directory):
    response = await upload_media(client, b"different", MEDIA_ID)

    assert get_error(response) == (409, "mediaConflict")
    assert [path for path in media_directory.rglob("*") if path.is_file()] == [stored_path]


async def test_concurrent_uploads_keep_the_acknowledged_bytes(client):
    contents = [f"version {index}".encode() for index in range(8)]

    responses = await asyncio.gather(
        *(upload_media(client, content, MEDIA_ID) for content in contents)
    )

    statuses = [response.status_code for response in responses]
    assert sorted(statuses) == [200] + [409] * 7
    assert (await client.get(MEDIA_URL)).content == contents[statuses.index(200)]


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_corrupt_file_is_not_found(client, corrupt_path, method):
    assert (await client.request(method, MEDIA_URL)).status_code == 404


async def test_upload_repairs_a_corrupt_file(client, corrupt_path):
    await upload_media(client, PHOTO, MEDIA_ID)

    assert (await client.get(MEDIA_URL)).content == PHOTO


async def test_corrupt_file_cannot_be_replaced_with_different_bytes(client, corrupt_path):
    assert (await upload_media(client, b"different", MEDIA_ID)).status_code == 409


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_MEDIA_BYTES, 200), (MAX_MEDIA_BYTES + 1, 413)]
)
async def test_file_is_limited_to_25_mb(client, byte_count, expected_status):
    assert (await upload_media(client, bytes(byte_count))).status_code == expected_status


async def test_declared_size_is_checked_before_the_body_is_read(client):
    body = ObservedBody()

    response = await client.put(
        MEDIA_URL, content=body, headers=UPLOAD_HEADERS | {"Content-Length": "26000000"}
    )

    assert (response.status_code, body.was_read) == (413, False)


async def test_token_is_checked_before_the_body_is_read(anonymous_client):
    body = ObservedBody()

    response = await anonymous_client.put(MEDIA_URL, content=body, headers=UPLOAD_HEADERS)

    assert (response.status_code, body.was_read) == (401, False)


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"not multipart",
        b'--b\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--b--',
        b'--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\ntruncated',
    ],
)
async def test_malformed_upload_is_refused(client, body):
    response = await client.put(MEDIA_URL, content=body, headers=UPLOAD_HEADERS)

    assert get_error(response) == (422, "invalidRequest")
