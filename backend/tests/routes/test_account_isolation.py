import pytest

from tests.support.api import (
    create_media,
    delete_account,
    download_evidence,
    get_device_id,
    get_error,
    pull_page,
    pull_records,
    push_record,
    upload_media,
)
from tests.support.factories import (
    EARLIER,
    LATER,
    build_renter,
    create_id,
)
from tests.support.report_factories import (
    build_signature,
    build_signed_report,
)


async def test_pull_omits_another_accounts_records(client, other_account_client):
    await push_record(client, "renter", build_renter())

    page = await pull_page(other_account_client)

    assert (page["changes"], page["totalCount"]) == ([], 0)


@pytest.mark.parametrize("updated_at", [EARLIER, LATER])
async def test_push_neither_reads_nor_changes_another_accounts_record(
    client, other_account_client, updated_at
):
    renter = build_renter()
    await push_record(client, "renter", renter)

    result = await push_record(
        other_account_client, "renter", renter | {"fullName": "Other", "updatedAt": updated_at}
    )

    assert result["record"] is None
    assert await pull_records(client) == [renter]


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_another_accounts_media_is_not_found(client, other_account_client, method):
    reference = await create_media(client)

    response = await other_account_client.request(method, f"/media/{reference['mediaId']}")

    assert response.status_code == 404


async def test_accounts_can_use_the_same_media_id(client, other_account_client):
    media_id = create_id()

    await upload_media(client, b"first", media_id)
    await upload_media(other_account_client, b"second", media_id)

    assert (await client.get(f"/media/{media_id}")).content == b"first"
    assert (await other_account_client.get(f"/media/{media_id}")).content == b"second"


async def test_device_list_omits_another_accounts_devices(client, other_account_client):
    assert len((await client.get("/devices")).json()) == 1


async def test_another_accounts_device_cannot_be_revoked(client, other_account_client):
    await other_account_client.delete(f"/devices/{await get_device_id(client)}")

    assert (await client.get("/devices")).status_code == 200


async def test_another_accounts_evidence_is_not_found(client, other_account_client):
    report = build_signed_report()
    await push_record(client, "report", report)

    response = await other_account_client.get(f"/rentals/{report['rentalId']}/evidence")

    assert get_error(response) == (404, "notFound")


async def test_evidence_omits_media_of_another_account(client, other_account_client):
    reference = await create_media(client, b"private")
    report = build_signed_report(ownerSignature=build_signature(**reference))
    await push_record(other_account_client, "report", report | {"pdfMediaId": reference["mediaId"]})

    files = await download_evidence(other_account_client, report)

    assert b"private" not in files.values()


async def test_deletion_keeps_another_accounts_data(client, other_account_client, inbox):
    renter = build_renter()
    await push_record(other_account_client, "renter", renter)
    reference = await create_media(other_account_client)

    await delete_account(client, inbox)

    assert await pull_records(other_account_client) == [renter]
    assert (await other_account_client.get(f"/media/{reference['mediaId']}")).status_code == 200
