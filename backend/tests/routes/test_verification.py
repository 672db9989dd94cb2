import re
from unittest.mock import ANY

import pytest

from tests.support.api import (
    OWNER_EMAIL,
    compute_sha256,
    create_media,
    push_record,
    push_with_pdf,
    upload_media,
)
from tests.support.factories import (
    create_id,
)
from tests.support.report_factories import (
    build_addendum,
    build_checkout,
    build_draft,
    build_signed_report,
)

PDF = b"%PDF-1.7 check-in"
REPORT = build_signed_report()


async def look_up_pdf(client, pdf):
    return await client.post("/verify/lookup", json={"sha256": compute_sha256(pdf)})


async def find_match(client, pdf):
    return (await look_up_pdf(client, pdf)).json()["match"]


@pytest.mark.parametrize(
    ("entity", "record", "field"),
    [
        ("report", REPORT, "pdfMediaId"),
        ("report", build_checkout(REPORT), "diffPdfMediaId"),
        ("addendum", build_addendum(REPORT), "pdfMediaId"),
    ],
)
async def test_match_reveals_only_time_fingerprint_and_issuer(
    client, anonymous_client, entity, record, field
):
    await push_with_pdf(client, entity, record, PDF, field)

    assert await find_match(anonymous_client, PDF) == {
        "receivedAt": ANY,
        "fingerprint": record["fingerprint"],
        "issuerEmail": OWNER_EMAIL,
    }


async def test_one_changed_byte_gives_no_match(client):
    await push_with_pdf(client, "report", REPORT, PDF)

    assert await find_match(client, PDF[:-1] + b"N") is None


async def test_uploaded_pdf_without_a_signed_report_gives_no_match(client):
    reference = await create_media(client, PDF, "application/pdf")
    await push_record(client, "report", build_draft(pdfMediaId=reference["mediaId"]))

    assert await find_match(client, PDF) is None


async def test_pdf_of_a_rejected_report_gives_no_match(client):
    await push_record(client, "report", REPORT)
    await push_with_pdf(client, "report", build_signed_report(reportId=REPORT["id"]), PDF)

    assert await find_match(client, PDF) is None


async def test_second_pdf_of_a_report_matches_with_its_own_receipt_time(client):
    await push_with_pdf(client, "report", REPORT, PDF)
    await push_with_pdf(client, "report", REPORT, b"%PDF second")

    first_match, second_match = (
        await find_match(client, PDF),
        await find_match(client, b"%PDF second"),
    )

    assert second_match["receivedAt"] > first_match["receivedAt"]


async def test_copy_in_another_account_does_not_change_the_match(client, other_account_client):
    await push_with_pdf(client, "report", REPORT, PDF)
    expected_match = await find_match(client, PDF)

    await push_with_pdf(other_account_client, "report", build_signed_report(), PDF)

    assert await find_match(client, PDF) == expected_match


async def test_older_report_in_another_account_cannot_claim_a_pdf(client, other_account_client):
    media_id = create_id()
    await push_record(
        other_account_client, "report", build_signed_report() | {"pdfMediaId": media_id}
    )
    await push_with_pdf(client, "report", REPORT, PDF)

    await upload_media(other_account_client, PDF, media_id, "application/pdf")

    assert (await find_match(client, PDF))["issuerEmail"] == OWNER_EMAIL


@pytest.mark.environment(PDF_LOOKUPS_PER_IP_PER_HOUR=2)
async def test_lookup_is_rate_limited(anonymous_client):
    statuses = [(await look_up_pdf(anonymous_client, PDF)).status_code for _ in range(3)]

    assert statuses == [200, 200, 429]


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_title"),
    [
        ("", "it-IT", "Check a report"),
        ("", "it-CH, fr-CH;q=0.9, en;q=0.8", "Vérifier un état des lieux"),
        ("?language=de", "fr", "Protokoll prüfen"),
    ],
)
async def test_page_uses_the_preferred_language(
    anonymous_client, query, accept_language, expected_title
):
    response = await anonymous_client.get(
        f"/verify{query}", headers={"Accept-Language": accept_language}
    )

    assert f"<h1>{expected_title}</h1>" in response.text


async def test_page_allows_only_its_own_origin(anonymous_client):
    policy = (await anonymous_client.get("/verify")).headers["Content-Security-Policy"]

    sources = dict(directive.split(maxsplit=1) for directive in policy.split(";"))
    assert sources["default-src"] == "'none'"
    assert set(sources.values()) == {"'none'", "'self'"}


async def test_page_assets_are_served(anonymous_client):
    paths = re.findall(r'"(verify/assets/[^"]+)"', (await anonymous_client.get("/verify")).text)

    assert {(await anonymous_client.get(path)).status_code for path in paths} == {200}
