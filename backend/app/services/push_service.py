from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from app.database import begin_transaction, run_in_background
from app.errors import OpRejectedError
from app.repositories import push_lock_repository, push_repository
from app.schemas.base import JsonObject
from app.schemas.sync import OpResult, RejectedOp
from app.services import device_service
from app.services.op_validation import ParsedOp, parse_op, validate_record
from app.services.push_batch import PushBatch
from app.services.tokens import DeviceIdentity


async def apply_ops(
    session: AsyncSession, device: DeviceIdentity, raw_ops: list[JsonObject]
) -> list[OpResult]:
    """Check that `device` is signed in, store the valid ops and return a result for each op."""
    try:
        return await commit_ops(session, device, raw_ops)
    except OpRejectedError:
        # Rare, because the app validates a record before it queues it.
        rejections = [find_rejection(raw_op) for raw_op in raw_ops]

    valid_ops = [op for op, rejection in zip(raw_ops, rejections, strict=True) if not rejection]
    valid_results = iter(await commit_ops(session, device, valid_ops))
    return [rejection or next(valid_results) for rejection in rejections]


async def commit_ops(
    session: AsyncSession, device: DeviceIdentity, raw_ops: list[JsonObject]
) -> list[OpResult]:
    """Merge and store `raw_ops`. If one is invalid, store none and raise `OpRejectedError`."""
    ops = [parse_op(raw_op) for raw_op in raw_ops]
    async with begin_transaction(session):
        batch = await start_batch(session, device, [op.record_id for op in ops])
        results = [merge_op(batch, op) for op in ops]
        write = push_repository.save_changes(
            session,
            device.account_id,
            batch.changed_records.values(),
            batch.pdfs,
            batch.last_cursor,
        )
        # Validation takes as long as PostgreSQL's write, and its failure rolls that back.
        async with run_in_background(write):
            for op in ops:
                validate_record(op)
    return results


def merge_op(batch: PushBatch, op: ParsedOp) -> OpResult:
    try:
        return batch.apply_op(op)
    except OpRejectedError as error:
        return build_rejection(op.id, error)


def find_rejection(raw_op: JsonObject) -> RejectedOp | None:
    try:
        validate_record(parse_op(raw_op))
    except OpRejectedError as error:
        return build_rejection(raw_op["id"], error)
    return None


def build_rejection(op_id: str, error: OpRejectedError) -> RejectedOp:
    return RejectedOp(id=op_id, status="rejected", reason=error.reason, detail=str(error))


async def start_batch(
    session: AsyncSession, device: DeviceIdentity, record_ids: list[str]
) -> PushBatch:
    # The lock makes commit order equal cursor order, so that no pull skips a change.
    account = await push_lock_repository.lock_account(
        session, device.account_id, device.device_id, record_ids
    )
    if account is None:
        raise await device_service.build_missing_device_error(session, device)
    await device_service.check_device(session, device, account.device_last_seen_at)
    # In the session's time zone, adding to a cursor would be wrong when summer time ends.
    return PushBatch(account.stored_records, account.last_cursor.astimezone(UTC), datetime.now(UTC))
