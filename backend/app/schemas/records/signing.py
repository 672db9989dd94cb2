"""The parts that a signed report and an addendum have in common."""

from typing import Literal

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


class Signature(MediaReference):
    signerName: Name
    signedAt: Timestamp


class SignedSnapshot(StrictObject):
    formatVersion: Literal[1]
    vehicle: VehicleSnapshot
    renter: RenterSnapshot
    rental: RentalSnapshot
    branding: BrandingSnapshot
    signedAt: Timestamp


class SignedRecord(Versioned):
    deleted: Literal[False]
    status: Literal["signed", "finalised"]
    fingerprint: Sha256
    pdfMediaId: Id | None
    sentAt: Timestamp | None
