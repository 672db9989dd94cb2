from typing import Annotated, Literal, get_args

from pydantic import Field

from app import limits
from app.schemas.records.fields import (
    AmountCents,
    DeletableRecord,
    FuelEighths,
    Id,
    Language,
    LegalText,
    MediaReference,
    Note,
    OdometerKm,
    Sha256,
    StrictObject,
    Timestamp,
    UtcOffsetMinutes,
)
from app.schemas.records.photo import Photo
from app.schemas.records.report_entries import (
    Charge,
    DraftZoneEntry,
    EquipmentEntry,
    LevelEntry,
    ProposedChargeKind,
    SignedZoneEntry,
)
from app.schemas.records.signing import Signature, SignedRecord, SignedSnapshot
from app.schemas.records.vehicle import LEVEL_KIND_COUNT

ReportType = Literal["checkin", "checkout"]


class Inspection(StrictObject):
    startedAt: Timestamp
    utcOffsetMinutes: UtcOffsetMinutes
    language: Language
    fuelEighths: FuelEighths
    depositCents: AmountCents
    lat: Annotated[float, Field(ge=-90, le=90)] | None
    lng: Annotated[float, Field(ge=-180, le=180)] | None
    equipmentEntries: Annotated[
        list[EquipmentEntry], Field(max_length=limits.MAX_EQUIPMENT_ENTRY_COUNT)
    ]
    levelEntries: Annotated[list[LevelEntry], Field(max_length=LEVEL_KIND_COUNT)]
    photos: Annotated[list[Photo], Field(max_length=limits.MAX_PHOTO_COUNT)]
    charges: Annotated[list[Charge], Field(max_length=limits.MAX_CHARGE_COUNT)]
    remarks: Annotated[str, Field(max_length=limits.MAX_REMARKS_LENGTH)]
    renterComment: Note


class DraftContent(Inspection):
    odometerKm: OdometerKm | None
    zoneEntries: Annotated[list[DraftZoneEntry], Field(max_length=limits.MAX_ZONE_ENTRY_COUNT)]
    checkinReportId: Id | None
    legalNoticesText: LegalText | None
    waivedChargeKinds: Annotated[
        list[ProposedChargeKind], Field(max_length=len(get_args(ProposedChargeKind)))
    ]
    ownerSignature: Signature | None


class BaselineCorrection(StrictObject):
    addendumId: Id
    signedAt: Timestamp
    originalKm: OdometerKm


class CheckinBaseline(StrictObject):
    reportId: Id
    fingerprint: Sha256
    odometerKm: OdometerKm
    fuelEighths: FuelEighths
    odometerCorrection: BaselineCorrection | None


class Declaration(StrictObject):
    reason: Literal["absent", "declined"]
    explanation: Note
    signature: Signature


class SignedContent(Inspection, SignedSnapshot):
    reportId: Id
    type: ReportType
    odometerKm: OdometerKm
    zoneEntries: Annotated[list[SignedZoneEntry], Field(max_length=limits.MAX_ZONE_ENTRY_COUNT)]
    checkin: CheckinBaseline | None
    legalNoticesText: LegalText
    ownerSignature: Signature
    renterSignature: Signature | None
    declaration: Declaration | None


class ReportHeader(StrictObject):
    rentalId: Id
    type: ReportType
    authorDeviceId: Id
    cover: MediaReference | None


class DraftReportMetadata(DeletableRecord, ReportHeader):
    status: Literal["draft"]


class SignedReportMetadata(SignedRecord, ReportHeader):
    diffPdfMediaId: Id | None


class DraftReport(DraftReportMetadata):
    draftContent: DraftContent


class SignedReport(SignedReportMetadata):
    signedContent: SignedContent


ReportMetadata = Annotated[
    DraftReportMetadata | SignedReportMetadata, Field(discriminator="status")
]
Report = Annotated[DraftReport | SignedReport, Field(discriminator="status")]
