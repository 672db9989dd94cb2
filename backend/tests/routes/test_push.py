import json
import math

import pytest

from app.limits import MAX_PUSH_BYTES
from tests.support.api import (
    build_op,
    get_error,
    post_push_body,
    pull_page,
    pull_records,
    push_ops,
    push_record,
    push_with_pdf,
)
from tests.support.factories import (
    LATER,
    NOW,
    build_branding,
    build_equipment_item,
    build_rental,
    build_renter,
    build_vehicle,
    build_zone,
    create_id,
)
from tests.support.report_factories import (
    build_addendum,
    build_checkout,
    build_declaration,
    build_draft,
    build_photo,
    build_signed_report,
    build_zone_entry,
)

CHECKIN = build_signed_report(odometerKm=45_000)
CHECKIN_METADATA = {name: CHECKIN[name] for name in CHECKIN if name != "signedContent"}
ADDENDUM = build_addendum(CHECKIN)
ZONE_ENTRY = build_zone_entry()
DECLARED = {"renterSignature": None, "declaration": build_declaration()}

VALID_RECORDS = {
    "branding": ("branding", build_branding()),
    "vehicle": ("vehicle", build_vehicle()),
    "zone": ("zone", build_zone()),
    "equipment item": ("equipmentItem", build_equipment_item()),
    "renter": ("renter", build_renter(fullName="Lucía O'Neil 🚐 \\ %s <b>")),
    "tombstone": ("renter", build_renter(deleted=True)),
    "rental": ("rental", build_rental()),
    "draft": ("report", build_draft()),
    "check-in": ("report", CHECKIN),
    "check-out with a declaration": ("report", build_checkout(CHECKIN, **DECLARED)),
    "addendum": ("addendum", ADDENDUM),
    "unknown field": ("renter", build_renter(addedLater={"values": [1, None]})),
    "unknown signed field": ("report", build_signed_report(addedLater=[1e-7, 0.000001])),
}

INVALID_RECORDS = {
    "plate: String should have at least": ("vehicle", build_vehicle(plate="A")),
    "plate: String should have at most": ("vehicle", build_vehicle(plate="A" * 13)),
    "odometerKm: Input should be less": ("vehicle", build_vehicle(odometerKm=2_000_001)),
    "odometerKm: Input should be a valid integer": ("vehicle", build_vehicle(odometerKm="45000")),
    "depositCents": ("rental", build_rental(depositCents=-1)),
    "endAt must be after": ("rental", build_rental(startAt=NOW, endAt=NOW)),
    "fullName": ("renter", build_renter(fullName="a" * 121)),
    "licenceExpiry": ("renter", build_renter(licenceExpiry="2031-02-29")),
    "updatedAt": ("renter", build_renter(updatedAt="2027-06-05T10:00:00+02:00")),
    "entity": ("invoice", build_renter()),
    "signedContent is allowed only": ("report", build_draft(signedContent={})),
    "fuelEighths": ("report", build_signed_report(fuelEighths=9)),
    "formatVersion": ("report", build_signed_report(formatVersion=True)),
    "deleted: Input should be False": ("report", CHECKIN | {"deleted": True}),
    "deleted": ("report", CHECKIN | {"deleted": 0}),
    "reportId must equal id": ("report", CHECKIN | {"id": create_id()}),
    "rental.id must equal rentalId": ("report", CHECKIN | {"rentalId": create_id()}),
    "type must equal type": ("report", CHECKIN | {"type": "checkout"}),
    "exactly one of": ("report", build_signed_report(renterSignature=None)),
    "declaration must be null": ("report", build_signed_report(**DECLARED)),
    "zoneEntries.0 must have a photo": (
        "report",
        build_signed_report(
            zoneEntries=[ZONE_ENTRY], photos=[build_photo(ZONE_ENTRY, kind="equipment")]
        ),
    ),
    "at least checkin.odometerKm": ("report", build_checkout(CHECKIN, odometerKm=44_900)),
    "addendumId must equal id": ("addendum", ADDENDUM | {"id": create_id()}),
    "report.id must equal reportId": ("addendum", ADDENDUM | {"reportId": create_id()}),
    "must equal rentalId": ("addendum", ADDENDUM | {"rentalId": create_id()}),
}


@pytest.mark.parametrize("case_name", VALID_RECORDS)
async def test_valid_record_is_pulled_unchanged(client, case_name):
    entity, record = VALID_RECORDS[case_name]

    await push_record(client, entity, record)

    (change,) = (await pull_page(client))["changes"]
    assert (change["entity"], change["record"]) == (entity, record)


