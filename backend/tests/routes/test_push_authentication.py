"""Push checks its device inside its own transaction, unlike the other routes."""

import pytest

from tests.support.api import build_op, delete_account, get_error, push_record
from tests.support.database import add_idle_days
from tests.support.factories import build_renter


async def post_renter(client, **overrides):
    ops = [build_op("renter", build_renter(**overrides))]
    return await client.post("/sync/push", json={"ops": ops})


@pytest.mark.parametrize("full_name", ["Camille", ""], ids=["valid op", "invalid op"])
async def test_revoked_device_is_refused(client, full_name):
    await client.delete("/devices/current")

    assert get_error(await post_renter(client, fullName=full_name)) == (401, "deviceRevoked")


async def test_revoked_device_stores_nothing(client, database):
    await client.delete("/devices/current")

    await post_renter(client)

    assert database.execute("SELECT id FROM records").fetchall() == []


async def test_expired_token_is_refused(client, database):
    add_idle_days(database, 181)

    assert get_error(await post_renter(client)) == (401, "tokenExpired")


async def test_push_resets_the_idle_time(client, database):
    add_idle_days(database, 179)
    await push_record(client, "renter", build_renter())
    add_idle_days(database, 179)

    assert (await client.get("/devices")).status_code == 200


async def test_deleted_account_is_reported_as_deleted(client, inbox):
    await delete_account(client, inbox)

    assert get_error(await post_renter(client)) == (410, "accountDeleted")


async def test_account_missing_after_a_restore_is_not_reported_as_deleted(client, database):
    database.execute("DELETE FROM accounts")

    assert get_error(await post_renter(client)) == (401, "deviceRevoked")
