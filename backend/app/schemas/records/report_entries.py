from typing import Annotated, Literal

from pydantic import Field

from app import limits
from app.schemas.records.fields import (
    AmountCents,
    ExpectedQuantity,
    Id,
    Identified,
    Name,
    Note,
    Quantity,
    StrictObject,
    Timestamp,
    UnitPriceCents,
)
from app.schemas.records.photo import Photo
from app.schemas.records.vehicle import LevelKind, ZoneRegion

ZoneCondition = Literal["ok", "damaged"]
LevelValue = Literal["empty", "quarter", "half", "threeQuarters", "full", "clean", "fair", "dirty"]
ProposedChargeKind = Literal["distance", "fuel"]


class KnownDamage(StrictObject):
    note: Note
    photo: Photo | None
    firstSeenAt: Timestamp


class ZoneEntry(Identified):
    zoneId: Id
    zoneNameSnapshot: Name
    region: ZoneRegion | None
    hasNewDamage: bool
    note: Note
    knownDamage: KnownDamage | None


class DraftZoneEntry(ZoneEntry):
    condition: ZoneCondition | None


class SignedZoneEntry(ZoneEntry):
    condition: ZoneCondition


class EquipmentCount(StrictObject):
    state: Literal["present", "missing", "damaged"]
    qty: Quantity


class EquipmentEntry(Identified, EquipmentCount):
    equipmentId: Id
    zoneId: Id
    nameSnapshot: Name
    expectedQty: ExpectedQuantity
    previous: EquipmentCount | None


class LevelEntry(StrictObject):
    kind: LevelKind
    value: LevelValue | None


class Charge(StrictObject):
    id: Annotated[str, Field(min_length=1, max_length=36)]
    kind: Literal[ProposedChargeKind, "damage", "equipment", "cleaning", "other"]
    description: Annotated[str, Field(max_length=limits.MAX_NAME_LENGTH)]
    quantity: Annotated[float, Field(ge=0, le=limits.MAX_ODOMETER_KM)] | None
    unitPriceCents: UnitPriceCents | None
    amountCents: AmountCents | None
