from typing import Annotated, Literal

from pydantic import Field

from app import limits
from app.schemas.records.fields import (
    Address,
    AmountCents,
    Currency,
    Date,
    DeletableRecord,
    Id,
    Identified,
    Identifier,
    Language,
    Name,
    Note,
    OdometerKm,
    StrictObject,
    Timestamp,
    UnitPriceCents,
)


class RenterSnapshot(Identified):
    fullName: Name
    email: Annotated[str, Field(max_length=limits.MAX_EMAIL_LENGTH)]
    phone: Identifier | None
    licenceNo: Identifier | None
    licenceExpiry: Date | None
    address: Address | None


class Renter(DeletableRecord, RenterSnapshot):
    pass


class Rates(StrictObject):
    includedKmPerDay: OdometerKm | None
    extraKmPriceCents: UnitPriceCents | None
    fuelLitrePriceCents: UnitPriceCents | None


class RentalTerms(Identified):
    startAt: Timestamp
    endAt: Timestamp
    currency: Currency


class RentalSnapshot(RentalTerms):
    rates: Rates


class Rental(DeletableRecord, RentalTerms):
    vehicleId: Id
    renterId: Id
    depositCents: AmountCents
    status: Literal["planned", "cancelled"]
    notes: Note | None
    language: Language
    rates: Rates | None