@pytest.mark.parametrize("expected_detail", INVALID_RECORDS)
async def test_invalid_record_is_rejected(client, expected_detail):
    result = await push_record(client, *INVALID_RECORDS[expected_detail])

    assert result["reason"] == "invalidRecord"
    assert expected_detail in result["detail"]
    assert await pull_records(client) == []


async def test_wrong_fingerprint_is_rejected(client):
    content = CHECKIN["signedContent"] | {"remarks": "Changed"}

    result = await push_record(client, "report", CHECKIN | {"signedContent": content})

    assert result["reason"] == "fingerprintMismatch"


async def test_record_cannot_change_its_entity(client):
    await push_record(client, "report", CHECKIN)

    result = await push_record(client, "renter", build_renter(id=CHECKIN["id"], updatedAt=LATER))

    assert result["reason"] == "invalidRecord"


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"entityId": create_id()}, id="other entityId"),
        pytest.param({"op": "merge"}, id="unknown op"),
        pytest.param({"payload": None}, id="no payload"),
        pytest.param({"payload": CHECKIN | {"signedContent": None}}, id="null content"),
        pytest.param({"payload": CHECKIN_METADATA}, id="no content"),
        pytest.param({"payload": CHECKIN | {"pdfMediaId": "x"}}, id="malformed PDF id"),
        pytest.param(
            {
                "payload": CHECKIN
                | {"signedContent": CHECKIN["signedContent"] | {"x": [1.0, math.inf]}}
            },
            id="infinite number",
        ),
        pytest.param({"payload": CHECKIN | {"status": "\ud83d"}}, id="surrogate in status"),
        pytest.param({"payload": CHECKIN | {"note": "\ud83d"}}, id="surrogate in unknown field"),
        pytest.param(
            {"payload": CHECKIN | {"tree": json.loads("[" * 300 + "]" * 300)}}, id="deep nesting"
        ),
    ],
)
async def test_malformed_op_does_not_fail_its_batch(client, overrides):
    ops = [build_op("report", CHECKIN) | overrides, build_op("renter", build_renter())]

    response = await post_push_body(client, json.dumps({"ops": ops}))

    assert [result["status"] for result in response.json()["results"]] == ["rejected", "accepted"]


async def test_ops_on_one_record_apply_in_order(client):
    first, second = build_renter(id=CHECKIN["id"]), build_renter(id=CHECKIN["id"], updatedAt=LATER)

    results = await push_ops(
        client, [build_op("renter", renter) for renter in (first, second, first)]
    )

    assert [result["record"] for result in results] == [None, None, second]


async def test_batch_with_line_breaks_in_its_text_is_pulled_unchanged(client):
    reports = [build_signed_report(remarks=remarks) for remarks in ("a\nb", "c\r\n", "\u2028")]

    await push_ops(client, [build_op("report", report) for report in reports])

    assert await pull_records(client) == reports


async def test_draft_has_no_receipt_time(client):
    assert (await push_record(client, "report", build_draft()))["receivedAt"] is None


async def test_receipt_time_is_that_of_the_first_signed_version(client):
    await push_record(client, "report", build_draft(id=CHECKIN["id"]))
    signed_result = await push_record(client, "report", CHECKIN)

    await push_with_pdf(client, "report", CHECKIN, b"%PDF")

    assert signed_result["receivedAt"] is not None
    assert (await pull_page(client))["changes"][0]["receivedAt"] == signed_result["receivedAt"]


async def test_more_than_25_ops_are_refused(client):
    ops = [build_op("renter", build_renter()) for _ in range(26)]

    assert get_error(await client.post("/sync/push", json={"ops": ops})) == (422, "invalidRequest")


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[]", b'{"ops": [{}]}'])
async def test_malformed_body_is_refused(client, body):
    assert get_error(await post_push_body(client, body)) == (422, "invalidRequest")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_PUSH_BYTES, 200), (MAX_PUSH_BYTES + 1, 413)]
)
async def test_body_is_limited_to_5_mb(client, byte_count, expected_status):
    response = await post_push_body(client, b'{"ops": []}'.ljust(byte_count))

    assert response.status_code == expected_status


async def test_body_without_a_declared_length_is_limited(client):
    async def generate_chunks():
        for _ in range(6):
            yield b" " * 1_000_000

    assert get_error(await post_push_body(client, generate_chunks())) == (413, "payloadTooLarge")
