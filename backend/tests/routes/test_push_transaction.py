import asyncio

import psycopg

from tests.support.api import build_op, pull_page, pull_records, push_ops, push_record
from tests.support.database import count_lock_waiters
from tests.support.factories import LATER, create_id
from tests.support.processes import wait_until
from tests.support.report_factories import build_draft, build_signed_report


def build_invalid_report(**overrides):
    """Only its content is invalid, which is found after its row is written."""
    return build_signed_report(fuelEighths=9, **overrides)


async def test_invalid_content_does_not_fail_its_batch(client):
    first, last = build_signed_report(), build_signed_report()
    ops = [build_op("report", report) for report in (first, build_invalid_report(), last)]

    results = await push_ops(client, ops)

    assert [result["status"] for result in results] == ["accepted", "rejected", "accepted"]
    assert [result["id"] for result in results] == [op["id"] for op in ops]
    assert await pull_records(client) == [first, last]


async def test_invalid_content_leaves_the_stored_version_unchanged(client):
    draft = build_draft()
    await push_record(client, "report", draft)

    await push_record(client, "report", build_invalid_report(reportId=draft["id"]))

    assert await pull_records(client) == [draft]


async def test_invalid_content_does_not_advance_the_accounts_cursor(client):
    await push_record(client, "report", build_invalid_report())

    assert (await pull_page(client))["hasMore"] is False


async def test_invalid_content_lists_no_pdf(client, database):
    await push_record(client, "report", build_invalid_report() | {"pdfMediaId": create_id()})

    assert database.execute("SELECT media_id FROM record_pdfs").fetchall() == []


async def test_invalid_content_does_not_conflict_with_a_later_op(client):
    report = build_signed_report()
    invalid_report = build_invalid_report(reportId=report["id"])

    await push_ops(client, [build_op("report", invalid_report), build_op("report", report)])

    assert await pull_records(client) == [report]


async def test_id_in_upper_case_merges_with_the_stored_record(client):
    report = build_signed_report()
    await push_record(client, "report", report)

    await push_record(client, "report", build_draft(id=report["id"].upper(), updatedAt=LATER))

    assert await pull_records(client) == [report]


async def test_push_that_waited_for_the_lock_merges_with_the_latest_version(
    client, database, database_url
):
    report = build_signed_report()
    stale_draft = build_draft(id=report["id"], updatedAt=LATER)

    with psycopg.connect(database_url) as lock_holder:
        lock_holder.execute("SELECT FROM accounts FOR NO KEY UPDATE")
        first_push = asyncio.create_task(push_record(client, "report", report))
        await asyncio.to_thread(wait_until, lambda: count_lock_waiters(database) == 1)
        second_push = asyncio.create_task(push_record(client, "report", stale_draft))
        await asyncio.to_thread(wait_until, lambda: count_lock_waiters(database) == 2)
    await asyncio.gather(first_push, second_push)

    assert await pull_records(client) == [report]
