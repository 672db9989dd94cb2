import orjson
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import begin_transaction
from app.repositories import pdf_repository
from app.schemas.verification import PdfMatch
from app.services.rate_limit_service import HOUR, RateLimit, consume_quota
from app.settings import Settings


async def find_pdf_match(
    session: AsyncSession, settings: Settings, sha256: str, client_ip: str
) -> PdfMatch | None:
    limit = RateLimit("pdf-lookup", client_ip, settings.pdf_lookups_per_ip_per_hour, HOUR)
    async with begin_transaction(session):
        await consume_quota(session, settings, limit)
        receipt = await pdf_repository.find_earliest_receipt(session, sha256)
    if receipt is None:
        return None
    return PdfMatch(
        received_at=receipt.received_at,
        fingerprint=orjson.loads(receipt.record_payload)["fingerprint"],
        issuer_email=receipt.issuer_email,
    )
