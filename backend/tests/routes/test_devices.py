import jwt
import pytest

from app.services.tokens import derive_token_key
from tests.support.api import (
    get_device_id,
    get_error,
)
from tests.support.database import add_idle_days
from tests.support.factories import (
    create_id,
)


def reencode_token(client, key, algorithm):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, key, algorithm)}"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/sync/push"),
        ("GET", "/sync/pull"),
        ("PUT", "/media/{id}"),
        ("GET", "/media/{id}"),
        ("HEAD", "/media/{id}"),
        ("GET", "/devices"),
        ("DELETE", "/devices/current"),
        ("DELETE", "/devices/{id}"),
        ("POST", "/account/deletion"),
        ("GET", "/rentals/{id}/evidence"),
    ],
)
async def test_route_requires_a_token(anonymous_client, method, path):
    response = await anonymous_client.request(method, path.format(id=create_id()))

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32), "HS256"), (None, "none")]
)
async def test_token_without_the_servers_signature_is_refused(client, key, algorithm):
    reencode_token(client, key, algorithm)

    assert get_error(await client.get("/devices")) == (401, "tokenInvalid")


@pytest.mark.filterwarnings("ignore:The HMAC key")
async def test_token_with_another_algorithm_is_refused(client, resources):
    secret = derive_token_key(resources.settings).prepared
    reencode_token(client, jwt.Key.from_secret(secret, "HS512"), "HS512")

    assert get_error(await client.get("/devices")) == (401, "tokenInvalid")


async def test_token_expires_after_180_idle_days(client, database):
    add_idle_days(database, 181)

    assert get_error(await client.get("/devices")) == (401, "tokenExpired")


async def test_request_resets_the_idle_time(client, database):
    add_idle_days(database, 179)
    await client.get("/devices")
    add_idle_days(database, 179)

    assert (await client.get("/devices")).status_code == 200


async def test_list_marks_the_current_device(client, sign_in_device):
    await sign_in_device(device_name="iPhone 17")

    devices = (await client.get("/devices")).json()

    assert {device["name"]: device["isCurrent"] for device in devices} == {
        "Pixel 9": True,
        "iPhone 17": False,
    }


async def test_revoked_device_is_refused(client, sign_in_device):
    lost_client = await sign_in_device()

    await client.delete(f"/devices/{await get_device_id(lost_client)}")

    assert get_error(await lost_client.get("/sync/pull")) == (401, "deviceRevoked")


async def test_sign_out_revokes_only_the_current_device(client, sign_in_device):
    second_client = await sign_in_device()

    await client.delete("/devices/current")

    assert get_error(await client.get("/sync/pull")) == (401, "deviceRevoked")
    assert (await second_client.get("/sync/pull")).status_code == 200
