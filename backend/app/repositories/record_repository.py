from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Executable, FromClause, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Record
from app.repositories.statements import OWNER_ID, execute_statement
from app.schemas.records import Entity


class StoredRecord(NamedTuple):
    """A `Record` row without the cost of ORM state, which push and pull never use."""

    id: UUID
    entity: Entity
    payload: bytes
    server_updated_at: datetime
    received_at: datetime | None


def select_stored_records(source: FromClause) -> Select[*tuple[Any, ...]]:
    return select(
        source.c.id,
        source.c.entity,
        # As text, one accented letter would make Python transcode the whole payload twice.
        func.convert_to(source.c.payload, "UTF8").label("payload"),
        source.c.server_updated_at,
        source.c.received_at,
    )


SELECT_RECORDS = select_stored_records(Record.__table__).where(Record.account_id == OWNER_ID)

PAGE_CANDIDATES = (
    select(
        Record.__table__,
        func.sum(func.octet_length(Record.payload))
        .over(order_by=Record.server_updated_at)
        .label("cumulative_bytes"),
        func.row_number().over(order_by=Record.server_updated_at).label("row_number"),
    )
    .where(Record.account_id == OWNER_ID, Record.server_updated_at > bindparam("cursor"))
    .order_by(Record.server_updated_at)
    .limit(bindparam("max_count"))
    .subquery()
)
SELECT_PAGE = (
    select_stored_records(PAGE_CANDIDATES)
    .where(
        (PAGE_CANDIDATES.c.cumulative_bytes <= bindparam("max_bytes"))
        | (PAGE_CANDIDATES.c.row_number == 1)
    )
    .order_by(PAGE_CANDIDATES.c.server_updated_at)
)


async def fetch_records(
    session: AsyncSession, statement: Executable, **parameters: object
) -> list[StoredRecord]:
    result = await execute_statement(session, statement, **parameters)
    return [StoredRecord(*row) for row in result.all()]


async def list_records_after(
    session: AsyncSession, account_id: UUID, cursor: datetime, max_count: int, max_bytes: int
) -> list[StoredRecord]:
    """Return records in cursor order within both limits, and at least one if any exists."""
    return await fetch_records(
        session,
        SELECT_PAGE,
        owner_id=account_id,
        cursor=cursor,
        max_count=max_count,
        max_bytes=max_bytes,
    )


async def count_records(session: AsyncSession, account_id: UUID) -> int:
    return (
        await session.scalars(select(func.count()).where(Record.account_id == account_id))
    ).one()


async def list_signed_records(
    session: AsyncSession, account_id: UUID, rental_id: UUID
) -> list[StoredRecord]:
    statement = SELECT_RECORDS.where(Record.rental_id == rental_id).order_by(Record.id)
    return await fetch_records(session, statement, owner_id=account_id)
