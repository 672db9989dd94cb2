from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Account, Media, Record, RecordPdf


class PdfReceipt(NamedTuple):
    received_at: datetime
    record_payload: str
    issuer_email: str


async def list_pdfs(
    session: AsyncSession, account_id: UUID, record_ids: list[UUID]
) -> list[RecordPdf]:
    statement = (
        select(RecordPdf)
        .where(RecordPdf.account_id == account_id, RecordPdf.record_id.in_(record_ids))
        .order_by(RecordPdf.listed_at)
    )
    return list(await session.scalars(statement))


async def find_earliest_receipt(session: AsyncSession, sha256: str) -> PdfReceipt | None:
    """Search all accounts. Anyone can upload a copy, so the first upload of the bytes wins."""
    statement = (
        select(func.greatest(Media.received_at, RecordPdf.listed_at), Record.payload, Account.email)
        .join_from(
            Media,
            RecordPdf,
            (RecordPdf.account_id == Media.account_id) & (RecordPdf.media_id == Media.id),
        )
        .join_from(RecordPdf, Record)
        .join_from(Record, Account, Account.id == Record.account_id)
        .where(Media.sha256 == sha256)
        .order_by(Media.received_at, RecordPdf.listed_at)
        .limit(1)
    )
    row = (await session.execute(statement)).first()
    return PdfReceipt(*row) if row else None
