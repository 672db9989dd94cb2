"""The parts that a signed report and an addendum have in common."""

from typing import Annotated, Literal

from pydantic import BeforeValidator

from app.schemas.records.branding import BrandingSnapshot
from app.schemas.records.fields import (
    Id,
    MediaReference,
    Name,
    Sha256,
    StrictObject,
    Timestamp,
    Versioned,
)
from app.schemas.records.rental import RentalSnapshot, RenterSnapshot
from app.schemas.records.vehicle import VehicleSnapshot


def require_type(expected_type: type) -> BeforeValidator:
    """`Literal` compares with `==`, so it takes `true` for 1 and 0 for `false`. Zod does not."""

    def check_type(value: object) -> object:
        if type(value) is not expected_type:
            raise ValueError(f"type must be {expected_type.__name__}")
        return value

    return BeforeValidator(check_type)


class Signature(MediaReference):
    signerName: Name
    signedAt: Timestamp


class SignedSnapshot(StrictObject):
    formatVersion: Annotated[Literal[1], require_type(int)]
    vehicle: VehicleSnapshot
    renter: RenterSnapshot
    rental: RentalSnapshot
    branding: BrandingSnapshot
    signedAt: Timestamp


class SignedRecord(Versioned):
    deleted: Annotated[Literal[False], require_type(bool)]
    status: Literal["signed", "finalised"]
    fingerprint: Sha256
    pdfMediaId: Id | None
    sentAt: Timestamp | None
