from enum import StrEnum
from typing import Annotated, Any, Literal

from pydantic import Field, GetPydanticSchema, field_validator
from pydantic_core import core_schema
from typing_extensions import TypedDict

from app.limits import MAX_PUSH_OP_COUNT
from app.schemas.base import ApiModel, JsonObject, UtcDatetime
from app.schemas.records import Entity, SyncedRecord
from app.schemas.records.fields import Id, StrictObject


def document_as(documented_type: Any) -> GetPydanticSchema:
    """Show `documented_type` in OpenAPI, but pass the value through without visiting it."""
    return GetPydanticSchema(
        lambda _source, handler: core_schema.json_or_python_schema(
            json_schema=handler.generate_schema(documented_type),
            python_schema=core_schema.any_schema(),
            serialization=core_schema.simple_ser_schema("any"),
        )
    )


# A record as parsed JSON or as an `orjson.Fragment` of stored JSON, with its unknown fields.
VerbatimRecord = Annotated[Any, document_as(SyncedRecord)]


class PushOp(StrictObject):
    id: str
    entity: Entity
    entityId: Id
    op: Literal["upsert", "delete"]
    payload: VerbatimRecord


class PushRequest(ApiModel):
    """Each op is validated separately, so that an invalid op does not fail its batch."""

    ops: list[Annotated[JsonObject, document_as(PushOp)]] = Field(max_length=MAX_PUSH_OP_COUNT)

    @field_validator("ops")
    @classmethod
    def require_op_ids(cls, ops: list[Any]) -> list[JsonObject]:
        for index, op in enumerate(ops):
            if not (isinstance(op, dict) and isinstance(op.get("id"), str) and op["id"].isascii()):
                raise ValueError(f"op {index} must be an object with an ASCII string id")
        return ops


class RejectionReason(StrEnum):
    INVALID_RECORD = "invalidRecord"
    FINGERPRINT_MISMATCH = "fingerprintMismatch"
    SIGNED_CONTENT_CHANGED = "signedContentChanged"


class AcceptedOp(TypedDict):
    """`record` is the merged record, or null when that equals the op's payload.

    `receivedAt` is when the server first received the record in signed form.
    """

    id: str
    status: Literal["accepted"]
    record: Annotated[Any, document_as(SyncedRecord | None)]
    receivedAt: UtcDatetime | None


class RejectedOp(TypedDict):
    id: str
    status: Literal["rejected"]
    reason: RejectionReason
    detail: str


OpResult = Annotated[AcceptedOp | RejectedOp, Field(discriminator="status")]


class PushResponse(TypedDict):
    """One result for each op, in the order of the request."""

    results: list[OpResult]


class Change(TypedDict):
    entity: Entity
    record: VerbatimRecord
    receivedAt: UtcDatetime | None


class PullResponse(TypedDict):
    """`totalCount` is the account's record count when `since` is omitted, otherwise null."""

    changes: list[Change]
    nextCursor: UtcDatetime
    hasMore: bool
    totalCount: int | None
    epoch: str
    serverTime: UtcDatetime
