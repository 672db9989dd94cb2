from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.database import begin_transaction
from app.errors import AccountDeletedError, OpRejectedError
from app.repositories import account_repository, push_repository, record_repository
from app.schemas.base import JsonObject
from app.schemas.sync import OpResult, RejectedOp
from app.services.op_validation import ValidOp, validate_op
from app.services.push_batch import PushBatch


async def apply_ops(
    session: AsyncSession, account_id: UUID, raw_ops: list[JsonObject]
) -> list[OpResult]:
    results: dict[int, OpResult] = {}
    valid_ops: dict[int, ValidOp] = {}
    for index, raw_op in enumerate(raw_ops):
        try:
            valid_ops[index] = validate_op(raw_op)
        except OpRejectedError as error:
            results[index] = build_rejection(raw_op["id"], error)

    async with begin_transaction(session):
        batch = await start_batch(session, account_id, [op.record_id for op in valid_ops.values()])
        for index, op in valid_ops.items():
            try:
                results[index] = batch.apply_op(op)
            except OpRejectedError as error:
                results[index] = build_rejection(op.id, error)
        await push_repository.save_changes(
            session, account_id, batch.changed_records.values(), batch.pdfs, batch.last_cursor
        )

    return [results[index] for index in range(len(raw_ops))]


def build_rejection(op_id: str, error: OpRejectedError) -> RejectedOp:
    return RejectedOp(id=op_id, status="rejected", reason=error.reason, detail=str(error))


async def start_batch(session: AsyncSession, account_id: UUID, record_ids: list[UUID]) -> PushBatch:
    # The lock makes commit order equal cursor order, so that no pull skips a change.
    last_cursor = await account_repository.lock_last_cursor(session, account_id)
    if last_cursor is None:
        raise AccountDeletedError
    stored_records = await record_repository.list_records_by_id(session, account_id, record_ids)
    # In the session's time zone, adding to a cursor would be wrong when summer time ends.
    return PushBatch(stored_records, last_cursor.astimezone(UTC), datetime.now(UTC))
