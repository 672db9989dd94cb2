from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Record
from app.schemas.records import Entity


class StoredRecord(NamedTuple):
    """A `Record` row without the cost of ORM state, which push and pull never use."""

    id: UUID
    entity: Entity
    payload: str
    server_updated_at: datetime
    received_at: datetime | None
    rental_id: UUID | None


SELECT_RECORDS = select(*Record.__table__.c[StoredRecord._fields])


async def list_records_by_id(
    session: AsyncSession, account_id: UUID, record_ids: list[UUID]
) -> list[StoredRecord]:
    statement = SELECT_RECORDS.where(
        Record.account_id == account_id,
        Record.id == any_(bindparam("record_ids", record_ids, ARRAY(Uuid))),
    )
    return [StoredRecord(*row) for row in await session.execute(statement)]


async def upsert_records(
    session: AsyncSession, account_id: UUID, records: Collection[StoredRecord]
) -> None:
    statement = insert(Record)
    statement = statement.on_conflict_do_update(
        index_elements=[Record.account_id, Record.id],
        set_={
            name: statement.excluded[name]
            for name in ("payload", "server_updated_at", "received_at", "rental_id")
        },
    )
    connection = await session.connection()
    await connection.execute(
        statement, [{"account_id": account_id, **record._asdict()} for record in records]
    )


async def list_records_after(
    session: AsyncSession, account_id: UUID, cursor: datetime, max_count: int, max_bytes: int
) -> list[StoredRecord]:
    """Return records in cursor order within both limits, and at least one if any exists."""
    byte_count = func.octet_length(Record.payload)
    candidates = (
        SELECT_RECORDS.add_columns(
            func.sum(byte_count).over(order_by=Record.server_updated_at).label("cumulative_bytes"),
            func.row_number().over(order_by=Record.server_updated_at).label("row_number"),
        )
        .where(Record.account_id == account_id, Record.server_updated_at > cursor)
        .order_by(Record.server_updated_at)
        .limit(max_count)
        .subquery()
    )
    statement = (
        select(*candidates.c[StoredRecord._fields])
        .where((candidates.c.cumulative_bytes <= max_bytes) | (candidates.c.row_number == 1))
        .order_by(candidates.c.server_updated_at)
    )
    return [StoredRecord(*row) for row in await session.execute(statement)]


async def count_records(session: AsyncSession, account_id: UUID) -> int:
    return (
        await session.scalars(select(func.count()).where(Record.account_id == account_id))
    ).one()


async def list_signed_records(
    session: AsyncSession, account_id: UUID, rental_id: UUID
) -> list[StoredRecord]:
    statement = SELECT_RECORDS.where(
        Record.account_id == account_id, Record.rental_id == rental_id
    ).order_by(Record.id)
    return [StoredRecord(*row) for row in await session.execute(statement)]
