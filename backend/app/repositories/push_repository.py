"""The writes of one push. They are one statement, since each round trip costs more than its SQL."""

from collections.abc import Collection
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    DateTime,
    LargeBinary,
    Text,
    Uuid,
    bindparam,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Account, Record, RecordPdf
from app.repositories.notification_repository import NOTIFY_ACCOUNT
from app.repositories.statements import OWNER_ID, execute_statement, unnest_parameter
from app.schemas.records import Entity


class ChangedRecord(NamedTuple):
    """A `Record` row to write. Its ids stay validated text, which only PostgreSQL parses."""

    id: str
    entity: Entity
    payload: bytes
    server_updated_at: datetime
    received_at: datetime | None
    rental_id: str | None


class PdfReference(NamedTuple):
    record_id: str
    media_id: str
    is_differential: bool


def build_list_insert(model: type[Record | RecordPdf], **columns: ColumnElement[Any]) -> Insert:
    """With one list for each column, one prepared statement serves any row count."""
    return insert(model).from_select(["account_id", *columns], select(OWNER_ID, *columns.values()))


# A list would need each quote escaped. Compact JSON contains no line feed.
PAYLOAD_LINES = func.convert_from(bindparam("payload_lines", type_=LargeBinary()), "UTF8")
INSERT_RECORDS = build_list_insert(
    Record,
    id=unnest_parameter("record_ids", Uuid()),
    entity=unnest_parameter("entities", Text()),
    payload=func.string_to_table(PAYLOAD_LINES, "\n"),
    server_updated_at=unnest_parameter("cursors", DateTime(timezone=True)),
    received_at=unnest_parameter("receipt_times", DateTime(timezone=True)),
    rental_id=unnest_parameter("rental_ids", Uuid()),
)
UPSERT_RECORDS = INSERT_RECORDS.on_conflict_do_update(
    index_elements=[Record.account_id, Record.id],
    set_={
        name: INSERT_RECORDS.excluded[name]
        for name in ("payload", "server_updated_at", "received_at", "rental_id")
    },
)
INSERT_PDFS = build_list_insert(
    RecordPdf,
    record_id=unnest_parameter("pdf_record_ids", Uuid()),
    media_id=unnest_parameter("pdf_media_ids", Uuid()),
    is_differential=unnest_parameter("pdf_differential_flags", Boolean()),
).on_conflict_do_nothing()
UPDATE_LAST_CURSOR = (
    update(Account).where(Account.id == OWNER_ID).values(last_cursor=bindparam("new_last_cursor"))
)
SAVE_CHANGES = NOTIFY_ACCOUNT.add_cte(
    UPSERT_RECORDS.cte(), INSERT_PDFS.cte(), UPDATE_LAST_CURSOR.cte()
)


async def save_changes(
    session: AsyncSession,
    account_id: UUID,
    records: Collection[ChangedRecord],
    pdfs: Collection[PdfReference],
    last_cursor: datetime,
) -> None:
    """Store `records`, `pdfs` and `last_cursor`, and notify listeners if `records` has any."""
    await execute_statement(
        session,
        SAVE_CHANGES if records else INSERT_PDFS,
        owner_id=account_id,
        record_ids=[record.id for record in records],
        entities=[record.entity for record in records],
        payload_lines=b"\n".join(record.payload for record in records),
        cursors=[record.server_updated_at for record in records],
        receipt_times=[record.received_at for record in records],
        rental_ids=[record.rental_id for record in records],
        pdf_record_ids=[pdf.record_id for pdf in pdfs],
        pdf_media_ids=[pdf.media_id for pdf in pdfs],
        pdf_differential_flags=[pdf.is_differential for pdf in pdfs],
        new_last_cursor=last_cursor,
    )
