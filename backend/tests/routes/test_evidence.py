from unittest.mock import ANY

import pytest

from tests.support.api import (
    compute_sha256,
    create_media,
    download_evidence,
    get_error,
    push_record,
    push_with_pdf,
    upload_media,
)
from tests.support.factories import (
    EARLIER,
    build_branding,
    build_vehicle,
)
from tests.support.report_factories import (
    build_addendum,
    build_checkout,
    build_draft,
    build_photo,
    build_signature,
    build_signed_report,
    build_zone_entry,
)

REPORT_ID = "7f3a91c2-0000-4000-8000-000000000000"
DIRECTORY = "01-check-in-7F3A91C2"


async def create_checkin(client, zone_name="Rear"):
    """Push a finalised check-in with all its media."""
    known_damage = {
        "note": "Dent",
        "photo": build_photo(**await create_media(client, b"dent")),
        "firstSeenAt": EARLIER,
    }
    entry = build_zone_entry(zoneNameSnapshot=zone_name, knownDamage=known_damage)
    report = build_signed_report(
        reportId=REPORT_ID,
        zoneEntries=[entry],
        photos=[build_photo(entry, **await create_media(client, b"rear"))],
        ownerSignature=build_signature(**await create_media(client, b"owner", "image/png")),
        renterSignature=build_signature(**await create_media(client, b"renter", "image/png")),
        branding=build_branding(logo=await create_media(client, b"logo", "image/webp")),
    )
    await push_with_pdf(client, "report", report, b"%PDF first")
    return report


async def test_archive_holds_the_original_files(client):
    report = await create_checkin(client)

    assert await download_evidence(client, report) == {
        f"{DIRECTORY}/check-in.pdf": b"%PDF first",
        f"{DIRECTORY}/photos/001-rear.jpg": b"rear",
        f"{DIRECTORY}/known-damage/01-rear.jpg": b"dent",
        f"{DIRECTORY}/signatures/owner.png": b"owner",
        f"{DIRECTORY}/signatures/renter.png": b"renter",
        f"{DIRECTORY}/logo.webp": b"logo",
        f"{DIRECTORY}/signed-content.json": ANY,
        "SHA256SUMS": ANY,
    }


async def test_canonical_json_hashes_to_the_fingerprint(client):
    report = await create_checkin(client)

    files = await download_evidence(client, report)

    assert compute_sha256(files[f"{DIRECTORY}/signed-content.json"]) == report["fingerprint"]


async def test_checksum_list_covers_every_other_file(client):
    files = await download_evidence(client, await create_checkin(client))

    checksum_lines = files.pop("SHA256SUMS").decode().splitlines()

    assert checksum_lines == [
        f"{compute_sha256(content)}  {path}" for path, content in files.items()
    ]


async def test_archive_holds_both_pdfs_of_one_report(client):
    report = await create_checkin(client)
    await push_with_pdf(client, "report", report, b"%PDF second")

    files = await download_evidence(client, report)

    assert files[f"{DIRECTORY}/check-in.pdf"] == b"%PDF first"
    assert files[f"{DIRECTORY}/check-in-2.pdf"] == b"%PDF second"


async def test_archive_numbers_the_rentals_signed_records_by_signing_time(client):
    checkin = await create_checkin(client)
    checkout = build_checkout(checkin, reportId="00000002-0000-4000-8000-000000000000")
    addendum = build_addendum(checkout, addendumId="00000001-0000-4000-8000-000000000000")
    await push_with_pdf(client, "addendum", addendum, b"%PDF")
    await push_with_pdf(client, "report", checkout, b"%PDF", field="diffPdfMediaId")
    await push_with_pdf(client, "report", build_signed_report(), b"%PDF of another rental")

    files = await download_evidence(client, checkin)

    assert [path for path in files if path.endswith(".pdf")] == [
        f"{DIRECTORY}/check-in.pdf",
        "02-check-out-00000002/comparison.pdf",
        "03-addendum-00000001/addendum.pdf",
    ]


@pytest.mark.parametrize(
    ("zone_name", "expected_slug"),
    [("Côté gauche", "cote-gauche"), ("../..\\roof\n:*", "roof"), ("…", "photo")],
)
async def test_zone_name_becomes_a_safe_file_name(client, zone_name, expected_slug):
    files = await download_evidence(client, await create_checkin(client, zone_name))

    assert f"{DIRECTORY}/photos/001-{expected_slug}.jpg" in files


async def test_plate_becomes_a_safe_archive_name(client):
    report = build_signed_report(vehicle=build_vehicle(plate='MÜ "12"\r\n'))
    await push_record(client, "report", report)

    response = await client.get(f"/rentals/{report['rentalId']}/evidence")

    expected_name = f"evidence-mu-12-{report['rentalId'][:8]}.zip"
    assert response.headers["Content-Disposition"] == f'attachment; filename="{expected_name}"'


async def test_file_that_was_never_uploaded_is_listed_with_its_hash(client):
    report = build_signed_report(reportId=REPORT_ID)
    await push_record(client, "report", report)

    files = await download_evidence(client, report)

    sha256 = report["signedContent"]["photos"][0]["sha256"]
    assert f"{DIRECTORY}/photos/001-rear (SHA-256 {sha256})" in files["MISSING.txt"].decode()


async def test_file_without_the_signed_hash_is_listed_as_missing(client):
    report = build_signed_report()
    await push_record(client, "report", report)
    await upload_media(client, b"substitute", report["signedContent"]["photos"][0]["mediaId"])

    files = await download_evidence(client, report)

    assert b"substitute" not in files.values()
    assert b"photos/001-rear" in files["MISSING.txt"]


async def test_rental_with_only_a_draft_has_no_evidence(client):
    draft = build_draft()
    await push_record(client, "report", draft)

    response = await client.get(f"/rentals/{draft['rentalId']}/evidence")

    assert get_error(response) == (404, "notFound")
