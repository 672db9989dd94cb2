from tests.support.api import (
    build_wrong_submission,
    delete_account,
    get_error,
    pull_records,
    push_record,
    push_with_pdf,
    request_code,
    verify_code,
)
from tests.support.factories import (
    build_renter,
)
from tests.support.report_factories import (
    build_signed_report,
)


async def test_deletion_removes_all_rows_and_files(client, inbox, database, media_directory):
    await push_with_pdf(client, "report", build_signed_report(), b"%PDF")

    await delete_account(client, inbox)

    for table in ("accounts", "devices", "challenges", "records", "record_pdfs", "media"):
        assert database.execute(f"SELECT * FROM {table}").fetchall() == []
    assert [path for path in media_directory.rglob("*") if path.is_file()] == []


async def test_other_devices_are_told_that_the_account_is_deleted(client, sign_in_device, inbox):
    second_client = await sign_in_device()

    await delete_account(client, inbox)

    assert get_error(await second_client.get("/sync/pull")) == (410, "accountDeleted")


async def test_sign_in_after_deletion_creates_an_empty_account(client, sign_in_device, inbox):
    await push_record(client, "renter", build_renter())
    await delete_account(client, inbox)

    assert await pull_records(await sign_in_device()) == []


async def test_deletion_refuses_a_wrong_code(client, inbox):
    submission = build_wrong_submission(await request_code(client, inbox))

    response = await client.post("/account/deletion", json=submission)

    assert get_error(response) == (400, "invalidCode")
    assert (await client.get("/sync/pull")).status_code == 200


async def test_deletion_refuses_a_code_for_another_address(client, inbox):
    submission = await request_code(client, inbox, "other@b.example")

    response = await client.post("/account/deletion", json=submission)

    assert get_error(response) == (400, "invalidCode")
    assert (await client.get("/sync/pull")).status_code == 200


async def test_deletion_refuses_a_code_that_was_used_to_sign_in(client, inbox):
    submission = await request_code(client, inbox)
    await verify_code(client, submission)

    response = await client.post("/account/deletion", json=submission)

    assert get_error(response) == (400, "invalidCode")
