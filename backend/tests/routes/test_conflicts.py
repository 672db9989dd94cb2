import asyncio
from operator import itemgetter

import pytest

from tests.support.api import (
    build_op,
    get_cursor,
    list_page_records,
    pull_page,
    pull_records,
    push_ops,
    push_record,
)
from tests.support.factories import (
    LATER,
    build_rental,
    build_renter,
    create_id,
)
from tests.support.report_factories import (
    build_checkout,
    build_draft,
    build_signed_report,
)


@pytest.fixture(params=[list, reversed], ids=["in order", "reversed"])
def push_versions(request, client):
    """Pushes concurrent versions. Each test runs once for either order of arrival."""

    async def push_versions(entity, *versions):
        for version in request.param(versions):
            await push_record(client, entity, version)

    return push_versions


async def test_later_edit_replaces_the_whole_record(client, push_versions):
    earlier_edit = build_renter(phone="0601")
    later_edit = build_renter(id=earlier_edit["id"], address="Annecy", updatedAt=LATER)

    await push_versions("renter", earlier_edit, later_edit)

    assert await pull_records(client) == [later_edit]


async def test_edit_after_pulling_beats_a_clock_that_is_ahead(client, push_versions):
    skewed_edit = build_renter(updatedAt="2099-01-01T00:00:00.000Z")
    next_edit = skewed_edit | {"phone": "0601", "updatedAt": "2099-01-01T00:00:00.001Z"}

    await push_versions("renter", skewed_edit, next_edit)

    assert await pull_records(client) == [next_edit]


async def test_old_offline_edit_is_pulled_after_a_newer_cursor(client):
    await push_record(client, "renter", build_renter())
    cursor = await get_cursor(client)
    old_edit = build_renter(updatedAt="2020-01-01T00:00:00.000Z")

    await push_record(client, "renter", old_edit)

    assert await pull_records(client, cursor) == [old_edit]


async def test_pull_skips_no_record_while_pushes_overlap(client):
    renters = [build_renter() for _ in range(120)]

    async def push_sequentially(records):
        for record in records:
            await push_record(client, "renter", record)

    pushes = asyncio.gather(*(push_sequentially(renters[offset::6]) for offset in range(6)))
    pulled_records, cursor = [], None
    while not pushes.done():
        page = await pull_page(client, cursor)
        pulled_records += list_page_records(page)
        cursor = page["nextCursor"]
    await pushes
    pulled_records += await pull_records(client, cursor)

    assert sorted(pulled_records, key=itemgetter("id")) == sorted(renters, key=itemgetter("id"))


async def test_resent_push_has_the_same_result_and_changes_nothing(client):
    ops = [build_op("renter", build_renter()), build_op("report", build_signed_report())]
    first_results = await push_ops(client, ops)
    cursor = await get_cursor(client)

    assert await push_ops(client, ops) == first_results
    assert await pull_records(client, cursor) == []


async def test_edit_survives_a_concurrent_delete(client, push_versions):
    tombstone = build_renter(deleted=True, updatedAt="2027-06-05T08:00:00.001Z")
    edit = build_renter(id=tombstone["id"], updatedAt=LATER)

    await push_versions("renter", tombstone, edit)

    assert await pull_records(client) == [edit]


@pytest.mark.parametrize("is_deleted", [False, True])
async def test_stale_draft_or_delete_leaves_a_signed_report_unchanged(
    client, push_versions, is_deleted
):
    report = build_signed_report()
    draft = build_draft(id=report["id"], updatedAt=LATER, deleted=is_deleted)

    await push_versions("report", report, draft)

    assert await pull_records(client) == [report]


async def test_continued_draft_and_its_edited_original_are_both_kept(client, push_versions):
    edited_original = build_draft(updatedAt=LATER)
    tombstone = build_draft(id=edited_original["id"], deleted=True)
    copy = build_draft(rentalId=edited_original["rentalId"])

    await push_versions("report", tombstone, edited_original)
    await push_record(client, "report", copy)

    assert await pull_records(client) == [edited_original, copy]


async def test_two_signed_checkins_for_one_rental_are_both_kept(client):
    rental = build_rental()
    reports = [build_signed_report(rental=rental), build_signed_report(rental=rental)]

    await push_ops(client, [build_op("report", report) for report in reports])

    assert await pull_records(client) == reports


@pytest.mark.parametrize("entity", ["rental", "renter", "vehicle"])
async def test_deleted_parent_keeps_its_fields_and_its_signed_report(client, entity):
    report = build_signed_report()
    tombstone = report["signedContent"][entity] | {"deleted": True}

    await push_ops(client, [build_op("report", report), build_op(entity, tombstone)])

    assert await pull_records(client) == [report, tombstone]


async def test_sent_time_and_differential_pdf_are_both_kept(client, push_versions):
    report = build_checkout(build_signed_report())
    first_change, second_change = {"sentAt": LATER}, {"diffPdfMediaId": create_id()}

    await push_versions("report", report | first_change, report | second_change)

    assert await pull_records(client) == [report | first_change | second_change]


async def test_report_refers_to_the_first_pdf_at_the_server(client):
    report = build_signed_report() | {"status": "finalised", "pdfMediaId": create_id()}
    await push_record(client, "report", report)

    result = await push_record(client, "report", report | {"pdfMediaId": create_id()})

    assert result["record"] == report


async def test_different_signed_content_under_one_id_is_rejected(client):
    report = build_signed_report()
    await push_record(client, "report", report)

    result = await push_record(client, "report", build_signed_report(reportId=report["id"]))

    assert result["reason"] == "signedContentChanged"
    assert await pull_records(client) == [report]


async def test_rental_and_report_upload_when_their_renter_is_rejected(client):
    renter = build_renter(fullName="")
    rental = build_rental(renterId=renter["id"])
    report = build_signed_report(rental=rental)

    await push_ops(
        client, [build_op("renter", renter), build_op("rental", rental), build_op("report", report)]
    )

    assert await pull_records(client) == [rental, report]
