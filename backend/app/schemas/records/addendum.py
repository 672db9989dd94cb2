from typing import Annotated

from pydantic import Field

from app import limits
from app.schemas.records.fields import (
    Id,
    Identified,
    Language,
    Name,
    Note,
    OdometerKm,
    Sha256,
    StrictObject,
    Timestamp,
    UtcOffsetMinutes,
)
from app.schemas.records.photo import Photo
from app.schemas.records.report import ReportType
from app.schemas.records.signing import Signature, SignedRecord, SignedSnapshot


class AmendedReport(Identified):
    type: ReportType
    fingerprint: Sha256
    signedAt: Timestamp


class DamagedZone(StrictObject):
    zoneId: Id
    zoneNameSnapshot: Name


class OdometerCorrection(StrictObject):
    previousKm: OdometerKm
    correctedKm: OdometerKm
    correctedDistanceKm: OdometerKm | None


class AddendumContent(SignedSnapshot):
    addendumId: Id
    report: AmendedReport
    language: Language
    utcOffsetMinutes: UtcOffsetMinutes
    text: Annotated[Note, Field(min_length=1)]
    damagedZone: DamagedZone | None
    photos: Annotated[list[Photo], Field(max_length=limits.MAX_ADDENDUM_PHOTO_COUNT)]
    odometerCorrection: OdometerCorrection | None
    signature: Signature


class Addendum(SignedRecord):
    reportId: Id
    rentalId: Id
    authorDeviceId: Id
    signedContent: AddendumContent
