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


# The statements of push and pull are built once, since building one is slow.
SELECT_RECORDS = select(*Record.__table__.c[StoredRecord._fields]).where(
    Record.account_id == bindparam("account_id")
)
SELECT_RECORDS_BY_ID = SELECT_RECORDS.where(
    Record.id == any_(bindparam("record_ids", type_=ARRAY(Uuid)))
)

PAGE_CANDIDATES = (
    SELECT_RECORDS.add_columns(
        func.sum(func.octet_length(Record.payload))
        .over(order_by=Record.server_updated_at)
        .label("cumulative_bytes"),
        func.row_number().over(order_by=Record.server_updated_at).label("row_number"),
    )
    .where(Record.server_updated_at > bindparam("cursor"))
    .order_by(Record.server_updated_at)
    .limit(bindparam("max_count"))
    .subquery()
)
SELECT_PAGE = (
    select(*PAGE_CANDIDATES.c[StoredRecord._fields])
    .where(
        (PAGE_CANDIDATES.c.cumulative_bytes <= bindparam("max_bytes"))
        | (PAGE_CANDIDATES.c.row_number == 1)
    )
    .order_by(PAGE_CANDIDATES.c.server_updated_at)
)

INSERT_RECORD = insert(Record)
# RETURNING makes SQLAlchemy send all rows in one statement.
UPSERT_RECORDS = INSERT_RECORD.on_conflict_do_update(
    index_elements=[Record.account_id, Record.id],
    set_={
        name: INSERT_RECORD.excluded[name]
        for name in ("payload", "server_updated_at", "received_at", "rental_id")
    },
).returning(Record.id)


async def list_records_by_id(
    session: AsyncSession, account_id: UUID, record_ids: list[UUID]
) -> list[StoredRecord]:
    parameters = {"account_id": account_id, "record_ids": record_ids}
    return [StoredRecord(*row) for row in await session.execute(SELECT_RECORDS_BY_ID, parameters)]


async def upsert_records(
    session: AsyncSession, account_id: UUID, records: Collection[StoredRecord]
) -> None:
    connection = await session.connection()
    await connection.execute(
        UPSERT_RECORDS, [{"account_id": account_id, **record._asdict()} for record in records]
    )


async def list_records_after(
    session: AsyncSession, account_id: UUID, cursor: datetime, max_count: int, max_bytes: int
) -> list[StoredRecord]:
    """Return records in cursor order within both limits, and at least one if any exists."""
    parameters = {
        "account_id": account_id,
        "cursor": cursor,
        "max_count": max_count,
        "max_bytes": max_bytes,
    }
    return [StoredRecord(*row) for row in await session.execute(SELECT_PAGE, parameters)]


async def count_records(session: AsyncSession, account_id: UUID) -> int:
    return (
        await session.scalars(select(func.count()).where(Record.account_id == account_id))
    ).one()


async def list_signed_records(
    session: AsyncSession, account_id: UUID, rental_id: UUID
) -> list[StoredRecord]:
    statement = SELECT_RECORDS.where(Record.rental_id == rental_id).order_by(Record.id)
    rows = await session.execute(statement, {"account_id": account_id})
    return [StoredRecord(*row) for row in rows]
