import hashlib

import rfc8785

from tests.support.factories import (
    LATER,
    NOW,
    build_branding,
    build_media_reference,
    build_record,
    build_rental,
    build_renter,
    build_vehicle,
    create_id,
)


def build_signature(**overrides):
    return build_media_reference(signerName="Alex Owner", signedAt=NOW) | overrides


def build_declaration():
    return {"reason": "absent", "explanation": "Keys in the box", "signature": build_signature()}


def build_photo(zone_entry=None, **overrides):
    return (
        build_media_reference(
            id=create_id(),
            kind="zone" if zone_entry else "annotation",
            zoneEntryId=zone_entry and zone_entry["id"],
            equipmentEntryId=None,
            width=4000,
            height=3000,
            takenAt=NOW,
            utcOffsetMinutes=120,
            captureSource="camera",
            annotations=[],
        )
        | overrides
    )


def build_zone_entry(**overrides):
    return {
        "id": create_id(),
        "zoneId": create_id(),
        "zoneNameSnapshot": "Rear",
        "region": "rear",
        "condition": "ok",
        "hasNewDamage": False,
        "note": "",
        "knownDamage": None,
    } | overrides


def build_inspection():
    zone_entry = build_zone_entry()
    return {
        "startedAt": NOW,
        "utcOffsetMinutes": 120,
        "language": "en",
        "odometerKm": 45_000,
        "fuelEighths": 8,
        "depositCents": 150_000,
        "lat": 45.899247,
        "lng": 6.129384,
        "zoneEntries": [zone_entry],
        "equipmentEntries": [],
        "levelEntries": [],
        "photos": [build_photo(zone_entry)],
        "charges": [],
        "remarks": "",
        "renterComment": "",
        "legalNoticesText": "",
        "ownerSignature": build_signature(),
    }


def build_snapshot(rental_id):
    return {
        "formatVersion": 1,
        "vehicle": build_vehicle(),
        "renter": build_renter(),
        "rental": build_rental(id=rental_id),
        "branding": build_branding(),
        "signedAt": NOW,
    }


def build_signed_record(content, **fields):
    return build_record(
        status="signed",
        rentalId=content["rental"]["id"],
        authorDeviceId=create_id(),
        signedContent=content,
        fingerprint=hashlib.sha256(rfc8785.dumps(content)).hexdigest(),
        pdfMediaId=None,
        sentAt=None,
        **fields,
    )


def build_draft(**overrides):
    return (
        build_record(
            status="draft",
            rentalId=create_id(),
            type="checkin",
            authorDeviceId=create_id(),
            cover=None,
            draftContent=build_inspection() | {"checkinReportId": None, "waivedChargeKinds": []},
        )
        | overrides
    )


def build_signed_report(**content_overrides):
    content = {
        **build_inspection(),
        **build_snapshot(create_id()),
        "reportId": create_id(),
        "type": "checkin",
        "checkin": None,
        "renterSignature": build_signature(),
        "declaration": None,
        **content_overrides,
    }
    return build_signed_record(
        content, id=content["reportId"], type=content["type"], cover=None, diffPdfMediaId=None
    )


def build_checkout(checkin, **content_overrides):
    baseline = {
        "reportId": checkin["id"],
        "fingerprint": checkin["fingerprint"],
        "odometerKm": checkin["signedContent"]["odometerKm"],
        "fuelEighths": 8,
        "odometerCorrection": None,
    }
    return build_signed_report(
        type="checkout",
        checkin=baseline,
        rental=checkin["signedContent"]["rental"],
        signedAt=LATER,
        **content_overrides,
    )


def build_addendum(report, **content_overrides):
    content = {
        **build_snapshot(report["rentalId"]),
        "addendumId": create_id(),
        "report": {
            "id": report["id"],
            "type": report["type"],
            "fingerprint": report["fingerprint"],
            "signedAt": NOW,
        },
        "language": "en",
        "utcOffsetMinutes": 120,
        "text": "Crack in the rear light",
        "damagedZone": None,
        "photos": [],
        "odometerCorrection": None,
        "signature": build_signature(),
        "signedAt": "2027-06-13T06:10:00.000Z",
        **content_overrides,
    }
    return build_signed_record(content, id=content["addendumId"], reportId=report["id"])
