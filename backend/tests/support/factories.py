import secrets
from uuid import uuid4

EARLIER = "2027-06-05T07:00:00.000Z"
NOW = "2027-06-05T08:00:00.000Z"
LATER = "2027-06-12T09:30:00.000Z"

RATES = {"includedKmPerDay": 250, "extraKmPriceCents": 30, "fuelLitrePriceCents": 190}


def create_id():
    return str(uuid4())


def build_record(**fields):
    return {"id": create_id(), "updatedAt": NOW, "deleted": False, **fields}


def build_media_reference(**fields):
    return {"mediaId": create_id(), "sha256": secrets.token_hex(32), **fields}


def build_branding(**overrides):
    return (
        build_record(
            companyName="Alpine Vans",
            logo=None,
            contactText="Annecy",
            termsText="No smoking.",
            legalNoticesText=None,
            translations=[],
            currency="EUR",
            rates=RATES,
        )
        | overrides
    )


def build_vehicle(**overrides):
    return (
        build_record(
            name="Horizon 600",
            plate="AB-123-CD",
            model="Ducato",
            year=2024,
            vin=None,
            fuelType="diesel",
            tankLitres=80,
            odometerKm=45_000,
            levelKinds=["gas"],
            qrToken=create_id(),
            archived=False,
        )
        | overrides
    )


def build_zone():
    return build_record(vehicleId=create_id(), name="Rear", region="rear", order=0)


def build_equipment_item():
    return build_record(vehicleId=create_id(), zoneId=create_id(), name="Chair", expectedQty=2)


def build_renter(**overrides):
    return (
        build_record(
            fullName="Camille Martin",
            email="camille@renter.example",
            phone=None,
            licenceNo=None,
            licenceExpiry="2032-02-29",
            address=None,
        )
        | overrides
    )


def build_rental(**overrides):
    return (
        build_record(
            vehicleId=create_id(),
            renterId=create_id(),
            startAt=NOW,
            endAt=LATER,
            depositCents=150_000,
            currency="EUR",
            status="planned",
            notes=None,
            language="en",
            rates=RATES,
        )
        | overrides
    )
