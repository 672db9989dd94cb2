from typing import Annotated, Literal, get_args

from pydantic import Field

from app import limits
from app.schemas.records.fields import (
    MAX_INT32,
    DeletableRecord,
    ExpectedQuantity,
    Id,
    Identified,
    Identifier,
    Name,
    OdometerKm,
)

ZoneRegion = Literal[
    "front", "leftSide", "rightSide", "rear", "roof", "interiorCab", "livingArea", "tyres"
]
LevelKind = Literal[
    "freshWater", "wasteWater", "toilet", "gas", "adBlue", "insideCleanliness", "outsideCleanliness"
]
LEVEL_KIND_COUNT = len(get_args(LevelKind))


class VehicleSnapshot(Identified):
    name: Name
    plate: Annotated[
        str, Field(min_length=limits.MIN_PLATE_LENGTH, max_length=limits.MAX_PLATE_LENGTH)
    ]
    model: Name | None
    year: Annotated[int, Field(ge=limits.MIN_VEHICLE_YEAR, le=limits.MAX_VEHICLE_YEAR)] | None
    vin: Identifier | None
    fuelType: Literal["diesel", "petrol", "electric", "other"]
    tankLitres: Annotated[float, Field(gt=0, le=limits.MAX_TANK_LITRES)] | None


class Vehicle(DeletableRecord, VehicleSnapshot):
    odometerKm: OdometerKm
    levelKinds: Annotated[list[LevelKind], Field(max_length=LEVEL_KIND_COUNT)]
    qrToken: Id
    archived: bool


class Zone(DeletableRecord):
    vehicleId: Id
    name: Name
    region: ZoneRegion | None
    order: Annotated[int, Field(ge=0, le=MAX_INT32)]


class EquipmentItem(DeletableRecord):
    vehicleId: Id
    zoneId: Id
    name: Name
    expectedQty: ExpectedQuantity
