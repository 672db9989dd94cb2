"""The lock and the reads that start a push. Like its writes, they are one statement."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, literal_column, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Record
from app.repositories.account_repository import SELECT_LAST_CURSOR
from app.repositories.device_repository import SELECT_LAST_SEEN_TIME
from app.repositories.record_repository import SELECT_RECORDS, StoredRecord
from app.repositories.statements import execute_statement, unnest_parameter


class LockedAccount(NamedTuple):
    last_cursor: datetime
    device_last_seen_at: datetime | None
    stored_records: list[StoredRecord]


# LATERAL with LIMIT forces one primary-key lookup for each id. Given `id = ANY(...)`, the planner
# scans the whole account whenever the table's statistics predate that account's records.
REQUESTED_IDS = select(unnest_parameter("record_ids", Uuid()).label("id")).subquery()
REQUESTED_RECORD = (
    SELECT_RECORDS.where(Record.id == REQUESTED_IDS.c.id).limit(literal_column("1")).lateral()
)
STORED_RECORDS = (
    select(REQUESTED_RECORD).join_from(REQUESTED_IDS, REQUESTED_RECORD, true()).subquery()
)

# FOR NO KEY UPDATE leaves the account's uploads unblocked.
LOCKED_ROW = SELECT_LAST_CURSOR.with_for_update(key_share=True).cte()
LOCK_ACCOUNT = select(
    STORED_RECORDS,
    LOCKED_ROW.c.last_cursor,
    SELECT_LAST_CURSOR.scalar_subquery().label("snapshot_cursor"),
    SELECT_LAST_SEEN_TIME.scalar_subquery().label("last_seen_at"),
).outerjoin_from(LOCKED_ROW, STORED_RECORDS, true())


async def lock_account(
    session: AsyncSession, account_id: UUID, device_id: UUID, record_ids: list[str]
) -> LockedAccount | None:
    """Serialise the account's pushes, and read the latest versions of `record_ids`."""
    result = await execute_statement(
        session, LOCK_ACCOUNT, owner_id=account_id, device_id=device_id, record_ids=record_ids
    )
    rows = result.all()
    if not rows:
        return None
    # Only the locked row is read after waiting for the lock. Each change advances its cursor,
    # so a difference means that the records are stale. The second read has no lock to wait for.
    if rows[0].last_cursor != rows[0].snapshot_cursor:
        return await lock_account(session, account_id, device_id, record_ids)
    records = [StoredRecord(*row[: len(StoredRecord._fields)]) for row in rows if row.id]
    return LockedAccount(rows[0].last_cursor, rows[0].last_seen_at, records)
