from app.schemas.base import ApiModel, UtcDatetime
from app.schemas.records.fields import Sha256


class PdfLookupRequest(ApiModel):
    sha256: Sha256


class PdfMatch(ApiModel):
    """`receivedAt` is when the server first held this file as the PDF of a signed record."""

    received_at: UtcDatetime
    fingerprint: str
    issuer_email: str


class PdfLookupResponse(ApiModel):
    match: PdfMatch | None
