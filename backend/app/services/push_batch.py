from collections.abc import Iterable
from datetime import datetime, timedelta

import orjson

from app.errors import InvalidRecordError, OpRejectedError
from app.repositories.push_repository import ChangedRecord, PdfReference
from app.repositories.record_repository import StoredRecord
from app.schemas.base import JsonObject
from app.schemas.records import Entity
from app.schemas.sync import AcceptedOp, RejectionReason
from app.services.merge import is_signed_record, merge_record
from app.services.op_validation import ParsedOp

CURSOR_STEP = timedelta(milliseconds=1)


class PushBatch:
    """Merges ops in memory and collects the rows to write, so a push runs few statements."""

    def __init__(
        self, stored_records: Iterable[StoredRecord], last_cursor: datetime, server_time: datetime
    ) -> None:
        self.last_cursor = last_cursor
        self.changed_records: dict[str, ChangedRecord] = {}
        self.pdfs: list[PdfReference] = []
        self._records: dict[str, StoredRecord | ChangedRecord] = {
            str(record.id): record for record in stored_records
        }
        # A cursor travels with millisecond precision.
        self._server_time = server_time.replace(microsecond=server_time.microsecond // 1000 * 1000)

    def apply_op(self, op: ParsedOp) -> AcceptedOp:
        merged = op.payload
        if stored := self._records.get(op.record_id):
            server_version = orjson.loads(stored.payload)
            check_compatibility(stored.entity, server_version, op)
            merged = merge_record(server_version, op.payload)
            if merged != server_version:
                self._store_version(op, orjson.dumps(merged), stored.received_at)
        else:
            self._store_version(op, op.payload_json, received_at=None)

        self.pdfs.extend(list_pdf_references(op))
        return AcceptedOp(
            id=op.id,
            status="accepted",
            record=None if merged == op.payload else merged,
            receivedAt=self._records[op.record_id].received_at,
        )

    def _store_version(
        self, op: ParsedOp, payload_json: bytes, received_at: datetime | None
    ) -> None:
        self.last_cursor = max(self._server_time, self.last_cursor + CURSOR_STEP)
        is_signed = is_signed_record(op.payload)
        self._records[op.record_id] = self.changed_records[op.record_id] = ChangedRecord(
            id=op.record_id,
            entity=op.entity,
            payload=payload_json,
            server_updated_at=self.last_cursor,
            received_at=(received_at or self._server_time) if is_signed else None,
            rental_id=op.payload["rentalId"] if is_signed else None,
        )


def check_compatibility(stored_entity: Entity, server_version: JsonObject, op: ParsedOp) -> None:
    if stored_entity != op.entity:
        raise InvalidRecordError(
            f"entity of record {op.record_id} must be {stored_entity}, received {op.entity}"
        )
    # Validation ties `rentalId`, `type` and `reportId` to the content, so this covers them too.
    if (
        is_signed_record(server_version)
        and is_signed_record(op.payload)
        and server_version["fingerprint"] != op.payload["fingerprint"]
    ):
        raise OpRejectedError(
            RejectionReason.SIGNED_CONTENT_CHANGED,
            f"record {op.record_id} is signed with fingerprint {server_version['fingerprint']}",
        )


def list_pdf_references(op: ParsedOp) -> list[PdfReference]:
    if not is_signed_record(op.payload):
        return []
    references = []
    if media_id := op.payload["pdfMediaId"]:
        references.append(PdfReference(op.record_id, media_id, is_differential=False))
    if op.entity == "report" and (media_id := op.payload["diffPdfMediaId"]):
        references.append(PdfReference(op.record_id, media_id, is_differential=True))
    return references
