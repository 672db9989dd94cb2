import pytest

from tests.support.api import (
    build_op,
    get_cursor,
    get_error,
    pull_page,
    pull_records,
    push_ops,
    push_record,
)
from tests.support.factories import (
    build_renter,
)


async def push_renters(client, batch_count):
    batches = [[build_renter() for _ in range(25)] for _ in range(batch_count)]
    for batch in batches:
        await push_ops(client, [build_op("renter", renter) for renter in batch])
    return [renter for batch in batches for renter in batch]


async def test_page_holds_at_most_200_records(client):
    await push_renters(client, batch_count=9)

    page = await pull_page(client)

    assert (len(page["changes"]), page["hasMore"]) == (200, True)


async def test_pages_return_each_record_once_in_push_order(client):
    renters = await push_renters(client, batch_count=9)

    assert await pull_records(client) == renters


async def test_page_is_limited_by_bytes(client):
    for _ in range(3):
        await push_record(client, "renter", build_renter(padding="a" * 2_000_000))

    page = await pull_page(client)

    assert (len(page["changes"]), page["hasMore"]) == (2, True)


async def test_only_the_first_page_counts_the_records(client):
    await push_renters(client, batch_count=9)

    first_page = await pull_page(client)
    second_page = await pull_page(client, first_page["nextCursor"])

    assert (first_page["totalCount"], second_page["totalCount"]) == (225, None)


async def test_empty_page_keeps_the_cursor(client):
    await push_record(client, "renter", build_renter())
    cursor = await get_cursor(client)

    page = await pull_page(client, cursor)

    assert (page["changes"], page["nextCursor"], page["hasMore"]) == ([], cursor, False)


async def test_cursor_advances_by_1_ms_when_the_server_clock_is_behind(client, database):
    # The last millisecond of summer time in the database's time zone.
    database.execute("UPDATE accounts SET last_cursor = '2099-10-25T00:59:59.999Z'")

    await push_record(client, "renter", build_renter())

    assert await get_cursor(client) == "2099-10-25T01:00:00.000Z"


@pytest.mark.parametrize("since", ["yesterday", "2027-06-05T08:00:00", "0001-01-01T00:00:00+14:00"])
async def test_invalid_cursor_is_refused(client, since):
    response = await client.get("/sync/pull", params={"since": since})

    assert get_error(response) == (422, "invalidRequest")
